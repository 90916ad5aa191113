/** Digits and capitals without the look-alikes 0, O, 1, I and L. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const EVENT_CODE_LENGTH = 6;
export const TICKET_CODE_LENGTH = 8;

export function normalizeCode(text: string): string {
  return text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

/** Extracts the event code from a typed code, an event link, or a message that contains the link. */
export function parseEventCode(text: string): string | null {
  const code = normalizeCode(/\/e\/([a-z0-9]+)/i.exec(text)?.[1] ?? text);
  return /^[A-Z0-9]{4,12}$/.test(code) ? code : null;
}

export function formatTicketCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function buildEventUrl(publicUrl: string, eventCode: string): string {
  return `${publicUrl}/e/${eventCode}`;
}
