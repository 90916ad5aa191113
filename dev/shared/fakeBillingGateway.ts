import type {BillingGateway} from '../../src/services/billing';
import {ApiClient} from './apiClient';

/** Buys from the dev server's fake app store, which answers trial, active or expired. */
export function createFakeBillingGateway(serverUrl: string): BillingGateway {
  const client = new ApiClient(serverUrl);
  return {
    isAvailable: true,
    purchaseSubscription: (orgId, productId) => client.post(`/dev/billing/purchases/${orgId}`, {productId}),
    restorePurchase: orgId => client.get(`/dev/billing/purchases/${orgId}`),
  };
}
