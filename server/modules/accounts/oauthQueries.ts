import type {IdentityProviderName} from '../../../domain/api/accounts';
import {
  buildInsertValues,
  executeStatement,
  queryOptionalRow,
  queryOptionalValue,
  sql,
  type Database,
  type Sql,
} from '../../db/query';

export interface OauthFlow {
  provider: IdentityProviderName;
  clientState: string;
  clientCodeChallenge: string;
  /** Set once the provider has identified the user. */
  userId: string | null;
}

export async function insertOauthFlow(
  db: Database,
  flow: OauthFlow & {tokenHash: Buffer; expiresAt: Date},
): Promise<void> {
  await executeStatement(db, sql`INSERT INTO oauth_flows ${buildInsertValues(flow)}`);
}

export function consumeOauthFlow(
  db: Database,
  provider: IdentityProviderName,
  tokenHash: Buffer,
  now: Date,
): Promise<OauthFlow | undefined> {
  return queryOptionalRow(
    db,
    sql`DELETE FROM oauth_flows WHERE token_hash = ${tokenHash} AND provider = ${provider} AND expires_at > ${now}
        RETURNING provider, client_state, client_code_challenge, user_id`,
  );
}

export function buildOauthFlowCleanup(now: Date): Sql {
  return sql`DELETE FROM oauth_flows WHERE expires_at <= ${now}`;
}

export function findIdentityUserId(
  db: Database,
  provider: IdentityProviderName,
  subject: string,
): Promise<string | undefined> {
  return queryOptionalValue(
    db,
    sql`SELECT user_id FROM identities WHERE provider = ${provider} AND subject = ${subject}`,
  );
}

export async function upsertIdentity(
  db: Database,
  identity: {
    provider: IdentityProviderName;
    subject: string;
    userId: string;
    encryptedRefreshToken: Buffer | null;
  },
): Promise<void> {
  await executeStatement(
    db,
    sql`INSERT INTO identities ${buildInsertValues(identity)}
        ON CONFLICT (provider, subject) DO UPDATE
        SET encrypted_refresh_token = coalesce(excluded.encrypted_refresh_token, identities.encrypted_refresh_token)`,
  );
}

export async function setUserNameIfEmpty(db: Database, userId: string, name: string): Promise<void> {
  await executeStatement(db, sql`UPDATE users SET name = ${name} WHERE id = ${userId} AND name = ''`);
}
