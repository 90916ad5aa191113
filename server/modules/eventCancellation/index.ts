import {handleJob} from '../../jobs/job';
import type {ServerModule} from '../../module';
import {selectIncompleteCancellationIds} from './queries';
import {routes} from './routes';
import {processCancellation, processCancellationJob} from './service';

export const eventCancellationModule: ServerModule = {
  routes,
  jobs: [handleJob(processCancellationJob, (context, {id}) => processCancellation(context, id))],
  dueJobs: [{job: processCancellationJob, selectDueIds: selectIncompleteCancellationIds}],
};
