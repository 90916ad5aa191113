import {z} from 'zod';
import type {AuthSession, IdentityProviderName} from '../../../domain/api/accounts';
import type {AuthorizationGrant, AuthorizationQuery, ProviderCallback} from '../../../domain/api/oauth';
import {personNameSchema} from '../../../domain/api/primitives';
import {addSeconds} from '../../../domain/time';
import type {AuthorizationRequest, ExternalIdentity, IdentityProvider} from '../../adapters/identityProvider';
import type {AppContext, Transaction} from '../../context';
import {deriveSecret, encryptText, generateToken, hashText} from '../../crypto';
import {acquireAdvisoryLock, runInTransaction} from '../../db/transaction';
import {requireFound, ValidationError} from '../../http/errors';
import {createAuthSession} from './authSessions';
import {
  consumeOauthFlow,
  findIdentityUserId,
  insertOauthFlow,
  setUserNameIfEmpty,
  upsertIdentity,
  type OauthFlow,
} from './oauthQueries';
import {upsertUserByEmail} from './queries';

const STATE_SECONDS = 15 * 60;
const AUTHORIZATION_CODE_SECONDS = 2 * 60;
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];
const EXPIRED_MESSAGE = 'That sign-in has expired. Please start again in the app.';

const appleUserSchema = z.object({
  name: z.object({firstName: z.string().default(''), lastName: z.string().default('')}),
});

function getProvider(context: AppContext, providerName: IdentityProviderName): IdentityProvider {
  return requireFound(context.identityProviders[providerName], 'That way of signing in isn’t available.');
}

/** The nonce and verifier derive from `state`, so neither is stored. */
function buildAuthorizationRequest(
  {config}: AppContext,
  providerName: IdentityProviderName,
  state: string,
): AuthorizationRequest {
  return {
    redirectUri: `${config.publicUrl}/auth/${providerName}/callback`,
    state,
    nonce: deriveSecret(config, 'oauth-nonce', state),
    codeVerifier: deriveSecret(config, 'oauth-verifier', state),
  };
}

/** Stores `flow` and returns the single-use token that continues it. */
async function storeFlow({db, clock}: AppContext, flow: OauthFlow, lifetimeSeconds: number): Promise<string> {
  const token = generateToken();
  await insertOauthFlow(db, {
    ...flow,
    tokenHash: hashText(token),
    expiresAt: addSeconds(clock.getCurrentTime(), lifetimeSeconds),
  });
  return token;
}

/** Returns the provider's URL to which the browser goes next. */
export async function startAuthorization(
  context: AppContext,
  providerName: IdentityProviderName,
  query: AuthorizationQuery,
): Promise<string> {
  const provider = getProvider(context, providerName);
  if (query.redirect_uri !== context.config.oauthRedirectUrl) {
    throw new ValidationError({redirect_uri: 'This sign-in did not start in the Turnout app.'});
  }
  const flow = {
    provider: providerName,
    clientState: query.state,
    clientCodeChallenge: query.code_challenge,
    userId: null,
  };
  const state = await storeFlow(context, flow, STATE_SECONDS);
  return provider.buildAuthorizationUrl(buildAuthorizationRequest(context, providerName, state));
}

function parseAppleName(userJson: string | undefined): string | undefined {
  const name = appleUserSchema.safeParse(JSON.parse(userJson || 'null')).data?.name;
  return name && `${name.firstName} ${name.lastName}`;
}

/** Finds the user by provider and subject; a new identity joins an account only through a verified address. */
async function linkIdentity(
  transaction: Transaction,
  provider: IdentityProviderName,
  identity: ExternalIdentity,
): Promise<string> {
  const {db, clock, config} = transaction;
  const {subject, verifiedEmail, refreshToken} = identity;
  await acquireAdvisoryLock(transaction, `identity ${provider} ${subject}`);
  const userId =
    (await findIdentityUserId(db, provider, subject)) ??
    (await upsertUserByEmail(db, verifiedEmail, clock.getCurrentTime())).id;
  await upsertIdentity(db, {
    provider,
    subject,
    userId,
    encryptedRefreshToken: refreshToken ? encryptText(config, refreshToken) : null,
  });
  await setUserNameIfEmpty(db, userId, personNameSchema.safeParse(identity.name).data ?? '');
  return userId;
}

/** Returns the app's redirect URL, with a one-time code or an OAuth error. */
export async function completeAuthorization(
  context: AppContext,
  providerName: IdentityProviderName,
  callback: ProviderCallback,
): Promise<string> {
  const flow = await consumeOauthFlow(
    context.db,
    providerName,
    hashText(callback.state),
    context.clock.getCurrentTime(),
  );
  if (!flow || flow.userId) {
    throw new ValidationError({state: EXPIRED_MESSAGE});
  }
  const buildRedirectUrl = (parameters: Record<string, string>) =>
    `${context.config.oauthRedirectUrl}?${new URLSearchParams({...parameters, state: flow.clientState})}`;
  if (!callback.code) {
    return buildRedirectUrl({
      error: CANCELLATION_ERRORS.includes(callback.error ?? '') ? 'access_denied' : 'server_error',
    });
  }
  try {
    const request = buildAuthorizationRequest(context, providerName, callback.state);
    const identity = await getProvider(context, providerName).exchangeCode(callback.code, request);
    const name = identity.name ?? parseAppleName(callback.user) ?? null;
    const userId = await runInTransaction(context, transaction =>
      linkIdentity(transaction, providerName, {...identity, name}),
    );
    return buildRedirectUrl({code: await storeFlow(context, {...flow, userId}, AUTHORIZATION_CODE_SECONDS)});
  } catch (err) {
    context.logger.warn({err, provider: providerName}, 'identity provider code exchange failed');
    return buildRedirectUrl({error: 'server_error'});
  }
}

export async function redeemAuthorizationCode(
  context: AppContext,
  providerName: IdentityProviderName,
  grant: AuthorizationGrant,
): Promise<AuthSession> {
  const flow = await consumeOauthFlow(
    context.db,
    providerName,
    hashText(grant.authorizationCode),
    context.clock.getCurrentTime(),
  );
  if (!flow?.userId || flow.clientCodeChallenge !== hashText(grant.codeVerifier).toString('base64url')) {
    throw new ValidationError({authorizationCode: EXPIRED_MESSAGE}, 'invalid_sign_in');
  }
  return createAuthSession(context, flow.userId, providerName);
}
