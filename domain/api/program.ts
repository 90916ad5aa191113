import {z} from 'zod';
import {PUBLIC_ACCESS, requireOrganizer} from './access';
import {eventSummarySchema} from './events';
import {storedImageSchema} from './files';
import {
  createRequiredTextSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  personNameSchema,
  timestampSchema,
} from './primitives';
import {defineRoute} from './route';

export const MAX_SESSIONS_PER_EVENT = 5000;
export const MAX_SPEAKERS_PER_SESSION = 50;
const MAX_SESSION_TITLE_LENGTH = 300;
const MAX_SESSION_DESCRIPTION_LENGTH = 20_000;
export const MAX_SPEAKER_BIO_LENGTH = 1500;

const roomSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  name: z.string(),
  /** Fractions of the floor plan's width and height; both are null for a room without a pin. */
  mapX: z.number().nullable(),
  mapY: z.number().nullable(),
});
export type Room = z.infer<typeof roomSchema>;

const trackSchema = z.object({id: idSchema, eventId: idSchema, name: z.string(), color: z.string()});
export type Track = z.infer<typeof trackSchema>;

const speakerSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  name: z.string(),
  affiliation: z.string(),
  bio: z.string(),
  photoUrl: z.string().nullable(),
});
export type Speaker = z.infer<typeof speakerSchema>;

/** A speaker with the fields that the public program omits. */
export const managedSpeakerSchema = speakerSchema.extend({
  userId: idSchema.nullable(),
  email: z.string().nullable(),
});
export type ManagedSpeaker = z.infer<typeof managedSpeakerSchema>;

export const sessionSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  title: z.string(),
  description: z.string(),
  roomId: idSchema.nullable(),
  trackId: idSchema.nullable(),
  /** In display order. */
  speakerIds: z.array(idSchema),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  isCancelled: z.boolean(),
  slidesUrl: z.string().nullable(),
});
export type Session = z.infer<typeof sessionSchema>;

/** Everything that the program, schedule and map screens need, so that they work from this response alone. */
const programSchema = z.object({
  /** The response's ETag. */
  version: z.string(),
  event: eventSummarySchema.pick({
    id: true,
    title: true,
    status: true,
    startsAt: true,
    endsAt: true,
    timezone: true,
    venue: true,
  }),
  mapImage: storedImageSchema.nullable(),
  /** Ordered by start, then by room. */
  sessions: z.array(sessionSchema),
  rooms: z.array(roomSchema),
  tracks: z.array(trackSchema),
  speakers: z.array(speakerSchema),
});
export type Program = z.infer<typeof programSchema>;

const mapCoordinateSchema = z.number().min(0).max(1).nullish();

export const roomInputSchema = z.object({
  name: createRequiredTextSchema(200, 'Enter a name for the room.'),
  mapX: mapCoordinateSchema,
  mapY: mapCoordinateSchema,
});
export type RoomInput = z.infer<typeof roomInputSchema>;

