import {orderApi} from '../api/orders';
import {ticketApi} from '../api/tickets';
import {clearAuthSession} from '../store/authSlice';
import {getCurrentUserStorage, restoreAuthSession} from '../store/authThunks';
import type {AppDispatch, AppStore} from '../store/store';
import {fetchInbox} from './inboxSync';
import {refreshSessionReminders} from './sessionReminders';

const REFETCH_OPTIONS = {subscribe: false, forceRefetch: true};

let attachedDispatch: AppDispatch | undefined;
/** The stores of running fetches that started while no app was attached. */
const headlessStores = new Set<AppStore>();

/** Makes background fetches update the running app's store, so that it never resumes with older data than is stored. */
export function attachBackgroundFetch(dispatch: AppDispatch): () => void {
  attachedDispatch = dispatch;
  // A headless store cannot observe the app's sign-out, and stores no response without an AuthSession.
  headlessStores.forEach(store => store.dispatch(clearAuthSession({hasExpired: false})));
  return () => {
    if (attachedDispatch === dispatch) {
      attachedDispatch = undefined;
    }
  };
}

async function fetchUpdates(dispatch: AppDispatch): Promise<void> {
  const steps = [
    () =>
      Promise.all([
        dispatch(ticketApi.endpoints.listTickets.initiate(undefined, REFETCH_OPTIONS)),
        dispatch(orderApi.endpoints.listOrders.initiate(undefined, REFETCH_OPTIONS)),
      ]),
    () => dispatch(fetchInbox()),
    () => dispatch(refreshSessionReminders()),
  ];
  for (const runStep of steps) {
    if (dispatch(getCurrentUserStorage())) {
      await runStep();
    }
  }
}

/** Stores new tickets, displays new notifications and renews reminders. Calls `createStore` when no app is attached. */
export async function runBackgroundFetch(createStore: () => AppStore): Promise<void> {
  if (attachedDispatch) {
    return fetchUpdates(attachedDispatch);
  }
  const store = createStore();
  await store.dispatch(restoreAuthSession());
  headlessStores.add(store);
  // The app can attach while the AuthSession is being read.
  await fetchUpdates(attachedDispatch ?? store.dispatch).finally(() => headlessStores.delete(store));
}
