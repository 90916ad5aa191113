import type {User} from '../../../domain/api/accounts';
import type {Broadcast, BroadcastFields} from '../../../domain/api/broadcasts';
import type {EventSummary} from '../../../domain/api/events';
import {
  countBroadcastSegments,
  formatBroadcastMessage,
  validateBroadcast,
  type BroadcastContent,
} from '../../../domain/broadcasts';
import type {AppContext, Transaction} from '../../context';
import {ConflictError, requireFound, ValidationError} from '../../http/errors';
import {enqueueDueRowJobs} from '../../jobs/job';
import {getEventSummary} from '../events/queries';
import {sendNotification} from '../notifications/service';
import {hasSmsOptOut} from '../outbox/queries';
import {enqueueEmails} from '../outbox/service';
import {smsOutbox} from '../outbox/sms';
import {assertSmsQuota, reserveSmsQuota} from '../outbox/smsQuota';
import {countAudience, listAudienceUserIds} from './audienceQueries';
import {channelDeliverySource} from './delivery';
import {insertDeliveries, resetFailedDeliveries} from './deliveryQueries';
import {buildBroadcastNotification, createBroadcastEmailBuilder} from './messages';
import {deleteBroadcastRow, hasTier, insertBroadcast, lockBroadcast, updateBroadcast} from './queries';

function assertSendable(
  {clock, smsSender}: AppContext,
  event: EventSummary,
  content: BroadcastContent,
): void {
  if (content.channel === 'sms' && !smsSender) {
    throw new ConflictError(
      'sms_unavailable',
      'Text messages aren’t set up on this server. Use email instead.',
    );
  }
  const errors = validateBroadcast(event, content, clock.getCurrentTime().getTime());
  if (Object.keys(errors).length > 0) {
    throw new ValidationError(errors);
  }
}

async function buildBroadcastColumns(
  transaction: Transaction,
  eventId: string,
  fields: BroadcastFields,
): Promise<Partial<Broadcast>> {
  const {db, clock} = transaction;
  const {channel, audience, subject = '', body, sendAt = null} = fields;
  const tierId = (audience === 'tier' && fields.tierId) || null;
  if (tierId && !(await hasTier(db, eventId, tierId))) {
    throw new ValidationError({tierId: 'Choose one of this event’s ticket types.'});
  }
  const columns = {channel, audience, tierId, subject: channel === 'sms' ? '' : subject, body};
  if (fields.isDraft) {
    return {...columns, status: 'draft', sendAt};
  }
  const event = await getEventSummary(db, eventId);
  const sendTime = sendAt ? new Date(sendAt) : clock.getCurrentTime();
  assertSendable(transaction, event, fields);
  if (channel === 'sms') {
    const {reachableCount} = await countAudience(db, event, columns);
    await assertSmsQuota(
      transaction,
      event.orgId,
      reachableCount * countBroadcastSegments(event, body),
      sendTime,
    );
  }
  return {...columns, status: 'scheduled', sendAt: sendTime.toISOString()};
}

/** Resolves the audience of a scheduled broadcast whose time has come; does nothing for any other. */
export async function startBroadcastIfDue(transaction: Transaction, broadcastId: string): Promise<void> {
  const {db, clock} = transaction;
  const broadcast = await lockBroadcast(db, broadcastId);
  const now = clock.getCurrentTime();
  if (broadcast?.status !== 'scheduled' || new Date(broadcast.sendAt ?? now) > now) {
    return;
  }
  const event = await getEventSummary(db, broadcast.eventId);
  if (broadcast.channel === 'push') {
    const userIds = await listAudienceUserIds(db, event.id, broadcast);
    await sendNotification(transaction, {...buildBroadcastNotification(event, broadcast), userIds});
    const sentCount = userIds.filter(Boolean).length;
    await updateBroadcast(db, broadcastId, {
      status: 'sent',
      recipientCount: userIds.length,
      sentCount,
      skippedCount: userIds.length - sentCount,
    });
  } else {
    await insertDeliveries(db, event, broadcast, now);
    await enqueueDueRowJobs(db, channelDeliverySource, now);
  }
}

