import {notificationRoutes} from '../../../domain/api/notifications';
import {handleRoute} from '../../http/handler';
import {listNotifications} from './queries';

export const routes = [
  handleRoute(notificationRoutes.listNotifications, async ({context, user}) => ({
    items: await listNotifications(context.db, user.id),
  })),
];
