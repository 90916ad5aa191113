import type {Broadcast} from '../../../domain/api/broadcasts';
import type {EventSummary} from '../../../domain/api/events';
import {countBroadcastSegments, formatBroadcastMessage} from '../../../domain/broadcasts';
import {normalizePhoneNumber} from '../../../domain/phone';
import {BULK_CONNECTION_COUNT} from '../../adapters/emailSender';
import {RecipientRejectedError} from '../../adapters/recipientRejectedError';
import type {AppContext} from '../../context';
import {sql} from '../../db/query';
import {runInTransaction} from '../../db/transaction';
import {defineJob, enqueueSelectedRowJobs} from '../../jobs/job';
import {renderEmail} from '../../templates/email';
import {getEventSummary} from '../events/queries';
import {reserveSmsQuota} from '../outbox/smsQuota';
import {
  claimDeliveries,
  finishBroadcast,
  listActiveBroadcasts,
  recordOutcomes,
  selectActiveChannels,
  type Delivery,
  type DeliveryOutcome,
} from './deliveryQueries';
import {createBroadcastEmailBuilder} from './messages';
import {lockBroadcast} from './queries';

/** The messages in flight, and so the most that a crash can repeat. */
export const DELIVERY_BATCH_SIZE = BULK_CONNECTION_COUNT;
const MAX_ATTEMPTS = 4;
const TIME_SLICE_MS = 1000;

/** The job's `id` is a channel, so that any number of broadcasts occupies one worker slot for each channel. */
export const channelDeliverySource = {
  job: defineJob('deliver_broadcast_channel'),
  selectDueIds: selectActiveChannels,
};

type MessageSender = (delivery: Delivery) => Promise<DeliveryOutcome>;

async function createMessageSender(
  context: AppContext,
  event: EventSummary,
  broadcast: Broadcast,
): Promise<MessageSender> {
  const {emailSender, smsSender} = context;
  if (broadcast.channel === 'email') {
    const buildEmail = await createBroadcastEmailBuilder(context, event, broadcast);
    return async ({address, userId}) => {
      const email = await renderEmail(buildEmail(address, userId));
      await emailSender.sendEmail({...email, isBulk: true});
      return 'sent';
    };
  }
  const body = formatBroadcastMessage(event, broadcast).text;
  const segmentCount = countBroadcastSegments(event, broadcast.body);
  return async ({address}) => {
    const to = normalizePhoneNumber(address);
    if (!to) {
      return 'skipped';
    }
    if (!smsSender) {
      throw new Error('SMPP_URL is not set');
    }
    const reservation = await reserveSmsQuota(context, event.orgId, segmentCount);
    if (!reservation) {
      return 'failed';
    }
    try {
      await smsSender.sendSms({to, body});
    } catch (error) {
      await reservation.releaseQuota();
      throw error;
    }
    return 'sent';
  };
}

async function attemptDelivery(
  {logger}: AppContext,
  sendMessage: MessageSender,
  delivery: Delivery,
): Promise<DeliveryOutcome> {
  try {
    return delivery.hasConsent ? await sendMessage(delivery) : 'skipped';
  } catch (err) {
    logger.warn({err, deliveryId: delivery.id}, 'broadcast delivery failed');
    return err instanceof RecipientRejectedError || delivery.attemptCount >= MAX_ATTEMPTS
      ? 'failed'
      : 'deferred';
  }
}

/** An SMS counts once for each segment, so that a batch finishes within its lease at a throttled carrier. */
function calculateBatchSize(event: EventSummary, broadcast: Broadcast): number {
  const segmentCount = broadcast.channel === 'sms' ? countBroadcastSegments(event, broadcast.body) : 1;
  return Math.ceil(DELIVERY_BATCH_SIZE / segmentCount);
}

async function deliverBatches(context: AppContext, broadcast: Broadcast, deadlineMs: number): Promise<void> {
  const {db, clock} = context;
  const event = await getEventSummary(db, broadcast.eventId);
  const sendMessage = await createMessageSender(context, event, broadcast);
  const batchSize = calculateBatchSize(event, broadcast);
  do {
    const deliveries = await claimDeliveries(db, event, broadcast, batchSize, clock.getCurrentTime());
    if (deliveries.length === 0) {
      // The lock makes the statement see the deliveries of a retry that commits at the same time.
      return runInTransaction(context, async transaction => {
        await lockBroadcast(transaction.db, broadcast.id);
        await finishBroadcast(transaction.db, broadcast.id);
      });
    }
    const idsByOutcome: Record<DeliveryOutcome, number[]> = {sent: [], skipped: [], failed: [], deferred: []};
    await Promise.all(
      deliveries.map(async delivery =>
        idsByOutcome[await attemptDelivery(context, sendMessage, delivery)].push(delivery.id),
      ),
    );
    await recordOutcomes(db, broadcast.id, idsByOutcome);
  } while (performance.now() < deadlineMs);
}

/** Sends for one time slice, then queues itself again behind more urgent jobs. */
export async function deliverChannel(context: AppContext, channel: string): Promise<void> {
  const deadlineMs = performance.now() + TIME_SLICE_MS;
  for (const broadcast of await listActiveBroadcasts(context.db, channel, context.clock.getCurrentTime())) {
    await deliverBatches(context, broadcast, deadlineMs);
    if (performance.now() >= deadlineMs) {
      return enqueueSelectedRowJobs(
        context.db,
        channelDeliverySource.job,
        sql`SELECT ${channel}::text AS id`,
      );
    }
  }
}
