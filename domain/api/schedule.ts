import {z} from 'zod';
import {AUTHENTICATED_ACCESS, requireCredential} from './access';
import {createListSchema, idSchema, timestampSchema} from './primitives';
import {defineRoute} from './route';

export const MAX_SCHEDULE_CHANGES_PER_SYNC = 1000;

const scheduleChangeSchema = z.object({
  sessionId: idSchema,
  isRemoved: z.boolean(),
  changedAt: timestampSchema,
});
export type ScheduleChange = z.infer<typeof scheduleChangeSchema>;

const scheduleItemSchema = scheduleChangeSchema.extend({eventId: idSchema});
export type ScheduleItem = z.infer<typeof scheduleItemSchema>;

const syncedScheduleSchema = z.object({
  /** The caller's items of every event, removed ones included. */
  items: z.array(scheduleItemSchema),
  /** The events in which the caller has a session that has not ended. */
  upcomingEventIds: z.array(idSchema),
});
export type SyncedSchedule = z.infer<typeof syncedScheduleSchema>;

const calendarSubscriptionSchema = z.object({url: z.string().nullable()});

export const scheduleRoutes = {
  addScheduleItem: defineRoute({
    method: 'put',
    path: '/schedule/:sessionId',
    summary: 'Add a session to the caller’s schedule',
    access: AUTHENTICATED_ACCESS,
    response: scheduleItemSchema,
  }),
  removeScheduleItem: defineRoute({
    method: 'delete',
    path: '/schedule/:sessionId',
    summary: 'Remove a session from the caller’s schedule',
    access: AUTHENTICATED_ACCESS,
    response: scheduleItemSchema,
  }),
  listScheduleItems: defineRoute({
    method: 'get',
    path: '/events/:id/schedule',
    summary: 'List the sessions in the caller’s schedule',
    access: AUTHENTICATED_ACCESS,
    response: createListSchema(scheduleItemSchema),
  }),
  syncSchedule: defineRoute({
    method: 'post',
    path: '/schedule/sync',
    summary:
      'Merge a device’s changes, of which the latest for each session wins, and return the whole schedule',
    access: AUTHENTICATED_ACCESS,
    body: z.object({
      changes: z
        .array(scheduleChangeSchema)
        .max(
          MAX_SCHEDULE_CHANGES_PER_SYNC,
          `Send at most ${MAX_SCHEDULE_CHANGES_PER_SYNC} changes at a time.`,
        ),
    }),
    response: syncedScheduleSchema,
  }),
  exportSchedule: defineRoute({
    method: 'get',
    path: '/events/:id/schedule.ics',
    summary: 'Download the caller’s schedule as a calendar file',
    access: AUTHENTICATED_ACCESS,
    responseType: 'text/calendar',
  }),
  getCalendarSubscription: defineRoute({
    method: 'get',
    path: '/events/:id/schedule/subscription',
    summary: 'Get the caller’s calendar subscription URL, if they have one',
    access: AUTHENTICATED_ACCESS,
    response: calendarSubscriptionSchema,
  }),
  createCalendarSubscription: defineRoute({
    method: 'put',
    path: '/events/:id/schedule/subscription',
    summary: 'Create the caller’s calendar subscription URL unless it exists',
    access: AUTHENTICATED_ACCESS,
    response: calendarSubscriptionSchema,
  }),
  revokeCalendarSubscription: defineRoute({
    method: 'delete',
    path: '/events/:id/schedule/subscription',
    summary: 'Revoke the caller’s calendar subscription URL',
    access: AUTHENTICATED_ACCESS,
  }),
  getSubscribedCalendar: defineRoute({
    method: 'get',
    path: '/calendars/:token/schedule.ics',
    summary: 'Get the current schedule behind a subscription URL',
    access: requireCredential('The subscription’s token'),
    responseType: 'text/calendar',
  }),
};