export async function createBroadcast(
  transaction: Transaction,
  id: string,
  eventId: string,
  fields: BroadcastFields,
): Promise<void> {
  const columns = await buildBroadcastColumns(transaction, eventId, fields);
  await insertBroadcast(transaction.db, {
    ...columns,
    id,
    eventId,
    createdAt: transaction.clock.getCurrentTime().toISOString(),
  });
  await startBroadcastIfDue(transaction, id);
}

async function lockUnstartedBroadcast({db}: Transaction, broadcastId: string): Promise<Broadcast> {
  const broadcast = requireFound(await lockBroadcast(db, broadcastId));
  if (broadcast.status !== 'draft' && broadcast.status !== 'scheduled') {
    throw new ConflictError(
      'broadcast_started',
      'This broadcast has already gone out, so it can’t be changed.',
    );
  }
  return broadcast;
}

export async function replaceBroadcast(
  transaction: Transaction,
  broadcastId: string,
  fields: BroadcastFields,
): Promise<void> {
  const {eventId} = await lockUnstartedBroadcast(transaction, broadcastId);
  await updateBroadcast(
    transaction.db,
    broadcastId,
    await buildBroadcastColumns(transaction, eventId, fields),
  );
  await startBroadcastIfDue(transaction, broadcastId);
}

export async function cancelBroadcast(transaction: Transaction, broadcastId: string): Promise<void> {
  await lockUnstartedBroadcast(transaction, broadcastId);
  await updateBroadcast(transaction.db, broadcastId, {status: 'draft'});
}

export async function deleteBroadcast(transaction: Transaction, broadcastId: string): Promise<void> {
  await lockUnstartedBroadcast(transaction, broadcastId);
  await deleteBroadcastRow(transaction.db, broadcastId);
}

/** An SMS retry needs quota for only one message, so that more failures than a day allows can still be sent. */
export async function retryBroadcast(transaction: Transaction, broadcastId: string): Promise<void> {
  const {db, clock} = transaction;
  const now = clock.getCurrentTime();
  const {eventId, channel, body, failedCount} = requireFound(await lockBroadcast(db, broadcastId));
  if (channel === 'sms' && failedCount > 0) {
    const event = await getEventSummary(db, eventId);
    await assertSmsQuota(transaction, event.orgId, countBroadcastSegments(event, body), now);
  }
  await resetFailedDeliveries(db, broadcastId, now);
  await enqueueDueRowJobs(db, channelDeliverySource, now);
}

export async function sendTestBroadcast(
  transaction: Transaction,
  eventId: string,
  user: User,
  content: BroadcastContent,
): Promise<void> {
  const {db, clock} = transaction;
  const event = await getEventSummary(db, eventId);
  assertSendable(transaction, event, content);
  switch (content.channel) {
    case 'push':
      return sendNotification(transaction, {
        ...buildBroadcastNotification(event, content),
        userIds: [user.id],
      });
    case 'email': {
      if (!user.email) {
        throw new ConflictError('email_missing', 'Your account has no email address to send a test to.');
      }
      const buildEmail = await createBroadcastEmailBuilder(transaction, event, content);
      return enqueueEmails(transaction, [buildEmail(user.email, user.id)]);
    }
    case 'sms': {
      if (!user.phone) {
        throw new ConflictError('phone_missing', 'Add your mobile number in Profile to get a test.');
      }
      if (await hasSmsOptOut(db, user.phone)) {
        throw new ConflictError('sms_opted_out', 'Your number replied STOP. Reply START to get texts again.');
      }
      const segmentCount = countBroadcastSegments(event, content.body);
      await assertSmsQuota(transaction, event.orgId, segmentCount, clock.getCurrentTime());
      if (await reserveSmsQuota(transaction, event.orgId, segmentCount)) {
        await smsOutbox.enqueueMessages(transaction, [
          {to: user.phone, body: formatBroadcastMessage(event, content).text},
        ]);
      }
    }
  }
}
