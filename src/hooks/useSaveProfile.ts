import type {ProfileUpdate} from '../../domain/api/accounts';
import {accountApi} from '../api/accounts';
import {saveUser} from '../store/authThunks';
import {useAppDispatch} from '../store/hooks';

export function useSaveProfile(): (changes: ProfileUpdate) => Promise<void> {
  const dispatch = useAppDispatch();
  const [updateProfile] = accountApi.useUpdateProfileMutation();
  return async body => dispatch(saveUser(await updateProfile({body}).unwrap()));
}
