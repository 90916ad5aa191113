import {authSessionSchema} from '../../domain/api/accounts';
import {storeAuthSession} from '../../src/store/authThunks';
import {keyValueStore} from '../../src/store/keyValueStore';
import {RecordStorage} from '../../src/store/recordStorage';
import {browserSecureStorage} from './services/device';

/** Stores the test login in the URL's `authSession` parameter where the app restores its session from. */
export async function installAuthSession(): Promise<void> {
  const authSessionJson = new URLSearchParams(location.search).get('authSession');
  if (authSessionJson) {
    const authSession = authSessionSchema.parse(JSON.parse(authSessionJson));
    await storeAuthSession(authSession, browserSecureStorage, new RecordStorage(keyValueStore, 'device'));
    history.replaceState(null, '', location.href.replace(/&authSession=[^&#]*/, ''));
  }
}
