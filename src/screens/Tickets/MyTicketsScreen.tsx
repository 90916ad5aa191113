import Ticket from 'lucide-react-native/icons/ticket';
import {memo, useCallback, useMemo, useState} from 'react';
import {useOrders} from '../../api/orders';
import {useTickets} from '../../api/tickets';
import {ItemList} from '../../components/ItemList';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {EmptyState} from '../../components/StateViews';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useAppNavigation} from '../../navigation/types';
import {NotificationBell} from '../Notifications/NotificationBell';
import {TicketListCard} from './TicketListCard';
import {
  buildTicketListItems,
  flattenTicketList,
  type TicketListItem,
  type TicketPeriod,
} from './ticketListItems';

const PERIOD_OPTIONS = [
  {value: 'upcoming', label: 'Upcoming'},
  {value: 'past', label: 'Past'},
] as const;
/** Three cards fill a phone's screen. */
const LIST_OVERRIDE_PROPS = {initialDrawBatchSize: 3};

function EmptyTicketList({period, hasAnyTicket}: {period: TicketPeriod; hasAnyTicket: boolean}) {
  const navigation = useAppNavigation();
  return period === 'past' ? (
    <EmptyState icon={Ticket} title="No past events" message="Tickets move here once their event is over." />
  ) : (
    <EmptyState
      icon={Ticket}
      title={hasAnyTicket ? 'Nothing coming up' : 'No tickets yet'}
      message={
        hasAnyTicket
          ? 'Your earlier tickets, surveys and certificates are under Past.'
          : 'Register for an event and your ticket is kept here, ready even without a signal.'
      }
      action={{label: 'Find an event', onPress: () => navigation.navigate('Home', {screen: 'Discover'})}}
    />
  );
}

interface TicketListProps {
  items: TicketListItem[];
  period: TicketPeriod;
  hasAnyTicket: boolean;
  onPeriodChange(period: TicketPeriod): void;
  onRefresh(): unknown;
}

const TicketList = memo(({items, period, hasAnyTicket, onPeriodChange, onRefresh}: TicketListProps) => (
  <ItemList
    data={items}
    overrideProps={LIST_OVERRIDE_PROPS}
    keyExtractor={item => item.key}
    renderItem={({item}) => <TicketListCard item={item} />}
    ListHeaderComponent={
      <SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={onPeriodChange} />
    }
    ListEmptyComponent={<EmptyTicketList period={period} hasAnyTicket={hasAnyTicket} />}
    onRefresh={onRefresh}
  />
));

export function MyTicketsScreen() {
  const ticketsQuery = useTickets();
  const ordersQuery = useOrders();
  const currentTimeMs = useCurrentTime();
  const [period, setPeriod] = useState<TicketPeriod>('upcoming');
  const tickets = useMemo(
    () => ticketsQuery.data && flattenTicketList(ticketsQuery.data),
    [ticketsQuery.data],
  );
  const items = useMemo(
    () => buildTicketListItems(tickets ?? [], ordersQuery.data?.items ?? [], period, currentTimeMs),
    [tickets, ordersQuery.data, period, currentTimeMs],
  );
  const [refetchTickets, refetchOrders] = [ticketsQuery.refetch, ordersQuery.refetch];
  const refreshTickets = useCallback(
    () => Promise.all([refetchTickets(), refetchOrders()]),
    [refetchTickets, refetchOrders],
  );
  return (
    <Screen variant="tab" title="My Tickets" layout="fill" headerRight={<NotificationBell />}>
      <QueryView query={{...ticketsQuery, data: tickets}}>
        {({length}) => (
          <TicketList
            items={items}
            period={period}
            hasAnyTicket={length > 0}
            onPeriodChange={setPeriod}
            onRefresh={refreshTickets}
          />
        )}
      </QueryView>
    </Screen>
  );
}
