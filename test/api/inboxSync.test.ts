import {expect, onTestFinished, test} from 'vitest';
import {postApi} from '../../src/api/posts';
import {endAuthSession} from '../../src/store/authThunks';
import {runBackgroundFetch} from '../../src/sync/backgroundFetch';
import {createInboxSync} from '../../src/sync/inboxSync';
import {startTestServer} from '../support/apiServer';
import {createSignedInStore} from '../support/appStore';
import {CANNED_MESSAGES} from '../support/FakePushService';
import {createFreeEvent, registerAttendee} from '../support/messaging';
import {waitUntil} from '../support/waitUntil';

const {api, url} = await startTestServer();

async function createAttendeeDevice() {
  const {organizer, event, orderInput} = await createFreeEvent(api);
  const attendee = await registerAttendee(api, orderInput);
  const {push, store, createStore} = await createSignedInStore(url, attendee);
  const createPost = body => organizer.post(`/events/${event.id}/posts`, {body});
  const fetchInBackground = () => runBackgroundFetch(createStore);
  await createPost('Before sign-in');
  await fetchInBackground();
  return {
    attendee,
    push,
    store,
    inboxSync: store.dispatch(createInboxSync()),
    createPost,
    fetchInBackground,
  };
}

test('concurrent background and foreground syncs display each new notification once', async () => {
  const {attendee, push, inboxSync, createPost, fetchInBackground} = await createAttendeeDevice();
  await createPost('First');
  await createPost('Second');
  await attendee.post('/posts/read', {ids: [(await createPost('Read on another device')).id]});
  const {items} = await attendee.get('/notifications');
  await Promise.all([
    fetchInBackground(),
    fetchInBackground(),
    inboxSync.handleInbox(items),
    inboxSync.handleInbox(items),
  ]);
  expect(push.displayedNotifications.map(({body}) => body)).toEqual(['First', 'Second']);
});

test('runBackgroundFetch displays five new notifications as one summary', async () => {
  const {push, createPost, fetchInBackground} = await createAttendeeDevice();
  await Promise.all(['1', '2', '3', '4', '5'].map(createPost));
  await fetchInBackground();
  expect(push.displayedNotifications).toMatchObject([
    {title: '5 new notifications', linkPath: 'notifications'},
  ]);
});

test.each(Object.keys(CANNED_MESSAGES))(
  'the stream message "%s" refetches an open feed',
  async messageName => {
    const {attendee, push, store, inboxSync, createPost} = await createAttendeeDevice();
    const {listPosts} = postApi.endpoints;
    onTestFinished(inboxSync.openStream(attendee.token));
    await store.dispatch(listPosts.initiate({}));
    await createPost('Live');
    await push.emitMessage(CANNED_MESSAGES[messageName]);
    const getPosts = () => listPosts.select({})(store.getState()).data.pages[0].items;
    await waitUntil(() => getPosts().length === 2);
    expect(getPosts()[0].body).toBe('Live');
  },
);

test('endAuthSession clears scheduled notifications, and a later background fetch displays nothing', async () => {
  const {push, store, createPost, fetchInBackground} = await createAttendeeDevice();
  await push.schedule([{id: 'reminder', title: 'Keynote', body: '', linkPath: '', fireAtMs: Infinity}]);
  await store.dispatch(endAuthSession({hasExpired: false}));
  await createPost('After sign-out');
  await fetchInBackground();
  expect([push.scheduledNotifications, push.displayedNotifications]).toEqual([[], []]);
});
