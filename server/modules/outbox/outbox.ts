import {addSeconds} from '../../../domain/time';
import {RecipientRejectedError} from '../../adapters/recipientRejectedError';
import type {AppContext} from '../../context';
import {decryptText, encryptText} from '../../crypto';
import {enqueueRowJobs, handleJob, type JobPriority, type RowJob} from '../../jobs/job';
import {
  claimDelivery,
  deleteDelivery,
  insertDeliveries,
  selectDueDeliveryIds,
  type OutboxTable,
} from './queries';

interface OutboxDefinition<Message> {
  table: OutboxTable;
  job: RowJob;
  defaultRetrySeconds: number;
  sendMessage(context: AppContext, message: Message): Promise<void>;
}

/** A durable queue of messages. They are stored encrypted, since they carry sign-in links and ticket tokens. */
export function createOutbox<Message>({
  table,
  job,
  defaultRetrySeconds,
  sendMessage,
}: OutboxDefinition<Message>) {
  async function enqueueMessages(
    {db, config, clock}: AppContext,
    messages: readonly Message[],
    {priority, retrySeconds = defaultRetrySeconds}: {priority?: JobPriority; retrySeconds?: number} = {},
  ): Promise<void> {
    if (messages.length === 0) {
      return;
    }
    const now = clock.getCurrentTime();
    const encryptedMessages = messages.map(message => encryptText(config, JSON.stringify(message)));
    const deliveryIds = await insertDeliveries(
      db,
      table,
      encryptedMessages,
      now,
      addSeconds(now, retrySeconds),
    );
    await enqueueRowJobs(db, job, deliveryIds, priority);
  }

  /** After a temporary failure the row stays, and falls due again. */
  async function attemptDelivery(context: AppContext, deliveryId: string): Promise<void> {
    const {db, config, clock, logger} = context;
    const delivery = await claimDelivery(db, table, deliveryId, clock.getCurrentTime());
    if (!delivery) {
      return;
    }
    try {
      if (delivery.isExpired) {
        logger.error({table, deliveryId}, 'delivery abandoned after its retry period');
      } else {
        await sendMessage(context, JSON.parse(decryptText(config, delivery.encryptedMessage)));
      }
    } catch (err) {
      logger.warn({err, table, deliveryId}, 'delivery failed');
      if (!(err instanceof RecipientRejectedError)) {
        return;
      }
    }
    await deleteDelivery(db, table, deliveryId);
  }

  return {
    enqueueMessages,
    jobHandler: handleJob(job, (context, {id}) => attemptDelivery(context, id)),
    dueJobSource: {job, selectDueIds: (now: Date) => selectDueDeliveryIds(table, now)},
  };
}
