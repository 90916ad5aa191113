import type {Abstract, AbstractUpdate, OwnAbstract} from '../../../domain/api/callForPapers';
import {
  buildAssignments,
  buildInsertValues,
  executeStatement,
  queryOptionalRow,
  queryRows,
  queryValue,
  sql,
  type Database,
} from '../../db/query';

const ABSTRACT_COLUMNS = sql`abstracts.id, cfp_id, event_id, user_id, abstracts.title, body, abstracts.status`;

/** Drafts and withdrawn abstracts are private to their authors. */
export const IS_SUBMITTED = sql`abstracts.status IN ('submitted', 'accepted', 'rejected')`;

export function findAbstract(db: Database, abstractId: string): Promise<Abstract | undefined> {
  return queryOptionalRow(db, sql`SELECT ${ABSTRACT_COLUMNS} FROM abstracts WHERE id = ${abstractId}`);
}

export function countAuthorAbstracts(db: Database, eventId: string, userId: string): Promise<number> {
  return queryValue(
    db,
    sql`SELECT count(*) FROM abstracts WHERE event_id = ${eventId} AND user_id = ${userId}`,
  );
}

export async function insertAbstract(db: Database, abstract: Abstract & {createdAt: Date}): Promise<void> {
  await executeStatement(db, sql`INSERT INTO abstracts ${buildInsertValues(abstract)}`);
}

/** An unsent decision is dropped when the abstract is no longer submitted. */
export async function updateAbstractRow(
  db: Database,
  abstractId: string,
  changes: AbstractUpdate,
  hasTextChanged: boolean,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE abstracts SET ${buildAssignments(changes)}, revision = revision + ${Number(hasTextChanged)},
          decision = CASE WHEN ${changes.status === 'submitted'} THEN decision END
        WHERE id = ${abstractId}`,
  );
}

export async function deleteUnsubmittedAbstract(db: Database, abstractId: string): Promise<boolean> {
  return (
    (await executeStatement(
      db,
      sql`DELETE FROM abstracts WHERE id = ${abstractId} AND NOT ${IS_SUBMITTED}`,
    )) > 0
  );
}

export function listOwnAbstracts(db: Database, userId: string): Promise<OwnAbstract[]> {
  return queryRows(
    db,
    sql`SELECT ${ABSTRACT_COLUMNS}, events.title AS event_title FROM abstracts JOIN events ON events.id = event_id
        WHERE user_id = ${userId} ORDER BY abstracts.created_at DESC`,
  );
}

/** Ordered by the random ID, since the order of submission could identify an author. */
export function listReadableAbstracts(
  db: Database,
  eventId: string,
  viewerId: string,
  isOrganizer: boolean,
): Promise<Abstract[]> {
  const isShared = isOrganizer
    ? IS_SUBMITTED
    : sql`id IN (SELECT abstract_id FROM effective_review_assignments
            WHERE event_id = ${eventId} AND reviewer_id = ${viewerId})`;
  return queryRows(
    db,
    sql`SELECT ${ABSTRACT_COLUMNS} FROM abstracts
        WHERE event_id = ${eventId} AND (user_id = ${viewerId} OR ${isShared}) ORDER BY id`,
  );
}
