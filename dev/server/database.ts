import {Client, escapeIdentifier} from 'pg';
import {createConnectionError} from '../../server/db/pool';

const UNKNOWN_DATABASE = '3D000';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return Object.assign(new URL(databaseUrl), {pathname: `/${databaseName}`}).href;
}

export async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({connectionString: databaseUrl, connectionTimeoutMillis: 10_000});
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1').catch((error: {code?: string}) => {
      if (error.code !== UNKNOWN_DATABASE) {
        throw error;
      }
      const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
      return runStatement(
        replaceDatabaseName(databaseUrl, 'postgres'),
        `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    });
  } catch (error) {
    throw createConnectionError(databaseUrl, error);
  }
}
