import {z} from 'zod';
import {MAX_SEARCH_LENGTH} from '../limits';
import {ORDER_STATUSES} from '../orderTransitions';
import {CHECK_IN_ROLES} from '../roles';
import {requireOrganizer, requireRole} from './access';
import {reasonInputSchema} from './editing';
import {orderInputSchema, orderSchema} from './orders';
import {
  createListSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  personNameSchema,
  timestampSchema,
} from './primitives';
import {defineRoute} from './route';
import {ticketSchema} from './tickets';

export const MAX_BULK_DECISION_COUNT = 100;
export const REGISTRATION_PAGE_SIZE = 100;
export const MAX_INDEXED_ORDER_COUNT = 20_000;

export const manualRegistrationInputSchema = orderInputSchema
  .pick({qty: true, answers: true, holderNames: true, ticketAnswers: true})
  .extend({
    tierId: z.string('Choose a ticket.').pipe(idSchema),
    buyerName: personNameSchema,
    /** With an address, the tickets are emailed and belong to whoever signs in with it. */
    buyerEmail: emailSchema.nullish(),
    /** Ignored for a free tier. */
    paymentMethod: z.enum(['complimentary', 'cash', 'check'], 'Choose how they paid.'),
  });
export type ManualRegistrationInput = z.infer<typeof manualRegistrationInputSchema>;

export const manualRegistrationSchema = orderSchema.extend({
  tickets: z.array(ticketSchema.pick({id: true, holderName: true, code: true, revision: true})),
});
export type ManualRegistration = z.infer<typeof manualRegistrationSchema>;

const registrationFilterSchema = z.object({
  status: z.enum(ORDER_STATUSES).optional(),
  tierId: idSchema.optional(),
  /** Words, in any order, of a buyer's or holder's name, an email address, an order number or a ticket code. */
  search: createTextSchema(MAX_SEARCH_LENGTH).optional(),
});
export type RegistrationFilter = z.infer<typeof registrationFilterSchema>;

const registrationSummarySchema = orderSchema
  .pick({
    id: true,
    buyerName: true,
    tierId: true,
    tierName: true,
    qty: true,
    totalCents: true,
    status: true,
    cancellationReason: true,
  })
  .extend({hasFailedRefund: z.boolean(), isPartlyRefunded: z.boolean()});
export type RegistrationSummary = z.infer<typeof registrationSummarySchema>;

/** `searchText` is the result of `normalizeSearchText`. */
const registrationIndexEntrySchema = registrationSummarySchema.extend({searchText: z.string()});
export type RegistrationIndexEntry = z.infer<typeof registrationIndexEntrySchema>;

const registrationCountSchema = orderSchema
  .pick({status: true, tierId: true, tierName: true})
  .extend({count: z.int()});
export type RegistrationCount = z.infer<typeof registrationCountSchema>;

const registrationPageSchema = createListSchema(registrationSummarySchema).extend({
  /** The orders that match `search`, by status and tier, whatever the other filters. */
  counts: z.array(registrationCountSchema),
});
export type RegistrationPage = z.infer<typeof registrationPageSchema>;

/** A status names the transition to it. */
const orderActionSchema = z.enum([
  ...ORDER_STATUSES,
  'added',
  'partially_refunded',
  'refund_retried',
  'resent',
]);
export type OrderAction = z.infer<typeof orderActionSchema>;

const labelledAnswersSchema = z.array(z.object({label: z.string(), value: z.string()}));
export type LabelledAnswers = z.infer<typeof labelledAnswersSchema>;

export const registrationDetailSchema = orderSchema.extend({
  labelledAnswers: labelledAnswersSchema,
  attendees: z.array(
    z.object({
      name: z.string(),
      /** Null until the order is paid or confirmed. */
      ticket: ticketSchema.pick({id: true, code: true, status: true, checkedInAt: true}).nullable(),
      labelledAnswers: labelledAnswersSchema,
    }),
  ),
  /** Oldest first. `actorName` is null for the system and for a deleted account. */
  history: z.array(
    z.object({
      action: orderActionSchema,
      actorName: z.string().nullable(),
      note: z.string().nullable(),
      createdAt: timestampSchema,
    }),
  ),
});
export type RegistrationDetail = z.infer<typeof registrationDetailSchema>;

const bulkDecisionSchema = reasonInputSchema.extend({
  orderIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_BULK_DECISION_COUNT, `Decide at most ${MAX_BULK_DECISION_COUNT} registrations at once.`),
  decision: z.enum(['approve', 'reject']),
});
export type BulkDecision = z.infer<typeof bulkDecisionSchema>;

export const registrationRoutes = {
  createManualRegistration: defineRoute({
    method: 'post',
    path: '/events/:id/registrations',
    summary: 'Add a complimentary, cash or check registration and issue its tickets',
    access: requireRole(CHECK_IN_ROLES, 'event'),
    body: manualRegistrationInputSchema,
    response: manualRegistrationSchema,
    idempotent: true,
    rateLimit: {requestCount: 1000, windowSeconds: 3600},
  }),
  listRegistrations: defineRoute({
    method: 'get',
    path: '/events/:id/registrations',
    summary: 'List an event’s orders, newest first, with counts by status and tier',
    access: requireOrganizer('event'),
    query: registrationFilterSchema.extend({cursor: idSchema.optional()}),
    response: registrationPageSchema,
  }),
  getRegistrationIndex: defineRoute({
    method: 'get',
    path: '/events/:id/registrations/index',
    summary: 'List all of an event’s orders for searching on the phone; `items` is null above 20,000 orders',
    access: requireOrganizer('event'),
    response: z.object({items: z.array(registrationIndexEntrySchema).nullable()}),
  }),
  exportRegistrations: defineRoute({
    method: 'get',
    path: '/events/:id/registrations.csv',
    summary: 'Export one row for each ticket, with its answers',
    access: requireOrganizer('event'),
    query: registrationFilterSchema,
    responseType: 'text/csv',
  }),
  decideRegistrations: defineRoute({
    method: 'post',
    path: '/events/:id/registrations/decisions',
    summary: 'Approve or reject several pending orders',
    access: requireOrganizer('event'),
    body: bulkDecisionSchema,
    response: z.object({decidedCount: z.int(), skippedCount: z.int()}),
  }),
  getRegistration: defineRoute({
    method: 'get',
    path: '/orders/:id/registration',
    summary: 'Get an order with its tickets, answers and history',
    access: requireOrganizer('order'),
    response: registrationDetailSchema,
  }),
  resendConfirmation: defineRoute({
    method: 'post',
    path: '/orders/:id/resend',
    summary: 'Email the buyer their tickets and receipt again',
    access: requireOrganizer('order'),
    rateLimit: {requestCount: 200, windowSeconds: 3600},
  }),
};
