import {handleJob} from '../../jobs/job';
import type {ServerModule} from '../../module';
import {routes} from './routes';
import {deleteFileJob, deleteFileIfUnused} from './service';

export const filesModule: ServerModule = {
  routes,
  jobs: [handleJob(deleteFileJob, (context, {id}) => deleteFileIfUnused(context, id))],
};
