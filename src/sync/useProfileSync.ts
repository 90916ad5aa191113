import {useEffect} from 'react';
import {accountApi} from '../api/accounts';
import {saveUser} from '../store/authThunks';
import {useAppDispatch} from '../store/hooks';

/** Picks up profile changes made on another device. */
export function useProfileSync(): void {
  const dispatch = useAppDispatch();
  const {data: user} = accountApi.useGetProfileQuery();
  useEffect(() => {
    if (user) {
      dispatch(saveUser(user)).catch(console.warn);
    }
  }, [dispatch, user]);
}
