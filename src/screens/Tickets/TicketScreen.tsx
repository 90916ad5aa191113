import {useIsFocused} from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Receipt from 'lucide-react-native/icons/receipt';
import TicketIcon from 'lucide-react-native/icons/ticket';
import TicketPlus from 'lucide-react-native/icons/ticket-plus';
import {useEffect, useState} from 'react';
import type {Ticket} from '../../../domain/api/tickets';
import {isEventOpen} from '../../../domain/availability';
import {useTickets} from '../../api/tickets';
import {IconButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {MenuSheet} from '../../components/Sheet';
import {EmptyState} from '../../components/StateViews';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {useServices} from '../../services/context';
import {useAppSelector} from '../../store/hooks';
import {selectEventTickets} from './ticketListItems';
import {TicketPager} from './TicketPager';

/** Keeps the display bright and awake while the screen is in front, so that a scanner can read it. */
function useScannableDisplay(): void {
  const {display} = useServices();
  const isForeground = useAppSelector(state => state.device.isForeground);
  const isVisible = useIsFocused() && isForeground;
  useEffect(() => (isVisible ? display.maximizeBrightness() : undefined), [display, isVisible]);
  useEffect(() => (isVisible ? display.preventSleep() : undefined), [display, isVisible]);
}

interface TicketContentProps {
  tickets: Ticket[];
  storedTickets: readonly Ticket[];
  initialOrderId?: string;
}

function TicketContent({tickets, storedTickets, initialOrderId}: TicketContentProps) {
  const navigation = useAppNavigation();
  const currentTimeMs = useCurrentTime();
  const [requestedIndex, setRequestedIndex] = useState(() =>
    tickets.findIndex(({orderId}) => orderId === initialOrderId),
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  useScannableDisplay();

  const pageIndex = Math.max(0, Math.min(requestedIndex, tickets.length - 1));
  const ticket = tickets[pageIndex];
  if (!ticket) {
    return (
      <Screen title="Ticket">
        <EmptyState
          icon={TicketIcon}
          title="No ticket here"
          message="You don’t hold a ticket for this event."
        />
      </Screen>
    );
  }

  const {event, eventId, orderId} = ticket;
  return (
    <Screen
      variant="ticket"
      title={tickets.length > 1 ? `Ticket ${pageIndex + 1} of ${tickets.length}` : 'Ticket'}
      hasOfflineNotice={false}
      headerRight={<IconButton icon={Ellipsis} label="Ticket options" onPress={() => setIsMenuOpen(true)} />}>
      <TicketPager
        tickets={tickets}
        storedTickets={storedTickets}
        pageIndex={pageIndex}
        onPageChange={setRequestedIndex}
      />
      <Card variant="outlined">
        <ListRow
          icon={Calendar}
          title="Event details"
          subtitle={event.venue}
          onPress={() => navigation.navigate('Event', {idOrCode: eventId}, {pop: true})}
        />
      </Card>
      {isMenuOpen && (
        <MenuSheet
          title="Ticket options"
          onClose={() => setIsMenuOpen(false)}
          items={[
            isEventOpen(event, currentTimeMs) && {
              icon: TicketPlus,
              title: 'Add more tickets',
              onPress: () => navigation.navigate('Registration', {eventId, previousOrderId: orderId}),
            },
            ticket.isHeldByBuyer && {
              icon: Receipt,
              title: 'Order and receipt',
              onPress: () => navigation.navigate('Order', {orderId}),
            },
          ]}
        />
      )}
    </Screen>
  );
}

export function TicketScreen({route}: ScreenProps<'Ticket'>) {
  const {eventId, orderId} = route.params;
  const query = useTickets();
  const tickets = query.data && selectEventTickets(query.data.items, eventId);
  // The stored list predates a ticket that was issued a moment ago.
  const hasRequestedTicket = tickets?.some(ticket => !orderId || ticket.orderId === orderId);
  const isAwaitingTicket = tickets?.length === 0 && (query.isFetching || Boolean(query.error));
  return (
    <QueryView query={{...query, data: isAwaitingTicket ? undefined : tickets}} screenTitle="Ticket">
      {eventTickets => (
        <TicketContent
          key={String(hasRequestedTicket)}
          tickets={eventTickets}
          storedTickets={query.storedData?.items ?? []}
          initialOrderId={orderId}
        />
      )}
    </QueryView>
  );
}
