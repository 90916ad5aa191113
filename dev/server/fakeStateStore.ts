import {executeStatement, queryOptionalValue, queryValues, sql, type Database} from '../../server/db/query';

/** JSON documents that keep the fakes' state across restarts, in a schema apart from the product's. */
export interface FakeStateStore {
  getValue<Value>(key: string): Promise<Value | undefined>;
  listValues<Value>(keyPrefix: string): Promise<Value[]>;
  setValue(key: string, value: unknown): Promise<void>;
  /** Returns false when `key` exists. */
  addValue(key: string, value: unknown): Promise<boolean>;
  /** Returns false when the value is no longer `expected`. */
  replaceValue(key: string, expected: unknown, value: unknown): Promise<boolean>;
}

export async function createFakeStateStore(db: Database): Promise<FakeStateStore> {
  await db.query(`
    SELECT pg_advisory_xact_lock(hashtextextended('dev.state', 0));
    CREATE SCHEMA IF NOT EXISTS dev;
    CREATE TABLE IF NOT EXISTS dev.state (key text COLLATE "C" PRIMARY KEY, value json NOT NULL)`);
  const buildInsert = (key: string, value: unknown) =>
    sql`INSERT INTO dev.state VALUES (${key}, ${JSON.stringify(value)})`;
  return {
    getValue: key => queryOptionalValue(db, sql`SELECT value FROM dev.state WHERE key = ${key}`),
    listValues: keyPrefix =>
      queryValues(
        db,
        sql`SELECT value FROM dev.state WHERE key BETWEEN ${keyPrefix} AND ${`${keyPrefix}~`} ORDER BY key`,
      ),
    async setValue(key, value) {
      await executeStatement(
        db,
        sql`${buildInsert(key, value)} ON CONFLICT (key) DO UPDATE SET value = excluded.value`,
      );
    },
    addValue: async (key, value) =>
      (await executeStatement(db, sql`${buildInsert(key, value)} ON CONFLICT DO NOTHING`)) > 0,
    async replaceValue(key, expected, value) {
      const update = sql`UPDATE dev.state SET value = ${JSON.stringify(value)}
        WHERE key = ${key} AND value::text = ${JSON.stringify(expected)}`;
      return (await executeStatement(db, update)) > 0;
    },
  };
}
