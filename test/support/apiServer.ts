import {afterAll} from 'vitest';
import {startDevServer, type DevServerOptions} from '../../dev/server/startDevServer';
import {createLogger} from '../../server/logger';
import {createTemporaryDatabase} from './database';
import {TestApi} from './TestApi';
import {waitUntil} from './waitUntil';

/** Starts the dev server in this process, on a database of its own, for the rest of the test file. */
export async function startTestServer(options: Partial<DevServerOptions> = {}) {
  const database = await createTemporaryDatabase();
  const server = await startDevServer({
    ...database,
    host: '127.0.0.1',
    port: 0,
    shouldSeed: false,
    logger: createLogger(process.env.LOG_LEVEL ?? 'silent'),
    ...options,
  });
  afterAll(async () => {
    await server.stop();
    await database.dropDatabase();
  });
  const queryDatabase = async (text, values?) => (await server.app.context.pool.query(text, values)).rows;
  /** Resolves when no job is running or waiting for its first attempt. */
  const waitForJobs = () =>
    waitUntil(
      async () =>
        (await queryDatabase('SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL OR attempts = 0'))
          .length === 0,
    );
  return {
    ...server,
    api: new TestApi(server.url),
    databaseUrl: database.databaseUrl,
    queryDatabase,
    waitForJobs,
    async runDueJobs() {
      await server.app.enqueueDueJobs();
      await waitForJobs();
    },
  };
}
