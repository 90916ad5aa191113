import {parseSmsCommand} from '../../../domain/sms';
import type {OutgoingSms, SmsReply} from '../../adapters/smsSender';
import type {AppContext} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {defineJob} from '../../jobs/job';
import {createOutbox} from './outbox';
import {deleteSmsOptOut, hasSmsOptOut, insertSmsOptOut} from './queries';

const OPT_OUT_CONFIRMATION = 'Turnout: You will get no more texts from us. Reply START to get them again.';

export const smsOutbox = createOutbox<OutgoingSms>({
  table: 'sms_deliveries',
  job: defineJob('deliver_sms'),
  defaultRetrySeconds: 30 * 60,
  async sendMessage({db, smsSender}, sms) {
    if (sms.body === OPT_OUT_CONFIRMATION || !(await hasSmsOptOut(db, sms.to))) {
      await smsSender?.sendSms(sms);
    }
  },
});

export async function handleSmsReply(context: AppContext, {from, body}: SmsReply): Promise<void> {
  const command = parseSmsCommand(body);
  if (command === 'opt_in') {
    await deleteSmsOptOut(context.db, from);
  } else if (command === 'opt_out') {
    await runInTransaction(context, async transaction => {
      if (await insertSmsOptOut(transaction.db, from)) {
        await smsOutbox.enqueueMessages(transaction, [{to: from, body: OPT_OUT_CONFIRMATION}], {
          retrySeconds: 300,
        });
      }
    });
  }
}
