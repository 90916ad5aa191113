import {z} from 'zod';
import {MEGABYTE} from '../limits';
import {AUTHENTICATED_ACCESS, requireOrganizer} from './access';
import {eventSummarySchema} from './events';
import {createListSchema, idSchema, timestampSchema} from './primitives';
import {managedSpeakerSchema, sessionSchema} from './program';
import {defineRoute} from './route';

export const MAX_SLIDES_BYTES = 50 * MEGABYTE;

const speakerSessionSchema = sessionSchema
  .pick({id: true, title: true, startsAt: true, endsAt: true, isCancelled: true, slidesUrl: true})
  .extend({roomName: z.string().nullable(), slidesByteCount: z.int().nullable()});
export type SpeakerSession = z.infer<typeof speakerSessionSchema>;

const speakerDetailSchema = managedSpeakerSchema.extend({
  sessions: z.array(speakerSessionSchema),
  /** `joined` once the linked account has signed in. */
  invitationStatus: z.enum(['none', 'invited', 'joined']),
  remindedAt: timestampSchema.nullable(),
});
export type SpeakerDetail = z.infer<typeof speakerDetailSchema>;

const speakerPortalSchema = speakerDetailSchema.extend({event: eventSummarySchema});
export type SpeakerPortal = z.infer<typeof speakerPortalSchema>;

const SPEAKER_ACCESS = requireOrganizer('speaker', {allowsResourceOwner: true});

export const speakerPortalRoutes = {
  listOwnSpeakers: defineRoute({
    method: 'get',
    path: '/me/speakers',
    summary: 'List the caller’s speaker profiles and sessions across events',
    access: AUTHENTICATED_ACCESS,
    response: createListSchema(speakerPortalSchema),
  }),
  listSpeakers: defineRoute({
    method: 'get',
    path: '/events/:id/speakers',
    summary: 'List speakers with their sessions, slides and invitation status',
    access: requireOrganizer('event'),
    response: createListSchema(speakerDetailSchema),
  }),
  getSpeakerPortal: defineRoute({
    method: 'get',
    path: '/speakers/:id',
    summary: 'Get a speaker’s profile, event and sessions',
    access: SPEAKER_ACCESS,
    response: speakerPortalSchema,
  }),
  inviteSpeaker: defineRoute({
    method: 'post',
    path: '/speakers/:id/invitation',
    summary: 'Email a speaker a link to the portal',
    access: requireOrganizer('speaker'),
    rateLimit: {requestCount: 200, windowSeconds: 3600},
  }),
  remindSpeakers: defineRoute({
    method: 'post',
    path: '/events/:id/speaker-reminders',
    summary: 'Remind speakers whose bio or slides are missing, each at most once in 24 hours',
    access: requireOrganizer('event'),
    body: z.object({speakerId: idSchema.optional()}),
    response: z.object({sentCount: z.int()}),
  }),
  uploadSlides: defineRoute({
    method: 'put',
    path: '/speakers/:id/sessions/:sessionId/slides',
    summary: 'Upload or replace the PDF slides of one of the speaker’s sessions',
    access: SPEAKER_ACCESS,
    upload: {maxBytes: MAX_SLIDES_BYTES},
    response: sessionSchema,
    rateLimit: {requestCount: 200, windowSeconds: 3600},
  }),
  deleteSlides: defineRoute({
    method: 'delete',
    path: '/speakers/:id/sessions/:sessionId/slides',
    summary: 'Remove a session’s slides',
    access: SPEAKER_ACCESS,
  }),
};
