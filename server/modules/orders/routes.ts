import {orderRoutes} from '../../../domain/api/orders';
import {hasAnyRole, ORGANIZER_ROLES} from '../../../domain/roles';
import {handleRoute} from '../../http/handler';
import {approveOrder, rejectOrder} from './approval';
import {cancelOrder, refundOrder} from './cancellation';
import {createOrder} from './creation';
import {quoteOrder} from './offers';
import {createOrderPaymentIntent} from './payment';
import {getOrder, listUserOrders} from './queries';

export const routes = [
  handleRoute(orderRoutes.quoteOrder, ({context, user, body}) => quoteOrder(context, user.id, body)),

  handleRoute(orderRoutes.createOrder, ({context, user, body, idempotencyKey}) =>
    createOrder(context, user, body, idempotencyKey),
  ),

  handleRoute(orderRoutes.listOrders, async ({context, user}) => ({
    items: await listUserOrders(context.db, user.id),
  })),

  handleRoute(orderRoutes.getOrder, ({context, params}) => getOrder(context.db, params.id)),

  handleRoute(orderRoutes.approveOrder, async ({context, user, params, body}) => {
    await approveOrder(context, params.id, {actorId: user.id, note: body.reason});
    return getOrder(context.db, params.id);
  }),

  handleRoute(orderRoutes.rejectOrder, async ({context, user, params, body}) => {
    await rejectOrder(context, params.id, {actorId: user.id, note: body.reason});
    return getOrder(context.db, params.id);
  }),

  handleRoute(orderRoutes.cancelOrder, async ({context, user, grant, params, body}) => {
    const reason = hasAnyRole(grant.roles, ORGANIZER_ROLES) ? 'organizer' : 'buyer';
    await cancelOrder(context, params.id, reason, {actorId: user.id, note: body.reason});
    return getOrder(context.db, params.id);
  }),

  handleRoute(orderRoutes.refundOrder, async ({context, user, params, body, idempotencyKey}) => {
    await refundOrder(
      context,
      params.id,
      {actorId: user.id, note: body.reason, ticketIds: body.ticketIds},
      idempotencyKey,
    );
    return getOrder(context.db, params.id);
  }),

  handleRoute(orderRoutes.createPaymentIntent, ({context, body, idempotencyKey}) =>
    createOrderPaymentIntent(context, body.orderId, idempotencyKey),
  ),
];
