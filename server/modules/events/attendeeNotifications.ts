import {randomUUID} from 'node:crypto';
import {detectEventChanges, type EventLogistics} from '../../../domain/eventSetup';
import {joinDetails} from '../../../domain/text';
import {formatEventDays, formatEventHours} from '../../../domain/time';
import type {AppContext, Transaction} from '../../context';
import {sql} from '../../db/query';
import {runInTransaction} from '../../db/transaction';
import {defineJob, enqueueRowJobs} from '../../jobs/job';
import {sendNotification} from '../notifications/service';
import {deleteChangeNotice, findChangeNotice, insertChangeNotice, listAttendeeIds} from './attendeeQueries';
import {getEventSummary} from './queries';

const RECIPIENT_BATCH_SIZE = 500;

export const sendChangeNoticeJob = defineJob('send_event_change_notice');

/** Commits one batch of recipients at a time; after an interruption, `deduplicationKey` skips those already notified. */
export async function notifyAttendees(
  context: AppContext,
  eventId: string,
  content: {title: string; body: string; deduplicationKey: string},
): Promise<void> {
  const attendeeIds = await listAttendeeIds(context.db, eventId);
  for (let offset = 0; offset < attendeeIds.length; offset += RECIPIENT_BATCH_SIZE) {
    const userIds = attendeeIds.slice(offset, offset + RECIPIENT_BATCH_SIZE);
    await runInTransaction(context, transaction =>
      sendNotification(transaction, {
        ...content,
        userIds,
        eventId,
        kind: 'event',
        linkPath: `e/${eventId}`,
        includeEmail: true,
      }),
    );
  }
}

/** Queues a notice to the attendees when `next` has another time or location than `previous`. */
export async function enqueueChangeNotice(
  {db}: Transaction,
  eventId: string,
  previous: EventLogistics,
  next: EventLogistics,
): Promise<void> {
  const changes = detectEventChanges(previous, next);
  if (changes.hasNewTime || changes.hasNewLocation) {
    const id = randomUUID();
    await insertChangeNotice(db, {...changes, id, eventId});
    await enqueueRowJobs(db, sendChangeNoticeJob, sql`SELECT ${id}::uuid AS id`);
  }
}

export async function sendChangeNotice(context: AppContext, noticeId: string): Promise<void> {
  const notice = await findChangeNotice(context.db, noticeId);
  if (!notice) {
    return;
  }
  const event = await getEventSummary(context.db, notice.eventId);
  if (event.status === 'published') {
    const changedParts = [notice.hasNewTime && 'time', notice.hasNewLocation && 'location'].filter(Boolean);
    const location = joinDetails(
      event.venue,
      event.address,
      notice.isOnline && 'Join online from the event page',
    );
    await notifyAttendees(context, event.id, {
      title: `New ${changedParts.join(' and ')} for ${event.title}`,
      body: [
        joinDetails(formatEventDays(event), formatEventHours(event)),
        location,
        'Your registration stays as it is.',
      ]
        .filter(Boolean)
        .join('\n'),
      deduplicationKey: `event-change ${noticeId}`,
    });
  }
  await deleteChangeNotice(context.db, noticeId);
}
