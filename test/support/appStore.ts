import {startAuthSession} from '../../src/store/authThunks';
import {createAppStore} from '../../src/store/store';
import {FakePushService} from './FakePushService';
import {createMemoryStorage} from './memoryStorage';

/** The app's store, signed in as a result of `api.createUser`. `createStore` opens another on the same storage. */
export async function createSignedInStore(serverUrl, {token, user}, services = {}) {
  const storage = createMemoryStorage();
  const push = new FakePushService();
  const createStore = () => createAppStore({serverUrl, push, secureStorage: storage, ...services}, storage);
  const store = createStore();
  await store.dispatch(startAuthSession({token, user}));
  return {push, storage, store, createStore};
}
