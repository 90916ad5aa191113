import {findNextQueueItem} from '../../../domain/callForPapers';
import {cfpApi} from '../../api/callForPapers';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/types';
import {formatQueueProgress} from './QueueProgress';
import {ReviewView} from './ReviewForm';

export function ReviewScreen({navigation, route}: ScreenProps<'Review'>) {
  const {eventId, abstractId} = route.params;
  const queue = cfpApi.useGetReviewQueueQuery({params: {id: eventId}}).data?.items;
  const nextItem = findNextQueueItem(queue ?? [], abstractId);
  return (
    <ReviewView
      key={abstractId}
      abstractId={abstractId}
      hasNext={nextItem !== undefined}
      onSaved={() => (nextItem ? navigation.setParams({abstractId: nextItem.id}) : navigation.goBack())}
      renderLayout={(content, footer) => (
        <Screen title="Review" subtitle={queue && formatQueueProgress(queue)} footer={footer}>
          {content}
        </Screen>
      )}
    />
  );
}
