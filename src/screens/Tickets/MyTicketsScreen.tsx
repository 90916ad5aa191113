import Ticket from 'lucide-react-native/icons/ticket';
import {useMemo, useState} from 'react';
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
import {buildTicketListItems, flattenTicketList, type TicketPeriod} from './ticketListItems';

const PERIOD_OPTIONS = [
  {value: 'upcoming', label: 'Upcoming'},
  {value: 'past', label: 'Past'},
] as const;

function EmptyTicketList({period, hasAnyTicket}: {period: TicketPeriod; hasAnyTicket: boolean}) {
  const navigation = useAppNavigation();
  return period === 'past' ? (
    <EmptyState icon={Ticket} title="No past events" message="Tickets move here once their event is over." />
  ) : (
    <EmptyState
      icon={Ticket}
      title={hasAnyTicket ? 'Nothing coming up' : 'No tickets yet'}
      message="Register for an event and your ticket is kept here, ready even without a signal."
      action={{label: 'Find an event', onPress: () => navigation.navigate('Home', {screen: 'Discover'})}}
    />
  );
}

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
  return (
    <Screen variant="tab" title="My Tickets" layout="fill" headerRight={<NotificationBell />}>
      <QueryView query={{...ticketsQuery, data: tickets}}>
        {({length: ticketCount}) => (
          <ItemList
            data={items}
            keyExtractor={item => item.key}
            renderItem={({item}) => <TicketListCard item={item} />}
            ListHeaderComponent={
              <SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
            }
            ListEmptyComponent={<EmptyTicketList period={period} hasAnyTicket={ticketCount > 0} />}
            onRefresh={() => Promise.all([ticketsQuery.refetch(), ordersQuery.refetch()])}
          />
        )}
      </QueryView>
    </Screen>
  );
}
