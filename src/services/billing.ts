import type {SubscriptionStatus} from '../../domain/api/plans';

export interface StorePurchase {
  /** What the store told the app. The server ignores it and verifies `purchaseToken` itself. */
  status: SubscriptionStatus;
  purchaseToken: string;
}

/** An app store's subscription billing. A purchase carries `orgId` as its account identifier. */
export interface BillingGateway {
  isAvailable: boolean;
  /** Presents the store's purchase sheet. Returns null when the user cancels. */
  purchaseSubscription(orgId: string, productId: string): Promise<StorePurchase | null>;
  /** Returns the store account's latest purchase for the organization, if it has one. */
  restorePurchase(orgId: string): Promise<StorePurchase | null>;
}

/** For a build without a billing library, whose plans the operator activates. */
export const unavailableBillingGateway: BillingGateway = {
  isAvailable: false,
  purchaseSubscription: () => Promise.reject(new Error('store billing is unavailable: isAvailable=false')),
  restorePurchase: async () => null,
};
