import type {Order} from '../../../domain/api/orders';
import type {TransferInput} from '../../../domain/api/transfers';
import {
  findTransferRestriction,
  MAX_TRANSFERS_PER_TICKET,
  type TransferRestriction,
} from '../../../domain/transfers';
import type {AppContext, Transaction} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {ConflictError, requireFound, ValidationError} from '../../http/errors';
import {createEntityOnce, type IdempotencyKey} from '../../http/idempotency';
import type {Claim} from '../accounts/claimTypes';
import {upsertUserByEmail} from '../accounts/queries';
import {getOrder} from '../orders/queries';
import {lockTicket, updateTicket, type LockedTicket} from '../tickets/queries';
import {buildTicketLinkPath, reissueTicket, type TicketHolder} from '../tickets/service';
import {notifyFormerHolder, sendTransferMessages} from './messages';
import {deleteTransfer, findTransfer, insertTransfer, updateTransferRecipient} from './queries';

const RESTRICTION_MESSAGES: Record<TransferRestriction, string> = {
  ticket_void: 'This ticket is no longer valid.',
  ticket_checked_in: 'This ticket was already checked in, so it stays with its holder.',
  event_closed: 'This event is over or was cancelled.',
};

function assertTransferable({clock}: Transaction, {status}: LockedTicket, {event}: Order): void {
  const restriction = findTransferRestriction({status, event}, clock.getCurrentTime().getTime());
  if (restriction) {
    throw new ConflictError(restriction, RESTRICTION_MESSAGES[restriction]);
  }
}

async function replaceHolder(
  transaction: Transaction,
  ticket: LockedTicket,
  order: Order,
  holder: TicketHolder,
): Promise<void> {
  await reissueTicket(transaction, ticket, holder);
  if (ticket.holderUserId !== ticket.buyerUserId) {
    await deleteTransfer(transaction.db, ticket.id);
    await notifyFormerHolder(transaction, order, ticket.holderUserId);
  }
}

/** For the current recipient's `email`, repeats the email and keeps the token. */
export async function transferTicket(
  context: AppContext,
  ticketId: string,
  buyerId: string,
  {email, holderName}: TransferInput,
  idempotencyKey: IdempotencyKey | null,
): Promise<void> {
  await createEntityOnce(context, idempotencyKey, async (transaction, transferId) => {
    const {db, clock} = transaction;
    const ticket = requireFound(await lockTicket(db, ticketId, buyerId));
    const order = await getOrder(db, ticket.orderId);
    assertTransferable(transaction, ticket, order);
    const currentTransfer = await findTransfer(db, {ticketId});
    if (currentTransfer?.recipientEmail === email) {
      await updateTicket(db, ticketId, {holderName});
      await sendTransferMessages(transaction, order, currentTransfer);
      return;
    }
    const recipient = await upsertUserByEmail(db, email, clock.getCurrentTime());
    if (recipient.id === buyerId) {
      throw new ValidationError({email: 'That’s your own address. Enter your guest’s.'});
    }
    if (ticket.revision >= MAX_TRANSFERS_PER_TICKET) {
      throw new ConflictError(
        'transfer_limit',
        `A ticket can change hands at most ${MAX_TRANSFERS_PER_TICKET} times.`,
      );
    }
    const transfer = {id: transferId, ticketId, recipientUserId: recipient.id, recipientEmail: email};
    await replaceHolder(transaction, ticket, order, {holderUserId: recipient.id, holderName});
    await insertTransfer(db, transfer, clock.getCurrentTime());
    await sendTransferMessages(transaction, order, transfer);
  });
}

/** Returns the ticket to its buyer, in the buyer's name. A ticket that the buyer holds is left as it is. */
export function revokeTransfer(context: AppContext, ticketId: string, buyerId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    const ticket = requireFound(await lockTicket(transaction.db, ticketId, buyerId));
    if (ticket.holderUserId !== buyerId) {
      const order = await getOrder(transaction.db, ticket.orderId);
      assertTransferable(transaction, ticket, order);
      await replaceHolder(transaction, ticket, order, {holderUserId: buyerId, holderName: order.buyerName});
    }
  });
}

/** Keeps the token, since the claiming user may already have added the pass from the same email. */
export async function claimTransfer(
  {db}: Transaction,
  {subjectId, invitedUserId, claimingUserId}: Claim,
): Promise<string | undefined> {
  const transfer = await findTransfer(db, {id: subjectId});
  const ticket = transfer && (await lockTicket(db, transfer.ticketId, claimingUserId));
  if (!ticket || (ticket.holderUserId !== invitedUserId && ticket.holderUserId !== claimingUserId)) {
    return undefined;
  }
  if (claimingUserId === ticket.buyerUserId) {
    throw new ConflictError(
      'own_transfer',
      'You sent this ticket. To use it yourself, take it back in My Tickets.',
    );
  }
  await updateTicket(db, ticket.id, {holderUserId: claimingUserId});
  await updateTransferRecipient(db, subjectId, claimingUserId);
  return buildTicketLinkPath(ticket.eventId);
}
