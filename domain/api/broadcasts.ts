import {z} from 'zod';
import {requireOrganizer} from './access';
import {
  createListSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from './primitives';
import {defineRoute} from './route';

export const messageBodySchema = createRequiredTextSchema(5000, 'Write a message.');

export const MESSAGE_RATE_LIMIT = {requestCount: 200, windowSeconds: 3600};

const channelSchema = z.enum(['email', 'sms', 'push'], 'Choose email, SMS or push.');

const audienceSchema = z.enum(['all', 'tier', 'checked_in', 'not_checked_in'], 'Choose who gets it.');

const audienceFilterSchema = z
  .object({channel: channelSchema, audience: audienceSchema, tierId: idSchema.nullish()})
  .refine(({audience, tierId}) => audience !== 'tier' || tierId, {
    path: ['tierId'],
    error: 'Choose a ticket type.',
  });
export type AudienceFilter = z.infer<typeof audienceFilterSchema>;

export const broadcastFieldsSchema = audienceFilterSchema.safeExtend({
  subject: createTextSchema(150)
    .overwrite(text => text.replace(/\s+/g, ' '))
    .optional(),
  body: messageBodySchema,
  /** Without it the broadcast starts at once, unless `isDraft` is set. */
  sendAt: timestampSchema.nullish(),
  isDraft: z.boolean().optional(),
});
export type BroadcastFields = z.infer<typeof broadcastFieldsSchema>;

export const broadcastSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  channel: channelSchema,
  audience: audienceSchema,
  tierId: idSchema.nullable(),
  subject: z.string(),
  body: z.string(),
  status: z.enum(['draft', 'scheduled', 'sending', 'sent', 'failed']),
  sendAt: timestampSchema.nullable(),
  /** The size of the audience when sending started; the other three counts add up to it in the end. */
  recipientCount: z.int(),
  sentCount: z.int(),
  skippedCount: z.int(),
  failedCount: z.int(),
  createdAt: timestampSchema,
});
export type Broadcast = z.infer<typeof broadcastSchema>;

const audienceCountSchema = z.object({
  recipientCount: z.int(),
  /** For push, those whose app has registered; the others get only the inbox entry. */
  reachableCount: z.int(),
});
export type AudienceCount = z.infer<typeof audienceCountSchema>;

const BROADCAST_ACCESS = requireOrganizer('broadcast');

export const broadcastRoutes = {
  createBroadcast: defineRoute({
    method: 'post',
    path: '/broadcasts',
    summary: 'Send, schedule or draft a broadcast',
    access: requireOrganizer('event', {idField: 'eventId'}),
    body: broadcastFieldsSchema.safeExtend({eventId: idSchema}),
    response: broadcastSchema,
    idempotent: true,
    rateLimit: MESSAGE_RATE_LIMIT,
  }),
  listBroadcasts: defineRoute({
    method: 'get',
    path: '/events/:id/broadcasts',
    summary: 'List an event’s broadcasts, unfinished ones first',
    access: requireOrganizer('event'),
    response: createListSchema(broadcastSchema),
  }),
  countAudience: defineRoute({
    method: 'get',
    path: '/events/:id/broadcasts/audience',
    summary: 'Count the people whom a broadcast would reach now',
    access: requireOrganizer('event'),
    query: audienceFilterSchema,
    response: audienceCountSchema,
  }),
  sendTestBroadcast: defineRoute({
    method: 'post',
    path: '/events/:id/broadcasts/test',
    summary: 'Send a message to the caller alone',
    access: requireOrganizer('event'),
    body: z.object(broadcastFieldsSchema.shape).pick({channel: true, subject: true, body: true}),
    rateLimit: {requestCount: 20, windowSeconds: 3600},
  }),
  getBroadcast: defineRoute({
    method: 'get',
    path: '/broadcasts/:id',
    summary: 'Get a broadcast with its progress',
    access: BROADCAST_ACCESS,
    response: broadcastSchema,
  }),
  replaceBroadcast: defineRoute({
    method: 'put',
    path: '/broadcasts/:id',
    summary: 'Edit, schedule or send a broadcast that has not started',
    access: BROADCAST_ACCESS,
    body: broadcastFieldsSchema,
    response: broadcastSchema,
    idempotent: true,
  }),
  cancelBroadcast: defineRoute({
    method: 'post',
    path: '/broadcasts/:id/cancel',
    summary: 'Turn a scheduled broadcast back into a draft',
    access: BROADCAST_ACCESS,
    response: broadcastSchema,
  }),
  retryBroadcast: defineRoute({
    method: 'post',
    path: '/broadcasts/:id/retry',
    summary: 'Send a broadcast again to the recipients for whom it failed',
    access: BROADCAST_ACCESS,
    response: broadcastSchema,
  }),
  deleteBroadcast: defineRoute({
    method: 'delete',
    path: '/broadcasts/:id',
    summary: 'Delete a broadcast that has not started',
    access: BROADCAST_ACCESS,
  }),
};
