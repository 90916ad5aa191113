import {formatMoney} from '../../../domain/money';
import type {Transaction} from '../../context';
import {sendNotification} from '../notifications/service';
import {getPaymentHandler, lockPurchase} from '../payments/purchases';
import {describeRefundDelivery, getRefundableCents, requestRefund} from '../payments/refunds';
import type {PaymentRecord} from '../payments/types';
import {getReceiptLinkPath} from '../receipts/receiptEmail';

/** Refunds the balance of a fulfilled payment, withdraws its purchase and notifies the payer. A repeat does nothing. */
export async function refundContribution(
  transaction: Transaction,
  payment: PaymentRecord,
  {requestedBy, title}: {requestedBy: string | null; title: string},
): Promise<void> {
  await lockPurchase(transaction, payment.purchaseId);
  const balanceCents = await getRefundableCents(transaction.db, payment);
  if (balanceCents === 0) {
    return;
  }
  await requestRefund(transaction, payment, balanceCents, requestedBy);
  await getPaymentHandler(transaction, payment).revokePurchase(transaction, payment);
  await sendNotification(transaction, {
    userIds: [payment.userId],
    eventId: payment.eventId,
    kind: 'refund',
    title,
    body: `${formatMoney(balanceCents, payment.currency)} for “${payment.description}” ${describeRefundDelivery(payment)}.`,
    linkPath: getReceiptLinkPath(payment),
    includeEmail: true,
  });
}
