import type {Review, ReviewQueueItem, ReviewTask} from '../../../domain/api/reviews';
import {
  buildAssignments,
  buildInsertValues,
  executeStatement,
  queryOptionalRow,
  queryRows,
  queryValues,
  sql,
  type Database,
  type Sql,
} from '../../db/query';

// These fragments read `reviews`, `abstracts` and `cfps`. Mutual containment ignores the order of criteria.
const HAS_ABSTRACT_CHANGED = sql`reviews.abstract_revision < abstracts.revision`;
const HAS_RUBRIC_CHANGED = sql`NOT (reviews.criteria @> cfps.criteria AND reviews.criteria <@ cfps.criteria)`;
export const IS_REVIEW_STALE = sql`(${HAS_ABSTRACT_CHANGED} OR ${HAS_RUBRIC_CHANGED})`;

const REVIEW_SUMMARY_FIELDS = sql`'total', reviews.total,
  'hasAbstractChanged', ${HAS_ABSTRACT_CHANGED}, 'hasRubricChanged', ${HAS_RUBRIC_CHANGED}`;
export const REVIEW_FIELDS = sql`${REVIEW_SUMMARY_FIELDS}, 'abstractId', reviews.abstract_id,
  'reviewerId', reviews.reviewer_id, 'scores', reviews.scores, 'comment', reviews.comment, 'criteria', reviews.criteria`;

/** The one query behind a reviewer's queue and form: it reads no author and no other reviewer's row. */
function selectAssignedAbstracts(reviewerId: string, columns: Sql, reviewFields: Sql): Sql {
  return sql`
    SELECT ${columns}, (SELECT json_build_object(${reviewFields}) FROM reviews
      WHERE reviews.abstract_id = abstracts.id AND reviews.reviewer_id = assignment.reviewer_id) AS review
    FROM effective_review_assignments AS assignment
    JOIN abstracts ON abstracts.id = assignment.abstract_id JOIN cfps ON cfps.id = abstracts.cfp_id
    WHERE assignment.reviewer_id = ${reviewerId}`;
}

export function listReviewQueue(
  db: Database,
  eventId: string,
  reviewerId: string,
): Promise<ReviewQueueItem[]> {
  // A stable order of each reviewer's own spreads partial progress over all abstracts.
  return queryRows(
    db,
    sql`${selectAssignedAbstracts(reviewerId, sql`abstracts.id, title`, REVIEW_SUMMARY_FIELDS)}
        AND assignment.event_id = ${eventId} ORDER BY md5(abstracts.id::text || assignment.reviewer_id)`,
  );
}

export function findReviewTask(
  db: Database,
  abstractId: string,
  reviewerId: string,
): Promise<ReviewTask | undefined> {
  const columns = sql`abstracts.id, title, body, revision, cfps.criteria`;
  return queryOptionalRow(
    db,
    sql`${selectAssignedAbstracts(reviewerId, columns, REVIEW_FIELDS)} AND abstracts.id = ${abstractId}`,
  );
}

export async function upsertReview(
  db: Database,
  review: Omit<Review, 'hasAbstractChanged' | 'hasRubricChanged'> & {abstractRevision: number},
): Promise<void> {
  const columns = {
    ...review,
    scores: JSON.stringify(review.scores),
    criteria: JSON.stringify(review.criteria),
  };
  await executeStatement(
    db,
    sql`INSERT INTO reviews ${buildInsertValues(columns)}
        ON CONFLICT (abstract_id, reviewer_id) DO UPDATE SET ${buildAssignments(columns)}`,
  );
}

export function listCurrentRevisionReviewerIds(db: Database, abstractId: string): Promise<string[]> {
  return queryValues(
    db,
    sql`SELECT reviewer_id FROM reviews JOIN effective_review_assignments USING (abstract_id, reviewer_id)
        JOIN abstracts ON abstracts.id = abstract_id AND revision = abstract_revision
        WHERE abstract_id = ${abstractId}`,
  );
}
