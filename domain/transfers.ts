import type {Ticket} from './api/tickets';
import {isEventOpen} from './availability';

/** Sending and taking back each raise a ticket's revision by one. */
export const MAX_TRANSFERS_PER_TICKET = 50;

export type TransferRestriction = 'ticket_void' | 'ticket_checked_in' | 'event_closed';

/** Returns why the ticket cannot change its holder, or null when it can. */
export function findTransferRestriction(
  {status, event}: Pick<Ticket, 'status' | 'event'>,
  currentTimeMs: number,
): TransferRestriction | null {
  if (status !== 'valid') {
    return `ticket_${status}`;
  }
  return isEventOpen(event, currentTimeMs) ? null : 'event_closed';
}
