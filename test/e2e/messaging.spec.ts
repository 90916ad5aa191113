import moment from 'moment-timezone';
import {expect, test} from '../support/fixtures';
import {
  createFreeEvent,
  generatePhone,
  listSmsBodies,
  registerAttendee,
  sendBroadcast,
} from '../support/messaging';
import {getNotificationBanner} from '../support/notifications';

test('acceptance check 10: an SMS 2 minutes ahead is rejected; 1 hour ahead it is scheduled, then sent', async ({
  app,
  api,
}) => {
  const {organizer, event, orderInput} = await createFreeEvent(api);
  const {user} = await registerAttendee(api, orderInput, generatePhone());
  await registerAttendee(api, orderInput);
  const scheduleBroadcast = async offsetSeconds => {
    await app.pickDate(
      'Send at',
      moment.tz(await api.getTime(offsetSeconds), event.timezone).format('YYYY-MM-DDTHH:mm'),
    );
    await app.tapButton('Schedule');
  };
  await app.signIn(organizer, `events/${event.id}/manage`);
  await app.tapButton('Broadcasts');
  await expect(app.getText('No broadcasts yet')).toBeVisible();
  await app.tapButton('New broadcast');
  await app.openTab('SMS');
  await expect(app.getText('Reaches 1 of 2 people')).toBeVisible();
  await app.getField('Message').fill('Doors open at 6.');
  await app.tapButton('Save draft');
  await app.tapButton(/^Doors open.*Draft/);
  await app.tapButton('Edit and send');
  await app.page.getByRole('switch', {name: 'Schedule for later'}).click();

  await scheduleBroadcast(120);
  await expect(app.getText('Choose a time at least 5 minutes from now.')).toBeVisible();
  await scheduleBroadcast(3600);
  await expect(app.getText('Scheduled')).toBeVisible();
  expect(await listSmsBodies(api, user.phone)).toEqual([]);

  await api.advanceClock(3600);
  await expect(app.getText('Sent')).toBeVisible();
  await expect(app.getText('1 sent · 1 skipped · 0 failed')).toBeVisible();
  expect(await listSmsBodies(api, user.phone)).toEqual([expect.stringContaining('Doors open at 6.')]);
});

test('a post, its edit and its deletion reach a second device live, and a tap on the notification opens the feed', async ({
  app,
  api,
  createDevice,
}) => {
  const {organizer, event, orderInput} = await createFreeEvent(api);
  const attendeeApp = await createDevice();
  await attendeeApp.signIn(await registerAttendee(api, orderInput));
  await app.signIn(organizer, `events/${event.id}/manage`);
  await app.tapButton('Feed');
  await expect(app.getText('No announcements yet')).toBeVisible();
  await app.tapButton('New post');
  await app.getField('Message').fill('Parking: example.org/parking');
  await app.tapButton('Post');

  await getNotificationBanner(attendeeApp, event.title).click();
  await expect(attendeeApp.page.getByRole('link', {name: 'example.org/parking'})).toBeVisible();
  await expect(attendeeApp.getText('New')).toBeVisible();

  await app.tapButton('Post options');
  await app.tapButton('Edit post');
  await app.getField('Message').fill('Parking is full.');
  await app.tapButton('Save');
  await expect(attendeeApp.getText('Parking is full.')).toBeVisible();
  await app.tapButton('Post options');
  await app.tapButton('Delete post');
  await app.confirmDialog('Delete');
  await expect(attendeeApp.getText('No announcements yet')).toBeVisible();
  await expect(getNotificationBanner(attendeeApp)).toHaveCount(0);
});

test('with notifications denied the banner shows once, and the feed opens offline and catches up', async ({
  app,
  api,
  page,
  context,
}) => {
  const {organizer, event, orderInput} = await createFreeEvent(api);
  const attendee = await registerAttendee(api, orderInput);
  await organizer.post(`/events/${event.id}/posts`, {body: 'Bring boots.'});
  await app.setPreviewSetting('notifications', 'denied');
  await app.signIn(attendee);
  await app.openTab('Feed, 1 unread');
  await expect(app.getText('Notifications are off')).toBeVisible();
  await expect(page.getByRole('tab', {name: 'Feed', exact: true})).toBeVisible();

  await app.disableNetwork();
  await page.reload();
  await organizer.post(`/events/${event.id}/posts`, {body: 'Bring a hat.'});
  await app.openTab('Feed');
  await expect(app.getText('Bring boots.')).toBeVisible();
  await expect(app.getText('Notifications are off')).toBeHidden();

  await app.openTab('My Tickets');
  await context.setOffline(false);
  await app.tapButton('Notifications, 1 unread');
  await expect(app.getText('New')).toHaveCount(1);
  await app.tapButton(/^Watershed Summit New Bring a hat/);
  await expect(page.getByRole('heading', {name: 'Feed'})).toBeVisible();
});

test('registration saves the phone number and registers for push, and Profile turns SMS off', async ({
  app,
  api,
  page,
}) => {
  const scenario = await createFreeEvent(api);
  const attendee = await api.createUser();
  await app.setPreviewSetting('notifications', 'undetermined');
  await app.signIn(attendee, `e/${scenario.event.code}`);
  await app.tapButton('Register');
  await app.tapButton('Continue');
  await app.getField('Mobile number').fill('555');
  await app.tapButton('Continue');
  await expect(app.getText(/^Enter the number/)).toBeVisible();
  await app.getField('Mobile number').fill('(202) 555-0142');
  await app.tapButton('Continue');
  await app.tapButton('Confirm');
  await expect
    .poll(() => attendee.get('/me'))
    .toMatchObject({phone: '+12025550142', pushToken: expect.any(String)});

  await app.openLink('home/Profile');
  await app.tapButton('Notification settings');
  const smsSwitch = page.getByRole('switch', {name: 'Text me about my events'});
  await smsSwitch.click();
  await expect(smsSwitch).not.toBeChecked();
  expect(await sendBroadcast(scenario, {channel: 'sms'})).toMatchObject({sentCount: 0, skippedCount: 1});
});

test('the broadcast form shows the error of an overlong subject after a switch to SMS', async ({
  app,
  api,
}) => {
  const {organizer, event} = await createFreeEvent(api);
  await app.signIn(organizer, `events/${event.id}/manage/broadcasts`);
  await app.tapButton('New broadcast');
  await app.getField('Subject').fill('x'.repeat(151));
  await app.getField('Message').fill('Doors open at 6.');
  await app.openTab('SMS');
  await app.tapButton('Save draft');
  await expect(app.page.getByRole('alert')).toContainText('150');
  await app.getField('Subject').fill('');
  await app.tapButton('Save draft');
  await expect(app.getText('Draft saved')).toBeVisible();
});
