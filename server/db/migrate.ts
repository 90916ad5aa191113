import path from 'node:path';
import {runMigrations} from 'graphile-worker';
import {runner} from 'node-pg-migrate';
import type {Pool} from 'pg';
import type {Logger} from 'pino';
import {createWorkerLogger} from '../jobs/workerLogger';

/** Applies the job queue's migrations and ours. An advisory lock serializes processes that start together. */
export async function migrateDatabase(pool: Pool, logger: Logger): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtextextended('migrations', 0))");
    await runMigrations({pgPool: pool, logger: createWorkerLogger(logger)});
    await runner({
      dbClient: client,
      dir: path.join(__dirname, '../migrations'),
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      noLock: true,
      log: message => logger.debug(message),
    });
  } finally {
    // Closing the connection releases the advisory lock.
    client.release(true);
  }
}
