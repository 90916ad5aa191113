import type {TicketStatus} from './api/tickets';
import type {OrderStatus} from './orderTransitions';

export const TICKET_STATUS_LABELS: Record<TicketStatus, string> = {
  valid: 'Valid',
  checked_in: 'Checked in',
  void: 'Void',
};

export const ORDER_STATUS_LABELS: Record<OrderStatus, string> = {
  pending_approval: 'Pending approval',
  awaiting_payment: 'Awaiting payment',
  paid: 'Paid',
  confirmed: 'Confirmed',
  rejected: 'Not approved',
  refunded: 'Refunded',
  cancelled: 'Cancelled',
};
