import Calendar from 'lucide-react-native/icons/calendar';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Timer from 'lucide-react-native/icons/timer';
import type {Order} from '../../../domain/api/orders';
import {isEventOpen} from '../../../domain/availability';
import {canTransitionOrder, isOrderFulfilled} from '../../../domain/orderTransitions';
import {formatCount} from '../../../domain/text';
import {formatCountdown, formatDateTime} from '../../../domain/time';
import {orderApi, useOwnOrder} from '../../api/orders';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {requestConfirmation} from '../../components/confirmation';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {StatusMessage} from '../../components/StateViews';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {AccountSwitchButton} from '../Profile/AccountSwitchButton';
import {describeOrder} from './describeOrder';
import {OrderFooter} from './OrderFooter';
import {OrderReceipt} from './OrderReceipt';

function ReservationCountdown({expiresAt}: {expiresAt: string}) {
  const remainingMs = Date.parse(expiresAt) - useCurrentTime(1000);
  return (
    <Banner
      tone="warning"
      icon={Timer}
      message={
        remainingMs > 0
          ? `Your place is held for ${formatCountdown(remainingMs)}`
          : 'The time to pay has run out.'
      }
    />
  );
}

function CancelOrderButton({order}: {order: Order}) {
  const [cancelOrder] = orderApi.useCancelOrderMutation();
  const cancellation = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Cancel this registration?',
      message: `You give up ${formatCount(order.qty, 'place')} at ${order.event.title}.`,
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) {
      await cancelOrder({params: {id: order.id}, body: {}}).unwrap();
    }
  });
  return (
    <Button
      variant="dangerText"
      label="Cancel registration"
      isLoading={cancellation.isRunning}
      onPress={cancellation.run}
    />
  );
}

function OrderDetails({order}: {order: Order}) {
  const navigation = useAppNavigation();
  const currentTimeMs = useCurrentTime();
  const {event} = order;
  const isOpen = isEventOpen(event, currentTimeMs);
  return (
    <>
      <StatusMessage {...describeOrder(order, currentTimeMs)} />
      {order.expiresAt && <ReservationCountdown expiresAt={order.expiresAt} />}
      {order.statusNote && (
        <Banner tone="neutral" icon={MessageSquare} message={`From the organizer: ${order.statusNote}`} />
      )}
      <Card variant="outlined">
        <ListRow
          icon={Calendar}
          title={event.title}
          subtitle={formatDateTime(event.startsAt, event.timezone)}
          onPress={() => navigation.navigate('Event', {idOrCode: event.id}, {pop: true})}
        />
      </Card>
      <OrderReceipt order={order} />
      {isOpen && isOrderFulfilled(order.status) && (
        <Button
          variant="secondary"
          label="Add more tickets"
          onPress={() => navigation.navigate('Registration', {eventId: event.id, previousOrderId: order.id})}
        />
      )}
      {isOpen && canTransitionOrder(order.status, 'cancelled') && <CancelOrderButton order={order} />}
    </>
  );
}

export function OrderScreen({route}: ScreenProps<'Order'>) {
  const {orderId, shouldStartPayment} = route.params;
  const query = useOwnOrder(orderId);
  return (
    <QueryView
      query={query}
      screenTitle="Order"
      accessErrorFooter={<AccountSwitchButton linkPath={`orders/${orderId}`} />}>
      {order => (
        <Screen
          title="Order"
          onRefresh={query.refetch}
          footer={<OrderFooter order={order} shouldStartPayment={shouldStartPayment} />}>
          <OrderDetails order={order} />
        </Screen>
      )}
    </QueryView>
  );
}
