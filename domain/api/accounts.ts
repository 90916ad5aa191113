import {z} from 'zod';
import {normalizePhoneNumber} from '../phone';
import {AUTHENTICATED_ACCESS, PUBLIC_ACCESS, requireCredential} from './access';
import {createTextSchema, emailSchema, idSchema, personNameSchema, timestampSchema} from './primitives';
import {defineRoute} from './route';

export const SIGN_IN_CODE_LENGTH = 6;

/** Per IP address, and high because a whole venue shares one. The tight limits are per email address. */
export const SIGN_IN_RATE_LIMIT = {requestCount: 2000, windowSeconds: 15 * 60};

export const identityProviderNameSchema = z.enum(['apple', 'google']);
export type IdentityProviderName = z.infer<typeof identityProviderNameSchema>;

export const phoneSchema = z
  .string()
  .max(40)
  .refine(
    value => normalizePhoneNumber(value) !== null,
    'Enter the number with its country code, like +1 202 555 0123.',
  )
  .overwrite(value => normalizePhoneNumber(value) ?? value);

const userSchema = z.object({
  id: idSchema,
  /** Empty until the user has given it. */
  name: z.string(),
  /** Null when the identity provider shared no verified address. */
  email: z.string().nullable(),
  phone: z.string().nullable(),
  authProvider: z.enum(['apple', 'google', 'email']),
  pushToken: z.string().nullable(),
});
export type User = z.infer<typeof userSchema>;

export const profileUpdateSchema = z
  .object({
    name: personNameSchema,
    phone: phoneSchema.nullable(),
    pushToken: createTextSchema(500).nullable(),
  })
  .partial();
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

export const authSessionSchema = z.object({token: z.string(), user: userSchema});
export type AuthSession = z.infer<typeof authSessionSchema>;

export const emailSignInRequestSchema = z.object({email: emailSchema});

const emailVerificationSchema = z.union([
  z.object({email: emailSchema, code: createTextSchema(20)}),
  z.object({linkToken: createTextSchema(200)}),
]);
export type EmailVerification = z.infer<typeof emailVerificationSchema>;

const claimInputSchema = z.object({claimToken: createTextSchema(200)});

const claimPreviewSchema = z.object({
  kind: z.enum(['ticket', 'membership', 'speaker', 'sponsor']),
  title: z.string(),
  wasAccepted: z.boolean(),
});
export type ClaimPreview = z.infer<typeof claimPreviewSchema>;

export const accountRoutes = {
  requestEmailSignIn: defineRoute({
    method: 'post',
    path: '/auth/email/request',
    summary: 'Email a single-use sign-in link and code',
    access: PUBLIC_ACCESS,
    body: emailSignInRequestSchema,
    response: z.object({expiresAt: timestampSchema}),
    rateLimit: SIGN_IN_RATE_LIMIT,
  }),
  verifyEmailSignIn: defineRoute({
    method: 'post',
    path: '/auth/email/verify',
    summary: 'Exchange an emailed code or link token for a bearer token',
    access: requireCredential('The emailed code or link token'),
    body: emailVerificationSchema,
    response: authSessionSchema,
    rateLimit: SIGN_IN_RATE_LIMIT,
  }),
  getSignInPage: defineRoute({
    method: 'get',
    path: '/sign-in/:linkToken',
    summary: 'Show a page that opens the sign-in link in the app, without consuming it',
    access: PUBLIC_ACCESS,
    responseType: 'text/html',
  }),
  deleteAuthSession: defineRoute({
    method: 'delete',
    path: '/auth/session',
    summary: 'Revoke the bearer token',
    access: AUTHENTICATED_ACCESS,
  }),
  previewClaimLink: defineRoute({
    method: 'post',
    path: '/claims/preview',
    summary: 'Describe a ticket or invitation without accepting it',
    access: AUTHENTICATED_ACCESS,
    body: claimInputSchema,
    response: claimPreviewSchema,
  }),
  redeemClaimLink: defineRoute({
    method: 'post',
    path: '/claims',
    summary: 'Accept a ticket or invitation that was sent to an email address',
    access: AUTHENTICATED_ACCESS,
    body: claimInputSchema,
    response: z.object({linkPath: z.string()}),
  }),
  getProfile: defineRoute({
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user',
    access: AUTHENTICATED_ACCESS,
    response: userSchema,
  }),
  updateProfile: defineRoute({
    method: 'patch',
    path: '/me',
    summary: 'Update the signed-in user',
    access: AUTHENTICATED_ACCESS,
    body: profileUpdateSchema,
    response: userSchema,
  }),
};
