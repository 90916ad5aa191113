import type {PaymentIntent, PaymentStatus} from '../../domain/api/payments';

/** `browser` leaves the app, which Apple requires for donations. */
export type CheckoutPresentation = 'sheet' | 'browser';

export interface CheckoutPresenter {
  /** Shows the processor's card page, and resolves when the user is back, whatever the outcome. */
  presentCheckout(checkoutUrl: string, presentation: CheckoutPresentation): Promise<void>;
}

export interface PaymentGateway {
  createIntent(orderId: string): Promise<PaymentIntent>;
  /** Presents the payment sheet, then returns the status that the processor reported to the server. */
  confirm(intentId: string, presentation?: CheckoutPresentation): Promise<PaymentStatus>;
}
