import {
  buildInsertValues,
  executeStatement,
  queryOptionalRow,
  queryValues,
  sql,
  type Database,
  type Sql,
} from '../../db/query';

interface ChangeNotice {
  id: string;
  eventId: string;
  hasNewTime: boolean;
  hasNewLocation: boolean;
}

/** The users who hold a ticket, or whose order holds seats. */
export function listAttendeeIds(db: Database, eventId: string): Promise<string[]> {
  return queryValues(
    db,
    sql`SELECT holder_user_id FROM tickets
        WHERE event_id = ${eventId} AND status <> 'void' AND holder_user_id IS NOT NULL
        UNION
        SELECT user_id FROM orders WHERE event_id = ${eventId} AND seat_count > 0 AND user_id IS NOT NULL`,
  );
}

export async function insertChangeNotice(db: Database, notice: ChangeNotice): Promise<void> {
  await executeStatement(db, sql`INSERT INTO event_change_notices ${buildInsertValues(notice)}`);
}

export function findChangeNotice(
  db: Database,
  noticeId: string,
): Promise<(ChangeNotice & {isOnline: boolean}) | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT notices.*, join_url IS NOT NULL AS is_online
        FROM event_change_notices AS notices JOIN events ON events.id = event_id WHERE notices.id = ${noticeId}`,
  );
}

export async function deleteChangeNotice(db: Database, noticeId: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM event_change_notices WHERE id = ${noticeId}`);
}

export function selectChangeNoticeIds(): Sql {
  return sql`SELECT id FROM event_change_notices`;
}
