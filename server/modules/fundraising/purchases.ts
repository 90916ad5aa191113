import type {EventSummary} from '../../../domain/api/events';
import type {PaymentIntent} from '../../../domain/api/payments';
import {addSeconds} from '../../../domain/time';
import type {AppContext, Transaction} from '../../context';
import {ConflictError} from '../../http/errors';
import {startCardPayment} from '../payments/checkout';
import {CardsUnavailableError} from '../payments/purchases';
import type {Purchase} from '../payments/types';

const CHECKOUT_TIMEOUT_SECONDS = 30 * 60;

export function assertEventPublished({status}: Pick<EventSummary, 'status'>): void {
  if (status !== 'published') {
    throw new ConflictError(
      'event_not_published',
      status === 'draft' ? 'This event isn’t published yet.' : 'This event was cancelled.',
    );
  }
}

export function assertCardsAccepted(event: Pick<EventSummary, 'status'> & {acceptsCards: boolean}): void {
  assertEventPublished(event);
  if (!event.acceptsCards) {
    throw new CardsUnavailableError();
  }
}

/** `startCardPayment` for a purchase that reserves nothing, and so has no deadline of its own. */
export function startContributionPayment(
  context: AppContext,
  purchaseId: string,
  loadPurchase: (transaction: Transaction) => Purchase | Promise<Purchase>,
): Promise<PaymentIntent> {
  return startCardPayment(context, purchaseId, async transaction => ({
    ...(await loadPurchase(transaction)),
    expiresAt: addSeconds(transaction.clock.getCurrentTime(), CHECKOUT_TIMEOUT_SECONDS),
  }));
}
