import {expect, test} from 'vitest';
import {walletRoutes} from '../../domain/api/wallet';
import {downloadFile} from '../../src/api/fileTransfers';
import {ticketApi} from '../../src/api/tickets';
import {startAuthSession} from '../../src/store/authThunks';
import {createAppStore} from '../../src/store/store';
import {fetchTicketsInBackground, reloadStoredTickets} from '../../src/sync/ticketSync';
import {startTestServer} from '../support/apiServer';
import {FakePushService} from '../support/FakePushService';
import {createMemoryStorage} from '../support/memoryStorage';

const {api, url} = await startTestServer();
const {listTickets} = ticketApi.endpoints;

async function createSignedInDevice(services = {}) {
  const buyer = await api.createUser();
  const storage = createMemoryStorage();
  const createStore = () =>
    createAppStore(
      {serverUrl: url, push: new FakePushService(), secureStorage: storage, ...services},
      storage,
    );
  const store = createStore();
  await store.dispatch(startAuthSession({token: buyer.token, user: buyer.user}));
  return {buyer, store, createStore};
}

test('reloadStoredTickets shows a suspended app the ticket that fetchTicketsInBackground stored', async () => {
  const {buyer, store, createStore} = await createSignedInDevice();
  const getShownTickets = () => listTickets.select()(store.getState()).data.items;
  await store.dispatch(listTickets.initiate());
  const {tickets} = await api.buyTickets(buyer, (await api.createEvent()).orderInput);
  await createStore().dispatch(fetchTicketsInBackground());
  expect(getShownTickets()).toEqual([]);
  await store.dispatch(reloadStoredTickets());
  expect(getShownTickets()).toMatchObject([{qrToken: tickets[0].qrToken}]);
});

test.each([
  ['', true],
  ['{"error":"login required"}', true],
  ['{"error":{"code":"unauthenticated","message":""}}', false],
])('downloadFile given a 401 with the body %j keeps the AuthSession: %s', async (bodyText, isKept) => {
  const {store} = await createSignedInDevice({files: {downloadFile: async () => ({status: 401, bodyText})}});
  await expect(
    store.dispatch(downloadFile(walletRoutes.getTicketPass, {}, 'ticket.pkpass')),
  ).rejects.toMatchObject({code: isKept ? 'network' : 'unauthenticated'});
  expect(store.getState().auth.authSession !== null).toBe(isKept);
});
