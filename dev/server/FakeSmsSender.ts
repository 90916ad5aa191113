import express, {Router} from 'express';
import {z} from 'zod';
import {phoneSchema} from '../../domain/api/accounts';
import type {OutgoingSms, SmsReply, SmsSender} from '../../server/adapters/smsSender';
import {parseInput} from '../../server/http/validation';
import type {RecordedSms} from '../shared/previewSettings';

const MAX_RETAINED_MESSAGES = 20_000;
const MAX_LISTED_MESSAGES = 30;

/** An unescaped plus sign in a query string arrives as a space, so numbers are compared by their digits. */
function extractDigits(phone: string): string {
  return phone.replace(/\D/g, '');
}

export class FakeSmsSender implements SmsSender {
  private readonly messages: RecordedSms[] = [];
  private handleReply?: (reply: SmsReply) => Promise<void>;

  readonly router = Router()
    .get('/dev/sms', (request, response) => {
      const recipient = parseInput(z.string().optional(), request.query.recipient);
      const messages = this.messages.filter(
        ({to}) => !recipient || extractDigits(to) === extractDigits(recipient),
      );
      response.json({items: messages.slice(-MAX_LISTED_MESSAGES).reverse()});
    })
    .post('/dev/sms/replies', express.json(), async (request, response) => {
      await this.handleReply?.(parseInput(z.object({from: phoneSchema, body: z.string()}), request.body));
      response.status(204).end();
    });

  async sendSms({to, body}: OutgoingSms): Promise<void> {
    this.messages.push({id: (this.messages.at(-1)?.id ?? 0) + 1, to, body});
    this.messages.splice(0, this.messages.length - MAX_RETAINED_MESSAGES);
  }

  receiveReplies(handleReply: (reply: SmsReply) => Promise<void>): void {
    this.handleReply = handleReply;
  }

  close(): void {
    this.handleReply = undefined;
  }
}
