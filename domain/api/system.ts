import {z} from 'zod';
import {PUBLIC_ACCESS} from './access';
import {identityProviderNameSchema} from './accounts';
import {defineRoute} from './route';

/** Every response carries the server's time, in epoch milliseconds, in this header. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** Reports which optional services the operator has configured. */
const serverCapabilitiesSchema = z.object({
  identityProviders: z.array(identityProviderNameSchema),
  hasCardPayments: z.boolean(),
  hasSms: z.boolean(),
  /** Null when the server cannot issue wallet passes. */
  passTypeIdentifier: z.string().nullable(),
  termsUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
});

export const systemRoutes = {
  getHealth: defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Answer 200 when the server can reach its database',
    access: PUBLIC_ACCESS,
    response: z.object({status: z.literal('ok')}),
  }),
  getConfig: defineRoute({
    method: 'get',
    path: '/config',
    summary: 'List the optional services that are configured',
    access: PUBLIC_ACCESS,
    response: serverCapabilitiesSchema,
  }),
  getAppleAppSiteAssociation: defineRoute({
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    summary: 'Tell iOS which links open the app',
    access: PUBLIC_ACCESS,
    responseType: 'application/json',
  }),
  getAndroidAssetLinks: defineRoute({
    method: 'get',
    path: '/.well-known/assetlinks.json',
    summary: 'Tell Android that the app may open this server’s links',
    access: PUBLIC_ACCESS,
    responseType: 'application/json',
  }),
  getOpenAppPage: defineRoute({
    method: 'get',
    path: '/open',
    summary: 'Show a page that opens a screen of the app',
    access: PUBLIC_ACCESS,
    // A link copied out of a sentence can end in its punctuation, which the app ignores.
    query: z.object({
      path: z
        .string()
        .regex(/^[\w/-]{1,200}[.,;!)]{0,3}$/, 'This link isn’t complete. Open it again from your email.'),
    }),
    responseType: 'text/html',
  }),
};
