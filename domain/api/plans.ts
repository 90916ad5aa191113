import {z} from 'zod';
import {BILLING_PERIODS} from '../plans';
import {requireOrganizer} from './access';
import {organizationSchema} from './organizations';
import {createRequiredTextSchema, timestampSchema} from './primitives';
import {defineRoute} from './route';

export const subscriptionStatusSchema = z.enum(['trial', 'active', 'expired']);
export type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>;

const planProductSchema = z.object({
  id: z.string(),
  period: z.enum(BILLING_PERIODS),
  listPriceCents: z.int(),
  priceCents: z.int(),
});
export type PlanProduct = z.infer<typeof planProductSchema>;

const planSchema = organizationSchema.pick({plan: true, trialEndsAt: true}).extend({
  subscription: z
    .object({
      source: z.enum(['store', 'operator']),
      status: subscriptionStatusSchema,
      expiresAt: timestampSchema,
    })
    .nullable(),
  upcomingEventCount: z.int(),
  discountStatus: z.enum(['ineligible', 'available', 'pending', 'rejected', 'verified']),
  discountRejectionReason: z.string().nullable(),
  products: z.array(planProductSchema),
  /** False when the server has no purchase verifier, so that plans are arranged with the operator. */
  hasStoreBilling: z.boolean(),
  operatorEmail: z.string().nullable(),
});
export type Plan = z.infer<typeof planSchema>;

export const discountRequestSchema = z.object({
  evidence: createRequiredTextSchema(1000, 'Enter a registration number or a link that we can check.'),
});

const planRouteSettings = {access: requireOrganizer('organization'), response: planSchema};

export const planRoutes = {
  getPlan: defineRoute({
    ...planRouteSettings,
    method: 'get',
    path: '/orgs/:id/plan',
    summary: 'Get the organization’s plan, which is `paid` during a trial, and its prices',
  }),
  startTrial: defineRoute({
    ...planRouteSettings,
    method: 'post',
    path: '/orgs/:id/trial',
    summary: 'Start the organization’s only trial of the paid plan',
    idempotent: true,
  }),
  recordSubscription: defineRoute({
    ...planRouteSettings,
    method: 'put',
    path: '/orgs/:id/subscription',
    summary: 'Have the server verify a store purchase and apply it',
    body: z.object({purchaseToken: createRequiredTextSchema(20_000, 'The purchase is missing.')}),
    rateLimit: {requestCount: 30, windowSeconds: 3600},
  }),
  requestDiscount: defineRoute({
    ...planRouteSettings,
    method: 'put',
    path: '/orgs/:id/discount-request',
    summary: 'Ask the operator to verify a nonprofit or school for the discount',
    body: discountRequestSchema,
  }),
};
