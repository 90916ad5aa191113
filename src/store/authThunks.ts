import type {AuthSession, User} from '../../domain/api/accounts';
import type {SecureStorage} from '../services/device';
import {clearAuthSession, setAuthSession, setUser} from './authSlice';
import type {AppThunk} from './dependencies';
import {SERVER_TIME_OFFSET_RECORD, updateDeviceState} from './deviceSlice';
import {KIOSK_KEY} from './kioskSlice';
import type {RecordFormat, RecordStorage} from './recordStorage';

const TOKEN_KEY = 'org.turnout.auth-token';
const USER_RECORD: RecordFormat<User> = {name: 'user', kind: 'cache', version: 1};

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
    const removals = [
      // A token without the kiosk entry would restore an unlocked app.
      services.secureStorage.removeItem(TOKEN_KEY).then(() => services.secureStorage.removeItem(KIOSK_KEY)),
      services.push.clear(),
      deviceStorage.removeRecord(USER_RECORD),
      userStorage.removeRecordsOfKind('cache'),
      ...(hasExpired ? [] : [userStorage.removeRecordsOfKind('queue')]),
    ];
    // A failure is thrown only after every removal has settled, so that none overlaps the next sign-in.
    await Promise.all(removals.map(removal => removal.catch(() => undefined)));
    await Promise.all(removals);
    await deviceStorage.removeRecord(PENDING_SIGN_OUT_RECORD);
  };
}

/** Completes a sign-out that was interrupted or failed, and resolves with whether there was one. */
function resumeSignOut(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, {deviceStorage}) => {
    const pendingSignOut = await deviceStorage.readRecord(PENDING_SIGN_OUT_RECORD);
    if (pendingSignOut) {
      await dispatch(completeSignOut(pendingSignOut)).catch(console.warn);
    }
    return Boolean(pendingSignOut);
  };
}

/** Reads only the phone. The keychain outlives an uninstall on iOS, so the stored user is required too. */
export function restoreAuthSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services, deviceStorage}) => {
    const [wasSigningOut, token, user, serverTimeOffsetMs = 0] = await Promise.all([
      dispatch(resumeSignOut()),
      services.secureStorage.getItem(TOKEN_KEY),
      deviceStorage.readRecord(USER_RECORD),
      deviceStorage.readRecord(SERVER_TIME_OFFSET_RECORD),
    ]).catch(() => []);
    dispatch(updateDeviceState({serverTimeOffsetMs}));
    dispatch(setAuthSession(token && user && !wasSigningOut ? {token, user} : null));
  };
}

/** Writes what `restoreAuthSession` reads. A pending sign-out is dropped, since it would end this AuthSession. */
export async function storeAuthSession(
  {token, user}: AuthSession,
  secureStorage: SecureStorage,
  deviceStorage: RecordStorage,
): Promise<void> {
  await deviceStorage.removeRecord(PENDING_SIGN_OUT_RECORD);
  await secureStorage.setItem(TOKEN_KEY, token);
  await deviceStorage.writeRecord(USER_RECORD, user);
}

export function startAuthSession(authSession: AuthSession): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services, deviceStorage}) => {
    await dispatch(resumeSignOut());
    await storeAuthSession(authSession, services.secureStorage, deviceStorage);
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
