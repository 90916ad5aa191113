import moment from 'moment-timezone';
import type {EventSummary} from '../../../domain/api/events';
import {PAYMENT_METHOD_LABELS} from '../../../domain/api/payments';
import {REVENUE_SOURCE_LABELS} from '../../../domain/api/reports';
import {splitIntoBatches} from '../../../domain/collections';
import {convertToMajorUnits} from '../../../domain/money';
import type {Database} from '../../db/query';
import {generateCsvChunks, type CsvColumn} from '../../templates/csv';
import {listLedgerEntries, listLedgerEntryIds, type LedgerEntry} from './ledgerQueries';

const ENTRY_BATCH_SIZE = 1000;
const KIND_LABELS = {payment: 'Payment', refund: 'Refund', dispute: 'Lost dispute'};
const STATUS_LABELS = {succeeded: 'Completed', pending: 'Processing', failed: 'Failed'};

/** The amount column adds up to the report's net revenue. */
export async function* generateTransactionCsv(
  db: Database,
  {id: eventId, timezone, currency}: EventSummary,
): AsyncGenerator<string> {
  const columns: CsvColumn<LedgerEntry>[] = [
    [
      `Date (${timezone})`,
      entry => moment.tz(Date.parse(entry.occurredAt), timezone).format('YYYY-MM-DD HH:mm:ss'),
    ],
    ['Type', entry => KIND_LABELS[entry.kind]],
    ['Status', entry => STATUS_LABELS[entry.status]],
    ['Source', entry => REVENUE_SOURCE_LABELS[entry.source]],
    ['Description', entry => entry.description],
    ['Name', entry => entry.payerName],
    ['Email', entry => entry.payerEmail],
    ['Method', entry => PAYMENT_METHOD_LABELS[entry.method]],
    ['Amount before fees', entry => convertToMajorUnits(entry.netCents, currency)],
    ['Still owed', entry => convertToMajorUnits(entry.owedCents, currency) || null],
    ['Currency', () => currency],
    ['Processor reference', entry => (entry.method === 'card' ? entry.reference : null)],
    ['Payment reference', entry => entry.paymentId],
  ];
  const idBatches = splitIntoBatches(await listLedgerEntryIds(db, eventId), ENTRY_BATCH_SIZE);
  yield* generateCsvChunks(columns, idBatches, entryIds => listLedgerEntries(db, entryIds));
}
