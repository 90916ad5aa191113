import type {AuthSession, User} from '../../domain/api/accounts';
import {clearAuthSession, setAuthSession, setUser} from './authSlice';
import type {AppThunk} from './dependencies';
import {SERVER_TIME_OFFSET_RECORD, updateDeviceState} from './deviceSlice';
import type {RecordFormat, RecordStorage} from './recordStorage';

export const TOKEN_KEY = 'org.turnout.auth-token';
export const USER_RECORD: RecordFormat<User> = {name: 'user', kind: 'cache', version: 1};

interface PendingSignOut {
  userId: string;
  hasExpired: boolean;
}

/** Stored for the duration of a sign-out, so that the next launch completes one that was interrupted. */
const PENDING_SIGN_OUT_RECORD: RecordFormat<PendingSignOut> = {
  name: 'pendingSignOut',
  kind: 'cache',
  version: 1,
};

function completeSignOut({userId, hasExpired}: PendingSignOut): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {services, deviceStorage, getUserStorage}) => {
    const userStorage = getUserStorage(userId);
    await Promise.all([
      services.secureStorage.removeItem(TOKEN_KEY),
      services.push.clear(),
      deviceStorage.removeRecord(USER_RECORD),
      userStorage.removeRecordsOfKind('cache'),
      hasExpired || userStorage.removeRecordsOfKind('queue'),
    ]);
    await deviceStorage.removeRecord(PENDING_SIGN_OUT_RECORD);
  };
}

/** Reads only the phone. The keychain outlives an uninstall on iOS, so the stored user is required too. */
export function restoreAuthSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services, deviceStorage}) => {
    const [token, user, pendingSignOut, serverTimeOffsetMs = 0] = await Promise.all([
      services.secureStorage.getItem(TOKEN_KEY),
      deviceStorage.readRecord(USER_RECORD),
      deviceStorage.readRecord(PENDING_SIGN_OUT_RECORD),
      deviceStorage.readRecord(SERVER_TIME_OFFSET_RECORD),
    ]).catch(() => []);
    if (pendingSignOut) {
      await dispatch(completeSignOut(pendingSignOut)).catch(console.warn);
    }
    dispatch(updateDeviceState({serverTimeOffsetMs}));
    dispatch(setAuthSession(token && user && !pendingSignOut ? {token, user} : null));
  };
}

export function startAuthSession(authSession: AuthSession): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services, deviceStorage}) => {
    await deviceStorage.removeRecord(PENDING_SIGN_OUT_RECORD);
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
  return async (dispatch, getState, {deviceStorage}) => {
    const {authSession} = getState().auth;
    if (!authSession) {
      return;
    }
    const pendingSignOut = {userId: authSession.user.id, hasExpired};
    dispatch(clearAuthSession({hasExpired}));
    // A full store rejects this write, but still permits the removals.
    await deviceStorage.writeRecord(PENDING_SIGN_OUT_RECORD, pendingSignOut).catch(console.warn);
    await dispatch(completeSignOut(pendingSignOut));
  };
}

/** Returns undefined when nobody is signed in. */
export function getCurrentUserStorage(): AppThunk<RecordStorage | undefined> {
  return (_dispatch, getState, {getUserStorage}) => {
    const {authSession} = getState().auth;
    return authSession ? getUserStorage(authSession.user.id) : undefined;
  };
}
