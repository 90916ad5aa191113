import {EventEmitter, once} from 'node:events';
import {afterAll, beforeEach, expect, onTestFinished, test} from 'vitest';
import {createLargeEvent} from '../../bench/support/bulkData';
import {connectPool} from '../../server/db/pool';
import {createLogger} from '../../server/logger';
import {DELIVERY_BATCH_SIZE} from '../../server/modules/broadcasts/delivery';
import {startTestServer} from '../support/apiServer';
import {createTemporaryDatabase} from '../support/database';
import {postBroadcast, sendBroadcast, startScriptedSmtpServer, waitForBroadcast} from '../support/messaging';
import {forkServerProcess} from '../support/serverProcess';
import {generateEmail, TestApi} from '../support/TestApi';
import {waitUntil} from '../support/waitUntil';

const smtp = await startScriptedSmtpServer();
afterAll(smtp.stop);
const {api, app, waitForJobs} = await startTestServer({smtpUrl: smtp.smtpUrl});
const createScenario = recipientCount => createLargeEvent({api, db: app.context.pool}, recipientCount);

beforeEach(() => {
  Object.assign(smtp, {recipients: [], handleRecipient: () => undefined});
});

test('POST /broadcasts/:id/retry sends only to the recipients that failed', async () => {
  const scenario = await createScenario(3);
  const {organizer, users} = scenario;
  smtp.handleRecipient = address => address === users[0].email && 550;
  const broadcast = await sendBroadcast(scenario);
  expect(broadcast).toMatchObject({status: 'sent', sentCount: 2, failedCount: 1});

  smtp.handleRecipient = () => undefined;
  await Promise.all([1, 2].map(() => organizer.post(`/broadcasts/${broadcast.id}/retry`)));
  expect(await waitForBroadcast(organizer, broadcast)).toMatchObject({
    sentCount: 3,
    skippedCount: 0,
    failedCount: 0,
  });
  expect(smtp.recipients.sort()).toEqual(users.map(({email}) => email).sort());
});

test('a broadcast whose every attempt gets a temporary SMTP error fails after four attempts', async () => {
  const scenario = await createScenario(1);
  let attemptCount = 0;
  smtp.handleRecipient = () => ++attemptCount && 451;
  const broadcast = await postBroadcast(scenario, {});
  for (const delaySeconds of [60, 120, 240]) {
    await waitForJobs();
    await api.advanceClock(delaySeconds);
  }
  expect(await waitForBroadcast(scenario.organizer, broadcast)).toMatchObject({
    status: 'failed',
    failedCount: 1,
  });
  expect(attemptCount).toBe(4);
});

test('a sign-in email is delivered while eight broadcasts are blocked at the mail server', async () => {
  const scenario = await createScenario(2 * DELIVERY_BATCH_SIZE);
  const email = generateEmail();
  const emitter = new EventEmitter();
  const unblocked = once(emitter, 'unblock').then(() => undefined);
  let blockedCount = 0;
  smtp.handleRecipient = address => address !== email && ++blockedCount && unblocked;
  const broadcasts = await Promise.all(Array.from({length: 8}, () => postBroadcast(scenario, {})));
  await waitUntil(() => blockedCount >= DELIVERY_BATCH_SIZE);

  await api.post('/auth/email/request', {email});
  await waitUntil(() => smtp.recipients.length > 0);
  expect(smtp.recipients).toEqual([email]);
  emitter.emit('unblock');
  await Promise.all(broadcasts.map(broadcast => waitForBroadcast(scenario.organizer, broadcast)));
  expect(smtp.recipients).toHaveLength(1 + 16 * DELIVERY_BATCH_SIZE);
});

test(
  'SIGKILL during a 2,000-recipient broadcast loses no recipient and repeats at most one batch',
  {timeout: 180_000},
  async () => {
    const database = await createTemporaryDatabase();
    onTestFinished(database.dropDatabase);
    const startServer = async () => {
      const server = await forkServerProcess(database, {DEV_SMTP_URL: smtp.smtpUrl});
      onTestFinished(() => server.stop());
      return {...server, api: new TestApi(server.url)};
    };
    const firstServer = await startServer();
    const db = await connectPool(database.databaseUrl, createLogger('silent'));
    onTestFinished(() => db.end());
    const scenario = await createLargeEvent({api: firstServer.api, db}, 2000);
    const broadcast = await postBroadcast(scenario, {});
    await waitUntil(() => smtp.recipients.length >= 500, 90_000);
    await firstServer.stop('SIGKILL');
    expect(smtp.recipients.length).toBeLessThan(2000);

    const secondServer = await startServer();
    // The lease of a delivery runs on the Clock and that of a job on real time; both last one minute.
    await secondServer.api.advanceClock(60);
    await db.query(
      "UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '1 minute' WHERE locked_at IS NOT NULL",
    );
    const organizer = await secondServer.api.signIn(scenario.organizer.user);
    expect(await waitForBroadcast(organizer, broadcast, 120_000)).toMatchObject({
      status: 'sent',
      sentCount: 2000,
    });
    expect([...new Set(smtp.recipients)].sort()).toEqual(scenario.users.map(({email}) => email).sort());
    expect(smtp.recipients.length).toBeLessThanOrEqual(2000 + DELIVERY_BATCH_SIZE);
  },
);
