import {receiptRoutes} from '../../domain/api/receipts';
import {baseApi, defineQuery} from './baseApi';
import {useStoredResponse} from './useStoredResponse';

const receiptApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listReceipts: defineQuery(build, receiptRoutes.listReceipts, {tags: ['Payment'], isStored: true}),
    getReceipt: defineQuery(build, receiptRoutes.getReceipt, {tags: ['Payment'], isStored: true}),
  }),
});

const PENDING_POLLING_INTERVAL_MS = 3000;

export function useReceipts() {
  return useStoredResponse(receiptRoutes.listReceipts, {}, receiptApi.useListReceiptsQuery());
}

/** Polls while the processor has not decided the payment. */
export function useReceipt(paymentId: string) {
  const request = {params: {id: paymentId}};
  const isPending = receiptApi.endpoints.getReceipt.useQueryState(request).data?.status === 'processing';
  const query = receiptApi.useGetReceiptQuery(request, {
    pollingInterval: isPending ? PENDING_POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
  return useStoredResponse(receiptRoutes.getReceipt, request, query);
}
