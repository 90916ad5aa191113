import {useState} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';
import type {User} from '../../domain/api/accounts';
import type {AppDispatch, AppStore, RootState} from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** For screens behind sign-in. While such a screen unmounts after sign-out, it keeps the user it mounted with. */
export function useCurrentUser(): User {
  const currentUser = useAppSelector(state => state.auth.authSession?.user);
  const [initialUser] = useState(currentUser);
  const user = currentUser ?? initialUser;
  if (!user) {
    throw new Error('useCurrentUser was called without an AuthSession');
  }
  return user;
}

export function useIsOffline(): boolean {
  return useAppSelector(state => state.device.isOffline);
}

export function useIsForeground(): boolean {
  return useAppSelector(state => state.device.isForeground);
}
