import type {AssignmentSettings, Reviewer} from '../../../domain/api/reviews';
import type {AssignableAbstract, ReviewAssignment} from '../../../domain/reviewAssignment';
import {
  buildAssignments,
  executeStatement,
  queryOptionalRow,
  queryRows,
  queryValues,
  sql,
  type Database,
} from '../../db/query';
import {IS_REVIEW_STALE} from './reviewQueries';

/** An invited user has no name until their first sign-in. */
export const USER_DISPLAY_NAME = sql`coalesce(nullif(users.name, ''), users.email, '')`;

export function findAssignmentSettings(
  db: Database,
  eventId: string,
): Promise<AssignmentSettings | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT assignment_mode, reviews_per_abstract FROM cfps WHERE event_id = ${eventId}`,
  );
}

export async function updateAssignmentSettings(
  db: Database,
  eventId: string,
  settings: AssignmentSettings,
): Promise<void> {
  await executeStatement(db, sql`UPDATE cfps SET ${buildAssignments(settings)} WHERE event_id = ${eventId}`);
}

export function listReviewerIds(db: Database, eventId: string): Promise<string[]> {
  return queryValues(db, sql`SELECT reviewer_id FROM event_reviewers WHERE event_id = ${eventId} ORDER BY 1`);
}

/** A review of an abstract whose decision was sent stays in both counts, although its assignment has ended. */
export function listReviewers(db: Database, eventId: string): Promise<Reviewer[]> {
  return queryRows(
    db,
    sql`SELECT users.id, ${USER_DISPLAY_NAME} AS name,
          assigned_count + decided_count AS assigned_count, reviewed_count + decided_count AS reviewed_count
        FROM event_reviewers JOIN users ON users.id = reviewer_id, LATERAL (
          SELECT count(*) AS assigned_count, count(*) FILTER (WHERE NOT ${IS_REVIEW_STALE}) AS reviewed_count
          FROM effective_review_assignments AS assignment LEFT JOIN reviews USING (abstract_id, reviewer_id)
          JOIN abstracts ON abstracts.id = abstract_id JOIN cfps ON cfps.id = cfp_id
          WHERE assignment.event_id = ${eventId} AND assignment.reviewer_id = users.id) AS progress, LATERAL (
          SELECT count(*) AS decided_count FROM reviews JOIN abstracts ON abstracts.id = abstract_id
          WHERE abstracts.event_id = ${eventId} AND reviews.reviewer_id = users.id
            AND abstracts.status IN ('accepted', 'rejected')) AS decided_reviews
        WHERE event_id = ${eventId} ORDER BY name`,
  );
}

export function listAssignableAbstracts(db: Database, eventId: string): Promise<AssignableAbstract[]> {
  return queryRows(
    db,
    sql`SELECT id, user_id AS author_id,
          ARRAY(SELECT reviewer_id FROM effective_review_assignments WHERE abstract_id = abstracts.id) AS reviewer_ids
        FROM abstracts WHERE event_id = ${eventId} AND status = 'submitted' ORDER BY id`,
  );
}

export async function insertAssignments(
  db: Database,
  assignments: readonly ReviewAssignment[],
): Promise<void> {
  const abstractIds = assignments.map(({abstractId}) => abstractId);
  const reviewerIds = assignments.map(({reviewerId}) => reviewerId);
  await executeStatement(
    db,
    sql`INSERT INTO review_assignments (abstract_id, reviewer_id)
        SELECT * FROM unnest(${abstractIds}::uuid[], ${reviewerIds}::uuid[]) ON CONFLICT DO NOTHING`,
  );
}

export async function insertReviewedAssignments(db: Database, eventId: string): Promise<void> {
  await executeStatement(
    db,
    sql`INSERT INTO review_assignments (abstract_id, reviewer_id)
        SELECT abstract_id, reviewer_id FROM reviews JOIN abstracts ON abstracts.id = abstract_id
        WHERE event_id = ${eventId} ON CONFLICT DO NOTHING`,
  );
}

export async function deleteEventAssignments(db: Database, eventId: string): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM review_assignments USING abstracts WHERE abstracts.id = abstract_id AND event_id = ${eventId}`,
  );
}

export async function deleteAbstractAssignments(db: Database, abstractId: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM review_assignments WHERE abstract_id = ${abstractId}`);
}
