import {z} from 'zod';
import {AUTHENTICATED_ACCESS, requireCredential} from './access';
import {createListSchema, idSchema, timestampSchema} from './primitives';
import {defineRoute} from './route';

const notificationKindSchema = z.enum([
  'order',
  'refund',
  'ticket',
  'event',
  'session',
  'post',
  'broadcast',
  'team',
  'abstract',
  'fundraising',
  'survey',
  'plan',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

const notificationSchema = z.object({
  id: idSchema,
  sequenceNumber: z.int(),
  eventId: idSchema.nullable(),
  kind: notificationKindSchema,
  title: z.string(),
  body: z.string(),
  /** The screen that a tap opens, such as `orders/<id>`. */
  linkPath: z.string(),
  createdAt: timestampSchema,
  readAt: timestampSchema.nullable(),
});
export type InboxNotification = z.infer<typeof notificationSchema>;

export const STREAM_HEARTBEAT_MS = 25_000;

export interface StreamMessage {
  /** What changed. Null opens each connection, and means that anything may have changed. */
  kind: NotificationKind | null;
}

export const sequenceCursorSchema = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number)
  .optional();

const notificationPreferencesSchema = z.object({
  allowsSms: z.boolean(),
  /** The user's number replied STOP, which only a START reply undoes. */
  hasRepliedStop: z.boolean(),
  organizations: z.array(z.object({id: idSchema, name: z.string(), allowsEmail: z.boolean()})),
});
export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;

const UNSUBSCRIBE_PAGE = {
  path: '/unsubscribe/:orgId/:token',
  access: requireCredential('The signed token in a broadcast email'),
  responseType: 'text/html',
} as const;

export const notificationRoutes = {
  listNotifications: defineRoute({
    method: 'get',
    path: '/notifications',
    summary: 'List the caller’s inbox, newest first',
    access: AUTHENTICATED_ACCESS,
    query: z.object({cursor: sequenceCursorSchema}),
    response: createListSchema(notificationSchema),
  }),
  markNotificationsRead: defineRoute({
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark notifications as read',
    access: AUTHENTICATED_ACCESS,
    body: z.object({ids: z.array(idSchema).max(1000)}),
  }),
  openStream: defineRoute({
    method: 'get',
    path: '/notifications/stream',
    summary: 'Stream a server-sent event whenever the caller’s inbox or feed changes',
    access: AUTHENTICATED_ACCESS,
    responseType: 'text/event-stream',
  }),
  getPreferences: defineRoute({
    method: 'get',
    path: '/me/notification-preferences',
    summary: 'Get the caller’s SMS and email choices',
    access: AUTHENTICATED_ACCESS,
    response: notificationPreferencesSchema,
  }),
  updatePreferences: defineRoute({
    method: 'patch',
    path: '/me/notification-preferences',
    summary: 'Turn SMS, or one organization’s broadcast emails, on or off',
    access: AUTHENTICATED_ACCESS,
    body: z
      .object({allowsSms: z.boolean(), organization: z.object({id: idSchema, allowsEmail: z.boolean()})})
      .partial(),
    response: notificationPreferencesSchema,
  }),
  getUnsubscribePage: defineRoute({
    method: 'get',
    summary: 'Show a page that asks whether to unsubscribe',
    ...UNSUBSCRIBE_PAGE,
  }),
  unsubscribeEmail: defineRoute({
    method: 'post',
    summary: 'Stop an organization’s broadcast emails (RFC 8058)',
    ...UNSUBSCRIBE_PAGE,
  }),
};
