import type {Abstract, Cfp, Criterion} from './api/callForPapers';
import type {RankedAbstract} from './api/decisions';
import type {Review, ReviewQueueItem} from './api/reviews';
import {sumBy} from './collections';
import type {Instant} from './time';

export const DECISION_LABELS = {undecided: 'Undecided', accepted: 'Accepted', rejected: 'Rejected'} as const;

export function isCfpOpen({deadline, event}: Pick<Cfp, 'deadline' | 'event'>, currentTime: Instant): boolean {
  return event.status !== 'cancelled' && new Date(currentTime) < new Date(deadline);
}

export function isDecided({status}: Pick<Abstract, 'status'>): boolean {
  return status === 'accepted' || status === 'rejected';
}

export function hasUnsentDecision({decision, status}: Pick<RankedAbstract, 'decision' | 'status'>): boolean {
  return decision !== null && decision !== status;
}

export function needsReview({review}: Pick<ReviewQueueItem, 'review'>): boolean {
  return !review || review.hasAbstractChanged || review.hasRubricChanged;
}

/** The first item after `abstractId` that needs a review, wrapping around to the start of `queue`. */
export function findNextQueueItem(
  queue: readonly ReviewQueueItem[],
  abstractId: string,
): ReviewQueueItem | undefined {
  const index = queue.findIndex(({id}) => id === abstractId);
  return [...queue.slice(index + 1), ...queue.slice(0, Math.max(index, 0))].find(needsReview);
}

/** The order of criteria is ignored. */
export function areRubricsEqual(left: readonly Criterion[], right: readonly Criterion[]): boolean {
  return (
    left.length === right.length &&
    left.every(({name, maxScore}) => right.some(other => other.name === name && other.maxScore === maxScore))
  );
}

export function calculateMaxTotal(criteria: readonly Criterion[]): number {
  return sumBy(criteria, ({maxScore}) => maxScore);
}

/** Caps each score at its criterion's maximum and sums them. `scores` must have an entry for every criterion. */
export function calculateReviewScores(
  criteria: readonly Criterion[],
  scores: Review['scores'],
): Pick<Review, 'scores' | 'total'> {
  const entries = criteria.map(({name, maxScore}) => [name, Math.min(scores[name] ?? 0, maxScore)] as const);
  return {scores: Object.fromEntries(entries), total: sumBy(entries, ([, score]) => score)};
}
