import {createEventResourceQuery} from '../../http/authorization';
import type {ServerModule} from '../../module';
import {routes} from './routes';

export const certificatesModule: ServerModule = {
  routes,
  resources: {certificate: createEventResourceQuery('tickets', 'holder_user_id')},
};
