import type {ReviewQueueItem} from '../../../domain/api/reviews';
import {colors} from '../../../domain/brand/colors';
import {needsReview} from '../../../domain/callForPapers';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';

function countReviewed(queue: readonly ReviewQueueItem[]): number {
  return queue.length - queue.filter(needsReview).length;
}

export function formatQueueProgress(queue: readonly ReviewQueueItem[]): string {
  return `${countReviewed(queue)} of ${queue.length} reviewed`;
}

export function QueueProgress({queue}: {queue: readonly ReviewQueueItem[]}) {
  return (
    <Card variant="accent">
      <AppText variant="title">{formatQueueProgress(queue)}</AppText>
      <ProgressBar
        label="Reviews done"
        fraction={countReviewed(queue) / queue.length}
        trackColor={colors.background}
      />
      <AppText variant="detail" color="textMuted">
        {queue.some(needsReview)
          ? 'You see no authors and nobody else’s scores.'
          : 'All done, thank you. You can change a review until its decision is sent.'}
      </AppText>
    </Card>
  );
}
