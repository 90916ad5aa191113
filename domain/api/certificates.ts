import {z} from 'zod';
import {AUTHENTICATED_ACCESS, requireCredential} from './access';
import {idSchema} from './primitives';
import {defineRoute} from './route';
import {TICKET_HOLDER_ACCESS} from './tickets';

export const certificateRoutes = {
  getCertificate: defineRoute({
    method: 'get',
    path: '/tickets/:id/certificate',
    summary: 'Download the certificate of a checked-in ticket whose holder has submitted the survey',
    access: TICKET_HOLDER_ACCESS,
    responseType: 'application/pdf',
    rateLimit: {requestCount: 40, windowSeconds: 600},
  }),
  getCertificatePage: defineRoute({
    method: 'get',
    path: '/certificates/:code',
    summary: 'Show the page that verifies a certificate',
    access: requireCredential('The code printed on the certificate'),
    responseType: 'text/html',
  }),
  recordOnlineAttendance: defineRoute({
    method: 'post',
    path: '/events/:id/join',
    summary: 'Check the caller in as they open the join link of an event that is running',
    access: AUTHENTICATED_ACCESS,
    response: z.object({isCheckedIn: z.boolean()}),
  }),
  followJoinLink: defineRoute({
    method: 'get',
    path: '/events/:id/join',
    summary: 'Check in the attendee whose calendar entry holds this link, and redirect to the meeting',
    access: requireCredential('The signature of the event and user IDs'),
    query: z.object({userId: idSchema, signature: z.string().max(100)}),
    responseType: 'redirect',
  }),
};
