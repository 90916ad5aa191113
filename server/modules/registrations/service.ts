import {formatAnswer} from '../../../domain/answers';
import type {Answers} from '../../../domain/api/customFields';
import {
  MAX_INDEXED_ORDER_COUNT,
  REGISTRATION_PAGE_SIZE,
  registrationDetailSchema,
  type BulkDecision,
  type RegistrationDetail,
  type RegistrationFilter,
  type RegistrationIndexEntry,
  type RegistrationPage,
} from '../../../domain/api/registrations';
import {indexById} from '../../../domain/collections';
import {isOrderFulfilled} from '../../../domain/orderTransitions';
import {buildRegistrationPage} from '../../../domain/registrationSearch';
import {normalizeSearchText} from '../../../domain/text';
import type {AppContext} from '../../context';
import type {Database} from '../../db/query';
import {findMatchingIds} from '../../db/textSearch';
import {runInTransaction} from '../../db/transaction';
import {ConflictError} from '../../http/errors';
import {approveOrder, rejectOrder} from '../orders/approval';
import {sendOrderConfirmation} from '../orders/confirmationEmail';
import {lockOrder} from '../orders/lifecycle';
import {getOrder, insertAuditEntry} from '../orders/queries';
import {listOrderTickets} from '../tickets/queries';
import {
  countRegistrations,
  listAskedFields,
  listOrderHistory,
  listOrderIds,
  listRegistrationPage,
  listSearchTexts,
  type OrderCriteria,
} from './queries';

export async function resolveFilter(
  db: Database,
  eventId: string,
  {search, status, tierId}: RegistrationFilter,
): Promise<OrderCriteria> {
  return {
    eventId,
    status,
    tierId,
    orderIds: await findMatchingIds(search, () => listSearchTexts(db, eventId)),
  };
}

export async function listRegistrations(
  {db}: AppContext,
  eventId: string,
  {cursor, ...filter}: RegistrationFilter & {cursor?: string},
): Promise<RegistrationPage> {
  const criteria = await resolveFilter(db, eventId, filter);
  const [rows, counts] = await Promise.all([
    listRegistrationPage(db, criteria, cursor, REGISTRATION_PAGE_SIZE + 1),
    countRegistrations(db, criteria),
  ]);
  return buildRegistrationPage(rows, counts);
}

/** Returns null for an event with more than `MAX_INDEXED_ORDER_COUNT` orders. */
export async function buildRegistrationIndex(
  {db}: AppContext,
  eventId: string,
): Promise<RegistrationIndexEntry[] | null> {
  const rows = await listRegistrationPage(
    db,
    {eventId, orderIds: null},
    undefined,
    MAX_INDEXED_ORDER_COUNT + 1,
  );
  if (rows.length > MAX_INDEXED_ORDER_COUNT) {
    return null;
  }
  const textsById = indexById(await listSearchTexts(db, eventId));
  return rows.map(row => ({...row, searchText: normalizeSearchText(textsById.get(row.id)?.text ?? '')}));
}

export async function getRegistration({db}: AppContext, orderId: string): Promise<RegistrationDetail> {
  const order = await getOrder(db, orderId);
  const [fields, tickets, history] = await Promise.all([
    listAskedFields(db, order.eventId),
    listOrderTickets(db, orderId),
    listOrderHistory(db, orderId),
  ]);
  const labelAnswers = (answers: Answers = {}) =>
    fields.filter(({id}) => id in answers).map(({id, label}) => ({label, value: formatAnswer(answers[id])}));
  // Parsing removes the QR tokens, which only the holder may receive.
  return registrationDetailSchema.parse({
    ...order,
    history,
    labelledAnswers: labelAnswers(order.answers),
    attendees: Array.from({length: order.qty}, (_, index) => ({
      name: tickets[index]?.holderName ?? order.holderNames[index] ?? order.buyerName,
      ticket: tickets[index] ?? null,
      labelledAnswers: labelAnswers(order.ticketAnswers[index]),
    })),
  } satisfies RegistrationDetail);
}

/** Each order has its own transaction. One that is not pending, or not of this event, is skipped. */
export async function decideRegistrations(
  context: AppContext,
  eventId: string,
  actorId: string,
  {orderIds, decision, reason}: BulkDecision,
): Promise<{decidedCount: number; skippedCount: number}> {
  const decideOrder = decision === 'approve' ? approveOrder : rejectOrder;
  let decidedCount = 0;
  for (const orderId of await listOrderIds(context.db, {eventId, orderIds, status: 'pending_approval'})) {
    try {
      await decideOrder(context, orderId, {actorId, note: reason});
      decidedCount++;
    } catch (error) {
      if (!(error instanceof ConflictError)) {
        throw error;
      }
    }
  }
  return {decidedCount, skippedCount: orderIds.length - decidedCount};
}

export function resendConfirmation(context: AppContext, orderId: string, actorId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    const order = await lockOrder(transaction, orderId);
    if (!isOrderFulfilled(order.status)) {
      throw new ConflictError('order_not_fulfilled', 'This registration has no valid tickets to send.');
    }
    if (!order.buyerEmail) {
      throw new ConflictError('order_without_email', 'This registration has no email address.');
    }
    await sendOrderConfirmation(transaction, orderId);
    await insertAuditEntry(transaction.db, orderId, 'resent', {actorId}, context.clock.getCurrentTime());
  });
}
