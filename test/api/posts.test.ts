import {expect, test} from 'vitest';
import {startTestServer} from '../support/apiServer';
import {
  createFreeEvent,
  generatePhone,
  listSmsBodies,
  registerAttendee,
  waitForBroadcast,
} from '../support/messaging';

const {api} = await startTestServer();

const createPost = ({organizer, event}, body, fields = {}) =>
  organizer.post(`/events/${event.id}/posts`, {body, ...fields});
const listBodies = async (client, path) => (await client.get(path)).items.map(({body}) => body);

test('GET /posts lists the caller’s events’ posts newest first, and none without a ticket', async () => {
  const [first, second] = [await createFreeEvent(api), await createFreeEvent(api)];
  const attendee = await registerAttendee(api, {...first.orderInput, qty: 2});
  await api.buyTickets(attendee, second.orderInput);
  await createPost(first, 'One');
  await createPost(second, 'Two', {pushed: false});
  await createPost(first, 'Three');

  expect(await listBodies(attendee, '/posts')).toEqual(['Three', 'Two', 'One']);
  expect(await listBodies(attendee, `/posts?eventId=${first.event.id}`)).toEqual(['Three', 'One']);
  expect(await listBodies(attendee, '/notifications')).toEqual(['Three', 'One']);
  expect(await listBodies(second.organizer, `/posts?eventId=${first.event.id}`)).toEqual([]);
  await attendee.post(`/orders/${attendee.order.id}/cancel`);
  expect(await listBodies(attendee, '/posts')).toEqual(['Two']);
});

test('reading, editing and deleting a post apply to its notification too', async () => {
  const scenario = await createFreeEvent(api);
  const [reader, otherReader] = [
    await registerAttendee(api, scenario.orderInput),
    await registerAttendee(api, scenario.orderInput),
  ];
  const {id} = await createPost(scenario, 'Room 1');
  await reader.post('/posts/read', {ids: [id]});
  await reader.post('/notifications/read', {ids: [(await otherReader.get('/notifications')).items[0].id]});
  expect((await reader.send('patch', `/posts/${id}`, {body: 'Room 3'})).status).toBe(404);
  await scenario.organizer.request('patch', `/posts/${id}`, {body: 'Room 2'});

  expect((await reader.get('/posts')).items).toMatchObject([
    {body: 'Room 2', isUnread: false, isEditable: false, editedAt: expect.any(String)},
  ]);
  expect((await reader.get('/notifications')).items).toMatchObject([
    {body: 'Room 2', readAt: expect.any(String)},
  ]);
  expect((await otherReader.get('/posts')).items).toMatchObject([{isUnread: true}]);
  expect((await otherReader.get('/notifications')).items).toMatchObject([{readAt: null}]);
  await scenario.organizer.request('delete', `/posts/${id}`);
  expect([await listBodies(reader, '/posts'), await listBodies(otherReader, '/notifications')]).toEqual([
    [],
    [],
  ]);
});

test('a post with includeEmail and includeSms goes out once on each channel, or not at all when it is too long', async () => {
  const {organizer, event, orderInput} = await createFreeEvent(api);
  const attendee = await registerAttendee(api, orderInput, generatePhone());
  const sendPost = body =>
    organizer.send(
      'post',
      `/events/${event.id}/posts`,
      {body, includeEmail: true, includeSms: true},
      {'Idempotency-Key': 'post'},
    );
  expect((await sendPost('a'.repeat(1600))).status).toBe(422);
  await Promise.all([sendPost('Venue changed'), sendPost('Venue changed')]);
  await Promise.all(
    (await organizer.get(`/events/${event.id}/broadcasts`)).items.map(broadcast =>
      waitForBroadcast(organizer, broadcast),
    ),
  );

  expect(await listBodies(attendee, '/posts')).toEqual(['Venue changed']);
  expect(await listSmsBodies(api, attendee.user.phone)).toEqual([expect.stringContaining('Venue changed')]);
  expect(
    (await api.listEmails(attendee.user.email)).filter(({text}) => text.includes('Venue changed')),
  ).toHaveLength(1);
});

test('nextCursor continues the feed and the inbox past 50 entries', async () => {
  const scenario = await createFreeEvent(api);
  const attendee = await registerAttendee(api, scenario.orderInput);
  for (let index = 0; index < 52; index++) {
    await createPost(scenario, `Post ${index}`);
  }
  for (const path of ['/posts', '/notifications']) {
    expect(await listBodies(attendee, `${path}?cursor=${(await attendee.get(path)).nextCursor}`)).toEqual([
      'Post 1',
      'Post 0',
    ]);
    expect((await attendee.send('get', `${path}?cursor=abc`)).status).toBe(422);
  }
});
