import {runInTransaction} from '../../db/transaction';
import {createEventResourceQuery} from '../../http/authorization';
import {defineJob, handleJob} from '../../jobs/job';
import type {ServerModule} from '../../module';
import {sendSmsQuotaNoticeJob} from '../outbox/smsQuota';
import {channelDeliverySource, deliverChannel} from './delivery';
import {selectDueBroadcastIds} from './queries';
import {routes} from './routes';
import {startBroadcastIfDue} from './service';
import {sendSmsQuotaNotice} from './smsQuotaNotice';

const startBroadcastJob = defineJob('start_broadcast');

export const broadcastsModule: ServerModule = {
  routes,
  resources: {broadcast: createEventResourceQuery('broadcasts')},
  jobs: [
    handleJob(startBroadcastJob, (context, {id}) =>
      runInTransaction(context, transaction => startBroadcastIfDue(transaction, id)),
    ),
    handleJob(channelDeliverySource.job, (context, {id}) => deliverChannel(context, id)),
    handleJob(sendSmsQuotaNoticeJob, (context, {id}) => sendSmsQuotaNotice(context, id)),
  ],
  dueJobs: [{job: startBroadcastJob, selectDueIds: selectDueBroadcastIds}, channelDeliverySource],
};
