import {defineJob} from '../../jobs/job';
import {renderEmail, type EmailMessage} from '../../templates/email';
import {createOutbox} from './outbox';

export const emailOutbox = createOutbox<EmailMessage>({
  table: 'email_deliveries',
  job: defineJob('deliver_email'),
  defaultRetrySeconds: 7 * 24 * 60 * 60,
  sendMessage: async ({emailSender}, message) => emailSender.sendEmail(await renderEmail(message)),
});

export const enqueueEmails = emailOutbox.enqueueMessages;
