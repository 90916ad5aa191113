import {organizationRoutes} from '../../../domain/api/organizations';
import {payoutRoutes} from '../../../domain/api/payouts';
import {handleRoute} from '../../http/handler';
import {setUpPayoutAccount} from './accounts';
import {getPayoutSummary, retryRefund} from './service';

export const routes = [
  handleRoute(organizationRoutes.createPayoutAccount, ({context, params}) =>
    setUpPayoutAccount(context, params.id),
  ),
  handleRoute(payoutRoutes.getPayoutSummary, ({context, params}) => getPayoutSummary(context, params.id)),

  handleRoute(payoutRoutes.retryRefund, ({context, user, params}) =>
    retryRefund(context, params.id, user.id),
  ),
];
