import {countSmsSegments, formatSmsText} from '../../../domain/sms';
import type {Transaction} from '../../context';
import {enqueueEmails} from '../outbox/service';
import {smsOutbox} from '../outbox/sms';
import {reserveSmsQuota} from '../outbox/smsQuota';
import {buildOpenAppBlock} from '../system/appLinks';
import {findEmailOrganization, insertNotifications, type NotificationContent} from './queries';
import {publishStreamMessage} from './StreamRegistry';

const BULK_RECIPIENT_COUNT = 20;

export interface NotificationRequest extends NotificationContent {
  /** Null entries, such as a buyer without an account, are skipped. */
  userIds: readonly (string | null)[];
  /** Also sends the title and body by email. */
  includeEmail?: boolean;
  /** Also sends the title and body by SMS to each user who accepts it, within the quota of the event's organization. */
  includeSms?: boolean;
}

/** Adds one inbox entry for each distinct user, in the transaction that causes it, and signals their open apps. */
export async function sendNotification(
  transaction: Transaction,
  {userIds, includeEmail, includeSms, ...content}: NotificationRequest,
): Promise<void> {
  const {db, clock, config, smsSender} = transaction;
  const {title, body} = content;
  const recipients = await insertNotifications(
    db,
    userIds.filter(userId => userId !== null),
    content,
    clock.getCurrentTime(),
  );
  await publishStreamMessage(
    db,
    recipients.map(({id}) => id),
    content.kind,
  );

  const emailAddresses = includeEmail ? recipients.flatMap(({email}) => email ?? []) : [];
  const phones = includeSms && smsSender ? [...new Set(recipients.flatMap(({phone}) => phone ?? []))] : [];
  if (emailAddresses.length + phones.length === 0) {
    return;
  }
  const organization = await findEmailOrganization(db, content.eventId);
  const priority = recipients.length >= BULK_RECIPIENT_COUNT ? 'bulk' : 'normal';
  const blocks = [{type: 'paragraph' as const, text: body}, buildOpenAppBlock(config, content.linkPath)];
  await enqueueEmails(
    transaction,
    emailAddresses.map(to => ({to, subject: title, heading: title, blocks, organization})),
    {priority},
  );
  const smsText = formatSmsText(organization?.name ?? 'Turnout', `${title}\n${body}`);
  const segmentCount = phones.length * countSmsSegments(smsText);
  if (
    segmentCount > 0 &&
    organization &&
    !(await reserveSmsQuota(transaction, organization.id, segmentCount))
  ) {
    return;
  }
  await smsOutbox.enqueueMessages(
    transaction,
    phones.map(to => ({to, body: smsText})),
    {priority},
  );
}
