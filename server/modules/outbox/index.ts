import {handleJob} from '../../jobs/job';
import type {ServerModule} from '../../module';
import {selectDueDeliveryIds} from './queries';
import {deliverEmail, deliverEmailJob} from './service';

export const outboxModule: ServerModule = {
  jobs: [handleJob(deliverEmailJob, (context, {id}) => deliverEmail(context, id))],
  dueJobs: [{job: deliverEmailJob, selectDueIds: selectDueDeliveryIds}],
};
