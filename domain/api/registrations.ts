import {z} from 'zod';
import {CHECK_IN_ROLES} from '../roles';
import {requireRole} from './access';
import {orderInputSchema, orderSchema} from './orders';
import {emailSchema, idSchema, personNameSchema} from './primitives';
import {defineRoute} from './route';

export const manualRegistrationInputSchema = orderInputSchema
  .pick({qty: true, answers: true, holderNames: true, ticketAnswers: true})
  .extend({
    tierId: z.string('Choose a ticket.').pipe(idSchema),
    buyerName: personNameSchema,
    /** With an address, the tickets are emailed and belong to whoever signs in with it. */
    buyerEmail: emailSchema.nullish(),
    /** Ignored for a free tier. */
    paymentMethod: z.enum(['complimentary', 'cash', 'check'], 'Choose how they paid.'),
  });
export type ManualRegistrationInput = z.infer<typeof manualRegistrationInputSchema>;

export const manualRegistrationSchema = orderSchema.extend({
  tickets: z.array(z.object({id: idSchema, holderName: z.string(), code: z.string(), revision: z.int()})),
});
export type ManualRegistration = z.infer<typeof manualRegistrationSchema>;

export const registrationRoutes = {
  createManualRegistration: defineRoute({
    method: 'post',
    path: '/events/:id/registrations',
    summary: 'Add a complimentary, cash or check registration and issue its tickets',
    access: requireRole(CHECK_IN_ROLES, 'event'),
    body: manualRegistrationInputSchema,
    response: manualRegistrationSchema,
    idempotent: true,
    rateLimit: {requestCount: 1000, windowSeconds: 3600},
  }),
};
