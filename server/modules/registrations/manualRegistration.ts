import {
  manualRegistrationSchema,
  type ManualRegistration,
  type ManualRegistrationInput,
} from '../../../domain/api/registrations';
import {calculateOrderTotal} from '../../../domain/pricing';
import type {AppContext, Transaction} from '../../context';
import {requireFound} from '../../http/errors';
import {createEntityOnce, type IdempotencyKey} from '../../http/idempotency';
import {buildOrderRow, reserveOrder} from '../orders/creation';
import {RegistrationClosedError} from '../orders/errors';
import {fulfillOrder} from '../orders/lifecycle';
import {buildOrderPurchase} from '../orders/payment';
import {findOffer, getOrder, getOrderRecord, insertAuditEntry} from '../orders/queries';
import type {OrderRow} from '../orders/types';
import {getEventSummary} from '../events/queries';
import {recordOfflinePayment, resolveOfflinePayer} from '../payments/offlinePayments';
import {listOrderTickets} from '../tickets/queries';

interface ManualRegistrationRequest extends ManualRegistrationInput {
  eventId: string;
  actorId: string;
}

const FULL_DISCOUNT = {percentOff: 100, amountOffCents: null};

async function buildManualOrder(
  transaction: Transaction,
  id: string,
  request: ManualRegistrationRequest,
): Promise<OrderRow> {
  const {db, clock} = transaction;
  if ((await getEventSummary(db, request.eventId)).status === 'draft') {
    throw new RegistrationClosedError('Publish the event before adding registrations.');
  }
  const now = clock.getCurrentTime();
  const offer = requireFound(await findOffer(db, request, now), 'That ticket is no longer offered.');
  const total = calculateOrderTotal({
    priceCents: offer.tier.priceCents,
    qty: request.qty,
    currency: offer.event.currency,
    discount: request.paymentMethod === 'complimentary' ? FULL_DISCOUNT : null,
  });
  const buyer = await resolveOfflinePayer(transaction, {
    payerName: request.buyerName,
    payerEmail: request.buyerEmail,
  });
  const customFields = offer.customFields.map(field => ({...field, required: false}));
  return {
    ...buildOrderRow({...offer, ...total, customFields}, buyer, request, now),
    id,
    source: 'manual',
    status: total.totalCents === 0 ? 'confirmed' : 'paid',
    expiresAt: null,
  };
}

/** Capacity applies as to any order. Approval, the end of sales, required questions and per-user quotas do not. */
export async function createManualRegistration(
  context: AppContext,
  request: ManualRegistrationRequest,
  idempotencyKey: IdempotencyKey | null,
): Promise<ManualRegistration> {
  const {paymentMethod, actorId} = request;
  const orderId = await createEntityOnce(context, idempotencyKey, async (transaction, id) => {
    const {db, clock} = transaction;
    const order = await buildManualOrder(transaction, id, request);
    await reserveOrder(db, order);
    await insertAuditEntry(db, id, 'added', {actorId}, clock.getCurrentTime());
    if (order.totalCents > 0 && paymentMethod !== 'complimentary') {
      await recordOfflinePayment(
        transaction,
        buildOrderPurchase(await getOrderRecord(db, id)),
        paymentMethod,
      );
    }
    await fulfillOrder(transaction, order);
  });
  // Parsing removes the QR tokens, which only the holder may receive.
  return manualRegistrationSchema.parse({
    ...(await getOrder(context.db, orderId)),
    tickets: await listOrderTickets(context.db, orderId),
  });
}
