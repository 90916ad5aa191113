import type {Quote, QuoteInput} from '../../../domain/api/orders';
import {getRemainingCapacity, getTierAvailability} from '../../../domain/availability';
import {calculateOrderTotal, type OrderTotal} from '../../../domain/pricing';
import type {AppContext} from '../../context';
import {requireFound} from '../../http/errors';
import {consumeRateLimit} from '../../http/rateLimit';
import {CardsUnavailableError} from '../payments/purchases';
import {InvalidPromoCodeError, RegistrationClosedError, SoldOutError} from './errors';
import {findOffer, type Offer} from './queries';

/** Bounds the guessing of codes. */
const PROMO_RATE_LIMIT = {requestCount: 100, windowSeconds: 15 * 60};

export type PricedOffer = Offer & OrderTotal;

/** Prices `input`, or throws the reason why it cannot be ordered. The order's insert checks the limits again. */
export async function loadPricedOffer(
  context: AppContext,
  userId: string,
  input: QuoteInput,
): Promise<PricedOffer> {
  if (input.promoCode) {
    await consumeRateLimit(context, `promo-code ${userId}`, PROMO_RATE_LIMIT);
  }
  const now = context.clock.getCurrentTime();
  const offer = requireFound(await findOffer(context.db, input, now), 'That ticket is no longer offered.');
  const {event, eventInventory, tier, promo} = offer;
  const acceptsCards = offer.hasActivePayoutAccount && context.paymentProcessor !== null;
  const availability = getTierAvailability({...event, ...eventInventory, acceptsCards}, tier, now.getTime());
  if (availability === 'event_closed') {
    throw new RegistrationClosedError();
  }
  if (availability === 'sales_ended') {
    throw new RegistrationClosedError('Sales for this ticket have ended.');
  }
  if (getRemainingCapacity(eventInventory, tier) < input.qty) {
    throw new SoldOutError();
  }
  if (input.promoCode && !promo) {
    throw new InvalidPromoCodeError();
  }
  const total = calculateOrderTotal({
    priceCents: tier.priceCents,
    qty: input.qty,
    currency: event.currency,
    discount: promo,
  });
  if (total.totalCents > 0 && !acceptsCards) {
    throw new CardsUnavailableError();
  }
  return {...offer, ...total};
}

export async function quoteOrder(context: AppContext, userId: string, input: QuoteInput): Promise<Quote> {
  const {subtotalCents, discountCents, totalCents, event, promo} = await loadPricedOffer(
    context,
    userId,
    input,
  );
  return {
    subtotalCents,
    discountCents,
    totalCents,
    currency: event.currency,
    promo: promo && {code: promo.code, percentOff: promo.percentOff, amountOffCents: promo.amountOffCents},
  };
}
