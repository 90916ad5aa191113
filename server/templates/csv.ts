import {stringify} from 'csv-stringify/sync';
import {getZonedMoment} from '../../domain/time';

/** Amounts must be numbers: a string that starts with "-", "+", "=" or "@" is escaped as a formula. */
type CsvCell = string | number | null;

export type CsvColumn<Row> = [header: string, getCell: (row: Row) => CsvCell];

/** Local time in a form that spreadsheets of any locale read as a date. */
export function formatCsvTime(instant: string, timezone: string): string {
  return getZonedMoment(instant, timezone).format('YYYY-MM-DD HH:mm');
}

/** CSV that Excel opens correctly: UTF-8 with a byte order mark, and no cell run as a formula. */
function formatCsvRows(rows: CsvCell[][], isFileStart: boolean): string {
  return stringify(rows, {
    bom: isFileStart,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;]/,
  });
}

function buildCellRows<Row>(columns: readonly CsvColumn<Row>[], rows: readonly Row[]): CsvCell[][] {
  return rows.map(row => columns.map(([, getCell]) => getCell(row)));
}

export function renderCsv<Row>(columns: readonly CsvColumn<Row>[], rows: readonly Row[]): string {
  return formatCsvRows([columns.map(([header]) => header), ...buildCellRows(columns, rows)], true);
}

/** For a table too large to hold in memory: yields the header, then the rows of each of `idBatches`. */
export async function* generateCsvChunks<Row>(
  columns: readonly CsvColumn<Row>[],
  idBatches: readonly string[][],
  loadRows: (ids: string[]) => Promise<Row[]>,
): AsyncGenerator<string> {
  yield renderCsv(columns, []);
  for (const ids of idBatches) {
    yield formatCsvRows(buildCellRows(columns, await loadRows(ids)), false);
  }
}
