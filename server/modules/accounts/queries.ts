import type {ProfileUpdate, User} from '../../../domain/api/accounts';
import {
  buildAssignments,
  buildInsertValues,
  executeStatement,
  queryOptionalValue,
  queryValue,
  queryValues,
  sql,
  type Database,
  type Sql,
} from '../../db/query';

const USER_JSON = sql`json_build_object('id', users.id, 'name', users.name, 'email', users.email,
  'phone', users.phone, 'pushToken', users.push_token, 'authProvider', coalesce(users.auth_provider, 'email'))`;

function writeUser(db: Database, statement: Sql): Promise<User> {
  return queryValue(db, sql`${statement} RETURNING ${USER_JSON}`);
}

/** Returns the user with `email`, creating one that its owner gets at their first sign-in. Null always creates. */
export function upsertUserByEmail(db: Database, email: string | null, now: Date): Promise<User> {
  return writeUser(
    db,
    sql`INSERT INTO users (email, created_at) VALUES (${email}, ${now})
        ON CONFLICT (email) DO UPDATE SET name = users.name`,
  );
}

export function updateUser(
  db: Database,
  userId: string,
  changes: ProfileUpdate & Partial<Pick<User, 'authProvider'>>,
): Promise<User> {
  return writeUser(db, sql`UPDATE users SET ${buildAssignments(changes)} WHERE id = ${userId}`);
}

export async function insertAuthSession(
  db: Database,
  authSession: {tokenHash: Buffer; userId: string; lastUsedAt: Date},
): Promise<void> {
  await executeStatement(db, sql`INSERT INTO auth_sessions ${buildInsertValues(authSession)}`);
}

/** Returns one entry for each of `tokenHashes`, in order: null when no session has that hash. */
export function findAuthSessions(
  db: Database,
  tokenHashes: readonly Buffer[],
): Promise<({user: User; lastUsedAtMs: number} | null)[]> {
  return queryValues(
    db,
    sql`SELECT (
          SELECT json_build_object('lastUsedAtMs', date_part('epoch', last_used_at) * 1000, 'user', ${USER_JSON})
          FROM auth_sessions JOIN users ON users.id = user_id WHERE token_hash = requested.hash)
        FROM unnest((SELECT ${tokenHashes}::bytea[])) WITH ORDINALITY AS requested (hash, position) ORDER BY position`,
  );
}

/** A session is active for 90 days from its last use, and while its user holds an upcoming ticket. */
function buildActiveSessionCondition(now: Date): Sql {
  return sql`(last_used_at > ${now}::timestamptz - interval '90 days' OR EXISTS (
    SELECT FROM tickets JOIN events ON events.id = tickets.event_id
    WHERE holder_user_id = auth_sessions.user_id AND tickets.status <> 'void' AND events.ends_at > ${now}))`;
}

/** Returns false, changing nothing, when the session has expired. */
export async function extendAuthSession(db: Database, tokenHash: Buffer, now: Date): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`UPDATE auth_sessions SET last_used_at = ${now}
        WHERE token_hash = ${tokenHash} AND ${buildActiveSessionCondition(now)}`,
  );
  return rowCount > 0;
}

/** An expired session that stayed stored would become active again with its user's next ticket. */
export function buildAuthSessionCleanup(now: Date): Sql {
  return sql`DELETE FROM auth_sessions WHERE NOT ${buildActiveSessionCondition(now)}`;
}

export async function deleteAuthSession(db: Database, tokenHash: Buffer): Promise<void> {
  await executeStatement(db, sql`DELETE FROM auth_sessions WHERE token_hash = ${tokenHash}`);
}

export async function insertChallenge(
  db: Database,
  challenge: {linkTokenHash: Buffer; email: string; codeHash: string; expiresAt: Date},
): Promise<void> {
  await executeStatement(db, sql`INSERT INTO email_challenges ${buildInsertValues(challenge)}`);
}

/** Counts one attempt against each of the address's challenges, and returns the key of the one that matches. */
export function attemptChallengeCode(
  db: Database,
  email: string,
  codeHash: string,
  maxAttempts: number,
): Promise<Buffer | undefined> {
  return queryOptionalValue(
    db,
    sql`WITH attempted AS (
          UPDATE email_challenges SET attempt_count = attempt_count + 1
          WHERE email = ${email} AND attempt_count < ${maxAttempts}
          RETURNING link_token_hash, code_hash)
        SELECT link_token_hash FROM attempted WHERE code_hash = ${codeHash}`,
  );
}

/** Deletes the unexpired challenge and returns its email address. */
export function consumeChallenge(
  db: Database,
  linkTokenHash: Buffer,
  now: Date,
): Promise<string | undefined> {
  return queryOptionalValue(
    db,
    sql`DELETE FROM email_challenges WHERE link_token_hash = ${linkTokenHash} AND expires_at > ${now} RETURNING email`,
  );
}

export function buildChallengeCleanup(now: Date): Sql {
  return sql`DELETE FROM email_challenges WHERE expires_at <= ${now}`;
}
