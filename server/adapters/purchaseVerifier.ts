import type {SubscriptionStatus} from '../../domain/api/plans';

export interface VerifiedPurchase {
  /** The account identifier that the app attached to the purchase. */
  orgId: string;
  productId: string;
  status: SubscriptionStatus;
  /** The end of the current trial or billing period. */
  expiresAt: string;
}

/** Asks an app store's server about a subscription. */
export interface PurchaseVerifier {
  /** Returns null for a token that the store does not know, and rejects when the store cannot be reached. */
  verifyPurchase(purchaseToken: string): Promise<VerifiedPurchase | null>;
}
