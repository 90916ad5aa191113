import type {Broadcast} from '../../../domain/api/broadcasts';
import type {EventDetail} from '../../../domain/api/events';
import {formatCount} from '../../../domain/text';
import {broadcastApi} from '../../api/broadcasts';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {requestConfirmation} from '../../components/confirmation';
import {Sheet} from '../../components/Sheet';
import {showToast} from '../../components/toast';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useAppNavigation} from '../../navigation/types';
import {BroadcastCard} from './BroadcastCard';
import {CHANNELS} from './broadcastText';
import {MessagePreview} from './MessagePreview';

interface BroadcastSheetProps {
  event: EventDetail;
  broadcast: Broadcast;
  onClose(): void;
}

function BroadcastActions({broadcast, onClose}: BroadcastSheetProps) {
  const navigation = useAppNavigation();
  const {id, eventId, status, failedCount} = broadcast;
  const [cancelBroadcast] = broadcastApi.useCancelBroadcastMutation();
  const [deleteBroadcast] = broadcastApi.useDeleteBroadcastMutation();
  const [retryBroadcast] = broadcastApi.useRetryBroadcastMutation();

  const retry = useAsyncAction(() => retryBroadcast({params: {id}}).unwrap());
  const cancellation = useAsyncAction(async () => {
    await cancelBroadcast({params: {id}}).unwrap();
    onClose();
    showToast('Cancelled, and kept as a draft');
  });
  const deletion = useAsyncAction(async () => {
    if (
      await requestConfirmation({title: 'Delete this draft?', confirmLabel: 'Delete', isDestructive: true})
    ) {
      await deleteBroadcast({params: {id}}).unwrap();
      onClose();
      showToast('Draft deleted');
    }
  });
  const openEditor = (broadcastId?: string) => {
    onClose();
    navigation.navigate('BroadcastEditor', {
      eventId,
      broadcastId,
      initialFields: broadcastId ? broadcast : {...broadcast, sendAt: null},
    });
  };

  return status === 'draft' || status === 'scheduled' ? (
    <>
      <Button label={status === 'draft' ? 'Edit and send' : 'Edit'} onPress={() => openEditor(id)} />
      {status === 'draft' ? (
        <Button variant="dangerText" label="Delete draft" onPress={deletion.run} />
      ) : (
        <Button
          variant="dangerText"
          label="Cancel broadcast"
          isLoading={cancellation.isRunning}
          onPress={cancellation.run}
        />
      )}
    </>
  ) : (
    <>
      {failedCount > 0 && (
        <Button
          label={`Retry ${formatCount(failedCount, 'failed message')}`}
          isLoading={retry.isRunning}
          onPress={retry.run}
        />
      )}
      <Button variant="secondary" label="Copy to a new broadcast" onPress={openEditor} />
    </>
  );
}

export function BroadcastSheet(props: BroadcastSheetProps) {
  const {event, broadcast, onClose} = props;
  return (
    <Sheet title="Broadcast" onClose={onClose} footer={<BroadcastActions {...props} />}>
      <BroadcastCard event={event} broadcast={broadcast} />
      {broadcast.skippedCount > 0 && (
        <AppText variant="detail" color="textMuted">
          {CHANNELS[broadcast.channel].skipReason}
        </AppText>
      )}
      <MessagePreview event={event} content={broadcast} />
    </Sheet>
  );
}
