import {handleJob} from '../../jobs/job';
import type {ServerModule} from '../../module';
import {sendPlanNotice, sendPlanNoticeJob} from './notices';
import {selectExpiredPlanIds} from './queries';
import {routes} from './routes';
import {refreshPlan, refreshPlanJob} from './subscriptions';

export const plansModule: ServerModule = {
  routes,
  jobs: [
    handleJob(refreshPlanJob, (context, {id}) => refreshPlan(context, id)),
    handleJob(sendPlanNoticeJob, sendPlanNotice),
  ],
  dueJobs: [{job: refreshPlanJob, selectDueIds: selectExpiredPlanIds}],
};
