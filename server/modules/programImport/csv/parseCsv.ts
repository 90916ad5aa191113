import type {EventPeriod} from '../../../../domain/time';
import {assertSessionCount} from '../../program/sessions';
import type {ParsedProgram} from '../parsedProgram';
import {convertToPlainText, decodeText} from '../text';
import {addRowIntervals} from './rowIntervals';
import {readTable} from './table';

const LIST_SEPARATOR_PATTERN = /[;|\n]/;
const PROSE_SEPARATOR_PATTERN =
  /,? (?:and|&) |,(?! ?(?:[JS]r|I{2,3}|Esq|Ph\.?D|Ed\.?D|M\.?D|MBA|MPH|MSW|CPA|CFRE|CAE|RN|JD)\.?(?:,|$| and | & ))/;

/** With a semicolon in the cell, a comma is part of a name, as in "Marsh, Elena; Reed, Tobias". */
function splitSpeakerNames(cell: string): string[] {
  return cell.split(LIST_SEPARATOR_PATTERN.test(cell) ? LIST_SEPARATOR_PATTERN : PROSE_SEPARATOR_PATTERN);
}

export function parseCsv(bytes: Buffer, event: EventPeriod): ParsedProgram {
  const {rows, warnings} = readTable(decodeText(bytes));
  assertSessionCount(rows.length);
  const sessions = addRowIntervals(rows, event).map(row => ({
    source: row.source,
    externalId: row.id,
    title: row.title ?? '',
    startsAt: row.startsAt,
    endsAt: row.endsAt,
    description: row.description && convertToPlainText(row.description),
    roomName: row.room,
    trackName: row.track,
    speakerNames: row.speakers === undefined ? undefined : splitSpeakerNames(row.speakers),
    isCancelled: row.status === undefined ? undefined : /^cancel/i.test(row.status),
  }));
  return {sessions, warnings};
}
