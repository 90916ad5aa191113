import {handleJob} from '../../jobs/job';
import type {ServerModule} from '../../module';
import {pollPayoutAccount, pollPayoutAccountJob} from './accounts';
import {selectDuePayoutAccountIds, selectRefundScope} from './queries';
import {routes} from './routes';

export const payoutsModule: ServerModule = {
  routes,
  resources: {refund: selectRefundScope},
  jobs: [handleJob(pollPayoutAccountJob, (context, {id}) => pollPayoutAccount(context, id))],
  dueJobs: [{job: pollPayoutAccountJob, selectDueIds: selectDuePayoutAccountIds}],
};
