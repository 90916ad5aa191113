import {CsvError, parse, type Options} from 'csv-parse/sync';
import {MAX_SESSIONS_PER_EVENT} from '../../../../domain/api/program';
import {formatCount} from '../../../../domain/text';
import {TooLargeError} from '../../../http/errors';
import {ImportError, quoteValue} from '../parsedProgram';
import {findColumnIndexes, type ColumnName} from './columns';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 30;
/** Leaves room for the empty rows that a spreadsheet saves along with the sessions. */
const MAX_ROW_COUNT = 50_000;
const PARSER_OPTIONS: Options = {
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  record_delimiter: ['\r\r\n', '\r\n', '\n', '\r'],
};

/** A cell is undefined when the file has no such column. */
export type TableRow = {source: string} & Partial<Record<ColumnName, string>>;

function readRecords(text: string, options: Options): string[][] {
  try {
    return parse(text, {...PARSER_OPTIONS, ...options});
  } catch (error) {
    throw error instanceof CsvError
      ? new ImportError('A quotation mark is opened but not closed.', `Row ${Number(error.records) + 1}`)
      : error;
  }
}

/** The delimiter is the one with which one of the first rows is a header row. */
function findHeader(text: string) {
  for (const delimiter of DELIMITERS) {
    for (const [rowIndex, cells] of readRecords(text, {
      delimiter,
      to: MAX_HEADER_ROW_NUMBER,
      skip_records_with_error: true,
    }).entries()) {
      const columnIndexes = findColumnIndexes(cells);
      if (columnIndexes) {
        return {delimiter, rowIndex, cells, columnIndexes};
      }
    }
  }
  throw new ImportError(
    'We couldn’t find the header row. The file needs columns named Title, Date, Start and End (or Duration).',
  );
}

/** Returns the rows under the header, without empty rows, repeated headers, section headings, totals and footnotes. */
export function readTable(text: string): {rows: TableRow[]; warnings: string[]} {
  const header = findHeader(text);
  const records = readRecords(text.trimEnd(), {delimiter: header.delimiter, to: MAX_ROW_COUNT + 1});
  if (records.length > MAX_ROW_COUNT) {
    throw new TooLargeError(
      `The file has more than ${formatCount(MAX_ROW_COUNT, 'row')}. A program can have at most ${formatCount(MAX_SESSIONS_PER_EVENT, 'session')}.`,
    );
  }
  const rows: TableRow[] = [];
  const warnings: string[] = [];
  records.forEach((cells, rowIndex) => {
    const filledCells = cells.filter(cell => cell.trim());
    if (
      rowIndex <= header.rowIndex ||
      filledCells.length === 0 ||
      header.cells.every((cell, index) => cell === cells[index])
    ) {
      return;
    }
    const row: TableRow = {source: `Row ${rowIndex + 1}`};
    for (const [columnName, index] of Object.entries(header.columnIndexes)) {
      row[columnName as ColumnName] = index === undefined ? undefined : (cells[index] ?? '').trim();
    }
    const isTotalRow =
      /^(grand )?totals?:?$/i.test(filledCells[0]?.trim() ?? '') && !/\d/.test(row.start ?? row.date ?? '');
    if (isTotalRow || (filledCells.length === 1 && (!row.title || cells.length === 1))) {
      warnings.push(`${row.source}: ${quoteValue(filledCells.join())} isn’t a session, so it was skipped.`);
    } else if (cells.slice(header.cells.length).some(cell => cell.trim())) {
      throw new ImportError(
        'It has more cells than the header row. Put quotation marks around text that contains the separator.',
        row.source,
      );
    } else {
      rows.push(row);
    }
  });
  return {rows, warnings};
}
