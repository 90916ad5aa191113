import {CURRENCIES, type Currency} from './currencies';

export interface Discount {
  percentOff: number | null;
  amountOffCents: number | null;
}

export interface OrderTotal {
  subtotalCents: number;
  discountCents: number;
  totalCents: number;
}

interface PricingInput {
  priceCents: number;
  qty: number;
  currency: Currency;
  discount?: Discount | null;
}

/**
 * A percent discount is rounded half up once per order, and a fixed discount applies once per order.
 * A discounted remainder below the currency's minimum card charge is waived.
 */
export function calculateOrderTotal({priceCents, qty, currency, discount}: PricingInput): OrderTotal {
  const subtotalCents = priceCents * qty;
  if (!discount) {
    return {subtotalCents, discountCents: 0, totalCents: subtotalCents};
  }
  const percentDiscountCents = Math.floor((subtotalCents * (discount.percentOff ?? 0) + 50) / 100);
  const remainderCents = subtotalCents - (discount.amountOffCents ?? percentDiscountCents);
  const totalCents = remainderCents < CURRENCIES[currency].minimumChargeCents ? 0 : remainderCents;
  return {subtotalCents, discountCents: subtotalCents - totalCents, totalCents};
}

/** The share of `balanceCents` for `refundedCount` of `ticketCount` tickets; successive shares sum to it. */
export function calculateRefundShare(
  balanceCents: number,
  ticketCount: number,
  refundedCount: number,
): number {
  const baseShareCents = Math.floor(balanceCents / ticketCount);
  return baseShareCents * refundedCount + Math.min(balanceCents % ticketCount, refundedCount);
}
