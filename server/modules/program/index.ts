import {createEventResourceQuery} from '../../http/authorization';
import type {ServerModule} from '../../module';
import {routes} from './routes';

export const programModule: ServerModule = {
  routes,
  resources: {
    room: createEventResourceQuery('rooms'),
    track: createEventResourceQuery('tracks'),
    speaker: createEventResourceQuery('speakers', 'user_id'),
    session: createEventResourceQuery('sessions'),
  },
};
