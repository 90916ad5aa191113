import {eventRoutes} from '../../../domain/api/events';
import {handleRoute} from '../../http/handler';
import {getVisibleEvent} from '../events/service';
import {cancelEvent} from './service';

export const routes = [
  handleRoute(eventRoutes.cancelEvent, async ({context, user, params, body}) => {
    await cancelEvent(context, params.id, {actorId: user.id, note: body.reason});
    return getVisibleEvent(context, params.id, user.id);
  }),
];
