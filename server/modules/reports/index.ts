import type {ServerModule} from '../../module';
import {routes} from './routes';

export const reportsModule: ServerModule = {routes};
