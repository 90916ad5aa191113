import {planRoutes} from '../../../domain/api/plans';
import {handleRoute} from '../../http/handler';
import {getPlan, requestDiscount, startTrial} from './service';
import {recordSubscription} from './subscriptions';

export const routes = [
  handleRoute(planRoutes.getPlan, ({context, params}) => getPlan(context, params.id)),

  handleRoute(planRoutes.startTrial, async ({context, params, idempotencyKey}) => {
    await startTrial(context, params.id, idempotencyKey);
    return getPlan(context, params.id);
  }),

  handleRoute(planRoutes.recordSubscription, async ({context, params, body}) => {
    await recordSubscription(context, params.id, body.purchaseToken);
    return getPlan(context, params.id);
  }),

  handleRoute(planRoutes.requestDiscount, async ({context, params, body}) => {
    await requestDiscount(context, params.id, body.evidence);
    return getPlan(context, params.id);
  }),
];
