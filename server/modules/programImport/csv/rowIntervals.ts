import moment from 'moment-timezone';
import type {Interval} from '../../../../domain/program/intervals';
import type {EventPeriod} from '../../../../domain/time';
import {parseDurationMinutes} from '../durations';
import {ImportError, quoteValue} from '../parsedProgram';
import {normalizeLine} from '../text';
import {parseClockTime, splitDateTime, splitTimeRange, type ClockTime} from './clockTimes';
import {resolveDates} from './dates';
import type {TableRow} from './table';

const MAX_CELL_LENGTH = 100;
/** An end before the start is on the next day only when it is no later than this. */
const LATEST_OVERNIGHT_END_MINUTE = 7 * 60;
const FIRST_24_HOUR_MINUTE = 13 * 60;

/** The start or end of a row, before its date is resolved. */
interface Endpoint {
  date?: string;
  time?: ClockTime & {text: string};
}

function normalizeCell(cell = ''): string {
  return normalizeLine(cell.slice(0, MAX_CELL_LENGTH).normalize('NFKC'));
}

function readEndpoint(source: string, dateCell = '', timeCell = ''): Endpoint {
  const splitCell = (cell: string, part: 'date' | 'time') => splitDateTime(normalizeCell(cell), part);
  const dateParts = splitCell(dateCell, 'date');
  const {date = dateParts.date, time: text = dateParts.time} = splitCell(timeCell, 'time');
  const time = text ? parseClockTime(text) : undefined;
  if (text && !time) {
    throw new ImportError(
      `We can’t read the time ${quoteValue(text)}. Write it like 2:30 PM or 14:30.`,
      source,
    );
  }
  return {date, time: text && time ? {...time, text} : undefined};
}

function readEndpoints(row: TableRow): {row: TableRow; start: Endpoint; end: Endpoint} {
  const range = row.end ? undefined : splitTimeRange(normalizeCell(row.start));
  const [startCell, endCell] = range ?? [row.start, row.end];
  return {
    row,
    start: readEndpoint(row.source, row.date, startCell),
    end: readEndpoint(row.source, row.endDate, endCell),
  };
}

function convertToInstant(
  date: string,
  {minuteOfDay, zone, text}: NonNullable<Endpoint['time']>,
  timezone: string,
  source: string,
): moment.Moment {
  const wallClock = moment.utc(date).add(minuteOfDay, 'minutes');
  const offset = zone && /^(?:Z|UTC|GMT)?(?:([+-])(\d{1,2}?):?(\d\d)?)?$/.exec(zone);
  if (offset) {
    const [, sign, hours = 0, minutes = 0] = offset;
    return wallClock.add((sign === '-' ? 1 : -1) * (Number(hours) * 60 + Number(minutes)), 'minutes');
  }
  const instant = wallClock.clone().tz(timezone, true);
  const abbreviation = instant.format('z');
  if (zone && zone !== abbreviation && zone !== abbreviation.replace(/[SD]T$/, 'T')) {
    throw new ImportError(
      `${quoteValue(text)} isn’t in the event’s time zone (${abbreviation}). Give the time at the event.`,
      source,
    );
  }
  if (instant.format('HH:mm') !== wallClock.format('HH:mm')) {
    throw new ImportError(
      `${quoteValue(text)} doesn’t exist on that day, because the clocks go forward.`,
      source,
    );
  }
  return instant;
}

function resolveInterval(
  {row, start, end}: ReturnType<typeof readEndpoints>,
  datesByCell: ReadonlyMap<string | undefined, string | undefined>,
  eventTimezone: string,
): Interval {
  const {source} = row;
  const timezone = row.timezone || eventTimezone;
  if (!moment.tz.zone(timezone)) {
    throw new ImportError(
      `We don’t know the time zone ${quoteValue(timezone)}. Write it like ${eventTimezone}.`,
      source,
    );
  }
  const startDate = datesByCell.get(start.date);
  if (!startDate || !start.time) {
    throw new ImportError(`The ${start.time ? 'date' : 'start time'} is missing.`, source);
  }
  const startInstant = convertToInstant(startDate, start.time, timezone, source);
  const startsAt = startInstant.toISOString();
  if (end.time) {
    const isOvernight =
      end.time.minuteOfDay < start.time.minuteOfDay &&
      end.time.minuteOfDay <= LATEST_OVERNIGHT_END_MINUTE &&
      start.time.minuteOfDay >= FIRST_24_HOUR_MINUTE;
    const endDate =
      datesByCell.get(end.date) ?? moment.utc(startDate).add(Number(isOvernight), 'day').toISOString();
    return {
      startsAt,
      endsAt: convertToInstant(
        endDate,
        {...end.time, zone: end.time.zone ?? start.time.zone},
        timezone,
        source,
      ).toISOString(),
    };
  }
  const durationCell = row.duration || row.durationHours;
  const durationMinutes = parseDurationMinutes(durationCell ?? '', row.duration ? 'minute' : 'hour');
  if (durationMinutes === undefined) {
    throw new ImportError(
      durationCell
        ? `We can’t read the duration ${quoteValue(durationCell)}. Write it like 45 min.`
        : 'It needs an end time or a duration.',
      source,
    );
  }
  return {startsAt, endsAt: startInstant.add(durationMinutes, 'minutes').toISOString()};
}

/** Adds its start and end to each of `rows`. They are read together, since one row can disambiguate another. */
export function addRowIntervals(rows: readonly TableRow[], event: EventPeriod): (TableRow & Interval)[] {
  const rowEndpoints = rows.map(readEndpoints);
  const endpoints = rowEndpoints.flatMap(({row: {source}, start, end}) => [
    {...start, source},
    {...end, source},
  ]);
  const uses24HourClock = endpoints.some(
    ({time}) => time && !time.hasMeridiem && time.minuteOfDay >= FIRST_24_HOUR_MINUTE,
  );
  const sourcesByDateCell = new Map<string, string>();
  for (const {date, time, source} of endpoints) {
    if (time?.couldBeAfternoon && !uses24HourClock) {
      throw new ImportError(`The time ${quoteValue(time.text)} is ambiguous. Add AM or PM.`, source);
    }
    if (date && !sourcesByDateCell.has(date)) {
      sourcesByDateCell.set(date, source);
    }
  }
  const datesByCell = resolveDates(sourcesByDateCell, event);
  return rowEndpoints.map(entry => ({...entry.row, ...resolveInterval(entry, datesByCell, event.timezone)}));
}
