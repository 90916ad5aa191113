import {DatabaseError} from 'pg';
import type {AppContext, Transaction} from '../context';
import {executeStatement, sql} from './query';

const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPTS = 3;

/** Commits when `work` resolves. A deadlock runs `work` again, so it must have no effect outside the database. */
export async function runInTransaction<Result>(
  context: AppContext,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  if ('isTransaction' in context) {
    return work(context as Transaction);
  }
  for (let attemptCount = 1; ; attemptCount++) {
    const client = await context.pool.connect();
    try {
      await client.query('BEGIN');
      const result = await work({...context, db: client, isTransaction: true});
      await client.query('COMMIT');
      client.release();
      return result;
    } catch (error) {
      await client.query('ROLLBACK').then(() => client.release(), client.release);
      if (
        !(error instanceof DatabaseError && error.code === DEADLOCK_DETECTED) ||
        attemptCount === MAX_ATTEMPTS
      ) {
        throw error;
      }
    }
  }
}

/** Undoes only the statements of `work` when it throws, leaving the transaction usable. */
export async function runInSavepoint<Result>(
  {db}: Transaction,
  work: () => Promise<Result>,
): Promise<Result> {
  await db.query('SAVEPOINT nested');
  try {
    return await work();
  } catch (error) {
    await db.query('ROLLBACK TO SAVEPOINT nested');
    throw error;
  } finally {
    await db.query('RELEASE SAVEPOINT nested');
  }
}

/** Returns the result of `work` and undoes its statements. */
export function runWithRollback<Result>(
  context: AppContext,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async transaction => {
    await transaction.db.query('SAVEPOINT dry_run');
    const result = await work(transaction);
    await transaction.db.query('ROLLBACK TO SAVEPOINT dry_run');
    return result;
  });
}

/** Serializes transactions that use the same `lockKey`, until each ends. */
export async function acquireAdvisoryLock({db}: Transaction, lockKey: string): Promise<void> {
  await executeStatement(db, sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockKey}, 0))`);
}
