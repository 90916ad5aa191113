import {z} from 'zod';
import {ORGANIZER_ROLES} from '../roles';
import {AUTHENTICATED_ACCESS, requireOrganizer, requireRole} from './access';
import {reasonInputSchema} from './editing';
import {eventSummarySchema} from './events';
import {offlinePaymentInputSchema, positiveAmountSchema} from './fundraising';
import {paymentMethodSchema} from './payments';
import {
  amountSchema,
  capacitySchema,
  createRequiredTextSchema,
  createTextSchema,
  emailSchema,
  idSchema,
} from './primitives';
import {defineRoute} from './route';

export const MAX_SPONSOR_PACKAGES_PER_EVENT = 30;
export const MAX_REPS_PER_SPONSOR = 25;

const WEBSITE_URL_PATTERN = /^https?:\/\/[^\s/@.:]+(\.[^\s/@.]+)+(\/\S*)?$/i;

export const sponsorPackageInputSchema = z.object({
  name: createRequiredTextSchema(80, 'Enter a name.'),
  priceCents: positiveAmountSchema,
  /** Fair value of the benefits, for the receipt. */
  goodsValueCents: amountSchema.nullish(),
  /** One benefit per line. */
  benefits: createTextSchema(1000).optional(),
  quantity: capacitySchema.nullish(),
  leadScanning: z.boolean().optional(),
});
export type SponsorPackageInput = z.infer<typeof sponsorPackageInputSchema>;

const sponsorPackageSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  name: z.string(),
  priceCents: z.int(),
  goodsValueCents: z.int().nullable(),
  benefits: z.string(),
  quantity: z.int().nullable(),
  leadScanning: z.boolean(),
  soldCount: z.int(),
});
export type SponsorPackage = z.infer<typeof sponsorPackageSchema>;

export function isPackageSoldOut({quantity, soldCount}: SponsorPackage): boolean {
  return quantity !== null && soldCount >= quantity;
}

export const sponsorProfileSchema = z.object({
  name: createRequiredTextSchema(100, 'Enter the sponsor’s name.'),
  logoFileId: idSchema.nullish(),
  /** An address without a scheme gets `https://`. */
  websiteUrl: createTextSchema(500)
    .overwrite(text => (text === '' || text.includes('://') ? text : `https://${text}`))
    .refine(url => url === '' || WEBSITE_URL_PATTERN.test(url), 'Enter a web address, such as example.com.')
    .meta({format: 'uri'})
    .optional(),
});
export type SponsorProfile = z.infer<typeof sponsorProfileSchema>;

export const offlineSponsorInputSchema = offlinePaymentInputSchema.extend({profile: sponsorProfileSchema});
export type OfflineSponsorInput = z.infer<typeof offlineSponsorInputSchema>;

/** `version` is that of the profile that the organizer saw. */
const profileReviewSchema = reasonInputSchema.extend({isAccepted: z.boolean(), version: z.int32()});
export type ProfileReview = z.infer<typeof profileReviewSchema>;

const sponsorListingSchema = z.object({
  id: idSchema,
  name: z.string(),
  logoUrl: z.string().nullable(),
  websiteUrl: z.string(),
  packageName: z.string(),
});
export type SponsorListing = z.infer<typeof sponsorListingSchema>;

const sponsorRepSchema = z.object({
  id: idSchema,
  userId: idSchema,
  name: z.string(),
  email: z.string().nullable(),
  hasSignedIn: z.boolean(),
  isPayer: z.boolean(),
});
type SponsorRep = z.infer<typeof sponsorRepSchema>;

const sponsorSchema = sponsorListingSchema.extend({
  eventId: idSchema,
  status: z.enum(['paid', 'refunded']),
  version: z.int(),
  reviewStatus: z.enum(['pending', 'accepted', 'declined']),
  reviewNote: z.string(),
  /** True while an accepted profile, possibly an earlier one, is on the event page. */
  isListed: z.boolean(),
  leadScanning: z.boolean(),
  leadCount: z.int(),
  paymentId: idSchema,
  paymentMethod: paymentMethodSchema,
  amountCents: z.int(),
  hasFailedRefund: z.boolean(),
  reps: z.array(sponsorRepSchema),
});
export type Sponsor = z.infer<typeof sponsorSchema>;

export function findSponsorRep({reps}: Sponsor, userId: string): SponsorRep | undefined {
  return reps.find(rep => rep.userId === userId);
}

