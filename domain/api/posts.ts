import {z} from 'zod';
import {AUTHENTICATED_ACCESS, requireOrganizer} from './access';
import {MESSAGE_RATE_LIMIT, messageBodySchema} from './broadcasts';
import {eventSummarySchema} from './events';
import {sequenceCursorSchema} from './notifications';
import {createListSchema, idSchema, timestampSchema} from './primitives';
import {defineRoute} from './route';

const postSchema = z.object({
  id: idSchema,
  sequenceNumber: z.int(),
  eventId: idSchema,
  event: eventSummarySchema,
  body: z.string(),
  pushed: z.boolean(),
  isUnread: z.boolean(),
  isEditable: z.boolean(),
  createdAt: timestampSchema,
  editedAt: timestampSchema.nullable(),
});
export type Post = z.infer<typeof postSchema>;

export const postInputSchema = z.object({
  body: messageBodySchema,
  /** Whether attendees get a notification. */
  pushed: z.boolean().default(true),
  includeEmail: z.boolean().optional(),
  includeSms: z.boolean().optional(),
});
export type PostInput = z.infer<typeof postInputSchema>;

export const postRoutes = {
  listPosts: defineRoute({
    method: 'get',
    path: '/posts',
    summary: 'List the posts of the caller’s events, or of one of them, newest first',
    access: AUTHENTICATED_ACCESS,
    query: z.object({eventId: idSchema.optional(), cursor: sequenceCursorSchema}),
    response: createListSchema(postSchema),
  }),
  markPostsRead: defineRoute({
    method: 'post',
    path: '/posts/read',
    summary: 'Mark posts, and their notifications, as read',
    access: AUTHENTICATED_ACCESS,
    body: z.object({ids: z.array(idSchema).max(1000)}),
  }),
  createPost: defineRoute({
    method: 'post',
    path: '/events/:id/posts',
    summary: 'Post to an event’s feed, optionally by email and SMS too',
    access: requireOrganizer('event'),
    body: postInputSchema,
    response: postSchema,
    idempotent: true,
    rateLimit: MESSAGE_RATE_LIMIT,
  }),
  updatePost: defineRoute({
    method: 'patch',
    path: '/posts/:id',
    summary: 'Change a post’s text without notifying again',
    access: requireOrganizer('post'),
    body: postInputSchema.pick({body: true}),
    response: postSchema,
  }),
  deletePost: defineRoute({
    method: 'delete',
    path: '/posts/:id',
    summary: 'Delete a post and its notifications',
    access: requireOrganizer('post'),
  }),
};
