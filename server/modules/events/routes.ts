import {eventRoutes} from '../../../domain/api/events';
import {handleRoute} from '../../http/handler';
import {renderEventPage} from './eventPage';
import {createEvent, deleteEvent, getVisibleEvent, publishEvent, updateEvent} from './service';

export const routes = [
  handleRoute(eventRoutes.createEvent, async ({context, user, body, idempotencyKey}) =>
    getVisibleEvent(context, await createEvent(context, body, idempotencyKey), user.id),
  ),

  handleRoute(eventRoutes.updateEvent, async ({context, user, params, body}) => {
    await updateEvent(context, params.id, body);
    return getVisibleEvent(context, params.id, user.id);
  }),

  handleRoute(eventRoutes.publishEvent, async ({context, user, params}) => {
    await publishEvent(context, params.id);
    return getVisibleEvent(context, params.id, user.id);
  }),

  handleRoute(eventRoutes.deleteEvent, ({context, params}) => deleteEvent(context, params.id)),

  handleRoute(eventRoutes.getEvent, ({context, user, params}) =>
    getVisibleEvent(context, params.idOrCode, user?.id ?? null),
  ),

  handleRoute(eventRoutes.getEventPage, async ({context, params, response}) => {
    response.send(renderEventPage(context.config, await getVisibleEvent(context, params.code, null)));
  }),
];
