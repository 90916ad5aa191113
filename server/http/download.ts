import {stringify} from 'csv-stringify/sync';
import type {Response} from 'express';
import {getZonedMoment} from '../../domain/time';

/** Amounts must be numbers: a string that starts with "-", "+", "=" or "@" is escaped as a formula. */
export type CsvCell = string | number | null;

/** Local time in a form that spreadsheets of any locale read as a date. */
export function formatCsvTime(instant: string, timezone: string): string {
  return getZonedMoment(instant, timezone).format('YYYY-MM-DD HH:mm');
}

/** Sends `content` as a file; the extension of `fileName` sets the media type. */
export function sendDownload(response: Response, fileName: string, content: Buffer | string): void {
  response.attachment(fileName.replace(/[\\/]/g, '-')).send(content);
}

/** Sends a CSV file that Excel opens correctly: UTF-8 with a byte order mark, and no cell run as a formula. */
export function sendCsv(response: Response, fileName: string, rows: CsvCell[][]): void {
  const content = stringify(rows, {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;]/,
  });
  sendDownload(response, fileName, content);
}
