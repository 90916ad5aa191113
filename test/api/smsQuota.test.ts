import {beforeEach, expect, test, vi} from 'vitest';
import {DAY_MS} from '../../domain/time';
import {RecipientRejectedError} from '../../server/adapters/recipientRejectedError';
import {runInTransaction} from '../../server/db/transaction';
import {sendNotification} from '../../server/modules/notifications/service';
import {startTestServer} from '../support/apiServer';
import {
  createFreeEvent,
  generatePhone,
  listSmsBodies,
  postBroadcast,
  registerAttendee,
  sendBroadcast,
  waitForBroadcast,
} from '../support/messaging';

const {
  api,
  app: {context},
  waitForJobs,
} = await startTestServer();
context.config.smsDailyQuota = 4;

function advanceToNextUtcDay() {
  return api.advanceClock(Math.ceil((DAY_MS - (context.clock.getCurrentTime().getTime() % DAY_MS)) / 1000));
}

async function createSmsScenario() {
  const scenario = await createFreeEvent(api);
  const attendees = await Promise.all(
    [1, 2, 3].map(() => registerAttendee(api, scenario.orderInput, generatePhone())),
  );
  const countSentSms = async () =>
    (await Promise.all(attendees.map(({user}) => listSmsBodies(api, user.phone)))).flat().length;
  return {...scenario, attendees, countSentSms};
}

beforeEach(async () => {
  await advanceToNextUtcDay();
});

test('a broadcast, post or test SMS past smsDailyQuota answers 409, for that organization and day only', async () => {
  const scenario = await createSmsScenario();
  const {organizer, event} = scenario;
  const fields = {eventId: event.id, channel: 'sms', audience: 'all', body: 'Hello'};
  await organizer.request('patch', '/me', {phone: generatePhone()});
  expect(
    (await organizer.send('post', '/broadcasts', {...fields, body: 'a'.repeat(200)})).body.error.message,
  ).toContain('This needs 6 SMS segments, and your organization has 4 segments left.');
  await sendBroadcast(scenario, {channel: 'sms'});
  await organizer.post(`/events/${event.id}/broadcasts/test`, fields);

  for (const [path, body] of [
    ['/broadcasts', fields],
    [`/events/${event.id}/broadcasts/test`, fields],
    [`/events/${event.id}/posts`, {body: 'Hello', includeSms: true}],
  ]) {
    expect(await organizer.send('post', path, body)).toMatchObject({
      status: 409,
      body: {error: {code: 'sms_quota_exceeded'}},
    });
  }
  expect(await scenario.countSentSms()).toBe(3);
  expect((await sendBroadcast(await createSmsScenario(), {channel: 'sms'})).sentCount).toBe(3);
  await advanceToNextUtcDay();
  expect((await sendBroadcast(scenario, {channel: 'sms'})).sentCount).toBe(3);
});

test('a scheduled broadcast stops at smsDailyQuota, notifies the organizer once, and is retried the next day', async () => {
  const scenario = await createSmsScenario();
  const {organizer} = scenario;
  const broadcast = await postBroadcast(scenario, {channel: 'sms', sendAt: await api.getTime(600)});
  await sendBroadcast(scenario, {channel: 'sms'});
  await api.advanceClock(700);
  expect(await waitForBroadcast(organizer, broadcast)).toMatchObject({sentCount: 1, failedCount: 2});
  await waitForJobs();
  expect(
    (await organizer.get('/notifications')).items.filter(({title}) => /SMS limit/.test(title)),
  ).toHaveLength(1);
  expect((await organizer.send('post', `/broadcasts/${broadcast.id}/retry`)).status).toBe(409);

  await advanceToNextUtcDay();
  await organizer.post(`/broadcasts/${broadcast.id}/retry`);
  expect(await waitForBroadcast(organizer, broadcast)).toMatchObject({sentCount: 3, failedCount: 0});
  expect(await scenario.countSentSms()).toBe(6);
});

test('an SMS that the carrier rejects does not count against smsDailyQuota', async () => {
  const scenario = await createSmsScenario();
  const sendSpy = vi
    .spyOn(context.smsSender, 'sendSms')
    .mockRejectedValue(new RecipientRejectedError('rejected'));
  expect((await sendBroadcast(scenario, {channel: 'sms'})).failedCount).toBe(3);
  sendSpy.mockRestore();
  expect((await sendBroadcast(scenario, {channel: 'sms'})).sentCount).toBe(3);
});

test('sendNotification with includeSms past smsDailyQuota fills the inbox and sends no SMS', async () => {
  const {event, attendees, countSentSms} = await createSmsScenario();
  for (const title of ['First', 'Second']) {
    await runInTransaction(context, transaction =>
      sendNotification(transaction, {
        userIds: attendees.map(({user}) => user.id),
        eventId: event.id,
        kind: 'fundraising',
        title,
        body: 'Outbid',
        linkPath: 'notifications',
        includeSms: true,
      }),
    );
  }
  await waitForJobs();
  expect(await countSentSms()).toBe(3);
  expect((await attendees[0].get('/notifications')).items[0].title).toBe('Second');
});
