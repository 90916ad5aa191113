import {randomUUID} from 'node:crypto';
import {DatabaseError} from 'pg';
import {validateOrderAnswers} from '../../../domain/answers';
import type {User} from '../../../domain/api/accounts';
import {orderSchema, type Order, type OrderInput} from '../../../domain/api/orders';
import {formatMoney} from '../../../domain/money';
import {getApprovedOrderStatus, RESERVATION_SECONDS} from '../../../domain/orderTransitions';
import {addSeconds} from '../../../domain/time';
import type {AppContext} from '../../context';
import {generateCode} from '../../crypto';
import {mapConstraintErrors, type Database, type Sql} from '../../db/query';
import {runInTransaction} from '../../db/transaction';
import {ConflictError, ValidationError} from '../../http/errors';
import {buildIdempotencyInsert, findIdempotentEntityId, type IdempotencyKey} from '../../http/idempotency';
import type {Payer} from '../payments/types';
import {INVENTORY_CONSTRAINT_ERRORS, RegistrationClosedError} from './errors';
import {fulfillOrder} from './lifecycle';
import {loadPricedOffer, type PricedOffer} from './offers';
import {getOrder, insertOrderWithReservation} from './queries';
import type {OrderRow} from './types';

const NOT_NULL_VIOLATION = '23502';
const ORDER_REFERENCE_LENGTH = 7;

export function buildOrderRow(offer: PricedOffer, buyer: Payer, input: OrderInput, now: Date): OrderRow {
  const {answers, ticketAnswers, errors} = validateOrderAnswers(offer.customFields, input);
  if (Object.keys(errors).length > 0) {
    throw new ValidationError(errors);
  }
  const status = offer.requiresApproval ? 'pending_approval' : getApprovedOrderStatus(offer.totalCents);
  const buyerName = buyer.name || input.holderNames?.[0] || 'Guest';
  return {
    id: randomUUID(),
    reference: generateCode(ORDER_REFERENCE_LENGTH),
    eventId: offer.event.id,
    userId: buyer.id,
    source: 'online',
    buyerName,
    buyerEmail: buyer.email,
    tierId: offer.tier.id,
    qty: input.qty,
    seatCount: input.qty,
    promoId: offer.promo?.id ?? null,
    unitPriceCents: offer.tier.priceCents,
    unitGoodsValueCents: offer.tier.goodsValueCents,
    discountCents: offer.discountCents,
    totalCents: offer.totalCents,
    currency: offer.event.currency,
    status,
    cancellationReason: null,
    statusNote: null,
    answers,
    holderNames: Array.from({length: input.qty}, (_, index) => input.holderNames?.[index] || buyerName),
    ticketAnswers,
    expiresAt: status === 'awaiting_payment' ? addSeconds(now, RESERVATION_SECONDS).toISOString() : null,
    createdAt: now.toISOString(),
  };
}

/** Inserts `order` and reserves its capacity, or throws the limit that it exceeds. */
export async function reserveOrder(
  db: Database,
  order: OrderRow,
  idempotencyInsert: Sql | null = null,
): Promise<void> {
  try {
    await mapConstraintErrors(
      insertOrderWithReservation(db, order, idempotencyInsert),
      INVENTORY_CONSTRAINT_ERRORS,
    );
  } catch (error) {
    throw error instanceof DatabaseError && error.code === NOT_NULL_VIOLATION && error.column === 'tier_id'
      ? new RegistrationClosedError()
      : error;
  }
}

async function createNewOrder(
  context: AppContext,
  buyer: User,
  input: OrderInput,
  idempotencyKey: IdempotencyKey | null,
): Promise<Order> {
  const offer = await loadPricedOffer(context, buyer.id, input);
  if (input.expectedTotalCents !== undefined && input.expectedTotalCents !== offer.totalCents) {
    throw new ConflictError(
      'price_changed',
      `The total has changed to ${formatMoney(offer.totalCents, offer.event.currency)}. Please check it and try again.`,
    );
  }
  const now = context.clock.getCurrentTime();
  const order = buildOrderRow(offer, buyer, input, now);
  const idempotencyInsert = idempotencyKey && buildIdempotencyInsert(idempotencyKey, order.id, now);
  if (order.status === 'confirmed') {
    await runInTransaction(context, async transaction => {
      await reserveOrder(transaction.db, order, idempotencyInsert);
      await fulfillOrder(transaction, order);
    });
  } else {
    await reserveOrder(context.db, order, idempotencyInsert);
  }
  return orderSchema.parse({
    ...order,
    event: offer.event,
    tierName: offer.tier.name,
    promoCode: offer.promo?.code ?? null,
    paymentIntentId: null,
    paymentStatus: null,
    paymentMethod: null,
    paidAt: null,
    refunds: [],
  } satisfies Order);
}

export async function createOrder(
  context: AppContext,
  buyer: User,
  input: OrderInput,
  idempotencyKey: IdempotencyKey | null,
): Promise<Order> {
  try {
    return await createNewOrder(context, buyer, input, idempotencyKey);
  } catch (error) {
    // A repeated request fails on its key, or earlier on a limit that the first request used up.
    const existingOrderId = idempotencyKey && (await findIdempotentEntityId(context.db, idempotencyKey));
    if (!existingOrderId) {
      throw error;
    }
    return getOrder(context.db, existingOrderId);
  }
}
