import {formatAnswer} from '../../../domain/answers';
import type {EventSummary} from '../../../domain/api/events';
import {PAYMENT_METHOD_LABELS} from '../../../domain/api/payments';
import type {RegistrationFilter} from '../../../domain/api/registrations';
import {formatTicketCode} from '../../../domain/codes';
import {splitIntoBatches} from '../../../domain/collections';
import {convertToMajorUnits} from '../../../domain/money';
import {calculateRefundShare} from '../../../domain/pricing';
import {ORDER_STATUS_LABELS, TICKET_STATUS_LABELS} from '../../../domain/statusLabels';
import type {AppContext} from '../../context';
import {formatCsvTime, generateCsvChunks, type CsvColumn} from '../../templates/csv';
import {hasAnswers} from '../events/catalogEditQueries';
import {listAskedFields, listExportRows, listOrderIds, type ExportRow} from './queries';
import {resolveFilter} from './service';

const ORDER_BATCH_SIZE = 2000;

/** The ticket's part of its order's total; the parts of an order sum to that total. */
function calculateTicketShare({totalCents, qty, position}: ExportRow): number {
  return (
    calculateRefundShare(totalCents, qty, position + 1) - calculateRefundShare(totalCents, qty, position)
  );
}

function buildStandardColumns({timezone, currency}: EventSummary): CsvColumn<ExportRow>[] {
  const formatInstant = (instant: string | null) => instant && formatCsvTime(instant, timezone);
  return [
    ['Attendee', row => row.holderName],
    ['Attendee email', row => row.holderEmail],
    ['Ticket type', row => row.tierName],
    ['Ticket code', row => row.ticketCode && formatTicketCode(row.ticketCode)],
    ['Ticket status', row => (row.ticketStatus ? TICKET_STATUS_LABELS[row.ticketStatus] : 'Not issued')],
    [`Checked in (${timezone})`, row => formatInstant(row.checkedInAt)],
    // Without the "#", Excel reads a reference such as 23456E7 as a number.
    ['Order', row => `#${row.reference}`],
    ['Order status', row => ORDER_STATUS_LABELS[row.status]],
    [`Registered (${timezone})`, row => formatInstant(row.createdAt)],
    ['Buyer', row => row.buyerName],
    ['Buyer email', row => row.buyerEmail],
    ['Promo code', row => row.promoCode],
    ['Payment method', row => row.paymentMethod && PAYMENT_METHOD_LABELS[row.paymentMethod]],
    [
      `Paid (${currency})`,
      row => convertToMajorUnits(row.paymentMethod ? calculateTicketShare(row) : 0, currency),
    ],
    // Only on the order's first row, so that the column can be summed.
    [
      `Order refunds (${currency})`,
      row =>
        row.position === 0 && row.refundedCents > 0
          ? -convertToMajorUnits(row.refundedCents, currency)
          : null,
    ],
  ];
}

/** A header and one row for each ticket. An archived question has a column only when it was answered. */
export async function* generateRegistrationCsv(
  {db}: AppContext,
  event: EventSummary,
  filter: RegistrationFilter,
): AsyncGenerator<string> {
  const columns = buildStandardColumns(event);
  for (const {id, label, isArchived} of await listAskedFields(db, event.id)) {
    if (!isArchived || (await hasAnswers(db, event.id, id))) {
      columns.push([label, row => formatAnswer(row.answers[id])]);
    }
  }
  const orderIds = await listOrderIds(db, await resolveFilter(db, event.id, filter));
  yield* generateCsvChunks(columns, splitIntoBatches(orderIds, ORDER_BATCH_SIZE), ids =>
    listExportRows(db, ids),
  );
}
