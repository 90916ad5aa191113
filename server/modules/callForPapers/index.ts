import {createEventResourceQuery} from '../../http/authorization';
import {handleJob} from '../../jobs/job';
import type {ServerModule} from '../../module';
import {notifyAuthor, notifyAuthorJob} from './decisions';
import {routes} from './routes';

export const callForPapersModule: ServerModule = {
  routes,
  resources: {abstract: createEventResourceQuery('abstracts', 'user_id')},
  jobs: [handleJob(notifyAuthorJob, (context, {id}) => notifyAuthor(context, id))],
};
