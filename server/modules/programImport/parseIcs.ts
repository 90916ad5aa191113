import ICAL from 'ical.js';
import moment from 'moment-timezone';
import {addSeconds, type EventPeriod} from '../../../domain/time';
import {HttpError} from '../../http/errors';
import {assertSessionCount} from '../program/sessions';
import {ImportError, quoteValue, type ParsedProgram, type ParsedSession} from './parsedProgram';
import {convertToPlainText, decodeText} from './text';

/** ical.js parses lazily, so it can throw on any access to a value. */
function mapParserErrors<Result>(readValue: () => Result, message: string, source?: string): Result {
  try {
    return readValue();
  } catch (error) {
    throw error instanceof HttpError ? error : new ImportError(message, source);
  }
}

function readCalendars(bytes: Buffer): ICAL.Component[] {
  // Lines are unfolded before decoding, because a fold may fall inside a multi-byte character (RFC 5545, 3.1).
  const unfoldedBytes = Buffer.from(bytes.toString('latin1').replace(/(\r{0,2}\n|\r)[ \t]/g, ''), 'latin1');
  const jCal = ICAL.parse(
    decodeText(unfoldedBytes)
      .split(/[\r\n]+/)
      .map(line => line.trimEnd())
      .join('\n')
      .trim(),
  );
  return (typeof jCal[0] === 'string' ? [jCal] : jCal).map((root: unknown[]) => new ICAL.Component(root));
}

function getRules(component: ICAL.Component): ICAL.Recur[] {
  return component.getAllProperties('rrule').map(property => property.getFirstValue() as ICAL.Recur);
}

/** ical.js searches without end for the next occurrence of a rule that has none, which these rules cannot be. */
function isSimpleRule({freq, interval, parts: {BYDAY: weekdays = [], ...otherParts}}: ICAL.Recur): boolean {
  const isSupportedFrequency =
    freq === 'WEEKLY' || (freq === 'DAILY' && (interval === 1 || weekdays.length === 0));
  return (
    isSupportedFrequency &&
    interval <= 52 &&
    Object.keys(otherParts).length === 0 &&
    weekdays.every(weekday => weekday.length === 2)
  );
}

/** An IANA name in TZID needs no VTIMEZONE. A time with neither TZID nor "Z" is in the event's zone. */
function convertTime(
  time: ICAL.Time,
  property: ICAL.Property | null,
  event: EventPeriod,
  source: string,
): string {
  const timezone = property?.getFirstParameter('tzid') ?? event.timezone;
  if (time.zone !== ICAL.Timezone.utcTimezone) {
    if (moment.tz.zone(timezone)) {
      return moment.tz(time.toString(), moment.ISO_8601, timezone).toDate().toISOString();
    }
    if (
      !time.zone.component
        ?.getAllSubcomponents()
        .flatMap(getRules)
        .every(({freq}) => freq === 'YEARLY')
    ) {
      throw new ImportError(`We don’t know the time zone ${quoteValue(timezone)}.`, source);
    }
  }
  return time.toJSDate().toISOString();
}

function readOccurrences(component: ICAL.Component, event: EventPeriod, source: string): ParsedSession[] {
  const entry = new ICAL.Event(component, {exceptions: [], strictExceptions: true});
  const getText = (name: string) => component.getFirstPropertyValue(name)?.toString();
  const getInstant = (time: ICAL.Time, name: string) =>
    convertTime(time, component.getFirstProperty(name), event, source);
  const startsAt = getInstant(entry.startDate, 'dtstart');
  const durationSeconds = component.hasProperty('dtend')
    ? moment(getInstant(entry.endDate, 'dtend')).diff(startsAt, 'seconds')
    : entry.duration.toSeconds();
  const status = getText('status');
  const description = getText('description');
  const buildSession = (start: string, recurrenceId?: string): ParsedSession => ({
    source,
    externalId: entry.uid ? [entry.uid, recurrenceId].filter(Boolean).join(' ') : undefined,
    title: entry.summary ?? '',
    startsAt: start,
    endsAt: addSeconds(start, durationSeconds).toISOString(),
    description: description && convertToPlainText(description),
    roomName: getText('location'),
    trackName: getText('categories'),
    isCancelled: status ? status.toUpperCase() === 'CANCELLED' : undefined,
  });
  if (!entry.isRecurring()) {
    return [
      buildSession(
        startsAt,
        entry.recurrenceId ? getInstant(entry.recurrenceId, 'recurrence-id') : undefined,
      ),
    ];
  }
  if (!getRules(component).every(isSimpleRule)) {
    throw new ImportError(
      'Only daily and weekly repeats can be imported. List the sessions one by one.',
      source,
    );
  }
  const sessions: ParsedSession[] = [];
  const iterator = entry.iterator();
  for (let time = iterator.next(); time; time = iterator.next()) {
    const start = getInstant(time, 'dtstart');
    if (sessions.length > 0 && start >= event.endsAt) {
      break;
    }
    assertSessionCount(sessions.push(buildSession(start, start)));
  }
  return sessions;
}

/** Reads the events of an iCalendar file. A repeating one is expanded up to the end of `event`. */
export function parseIcs(bytes: Buffer, event: EventPeriod): ParsedProgram {
  const calendars = mapParserErrors(
    () => readCalendars(bytes),
    'The calendar file is damaged or incomplete. Export it again.',
  );
  const entries: {session: ParsedSession; isOverride: boolean}[] = [];
  const warnings: string[] = [];
  calendars
    .flatMap(calendar => calendar.getAllSubcomponents('vevent'))
    .forEach((component, index) => {
      const source = `Entry ${index + 1}`;
      const readEntry = () => {
        if (component.getFirstProperty('dtstart')?.type === 'date') {
          warnings.push(
            `${source}: ${quoteValue(String(component.getFirstPropertyValue('summary')))} lasts all day, so it was skipped.`,
          );
        } else {
          const isOverride = component.hasProperty('recurrence-id');
          assertSessionCount(
            entries.push(
              ...readOccurrences(component, event, source).map(session => ({session, isOverride})),
            ),
          );
        }
      };
      mapParserErrors(readEntry, 'We can’t read its start or end.', source);
    });
  const overriddenIds = new Set(
    entries.flatMap(({session, isOverride}) => (isOverride && session.externalId) || []),
  );
  return {
    sessions: entries.flatMap(({session, isOverride}) =>
      isOverride || !overriddenIds.has(session.externalId ?? '') ? session : [],
    ),
    warnings,
  };
}
