import {randomUUID} from 'node:crypto';
import {TICKET_CODE_LENGTH} from '../../../domain/codes';
import type {Transaction} from '../../context';
import {generateCode} from '../../crypto';
import {loadTicketSigner} from '../events/signingKeys';
import {insertTickets, updateTicket, type LockedTicket, type TicketBatch} from './queries';

export async function issueTickets(
  transaction: Transaction,
  batch: TicketBatch,
  holderNames: readonly string[],
): Promise<void> {
  const signTicket = await loadTicketSigner(transaction, batch.eventId);
  const tickets = holderNames.map((holderName, position) => {
    const id = randomUUID();
    return {id, position, holderName, code: generateCode(TICKET_CODE_LENGTH), qrToken: signTicket(id, 0)};
  });
  await insertTickets(transaction.db, batch, tickets, transaction.clock.getCurrentTime());
}

export interface TicketHolder {
  holderUserId: string;
  holderName: string;
}

/** Gives a locked ticket to `holder` under the next revision, which invalidates its code, token and pass. */
export async function reissueTicket(
  transaction: Transaction,
  ticket: LockedTicket,
  holder: TicketHolder,
): Promise<void> {
  const signTicket = await loadTicketSigner(transaction, ticket.eventId);
  const revision = ticket.revision + 1;
  await updateTicket(transaction.db, ticket.id, {
    ...holder,
    revision,
    code: generateCode(TICKET_CODE_LENGTH),
    qrToken: signTicket(ticket.id, revision),
  });
}

export function buildTicketLinkPath(eventId: string): string {
  return `events/${eventId}/ticket`;
}
