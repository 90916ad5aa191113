import {handleJob} from '../../jobs/job';
import type {ServerModule} from '../../module';
import {routes} from './routes';
import {eraseExternalData, eraseExternalDataJob} from './service';

export const accountDeletionModule: ServerModule = {
  routes,
  jobs: [handleJob(eraseExternalDataJob, eraseExternalData)],
};
