import {TEST_LOGINS} from '../../dev/shared/testLogins';
import {test} from '../support/screenshotFixtures';

test('feed and notification screens', async ({app, api, captureScreen}) => {
  await app.setPreviewSetting('notifications', 'denied');
  await app.signIn(await api.signIn(TEST_LOGINS.attendee));
  await app.getButton(/^Notifications, \d+ unread/).waitFor();
  await captureScreen('messaging-bell');
  await app.tapButton(/^Notifications/);
  await app.getText('Notifications are off').waitFor();
  await captureScreen('messaging-inbox');
  await app.tapButton('Notification settings');
  await app.getText('Text messages').waitFor();
  await captureScreen('messaging-settings');
  await app.openLink('home/Feed');
  await app.getText(/^New$/).first().waitFor();
  await captureScreen('messaging-feed');
});

test('post and broadcast screens', async ({app, api, page, captureScreen, captureEmail}) => {
  const owner = await api.signIn(TEST_LOGINS.owner);
  const event = await owner.get('/events/SUMMIT');
  await app.signIn(owner, `events/${event.id}/feed`);
  await app.getText(/^Lunch moves/).waitFor();
  await captureScreen('messaging-event-feed');
  await app.tapButton('New post');
  await app.getField('Message').fill('The keynote starts ten minutes late.');
  await captureScreen('messaging-post-editor');

  await app.openLink(`events/${event.id}/manage/broadcasts`);
  await app.getText('Scheduled').waitFor();
  await captureScreen('messaging-broadcasts');
  await app.tapButton(/^Buses for/);
  await captureScreen('messaging-broadcast');
  await app.tapButton('Edit');
  await captureScreen('messaging-sms-editor');
  await app.openTab('Email');
  await app.getButton('Send a test to myself').scrollIntoViewIfNeeded();
  await captureScreen('messaging-email-editor');

  const email = await api.waitForEmail(TEST_LOGINS.attendee.email, /before you arrive/);
  await captureEmail('messaging-email', email);
  await page.goto(email.headers['list-unsubscribe'].slice(1, -1));
  await captureScreen('messaging-unsubscribe');
});
