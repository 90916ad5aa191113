import {randomUUID} from 'node:crypto';
import type {Request} from 'express';
import type {RouteDefinition} from '../../domain/api/route';
import type {AppContext, Transaction} from '../context';
import {hashText} from '../crypto';
import {
  buildInsertValues,
  executeStatement,
  queryOptionalRow,
  sql,
  type Database,
  type Sql,
} from '../db/query';
import {acquireAdvisoryLock, runInTransaction} from '../db/transaction';
import {ValidationError} from './errors';

const HEADER_NAME = 'Idempotency-Key';
const MAX_KEY_LENGTH = 255;

export interface IdempotencyKey {
  userId: string;
  route: string;
  key: string;
  requestHash: Buffer;
}

export function readIdempotencyKey(
  request: Request,
  route: RouteDefinition,
  userId: string,
): IdempotencyKey | null {
  const key = request.get(HEADER_NAME);
  if (!key) {
    return null;
  }
  if (key.length > MAX_KEY_LENGTH) {
    throw new ValidationError({
      [HEADER_NAME]: `${HEADER_NAME} must have at most ${MAX_KEY_LENGTH} characters.`,
    });
  }
  const requestHash = hashText(JSON.stringify([request.params, request.body]));
  return {userId, route: `${route.method} ${route.path}`, key, requestHash};
}

export function buildIdempotencyInsert(idempotencyKey: IdempotencyKey, entityId: string, now: Date): Sql {
  return sql`INSERT INTO idempotency_keys ${buildInsertValues({...idempotencyKey, entityId, createdAt: now})}`;
}

export function buildIdempotencyCleanup(now: Date): Sql {
  return sql`DELETE FROM idempotency_keys WHERE created_at < ${now}::timestamptz - interval '30 days'`;
}

/** Returns the ID of what an earlier request with this key created. Throws 422 when that request differed. */
export async function findIdempotentEntityId(
  db: Database,
  {userId, route, key, requestHash}: IdempotencyKey,
): Promise<string | undefined> {
  const row = await queryOptionalRow<{entityId: string; requestHash: Buffer}>(
    db,
    sql`SELECT entity_id, request_hash FROM idempotency_keys
        WHERE user_id = ${userId} AND route = ${route} AND key = ${key}`,
  );
  if (row && !row.requestHash.equals(requestHash)) {
    throw new ValidationError(
      {[HEADER_NAME]: 'This request was already sent with different details.'},
      'idempotency_key_reused',
    );
  }
  return row?.entityId;
}

/**
 * Runs `createEntity` with a new entity ID, in one transaction with the key, and returns that ID. For a key that
 * is already stored it returns the earlier ID and does not run `createEntity`.
 */
export function createEntityOnce(
  context: AppContext,
  idempotencyKey: IdempotencyKey | null,
  createEntity: (transaction: Transaction, entityId: string) => Promise<unknown>,
): Promise<string> {
  return runInTransaction(context, async transaction => {
    const entityId: string = randomUUID();
    if (idempotencyKey) {
      const insert = buildIdempotencyInsert(idempotencyKey, entityId, context.clock.getCurrentTime());
      const insertedCount = await executeStatement(transaction.db, sql`${insert} ON CONFLICT DO NOTHING`);
      const existingId =
        insertedCount === 0 && (await findIdempotentEntityId(transaction.db, idempotencyKey));
      if (existingId) {
        return existingId;
      }
    }
    await createEntity(transaction, entityId);
    return entityId;
  });
}

/** As `createEntityOnce`, for a request that can be answered with an existing entity: `resolveEntityId` returns the ID. */
export async function resolveEntityOnce(
  transaction: Transaction,
  idempotencyKey: IdempotencyKey | null,
  resolveEntityId: () => Promise<string>,
): Promise<string> {
  if (!idempotencyKey) {
    return resolveEntityId();
  }
  const {db, clock} = transaction;
  await acquireAdvisoryLock(transaction, `idempotency ${idempotencyKey.userId} ${idempotencyKey.key}`);
  const existingId = await findIdempotentEntityId(db, idempotencyKey);
  if (existingId) {
    return existingId;
  }
  const entityId = await resolveEntityId();
  await executeStatement(db, buildIdempotencyInsert(idempotencyKey, entityId, clock.getCurrentTime()));
  return entityId;
}
