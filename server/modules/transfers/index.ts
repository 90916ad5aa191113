import {defineJob, handleJob} from '../../jobs/job';
import type {ServerModule} from '../../module';
import {notifyVoidedTransfer} from './messages';
import {selectPurchasedTicketScope, selectVoidedTransferIds} from './queries';
import {routes} from './routes';
import {claimTransfer} from './service';

const notifyVoidedTransferJob = defineJob('notify_voided_transfer');

export const transfersModule: ServerModule = {
  routes,
  resources: {purchasedTicket: selectPurchasedTicketScope},
  jobs: [handleJob(notifyVoidedTransferJob, (context, {id}) => notifyVoidedTransfer(context, id))],
  dueJobs: [{job: notifyVoidedTransferJob, selectDueIds: selectVoidedTransferIds}],
  claimHandlers: {ticket: claimTransfer},
};
