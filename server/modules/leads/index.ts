import type {ServerModule} from '../../module';
import {routes} from './routes';

export const leadsModule: ServerModule = {routes};
