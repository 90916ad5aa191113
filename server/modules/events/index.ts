import type {ServerModule} from '../../module';
import {selectEventScope} from './queries';
import {routes} from './routes';

export const eventsModule: ServerModule = {routes, resources: {event: selectEventScope}};
