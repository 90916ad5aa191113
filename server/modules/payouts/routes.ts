import {payoutRoutes} from '../../../domain/api/payouts';
import {handleRoute} from '../../http/handler';
import {getPayoutSummary, retryRefund} from './service';

export const routes = [
  handleRoute(payoutRoutes.getPayoutSummary, ({context, params}) => getPayoutSummary(context, params.id)),

  handleRoute(payoutRoutes.retryRefund, ({context, user, params}) =>
    retryRefund(context, params.id, user.id),
  ),
];
