import {requestConfirmation} from '../../components/confirmation';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {openLinkPath} from '../../navigation/linkRequests';
import {getCurrentUserStorage} from '../../store/authThunks';
import {useAppDispatch} from '../../store/hooks';
import {signOut} from '../../store/signOut';

/** Signs out after a confirmation. `nextLinkPath` opens after the next sign-in. */
export function useSignOut(nextLinkPath?: string) {
  const dispatch = useAppDispatch();
  return useAsyncAction(async () => {
    const hasUnsentWork = await dispatch(getCurrentUserStorage())?.hasUnsentWork();
    const message = hasUnsentWork
      ? 'Some of your changes haven’t reached the server yet, and signing out deletes them. Connect to the internet first to keep them.'
      : 'Your tickets leave this phone until you sign in again.';
    if (
      await requestConfirmation({title: 'Sign out?', message, confirmLabel: 'Sign out', isDestructive: true})
    ) {
      await dispatch(signOut());
      if (nextLinkPath) {
        openLinkPath(nextLinkPath);
      }
    }
  });
}
