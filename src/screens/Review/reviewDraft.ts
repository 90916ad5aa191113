import {z} from 'zod';
import {reviewInputSchema, scoreSchema, type Review, type ReviewTask} from '../../../domain/api/reviews';
import type {RecordFormat} from '../../store/recordStorage';

/** Scores are a list, because a criterion's name can contain characters that are special in a field path. */
export const reviewFormSchema = reviewInputSchema.pick({comment: true}).extend({
  scores: z.array(z.object({name: z.string(), value: z.custom<number | null>().pipe(scoreSchema)})),
});
export type ReviewDraft = z.input<typeof reviewFormSchema>;

/** Unsent scores and comment, by abstract ID. */
export const REVIEW_DRAFT_RECORD: RecordFormat<ReviewDraft> = {
  name: 'reviewDraft',
  kind: 'queue',
  version: 1,
};

/** Fills the current rubric from `draft`, else from the saved review. */
export function buildReviewFormValues(
  {criteria, review}: ReviewTask,
  draft: ReviewDraft | null,
): ReviewDraft {
  const previousScores = new Map(
    draft
      ? draft.scores.map(({name, value}) => [name, value] as const)
      : Object.entries(review?.scores ?? {}),
  );
  return {
    comment: (draft ?? review)?.comment ?? '',
    scores: criteria.map(({name, maxScore}) => {
      const value = previousScores.get(name) ?? null;
      return {name, value: value === null ? null : Math.min(value, maxScore)};
    }),
  };
}

export function indexScoresByName(scores: ReviewDraft['scores']): Review['scores'] {
  return Object.fromEntries(scores.map(({name, value}) => [name, value || 0]));
}