export const trackInputSchema = z.object({
  name: createRequiredTextSchema(150, 'Enter a name for the track.'),
  /** Defaults to the next of `categoryColors`. */
  color: z
    .string()
    .regex(/^#[0-9a-fA-F]{6}$/, 'Choose a color.')
    .optional(),
});
export type TrackInput = z.infer<typeof trackInputSchema>;

export const speakerInputSchema = z.object({
  name: personNameSchema,
  email: emailSchema.nullish(),
  affiliation: createTextSchema(150).optional(),
  bio: createTextSchema(MAX_SPEAKER_BIO_LENGTH).optional(),
  photoFileId: idSchema.nullish(),
});
export type SpeakerInput = z.infer<typeof speakerInputSchema>;

export const sessionInputSchema = z.object({
  title: createRequiredTextSchema(MAX_SESSION_TITLE_LENGTH, 'Enter a title.'),
  description: createTextSchema(MAX_SESSION_DESCRIPTION_LENGTH).optional(),
  roomId: idSchema.nullish(),
  trackId: idSchema.nullish(),
  speakerIds: z
    .array(idSchema)
    .max(MAX_SPEAKERS_PER_SESSION, `A session has at most ${MAX_SPEAKERS_PER_SESSION} speakers.`)
    .optional(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
});
export type SessionInput = z.infer<typeof sessionInputSchema>;

const sessionUpdateSchema = sessionInputSchema.extend({isCancelled: z.boolean()}).partial();
export type SessionUpdate = z.infer<typeof sessionUpdateSchema>;

const programManagementSchema = z.object({
  /** How many users have each session in their schedule, by session ID; a session with none is absent. */
  scheduleItemCounts: z.record(z.string(), z.int()),
  speakers: z.array(managedSpeakerSchema),
});

export const programRoutes = {
  getProgram: defineRoute({
    method: 'get',
    path: '/events/:id/program',
    summary: 'Get the whole program; answers 304 to a current If-None-Match',
    access: PUBLIC_ACCESS,
    response: programSchema,
  }),
  getProgramManagement: defineRoute({
    method: 'get',
    path: '/events/:id/program/management',
    summary: 'Get the parts of the program that only organizers see',
    access: requireOrganizer('event'),
    response: programManagementSchema,
  }),
  createRoom: defineRoute({
    method: 'post',
    path: '/events/:id/rooms',
    summary: 'Add a room',
    access: requireOrganizer('event'),
    body: roomInputSchema,
    response: roomSchema,
    idempotent: true,
  }),
  updateRoom: defineRoute({
    method: 'patch',
    path: '/rooms/:id',
    summary: 'Rename a room or move its pin',
    access: requireOrganizer('room'),
    body: roomInputSchema.partial(),
    response: roomSchema,
  }),
  deleteRoom: defineRoute({
    method: 'delete',
    path: '/rooms/:id',
    summary: 'Delete a room; its sessions stay, without a room',
    access: requireOrganizer('room'),
  }),
  createTrack: defineRoute({
    method: 'post',
    path: '/events/:id/tracks',
    summary: 'Add a track',
    access: requireOrganizer('event'),
    body: trackInputSchema,
    response: trackSchema,
    idempotent: true,
  }),
  updateTrack: defineRoute({
    method: 'patch',
    path: '/tracks/:id',
    summary: 'Edit a track',
    access: requireOrganizer('track'),
    body: trackInputSchema.partial(),
    response: trackSchema,
  }),
  deleteTrack: defineRoute({
    method: 'delete',
    path: '/tracks/:id',
    summary: 'Delete a track; its sessions stay, without a track',
    access: requireOrganizer('track'),
  }),
  createSpeaker: defineRoute({
    method: 'post',
    path: '/events/:id/speakers',
    summary: 'Add a speaker',
    access: requireOrganizer('event'),
    body: speakerInputSchema,
    response: managedSpeakerSchema,
    idempotent: true,
  }),
  updateSpeaker: defineRoute({
    method: 'patch',
    path: '/speakers/:id',
    summary: 'Edit a speaker; speakers may edit their own profile but not its email address',
    access: requireOrganizer('speaker', {allowsResourceOwner: true}),
    body: speakerInputSchema.partial(),
    response: managedSpeakerSchema,
  }),
  deleteSpeaker: defineRoute({
    method: 'delete',
    path: '/speakers/:id',
    summary: 'Delete a speaker and remove them from their sessions',
    access: requireOrganizer('speaker'),
  }),
  createSession: defineRoute({
    method: 'post',
    path: '/events/:id/sessions',
    summary: 'Add a session',
    access: requireOrganizer('event'),
    body: sessionInputSchema,
    response: sessionSchema,
    idempotent: true,
  }),
  updateSession: defineRoute({
    method: 'patch',
    path: '/sessions/:id',
    summary: 'Edit, move, cancel or reinstate a session, notifying users who have it in their schedule',
    access: requireOrganizer('session'),
    body: sessionUpdateSchema,
    response: sessionSchema,
  }),
  deleteSession: defineRoute({
    method: 'delete',
    path: '/sessions/:id',
    summary: 'Delete a session, notifying users who have it in their schedule',
    access: requireOrganizer('session'),
  }),
};
