import CircleCheck from 'lucide-react-native/icons/circle-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReviewQueueItem} from '../../../domain/api/reviews';
import {needsReview} from '../../../domain/callForPapers';
import type {ChipProps} from '../../components/Chip';

export function getReviewChip(review: ReviewQueueItem['review']): ChipProps {
  if (!review) {
    return {label: 'To review', tone: 'info'};
  }
  if (needsReview({review})) {
    return {
      label: review.hasAbstractChanged ? 'Edited since this review' : 'Rubric changed',
      tone: 'warning',
      icon: RefreshCw,
    };
  }
  return {label: `Scored ${review.total}`, tone: 'success', icon: CircleCheck};
}
