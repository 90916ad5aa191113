import {expect, onTestFinished, test} from 'vitest';
import {createLargeEvent} from '../../bench/support/bulkData';
import {startTestServer} from '../support/apiServer';
import {openNotificationStream} from '../support/messaging';
import {forkServerProcess} from '../support/serverProcess';
import {waitUntil} from '../support/waitUntil';

const {api, app, url, databaseUrl, queryDatabase} = await startTestServer();

test(
  'streams on a second process get each message, survive dropped database connections, and end on SIGTERM',
  {timeout: 120_000},
  async () => {
    const secondUrl = new URL(databaseUrl);
    secondUrl.searchParams.set('application_name', 'second_process');
    const secondServer = await forkServerProcess({databaseUrl: secondUrl.href});
    onTestFinished(() => secondServer.stop());
    // More users than one NOTIFY payload holds.
    const {organizer, event, users} = await createLargeEvent({api, db: app.context.pool}, 250);
    const streams = await Promise.all(users.map(user => openNotificationStream(secondServer.url, user)));
    const outsiderStream = await openNotificationStream(secondServer.url, await api.createUser());
    const waitForMessages = count => waitUntil(() => streams.every(({kinds}) => kinds.length >= count));

    await organizer.post(`/events/${event.id}/posts`, {body: 'Before'});
    await waitForMessages(2);
    await queryDatabase(
      "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'second_process'",
    );
    await waitForMessages(3);
    await organizer.post(`/events/${event.id}/posts`, {body: 'After', pushed: false});
    await waitForMessages(4);
    await secondServer.stop();
    await waitUntil(() => streams.every(({hasEnded}) => hasEnded));

    expect(streams.map(({kinds}) => kinds)).toEqual(users.map(() => [null, 'post', null, 'post']));
    expect(outsiderStream.kinds).toEqual([null, null]);
  },
);

test('an eleventh stream of one user ends the oldest', async () => {
  const user = await api.createUser();
  const streams = [];
  for (let index = 0; index < 11; index++) {
    streams.push(await openNotificationStream(url, user));
  }
  await waitUntil(() => streams[0].hasEnded);
  expect(streams.filter(({hasEnded}) => hasEnded)).toHaveLength(1);
});
