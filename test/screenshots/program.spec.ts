import {getSeedTime} from '../../dev/server/seed/seedContext';
import {TEST_LOGINS} from '../../dev/shared/testLogins';
import {createProgramEvent} from '../support/programFactories';
import {expect, test} from '../support/screenshotFixtures';

// The test advances the clock, so it has a server of its own.
test.use({serverEnvironment: {SEED: 'true', SCENARIO: 'program'}});

test('program, schedule and map screens pass axe', async ({app, api, page, captureScreen}) => {
  await api.advanceClock(
    Math.round((Date.parse(getSeedTime(1, '09:41')) - Date.parse(await api.getTime())) / 1000),
  );
  const attendee = await api.signIn(TEST_LOGINS.attendee);
  const owner = await api.signIn(TEST_LOGINS.owner);
  const {sessions, rooms} = await api.get(`/events/${(await api.get('/events/SUMMIT')).id}/program`);
  const tapRow = name => page.getByRole('button', {name}).first().click();
  await app.setPreviewSetting('alarms', 'inexact');
  await app.signIn(attendee);
  await expect(page.getByText('Next: Public comments')).toBeVisible();
  await captureScreen('program-ticket-card');
  await app.tapButton('Program');
  await page.getByRole('checkbox', {name: 'Star Spotting harmful algae'}).click();
  await captureScreen('program-conflict');
  await app.tapButton('Close');
  await captureScreen('program-list');
  await app.tapButton('Grid');
  await captureScreen('program-grid');
  await app.tapButton('List');
  await app.tapButton('Search');
  await app.getField('Search sessions and speakers').fill('sorensen');
  await captureScreen('program-search');
  await app.tapButton('Close search');
  await app.tapButton('All rooms');
  await app.chooseOption(rooms[1].name);
  await captureScreen('program-filtered');
  await app.tapButton('All tracks');
  await page.getByRole('radio').last().click();
  await captureScreen('program-filtered-twice');
  await app.openTab('My Schedule');
  await captureScreen('program-inexact-alarms');
  await tapRow('Reminders may come late');
  await captureScreen('program-schedule');
  await tapRow(/sessions? fit/);
  await captureScreen('program-free-interval');
  await app.tapButton('Close');
  await app.tapButton('Add to calendar');
  await captureScreen('program-calendar');
  await tapRow('Copy subscription link');
  await expect(app.getText('Link copied')).toBeVisible();
  await captureScreen('program-calendar-copied');
  await app.tapButton('Close');

  const updateSession = (title, changes) =>
    owner.request('patch', `/sessions/${sessions.find(session => session.title === title).id}`, changes);
  await updateSession('Mapping culverts with a phone', {roomId: rooms.at(-1).id});
  await updateSession('Closing: one promise each', {isCancelled: true});
  await app.resumeAppUntil(app.getButton(/^2 sessions changed/));
  await tapRow('2 sessions changed');
  await captureScreen('program-changes');
  await app.tapButton('Got it');
  await tapRow('Spotting harmful algae');
  await captureScreen('program-session');
  await tapRow('Show on the map');
  await captureScreen('program-map');
  await app.tapButton('All rooms');
  await app.tapButton('Zoom in');
  await captureScreen('program-map-rooms');
});

test('empty, small and offline program screens pass axe', async ({app, api, context, captureScreen}) => {
  const {event, addSession} = await createProgramEvent(api, {
    startsAt: '2099-03-11T18:00:00Z',
    endsAt: '2099-03-11T20:00:00Z',
  });
  await app.signIn(await api.createUser(), `events/${event.id}/program`);
  await expect(app.getText('No sessions yet')).toBeVisible();
  await captureScreen('program-empty');
  await addSession('Welcome and minutes', 0, 15);
  await addSession('Choosing this season’s cleanup sites', 15, 60);
  await app.resumeAppUntil(app.getText('Welcome and minutes'));
  await context.setOffline(true);
  await captureScreen('program-small');
  await app.openTab('My Schedule');
  await captureScreen('program-schedule-empty');
  await app.openLink(`events/${event.id}/map`);
  await expect(app.getText('Lakeview')).toBeVisible();
  await captureScreen('program-rooms');
});
