import type {EventSummary} from '../../../domain/api/events';
import {CURRENCIES, type Currency} from '../../../domain/currencies';
import {formatMoney} from '../../../domain/money';
import type {PaymentProcessor} from '../../adapters/paymentProcessor';
import type {AppContext, Transaction} from '../../context';
import {acquireAdvisoryLock} from '../../db/transaction';
import {ConflictError, ValidationError} from '../../http/errors';
import type {Payer, PaymentHandler, PaymentRecord, Purchase} from './types';

export class CardsUnavailableError extends ConflictError {
  constructor() {
    super('cards_unavailable', 'The organizer isn’t taking card payments yet. Please check back soon.');
  }
}

export function requireProcessor({paymentProcessor}: AppContext): PaymentProcessor {
  if (!paymentProcessor) {
    throw new ConflictError('cards_unavailable', 'Card payments aren’t set up on this Turnout server.');
  }
  return paymentProcessor;
}

/** Every transaction that changes a purchase, its payments or their refunds takes this lock first. */
export function lockPurchase(transaction: Transaction, purchaseId: string): Promise<void> {
  return acquireAdvisoryLock(transaction, `purchase ${purchaseId}`);
}

export function getPaymentHandler(
  {paymentHandlers}: AppContext,
  {purpose, id}: PaymentRecord,
): PaymentHandler<Transaction> {
  const handler = paymentHandlers[purpose];
  if (!handler) {
    throw new Error(`no payment handler: purpose=${purpose} paymentId=${id}`);
  }
  return handler;
}

export function buildPurchase(
  event: EventSummary,
  payer: Payer,
  details: Pick<Purchase, 'purpose' | 'purchaseId' | 'description' | 'amountCents' | 'goodsValueCents'>,
): Purchase {
  return {
    ...details,
    orgId: event.orgId,
    eventId: event.id,
    currency: event.currency,
    userId: payer.id,
    payerName: payer.name,
    payerEmail: payer.email,
  };
}

/** Throws 422 on `fieldName` for an amount above zero that is too small to charge to a card. */
export function assertChargeableAmount(fieldName: string, amountCents: number, currency: Currency): void {
  const {minimumChargeCents} = CURRENCIES[currency];
  if (amountCents > 0 && amountCents < minimumChargeCents) {
    throw new ValidationError({
      [fieldName]: `Card payments start at ${formatMoney(minimumChargeCents, currency)}.`,
    });
  }
}
