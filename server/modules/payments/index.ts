import {createEventResourceQuery} from '../../http/authorization';
import {handleJob} from '../../jobs/job';
import type {ServerModule} from '../../module';
import {selectDuePaymentIds, selectRefundPollPaymentIds} from './queries';
import {pollRefunds, pollRefundsJob, reconcilePayment, reconcilePaymentJob} from './reconciliation';
import {selectDueRefundIds} from './refundQueries';
import {submitRefund, submitRefundJob} from './refunds';
import {routes} from './routes';

export const paymentsModule: ServerModule = {
  routes,
  resources: {payment: createEventResourceQuery('payments', 'user_id')},
  jobs: [
    handleJob(reconcilePaymentJob, (context, {id}) => reconcilePayment(context, id)),
    handleJob(pollRefundsJob, (context, {id}) => pollRefunds(context, id)),
    handleJob(submitRefundJob, (context, {id}) => submitRefund(context, id)),
  ],
  dueJobs: [
    {job: reconcilePaymentJob, selectDueIds: selectDuePaymentIds},
    {job: pollRefundsJob, selectDueIds: selectRefundPollPaymentIds},
    {job: submitRefundJob, selectDueIds: selectDueRefundIds},
  ],
};
