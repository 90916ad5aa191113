import {randomUUID} from 'node:crypto';
import {detectEventChanges, type EventLogistics} from '../../../domain/eventSetup';
import {joinDetails} from '../../../domain/text';
import {formatEventDays, formatEventHours} from '../../../domain/time';
import type {AppContext, Transaction} from '../../context';
import {defineJob, enqueueRowJobs} from '../../jobs/job';
import {sendNotificationInBatches} from '../notifications/batches';
import {deleteChangeNotice, findChangeNotice, insertChangeNotice, listAttendeeIds} from './attendeeQueries';
import {getEventSummary} from './queries';

export const sendChangeNoticeJob = defineJob('send_event_change_notice');

export async function notifyAttendees(
  context: AppContext,
  eventId: string,
  content: {title: string; body: string; deduplicationKey: string},
): Promise<void> {
  await sendNotificationInBatches(context, {
    ...content,
    userIds: await listAttendeeIds(context.db, eventId),
    eventId,
    kind: 'event',
    linkPath: `e/${eventId}`,
    includeEmail: true,
  });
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
    await enqueueRowJobs(db, sendChangeNoticeJob, [id]);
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
