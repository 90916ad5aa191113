import {authSessionSchema} from '../../domain/api/accounts';
import {TOKEN_KEY, USER_RECORD} from '../../src/store/authThunks';
import {keyValueStore} from '../../src/store/keyValueStore';
import {RecordStorage} from '../../src/store/recordStorage';
import {browserSecureStorage} from './services/device';

/** Stores the test login in the URL's `authSession` parameter where the app restores its session from. */
export async function installAuthSession(): Promise<void> {
  const authSessionJson = new URLSearchParams(location.search).get('authSession');
  if (authSessionJson) {
    const {token, user} = authSessionSchema.parse(JSON.parse(authSessionJson));
    await browserSecureStorage.setItem(TOKEN_KEY, token);
    await new RecordStorage(keyValueStore, 'device').writeRecord(USER_RECORD, user);
    history.replaceState(null, '', location.href.replace(/&authSession=[^&#]*/, ''));
  }
}
