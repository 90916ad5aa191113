import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import type {TicketReference} from './api/leads';
import {CODE_ALPHABET, normalizeCode, TICKET_CODE_LENGTH} from './codes';
import {parseTicketToken, type ParsedTicketToken} from './ticketToken';

export const LEAD_SHARING_NOTICE =
  'If you let a sponsor scan your ticket or badge, they get your name and email.';

const TICKET_CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${TICKET_CODE_LENGTH}}$`);

/** SHA-256 of the token's signature, in hex. */
export function hashTicketToken({signature}: ParsedTicketToken): string {
  return bytesToHex(sha256(signature));
}

/** Reads a ticket's or pass's token, or a badge's code. Returns null for any other `text`. */
export function parseTicketReference(text: string): TicketReference | null {
  const token = parseTicketToken(text.trim());
  if (token) {
    return {ticketId: token.ticketId, tokenHash: hashTicketToken(token)};
  }
  const code = normalizeCode(text);
  return TICKET_CODE_PATTERN.test(code) ? {code} : null;
}
