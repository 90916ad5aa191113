import type {EventSummary} from '../../../domain/api/events';
import type {Contribution, ContributionPurpose} from '../../../domain/api/fundraising';
import {PAYMENT_METHOD_LABELS} from '../../../domain/api/payments';
import {convertToMajorUnits} from '../../../domain/money';
import {formatReceiptNumber} from '../../../domain/receipts';
import {formatCsvTime, renderCsv, type CsvColumn} from '../../templates/csv';

const PURPOSE_LABELS: Record<ContributionPurpose, string> = {
  donation: 'Gift',
  auction: 'Auction',
  raffle: 'Raffle',
};

export function renderContributionCsv(
  {currency, timezone}: EventSummary,
  contributions: readonly Contribution[],
): string {
  const columns: CsvColumn<Contribution>[] = [
    [`Received (${timezone})`, row => formatCsvTime(row.paidAt, timezone)],
    ['Receipt', row => row.receiptNumber && formatReceiptNumber(row.receiptNumber)],
    ['Type', row => PURPOSE_LABELS[row.purpose]],
    ['Name', row => row.payerName],
    ['Email', row => row.payerEmail],
    ['Anonymous', row => (row.isAnonymous ? 'Yes' : 'No')],
    ['Method', row => PAYMENT_METHOD_LABELS[row.method]],
    ['Amount', row => convertToMajorUnits(row.amountCents, currency)],
    ['Refunded', row => convertToMajorUnits(-row.refundedCents, currency)],
    ['Net', row => convertToMajorUnits(row.amountCents - row.refundedCents, currency)],
    ['Currency', () => currency],
    ['Note or item', row => row.detail],
  ];
  return renderCsv(columns, contributions);
}
