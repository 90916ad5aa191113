import {
  buildInsertValues,
  executeStatement,
  queryOptionalValue,
  queryRow,
  sql,
  type Database,
  type Sql,
} from '../../db/query';

export function selectRepMembershipId(sponsorId: Sql | string, userId: string): Sql {
  return sql`
    SELECT membership_id FROM sponsor_reps JOIN memberships ON memberships.id = membership_id
    WHERE sponsor_id = ${sponsorId} AND memberships.user_id = ${userId}`;
}

export function findRepMembershipId(
  db: Database,
  sponsorId: string,
  userId: string,
): Promise<string | undefined> {
  return queryOptionalValue(db, selectRepMembershipId(sponsorId, userId));
}

export function upsertRep(db: Database, sponsorId: string, membershipId: string): Promise<{id: string}> {
  return queryRow(
    db,
    sql`INSERT INTO sponsor_reps ${buildInsertValues({sponsorId, membershipId})}
        ON CONFLICT (sponsor_id, membership_id) DO UPDATE SET sponsor_id = excluded.sponsor_id RETURNING id`,
  );
}

/** Deletes the sponsor's reps, or only `repId`, and each membership that represents no other sponsor. */
export async function deleteReps(db: Database, sponsorId: string, repId?: string): Promise<void> {
  await executeStatement(
    db,
    sql`WITH deleted_reps AS (
          DELETE FROM sponsor_reps WHERE sponsor_id = ${sponsorId} AND id = coalesce(${repId ?? null}, id)
          RETURNING membership_id)
        DELETE FROM memberships
        WHERE id IN (TABLE deleted_reps)
          AND NOT EXISTS (SELECT FROM sponsor_reps WHERE membership_id = memberships.id AND sponsor_id <> ${sponsorId})`,
  );
}
