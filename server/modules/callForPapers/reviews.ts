import type {Criterion} from '../../../domain/api/callForPapers';
import type {Review, ReviewInput, ReviewTask} from '../../../domain/api/reviews';
import {calculateReviewScores} from '../../../domain/callForPapers';
import type {AppContext} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {ForbiddenError, requireFound, ValidationError} from '../../http/errors';
import {findAbstract} from './abstractQueries';
import {lockAbstract} from './cfp';
import {findReviewTask, upsertReview} from './reviewQueries';

export async function getReviewTask(
  {db}: AppContext,
  abstractId: string,
  reviewerId: string,
): Promise<ReviewTask> {
  const task = await findReviewTask(db, abstractId, reviewerId);
  if (!task && (await findAbstract(db, abstractId))?.userId === reviewerId) {
    throw new ForbiddenError('You can’t review your own abstract.');
  }
  return requireFound(
    task,
    'This abstract isn’t in your queue. It may have been withdrawn, decided or reassigned.',
  );
}

function assertScoresMatchRubric(criteria: readonly Criterion[], scores: ReviewInput['scores']): void {
  const names = criteria.map(({name}) => name);
  if (Object.keys(scores).length !== names.length || !names.every(name => Object.hasOwn(scores, name))) {
    throw new ValidationError({
      scores: `Give one score for each criterion of the current rubric: ${names.join(', ')}.`,
    });
  }
}

export function saveReview(
  context: AppContext,
  abstractId: string,
  reviewerId: string,
  {scores, comment, abstractRevision = Infinity}: ReviewInput,
): Promise<Review> {
  return runInTransaction(context, async transaction => {
    await lockAbstract(transaction, abstractId);
    const {criteria, revision} = await getReviewTask(transaction, abstractId, reviewerId);
    assertScoresMatchRubric(criteria, scores);
    await upsertReview(transaction.db, {
      ...calculateReviewScores(criteria, scores),
      abstractId,
      reviewerId,
      comment,
      criteria,
      abstractRevision: Math.min(abstractRevision, revision),
    });
    return requireFound((await getReviewTask(transaction, abstractId, reviewerId)).review);
  });
}
