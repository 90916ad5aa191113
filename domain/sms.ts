export const MAX_SMS_SEGMENTS = 10;
/** In segments, for each organization. */
export const DEFAULT_SMS_DAILY_QUOTA = 1000;

const GSM_BASIC_PATTERN = /[\n\r -Z_a-z£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà]/;
const GSM_EXTENSION_PATTERN = /[\f^{}\\[~\]|€]/;

/** In septets for GSM 03.38 and UTF-16 code units for UCS-2. Concatenation spends some on a header. */
const SEGMENT_CAPACITIES = {gsm: {single: 160, concatenated: 153}, ucs2: {single: 70, concatenated: 67}};

const PUNCTUATION_REPLACEMENTS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
  '·': '-',
  '…': '...',
  '\u00a0': ' ',
  '\u202f': ' ',
};

const OPT_OUT_PATTERN =
  /\b(stop(all)?|unsubscribe|opt ?out|revoke|remove me|wrong number|(do not|don t|dont) (text|message|contact)|no more (texts|messages))\b|^(please )?(quit|end|cancel)( please)?$/;
const OPT_IN_PATTERN = /^(start|unstop)$/;

type SmsEncoding = keyof typeof SEGMENT_CAPACITIES;

function detectSmsEncoding(text: string): SmsEncoding {
  return [...text].every(
    character => GSM_BASIC_PATTERN.test(character) || GSM_EXTENSION_PATTERN.test(character),
  )
    ? 'gsm'
    : 'ucs2';
}

/** Never splits an escape sequence or a surrogate pair. */
export function splitSmsSegments(text: string): {encoding: SmsEncoding; segments: string[]} {
  const encoding = detectSmsEncoding(text);
  const splitByCapacity = (capacity: number) => {
    const segments = [''];
    let unitCount = 0;
    for (const character of text) {
      const width = encoding === 'gsm' && GSM_EXTENSION_PATTERN.test(character) ? 2 : character.length;
      if (unitCount + width > capacity) {
        segments.push('');
        unitCount = 0;
      }
      segments[segments.length - 1] += character;
      unitCount += width;
    }
    return segments;
  };
  const {single, concatenated} = SEGMENT_CAPACITIES[encoding];
  return {encoding, segments: splitByCapacity(single).length === 1 ? [text] : splitByCapacity(concatenated)};
}

export function countSmsSegments(text: string): number {
  return splitSmsSegments(text).segments.length;
}

/** Adds the sender and the opt-out notice. Typographic punctuation is replaced when it alone would force UCS-2. */
export function formatSmsText(senderName: string, body: string): string {
  const text = `${senderName}: ${body}\nReply STOP to opt out`;
  const plainText = [...text].map(character => PUNCTUATION_REPLACEMENTS[character] ?? character).join('');
  return detectSmsEncoding(plainText) === 'gsm' ? plainText : text;
}

export function parseSmsCommand(replyText: string): 'opt_out' | 'opt_in' | null {
  const words = replyText
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ')
    .trim();
  if (OPT_IN_PATTERN.test(words)) {
    return 'opt_in';
  }
  return OPT_OUT_PATTERN.test(words) ? 'opt_out' : null;
}
