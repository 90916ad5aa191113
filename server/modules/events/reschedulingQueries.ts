import type {EventSummary} from '../../../domain/api/events';
import {executeStatement, sql, type Database} from '../../db/query';

type EventPeriod = Pick<EventSummary, 'startsAt' | 'endsAt'>;

/** The offset that both ends of the period share: 0 when the event only became longer or shorter. */
function calculateCommonOffsetMs(previous: EventPeriod, next: EventPeriod): number {
  const startOffsetMs = Date.parse(next.startsAt) - Date.parse(previous.startsAt);
  const endOffsetMs = Date.parse(next.endsAt) - Date.parse(previous.endsAt);
  if (Math.sign(startOffsetMs) !== Math.sign(endOffsetMs)) {
    return 0;
  }
  return Math.abs(startOffsetMs) < Math.abs(endOffsetMs) ? startOffsetMs : endOffsetMs;
}

/**
 * Moves the closing times of open auction items with their event, unless that would close them at once. An item
 * that closed at the event's end still does, and one that closes before the event starts is unchanged.
 */
export async function rescheduleAuctionItems(
  db: Database,
  eventId: string,
  previous: EventPeriod,
  next: EventPeriod,
  now: Date,
): Promise<void> {
  const closesAt = sql`CASE WHEN closes_at = ${previous.endsAt} THEN ${next.endsAt}::timestamptz
    ELSE closes_at + ${calculateCommonOffsetMs(previous, next)}::float8 * interval '1 millisecond' END`;
  await executeStatement(
    db,
    sql`UPDATE auction_items SET closes_at = ${closesAt}
        WHERE event_id = ${eventId} AND status = 'open' AND closes_at >= ${previous.startsAt} AND closes_at > ${now}
          AND ${closesAt} <> closes_at AND ${closesAt} > ${now}`,
  );
}
