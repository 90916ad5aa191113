import {createEventResourceQuery} from '../../http/authorization';
import {handleJob} from '../../jobs/job';
import type {ServerModule} from '../../module';
import {sendChangeNotice, sendChangeNoticeJob} from './attendeeNotifications';
import {selectChangeNoticeIds} from './attendeeQueries';
import {catalogRoutes} from './catalogRoutes';
import {selectEventScope} from './queries';
import {routes} from './routes';

export const eventsModule: ServerModule = {
  routes: [...routes, ...catalogRoutes],
  resources: {
    event: selectEventScope,
    tier: createEventResourceQuery('ticket_tiers'),
    promoCode: createEventResourceQuery('promo_codes'),
    customField: createEventResourceQuery('custom_fields'),
  },
  jobs: [handleJob(sendChangeNoticeJob, (context, {id}) => sendChangeNotice(context, id))],
  dueJobs: [{job: sendChangeNoticeJob, selectDueIds: selectChangeNoticeIds}],
};
