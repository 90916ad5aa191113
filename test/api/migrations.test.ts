import {randomUUID} from 'node:crypto';
import {runner} from 'node-pg-migrate';
import {expect, onTestFinished, test} from 'vitest';
import {migrateDatabase} from '../../server/db/migrate';
import {connectPool} from '../../server/db/pool';
import {createLogger} from '../../server/logger';
import {lockClaimLink} from '../../server/modules/accounts/claimQueries';
import {upsertUserByEmail} from '../../server/modules/accounts/queries';
import {insertNotifications, listNotifications} from '../../server/modules/notifications/queries';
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

test('migrateDatabase keeps the notifications stored under migration 10, without their sender’s name', async () => {
  const pool = await connectAfterMigrations(10);
  const recipient = await upsertUserByEmail(pool, 'guest@example.org', new Date());
  for (const [kind, title, body, deduplicationKey] of [
    ['ticket', 'Rita Roy sent you a ticket', 'You’re going to Gala.', 'transfer:1'],
    ['ticket', 'Your ticket for Gala was taken back', 'Rita Roy took back the ticket they sent you.'],
    ['team', 'Team', 'Rita Roy gave you the role “Admin” for Gala.', 'membership 1'],
    ['team', 'Sponsor', 'Rita Roy added you as a rep. You can scan badges.', 'sponsor-rep 1'],
    ['post', 'Gala', 'We gave you the role of judge.', 'post:1'],
  ]) {
    await insertNotifications(
      pool,
      [recipient.id],
      {eventId: null, linkPath: '', kind, title, body, deduplicationKey},
      new Date(),
    );
  }
  await migrateDatabase(pool, logger);
  expect(
    (await listNotifications(pool, recipient.id)).reverse().map(({title, body}) => [title, body]),
  ).toEqual([
    ['You received a ticket', 'You’re going to Gala.'],
    ['Your ticket for Gala was taken back', 'The person who sent it has it again.'],
    ['Team', 'You have the role “Admin” for Gala.'],
    ['Sponsor', 'You can scan badges.'],
    ['Gala', 'We gave you the role of judge.'],
  ]);
});
