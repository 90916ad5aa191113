import {orderRoutes} from '../../domain/api/orders';
import {payoutRoutes} from '../../domain/api/payouts';
import {
  registrationRoutes,
  type RegistrationFilter,
  type RegistrationPage,
} from '../../domain/api/registrations';
import {baseApi, defineMutation, defineQuery, type CacheTag} from './baseApi';

const ORDER_CHANGE_TAGS: CacheTag[] = ['Order', 'Ticket', 'Event', 'Payment'];

export const registrationApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listRegistrations: build.infiniteQuery<
      RegistrationPage,
      RegistrationFilter & {eventId: string},
      string | null
    >({
      query: ({queryArg: {eventId, ...filter}, pageParam}) => ({
        route: registrationRoutes.listRegistrations,
        params: {id: eventId},
        query: {...filter, cursor: pageParam},
      }),
      infiniteQueryOptions: {initialPageParam: null, getNextPageParam: page => page.nextCursor},
      providesTags: ['Order'],
    }),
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
