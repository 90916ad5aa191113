import CreditCard from 'lucide-react-native/icons/credit-card';
import QrCode from 'lucide-react-native/icons/qr-code';
import {useEffect, useEffectEvent} from 'react';
import type {Order} from '../../../domain/api/orders';
import {isEventOpen} from '../../../domain/availability';
import {formatMoney} from '../../../domain/money';
import {isOrderFulfilled} from '../../../domain/orderTransitions';
import {Button} from '../../components/Button';
import {SubmitButton} from '../../components/SubmitButton';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {usePaymentGateway} from '../../hooks/usePaymentGateway';
import {useAppNavigation} from '../../navigation/types';

export function OrderFooter({order, shouldStartPayment}: {order: Order; shouldStartPayment?: boolean}) {
  const navigation = useAppNavigation();
  const gateway = usePaymentGateway();
  const currentTimeMs = useCurrentTime();
  const {id: orderId, eventId, status, paymentStatus} = order;
  const isPayable = status === 'awaiting_payment' && paymentStatus !== 'processing';

  const payment = useAsyncAction(
    async () => gateway.confirm((await gateway.createIntent(orderId)).id),
    'inline',
  );
  const startPaymentOnMount = useEffectEvent(() => shouldStartPayment && isPayable && payment.run());
  useEffect(() => {
    startPaymentOnMount();
  }, []);

  if (isPayable) {
    return (
      <SubmitButton
        action={payment}
        icon={CreditCard}
        label={paymentStatus === 'failed' ? 'Retry' : `Pay ${formatMoney(order.totalCents, order.currency)}`}
      />
    );
  }
  if (isOrderFulfilled(status)) {
    return (
      <Button
        icon={QrCode}
        label={order.qty === 1 ? 'View ticket' : 'View tickets'}
        onPress={() =>
          navigation.reset({routes: [{name: 'Home'}, {name: 'Ticket', params: {eventId, orderId}}]})
        }
      />
    );
  }
  if (status === 'cancelled' && paymentStatus !== 'processing' && isEventOpen(order.event, currentTimeMs)) {
    return (
      <Button
        label="Register again"
        onPress={() => navigation.replace('Registration', {eventId, previousOrderId: orderId})}
      />
    );
  }
  return <Button label="Go to My Tickets" onPress={() => navigation.popTo('Home', {screen: 'MyTickets'})} />;
}
