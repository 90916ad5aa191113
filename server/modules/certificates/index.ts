import type {ServerModule} from '../../module';
import {routes} from './routes';

export const certificatesModule: ServerModule = {routes};
