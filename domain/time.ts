import moment from 'moment-timezone';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
/** A local time before this hour belongs to the previous day's evening. */
export const DAY_BOUNDARY_HOUR = 4;

/** An ISO 8601 string, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

export interface EventPeriod {
  startsAt: string;
  endsAt: string;
  timezone: string;
}

export function addSeconds(instant: Instant, seconds: number): Date {
  return new Date(new Date(instant).getTime() + seconds * 1000);
}

/** Parses through `Date`, which is many times faster than moment's own ISO 8601 parser. */
export function getZonedMoment(instant: Instant, timezone: string): moment.Moment {
  return moment.utc(new Date(instant)).tz(timezone);
}

/** Returns the IANA spelling of `timezone`, or undefined when it names no zone. */
export function findTimezoneName(timezone: string): string | undefined {
  return moment.tz.names().find(name => name.toLowerCase() === timezone.toLowerCase());
}

/** "8:30 AM" */
export function formatTime(instant: Instant, timezone: string): string {
  return getZonedMoment(instant, timezone).format('h:mm A');
}

/** "CST", or "GMT+08" for a zone without an abbreviation. */
export function formatZoneAbbreviation(instant: Instant, timezone: string): string {
  return getZonedMoment(instant, timezone).format('z').replace(/^[+-]/, 'GMT$&');
}

/** "8:30 AM CST" */
export function formatZonedTime(instant: Instant, timezone: string): string {
  return `${formatTime(instant, timezone)} ${formatZoneAbbreviation(instant, timezone)}`;
}

/** "Thu, Mar 11" */
export function formatDay(instant: Instant, timezone: string): string {
  return getZonedMoment(instant, timezone).format('ddd, MMM D');
}

/** "Mar 11, 2027" */
export function formatDate(instant: Instant, timezone: string): string {
  return getZonedMoment(instant, timezone).format('MMM D, YYYY');
}

/** "Thu, Mar 11 · 8:30 AM CST" */
export function formatDateTime(instant: Instant, timezone: string): string {
  return `${formatDay(instant, timezone)} · ${formatZonedTime(instant, timezone)}`;
}

/** An evening that ends by `DAY_BOUNDARY_HOUR` on the next calendar day counts as one day. */
function isSingleDay({startsAt, endsAt, timezone}: EventPeriod): boolean {
  return !getZonedMoment(startsAt, timezone)
    .add(1, 'day')
    .startOf('day')
    .hour(DAY_BOUNDARY_HOUR)
    .isBefore(endsAt);
}

/** "Sat, Apr 24" or "Thu, Mar 11 – Sat, Mar 13", with the year unless it is that of `currentTime`. */
export function formatEventDays(period: EventPeriod, currentTime?: Instant): string {
  const {startsAt, endsAt, timezone} = period;
  const instants = isSingleDay(period) ? [startsAt] : [startsAt, endsAt];
  const year = getZonedMoment(instants.at(-1) ?? startsAt, timezone).year();
  const isCurrentYear = currentTime !== undefined && getZonedMoment(currentTime, timezone).year() === year;
  return (
    instants.map(instant => formatDay(instant, timezone)).join(' – ') + (isCurrentYear ? '' : `, ${year}`)
  );
}

/** As `formatEventDays`, but "Mar 11 – 13" for an event of several days. */
export function formatShortEventDays(period: EventPeriod, currentTime?: Instant): string {
  const text = formatEventDays(period, currentTime);
  return isSingleDay(period) ? text : text.replace(/[a-z]{3}, /gi, '').replace(/^(\w+)( \d+ –) \1/, '$1$2');
}

/** "6:00 PM – 10:00 PM CDT", or "Starts 8:30 AM CST" for an event of several days. */
export function formatEventHours(period: EventPeriod): string {
  const {startsAt, endsAt, timezone} = period;
  return isSingleDay(period)
    ? `${formatTime(startsAt, timezone)} – ${formatZonedTime(endsAt, timezone)}`
    : `Starts ${formatZonedTime(startsAt, timezone)}`;
}

/** "Happening now", "Today", "Tomorrow" or "In 12 days"; null when ended or more than 30 days ahead. */
export function formatEventProximity(
  {startsAt, endsAt, timezone}: EventPeriod,
  currentTime: Instant,
): string | null {
  const now = getZonedMoment(currentTime, timezone);
  if (!now.isBefore(startsAt)) {
    return now.isBefore(endsAt) ? 'Happening now' : null;
  }
  const dayCount = getZonedMoment(startsAt, timezone).startOf('day').diff(now.startOf('day'), 'days');
  return ['Today', 'Tomorrow'][dayCount] ?? (dayCount <= 30 ? `In ${dayCount} days` : null);
}

/** "45 min", "2 h" or "2 h 30 min" */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} h`, (minutes > 0 || hours === 0) && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}

/** "14:59" below one hour, else as `formatDuration`. */
export function formatCountdown(remainingMs: number): string {
  return remainingMs < HOUR_MS
    ? moment.utc(Math.max(0, remainingMs)).format('m:ss')
    : formatDuration(remainingMs);
}

/** "Just now", "5 minutes ago" or "2 days ago" */
export function formatElapsedTime(instant: Instant, currentTime: Instant): string {
  return moment(currentTime).diff(instant) < MINUTE_MS
    ? 'Just now'
    : moment(instant).from(currentTime).replace(/^an? /, '1 ');
}
