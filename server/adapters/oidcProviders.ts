import {readFile} from 'node:fs/promises';
import axios from 'axios';
import {createRemoteJWKSet, importPKCS8, jwtVerify, SignJWT} from 'jose';
import {z} from 'zod';
import {hashText} from '../crypto';
import {ConfigurationError, readOptionalEnvironment} from '../environment';
import type {IdentityProvider} from './identityProvider';

export interface OidcEndpoints {
  issuers: [string, ...string[]];
  authorizationUrl: string;
  tokenUrl: string;
  revocationUrl: string;
  jwksUrl: string;
}

interface OidcClient {
  endpoints: OidcEndpoints;
  clientId: string;
  getClientSecret(): Promise<string>;
  authorizationParameters: Record<string, string>;
  requiresRevocation: boolean;
}

const APPLE_ENDPOINTS: OidcEndpoints = {
  issuers: ['https://appleid.apple.com'],
  authorizationUrl: 'https://appleid.apple.com/auth/authorize',
  tokenUrl: 'https://appleid.apple.com/auth/token',
  revocationUrl: 'https://appleid.apple.com/auth/revoke',
  jwksUrl: 'https://appleid.apple.com/auth/keys',
};

const GOOGLE_ENDPOINTS: OidcEndpoints = {
  issuers: ['https://accounts.google.com', 'accounts.google.com'],
  authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenUrl: 'https://oauth2.googleapis.com/token',
  revocationUrl: 'https://oauth2.googleapis.com/revoke',
  jwksUrl: 'https://www.googleapis.com/oauth2/v3/certs',
};

const tokenResponseSchema = z.object({id_token: z.string(), refresh_token: z.string().optional()});

const claimsSchema = z.object({
  sub: z.string(),
  nonce: z.string(),
  name: z.string().optional(),
  email: z.string().toLowerCase().optional(),
  // Apple sends a boolean or its string form.
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
});

function createOidcProvider(client: OidcClient): IdentityProvider {
  const {endpoints, clientId} = client;
  const keySet = createRemoteJWKSet(new URL(endpoints.jwksUrl));

  async function postForm(url: string, fields: Record<string, string>): Promise<unknown> {
    const form = new URLSearchParams({
      ...fields,
      client_id: clientId,
      client_secret: await client.getClientSecret(),
    });
    return (await axios.post(url, form, {timeout: 10_000})).data;
  }

  return {
    buildAuthorizationUrl({redirectUri, state, nonce, codeVerifier}) {
      const parameters = new URLSearchParams({
        ...client.authorizationParameters,
        client_id: clientId,
        redirect_uri: redirectUri,
        response_type: 'code',
        state,
        nonce,
        code_challenge: hashText(codeVerifier).toString('base64url'),
        code_challenge_method: 'S256',
      });
      // Apple does not read "+" as a space in `scope`.
      return `${endpoints.authorizationUrl}?${parameters.toString().replaceAll('+', '%20')}`;
    },

    async exchangeCode(code, {redirectUri, nonce, codeVerifier}) {
      const tokens = tokenResponseSchema.parse(
        await postForm(endpoints.tokenUrl, {
          grant_type: 'authorization_code',
          code,
          redirect_uri: redirectUri,
          code_verifier: codeVerifier,
        }),
      );
      const {payload} = await jwtVerify(tokens.id_token, keySet, {
        issuer: endpoints.issuers,
        audience: clientId,
      });
      const claims = claimsSchema.parse(payload);
      if (claims.nonce !== nonce) {
        throw new Error(`ID token nonce does not match the request: issuer=${payload.iss}`);
      }
      return {
        subject: claims.sub,
        verifiedEmail: (claims.email_verified && claims.email) || null,
        name: claims.name ?? null,
        refreshToken: (client.requiresRevocation && tokens.refresh_token) || null,
      };
    },

    async revokeToken(refreshToken) {
      await postForm(endpoints.revocationUrl, {token: refreshToken, token_type_hint: 'refresh_token'});
    },
  };
}

export async function createAppleProvider(
  {
    clientId,
    teamId,
    keyId,
    privateKeyPem,
  }: {clientId: string; teamId: string; keyId: string; privateKeyPem: string},
  endpoints: OidcEndpoints,
): Promise<IdentityProvider> {
  const privateKey = await importPKCS8(privateKeyPem, 'ES256');
  return createOidcProvider({
    endpoints,
    clientId,
    authorizationParameters: {scope: 'name email', response_mode: 'form_post'},
    requiresRevocation: true,
    getClientSecret: () =>
      new SignJWT()
        .setProtectedHeader({alg: 'ES256', kid: keyId})
        .setIssuer(teamId)
        .setSubject(clientId)
        .setAudience(endpoints.issuers[0])
        .setIssuedAt()
        .setExpirationTime('5m')
        .sign(privateKey),
  });
}

export function createGoogleProvider(
  {clientId, clientSecret}: {clientId: string; clientSecret: string},
  endpoints: OidcEndpoints,
): IdentityProvider {
  return createOidcProvider({
    endpoints,
    clientId,
    authorizationParameters: {scope: 'openid email profile', prompt: 'select_account'},
    requiresRevocation: false,
    getClientSecret: async () => clientSecret,
  });
}

async function loadAppleProvider(): Promise<IdentityProvider | null> {
  const environment = readOptionalEnvironment(
    z.object({
      APPLE_SIGN_IN_CLIENT_ID: z.string(),
      APPLE_SIGN_IN_TEAM_ID: z.string(),
      APPLE_SIGN_IN_KEY_ID: z.string(),
      APPLE_SIGN_IN_KEY_FILE: z.string(),
    }),
  );
  if (!environment) {
    return null;
  }
  try {
    const settings = {
      clientId: environment.APPLE_SIGN_IN_CLIENT_ID,
      teamId: environment.APPLE_SIGN_IN_TEAM_ID,
      keyId: environment.APPLE_SIGN_IN_KEY_ID,
      privateKeyPem: await readFile(environment.APPLE_SIGN_IN_KEY_FILE, 'utf8'),
    };
    return await createAppleProvider(settings, APPLE_ENDPOINTS);
  } catch (error) {
    throw new ConfigurationError(
      `APPLE_SIGN_IN_KEY_FILE is not a readable .p8 key: ${(error as Error).message}`,
    );
  }
}

export async function loadIdentityProviders(): Promise<Record<'apple' | 'google', IdentityProvider | null>> {
  const google = readOptionalEnvironment(
    z.object({GOOGLE_SIGN_IN_CLIENT_ID: z.string(), GOOGLE_SIGN_IN_CLIENT_SECRET: z.string()}),
  );
  return {
    apple: await loadAppleProvider(),
    google:
      google &&
      createGoogleProvider(
        {clientId: google.GOOGLE_SIGN_IN_CLIENT_ID, clientSecret: google.GOOGLE_SIGN_IN_CLIENT_SECRET},
        GOOGLE_ENDPOINTS,
      ),
  };
}
