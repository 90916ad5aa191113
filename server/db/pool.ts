import {Pool, TypeOverrides, types} from 'pg';
import type {Logger} from 'pino';
import {ConfigurationError} from '../environment';

const parseTimestamp = types.getTypeParser(types.builtins.TIMESTAMPTZ) as (text: string) => Date;

/** Rows carry timestamps as ISO 8601 strings, and counts and sums as numbers, as the API does. */
const typeParsers = new TypeOverrides();
typeParsers.setTypeParser(types.builtins.TIMESTAMPTZ, text => parseTimestamp(text).toISOString());
typeParsers.setTypeParser(types.builtins.INT8, Number);
typeParsers.setTypeParser(types.builtins.NUMERIC, Number);

export function createConnectionError(databaseUrl: string, cause: unknown): ConfigurationError {
  const {message, code} = cause as NodeJS.ErrnoException;
  const address = databaseUrl.replace(/\/\/.*@/, '//').replace(/\?.*/, '');
  return new ConfigurationError(
    `cannot connect to PostgreSQL at ${address} (${message || code}): set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/DATABASE`,
  );
}

export async function connectPool(databaseUrl: string, logger: Logger): Promise<Pool> {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: 12,
    connectionTimeoutMillis: 10_000,
    idle_in_transaction_session_timeout: 60_000,
    // JIT compilation costs more than it saves on queries of this size.
    options: '-c jit=off -c timezone=UTC',
    types: typeParsers,
  });
  // pg emits a dropped connection on the client, and also on the pool when the client is idle.
  pool.on('connect', client => client.on('error', err => logger.warn({err}, 'database connection lost')));
  pool.on('error', () => undefined);
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    throw createConnectionError(databaseUrl, error);
  }
  return pool;
}
