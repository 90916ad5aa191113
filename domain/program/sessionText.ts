import {getDurationMs, getOverlapMs, type Interval} from './intervals';
import type {IndexedSession, ProgramIndex} from './programIndex';
import {joinDetails} from '../text';
import {formatDuration, formatZoneAbbreviation, getZonedMoment, MINUTE_MS} from '../time';

/** "10:30 – 11:15 AM" */
export function formatTimeRange({startText, endText}: IndexedSession): string {
  const [startClock, startSuffix] = splitTimeText(startText);
  return startText === endText
    ? startText
    : `${startSuffix === splitTimeText(endText)[1] ? startClock : startText} – ${endText}`;
}

/** Splits "10:30 AM CST" into "10:30" and "AM CST". */
export function splitTimeText(timeText: string): [string, string] {
  const [clock = '', ...suffixes] = timeText.split(' ');
  return [clock, suffixes.join(' ')];
}

/** Undefined for a session that has no duration. */
export function formatSessionDuration(session: Interval): string | undefined {
  return session.endsAt > session.startsAt ? formatDuration(getDurationMs(session)) : undefined;
}

export function formatTimeAndRoom(session: IndexedSession): string {
  return joinDetails(formatTimeRange(session), session.room?.name);
}

/** Rounds up, so that the last seconds do not read "0 min". */
export function formatTimeUntil(instant: string, now: string): string {
  return formatDuration(Math.ceil((Date.parse(instant) - Date.parse(now)) / MINUTE_MS) * MINUTE_MS);
}

export function describeOverlap(sessions: readonly Interval[]): string {
  const [first, second] = sessions;
  return first && second && sessions.length === 2
    ? `These overlap by ${formatDuration(getOverlapMs(first, second))}`
    : `${sessions.length} sessions overlap`;
}

/** "Brussels time (CET)"; undefined when the phone's clock agrees with the event's throughout the program. */
export function describeForeignZone({event: {timezone}, days}: ProgramIndex): string | undefined {
  const instants = days.flatMap(day => day.sessions[0]?.startsAt ?? []);
  if (
    instants.every(
      instant => -new Date(instant).getTimezoneOffset() === getZonedMoment(instant, timezone).utcOffset(),
    )
  ) {
    return undefined;
  }
  const abbreviations = new Set(instants.map(instant => formatZoneAbbreviation(instant, timezone)));
  const zoneName = timezone.replace(/.*\//, '').replace(/_/g, ' ');
  return abbreviations.has(zoneName)
    ? `Times in ${zoneName}`
    : `${zoneName} time (${[...abbreviations].join('/')})`;
}
