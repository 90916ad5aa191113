import type {IncomingHttpHeaders} from 'node:http';
import type {PaymentStatus, RefundStatus} from '../../domain/api/payments';

export interface ProcessorRefund {
  reference: string;
  amountCents: number;
  status: RefundStatus;
  /** True for a dispute that the organization lost. */
  isDispute: boolean;
}

export interface ProcessorPayment {
  status: PaymentStatus;
  /** The amount received once the payment has succeeded, else the amount requested. */
  amountCents: number;
  currency: string;
  checkoutUrl: string | null;
  refunds: ProcessorRefund[];
}

interface ProcessorPaymentRequest {
  paymentId: string;
  accountId: string;
  amountCents: number;
  currency: string;
  description: string;
  sellerName: string;
  returnUrl: string;
  expirySeconds: number;
}

/** The processor did not answer, or answered in a way that a later attempt may not repeat. */
export class ProcessorUnavailableError extends Error {}

/** Creating a payment or refund with an ID that the processor already has returns the existing one. */
export interface PaymentProcessor {
  createAccount(account: {name: string; callbackUrl: string; signingKey: string}): Promise<string>;
  isAccountActive(accountId: string): Promise<boolean>;
  getOnboardingUrl(accountId: string): string;
  createPayment(request: ProcessorPaymentRequest): Promise<ProcessorPayment>;
  findPayment(paymentId: string): Promise<ProcessorPayment | undefined>;
  /** Does nothing when the payment is unknown or can no longer be cancelled. */
  cancelPayment(paymentId: string): Promise<void>;
  createRefund(refund: {paymentId: string; reference: string; amountCents: number}): Promise<RefundStatus>;
  /** Returns undefined when the signature is wrong; `paymentId` is absent for a callback about something else. */
  verifyCallback(
    body: Buffer,
    headers: IncomingHttpHeaders,
    signingKey: string,
  ): {paymentId?: string} | undefined;
}
