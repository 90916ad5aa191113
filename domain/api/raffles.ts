import {z} from 'zod';
import {MAX_RAFFLE_TICKETS_PER_ENTRY} from '../fundraising';
import {MAX_AMOUNT_CENTS} from '../limits';
import {AUTHENTICATED_ACCESS, requireOrganizer} from './access';
import {positiveAmountSchema} from './fundraising';
import {CHECKOUT_RATE_LIMIT} from './payments';
import {createRequiredTextSchema, idSchema, timestampSchema} from './primitives';
import {defineRoute} from './route';

const COUNT_MESSAGE = `Choose 1 to ${MAX_RAFFLE_TICKETS_PER_ENTRY} tickets.`;
const LAWFULNESS_MESSAGE = 'Confirm that this raffle is lawful where you hold it.';

export const raffleInputSchema = z.object({
  prize: createRequiredTextSchema(120, 'Name the prize.'),
  priceCents: positiveAmountSchema.max(
    Math.floor(MAX_AMOUNT_CENTS / MAX_RAFFLE_TICKETS_PER_ENTRY),
    'That price is too high for a raffle ticket.',
  ),
  rules: createRequiredTextSchema(3000, 'Enter the rules.'),
  isOnSale: z.boolean().default(true),
  isConfirmedLawful: z.boolean(LAWFULNESS_MESSAGE).refine(Boolean, LAWFULNESS_MESSAGE),
});
export type RaffleInput = z.infer<typeof raffleInputSchema>;

const raffleSchema = z.object({
  eventId: idSchema,
  prize: z.string(),
  priceCents: z.int(),
  rules: z.string(),
  status: z.enum(['open', 'paused', 'drawn', 'cancelled']),
  /** True after the first sale, when the prize, price and rules can no longer change. */
  hasFixedTerms: z.boolean(),
  /** Paid, unrefunded tickets of existing accounts, and their entries; after the draw, those it was made from. */
  ticketCount: z.int(),
  entryCount: z.int(),
  viewerEntries: z.array(z.object({id: idSchema, firstNumber: z.int(), count: z.int()})),
  drawnAt: timestampSchema.nullable(),
  winnerEntryId: idSchema.nullable(),
  winningNumber: z.int().nullable(),
  /** These three are null unless the caller is an organizer. */
  winnerName: z.string().nullable(),
  winnerEmail: z.string().nullable(),
  drawnByName: z.string().nullable(),
});
export type Raffle = z.infer<typeof raffleSchema>;

const raffleEntryInputSchema = z.object({
  eventId: idSchema,
  count: z.int(COUNT_MESSAGE).min(1, COUNT_MESSAGE).max(MAX_RAFFLE_TICKETS_PER_ENTRY, COUNT_MESSAGE),
});
export type RaffleEntryInput = z.infer<typeof raffleEntryInputSchema>;

const raffleEntrySchema = raffleEntryInputSchema.extend({
  id: idSchema,
  userId: idSchema,
  paymentIntentId: idSchema,
});
export type RaffleEntry = z.infer<typeof raffleEntrySchema>;

export const raffleRoutes = {
  getRaffle: defineRoute({
    method: 'get',
    path: '/events/:id/raffle',
    summary: 'Get an event’s raffle and the caller’s ticket numbers',
    access: AUTHENTICATED_ACCESS,
    response: raffleSchema,
  }),
  saveRaffle: defineRoute({
    method: 'put',
    path: '/events/:id/raffle',
    summary: 'Set up an event’s raffle, or pause or resume its sales',
    access: requireOrganizer('event'),
    body: raffleInputSchema,
    response: raffleSchema,
  }),
  drawRaffle: defineRoute({
    method: 'post',
    path: '/events/:id/raffle/draw',
    summary: 'Close sales and draw the winner; a repeat returns the same result',
    access: requireOrganizer('event'),
    response: raffleSchema,
  }),
  createRaffleEntry: defineRoute({
    method: 'post',
    path: '/raffle-entries',
    summary: 'Start buying raffle tickets; they enter the draw once the payment succeeds',
    access: AUTHENTICATED_ACCESS,
    body: raffleEntryInputSchema,
    response: raffleEntrySchema,
    idempotent: true,
    rateLimit: CHECKOUT_RATE_LIMIT,
  }),
};