const sponsorshipSchema = z.object({
  event: eventSummarySchema,
  acceptsCards: z.boolean(),
  isOrganizer: z.boolean(),
  packages: z.array(sponsorPackageSchema),
  /** Accepted profiles, by descending package price. */
  listings: z.array(sponsorListingSchema),
  /** Every sponsor for an organizer; for anyone else, those that they represent. */
  sponsors: z.array(sponsorSchema),
});
export type Sponsorship = z.infer<typeof sponsorshipSchema>;

/** The handler also checks that a caller who is not an organizer represents this sponsor. */
export const SPONSOR_TEAM_ACCESS = requireRole([...ORGANIZER_ROLES, 'sponsor'], 'sponsor');

export const sponsorRoutes = {
  getSponsorship: defineRoute({
    method: 'get',
    path: '/events/:id/sponsorship',
    summary: 'Get an event’s sponsor packages and sponsors',
    access: AUTHENTICATED_ACCESS,
    response: sponsorshipSchema,
  }),
  createSponsorPackage: defineRoute({
    method: 'post',
    path: '/events/:id/sponsor-packages',
    summary: 'Add a sponsor package',
    access: requireOrganizer('event'),
    body: sponsorPackageInputSchema,
    response: sponsorPackageSchema,
    idempotent: true,
  }),
  updateSponsorPackage: defineRoute({
    method: 'patch',
    path: '/sponsor-packages/:id',
    summary: 'Edit a sponsor package',
    access: requireOrganizer('sponsorPackage'),
    body: sponsorPackageInputSchema.partial(),
    response: sponsorPackageSchema,
  }),
  archiveSponsorPackage: defineRoute({
    method: 'delete',
    path: '/sponsor-packages/:id',
    summary: 'Stop selling a sponsor package; its sponsors keep it',
    access: requireOrganizer('sponsorPackage'),
  }),
  createSponsor: defineRoute({
    method: 'post',
    path: '/sponsor-packages/:id/sponsors',
    summary: 'Start buying a package by card; it counts once its payment succeeds',
    access: AUTHENTICATED_ACCESS,
    body: sponsorProfileSchema,
    response: z.object({id: idSchema, paymentIntentId: idSchema}),
    idempotent: true,
    rateLimit: {requestCount: 30, windowSeconds: 15 * 60},
  }),
  recordOfflineSponsor: defineRoute({
    method: 'post',
    path: '/sponsor-packages/:id/offline-sponsors',
    summary: 'Record a sponsor who paid by check or in cash',
    access: requireOrganizer('sponsorPackage'),
    body: offlineSponsorInputSchema,
    response: sponsorSchema,
    idempotent: true,
  }),
  updateSponsorProfile: defineRoute({
    method: 'patch',
    path: '/sponsors/:id',
    summary: 'Edit a sponsor’s name, logo and link; a rep’s edit awaits review',
    access: SPONSOR_TEAM_ACCESS,
    body: sponsorProfileSchema,
    response: sponsorSchema,
    rateLimit: {requestCount: 120, windowSeconds: 60 * 60},
  }),
  reviewSponsorProfile: defineRoute({
    method: 'post',
    path: '/sponsors/:id/review',
    summary: 'Show a sponsor’s profile on the event page, or decline and hide it',
    access: requireOrganizer('sponsor'),
    body: profileReviewSchema,
    response: sponsorSchema,
  }),
  refundSponsor: defineRoute({
    method: 'post',
    path: '/sponsors/:id/refund',
    summary: 'Refund a sponsor and end its reps’ access',
    access: requireOrganizer('sponsor'),
    response: sponsorSchema,
  }),
  inviteSponsorRep: defineRoute({
    method: 'post',
    path: '/sponsors/:id/reps',
    summary: 'Invite a rep by email, or repeat the invitation',
    access: SPONSOR_TEAM_ACCESS,
    body: z.object({email: emailSchema}),
    response: sponsorRepSchema.pick({id: true}),
    rateLimit: {requestCount: 60, windowSeconds: 60 * 60},
  }),
  removeSponsorRep: defineRoute({
    method: 'delete',
    path: '/sponsors/:id/reps/:repId',
    summary: 'Remove a rep; the sponsor keeps their leads',
    access: SPONSOR_TEAM_ACCESS,
  }),
};
