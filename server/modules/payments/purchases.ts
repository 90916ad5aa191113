import type {PaymentProcessor} from '../../adapters/paymentProcessor';
import type {AppContext, Transaction} from '../../context';
import {acquireAdvisoryLock} from '../../db/transaction';
import {ConflictError} from '../../http/errors';
import type {PaymentHandler, PaymentRecord} from './types';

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
