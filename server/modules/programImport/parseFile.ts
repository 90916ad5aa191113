import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import {z} from 'zod';
import {personNameSchema} from '../../../domain/api/primitives';
import {
  MAX_SPEAKERS_PER_SESSION,
  roomInputSchema,
  sessionInputSchema,
  trackInputSchema,
} from '../../../domain/api/program';
import type {ImportReport} from '../../../domain/api/programImport';
import type {EventPeriod} from '../../../domain/time';
import {parseCsv} from './csv/parseCsv';
import {ImportError, quoteValue, type ParsedProgram, type ParsedSession} from './parsedProgram';
import {parseIcs} from './parseIcs';
import {parseXml} from './parseXml';
import {normalizeLine} from './text';

const PARSERS = {csv: parseCsv, xml: parseXml, ics: parseIcs};

/** The limits of the editing routes, under the names that messages use. */
const sessionLimitsSchema = z.object({
  title: sessionInputSchema.shape.title,
  description: sessionInputSchema.shape.description,
  start: sessionInputSchema.shape.startsAt,
  end: sessionInputSchema.shape.endsAt,
  room: roomInputSchema.shape.name.optional(),
  track: trackInputSchema.shape.name.optional(),
  speakers: z
    .array(personNameSchema)
    .max(MAX_SPEAKERS_PER_SESSION, `List at most ${MAX_SPEAKERS_PER_SESSION}.`)
    .optional(),
  ID: sessionInputSchema.shape.title.optional(),
});

function detectFormat(bytes: Buffer): ImportReport['format'] {
  const head = legacyHookDecode(bytes.subarray(0, 1024)).trimStart();
  if (head.includes('\0') || head.startsWith('%PDF')) {
    throw new ImportError(
      'Choose a CSV, XML or iCalendar file. To import a workbook, first save it as “CSV UTF-8”.',
    );
  }
  if (/^BEGIN:VCALENDAR/i.test(head)) {
    return 'ics';
  }
  return head.startsWith('<') ? 'xml' : 'csv';
}

function normalizeSession({
  title,
  roomName,
  trackName,
  speakerNames,
  ...fields
}: ParsedSession): ParsedSession {
  return {
    ...fields,
    title: normalizeLine(title),
    roomName: roomName && normalizeLine(roomName),
    trackName: trackName && normalizeLine(trackName),
    speakerNames: speakerNames?.map(normalizeLine).filter(Boolean),
  };
}

function validateSession(session: ParsedSession): void {
  const issue = sessionLimitsSchema.safeParse({
    ...session,
    start: session.startsAt,
    end: session.endsAt,
    room: session.roomName || undefined,
    track: session.trackName || undefined,
    speakers: session.speakerNames,
    ID: session.externalId || undefined,
  }).error?.issues[0];
  if (issue) {
    throw new ImportError(issue.message, `${session.source}, ${String(issue.path[0])}`);
  }
  if (session.endsAt < session.startsAt) {
    throw new ImportError(`${quoteValue(session.title)} ends before it starts.`, session.source);
  }
}

/** Reads a file of any supported format, recognized by its content. Throws 422 for the first error in it. */
export function parseProgramFile(
  bytes: Buffer,
  event: EventPeriod,
): ParsedProgram & Pick<ImportReport, 'format'> {
  const format = detectFormat(bytes);
  const parsedProgram = PARSERS[format](bytes, event);
  const sessions = parsedProgram.sessions.map(normalizeSession);
  if (sessions.length === 0) {
    throw new ImportError(['The file has no sessions.', ...parsedProgram.warnings.slice(0, 1)].join(' '));
  }
  sessions.forEach(validateSession);
  return {...parsedProgram, format, sessions};
}
