import {hexToBytes} from '@noble/hashes/utils.js';
import type {ScannerConfig} from '../api/checkIns';
import {normalizeCode} from '../codes';
import {parseTicketToken, verifyTicketSignature} from '../ticketToken';
import type {LocalTicket} from './pendingItems';

export type ScanDecision =
  | {kind: 'admitted' | 'duplicate' | 'void' | 'transferred' | 'badge'; ticket: LocalTicket}
  | {kind: 'other_event' | 'not_a_ticket'; ticket?: undefined};

export interface TicketLookup {
  getTicket(ticketId: string, signedRevision?: number): LocalTicket;
  findTicketByCode(code: string): LocalTicket | undefined;
}

const DECISION_KINDS = {valid: 'admitted', checked_in: 'duplicate', void: 'void'} as const;

export function decideTicket(ticket: LocalTicket): ScanDecision {
  return {kind: DECISION_KINDS[ticket.status], ticket};
}

/** Decides the text of a QR code. A badge carries only the ticket's code, so it reports a status and admits nobody. */
export function decideScan(
  text: string,
  {keyId, publicKey}: ScannerConfig['verificationKey'],
  lookup: TicketLookup,
): ScanDecision {
  const token = parseTicketToken(text.trim());
  if (!token) {
    const ticket = lookup.findTicketByCode(normalizeCode(text));
    return ticket ? {kind: ticket.status === 'void' ? 'void' : 'badge', ticket} : {kind: 'not_a_ticket'};
  }
  if (token.keyId !== keyId) {
    return {kind: 'other_event'};
  }
  if (!verifyTicketSignature(token, hexToBytes(publicKey))) {
    return {kind: 'not_a_ticket'};
  }
  const ticket = lookup.getTicket(token.ticketId, token.revision);
  return ticket.status !== 'void' && token.revision < ticket.revision
    ? {kind: 'transferred', ticket}
    : decideTicket(ticket);
}
