/** Letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Lowercases `text` and removes accents and apostrophes, so that "Łukasz O’Díaz" becomes "lukasz odiaz". */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|['’]/g, '')
    .replace(REPLACED_LETTER_PATTERN, letter => LETTER_REPLACEMENTS[letter] ?? letter);
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query)
    .split(/[\s,"“”-]+/)
    .filter(Boolean);
}

/** True when `normalizedText` contains every term, in any order. */
export function matchesSearchTerms(normalizedText: string, terms: readonly string[]): boolean {
  return terms.every(term => normalizedText.includes(term));
}

/** Groups thousands with commas. A small integer skips `toLocaleString`, which is slow. */
export function formatNumber(value: number): string {
  return Number.isInteger(value) && Math.abs(value) < 1000 ? String(value) : value.toLocaleString('en-US');
}

/** Formats (2, "ticket") as "2 tickets". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map(word => Array.from(word ?? '')[0] ?? '')
    .join('')
    .toUpperCase();
}
