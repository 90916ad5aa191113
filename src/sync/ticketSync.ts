import {ticketRoutes, type TicketList} from '../../domain/api/tickets';
import {STORED_RESPONSE_RECORD} from '../api/baseApi';
import {orderApi} from '../api/orders';
import {ticketApi} from '../api/tickets';
import {getCurrentUserStorage, restoreAuthSession} from '../store/authThunks';
import type {AppThunk} from '../store/dependencies';
import {getLocalRecordKey, localRecordsSlice} from '../store/localRecordsSlice';
import type {RootState} from '../store/store';

const TICKET_LIST_PATH = ticketRoutes.listTickets.path;

/** Stores the tickets that were issued while the app was closed. Runs in a background fetch, on a new store. */
export function fetchTicketsInBackground(): AppThunk<Promise<void>, RootState> {
  return async (dispatch, getState) => {
    await dispatch(restoreAuthSession());
    if (getState().auth.authSession) {
      await Promise.all([
        dispatch(ticketApi.endpoints.listTickets.initiate()),
        dispatch(orderApi.endpoints.listOrders.initiate()),
      ]);
    }
  };
}

/** Shows the ticket list that a background fetch stored while this store's app was suspended. */
export function reloadStoredTickets(): AppThunk<Promise<void>, RootState> {
  return async (dispatch, getState) => {
    const key = getLocalRecordKey(STORED_RESPONSE_RECORD, TICKET_LIST_PATH);
    const knownList = getState().localRecords[key];
    const storedList =
      knownList &&
      (await dispatch(getCurrentUserStorage())?.readRecord(STORED_RESPONSE_RECORD, TICKET_LIST_PATH));
    // A response or a sign-out during the read replaces `knownList`, and takes precedence.
    const isKnownListCurrent = getState().localRecords[key] === knownList;
    if (storedList && isKnownListCurrent && JSON.stringify(storedList) !== JSON.stringify(knownList)) {
      dispatch(localRecordsSlice.actions.setValue({key, value: storedList}));
      dispatch(ticketApi.util.updateQueryData('listTickets', undefined, () => storedList as TicketList));
    }
  };
}
