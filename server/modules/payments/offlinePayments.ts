import type {PaymentMethod} from '../../../domain/api/payments';
import type {Transaction} from '../../context';
import {ConflictError} from '../../http/errors';
import {lockPurchase} from './purchases';
import {expireUndecidedPayment, findFulfilledPayment, insertPayment} from './queries';
import type {PaymentRecord, Purchase} from './types';

/**
 * Records cash or a check as the purchase's fulfilled payment, and closes any card payment under way. No
 * payment handler runs: the caller delivers the purchase. Throws 409 when the purchase is already paid.
 */
export async function recordOfflinePayment(
  transaction: Transaction,
  purchase: Purchase,
  method: Exclude<PaymentMethod, 'card'>,
): Promise<PaymentRecord> {
  const {db, clock} = transaction;
  await lockPurchase(transaction, purchase.purchaseId);
  if (await findFulfilledPayment(db, purchase.purchaseId)) {
    throw new ConflictError('already_paid', 'This has already been paid.');
  }
  const now = clock.getCurrentTime();
  await expireUndecidedPayment(db, purchase.purchaseId, now);
  return insertPayment(db, {
    ...purchase,
    method,
    status: 'succeeded',
    isFulfilled: true,
    succeededAt: now,
    createdAt: now,
  });
}
