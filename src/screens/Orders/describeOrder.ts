import CreditCard from 'lucide-react-native/icons/credit-card';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type {Order} from '../../../domain/api/orders';
import {hasEventEnded} from '../../../domain/availability';
import type {StatusMessageProps} from '../../components/StateViews';
import {getOrderChip} from '../../components/statusChips';

type OrderDescription = Partial<StatusMessageProps> & {title: string; message: string};

function describeUnpaidOrder({paymentStatus}: Order): OrderDescription {
  if (paymentStatus === 'processing') {
    return {
      title: 'Payment pending',
      message: 'Your bank is still confirming it. You can close the app: your ticket arrives by itself.',
    };
  }
  if (paymentStatus === 'failed') {
    return {
      icon: CreditCard,
      tone: 'danger',
      title: 'Payment declined',
      message: 'You haven’t been charged. Try again, or use another card.',
    };
  }
  return {title: 'Awaiting payment', message: 'Pay by card to finish your registration.'};
}

function describeStatus(order: Order, currentTimeMs: number): OrderDescription {
  const {organizationName, endsAt} = order.event;
  switch (order.status) {
    case 'pending_approval':
      return {
        title: 'Pending approval',
        message: `${organizationName} will review your request. We’ll email you their decision.`,
      };
    case 'awaiting_payment':
      return describeUnpaidOrder(order);
    case 'paid':
    case 'confirmed':
      return !hasEventEnded({endsAt}, currentTimeMs)
        ? {
            icon: PartyPopper,
            title: 'You’re going!',
            message: `Your ${order.qty === 1 ? 'ticket is' : 'tickets are'} in My Tickets and in your email.`,
          }
        : {title: 'Thanks for registering', message: 'This event has ended.'};
    case 'rejected':
      return {
        title: 'Not approved',
        message: `${organizationName} couldn’t offer you a place. You haven’t been charged.`,
      };
    case 'refunded':
      return {
        title: 'Refunded',
        message: 'This registration is no longer valid. A card refund can take 5 to 10 days to arrive.',
      };
    case 'cancelled':
      if (order.cancellationReason !== 'expired') {
        return {title: 'Cancelled', message: 'This registration was cancelled.'};
      }
      return {
        title: 'Reservation expired',
        message:
          order.paymentStatus === 'processing'
            ? 'Your bank hasn’t confirmed the payment yet. If it does, you get your ticket, or a refund when no place is left.'
            : 'The payment didn’t arrive in time, so your place was released.',
      };
  }
}

export function describeOrder(order: Order, currentTimeMs: number): StatusMessageProps {
  const {icon, tone} = getOrderChip(order);
  return {icon, tone, ...describeStatus(order, currentTimeMs)};
}
