import type {ServerModule} from '../../module';
import {routes} from './routes';
import {unsubscribeRoutes} from './unsubscribe';

export const notificationsModule: ServerModule = {routes: [...routes, ...unsubscribeRoutes]};
