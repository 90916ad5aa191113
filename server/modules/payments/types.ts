import type {User} from '../../../domain/api/accounts';
import type {PaymentMethod, PaymentPurpose, PaymentStatus} from '../../../domain/api/payments';
import type {Currency} from '../../../domain/currencies';

/** `id` is null for a payer without an account. */
export type Payer = Pick<User, 'name' | 'email'> & {id: string | null};

/** What is being paid for, by whom and to whom. */
export interface Purchase {
  purpose: PaymentPurpose;
  purchaseId: string;
  orgId: string;
  eventId: string;
  userId: string | null;
  payerName: string;
  payerEmail: string | null;
  description: string;
  amountCents: number;
  /** Fair value of what the payer receives; null when the organizer gave none. */
  goodsValueCents: number | null;
  currency: Currency;
}

export interface PaymentRecord extends Purchase {
  id: string;
  method: PaymentMethod;
  status: PaymentStatus;
  isFulfilled: boolean;
  checkoutUrl: string | null;
  expiresAt: string | null;
  succeededAt: string | null;
  createdAt: string;
}

/** Both functions run in the transaction that records the change, with the purchase locked. */
export interface PaymentHandler<Transaction> {
  /** Delivers what a succeeded card payment bought. An `HttpError` undoes its writes and refunds the payment. */
  fulfillPurchase(transaction: Transaction, payment: PaymentRecord): Promise<void>;
  /** Withdraws it after a refund or lost dispute that started at the processor took the whole amount. */
  revokePurchase(transaction: Transaction, payment: PaymentRecord): Promise<void>;
  /** The screen that shows the purchase to its payer. */
  getLinkPath(payment: PaymentRecord): string;
}

export type PaymentHandlers<Transaction> = Partial<Record<PaymentPurpose, PaymentHandler<Transaction>>>;
