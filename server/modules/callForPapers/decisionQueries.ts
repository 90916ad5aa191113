import type {OwnAbstract} from '../../../domain/api/callForPapers';
import type {AbstractDetail, Decision, RankedAbstract} from '../../../domain/api/decisions';
import {
  empty,
  executeStatement,
  queryOptionalRow,
  queryRows,
  queryValues,
  sql,
  type Database,
  type Sql,
} from '../../db/query';
import {IS_SUBMITTED} from './abstractQueries';
import {USER_DISPLAY_NAME} from './assignmentQueries';
import {IS_REVIEW_STALE, REVIEW_FIELDS} from './reviewQueries';

/** A cancelled session does not count, so that its abstract can be scheduled again. */
const ACTIVE_SESSION_ID = sql`(SELECT id FROM sessions WHERE sessions.id = abstracts.session_id AND NOT sessions.is_cancelled)`;

const RANK = sql`CASE WHEN review_count > 0 THEN rank() OVER (ORDER BY mean_total DESC NULLS LAST) END AS rank`;
const RANKING_ORDER = sql`ORDER BY mean_total DESC NULLS LAST, review_count DESC, abstracts.created_at, abstracts.id`;
const TEXT_COLUMNS = sql`body, users.email AS author_email`;

function selectScoredAbstracts(extraColumns: Sql): Sql {
  return sql`
    SELECT abstracts.id, title, status, decision, ${USER_DISPLAY_NAME} AS author_name,
      ${ACTIVE_SESSION_ID} AS session_id, statistics.*, ${extraColumns}
    FROM abstracts JOIN cfps ON cfps.id = cfp_id JOIN users ON users.id = user_id, LATERAL (
      SELECT round(avg(total), 2) AS mean_total, max(total) - min(total) AS spread, count(*) AS review_count,
        count(*) FILTER (WHERE ${IS_REVIEW_STALE}) AS stale_review_count
      FROM reviews WHERE abstract_id = abstracts.id) AS statistics
    WHERE ${IS_SUBMITTED}`;
}

export function listRankedAbstracts(db: Database, eventId: string): Promise<RankedAbstract[]> {
  return queryRows(
    db,
    sql`${selectScoredAbstracts(RANK)} AND abstracts.event_id = ${eventId} ${RANKING_ORDER}`,
  );
}

export type RankingExportRow = RankedAbstract &
  Pick<AbstractDetail, 'body' | 'authorEmail'> & {comments: string[]};

export function listRankingExportRows(db: Database, eventId: string): Promise<RankingExportRow[]> {
  const columns = sql`${RANK}, ${TEXT_COLUMNS},
    ARRAY(SELECT comment FROM reviews WHERE abstract_id = abstracts.id AND comment <> '' ORDER BY total DESC) AS comments`;
  return queryRows(
    db,
    sql`${selectScoredAbstracts(columns)} AND abstracts.event_id = ${eventId} ${RANKING_ORDER}`,
  );
}

export function findAbstractDetail(db: Database, abstractId: string): Promise<AbstractDetail | undefined> {
  const columns = sql`abstracts.event_id, user_id, ${TEXT_COLUMNS},
    ARRAY(SELECT reviewer_id FROM effective_review_assignments WHERE abstract_id = abstracts.id) AS reviewer_ids,
    ARRAY(SELECT json_build_object(${REVIEW_FIELDS}, 'reviewerName', ${USER_DISPLAY_NAME})
      FROM reviews JOIN users ON users.id = reviewer_id
      WHERE abstract_id = abstracts.id ORDER BY total DESC, reviewer_id) AS reviews`;
  return queryOptionalRow(db, sql`${selectScoredAbstracts(columns)} AND abstracts.id = ${abstractId}`);
}

export type DecisionState = Pick<RankedAbstract, 'title' | 'status' | 'sessionId'>;

export function listDecisionStates(
  db: Database,
  eventId: string,
  abstractIds: readonly string[],
): Promise<DecisionState[]> {
  return queryRows(
    db,
    sql`SELECT title, status, ${ACTIVE_SESSION_ID} AS session_id FROM abstracts
        WHERE event_id = ${eventId} AND id = ANY(${abstractIds}) AND ${IS_SUBMITTED}`,
  );
}

export async function updateDecisions(
  db: Database,
  abstractIds: readonly string[],
  decision: Decision | null,
): Promise<void> {
  await executeStatement(db, sql`UPDATE abstracts SET decision = ${decision} WHERE id = ANY(${abstractIds})`);
}

/** Copies each unsent decision of the event, or only that of `abstractId`, into `status`. Returns the IDs. */
export function markDecisionsSent(
  db: Database,
  eventId: string,
  now: Date,
  abstractId?: string,
): Promise<string[]> {
  return queryValues(
    db,
    sql`UPDATE abstracts SET status = decision, decision_sent_at = ${now}
        WHERE event_id = ${eventId} AND decision <> status ${abstractId ? sql`AND id = ${abstractId}` : empty}
        RETURNING id`,
  );
}

export function findSentDecision(
  db: Database,
  abstractId: string,
): Promise<
  | (Pick<OwnAbstract, 'eventId' | 'eventTitle' | 'userId' | 'title' | 'status'> & {
      decisionSentAt: string;
      sessionId: string | null;
    })
  | undefined
> {
  return queryOptionalRow(
    db,
    sql`SELECT event_id, events.title AS event_title, user_id, abstracts.title, abstracts.status, decision_sent_at,
          session_id
        FROM abstracts JOIN events ON events.id = event_id WHERE abstracts.id = ${abstractId}`,
  );
}

export async function linkAbstractSession(
  db: Database,
  abstractId: string,
  sessionId: string,
): Promise<void> {
  await executeStatement(db, sql`UPDATE abstracts SET session_id = ${sessionId} WHERE id = ${abstractId}`);
}
