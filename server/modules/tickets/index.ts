import {createEventResourceQuery} from '../../http/authorization';
import type {ServerModule} from '../../module';
import {routes} from './routes';

export const ticketsModule: ServerModule = {
  routes,
  resources: {ticket: createEventResourceQuery('tickets', 'holder_user_id')},
};
