import {z} from 'zod';
import {requireOrganizer, requireRole} from './access';
import {criteriaSchema} from './callForPapers';
import {createListSchema, createTextSchema, idSchema} from './primitives';
import {defineRoute} from './route';

const MAX_REVIEW_COMMENT_LENGTH = 2000;
export const MAX_REVIEWS_PER_ABSTRACT = 10;

export const reviewSchema = z.object({
  abstractId: idSchema,
  reviewerId: idSchema,
  scores: z.record(z.string(), z.int()),
  comment: z.string(),
  total: z.int(),
  /** The rubric under which the review was saved. */
  criteria: criteriaSchema,
  hasAbstractChanged: z.boolean(),
  hasRubricChanged: z.boolean(),
});
export type Review = z.infer<typeof reviewSchema>;

export const scoreSchema = z.int('Choose a score, as a whole number.').min(0, 'A score cannot be negative.');

export const reviewInputSchema = z.object({
  /** By criterion name. A score above its criterion's maximum is capped. */
  scores: z.record(z.string(), scoreSchema),
  comment: createTextSchema(MAX_REVIEW_COMMENT_LENGTH).default(''),
  /** The revision that the reviewer read; defaults to the current one. */
  abstractRevision: z.int32().min(1).optional(),
});
export type ReviewInput = z.infer<typeof reviewInputSchema>;

const reviewQueueItemSchema = z.object({
  id: idSchema,
  title: z.string(),
  review: reviewSchema.pick({total: true, hasAbstractChanged: true, hasRubricChanged: true}).nullable(),
});
export type ReviewQueueItem = z.infer<typeof reviewQueueItemSchema>;

const reviewTaskSchema = reviewQueueItemSchema.extend({
  body: z.string(),
  revision: z.int(),
  criteria: criteriaSchema,
  review: reviewSchema.nullable(),
});
export type ReviewTask = z.infer<typeof reviewTaskSchema>;

const assignmentSettingsSchema = z.object({
  assignmentMode: z.enum(['all', 'even', 'manual']),
  reviewsPerAbstract: z.int().min(1).max(MAX_REVIEWS_PER_ABSTRACT).default(2),
});
export type AssignmentSettings = z.infer<typeof assignmentSettingsSchema>;

const reviewerSchema = z.object({
  id: idSchema,
  name: z.string(),
  assignedCount: z.int(),
  reviewedCount: z.int(),
});
export type Reviewer = z.infer<typeof reviewerSchema>;

const assignmentOverviewSchema = assignmentSettingsSchema.extend({
  reviewers: z.array(reviewerSchema),
  /** Submitted abstracts with no reviewer or, in `even` mode, with fewer than `reviewsPerAbstract`. */
  underassignedCount: z.int(),
});
export type AssignmentOverview = z.infer<typeof assignmentOverviewSchema>;

export const reviewRoutes = {
  getReviewQueue: defineRoute({
    method: 'get',
    path: '/events/:id/review-queue',
    summary: 'List the undecided abstracts assigned to the caller',
    access: requireRole(['reviewer'], 'event'),
    response: createListSchema(reviewQueueItemSchema),
  }),
  getReviewTask: defineRoute({
    method: 'get',
    path: '/abstracts/:id/review',
    summary: 'Get an anonymized abstract with the rubric and the caller’s review',
    access: requireRole(['reviewer'], 'abstract'),
    response: reviewTaskSchema,
  }),
  saveReview: defineRoute({
    method: 'put',
    path: '/abstracts/:id/review',
    summary: 'Score an assigned abstract',
    access: requireRole(['reviewer'], 'abstract'),
    body: reviewInputSchema,
    response: reviewSchema,
  }),
  getAssignments: defineRoute({
    method: 'get',
    path: '/events/:id/review-assignments',
    summary: 'Get the assignment mode and each reviewer’s progress',
    access: requireOrganizer('event'),
    response: assignmentOverviewSchema,
  }),
  saveAssignments: defineRoute({
    method: 'put',
    path: '/events/:id/review-assignments',
    summary: 'Set the assignment mode; `even` redistributes what is not yet reviewed',
    access: requireOrganizer('event'),
    body: assignmentSettingsSchema,
    response: assignmentOverviewSchema,
  }),
  assignReviewers: defineRoute({
    method: 'put',
    path: '/abstracts/:id/reviewers',
    summary: 'Replace the reviewers of one abstract',
    access: requireOrganizer('abstract'),
    body: z.object({reviewerIds: z.array(idSchema).max(500)}),
  }),
};
