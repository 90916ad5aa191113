import type {EmailVerification} from '../../../domain/api/accounts';
import {accountApi} from '../../api/accounts';
import {useAsyncAction, type AsyncAction} from '../../hooks/useAsyncAction';
import {startAuthSession} from '../../store/authThunks';
import {useAppDispatch} from '../../store/hooks';

export function useEmailVerification(): AsyncAction<[EmailVerification]> {
  const dispatch = useAppDispatch();
  const [verifyEmailSignIn] = accountApi.useVerifyEmailSignInMutation();
  return useAsyncAction(
    async body => dispatch(startAuthSession(await verifyEmailSignIn({body}).unwrap())),
    'inline',
  );
}
