import DataLoader from 'dataloader';
import type {AuthSession, User} from '../../../domain/api/accounts';
import {DAY_MS} from '../../../domain/time';
import type {AppContext} from '../../context';
import {generateToken, hashText} from '../../crypto';
import {
  deleteAuthSession,
  extendAuthSession,
  findAuthSessions,
  insertAuthSession,
  updateUser,
} from './queries';

export async function createAuthSession(
  {db, clock}: AppContext,
  userId: string,
  authProvider: User['authProvider'],
): Promise<AuthSession> {
  const token = generateToken();
  await insertAuthSession(db, {tokenHash: hashText(token), userId, lastUsedAt: clock.getCurrentTime()});
  return {token, user: await updateUser(db, userId, {authProvider})};
}

/**
 * Returns the function that finds a bearer token's user. Requests that arrive in one turn of the event loop
 * share one query, and nothing is cached. A session is extended, and its expiry checked, at most once a day.
 */
export function createTokenAuthenticator({
  db,
  clock,
}: AppContext): (token: string) => Promise<User | undefined> {
  const loader = new DataLoader((tokenHashes: readonly Buffer[]) => findAuthSessions(db, tokenHashes), {
    cache: false,
    batchScheduleFn: setImmediate,
  });
  return async token => {
    const tokenHash = hashText(token);
    const authSession = await loader.load(tokenHash);
    const now = clock.getCurrentTime();
    const isActive =
      authSession &&
      (now.getTime() - authSession.lastUsedAtMs < DAY_MS || (await extendAuthSession(db, tokenHash, now)));
    return isActive ? authSession.user : undefined;
  };
}

export function revokeAuthSession({db}: AppContext, token: string): Promise<void> {
  return deleteAuthSession(db, hashText(token));
}
