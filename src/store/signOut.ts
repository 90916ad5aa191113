import {accountRoutes} from '../../domain/api/accounts';
import {sendRequest} from '../api/sendRequest';
import {endAuthSession} from './authThunks';
import type {AppThunk} from './dependencies';

/** Signs out on the phone at once, offline too; the token's revocation is not awaited. */
export function signOut(): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(sendRequest({route: accountRoutes.deleteAuthSession})).catch(() => undefined);
    return dispatch(endAuthSession({hasExpired: false}));
  };
}
