import type {ServerModule} from '../../module';
import {routes} from './routes';

export const scheduleModule: ServerModule = {routes};
