import {z} from 'zod';
import {AUTHENTICATED_ACCESS, requireCredential, requireRole} from './access';
import {createListSchema, createTextSchema, idSchema, timestampSchema} from './primitives';
import {defineRoute} from './route';
import {SPONSOR_TEAM_ACCESS} from './sponsors';

export const leadNoteSchema = createTextSchema(5000);

/** `tokenHash` proves that the current token was scanned, and cannot be used to enter the event. */
const ticketReferenceSchema = z.union([
  z.object({ticketId: idSchema, tokenHash: createTextSchema(64)}),
  z.object({code: createTextSchema(32)}),
]);
export type TicketReference = z.infer<typeof ticketReferenceSchema>;

const leadCaptureSchema = z.object({
  ticket: ticketReferenceSchema,
  /** Appended to the lead's note, unless that already has these lines. */
  note: leadNoteSchema.optional(),
  scannedAt: timestampSchema.optional(),
});
export type LeadCapture = z.infer<typeof leadCaptureSchema>;

const leadSchema = z.object({
  id: idSchema,
  sponsorMembershipId: idSchema.nullable(),
  ticketId: idSchema,
  name: z.string(),
  /** Null for a guest whose ticket is in someone else's account. */
  email: z.string().nullable(),
  note: z.string(),
  repName: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Lead = z.infer<typeof leadSchema>;

const capturedLeadSchema = leadSchema.extend({isNew: z.boolean()});
export type CapturedLead = z.infer<typeof capturedLeadSchema>;

const leadNoteUpdateSchema = z.object({note: leadNoteSchema, previousNote: leadNoteSchema});
export type LeadNoteUpdate = z.infer<typeof leadNoteUpdateSchema>;

const leadSharingSchema = z.object({hasLeadScanning: z.boolean(), isSharing: z.boolean()});
export type LeadSharing = z.infer<typeof leadSharingSchema>;

/** The handler also checks that the caller represents this sponsor. */
const REP_ACCESS = requireRole(['sponsor'], 'sponsor');

const OPT_OUT_PAGE = {
  path: '/lead-opt-out/:eventId/:userId/:token',
  access: requireCredential('The token from the holder’s ticket email'),
  responseType: 'text/html',
} as const;

export const leadRoutes = {
  captureLead: defineRoute({
    method: 'post',
    path: '/sponsors/:id/leads',
    summary: 'Save the holder of a scanned ticket as a lead; a repeat returns the same lead',
    access: REP_ACCESS,
    body: leadCaptureSchema,
    response: capturedLeadSchema,
  }),
  listLeads: defineRoute({
    method: 'get',
    path: '/sponsors/:id/leads',
    summary: 'List a sponsor’s leads, newest first',
    access: REP_ACCESS,
    response: createListSchema(leadSchema),
  }),
  exportLeads: defineRoute({
    method: 'get',
    path: '/sponsors/:id/leads.csv',
    summary: 'Download a sponsor’s leads',
    access: SPONSOR_TEAM_ACCESS,
    responseType: 'text/csv',
  }),
  updateLeadNote: defineRoute({
    method: 'patch',
    path: '/sponsors/:id/leads/:leadId',
    summary: 'Replace a lead’s note; 409 when it is no longer `previousNote`',
    access: REP_ACCESS,
    body: leadNoteUpdateSchema,
    response: leadSchema,
  }),
  deleteLead: defineRoute({
    method: 'delete',
    path: '/sponsors/:id/leads/:leadId',
    summary: 'Delete a lead',
    access: REP_ACCESS,
  }),
  getLeadSharing: defineRoute({
    method: 'get',
    path: '/events/:id/lead-sharing',
    summary: 'Get whether sponsors who scan the caller’s ticket receive their name and email',
    access: AUTHENTICATED_ACCESS,
    response: leadSharingSchema,
  }),
  saveLeadSharing: defineRoute({
    method: 'put',
    path: '/events/:id/lead-sharing',
    summary: 'Turn sharing with an event’s sponsors on or off, for earlier scans too',
    access: AUTHENTICATED_ACCESS,
    body: leadSharingSchema.pick({isSharing: true}),
    response: leadSharingSchema,
  }),
  getLeadOptOutPage: defineRoute({
    method: 'get',
    summary: 'Show a page that asks whether to stop sharing with sponsors',
    ...OPT_OUT_PAGE,
  }),
  submitLeadOptOut: defineRoute({
    method: 'post',
    summary: 'Stop sharing with an event’s sponsors',
    ...OPT_OUT_PAGE,
  }),
};
