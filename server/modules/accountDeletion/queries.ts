import type {User} from '../../../domain/api/accounts';
import {executeStatement, queryValues, sql, type Database} from '../../db/query';
import {selectOtherActiveOwners} from '../organizations/teamQueries';

const ANONYMOUS_NAME = 'Deleted account';

/** Also waits for, and then blocks, every insert that refers to the user. */
export async function lockUser(db: Database, userId: string): Promise<void> {
  await executeStatement(db, sql`SELECT FROM users WHERE id = ${userId} FOR UPDATE`);
}

export async function lockOwnedOrganizations(db: Database, userId: string): Promise<void> {
  await executeStatement(
    db,
    sql`SELECT FROM organizations WHERE id IN (SELECT org_id FROM memberships WHERE user_id = ${userId} AND role = 'owner')
        ORDER BY id FOR NO KEY UPDATE`,
  );
}

/** Names of organizations that have a team or an upcoming published event, and no active owner but `userId`. */
export function listDependentOrganizationNames(db: Database, userId: string, now: Date): Promise<string[]> {
  return queryValues(
    db,
    sql`SELECT name FROM memberships AS own JOIN organizations ON organizations.id = own.org_id
        WHERE own.user_id = ${userId} AND own.role = 'owner'
          AND NOT EXISTS (${selectOtherActiveOwners(sql`own.org_id`, userId)})
          AND (EXISTS (SELECT FROM memberships WHERE org_id = own.org_id AND user_id <> own.user_id AND role <> 'sponsor')
            OR EXISTS (SELECT FROM events WHERE org_id = own.org_id AND status = 'published' AND ends_at > ${now}))`,
  );
}

export function listOpenOrderIds(db: Database, userId: string): Promise<string[]> {
  return queryValues(
    db,
    sql`SELECT id FROM orders WHERE user_id = ${userId} AND status IN ('pending_approval', 'awaiting_payment')`,
  );
}

export function listEncryptedAppleTokens(db: Database, userId: string): Promise<string[]> {
  return queryValues(
    db,
    sql`SELECT encode(encrypted_refresh_token, 'hex') FROM identities
        WHERE user_id = ${userId} AND provider = 'apple' AND encrypted_refresh_token IS NOT NULL`,
  );
}

export function listUserFileIds(db: Database, userId: string): Promise<string[]> {
  return queryValues(
    db,
    sql`SELECT id FROM files
        WHERE uploaded_by = ${userId} OR id IN (SELECT photo_file_id FROM speakers WHERE user_id = ${userId})`,
  );
}

/** Clears the personal data in rows that outlive the user, then deletes the user, which cascades to the rest. */
export async function anonymizeAndDeleteUser(db: Database, {id, email}: User): Promise<void> {
  const statements = [
    sql`UPDATE orders SET (holder_names, ticket_answers) = (
          SELECT array_agg(CASE WHEN holder_user_id = ${id} THEN ${ANONYMOUS_NAME}
                             ELSE holder_names[position + 1] END ORDER BY position),
                 jsonb_agg(CASE WHEN holder_user_id = ${id} THEN '{}'
                             ELSE coalesce(ticket_answers -> position, '{}') END ORDER BY position)
          FROM tickets WHERE order_id = orders.id)
        WHERE id IN (SELECT order_id FROM tickets WHERE holder_user_id = ${id})`,
    sql`UPDATE tickets SET holder_name = ${ANONYMOUS_NAME} WHERE holder_user_id = ${id}`,
    sql`UPDATE orders SET buyer_name = ${ANONYMOUS_NAME}, buyer_email = NULL, answers = '{}',
          holder_names = array_fill(${ANONYMOUS_NAME}::text, ARRAY[qty]),
          ticket_answers = to_jsonb(array_fill('{}'::jsonb, ARRAY[qty]))
        WHERE user_id = ${id}`,
    sql`UPDATE payments SET payer_name = ${ANONYMOUS_NAME}, payer_email = NULL WHERE user_id = ${id} OR payer_email = ${email}`,
    sql`UPDATE organizations SET contact_email = NULL WHERE contact_email = ${email}`,
    sql`UPDATE donations SET note = '' WHERE user_id = ${id}`,
    sql`DELETE FROM speakers WHERE user_id = ${id} OR email = ${email}`,
    sql`DELETE FROM leads WHERE holder_user_id IN (SELECT alias_id FROM ticket_holder_aliases WHERE user_id = ${id})`,
    sql`DELETE FROM email_challenges WHERE email = ${email}`,
    sql`DELETE FROM order_quotas WHERE user_id = ${id}`,
    sql`DELETE FROM idempotency_keys WHERE user_id = ${id}`,
    sql`DELETE FROM users WHERE id = ${id}`,
  ];
  for (const statement of statements) {
    await executeStatement(db, statement);
  }
}
