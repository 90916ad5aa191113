import type {EventSummary} from '../../../domain/api/events';
import type {Contribution, ContributionPurpose} from '../../../domain/api/fundraising';
import {PAYMENT_METHOD_LABELS} from '../../../domain/api/payments';
import {splitIntoBatches} from '../../../domain/collections';
import {convertToMajorUnits} from '../../../domain/money';
import {formatReceiptNumber} from '../../../domain/receipts';
import type {Database} from '../../db/query';
import {formatCsvTime, generateCsvChunks, type CsvColumn} from '../../templates/csv';
import {listContributions, listPayerTexts} from './queries';

const PURPOSE_LABELS: Record<ContributionPurpose, string> = {
  donation: 'Gift',
  auction: 'Auction',
  raffle: 'Raffle',
};

const PAYMENT_BATCH_SIZE = 1000;

export async function* generateContributionCsv(
  db: Database,
  {id: eventId, currency, timezone}: EventSummary,
): AsyncGenerator<string> {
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
  const paymentIds = (await listPayerTexts(db, eventId)).map(({id}) => id);
  yield* generateCsvChunks(columns, splitIntoBatches(paymentIds, PAYMENT_BATCH_SIZE), ids =>
    listContributions(db, ids),
  );
}
