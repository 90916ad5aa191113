import {createEventResourceQuery} from '../../http/authorization';
import {handleJob} from '../../jobs/job';
import type {ServerModule} from '../../module';
import {expireOrder, expireOrderJob, orderPaymentHandler} from './payment';
import {selectExpiredOrderIds} from './queries';
import {routes} from './routes';

export const ordersModule: ServerModule = {
  routes,
  resources: {order: createEventResourceQuery('orders', 'user_id')},
  jobs: [handleJob(expireOrderJob, (context, {id}) => expireOrder(context, id))],
  dueJobs: [{job: expireOrderJob, selectDueIds: selectExpiredOrderIds}],
  paymentHandlers: {order: orderPaymentHandler},
};
