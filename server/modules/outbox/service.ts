import {addSeconds} from '../../../domain/time';
import {EmailRejectedError} from '../../adapters/emailSender';
import type {AppContext} from '../../context';
import {decryptText, encryptText} from '../../crypto';
import {sql} from '../../db/query';
import {defineJob, enqueueRowJobs, type JobPriority} from '../../jobs/job';
import {renderEmail, type EmailMessage} from '../../templates/email';
import {claimDelivery, deleteDelivery, insertDeliveries} from './queries';

const DEFAULT_RETRY_SECONDS = 7 * 24 * 60 * 60;

export const deliverEmailJob = defineJob('deliver_email');

/** Stores `messages` for delivery. They are encrypted, since they carry sign-in links and ticket tokens. */
export async function enqueueEmails(
  {db, config, clock}: AppContext,
  messages: readonly EmailMessage[],
  {priority, retrySeconds = DEFAULT_RETRY_SECONDS}: {priority?: JobPriority; retrySeconds?: number} = {},
): Promise<void> {
  if (messages.length === 0) {
    return;
  }
  const now = clock.getCurrentTime();
  const encryptedMessages = messages.map(message => encryptText(config, JSON.stringify(message)));
  const deliveryIds = await insertDeliveries(db, encryptedMessages, now, addSeconds(now, retrySeconds));
  await enqueueRowJobs(db, deliverEmailJob, sql`SELECT unnest(${deliveryIds}::uuid[]) AS id`, priority);
}

/** Makes one attempt. After a temporary failure the row stays, and falls due again. */
export async function deliverEmail(
  {db, config, clock, emailSender, logger}: AppContext,
  deliveryId: string,
): Promise<void> {
  const delivery = await claimDelivery(db, deliveryId, clock.getCurrentTime());
  if (!delivery) {
    return;
  }
  try {
    if (delivery.isExpired) {
      logger.error({deliveryId}, 'email abandoned after its retry period');
    } else {
      const message: EmailMessage = JSON.parse(decryptText(config, delivery.encryptedMessage));
      await emailSender.sendEmail(await renderEmail(message));
    }
  } catch (err) {
    logger.warn({err, deliveryId}, 'email delivery failed');
    if (!(err instanceof EmailRejectedError)) {
      return;
    }
  }
  await deleteDelivery(db, deliveryId);
}
