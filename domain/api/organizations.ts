import {z} from 'zod';
import {ROLES, type Role} from '../roles';
import {AUTHENTICATED_ACCESS, requireOrganizer} from './access';
import {baseVersionSchema} from './editing';
import {
  createRequiredTextSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  timestampSchema,
} from './primitives';
import {defineRoute} from './route';

const organizationTypeSchema = z.enum(['nonprofit', 'school', 'association', 'other'], 'Choose a type.');

export const ORGANIZATION_TYPE_LABELS: Record<z.infer<typeof organizationTypeSchema>, string> = {
  nonprofit: 'Nonprofit',
  school: 'School',
  association: 'Association',
  other: 'Other',
};

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  admin: 'Admin',
  staff: 'Check-in staff',
  reviewer: 'Reviewer',
  sponsor: 'Sponsor rep',
};

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  owner: 'Manage everything, including who the owners are',
  admin: 'Manage events, registrations and money',
  staff: 'Scan tickets, add walk-ins and print badges',
  reviewer: 'Score abstracts sent to the call for papers',
  sponsor: 'Scan badges to collect leads',
};

export const organizationSchema = z.object({
  id: idSchema,
  name: z.string(),
  type: organizationTypeSchema,
  contactEmail: z.string().nullable(),
  taxId: z.string().nullable(),
  logoUrl: z.string().nullable(),
  discountVerified: z.boolean(),
  plan: z.enum(['free', 'paid']),
  trialEndsAt: timestampSchema.nullable(),
  payoutAccountId: z.string().nullable(),
  payoutStatus: z.enum(['none', 'pending', 'active']),
  version: z.int(),
});
export type Organization = z.infer<typeof organizationSchema>;

export const organizationInputSchema = z.object({
  name: createRequiredTextSchema(120, 'Enter the organization’s name.'),
  type: organizationTypeSchema,
  contactEmail: emailSchema.nullish(),
  taxId: createTextSchema(40).nullish(),
  logoFileId: idSchema.nullish(),
});
export type OrganizationInput = z.infer<typeof organizationInputSchema>;

const organizationUpdateSchema = organizationInputSchema.partial().extend({version: baseVersionSchema});
export type OrganizationUpdate = z.infer<typeof organizationUpdateSchema>;

const payoutAccountSchema = z.object({
  status: z.enum(['pending', 'active']),
  onboardingUrl: z.string(),
});
export type PayoutAccount = z.infer<typeof payoutAccountSchema>;

export const membershipSchema = z.object({
  id: idSchema,
  userId: idSchema,
  orgId: idSchema,
  role: z.enum(ROLES),
  /** Null when the role covers every event of the organization. */
  eventId: idSchema.nullable(),
});
export type Membership = z.infer<typeof membershipSchema>;

export const membershipInputSchema = z.object({
  email: emailSchema,
  role: z.enum(ROLES),
  eventId: idSchema.nullish(),
});
export type MembershipInput = z.infer<typeof membershipInputSchema>;

export const organizationRoutes = {
  createOrganization: defineRoute({
    method: 'post',
    path: '/orgs',
    summary: 'Create an organization that the caller owns',
    access: AUTHENTICATED_ACCESS,
    body: organizationInputSchema,
    response: organizationSchema,
    idempotent: true,
    rateLimit: {requestCount: 100, windowSeconds: 3600},
  }),
  getOrganization: defineRoute({
    method: 'get',
    path: '/orgs/:id',
    summary: 'Get an organization',
    access: requireOrganizer('organization'),
    response: organizationSchema,
  }),
  updateOrganization: defineRoute({
    method: 'patch',
    path: '/orgs/:id',
    summary: 'Edit an organization',
    access: requireOrganizer('organization'),
    body: organizationUpdateSchema,
    response: organizationSchema,
  }),
  createPayoutAccount: defineRoute({
    method: 'post',
    path: '/orgs/:id/payout-account',
    summary: 'Create the organization’s account at the payment processor, or refresh its status',
    access: requireOrganizer('organization'),
    response: payoutAccountSchema,
  }),
  createMembership: defineRoute({
    method: 'post',
    path: '/orgs/:id/memberships',
    summary: 'Give a role to whoever signs in with an email address',
    access: requireOrganizer('organization'),
    body: membershipInputSchema,
    response: membershipSchema,
    rateLimit: {requestCount: 200, windowSeconds: 3600},
  }),
};
