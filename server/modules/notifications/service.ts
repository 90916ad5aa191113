import type {Transaction} from '../../context';
import {enqueueEmails} from '../outbox/service';
import {buildOpenAppBlock} from '../system/appLinks';
import {findEmailOrganization, insertNotifications, type NotificationContent} from './queries';

const BULK_RECIPIENT_COUNT = 20;

export interface NotificationRequest extends NotificationContent {
  /** Null entries, such as a buyer without an account, are skipped. */
  userIds: readonly (string | null)[];
  /** Also sends the title and body by email. */
  includeEmail?: boolean;
}

/** Adds one inbox entry for each distinct user, in the transaction that causes it. */
export async function sendNotification(
  transaction: Transaction,
  {userIds, includeEmail, ...content}: NotificationRequest,
): Promise<void> {
  const {db, clock, config} = transaction;
  const recipientIds = userIds.filter(userId => userId !== null);
  const emailAddresses = await insertNotifications(db, recipientIds, content, clock.getCurrentTime());
  if (includeEmail) {
    const message = {
      subject: content.title,
      heading: content.title,
      blocks: [{type: 'paragraph' as const, text: content.body}, buildOpenAppBlock(config, content.linkPath)],
      organization: await findEmailOrganization(db, content.eventId),
    };
    await enqueueEmails(
      transaction,
      emailAddresses.map(to => ({...message, to})),
      {
        priority: emailAddresses.length >= BULK_RECIPIENT_COUNT ? 'bulk' : 'normal',
      },
    );
  }
}
