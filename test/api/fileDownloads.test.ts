import {expect, test} from 'vitest';
import {walletRoutes} from '../../domain/api/wallet';
import {downloadFile} from '../../src/api/fileTransfers';
import {startTestServer} from '../support/apiServer';
import {createSignedInStore} from '../support/appStore';

const {api, url} = await startTestServer();

test.each([
  ['', true],
  ['{"error":"login required"}', true],
  ['{"error":{"code":"unauthenticated","message":""}}', false],
])('downloadFile given a 401 with the body %j keeps the AuthSession: %s', async (bodyText, isKept) => {
  const {store} = await createSignedInStore(url, await api.createUser(), {
    files: {downloadFile: async () => ({status: 401, bodyText})},
  });
  await expect(
    store.dispatch(downloadFile(walletRoutes.getTicketPass, {}, 'ticket.pkpass')),
  ).rejects.toMatchObject({code: isKept ? 'network' : 'unauthenticated'});
  expect(store.getState().auth.authSession !== null).toBe(isKept);
});
