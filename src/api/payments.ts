import {orderRoutes} from '../../domain/api/orders';
import {paymentRoutes} from '../../domain/api/payments';
import {baseApi, defineMutation} from './baseApi';

export const paymentApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createPaymentIntent: defineMutation(build, orderRoutes.createPaymentIntent, ['Order']),
    getPaymentIntent: defineMutation(build, paymentRoutes.getPaymentIntent),
    reconcilePaymentIntent: defineMutation(build, paymentRoutes.reconcilePaymentIntent, [
      'Payment',
      'Order',
      'Ticket',
      'Event',
      'Fundraising',
      'Sponsor',
    ]),
  }),
});
