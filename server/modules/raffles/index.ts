import {handleJob} from '../../jobs/job';
import type {ServerModule} from '../../module';
import {rafflePaymentHandler, refundCancelledEntry, refundEntryJob} from './entries';
import {selectCancelledEntryIds} from './queries';
import {routes} from './routes';

export const rafflesModule: ServerModule = {
  routes,
  jobs: [handleJob(refundEntryJob, (context, {id}) => refundCancelledEntry(context, id))],
  dueJobs: [{job: refundEntryJob, selectDueIds: selectCancelledEntryIds}],
  paymentHandlers: {raffle: rafflePaymentHandler},
};
