import {handleJob} from '../../jobs/job';
import type {ServerModule} from '../../module';
import {buildRegistrationCleanup, selectDueDeviceIdentifiers} from './registrationQueries';
import {routes} from './routes';
import {sendUpdateSignal, sendUpdateSignalJob} from './updateSignals';

export const walletModule: ServerModule = {
  routes,
  jobs: [handleJob(sendUpdateSignalJob, (context, {id}) => sendUpdateSignal(context, id))],
  dueJobs: [{job: sendUpdateSignalJob, selectDueIds: selectDueDeviceIdentifiers}],
  cleanupStatements: [buildRegistrationCleanup],
};
