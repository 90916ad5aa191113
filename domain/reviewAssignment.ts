export interface AssignableAbstract {
  id: string;
  authorId: string;
  reviewerIds: readonly string[];
}

export interface ReviewAssignment {
  abstractId: string;
  reviewerId: string;
}

/**
 * Returns the assignments that bring each abstract up to `reviewsPerAbstract` reviewers, or as near as
 * `reviewerIds` allows. Each goes to the least loaded reviewer who is not the author.
 */
export function distributeAssignments(
  abstracts: readonly AssignableAbstract[],
  reviewerIds: readonly string[],
  reviewsPerAbstract: number,
): ReviewAssignment[] {
  const reviewers = reviewerIds.map(id => ({
    id,
    assignedCount: abstracts.filter(abstract => abstract.reviewerIds.includes(id)).length,
  }));
  // An abstract by a reviewer has fewer candidates, so it goes first and the others level the load.
  const getPriority = ({authorId}: AssignableAbstract) => Number(reviewerIds.includes(authorId));
  return [...abstracts]
    .sort((left, right) => getPriority(right) - getPriority(left))
    .flatMap(abstract =>
      reviewers
        .filter(({id}) => id !== abstract.authorId && !abstract.reviewerIds.includes(id))
        .sort((left, right) => left.assignedCount - right.assignedCount)
        .slice(0, Math.max(0, reviewsPerAbstract - abstract.reviewerIds.length))
        .map(reviewer => {
          reviewer.assignedCount++;
          return {abstractId: abstract.id, reviewerId: reviewer.id};
        }),
    );
}
