import {formatEventDays} from '../../../domain/time';
import type {AppContext} from '../../context';
import {type Database} from '../../db/query';
import {runInTransaction} from '../../db/transaction';
import {ConflictError} from '../../http/errors';
import {defineJob, enqueueRowJobs} from '../../jobs/job';
import {notifyAttendees} from '../events/attendeeNotifications';
import {getEventSummary, lockEvent, updateEventRow} from '../events/queries';
import {cancelOrder} from '../orders/cancellation';
import {appendOrganizerNote} from '../orders/lifecycle';
import type {OrderDecision} from '../orders/types';
import {getCancellation, insertCancellation, listActiveOrderIds, updateCancellation} from './queries';

const ORDER_BATCH_SIZE = 200;

export const processCancellationJob = defineJob('process_event_cancellation');

function enqueueCancellation(db: Database, eventId: string): Promise<void> {
  return enqueueRowJobs(db, processCancellationJob, [eventId]);
}

/** Closes the event at once. A job notifies its attendees and cancels or refunds its orders. */
export function cancelEvent(context: AppContext, eventId: string, decision: OrderDecision): Promise<void> {
  return runInTransaction(context, async ({db, clock}) => {
    const {status} = await lockEvent(db, eventId);
    if (status === 'draft') {
      throw new ConflictError('event_not_published', 'This event is still a draft. Delete it instead.');
    }
    if (status === 'published') {
      await updateEventRow(db, eventId, {status: 'cancelled'});
      await insertCancellation(db, {...decision, eventId, createdAt: clock.getCurrentTime()});
      await enqueueCancellation(db, eventId);
    }
  });
}

async function announceCancellation(context: AppContext, eventId: string, note?: string): Promise<void> {
  const event = await getEventSummary(context.db, eventId);
  await notifyAttendees(context, eventId, {
    title: `${event.title} is cancelled`,
    body: appendOrganizerNote(
      `${event.organizationName} cancelled this event, planned for ${formatEventDays(event)}. Paid tickets are refunded in full.`,
      note,
    ),
    deduplicationKey: `event-cancellation ${eventId}`,
  });
  await updateCancellation(context.db, eventId, {notifiedAt: context.clock.getCurrentTime()});
}

/** Handles one batch of orders, each in its own transaction, and queues the next. Safe to repeat after a crash. */
export async function processCancellation(context: AppContext, eventId: string): Promise<void> {
  const {db, clock} = context;
  const {notifiedAt, actorId, note} = await getCancellation(db, eventId);
  // Attendees are found through their tickets and orders, so they are notified before those end.
  if (!notifiedAt) {
    await announceCancellation(context, eventId, note);
  }
  const orderIds = await listActiveOrderIds(db, eventId, ORDER_BATCH_SIZE);
  const errors: unknown[] = [];
  for (const orderId of orderIds) {
    await cancelOrder(context, orderId, 'event_cancelled', {actorId}).catch(error => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `order cancellation failed: eventId=${eventId} errorCount=${errors.length}`,
    );
  }
  await (orderIds.length < ORDER_BATCH_SIZE
    ? updateCancellation(db, eventId, {completedAt: clock.getCurrentTime()})
    : enqueueCancellation(db, eventId));
}
