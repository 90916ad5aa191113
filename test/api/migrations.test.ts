import {randomUUID} from 'node:crypto';
import {runner} from 'node-pg-migrate';
import {expect, onTestFinished, test} from 'vitest';
import {migrateDatabase} from '../../server/db/migrate';
import {connectPool} from '../../server/db/pool';
import {createLogger} from '../../server/logger';
import {lockClaimLink} from '../../server/modules/accounts/claimQueries';
import {upsertUserByEmail} from '../../server/modules/accounts/queries';
import {createTemporaryDatabase} from '../support/database';

const logger = createLogger('silent');

async function connectAfterMigrations(migrationCount) {
  const {databaseUrl, dropDatabase} = await createTemporaryDatabase();
  const pool = await connectPool(databaseUrl, logger);
  onTestFinished(() => pool.end().then(dropDatabase));
  await runner({
    databaseUrl,
    count: migrationCount,
    dir: 'server/migrations',
    direction: 'up',
    migrationsTable: 'schema_migrations',
    logger,
  });
  return pool;
}

test('a claim link stored under migration 10 is read with a generic title after migrateDatabase', async () => {
  const pool = await connectAfterMigrations(10);
  const invitee = await upsertUserByEmail(pool, 'guest@example.org', new Date());
  const [tokenHash, subjectId] = [Buffer.from('hash'), randomUUID()];
  await pool.query("INSERT INTO claim_links VALUES ($1, 'ticket', $2, $3)", [
    tokenHash,
    subjectId,
    invitee.id,
  ]);
  await migrateDatabase(pool, logger);
  expect(await lockClaimLink(pool, tokenHash)).toMatchObject({
    kind: 'ticket',
    subjectId,
    title: 'You’re invited',
  });
});
