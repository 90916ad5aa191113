import {randomUUID} from 'node:crypto';
import type {PostInput} from '../../../domain/api/posts';
import type {Transaction} from '../../context';
import {ConflictError, requireFound} from '../../http/errors';
import {createBroadcast} from '../broadcasts/service';
import {getEventSummary} from '../events/queries';
import {sendNotification} from '../notifications/service';
import {publishStreamMessage} from '../notifications/StreamRegistry';
import {
  buildPostNotificationKey,
  deletePostRows,
  insertPost,
  listReaderIds,
  markPostsRead,
  updatePostBody,
  updatePostNotifications,
} from './queries';

/** Each reader's notification stores the first 200 code points. */
function buildExcerpt(body: string): string {
  return body.replace(/^(.{200}).+/su, '$1…');
}

export async function createPost(
  transaction: Transaction,
  {includeEmail, includeSms, authorId, ...post}: PostInput & {id: string; eventId: string; authorId: string},
): Promise<void> {
  const {db, clock} = transaction;
  const {eventId, body} = post;
  const event = await getEventSummary(db, eventId);
  if (event.status === 'draft') {
    throw new ConflictError('event_not_published', 'Publish the event before posting to its feed.');
  }
  await insertPost(db, post, clock.getCurrentTime());
  await markPostsRead(db, authorId, [post.id], clock.getCurrentTime());
  if (includeSms) {
    await createBroadcast(transaction, randomUUID(), eventId, {channel: 'sms', audience: 'all', body});
  }
  if (includeEmail) {
    await createBroadcast(transaction, randomUUID(), eventId, {channel: 'email', audience: 'all', body});
  }
  const readerIds = await listReaderIds(db, eventId);
  if (post.pushed) {
    await sendNotification(transaction, {
      userIds: readerIds.filter(userId => userId !== authorId),
      eventId,
      kind: 'post',
      title: event.title,
      body: buildExcerpt(body),
      linkPath: `events/${eventId}/feed`,
      deduplicationKey: buildPostNotificationKey(post.id),
    });
  }
  await publishStreamMessage(db, post.pushed ? [authorId] : readerIds, 'post');
}

export async function updatePost({db, clock}: Transaction, postId: string, body: string): Promise<void> {
  const {eventId} = requireFound(await updatePostBody(db, postId, body, clock.getCurrentTime()));
  await updatePostNotifications(db, postId, buildExcerpt(body));
  await publishStreamMessage(db, await listReaderIds(db, eventId), 'post');
}

export async function deletePost({db}: Transaction, postId: string): Promise<void> {
  const {eventId} = requireFound(await deletePostRows(db, postId));
  await publishStreamMessage(db, await listReaderIds(db, eventId), 'post');
}
