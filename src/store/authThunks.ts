import type {AuthSession, User} from '../../domain/api/accounts';
import {clearAuthSession, setAuthSession, setUser} from './authSlice';
import type {AppThunk} from './dependencies';
import {SERVER_TIME_OFFSET_RECORD, updateDeviceState} from './deviceSlice';
import type {RecordFormat, RecordStorage} from './recordStorage';

export const TOKEN_KEY = 'org.turnout.auth-token';
export const USER_RECORD: RecordFormat<User> = {name: 'user', kind: 'cache', version: 1};

/** Reads only the phone. The keychain outlives an uninstall on iOS, so the stored user is required too. */
export function restoreAuthSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services, deviceStorage}) => {
    const [token, user, serverTimeOffsetMs = 0] = await Promise.all([
      services.secureStorage.getItem(TOKEN_KEY),
      deviceStorage.readRecord(USER_RECORD),
      deviceStorage.readRecord(SERVER_TIME_OFFSET_RECORD),
    ]).catch(() => []);
    dispatch(updateDeviceState({serverTimeOffsetMs}));
    dispatch(setAuthSession(token && user ? {token, user} : null));
  };
}

export function startAuthSession(authSession: AuthSession): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services, deviceStorage}) => {
    await services.secureStorage.setItem(TOKEN_KEY, authSession.token);
    await deviceStorage.writeRecord(USER_RECORD, authSession.user);
    dispatch(setAuthSession(authSession));
  };
}

export function saveUser(user: User): AppThunk<Promise<void>> {
  return async (dispatch, getState, {deviceStorage}) => {
    if (getState().auth.authSession?.user.id === user.id) {
      dispatch(setUser(user));
      await deviceStorage.writeRecord(USER_RECORD, user);
    }
  };
}

/** Clears the user's caches. Unsent queues stay for their next sign-in when the session `hasExpired`. */
export function endAuthSession({hasExpired}: {hasExpired: boolean}): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services, deviceStorage, getUserStorage}) => {
    const {authSession} = getState().auth;
    if (!authSession) {
      return;
    }
    const userStorage = getUserStorage(authSession.user.id);
    dispatch(clearAuthSession({hasExpired}));
    await Promise.all([
      services.secureStorage.removeItem(TOKEN_KEY),
      services.push.clear(),
      deviceStorage.removeRecord(USER_RECORD),
      userStorage.removeRecordsOfKind('cache'),
      hasExpired || userStorage.removeRecordsOfKind('queue'),
    ]);
  };
}

/** Returns undefined when nobody is signed in. */
export function getCurrentUserStorage(): AppThunk<RecordStorage | undefined> {
  return (_dispatch, getState, {getUserStorage}) => {
    const {authSession} = getState().auth;
    return authSession ? getUserStorage(authSession.user.id) : undefined;
  };
}
