export const ORDER_STATUSES = [
  'pending_approval',
  'awaiting_payment',
  'paid',
  'confirmed',
  'rejected',
  'refunded',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const RESERVATION_SECONDS = 15 * 60;
export const APPROVED_RESERVATION_SECONDS = 72 * 60 * 60;

const ORDER_TRANSITIONS: Record<OrderStatus, readonly OrderStatus[]> = {
  pending_approval: ['awaiting_payment', 'confirmed', 'rejected', 'cancelled'],
  awaiting_payment: ['paid', 'cancelled'],
  paid: ['refunded'],
  confirmed: ['cancelled'],
  rejected: [],
  refunded: [],
  // A payment can succeed after its reservation expired.
  cancelled: ['paid'],
};

export function canTransitionOrder(from: OrderStatus, to: OrderStatus): boolean {
  return ORDER_TRANSITIONS[from].includes(to);
}

/** An open order reserves capacity but has no tickets yet. */
export function isOrderOpen(status: OrderStatus): boolean {
  return status === 'pending_approval' || status === 'awaiting_payment';
}

export function isOrderFulfilled(status: OrderStatus): boolean {
  return status === 'paid' || status === 'confirmed';
}

export function getApprovedOrderStatus(totalCents: number): OrderStatus {
  return totalCents === 0 ? 'confirmed' : 'awaiting_payment';
}
