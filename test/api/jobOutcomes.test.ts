import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {Client} from 'pg';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {replaceDatabaseName, runStatement} from '../../dev/server/database';
import {startSmtpInbox} from '../../dev/server/smtpInbox';
import {enqueueJob} from '../../server/jobs/job';
import {deleteFileJob} from '../../server/modules/files/service';
import {createTemporaryDatabase} from '../support/database';
import {waitUntil} from '../support/waitUntil';

const OUTCOME_LOG_PATTERN = /job outcome was not recorded/;
const REJECTION_MODULE_URL =
  "data:text/javascript,process.on('SIGUSR2', () => Promise.reject(new Error('injected rejection')))";

describe.each(['server/main.ts', 'dev/server/main.ts'])('%s', entryPoint => {
  let database;
  let inbox;
  let client;
  let childProcess;
  let exit;
  let output = '';

  /** Consumes the process's output once it matches `pattern`, and fails if the process exits first. */
  async function waitForOutput(pattern) {
    await waitUntil(() => pattern.test(output) || childProcess.exitCode !== null, 60_000);
    expect(output).toMatch(pattern);
    output = '';
  }

  async function expectWorkerToRunJob() {
    const id = randomUUID();
    await client.query(
      "INSERT INTO files (id, content_type, byte_count, created_at) VALUES ($1, 'image/png', 0, now())",
      [id],
    );
    await enqueueJob(client, deleteFileJob, {id});
    await expect
      .poll(async () => (await client.query('SELECT FROM files WHERE id = $1', [id])).rowCount)
      .toBe(0);
  }

  function setConnectionsAllowed(isAllowed) {
    return runStatement(
      replaceDatabaseName(database.databaseUrl, 'postgres'),
      `ALTER DATABASE ${client.database} ALLOW_CONNECTIONS ${isAllowed}`,
    );
  }

  beforeAll(async () => {
    [database, inbox] = await Promise.all([createTemporaryDatabase(), startSmtpInbox()]);
    client = new Client(database.databaseUrl);
    await client.connect();
    childProcess = spawn(
      process.execPath,
      ['--import', 'tsx', '--import', REJECTION_MODULE_URL, entryPoint],
      {
        env: {
          PATH: process.env.PATH,
          PGPASSWORD: process.env.PGPASSWORD,
          DATABASE_URL: database.databaseUrl,
          FILE_STORAGE_DIRECTORY: database.fileDirectory,
          SMTP_URL: inbox.smtpUrl,
          EMAIL_FROM: 'tickets@example.org',
          PUBLIC_URL: 'http://127.0.0.1',
          SECRET_KEY: 'k'.repeat(32),
          PORT: '0',
          SEED: 'false',
        },
      },
    );
    exit = once(childProcess, 'close');
    for (const stream of [childProcess.stdout, childProcess.stderr]) {
      stream.on('data', chunk => (output += chunk));
    }
    await waitForOutput(/server (listening|is running)/);
    await client.query(`
      CREATE FUNCTION terminate_connection() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN PERFORM pg_terminate_backend(pg_backend_pid()), pg_sleep(10); RETURN NULL; END $$`);
  });

  afterAll(async () => {
    childProcess.kill('SIGKILL');
    await Promise.all([exit, client.end(), inbox.stop()]);
    await database.dropDatabase();
  });

  test.each([
    {outcome: 'success', triggerEvent: 'DELETE', fileId: randomUUID()},
    {outcome: 'failure', triggerEvent: 'UPDATE OF last_error', fileId: 'invalid-uuid'},
  ])(
    'keeps running jobs after the connection that records a $outcome is terminated',
    async ({triggerEvent, fileId}) => {
      await client.query(
        `CREATE TRIGGER injected_failure BEFORE ${triggerEvent} ON graphile_worker._private_jobs
        FOR EACH ROW EXECUTE FUNCTION terminate_connection()`,
      );
      await enqueueJob(client, deleteFileJob, {id: fileId});
      await waitForOutput(OUTCOME_LOG_PATTERN);
      await client.query('DROP TRIGGER injected_failure ON graphile_worker._private_jobs');
      await expectWorkerToRunJob();
    },
  );

  test('keeps running jobs after the connection that would record an outcome is refused', async () => {
    const lockClient = new Client(database.databaseUrl);
    await lockClient.connect();
    await lockClient.query('BEGIN; LOCK TABLE files');
    await enqueueJob(client, deleteFileJob, {id: randomUUID()});
    await waitUntil(
      async () =>
        (await client.query("SELECT FROM pg_locks WHERE relation = 'files'::regclass AND NOT granted"))
          .rowCount,
    );
    await setConnectionsAllowed(false);
    await client.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND backend_type = 'client backend' AND pid NOT IN (pg_backend_pid(), $1)`,
      [lockClient.processID],
    );
    await waitForOutput(OUTCOME_LOG_PATTERN);
    await Promise.all([lockClient.end(), setConnectionsAllowed(true)]);
    await expectWorkerToRunJob();
  });

  test('exits with code 1 on any other unhandled rejection', async () => {
    childProcess.kill('SIGUSR2');
    expect(await exit).toEqual([1, null]);
    expect(output).toContain('injected rejection');
  });
});
