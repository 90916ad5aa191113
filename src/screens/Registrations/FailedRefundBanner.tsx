import {registrationApi} from '../../api/registrations';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {showToast} from '../../components/toast';
import {useAsyncAction} from '../../hooks/useAsyncAction';

export function FailedRefundBanner({refundId, message}: {refundId: string; message: string}) {
  const [retryRefund] = registrationApi.useRetryRefundMutation();
  const retryAction = useAsyncAction(async () => {
    await retryRefund({params: {id: refundId}}).unwrap();
    showToast('Trying the refund again', {tone: 'info'});
  });
  return (
    <Banner
      tone="danger"
      message={message}
      trailing={
        <Button
          isCompact
          variant="secondary"
          label="Try again"
          isLoading={retryAction.isRunning}
          onPress={retryAction.run}
        />
      }
    />
  );
}
