import QrCode from 'lucide-react-native/icons/qr-code';
import type {ReactNode} from 'react';
import type {EventDetail} from '../../../domain/api/events';
import {getTierAvailability, isEventOpen, type TierAvailability} from '../../../domain/availability';
import {isOrderFulfilled, isOrderOpen} from '../../../domain/orderTransitions';
import {useOrders} from '../../api/orders';
import {Button} from '../../components/Button';
import {Row} from '../../components/Layout';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useAppNavigation} from '../../navigation/types';

function getUnavailableLabel(availabilities: TierAvailability[]): string {
  if (availabilities.length === 0 || availabilities.includes('cards_unavailable')) {
    return 'Tickets aren’t on sale yet';
  }
  return availabilities.includes('sold_out') ? 'Sold out' : 'Sales have ended';
}

/** The user's next step for the event, or null when there is none. */
export function useEventFooter(event: EventDetail): ReactNode {
  const navigation = useAppNavigation();
  const currentTimeMs = useCurrentTime();
  const orders = useOrders().data?.items.filter(order => order.eventId === event.id) ?? [];
  const openOrder = orders.find(order => isOrderOpen(order.status));
  const availabilities = event.tiers.map(tier => getTierAvailability(event, tier, currentTimeMs));
  const canRegister = availabilities.includes('available');
  const openRegistration = () =>
    navigation.navigate('Registration', {
      eventId: event.id,
      previousOrderId: orders.find(order => isOrderFulfilled(order.status))?.id,
    });

  if (openOrder || event.viewerHoldsTicket) {
    return (
      <Row>
        {canRegister && <Button variant="secondary" label="More tickets" onPress={openRegistration} />}
        {openOrder ? (
          <Button
            grow
            label={openOrder.status === 'awaiting_payment' ? 'Finish paying' : 'View request'}
            onPress={() => navigation.navigate('Order', {orderId: openOrder.id})}
          />
        ) : (
          <Button
            grow
            icon={QrCode}
            label="View ticket"
            onPress={() => navigation.navigate('Ticket', {eventId: event.id}, {pop: true})}
          />
        )}
      </Row>
    );
  }
  return isEventOpen(event, currentTimeMs) ? (
    <Button
      label={canRegister ? 'Register' : getUnavailableLabel(availabilities)}
      disabled={!canRegister}
      onPress={openRegistration}
    />
  ) : null;
}
