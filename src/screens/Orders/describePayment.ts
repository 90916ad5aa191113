import CreditCard from 'lucide-react-native/icons/credit-card';
import Gavel from 'lucide-react-native/icons/gavel';
import Handshake from 'lucide-react-native/icons/handshake';
import Heart from 'lucide-react-native/icons/heart';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ReceiptIcon from 'lucide-react-native/icons/receipt';
import Tickets from 'lucide-react-native/icons/tickets';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {Receipt} from '../../../domain/api/receipts';
import {formatShortMoney} from '../../../domain/money';
import {calculateNetCents} from '../../../domain/receipts';
import type {StatusMessageProps} from '../../components/StateViews';

function describePurchase(receipt: Receipt): StatusMessageProps {
  const {organizationName, title} = receipt.event;
  const amountText = formatShortMoney(receipt.amountCents, receipt.currency);
  switch (receipt.purpose) {
    case 'donation':
      return {
        icon: Heart,
        title: 'Thank you!',
        message:
          receipt.thankYouMessage ?? `Your ${amountText} gift means a great deal to ${organizationName}.`,
      };
    case 'auction':
      return {
        icon: Gavel,
        title: 'It’s yours!',
        message: `Show this receipt to ${organizationName} to collect your item.`,
      };
    case 'raffle':
      return {
        icon: Tickets,
        title: 'Good luck!',
        message: 'Your ticket numbers and the result of the draw are on the raffle page.',
      };
    case 'sponsorship':
      return {icon: Handshake, title: 'Thank you!', message: `Your sponsorship helps make ${title} happen.`};
    case 'order':
      return {icon: ReceiptIcon, title: 'Paid', message: `${organizationName} received your ${amountText}.`};
  }
}

export function describePayment(receipt: Receipt): StatusMessageProps {
  if (receipt.status === 'processing') {
    return {
      icon: Hourglass,
      tone: 'info',
      title: 'Payment pending',
      message: 'Your bank is still confirming it. You can close the app: we’ll email your receipt.',
    };
  }
  if (receipt.status !== 'succeeded') {
    return {
      icon: CreditCard,
      tone: 'danger',
      title: receipt.status === 'failed' ? 'Payment declined' : 'Not paid',
      message: 'You haven’t been charged. Go back to try again.',
    };
  }
  if (calculateNetCents(receipt) > 0) {
    return describePurchase(receipt);
  }
  const cause = receipt.isFulfilled
    ? 'This payment was refunded.'
    : 'Your payment arrived when the purchase could no longer be completed.';
  return {
    icon: Undo2,
    tone: 'neutral',
    title: 'Refunded',
    message: receipt.method === 'card' ? `${cause} A card refund can take 5 to 10 days to arrive.` : cause,
  };
}
