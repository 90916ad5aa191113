import type {RankedAbstract} from '../../../domain/api/decisions';
import {formatCount, joinDetails} from '../../../domain/text';

export function describeReviewStatistics({
  reviewCount,
  spread,
}: Pick<RankedAbstract, 'reviewCount' | 'spread'>): string {
  return joinDetails(
    reviewCount === 0 ? 'No reviews yet' : formatCount(reviewCount, 'review'),
    reviewCount > 1 && `spread ${spread}`,
  );
}
