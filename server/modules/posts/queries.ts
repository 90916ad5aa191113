import type {Post} from '../../../domain/api/posts';
import {ORGANIZER_ROLES} from '../../../domain/roles';
import {buildSequencePageClause} from '../../db/pagination';
import {
  buildInsertValues,
  executeStatement,
  queryOptionalRow,
  queryRows,
  queryValues,
  sql,
  type Database,
  type Sql,
} from '../../db/query';
import {selectEventRoles} from '../../http/authorization';
import {EVENT_SUMMARY_JSON} from '../events/queries';

/** Who may read an event's feed: its ticket holders, its speakers and its team. */
const READERS = sql`(
  SELECT event_id, holder_user_id AS user_id FROM tickets WHERE status <> 'void'
  UNION ALL SELECT event_id, user_id FROM speakers
  UNION ALL SELECT events.id, user_id FROM memberships JOIN events USING (org_id)
    WHERE event_id IS NULL OR event_id = events.id) AS readers`;

export function buildPostNotificationKey(postId: string): string {
  return `post:${postId}`;
}

export function listReaderIds(db: Database, eventId: string): Promise<string[]> {
  return queryValues(
    db,
    sql`SELECT DISTINCT user_id FROM ${READERS} WHERE event_id = ${eventId} AND user_id IS NOT NULL`,
  );
}

function selectReadablePosts(userId: string): Sql {
  return sql`SELECT * FROM posts WHERE event_id = ANY(ARRAY(SELECT event_id FROM ${READERS} WHERE user_id = ${userId}))`;
}

function selectPostDetails(userId: string, clause: Sql): Sql {
  return sql`
    SELECT page.*, ${EVENT_SUMMARY_JSON} AS event,
      NOT EXISTS (SELECT FROM post_reads WHERE post_id = page.id AND user_id = ${userId}) AS is_unread,
      ${selectEventRoles(userId)} && ${ORGANIZER_ROLES} AS is_editable
    FROM (${selectReadablePosts(userId)} ${clause}) AS page
      JOIN events ON events.id = page.event_id JOIN organizations ON organizations.id = events.org_id
    ORDER BY sequence_number DESC`;
}

export function listPosts(
  db: Database,
  userId: string,
  {eventId, cursor}: {eventId?: string; cursor?: number},
): Promise<Post[]> {
  return queryRows(
    db,
    selectPostDetails(
      userId,
      sql`AND coalesce(event_id = ${eventId ?? null}, true) ${buildSequencePageClause(cursor)}`,
    ),
  );
}

export function findPost(db: Database, userId: string, postId: string): Promise<Post | undefined> {
  return queryOptionalRow(db, selectPostDetails(userId, sql`AND id = ${postId}`));
}

export async function insertPost(
  db: Database,
  post: Pick<Post, 'id' | 'eventId' | 'body' | 'pushed'>,
  createdAt: Date,
): Promise<void> {
  await executeStatement(db, sql`INSERT INTO posts ${buildInsertValues({...post, createdAt})}`);
}

export function updatePostBody(
  db: Database,
  postId: string,
  body: string,
  now: Date,
): Promise<{eventId: string} | undefined> {
  return queryOptionalRow(
    db,
    sql`UPDATE posts SET body = ${body}, edited_at = ${now} WHERE id = ${postId} RETURNING event_id`,
  );
}

export async function updatePostNotifications(db: Database, postId: string, body: string): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE notifications SET body = ${body}
        WHERE kind = 'post' AND deduplication_key = ${buildPostNotificationKey(postId)}`,
  );
}

export function deletePostRows(db: Database, postId: string): Promise<{eventId: string} | undefined> {
  return queryOptionalRow(
    db,
    sql`WITH deleted AS (
          DELETE FROM notifications WHERE kind = 'post' AND deduplication_key = ${buildPostNotificationKey(postId)})
        DELETE FROM posts WHERE id = ${postId} RETURNING event_id`,
  );
}

/** Ignores a post that the user may not read, or that is being deleted. */
export async function markPostsRead(
  db: Database,
  userId: string,
  postIds: readonly string[],
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`WITH updated AS (
          UPDATE notifications SET read_at = ${now}
          WHERE user_id = ${userId} AND read_at IS NULL AND deduplication_key = ANY(${postIds.map(buildPostNotificationKey)}))
        INSERT INTO post_reads (post_id, user_id)
        SELECT id, ${userId} FROM (${selectReadablePosts(userId)} AND id = ANY(${postIds}) FOR KEY SHARE) AS readable
        ON CONFLICT DO NOTHING`,
  );
}
