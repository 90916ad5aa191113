import moment from 'moment-timezone';
import type {Session} from '../../../domain/api/program';
import {findDoubleBookings} from '../../../domain/program/doubleBookings';
import {DAY_BOUNDARY_HOUR, formatDate, formatDateTime, type EventPeriod} from '../../../domain/time';
import {quoteValue} from './parsedProgram';
import type {ImportPlan} from './plan';
import {formatNumber} from '../../../domain/text';

const MAX_WARNINGS_PER_KIND = 20;

export function limitWarnings<Item>(items: readonly Item[], describeItem: (item: Item) => string): string[] {
  const omittedCount = items.length - MAX_WARNINGS_PER_KIND;
  return [
    ...items.slice(0, MAX_WARNINGS_PER_KIND).map(describeItem),
    ...(omittedCount > 0 ? [`And ${formatNumber(omittedCount)} more like that.`] : []),
  ];
}

/** `retainedSessions` are the stored sessions that the file does not mention and that stay in the program. */
export function listPlanWarnings(
  {sessions, rooms, speakers}: ImportPlan,
  retainedSessions: readonly Session[],
  event: EventPeriod,
): string[] {
  const {timezone} = event;
  const firstDayStart = moment.tz(event.startsAt, timezone).startOf('day').toISOString();
  const lastDayEnd = moment
    .tz(event.endsAt, timezone)
    .add(1, 'day')
    .startOf('day')
    .hour(DAY_BOUNDARY_HOUR)
    .toISOString();
  const listSessionWarnings = (
    isAffected: (session: Session) => boolean,
    describeSession: (session: Session) => string,
  ) =>
    limitWarnings(
      sessions.filter(({current}) => isAffected(current)),
      ({source, current}) => `${source}: ${quoteValue(current.title)} ${describeSession(current)}`,
    );
  return [
    ...listSessionWarnings(
      ({startsAt}) => startsAt < firstDayStart || startsAt >= lastDayEnd,
      ({startsAt}) => `is on ${formatDate(startsAt, timezone)}, outside the event’s dates.`,
    ),
    ...limitWarnings(
      findDoubleBookings([...sessions.map(({current}) => current), ...retainedSessions]),
      ({resourceType, resourceId, sessions: [first, second]}) => {
        const name = (resourceType === 'room' ? rooms : speakers).namesById.get(resourceId);
        return `${name} is double-booked on ${formatDateTime(second.startsAt, timezone)}: ${quoteValue(first.title)} overlaps ${quoteValue(second.title)}.`;
      },
    ),
    ...listSessionWarnings(
      ({startsAt, endsAt}) => startsAt === endsAt,
      () => 'ends at the moment it starts.',
    ),
    ...listSessionWarnings(
      ({isCancelled}) => isCancelled,
      () => 'is shown as cancelled.',
    ),
  ];
}
