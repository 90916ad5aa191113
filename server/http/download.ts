import {stringify} from 'csv-stringify/sync';
import type {Response} from 'express';
import {getZonedMoment} from '../../domain/time';
import {streamBody} from './streamBody';

/** Amounts must be numbers: a string that starts with "-", "+", "=" or "@" is escaped as a formula. */
export type CsvCell = string | number | null;

/** Local time in a form that spreadsheets of any locale read as a date. */
export function formatCsvTime(instant: string, timezone: string): string {
  return getZonedMoment(instant, timezone).format('YYYY-MM-DD HH:mm');
}

/** The extension of `fileName` sets the media type. */
function setAttachment(response: Response, fileName: string): Response {
  return response.attachment(fileName.replace(/[\\/]/g, '-'));
}

export function sendDownload(response: Response, fileName: string, content: Buffer | string): void {
  setAttachment(response, fileName).send(content);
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

export function sendCsv(response: Response, fileName: string, rows: CsvCell[][]): void {
  sendDownload(response, fileName, formatCsvRows(rows, true));
}

async function* generateCsvChunks(rowBatches: AsyncIterable<CsvCell[][]>): AsyncGenerator<string> {
  let batchIndex = 0;
  for await (const rows of rowBatches) {
    yield formatCsvRows(rows, batchIndex++ === 0);
  }
}

/** For a table too large to hold in memory. */
export function streamCsv(
  response: Response,
  fileName: string,
  rowBatches: AsyncIterable<CsvCell[][]>,
): Promise<void> {
  return streamBody(setAttachment(response, fileName), generateCsvChunks(rowBatches));
}
