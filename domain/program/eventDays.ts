import moment from 'moment-timezone';
import {getZonedMoment, type EventPeriod} from '../time';
import {buildEmptyDay, getProgramDayKey, type ProgramDay, type ProgramIndex} from './programIndex';

/** A longer event is a series with days off, so its days without sessions are not listed. */
const MAX_EVENT_DAY_COUNT = 14;

function listEventDayKeys({startsAt, endsAt, timezone}: EventPeriod): string[] {
  const firstDate = moment.utc(getZonedMoment(startsAt, timezone).format('YYYY-MM-DD'));
  const dayCount = moment.utc(getProgramDayKey(endsAt, timezone)).diff(firstDate, 'days') + 1;
  return Array.from({length: dayCount > MAX_EVENT_DAY_COUNT ? 0 : dayCount}, (_, dayIndex) =>
    firstDate.clone().add(dayIndex, 'days').format('YYYY-MM-DD'),
  );
}

/** The days that have sessions and the event's days that have none yet, in order. */
export function listEventDays({event, days}: ProgramIndex): ProgramDay[] {
  const emptyDays = listEventDayKeys(event)
    .filter(key => !days.some(day => day.key === key))
    .map(buildEmptyDay);
  return [...days, ...emptyDays].sort((left, right) => left.key.localeCompare(right.key));
}

/** The end of the session that starts last on `dayKey`; on a day without sessions, the time of day at which the event starts. */
export function suggestSessionStart({event, days}: ProgramIndex, dayKey = days[0]?.key): string {
  if (!dayKey) {
    return event.startsAt;
  }
  const clockTime = getZonedMoment(event.startsAt, event.timezone).format('HH:mm');
  return (
    days.find(({key}) => key === dayKey)?.sessions.at(-1)?.endsAt ??
    moment.tz(`${dayKey}T${clockTime}`, event.timezone).toISOString()
  );
}
