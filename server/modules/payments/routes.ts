import {paymentIntentSchema, paymentRoutes} from '../../../domain/api/payments';
import {PAYMENT_RETURN_PATH} from '../../../domain/appLinks';
import {handleRoute} from '../../http/handler';
import {markup} from '../../templates/markup';
import {renderMessagePage} from '../../templates/page';
import {processCallback} from './callbacks';
import {getPayment} from './queries';
import {reconcilePayment} from './reconciliation';

export const routes = [
  handleRoute(paymentRoutes.getPaymentIntent, async ({context, params}) =>
    paymentIntentSchema.parse(await getPayment(context.db, params.id)),
  ),

  handleRoute(paymentRoutes.reconcilePaymentIntent, async ({context, params}) =>
    paymentIntentSchema.parse(await reconcilePayment(context, params.id)),
  ),

  handleRoute(paymentRoutes.receivePaymentCallback, ({context, params, request}) =>
    processCallback(context, params.orgId, request.body ?? Buffer.alloc(0), request.headers),
  ),

  // The processor appends an unsigned status to this URL, so the page states no outcome.
  handleRoute(paymentRoutes.getPaymentReturnPage, ({context, response}) => {
    const appUrl = context.config.appLinkPrefix + PAYMENT_RETURN_PATH;
    response.send(
      renderMessagePage({
        title: 'Back to Turnout',
        message: 'The app shows the result of your payment.',
        appUrl,
        head: markup`<meta http-equiv="refresh" content="0; url=${appUrl}">`,
      }),
    );
  }),
];
