import type {AuthSession, User} from '../../../domain/api/accounts';
import {DAY_MS} from '../../../domain/time';
import type {AppContext} from '../../context';
import {generateToken, hashText} from '../../crypto';
import {
  deleteAuthSession,
  extendAuthSession,
  findAuthSessionUser,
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

/** Returns the token's user. The session is extended, and its expiry checked, at most once a day. */
export async function authenticateToken({db, clock}: AppContext, token: string): Promise<User | undefined> {
  const tokenHash = hashText(token);
  const row = await findAuthSessionUser(db, tokenHash);
  if (!row) {
    return undefined;
  }
  const {lastUsedAtMs, ...user} = row;
  const now = clock.getCurrentTime();
  const isActive = now.getTime() - lastUsedAtMs < DAY_MS || (await extendAuthSession(db, tokenHash, now));
  return isActive ? user : undefined;
}

export function revokeAuthSession({db}: AppContext, token: string): Promise<void> {
  return deleteAuthSession(db, hashText(token));
}
