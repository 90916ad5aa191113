import {restoreAuthSession, startAuthSession} from '../../src/store/authThunks';
import {restoreKioskState} from '../../src/store/kioskThunks';
import {createAppStore} from '../../src/store/store';
import {getCheckInSynchronizer} from '../../src/sync/checkIn/checkInThunks';
import {FakePushService} from './FakePushService';

/** The app's real store, queue and HTTP client in Node, over storage and a network that can be made to fail. */
class SimulatedScanner {
  networkMode: 'online' | 'offline' | 'dropsResponses' = 'online';
  storageMode: 'working' | 'full' | 'truncatesWrites' | 'unreadable' = 'working';
  writtenLength = 0;
  readonly storedValues = new Map();
  readonly keychainValues = new Map();
  appStore;

  constructor(
    private readonly serverUrl: string,
    private readonly eventId: string,
  ) {}

  get synchronizer() {
    return this.appStore.dispatch(getCheckInSynchronizer(this.eventId));
  }

  get store() {
    return this.synchronizer.store;
  }

  /** Starts the app afresh on the same storage. The previous instance can no longer write or receive anything. */
  async restartApp() {
    const {storedValues, keychainValues} = this;
    const assertAvailable = isAvailable => {
      if (!isAvailable || this.appStore !== appStore) {
        throw new Error(`simulated failure: networkMode=${this.networkMode} storageMode=${this.storageMode}`);
      }
    };
    const secureStorage = {
      getItem: async key => keychainValues.get(key) ?? null,
      setItem: async (key, value) => keychainValues.set(key, value),
      removeItem: async key => keychainValues.delete(key),
    };
    const appStore = createAppStore(
      {serverUrl: this.serverUrl, secureStorage, push: new FakePushService()},
      {
        getItem: async key => storedValues.get(key) ?? null,
        getMany: async keys => Object.fromEntries(keys.map(key => [key, storedValues.get(key) ?? null])),
        getAllKeys: async () => {
          assertAvailable(this.storageMode !== 'unreadable');
          return [...storedValues.keys()];
        },
        setMany: async entries => {
          assertAvailable(this.storageMode !== 'full');
          for (const [key, value] of Object.entries(entries)) {
            this.writtenLength += value.length;
            storedValues.set(key, this.storageMode === 'truncatesWrites' ? value.slice(0, -5) : value);
          }
        },
        removeMany: async keys => {
          assertAvailable(true);
          keys.forEach(key => storedValues.delete(key));
        },
      },
    );
    this.appStore = appStore;
    appStore.dispatch((_dispatch, _getState, {httpClient}) => {
      httpClient.interceptors.request.use(
        request => assertAvailable(this.networkMode !== 'offline') ?? request,
      );
      httpClient.interceptors.response.use(
        response => assertAvailable(this.networkMode === 'online') ?? response,
      );
    });
    await appStore.dispatch(restoreAuthSession());
    await appStore.dispatch(restoreKioskState());
    if (appStore.getState().auth.authSession) {
      await this.store.loadRecords();
    }
  }

  signIn({token, user}) {
    return this.appStore.dispatch(startAuthSession({token, user}));
  }

  syncCheckIns() {
    return this.synchronizer.syncCheckIns();
  }

  scanCode(text) {
    return this.store.scanCode(text, 'scan');
  }
}

/** Returns a scanner on which `staff` is signed in and the event's tickets are downloaded. */
export async function startScanner({event, staff}) {
  const scanner = new SimulatedScanner(staff.serverUrl, event.id);
  await scanner.restartApp();
  await scanner.signIn(staff);
  await scanner.syncCheckIns();
  return scanner;
}
