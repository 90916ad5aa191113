import Trash from 'lucide-react-native/icons/trash';
import {ACCOUNT_DELETION_NOTICE} from '../../../domain/api/accountDeletion';
import {accountApi} from '../../api/accounts';
import {Banner} from '../../components/Banner';
import {requestConfirmation} from '../../components/confirmation';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/StateViews';
import {SubmitButton} from '../../components/SubmitButton';
import {showToast} from '../../components/toast';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {endAuthSession} from '../../store/authThunks';
import {useAppDispatch, useCurrentUser} from '../../store/hooks';

export function DeleteAccountScreen() {
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const blockingReason = accountApi.useCheckAccountDeletionQuery().data?.blockingReason;
  const [deleteAccount] = accountApi.useDeleteAccountMutation();
  const deletion = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete the account of ${user.email ?? user.name}?`,
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAccount().unwrap();
      await dispatch(endAuthSession({hasExpired: false}));
      showToast('Your account is deleted');
    }
  }, 'inline');

  return (
    <Screen
      title="Delete account"
      footer={
        <>
          {blockingReason && !deletion.error && <Banner tone="warning" message={blockingReason} />}
          <SubmitButton
            action={deletion}
            variant="danger"
            label="Delete my account"
            disabled={Boolean(blockingReason)}
          />
        </>
      }>
      <EmptyState icon={Trash} tone="danger" title="Before you go" message={ACCOUNT_DELETION_NOTICE} />
    </Screen>
  );
}
