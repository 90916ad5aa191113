import {customFieldRoutes} from '../../../domain/api/customFields';
import {eventRoutes} from '../../../domain/api/events';
import {promoCodeRoutes} from '../../../domain/api/promoCodes';
import {tierRoutes} from '../../../domain/api/tiers';
import {handleRoute} from '../../http/handler';
import {createCustomField, createPromoCode, createTier} from './catalog';
import {renderEventPage} from './eventPage';
import {createEvent, getVisibleEvent, publishEvent, updateEvent} from './service';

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

  handleRoute(eventRoutes.getEvent, ({context, user, params}) =>
    getVisibleEvent(context, params.idOrCode, user?.id ?? null),
  ),

  handleRoute(eventRoutes.getEventPage, async ({context, params, response}) => {
    response.send(renderEventPage(context.config, await getVisibleEvent(context, params.code, null)));
  }),

  handleRoute(tierRoutes.createTier, ({context, params, body, idempotencyKey}) =>
    createTier(context, params.id, body, idempotencyKey),
  ),

  handleRoute(promoCodeRoutes.createPromoCode, ({context, params, body, idempotencyKey}) =>
    createPromoCode(context, params.id, body, idempotencyKey),
  ),

  handleRoute(customFieldRoutes.createCustomField, ({context, params, body, idempotencyKey}) =>
    createCustomField(context, params.id, body, idempotencyKey),
  ),
];
