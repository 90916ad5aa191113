import moment from 'moment-timezone';
import type {EventDetail} from './api/events';
import {sumBy} from './collections';
import type {EventPeriod} from './time';

/** The most seats that the event can fill, including those sold in archived tiers; null when unlimited. */
export function calculateEventCapacity({
  capacity,
  sold,
  tiers,
}: Pick<EventDetail, 'capacity' | 'sold' | 'tiers'>): number | null {
  const tierCapacity = sold + sumBy(tiers, tier => (tier.capacity ?? Infinity) - tier.sold);
  const eventCapacity = Math.min(capacity ?? Infinity, tierCapacity);
  return Number.isFinite(eventCapacity) ? eventCapacity : null;
}

/** The fields whose change is announced to attendees. */
export type EventLogistics = Pick<
  EventDetail,
  'startsAt' | 'endsAt' | 'timezone' | 'venue' | 'address' | 'joinUrl'
>;

export function detectEventChanges(
  previous: EventLogistics,
  next: Partial<EventLogistics>,
): {hasNewTime: boolean; hasNewLocation: boolean} {
  const hasChanged = (...keys: (keyof EventLogistics)[]) =>
    keys.some(key => next[key] !== undefined && next[key] !== previous[key]);
  return {
    hasNewTime: hasChanged('startsAt', 'endsAt', 'timezone'),
    hasNewLocation: hasChanged('venue', 'address', 'joinUrl'),
  };
}

/**
 * The same weekday of the month and local time, such as the second Tuesday at 18:00, in the first later month
 * in which that is after `currentTimeMs`. A fifth weekday becomes the month's last.
 */
export function suggestNextPeriod(
  {startsAt, endsAt, timezone}: EventPeriod,
  currentTimeMs: number,
): EventPeriod {
  const start = moment.tz(startsAt, timezone);
  const getWeekOfMonth = (day: moment.Moment) => Math.ceil(day.date() / 7);
  const addWeeks = (instant: string, weekCount: number) =>
    moment.tz(instant, timezone).add(weekCount, 'weeks');
  for (let weekCount = 4; ; weekCount++) {
    const nextStart = addWeeks(startsAt, weekCount);
    const isSameWeekOfMonth =
      getWeekOfMonth(start) === 5
        ? nextStart.date() + 7 > nextStart.daysInMonth()
        : getWeekOfMonth(nextStart) === getWeekOfMonth(start);
    if (isSameWeekOfMonth && nextStart.isAfter(currentTimeMs)) {
      return movePeriodStart({startsAt, endsAt, timezone}, nextStart.toISOString());
    }
  }
}

/** Keeps the duration. */
export function movePeriodStart(period: EventPeriod, startsAt: string): EventPeriod {
  const durationMs = Date.parse(period.endsAt) - Date.parse(period.startsAt);
  return {
    startsAt,
    endsAt: new Date(Date.parse(startsAt) + durationMs).toISOString(),
    timezone: period.timezone,
  };
}

/** Keeps the local times, so that 18:00 in the old zone becomes 18:00 in `timezone`. */
export function changePeriodTimezone(period: EventPeriod, timezone: string): EventPeriod {
  const convertInstant = (instant: string) =>
    moment.tz(moment.tz(instant, period.timezone).format('YYYY-MM-DDTHH:mm'), timezone).toISOString();
  return {startsAt: convertInstant(period.startsAt), endsAt: convertInstant(period.endsAt), timezone};
}

export function needsPayoutSetup({
  acceptsCards,
  tiers,
}: Pick<EventDetail, 'acceptsCards' | 'tiers'>): boolean {
  return !acceptsCards && tiers.some(tier => tier.priceCents > 0);
}
