import {useRef} from 'react';
import type {ApiError} from '../api/apiError';
import type {CheckoutPresentation} from '../services/payments';
import {usePaymentGateway} from './usePaymentGateway';

const PAYMENT_ERRORS: Record<'failed' | 'cancelled', ApiError> = {
  failed: {
    status: 402,
    code: 'payment_declined',
    message: 'Payment declined. You haven’t been charged. Try again, or use another card.',
  },
  cancelled: {
    status: 402,
    code: 'payment_cancelled',
    message: 'The card page timed out. You haven’t been charged. Please try again.',
  },
};

/**
 * Returns a function that pays for a purchase by card. It resolves with the payment's ID, for the `Receipt`
 * screen, when the payment succeeded or is pending; with null when the user left the card page; and rejects
 * with an `ApiError` on a decline. While a payment's outcome is unknown, an equal `request` resumes it and does
 * not call `createIntentId` again, so a retry never charges twice.
 */
export function usePurchasePayment<Request>(
  createIntentId: (request: Request) => Promise<string>,
  presentation?: CheckoutPresentation,
): (request: Request) => Promise<string | null> {
  const gateway = usePaymentGateway();
  const undecidedIntentIds = useRef(new Map<string, string>());
  return async request => {
    const requestKey = JSON.stringify(request);
    const intentId = undecidedIntentIds.current.get(requestKey) ?? (await createIntentId(request));
    undecidedIntentIds.current.set(requestKey, intentId);
    const status = await gateway.confirm(intentId, presentation);
    if (status === 'open') {
      return null;
    }
    undecidedIntentIds.current.delete(requestKey);
    if (status === 'failed' || status === 'cancelled') {
      throw PAYMENT_ERRORS[status];
    }
    return intentId;
  };
}
