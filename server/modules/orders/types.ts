import type {Order} from '../../../domain/api/orders';

type DerivedOrderField =
  | 'event'
  | 'tierName'
  | 'promoCode'
  | 'paymentIntentId'
  | 'paymentStatus'
  | 'paymentMethod'
  | 'paidAt'
  | 'refunds';

/** A row of `orders`. */
export interface OrderRow extends Omit<Order, DerivedOrderField> {
  source: 'online' | 'manual';
  seatCount: number;
  unitGoodsValueCents: number | null;
}

/** An order with the columns that the API does not expose. */
export type OrderRecord = Order & OrderRow;

/** Who changes an order, null for the system, and the reason that the buyer is given. */
export interface OrderDecision {
  actorId: string | null;
  note?: string;
}
