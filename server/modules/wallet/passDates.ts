import moment from 'moment-timezone';
import type {PassDocument} from '../../../domain/passDocument';
import {DAY_MS, HOUR_MS, type EventPeriod, type Instant} from '../../../domain/time';

const RELEVANCE_LEAD_MS = 2 * HOUR_MS;
const EXPIRY_DELAY_MS = 6 * HOUR_MS;
const MAX_RELEVANT_DAYS = 31;

/** "2027-03-06T19:00:00-06:00": with `ignoresTimeZone`, Wallet shows this wall-clock time in every zone. */
export function formatPassDate(instant: Instant, timezone: string): string {
  return moment.tz(instant, timezone).format('YYYY-MM-DDTHH:mm:ssZ');
}

export function formatExpirationDate({endsAt, timezone}: EventPeriod): string {
  return formatPassDate(Date.parse(endsAt) + EXPIRY_DELAY_MS, timezone);
}

/** One interval for each calendar day at the venue, from two hours before the start until the end. */
export function buildDateRelevance({
  startsAt,
  endsAt,
  timezone,
}: EventPeriod): Pick<PassDocument, 'relevantDate' | 'relevantDates'> {
  const endMs = Date.parse(endsAt);
  const relevantDates = [];
  let intervalStartMs = Date.parse(startsAt) - RELEVANCE_LEAD_MS;
  while (intervalStartMs < endMs && relevantDates.length < MAX_RELEVANT_DAYS) {
    const nextDayMs = moment.tz(intervalStartMs, timezone).add(1, 'day').startOf('day').valueOf();
    relevantDates.push({
      startDate: formatPassDate(intervalStartMs, timezone),
      endDate: formatPassDate(Math.min(nextDayMs, endMs), timezone),
    });
    intervalStartMs = nextDayMs;
  }
  // Before iOS 18 Wallet reads only relevantDate, and files the pass as expired once that day has passed.
  const isWithinOneDay = endMs - Date.parse(startsAt) <= DAY_MS;
  return {relevantDates, relevantDate: isWithinOneDay ? formatPassDate(startsAt, timezone) : undefined};
}
