import {z} from 'zod';
import {PUBLIC_ACCESS, requireCredential} from './access';
import {authSessionSchema, SIGN_IN_RATE_LIMIT, type IdentityProviderName} from './accounts';
import {createTextSchema} from './primitives';
import {defineRoute} from './route';

const authorizationQuerySchema = z.object({
  redirect_uri: createTextSchema(500),
  state: createTextSchema(500),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});
export type AuthorizationQuery = z.infer<typeof authorizationQuerySchema>;

const providerCallbackSchema = z.object({
  state: createTextSchema(200),
  code: createTextSchema(2000).optional(),
  error: createTextSchema(200).optional(),
  /** JSON with the user's name, which Apple sends only at the first authorization. */
  user: createTextSchema(2000).optional(),
});
export type ProviderCallback = z.infer<typeof providerCallbackSchema>;

const authorizationGrantSchema = z.object({
  authorizationCode: createTextSchema(200),
  codeVerifier: createTextSchema(200),
});
export type AuthorizationGrant = z.infer<typeof authorizationGrantSchema>;

function defineRedemptionRoute<Provider extends IdentityProviderName>(provider: Provider) {
  return defineRoute({
    method: 'post',
    path: `/auth/${provider}`,
    summary: 'Exchange a one-time authorization code for a bearer token',
    access: requireCredential('The authorization code and its PKCE verifier'),
    body: authorizationGrantSchema,
    response: authSessionSchema,
    rateLimit: SIGN_IN_RATE_LIMIT,
  });
}

const CALLBACK_ACCESS = requireCredential('The single-use state and the provider’s code');

export const oauthRoutes = {
  startAuthorization: defineRoute({
    method: 'get',
    path: '/auth/:provider/authorize',
    summary: 'Start sign-in with Apple or Google',
    access: PUBLIC_ACCESS,
    query: authorizationQuerySchema,
    responseType: 'redirect',
    rateLimit: SIGN_IN_RATE_LIMIT,
  }),
  receiveGoogleCallback: defineRoute({
    method: 'get',
    path: '/auth/google/callback',
    summary: 'Receive Google’s authorization response and return to the app',
    access: CALLBACK_ACCESS,
    query: providerCallbackSchema,
    responseType: 'redirect',
  }),
  receiveAppleCallback: defineRoute({
    method: 'post',
    path: '/auth/apple/callback',
    summary: 'Receive Apple’s authorization response and return to the app',
    access: CALLBACK_ACCESS,
    body: providerCallbackSchema,
    bodyEncoding: 'form',
    responseType: 'redirect',
  }),
  signInWithApple: defineRedemptionRoute('apple'),
  signInWithGoogle: defineRedemptionRoute('google'),
};
