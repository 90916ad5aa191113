import {handleJob} from '../../jobs/job';
import type {ServerModule} from '../../module';
import {announceLeadScanning, announceLeadScanningJob} from './notices';
import {selectUnannouncedEventIds} from './queries';
import {routes} from './routes';

/** The holder's side of lead scanning: the notice and the opt-out. */
export const leadSharingModule: ServerModule = {
  routes,
  jobs: [handleJob(announceLeadScanningJob, (context, {id}) => announceLeadScanning(context, id))],
  dueJobs: [{job: announceLeadScanningJob, selectDueIds: selectUnannouncedEventIds}],
};
