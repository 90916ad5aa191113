import {orderApi} from '../api/orders';
import {ticketApi} from '../api/tickets';
import {restoreAuthSession} from '../store/authThunks';
import type {AppDispatch, AppStore} from '../store/store';
import {fetchInbox} from './inboxSync';
import {refreshSessionReminders} from './sessionReminders';

const REFETCH_OPTIONS = {subscribe: false, forceRefetch: true};

let attachedDispatch: AppDispatch | undefined;

/** Makes background fetches update the running app's store, so that it never resumes with older data than is stored. */
export function attachBackgroundFetch(dispatch: AppDispatch): () => void {
  attachedDispatch = dispatch;
  return () => {
    if (attachedDispatch === dispatch) {
      attachedDispatch = undefined;
    }
  };
}

async function fetchUpdates(dispatch: AppDispatch): Promise<void> {
  await Promise.all([
    dispatch(ticketApi.endpoints.listTickets.initiate(undefined, REFETCH_OPTIONS)),
    dispatch(orderApi.endpoints.listOrders.initiate(undefined, REFETCH_OPTIONS)),
  ]);
  await dispatch(fetchInbox());
  await dispatch(refreshSessionReminders());
}

/** Stores new tickets, displays new notifications and renews reminders. Calls `createStore` when no app is attached. */
export async function runBackgroundFetch(createStore: () => AppStore): Promise<void> {
  if (attachedDispatch) {
    return fetchUpdates(attachedDispatch);
  }
  const store = createStore();
  await store.dispatch(restoreAuthSession());
  if (store.getState().auth.authSession) {
    await fetchUpdates(store.dispatch);
  }
}
