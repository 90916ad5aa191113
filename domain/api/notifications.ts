import {z} from 'zod';
import {AUTHENTICATED_ACCESS} from './access';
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

export const notificationSchema = z.object({
  id: idSchema,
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

export const notificationRoutes = {
  listNotifications: defineRoute({
    method: 'get',
    path: '/notifications',
    summary: 'List the caller’s inbox, newest first',
    access: AUTHENTICATED_ACCESS,
    response: createListSchema(notificationSchema),
  }),
};
