import {createTransport} from 'nodemailer';
import {RecipientRejectedError} from './recipientRejectedError';

export const BULK_CONNECTION_COUNT = 10;

export interface EmailAttachment {
  filename: string;
  content: Buffer;
  /** Set for an image that the HTML part shows inline. */
  cid?: string;
}

export interface OutgoingEmail {
  to: string;
  senderName: string;
  replyTo?: string;
  subject: string;
  text: string;
  html: string;
  attachments: EmailAttachment[];
  headers?: Record<string, string>;
  /** Uses connections of its own, so that no sign-in email or ticket waits behind it. */
  isBulk?: boolean;
}

export interface EmailSender {
  sendEmail(email: OutgoingEmail): Promise<void>;
  close(): void;
}

export function createSmtpEmailSender(smtpUrl: string, fromAddress: string): EmailSender {
  const createPool = (maxConnections: number) =>
    createTransport({
      url: smtpUrl,
      pool: true,
      maxConnections,
      maxMessages: 1000,
      connectionTimeout: 10_000,
      greetingTimeout: 10_000,
      socketTimeout: 30_000,
    });
  const transactionalPool = createPool(6);
  const bulkPool = createPool(BULK_CONNECTION_COUNT);
  return {
    async sendEmail({senderName, isBulk, ...email}) {
      try {
        await (isBulk ? bulkPool : transactionalPool).sendMail({
          ...email,
          from: {name: senderName, address: fromAddress},
        });
      } catch (error) {
        const {responseCode = 0, command} = error as {responseCode?: number; command?: string};
        throw responseCode >= 500 && command === 'RCPT TO'
          ? new RecipientRejectedError(`SMTP server rejected the recipient: responseCode=${responseCode}`)
          : error;
      }
    },
    close() {
      transactionalPool.close();
      bulkPool.close();
    },
  };
}
