import {z} from 'zod';
import {AUTHENTICATED_ACCESS, PUBLIC_ACCESS, requireOrganizer, requireRole} from './access';
import {eventSummarySchema} from './events';
import {
  createListSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from './primitives';
import {defineRoute} from './route';

export const MAX_ABSTRACT_LENGTH = 3000;
export const MAX_ABSTRACTS_PER_AUTHOR = 50;
export const MAX_CRITERION_COUNT = 12;

const criterionSchema = z.object({
  name: createRequiredTextSchema(60, 'Name this criterion.'),
  maxScore: z.int('Enter a whole number.').min(1, 'Enter 1 or more.').max(100, 'The limit is 100.'),
});
export type Criterion = z.infer<typeof criterionSchema>;

export const criteriaSchema = z
  .array(criterionSchema)
  .min(1, 'Add at least one criterion.')
  .max(MAX_CRITERION_COUNT, `The limit is ${MAX_CRITERION_COUNT} criteria.`)
  .superRefine((criteria, context) => {
    const names = criteria.map(({name}) => name.toLowerCase());
    const index = names
      .slice(0, MAX_CRITERION_COUNT)
      .findIndex((name, nameIndex) => names.indexOf(name) < nameIndex);
    if (index >= 0) {
      context.addIssue({code: 'custom', path: [index, 'name'], message: 'Give each criterion its own name.'});
    }
  });

const cfpSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  description: z.string(),
  deadline: timestampSchema,
  criteria: criteriaSchema,
  event: eventSummarySchema,
});
export type Cfp = z.infer<typeof cfpSchema>;

const DEADLINE_MESSAGE = 'Choose a deadline.';

export const cfpInputSchema = z.object({
  description: createTextSchema(5000).optional(),
  /** A date without a time means the end of that day in the event's time zone. */
  deadline: z.union(
    [z.iso.date(DEADLINE_MESSAGE).regex(/^2[01]/, DEADLINE_MESSAGE), timestampSchema],
    DEADLINE_MESSAGE,
  ),
  criteria: criteriaSchema,
});
export type CfpInput = z.infer<typeof cfpInputSchema>;

export const abstractSchema = z.object({
  id: idSchema,
  cfpId: idSchema,
  eventId: idSchema,
  userId: idSchema,
  title: z.string(),
  body: z.string(),
  /** Becomes `accepted` or `rejected` only when the organizer sends the decision. */
  status: z.enum(['draft', 'submitted', 'withdrawn', 'accepted', 'rejected']),
});
export type Abstract = z.infer<typeof abstractSchema>;

/** `userId` is absent unless the caller is the author or an organizer. */
const visibleAbstractSchema = abstractSchema.partial({userId: true});
export type VisibleAbstract = z.infer<typeof visibleAbstractSchema>;

const ownAbstractSchema = abstractSchema.extend({eventTitle: z.string()});
export type OwnAbstract = z.infer<typeof ownAbstractSchema>;

const abstractFieldsSchema = z.object({
  title: createRequiredTextSchema(200, 'Enter a title.'),
  body: createTextSchema(MAX_ABSTRACT_LENGTH),
});

export const abstractInputSchema = abstractFieldsSchema.extend({
  status: z.enum(['draft', 'submitted']).default('submitted'),
});
export type AbstractInput = z.infer<typeof abstractInputSchema>;

const abstractUpdateSchema = abstractFieldsSchema
  .partial()
  .extend({status: z.enum(['draft', 'submitted', 'withdrawn']).default('submitted')});
export type AbstractUpdate = z.infer<typeof abstractUpdateSchema>;

const AUTHOR_ACCESS = requireRole([], 'abstract', {allowsResourceOwner: true});

export const cfpRoutes = {
  saveCfp: defineRoute({
    method: 'put',
    path: '/events/:id/cfp',
    summary: 'Open or edit the call for papers; stored reviews keep their totals',
    access: requireOrganizer('event'),
    body: cfpInputSchema,
    response: cfpSchema,
  }),
  getCfp: defineRoute({
    method: 'get',
    path: '/events/:id/cfp',
    summary: 'Get the call for papers',
    access: PUBLIC_ACCESS,
    response: cfpSchema,
  }),
  createAbstract: defineRoute({
    method: 'post',
    path: '/events/:id/abstracts',
    summary: 'Submit an abstract, or save it as a draft',
    access: AUTHENTICATED_ACCESS,
    body: abstractInputSchema,
    response: abstractSchema,
    idempotent: true,
  }),
  updateAbstract: defineRoute({
    method: 'patch',
    path: '/abstracts/:id',
    summary: 'Edit, submit or withdraw the caller’s abstract before the deadline',
    access: AUTHOR_ACCESS,
    body: abstractUpdateSchema,
    response: abstractSchema,
  }),
  deleteAbstract: defineRoute({
    method: 'delete',
    path: '/abstracts/:id',
    summary: 'Delete the caller’s draft or withdrawn abstract',
    access: AUTHOR_ACCESS,
  }),
  listAbstracts: defineRoute({
    method: 'get',
    path: '/events/:id/abstracts',
    summary: 'List the caller’s own abstracts and those that they organize or review',
    access: AUTHENTICATED_ACCESS,
    response: createListSchema(visibleAbstractSchema),
  }),
  listOwnAbstracts: defineRoute({
    method: 'get',
    path: '/me/abstracts',
    summary: 'List the caller’s abstracts across events, newest first',
    access: AUTHENTICATED_ACCESS,
    response: createListSchema(ownAbstractSchema),
  }),
};
