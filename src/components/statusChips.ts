import Ban from 'lucide-react-native/icons/ban';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {EventDetail} from '../../domain/api/events';
import type {Order} from '../../domain/api/orders';
import type {TicketStatus} from '../../domain/api/tickets';
import type {TicketTier} from '../../domain/api/tiers';
import {
  getRemainingCapacity,
  getTierAvailability,
  hasInitialCapacity,
  type TierAvailability,
} from '../../domain/availability';
import {ORDER_STATUS_LABELS, TICKET_STATUS_LABELS} from '../../domain/statusLabels';
import type {ChipProps} from './Chip';

const LOW_AVAILABILITY_COUNT = 10;

export const TICKET_STATUS_CHIPS: Record<TicketStatus, ChipProps> = {
  valid: {label: TICKET_STATUS_LABELS.valid, tone: 'success', icon: CircleCheck},
  checked_in: {label: TICKET_STATUS_LABELS.checked_in, tone: 'info', icon: CheckCheck},
  void: {label: TICKET_STATUS_LABELS.void, tone: 'danger', icon: Ban},
};

export const ORDER_STATUS_CHIPS: Record<Order['status'], Required<ChipProps>> = {
  pending_approval: {label: ORDER_STATUS_LABELS.pending_approval, tone: 'info', icon: Hourglass},
  awaiting_payment: {label: ORDER_STATUS_LABELS.awaiting_payment, tone: 'warning', icon: Clock},
  paid: {label: ORDER_STATUS_LABELS.paid, tone: 'success', icon: CircleCheck},
  confirmed: {label: ORDER_STATUS_LABELS.confirmed, tone: 'success', icon: CircleCheck},
  rejected: {label: ORDER_STATUS_LABELS.rejected, tone: 'danger', icon: Ban},
  refunded: {label: ORDER_STATUS_LABELS.refunded, tone: 'neutral', icon: Undo2},
  cancelled: {label: ORDER_STATUS_LABELS.cancelled, tone: 'neutral', icon: Ban},
};

export const PARTIAL_REFUND_CHIP: Required<ChipProps> = {
  ...ORDER_STATUS_CHIPS.paid,
  label: 'Partly refunded',
};

export const FAILED_REFUND_CHIP: ChipProps = {label: 'Refund failed', tone: 'danger'};

export function getOrderChip({
  status,
  paymentStatus,
  cancellationReason,
  refunds = [],
}: Pick<Order, 'status' | 'cancellationReason'> &
  Partial<Pick<Order, 'paymentStatus' | 'refunds'>>): Required<ChipProps> {
  if (status === 'paid' && refunds.length > 0) {
    return PARTIAL_REFUND_CHIP;
  }
  if (paymentStatus === 'processing' && status === 'awaiting_payment') {
    return {label: 'Payment pending', tone: 'info', icon: Hourglass};
  }
  return cancellationReason === 'expired'
    ? {label: 'Expired', tone: 'neutral', icon: Clock}
    : ORDER_STATUS_CHIPS[status];
}

const UNAVAILABLE_TIER_CHIPS: Partial<Record<TierAvailability, ChipProps>> = {
  sold_out: {label: 'Sold out', tone: 'danger'},
  sales_ended: {label: 'Sales ended'},
  cards_unavailable: {label: 'Not on sale yet'},
};

export function getTierChip(
  event: EventDetail,
  tier: TicketTier,
  currentTimeMs: number,
): ChipProps | undefined {
  const availability = getTierAvailability(event, tier, currentTimeMs);
  const remainingCount = getRemainingCapacity(event, tier);
  if (availability !== 'available' || remainingCount > LOW_AVAILABILITY_COUNT) {
    return UNAVAILABLE_TIER_CHIPS[availability];
  }
  return hasInitialCapacity(event, tier)
    ? {label: `${remainingCount} available`}
    : {label: `Only ${remainingCount} left`, tone: 'warning'};
}
