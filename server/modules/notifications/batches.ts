import {splitIntoBatches} from '../../../domain/collections';
import type {AppContext} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {sendNotification, type NotificationRequest} from './service';

const RECIPIENT_BATCH_SIZE = 500;

/** Commits one batch of recipients at a time; after an interruption, `deduplicationKey` skips those already notified. */
export async function sendNotificationInBatches(
  context: AppContext,
  request: NotificationRequest & {deduplicationKey: string},
): Promise<void> {
  for (const userIds of splitIntoBatches(request.userIds, RECIPIENT_BATCH_SIZE)) {
    await runInTransaction(context, transaction => sendNotification(transaction, {...request, userIds}));
  }
}
