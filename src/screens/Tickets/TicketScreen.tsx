import {useIsFocused} from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Receipt from 'lucide-react-native/icons/receipt';
import TicketIcon from 'lucide-react-native/icons/ticket';
import TicketPlus from 'lucide-react-native/icons/ticket-plus';
import {useEffect, useState} from 'react';
import {isHeldTicket, type ListedTicket, type Ticket} from '../../../domain/api/tickets';
import {isEventOpen} from '../../../domain/availability';
import {useTickets} from '../../api/tickets';
import {IconButton} from '../../components/Button';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {MenuSheet} from '../../components/Sheet';
import {EmptyState} from '../../components/StateViews';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useHasPainted} from '../../hooks/useHasPainted';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {useServices} from '../../services/context';
import {useIsForeground} from '../../store/hooks';
import {LeadSharingCard} from '../Leads/LeadSharingCard';
import {SurveyLinkCard} from '../Survey/SurveyLinkCard';
import {HeldTicketActions} from './HeldTicketActions';
import {TicketEventLinks} from './TicketEventLinks';
import {flattenTicketList, selectEventTickets} from './ticketListItems';
import {TicketPager} from './TicketPager';
import {TransferredTicketActions} from './transfers/TransferredTicketActions';
import {useCheckInPolling} from './useCheckInPolling';

/** Keeps the display bright and awake while a QR code is in front, so that a scanner can read it. */
function useScannableDisplay(hasQrCode: boolean): void {
  const {display} = useServices();
  const isForeground = useIsForeground();
  const isVisible = useIsFocused() && isForeground && hasQrCode;
  useEffect(() => (isVisible ? display.maximizeBrightness() : undefined), [display, isVisible]);
  useEffect(() => (isVisible ? display.preventSleep() : undefined), [display, isVisible]);
}

function TicketMenu({ticket, onClose}: {ticket: ListedTicket; onClose(): void}) {
  const navigation = useAppNavigation();
  const currentTimeMs = useCurrentTime();
  const {id: ticketId, event, eventId, orderId} = ticket;
  const isOwnOrder = ticket.isHeldByBuyer || !isHeldTicket(ticket);
  return (
    <MenuSheet
      title="Ticket options"
      onClose={onClose}
      items={[
        {
          icon: Calendar,
          title: 'Event page',
          onPress: () => navigation.navigate('Event', {idOrCode: eventId}, {pop: true}),
        },
        ticket.status === 'valid' && {
          icon: Pencil,
          title: 'Edit name',
          onPress: () => navigation.navigate('TicketHolderName', {ticketId}),
        },
        isEventOpen(event, currentTimeMs) && {
          icon: TicketPlus,
          title: 'Add more tickets',
          onPress: () =>
            navigation.navigate('Registration', {eventId, previousOrderId: isOwnOrder ? orderId : undefined}),
        },
        isOwnOrder && {
          icon: Receipt,
          title: 'Order and receipt',
          onPress: () => navigation.navigate('Order', {orderId}),
        },
      ]}
    />
  );
}

interface TicketContentProps {
  tickets: ListedTicket[];
  storedTickets: readonly Ticket[];
  initialOrderId?: string;
  /** While false, only what a scan needs is rendered. */
  hasPainted: boolean;
  onRefresh(): unknown;
}

function TicketContent({tickets, storedTickets, initialOrderId, hasPainted, onRefresh}: TicketContentProps) {
  const [selectedTicketId, setSelectedTicketId] = useState(
    () => (tickets.find(({orderId}) => orderId === initialOrderId) ?? tickets[0])?.id,
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const pageIndex = Math.max(
    0,
    tickets.findIndex(({id}) => id === selectedTicketId),
  );
  const ticket = tickets[pageIndex];
  useScannableDisplay(ticket !== undefined && isHeldTicket(ticket) && ticket.status !== 'void');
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

  return (
    <Screen
      variant="ticket"
      title={tickets.length > 1 ? `Ticket ${pageIndex + 1} of ${tickets.length}` : 'Ticket'}
      hasOfflineNotice={false}
      onRefresh={onRefresh}
      headerRight={
        hasPainted && (
          <IconButton icon={Ellipsis} label="Ticket options" onPress={() => setIsMenuOpen(true)} />
        )
      }>
      {tickets.filter(isHeldTicket).some(({status}) => status !== 'void') && (
        <SurveyLinkCard event={ticket.event} />
      )}
      <TicketPager
        // A transfer reorders the pages, and the pager scrolls to `pageIndex` when it mounts.
        key={tickets.map(({id}) => id).join()}
        tickets={tickets}
        storedTickets={storedTickets}
        pageIndex={pageIndex}
        hasPainted={hasPainted}
        onPageChange={index => setSelectedTicketId((tickets[index] ?? ticket).id)}
      />
      {hasPainted && (
        <>
          {isHeldTicket(ticket) ? (
            <HeldTicketActions ticket={ticket} heldTickets={tickets.filter(isHeldTicket)} />
          ) : (
            <TransferredTicketActions ticket={ticket} />
          )}
          {isHeldTicket(ticket) && <LeadSharingCard eventId={ticket.eventId} />}
          <TicketEventLinks event={ticket.event} />
        </>
      )}
      {isMenuOpen && <TicketMenu ticket={ticket} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}

export function TicketScreen({route}: ScreenProps<'Ticket'>) {
  const {eventId, orderId} = route.params;
  // The first frame shows the stored QR code; the refetch follows it.
  const hasPainted = useHasPainted();
  const query = useTickets({pollingInterval: useCheckInPolling(eventId), skip: !hasPainted});
  const isFetching = query.isFetching || !hasPainted;
  const tickets = query.data && selectEventTickets(flattenTicketList(query.data), eventId);
  // The stored list predates a ticket that was issued a moment ago.
  const hasRequestedTicket = tickets?.some(ticket => !orderId || ticket.orderId === orderId);
  const isAwaitingTicket = tickets?.length === 0 && (isFetching || Boolean(query.error));
  return (
    <QueryView
      query={{...query, isFetching, data: isAwaitingTicket ? undefined : tickets}}
      screenTitle="Ticket">
      {eventTickets => (
        <TicketContent
          key={String(hasRequestedTicket)}
          tickets={eventTickets}
          storedTickets={query.storedData?.items ?? []}
          initialOrderId={orderId}
          hasPainted={hasPainted}
          onRefresh={query.refetch}
        />
      )}
    </QueryView>
  );
}
