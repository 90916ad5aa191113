import type {Order} from './api/orders';
import type {Currency} from './currencies';
import {formatMoney, formatPrice, formatShortMoney} from './money';
import type {Discount} from './pricing';

export type PricedItems = Pick<
  Order,
  'qty' | 'tierName' | 'unitPriceCents' | 'promoCode' | 'discountCents' | 'currency'
>;

interface PriceLine {
  label: string;
  value: string;
  isDiscount: boolean;
}

/** The lines above an order's total, the same in the form, the receipt screen and the email. */
export function listPriceLines({
  qty,
  tierName,
  unitPriceCents,
  promoCode,
  discountCents,
  currency,
}: PricedItems): PriceLine[] {
  const ticketLine = {
    label: `${qty} × ${tierName}`,
    value: formatPrice(qty * unitPriceCents, currency),
    isDiscount: false,
  };
  const discountLine = {
    label: promoCode ? `Promo ${promoCode}` : 'Discount',
    value: `−${formatMoney(discountCents, currency)}`,
    isDiscount: true,
  };
  return discountCents > 0 ? [ticketLine, discountLine] : [ticketLine];
}

/** "50% off" or "$20 off" */
export function formatDiscount({percentOff, amountOffCents}: Discount, currency: Currency): string {
  return `${amountOffCents === null ? `${percentOff}%` : formatShortMoney(amountOffCents, currency)} off`;
}
