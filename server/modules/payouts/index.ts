import {handleJob} from '../../jobs/job';
import type {ServerModule} from '../../module';
import {selectDuePayoutAccountIds, selectRefundScope} from './queries';
import {routes} from './routes';
import {pollPayoutAccount, pollPayoutAccountJob} from './service';

export const payoutsModule: ServerModule = {
  routes,
  resources: {refund: selectRefundScope},
  jobs: [handleJob(pollPayoutAccountJob, (context, {id}) => pollPayoutAccount(context, id))],
  dueJobs: [{job: pollPayoutAccountJob, selectDueIds: selectDuePayoutAccountIds}],
};
