import {orderRoutes, type Order} from '../../domain/api/orders';
import {createNotFoundError} from './apiError';
import {baseApi, defineMutation, defineQuery} from './baseApi';
import {useStoredResponse, type QueryState} from './useStoredResponse';

const ORDER_NOT_FOUND_ERROR = createNotFoundError(
  'We couldn’t find that order in your account. You may have ordered with another email.',
);

export const orderApi = baseApi.injectEndpoints({
  endpoints: build => ({
    quoteOrder: defineQuery(build, orderRoutes.quoteOrder),
    createOrder: defineMutation(build, orderRoutes.createOrder, ['Order', 'Ticket', 'Event']),
    listOrders: defineQuery(build, orderRoutes.listOrders, {tags: ['Order'], isStored: true}),
    cancelOrder: defineMutation(build, orderRoutes.cancelOrder, ['Order', 'Ticket', 'Event', 'Payment']),
  }),
});

export function useOrders(pollingInterval = 0) {
  return useStoredResponse(
    orderRoutes.listOrders,
    {},
    orderApi.useListOrdersQuery(undefined, {pollingInterval, skipPollingIfUnfocused: true}),
  );
}

/** Reads one order from the stored and polled list of the user's orders. */
export function useOwnOrder(orderId: string): QueryState<Order> {
  const query = useOrders();
  const order = query.data?.items.find(({id}) => id === orderId);
  return {...query, data: order, error: query.error ?? (order ? undefined : ORDER_NOT_FOUND_ERROR)};
}
