import {orderRoutes} from '../../domain/api/orders';
import {payoutRoutes} from '../../domain/api/payouts';
import {registrationRoutes} from '../../domain/api/registrations';
import {baseApi, defineMutation, defineQuery, type CacheTag} from './baseApi';
import {defineCursorQuery} from './cursorLists';

const ORDER_CHANGE_TAGS: CacheTag[] = ['Order', 'Ticket', 'Event', 'Payment'];

export const registrationApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listRegistrations: defineCursorQuery(build, registrationRoutes.listRegistrations, {tags: ['Order']}),
    getRegistrationIndex: defineQuery(build, registrationRoutes.getRegistrationIndex, {
      tags: ['Order', 'Ticket'],
    }),
    getRegistration: defineQuery(build, registrationRoutes.getRegistration, {tags: ['Order', 'Ticket']}),
    createManualRegistration: defineMutation(
      build,
      registrationRoutes.createManualRegistration,
      ORDER_CHANGE_TAGS,
    ),
    decideRegistrations: defineMutation(build, registrationRoutes.decideRegistrations, ORDER_CHANGE_TAGS),
    refundOrder: defineMutation(build, orderRoutes.refundOrder, ORDER_CHANGE_TAGS),
    retryRefund: defineMutation(build, payoutRoutes.retryRefund, ['Order', 'Payment']),
    resendConfirmation: defineMutation(build, registrationRoutes.resendConfirmation, ['Order']),
  }),
});
