import {z} from 'zod';
import {requireOrganizer} from './access';
import {abstractSchema} from './callForPapers';
import {createListSchema, idSchema} from './primitives';
import {sessionInputSchema, sessionSchema} from './program';
import {reviewSchema} from './reviews';
import {defineRoute} from './route';

const MAX_DECISION_BATCH_SIZE = 10_000;

const decisionSchema = z.enum(['accepted', 'rejected']);
export type Decision = z.infer<typeof decisionSchema>;

const rankedAbstractSchema = abstractSchema.pick({id: true, title: true, status: true}).extend({
  authorName: z.string(),
  /** Equal means share a rank. Null, like the totals, until the first review. */
  rank: z.int().nullable(),
  meanTotal: z.number().nullable(),
  /** The highest total minus the lowest. */
  spread: z.int().nullable(),
  reviewCount: z.int(),
  /** Reviews saved before the last change to the abstract or the rubric. */
  staleReviewCount: z.int(),
  /** Differs from `status` until it is sent. */
  decision: decisionSchema.nullable(),
  sessionId: idSchema.nullable(),
});
export type RankedAbstract = z.infer<typeof rankedAbstractSchema>;

const abstractDetailSchema = rankedAbstractSchema.omit({rank: true}).extend({
  eventId: idSchema,
  userId: idSchema,
  body: z.string(),
  authorEmail: z.string().nullable(),
  reviewerIds: z.array(idSchema),
  reviews: z.array(reviewSchema.extend({reviewerName: z.string()})),
});
export type AbstractDetail = z.infer<typeof abstractDetailSchema>;

/** `title` and `description` default to the abstract's; `speakerIds` lists co-speakers. */
const abstractScheduleInputSchema = sessionInputSchema.partial({title: true});
export type AbstractScheduleInput = z.infer<typeof abstractScheduleInputSchema>;

export const decisionRoutes = {
  getRanking: defineRoute({
    method: 'get',
    path: '/events/:id/ranking',
    summary: 'Rank the submitted abstracts by mean total',
    access: requireOrganizer('event'),
    response: createListSchema(rankedAbstractSchema),
  }),
  exportRanking: defineRoute({
    method: 'get',
    path: '/events/:id/ranking.csv',
    summary: 'Export the ranking with authors, texts and comments',
    access: requireOrganizer('event'),
    responseType: 'text/csv',
  }),
  getAbstractDetail: defineRoute({
    method: 'get',
    path: '/abstracts/:id/reviews',
    summary: 'Get a submitted abstract with its author and every review',
    access: requireOrganizer('abstract'),
    response: abstractDetailSchema,
  }),
  saveDecisions: defineRoute({
    method: 'put',
    path: '/events/:id/decisions',
    summary: 'Accept, reject or reset abstracts without notifying their authors',
    access: requireOrganizer('event'),
    body: z.object({
      abstractIds: z
        .array(idSchema)
        .min(1)
        .max(MAX_DECISION_BATCH_SIZE, 'Choose at most 10,000 abstracts at a time.'),
      decision: decisionSchema.nullable(),
    }),
  }),
  sendDecisions: defineRoute({
    method: 'post',
    path: '/events/:id/decisions/send',
    summary: 'Notify authors of every unsent decision',
    access: requireOrganizer('event'),
    response: z.object({sentCount: z.int()}),
  }),
  scheduleAbstract: defineRoute({
    method: 'post',
    path: '/abstracts/:id/session',
    summary: 'Create a session and a speaker from an accepted abstract',
    access: requireOrganizer('abstract'),
    body: abstractScheduleInputSchema,
    response: sessionSchema,
  }),
};
