import type {OfflinePaymentInput} from '../../../domain/api/fundraising';
import type {PaymentMethod} from '../../../domain/api/payments';
import type {Transaction} from '../../context';
import {ConflictError} from '../../http/errors';
import {upsertUserByEmail} from '../accounts/queries';
import {lockPurchase} from './purchases';
import {expireUndecidedPayment, findFulfilledPayment, insertPayment} from './queries';
import type {Payer, PaymentRecord, Purchase} from './types';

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

/** A payer with an email address gets a user row, so that the receipt is in their Profile when they sign in. */
export async function resolveOfflinePayer(
  {db, clock}: Transaction,
  input: Pick<OfflinePaymentInput, 'payerName' | 'payerEmail'>,
): Promise<Payer> {
  const email = input.payerEmail ?? null;
  return {
    id: email && (await upsertUserByEmail(db, email, clock.getCurrentTime())).id,
    name: input.payerName,
    email,
  };
}
