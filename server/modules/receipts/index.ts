import {handleJob} from '../../jobs/job';
import type {ServerModule} from '../../module';
import {selectEmailDuePaymentIds, selectUnnumberedOrgIds} from './queries';
import {sendReceiptEmail, sendReceiptEmailJob} from './receiptEmail';
import {routes} from './routes';
import {issueReceipts, issueReceiptsJob} from './service';

export const receiptsModule: ServerModule = {
  routes,
  jobs: [
    handleJob(issueReceiptsJob, (context, {id}) => issueReceipts(context, id)),
    handleJob(sendReceiptEmailJob, (context, {id}) => sendReceiptEmail(context, id)),
  ],
  dueJobs: [
    {job: issueReceiptsJob, selectDueIds: selectUnnumberedOrgIds},
    {job: sendReceiptEmailJob, selectDueIds: selectEmailDuePaymentIds},
  ],
};
