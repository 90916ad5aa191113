import fc from 'fast-check';
import {expect, test} from 'vitest';
import {calculateMaxTotal, calculateReviewScores, findNextQueueItem} from '../../domain/callForPapers';
import {distributeAssignments} from '../../domain/reviewAssignment';

test('calculateReviewScores returns the sum of capped scores for any rubric', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.integer({min: 1, max: 100}), fc.nat(200)), {minLength: 1}), pairs => {
      const criteria = pairs.map(([maxScore], index) => ({name: `c.${index}`, maxScore}));
      const {scores, total} = calculateReviewScores(
        criteria,
        Object.fromEntries(pairs.map(([, score], index) => [`c.${index}`, score])),
      );
      expect(total).toBeLessThanOrEqual(calculateMaxTotal(criteria));
      expect(Object.values(scores).reduce((sum, score) => sum + score)).toBe(total);
      pairs.forEach(([maxScore, score], index) =>
        expect(scores[`c.${index}`]).toBe(score > maxScore ? maxScore : score),
      );
    }),
  );
});

const distributionArbitrary = fc.record({
  reviewerIds: fc.subarray(['a', 'b', 'c', 'd', 'e'], {minLength: 1}),
  authorIds: fc.array(fc.constantFrom('a', 'b', 'outsider'), {maxLength: 40, size: 'max'}),
  reviewCount: fc.integer({min: 1, max: 6}),
});

test('distributeAssignments gives each abstract N distinct reviewers other than its author', () => {
  fc.assert(
    fc.property(distributionArbitrary, ({reviewerIds, authorIds, reviewCount}) => {
      const abstracts = authorIds.map((authorId, index) => ({id: String(index), authorId, reviewerIds: []}));
      for (const {abstractId, reviewerId} of distributeAssignments(abstracts, reviewerIds, reviewCount)) {
        abstracts[abstractId].reviewerIds.push(reviewerId);
      }
      for (const abstract of abstracts) {
        expect(abstract.reviewerIds).not.toContain(abstract.authorId);
        expect(new Set(abstract.reviewerIds).size).toBe(
          Math.min(reviewCount, reviewerIds.filter(id => id !== abstract.authorId).length),
        );
      }
      expect(distributeAssignments(abstracts, reviewerIds, reviewCount)).toEqual([]);
    }),
  );
});

test('distributeAssignments keeps loads within 1 of each other when no reviewer is an author', () => {
  fc.assert(
    fc.property(distributionArbitrary, ({reviewerIds, authorIds, reviewCount}) => {
      const assignments = distributeAssignments(
        authorIds.map((_, index) => ({id: String(index), authorId: 'outsider', reviewerIds: []})),
        reviewerIds,
        reviewCount,
      );
      const loads = reviewerIds.map(id => assignments.filter(({reviewerId}) => reviewerId === id).length);
      expect(Math.max(...loads) - Math.min(...loads)).toBeLessThanOrEqual(1);
    }),
  );
});

test('findNextQueueItem skips current reviews, wraps around and never returns the open abstract', () => {
  const queue = [
    {id: 'edited', review: {hasAbstractChanged: true}},
    {id: 'open', review: null},
    {id: 'scored', review: {total: 3}},
  ];
  expect(findNextQueueItem(queue, 'open').id).toBe('edited');
  expect(findNextQueueItem(queue.slice(1), 'open')).toBeUndefined();
});
