import {z} from 'zod';
import {ROLES} from '../roles';
import {PUBLIC_ACCESS, requireOrganizer} from './access';
import {customFieldSchema} from './customFields';
import {baseVersionSchema, reasonInputSchema} from './editing';
import {
  capacitySchema,
  createRequiredTextSchema,
  createTextSchema,
  currencySchema,
  idSchema,
  timestampSchema,
  timezoneSchema,
  webUrlSchema,
} from './primitives';
import {defineRoute} from './route';
import {ticketTierSchema} from './tiers';

const eventKindSchema = z.enum(
  ['conference', 'gala', 'meeting', 'webinar', 'fundraiser'],
  'Choose a kind of event.',
);
export type EventKind = z.infer<typeof eventKindSchema>;

export const EVENT_KIND_LABELS: Record<EventKind, string> = {
  conference: 'Conference',
  gala: 'Gala',
  meeting: 'Meeting',
  webinar: 'Webinar',
  fundraiser: 'Fundraiser',
};

/** Optional parts of an event, listed only once they have content. */
const eventFeatureSchema = z.enum(['program', 'map', 'fundraising', 'cfp']);
export type EventFeature = z.infer<typeof eventFeatureSchema>;

/** What tickets, orders and lists carry of their event. */
export const eventSummarySchema = z.object({
  id: idSchema,
  orgId: idSchema,
  organizationName: z.string(),
  code: z.string(),
  title: z.string(),
  kind: eventKindSchema,
  status: z.enum(['draft', 'published', 'cancelled']),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  timezone: z.string(),
  venue: z.string(),
  address: z.string(),
  coverUrl: z.string().nullable(),
  currency: currencySchema,
});
export type EventSummary = z.infer<typeof eventSummarySchema>;

const eventDetailSchema = eventSummarySchema.extend({
  description: z.string(),
  organizationLogoUrl: z.string().nullable(),
  organizationEmail: z.string().nullable(),
  latitude: z.number().nullable(),
  longitude: z.number().nullable(),
  mapImageUrl: z.string().nullable(),
  isOnline: z.boolean(),
  /** Null unless the caller holds a ticket or organizes the event. */
  joinUrl: z.string().nullable(),
  requiresApproval: z.boolean(),
  acceptsCards: z.boolean(),
  capacity: z.int().nullable(),
  sold: z.int(),
  /** Increases with every edit. */
  version: z.int(),
  tiers: z.array(ticketTierSchema),
  customFields: z.array(customFieldSchema),
  features: z.array(eventFeatureSchema),
  viewerRoles: z.array(z.enum(ROLES)),
  viewerHoldsTicket: z.boolean(),
});
export type EventDetail = z.infer<typeof eventDetailSchema>;

export const EVENT_PERIOD_MESSAGE = 'The end must be after the start.';

export const eventFieldsSchema = z.object({
  title: createRequiredTextSchema(150, 'Enter a title.'),
  kind: eventKindSchema,
  description: createTextSchema(5000).optional(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  timezone: timezoneSchema,
  venue: createTextSchema(200),
  address: createTextSchema(300).optional(),
  latitude: z.number().min(-90).max(90).nullish(),
  longitude: z.number().min(-180).max(180).nullish(),
  joinUrl: webUrlSchema.nullish(),
  coverFileId: idSchema.nullish(),
  mapFileId: idSchema.nullish(),
  currency: z.string().toUpperCase().pipe(currencySchema),
  requiresApproval: z.boolean().optional(),
  capacity: capacitySchema.nullish(),
});

const eventInputSchema = eventFieldsSchema.extend({
  orgId: idSchema,
  /** An event of the same organization whose tiers, promo codes, questions, map, rooms and tracks are copied. */
  sourceEventId: idSchema.optional(),
});
export type EventInput = z.infer<typeof eventInputSchema>;

const eventUpdateSchema = eventFieldsSchema.partial().extend({version: baseVersionSchema});
export type EventUpdate = z.infer<typeof eventUpdateSchema>;

export const eventRoutes = {
  createEvent: defineRoute({
    method: 'post',
    path: '/events',
    summary: 'Create a draft event',
    access: requireOrganizer('organization', {idField: 'orgId'}),
    body: eventInputSchema,
    response: eventDetailSchema,
    idempotent: true,
  }),
  updateEvent: defineRoute({
    method: 'patch',
    path: '/events/:id',
    summary: 'Edit an event',
    access: requireOrganizer('event'),
    body: eventUpdateSchema,
    response: eventDetailSchema,
  }),
  publishEvent: defineRoute({
    method: 'post',
    path: '/events/:id/publish',
    summary: 'Open a draft event to the public',
    access: requireOrganizer('event'),
    response: eventDetailSchema,
  }),
  cancelEvent: defineRoute({
    method: 'post',
    path: '/events/:id/cancel',
    summary: 'Cancel a published event, refund its orders and notify its attendees',
    access: requireOrganizer('event'),
    body: reasonInputSchema,
    response: eventDetailSchema,
  }),
  deleteEvent: defineRoute({
    method: 'delete',
    path: '/events/:id',
    summary: 'Delete a draft event',
    access: requireOrganizer('event'),
  }),
  getEvent: defineRoute({
    method: 'get',
    path: '/events/:idOrCode',
    summary: 'Get an event by ID or code; a draft is visible only to its team',
    access: PUBLIC_ACCESS,
    response: eventDetailSchema,
  }),
  getEventPage: defineRoute({
    method: 'get',
    path: '/e/:code',
    summary: 'Show the page behind an event link',
    access: PUBLIC_ACCESS,
    responseType: 'text/html',
  }),
};
