import type {EventSummary} from '../../../domain/api/events';
import type {Contribution, ContributionPurpose} from '../../../domain/api/fundraising';
import {PAYMENT_METHOD_LABELS} from '../../../domain/api/payments';
import {convertToMajorUnits, formatMoney} from '../../../domain/money';
import {formatReceiptNumber} from '../../../domain/receipts';
import type {Transaction} from '../../context';
import {formatCsvTime, type CsvCell} from '../../http/download';
import {sendNotification} from '../notifications/service';
import {getPaymentHandler, lockPurchase} from '../payments/purchases';
import {describeRefundDelivery, getRefundableCents, requestRefund} from '../payments/refunds';
import type {PaymentRecord} from '../payments/types';
import {getReceiptLinkPath} from '../receipts/receiptEmail';

const PURPOSE_LABELS: Record<ContributionPurpose, string> = {
  donation: 'Gift',
  auction: 'Auction',
  raffle: 'Raffle',
};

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

export function buildContributionCsvRows(
  {currency, timezone}: EventSummary,
  contributions: readonly Contribution[],
): CsvCell[][] {
  return [
    [
      `Received (${timezone})`,
      'Receipt',
      'Type',
      'Name',
      'Email',
      'Anonymous',
      'Method',
      'Amount',
      'Refunded',
      'Net',
      'Currency',
      'Note or item',
    ],
    ...contributions.map(({amountCents, refundedCents, receiptNumber, ...contribution}) => [
      formatCsvTime(contribution.paidAt, timezone),
      receiptNumber && formatReceiptNumber(receiptNumber),
      PURPOSE_LABELS[contribution.purpose],
      contribution.payerName,
      contribution.payerEmail,
      contribution.isAnonymous ? 'Yes' : 'No',
      PAYMENT_METHOD_LABELS[contribution.method],
      ...[amountCents, -refundedCents, amountCents - refundedCents].map(cents =>
        convertToMajorUnits(cents, currency),
      ),
      currency,
      contribution.detail,
    ]),
  ];
}
