import {useEffect, useRef, useState} from 'react';
import type {Order} from '../../domain/api/orders';
import {isEventOpen} from '../../domain/availability';
import {isOrderOpen} from '../../domain/orderTransitions';
import {baseApi} from '../api/baseApi';
import {eventApi} from '../api/events';
import {useOrders} from '../api/orders';
import {useServerConfig} from '../api/serverConfig';
import {ticketApi, useTickets} from '../api/tickets';
import {useCurrentTime} from '../hooks/useCurrentTime';
import {useUpcomingEventIds} from '../hooks/useUpcomingEventIds';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {subscribeInSequence} from './subscribeInSequence';

const IDLE_POLLING_INTERVAL_MS = 60_000;

const selectTicketQuery = ticketApi.endpoints.listTickets.select();

function getOrderPollingInterval(orders: readonly Order[], currentTimeMs: number): number {
  const upcomingOrders = orders.filter(order => isEventOpen(order.event, currentTimeMs));
  if (upcomingOrders.some(order => order.paymentStatus === 'processing')) {
    return 3000;
  }
  return upcomingOrders.some(order => isOrderOpen(order.status)) ? 5000 : IDLE_POLLING_INTERVAL_MS;
}

/** Stores each ticket, and its event, as soon as it is issued, whichever screen is open. */
export function useTicketSync(): void {
  const dispatch = useAppDispatch();
  const [pollingInterval, setPollingInterval] = useState(IDLE_POLLING_INTERVAL_MS);
  const orders = useOrders(pollingInterval).data?.items;
  const currentTimeMs = useCurrentTime();
  const eventIds = useUpcomingEventIds();
  const hasReachedServer = useAppSelector(state => selectTicketQuery(state).data !== undefined);
  const previousOrderStates = useRef<string>(undefined);
  useTickets({pollingInterval: IDLE_POLLING_INTERVAL_MS});
  useServerConfig();

  useEffect(() => {
    setPollingInterval(getOrderPollingInterval(orders ?? [], currentTimeMs));
  }, [orders, currentTimeMs]);

  useEffect(() => {
    const orderStates = orders?.map(order => order.status + order.refunds.length).join();
    if (previousOrderStates.current !== undefined && previousOrderStates.current !== orderStates) {
      dispatch(baseApi.util.invalidateTags(['Ticket', 'Event']));
    }
    previousOrderStates.current = orderStates;
  }, [dispatch, orders]);

  useEffect(() => {
    return subscribeInSequence(hasReachedServer ? eventIds : [], idOrCode =>
      dispatch(eventApi.endpoints.getEvent.initiate({params: {idOrCode}})),
    );
  }, [dispatch, eventIds, hasReachedServer]);
}
