import {setImmediate as waitForNextTask} from 'node:timers/promises';
import {expect, test, vi} from 'vitest';
import {STORED_RESPONSE_RECORD} from '../../src/api/baseApi';
import {endAuthSession, restoreAuthSession, startAuthSession} from '../../src/store/authThunks';
import {KIOSK_KEY} from '../../src/store/kioskSlice';
import {saveLocalRecord} from '../../src/store/localRecordsSlice';
import {LEAD_QUEUE_RECORD} from '../../src/sync/leadQueue';
import {createSignedInStore} from '../support/appStore';
import {suppressWarnings} from '../support/suppressWarnings';

const AUTH_SESSION = {token: 'token-1', user: {id: 'user-1'}};
const QUEUE_KEY = 'user-1/queue/leads/';

/** A signed-in phone with a stored ticket list, an unsent lead, a kiosk entry and a displayed notification. */
async function createScenario() {
  const {store, storage, push, createStore} = await createSignedInStore('http://127.0.0.1', AUTH_SESSION);
  await store.dispatch(saveLocalRecord(STORED_RESPONSE_RECORD, {items: ['ticket']}, '/tickets'));
  await store.dispatch(saveLocalRecord(LEAD_QUEUE_RECORD, ['lead']));
  await storage.setItem(KIOSK_KEY, '{}');
  await push.display({id: 'notification-1'});
  const relaunchApp = async () => {
    const nextStore = createStore();
    await nextStore.dispatch(restoreAuthSession());
    return nextStore.getState().auth;
  };
  return {store, storage, push, relaunchApp, listKeys: storage.getAllKeys};
}

test.each([
  {hasExpired: false, expectedKeys: []},
  {hasExpired: true, expectedKeys: [QUEUE_KEY]},
])(
  'the next launch completes a sign-out that was interrupted at any removal: hasExpired=$hasExpired',
  async ({hasExpired, expectedKeys}) => {
    let isInterrupted = true;
    for (let removalLimit = 0; isInterrupted; removalLimit++) {
      const {store, storage, push, relaunchApp, listKeys} = await createScenario();
      let removalCount = 0;
      const limitCalls = (target, methodName) => {
        const method = target[methodName].bind(target);
        vi.spyOn(target, methodName).mockImplementation(argument =>
          removalCount++ < removalLimit ? method(argument) : new Promise(() => undefined),
        );
      };
      limitCalls(storage, 'removeItem');
      limitCalls(storage, 'removeMany');
      limitCalls(push, 'clear');
      store.dispatch(endAuthSession({hasExpired}));
      await waitForNextTask();
      isInterrupted = removalCount > removalLimit;
      vi.restoreAllMocks();

      expect((await relaunchApp()).authSession).toBeNull();
      expect(await listKeys()).toEqual(expectedKeys);
      expect(push.displayedNotifications).toEqual([]);
    }
  },
);

test('endAuthSession removes every record while the store rejects writes', async () => {
  const {store, storage, listKeys} = await createScenario();
  suppressWarnings();
  vi.spyOn(storage, 'setMany').mockRejectedValue(new Error('store is full'));
  await store.dispatch(endAuthSession({hasExpired: false}));
  expect(await listKeys()).toEqual([]);
});

test('a failed sign-out removes neither the next AuthSession nor its queue at launch', async () => {
  const {store, push, relaunchApp, listKeys} = await createScenario();
  suppressWarnings();
  vi.spyOn(push, 'clear').mockRejectedValue(new Error('clear failed'));
  await expect(store.dispatch(endAuthSession({hasExpired: false}))).rejects.toThrow('clear failed');
  await store.dispatch(startAuthSession(AUTH_SESSION));
  await store.dispatch(saveLocalRecord(LEAD_QUEUE_RECORD, ['next lead']));

  expect((await relaunchApp()).authSession).toEqual(AUTH_SESSION);
  expect(await listKeys()).toContain(QUEUE_KEY);
});

test('the next sign-in removes the records that a failed sign-out left', async () => {
  const {store, storage, listKeys} = await createScenario();
  const removalSpy = vi.spyOn(storage, 'removeMany').mockRejectedValue(new Error('store is locked'));
  await expect(store.dispatch(endAuthSession({hasExpired: false}))).rejects.toThrow('store is locked');
  removalSpy.mockRestore();
  await store.dispatch(startAuthSession({token: 'token-2', user: {id: 'user-2'}}));
  expect((await listKeys()).filter(key => key.startsWith('user-1'))).toEqual([]);
});
