import {createTransport} from 'nodemailer';
import {RecipientRejectedError} from './recipientRejectedError';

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
}

export interface EmailSender {
  sendEmail(email: OutgoingEmail): Promise<void>;
  close(): void;
}

export function createSmtpEmailSender(smtpUrl: string, fromAddress: string): EmailSender {
  const transport = createTransport({
    url: smtpUrl,
    pool: true,
    maxConnections: 8,
    maxMessages: 1000,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 30_000,
  });
  return {
    async sendEmail({senderName, ...email}) {
      try {
        await transport.sendMail({...email, from: {name: senderName, address: fromAddress}});
      } catch (error) {
        const {responseCode = 0, command} = error as {responseCode?: number; command?: string};
        throw responseCode >= 500 && command === 'RCPT TO'
          ? new RecipientRejectedError(`SMTP server rejected the recipient: responseCode=${responseCode}`)
          : error;
      }
    },
    close: () => transport.close(),
  };
}
