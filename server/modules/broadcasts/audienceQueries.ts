import type {AudienceCount, AudienceFilter} from '../../../domain/api/broadcasts';
import type {EventSummary} from '../../../domain/api/events';
import {queryRow, queryValues, sql, type Database, type Sql} from '../../db/query';
import {buildEmailConsentCondition, buildSmsConsentCondition} from '../notifications/preferenceQueries';

/** One row for each holder, however many tickets they have. An order that no account holds has a null `user_id`. */
function selectAudience(eventId: string, {audience, tierId}: AudienceFilter): Sql {
  const condition = {
    all: sql`true`,
    tier: sql`bool_or(tier_id = ${tierId ?? null})`,
    checked_in: sql`bool_or(status = 'checked_in')`,
    not_checked_in: sql`bool_and(status = 'valid')`,
  }[audience];
  return sql`SELECT holder_user_id AS user_id FROM tickets WHERE event_id = ${eventId} AND status <> 'void'
    GROUP BY holder_user_id, coalesce(holder_user_id, order_id) HAVING ${condition}`;
}

/** A condition on the columns `recipient.user_id` and `recipient.address`. */
export function buildConsentCondition(event: EventSummary, channel: AudienceFilter['channel']): Sql {
  return {
    email: buildEmailConsentCondition(event.orgId, sql`recipient.address`),
    sms: buildSmsConsentCondition(sql`recipient.user_id`, sql`recipient.address`),
    push: sql`true`,
  }[channel];
}

/** Defines the common table expressions `audience` and `reachable`. */
export function buildAudienceTables(event: EventSummary, filter: AudienceFilter): Sql {
  const addressColumn = {email: sql`email`, sms: sql`phone`, push: sql`push_token`}[filter.channel];
  return sql`audience AS (${selectAudience(event.id, filter)}),
    reachable AS (
      SELECT user_id, address
      FROM (SELECT user_id, ${addressColumn} AS address FROM audience JOIN users ON users.id = user_id) AS recipient
      WHERE address IS NOT NULL AND ${buildConsentCondition(event, filter.channel)})`;
}

export function countAudience(
  db: Database,
  event: EventSummary,
  filter: AudienceFilter,
): Promise<AudienceCount> {
  return queryRow(
    db,
    sql`WITH ${buildAudienceTables(event, filter)}
        SELECT (SELECT count(*) FROM audience) AS recipient_count, count(DISTINCT address) AS reachable_count FROM reachable`,
  );
}

export function listAudienceUserIds(
  db: Database,
  eventId: string,
  filter: AudienceFilter,
): Promise<(string | null)[]> {
  return queryValues(db, selectAudience(eventId, filter));
}
