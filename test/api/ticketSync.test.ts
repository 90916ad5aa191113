import {expect, test} from 'vitest';
import {walletRoutes} from '../../domain/api/wallet';
import {downloadFile} from '../../src/api/fileTransfers';
import {ticketApi} from '../../src/api/tickets';
import {fetchTicketsInBackground, reloadStoredTickets} from '../../src/sync/ticketSync';
import {startTestServer} from '../support/apiServer';
import {createSignedInStore} from '../support/appStore';

const {api, url} = await startTestServer();
const {listTickets} = ticketApi.endpoints;

async function createBuyerDevice(services = {}) {
  const buyer = await api.createUser();
  return {buyer, ...(await createSignedInStore(url, buyer, services))};
}

test('reloadStoredTickets shows a suspended app the ticket that fetchTicketsInBackground stored', async () => {
  const {buyer, store, createStore} = await createBuyerDevice();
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
  const {store} = await createBuyerDevice({files: {downloadFile: async () => ({status: 401, bodyText})}});
  await expect(
    store.dispatch(downloadFile(walletRoutes.getTicketPass, {}, 'ticket.pkpass')),
  ).rejects.toMatchObject({code: isKept ? 'network' : 'unauthenticated'});
  expect(store.getState().auth.authSession !== null).toBe(isKept);
});
