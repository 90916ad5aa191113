import sharp from 'sharp';
import {waitForStoredKey} from '../support/browserStorage';
import {expect, test} from '../support/fixtures';
import {buildFileForm, createProgramEvent} from '../support/programFactories';
import {listScheduledNotifications} from '../support/notifications';

/** An event from 08:00 to 18:00 UTC a month ahead, and an attendee with a ticket. */
async function createScenario(api) {
  const date = (await api.getTime(30 * 86_400)).slice(0, 10);
  const scenario = await createProgramEvent(api, {
    startsAt: `${date}T08:00:00Z`,
    endsAt: `${date}T18:00:00Z`,
    timezone: 'Atlantic/Reykjavik',
  });
  const attendee = await api.createUser();
  await api.buyTickets(attendee, scenario.orderInput);
  const eventPath = `events/${scenario.event.id}`;
  return {
    ...scenario,
    attendee,
    eventPath,
    listScheduledIds: async () =>
      (await attendee.get(`/${eventPath}/schedule`)).items.map(item => item.sessionId),
  };
}

const getToggle = (app, title) => app.page.getByRole('checkbox', {name: `Star ${title}`, exact: true});
const tapRow = (app, name) =>
  app.page.getByRole('button', {name}).and(app.page.locator(':not(.push-banner)')).click();

async function restartOffline(app) {
  await app.disableNetwork();
  await app.page.goto('about:blank');
  await app.openLink();
}

test('a schedule item added offline survives a restart, reaches a second device, and loses to a later removal', async ({
  app,
  api,
  context,
  createDevice,
}) => {
  const {attendee, eventPath, addSession, listScheduledIds} = await createScenario(api);
  const permits = await addSession('Permits', 60, 120);
  await addSession('Dams', 120, 180);
  await app.signIn(attendee);
  await expect(app.getButton('Program')).toBeVisible();
  await waitForStoredKey(app.page, /\/program$/);
  await restartOffline(app);
  await app.tapButton('Program');
  await expect(app.getText('Reykjavik time (GMT)')).toBeVisible();
  await expect(app.getButton(/All tracks|All rooms|Grid/)).toHaveCount(0);
  await getToggle(app, 'Permits').click();
  await getToggle(app, 'Dams').click();
  await app.openTab('My Schedule · 2');
  await waitForStoredKey(app.page, /queue\/schedule/);
  await restartOffline(app);
  await expect(app.getText(/^Next: Permits/)).toBeVisible();

  const tablet = await createDevice();
  await tablet.signIn(attendee, `${eventPath}/program`);
  await getToggle(tablet, 'Dams').click();
  await expect.poll(listScheduledIds).toHaveLength(1);
  await getToggle(tablet, 'Dams').click();
  await expect.poll(listScheduledIds).toEqual([]);

  await context.setOffline(false);
  await expect.poll(listScheduledIds).toEqual([permits.id]);
  await app.tapButton('Program');
  await tablet.resumeAppUntil(tablet.getText('My Schedule · 1'));
  for (const device of [app, tablet]) {
    await expect(getToggle(device, 'Permits')).toBeChecked();
    await expect(getToggle(device, 'Dams')).not.toBeChecked();
  }
});

test('a schedule conflict is flagged, resolved, undone and accepted, and a free interval offers what fits', async ({
  app,
  api,
  page,
}) => {
  const {attendee, eventPath, addSession, lakeview} = await createScenario(api);
  await addSession('Permits', 60, 120);
  await addSession('Dams', 75, 135, {roomId: lakeview.id});
  await addSession('Mayflies', 135, 180);
  await app.signIn(attendee, `${eventPath}/program`);
  await getToggle(app, 'Permits').click();
  await getToggle(app, 'Dams').click();
  await expect(app.getText('These overlap by 45 min')).toBeVisible();
  await page.getByRole('group', {name: 'Dams'}).getByRole('button').click();
  await expect(getToggle(app, 'Permits')).not.toBeChecked();
  await app.tapButton('Undo');
  await expect(app.getText('Overlaps 1 starred session')).toHaveCount(2);
  await app.openTab('My Schedule');
  await tapRow(app, 'These overlap');
  await app.tapButton('Keep both');
  await expect(app.getText('These overlap by 45 min')).toHaveCount(0);
  await tapRow(app, '1 session fits');
  await getToggle(app, 'Mayflies').click();
  await expect(app.getText('My Schedule · 3')).toBeVisible();

  await app.tapButton('Add to calendar');
  const {content} = await app.downloadFile(/^Export a calendar file/);
  expect(String(content).match(/(?<=SUMMARY:)\w+/g)).toEqual(['Permits', 'Dams', 'Mayflies']);
  await app.tapButton('Add to calendar');
  await tapRow(app, 'Copy subscription link');
  await expect(app.getText('Link copied')).toBeVisible();
  const {pathname} = new URL(await page.evaluate(() => navigator.clipboard.readText()));
  expect((await api.send('get', pathname)).status).toBe(200);
  await tapRow(app, 'Turn off the link');
  await app.confirmDialog('Turn off');
  await expect.poll(async () => (await api.send('get', pathname)).status).toBe(404);
});

test('a moved session is marked until seen, and its reminder follows it, opens it and ends with its cancellation', async ({
  app,
  api,
  page,
}) => {
  const {attendee, event, eventPath, addSession, updateSession, buildInterval} = await createScenario(api);
  const session = await addSession('Permits', 360, 420);
  await attendee.request('put', `/schedule/${session.id}`);
  const listReminderTimes = async () => {
    const serverOffsetMs = Date.parse(await api.getTime()) - Date.now();
    const reminders = await listScheduledNotifications(app);
    return reminders.map(({fireAtMs}) =>
      new Date(fireAtMs + serverOffsetMs + 30_000).toISOString().slice(11, 16),
    );
  };
  await app.signIn(attendee, `${eventPath}/schedule`);
  await expect.poll(listReminderTimes).toEqual(['13:50']);

  await updateSession(session, buildInterval(420, 480));
  await expect(app.getText('Moved from 2:00 PM')).toBeVisible();
  await expect.poll(listReminderTimes).toEqual(['14:50']);
  await app.tapButton('Remind me 10 min before');
  await app.chooseOption('30 min before');
  await expect.poll(listReminderTimes).toEqual(['14:30']);
  await updateSession(session, {isCancelled: true});
  await expect(app.getText('Cancelled')).toBeVisible();
  await expect.poll(listReminderTimes).toEqual([]);
  await updateSession(session, {isCancelled: false});
  await expect.poll(listReminderTimes).toEqual(['14:30']);

  await page.context().setOffline(true);
  await page.clock.setFixedTime(event.endsAt);
  await page.getByRole('button', {name: 'Notification: Permits. Starts at 3:00 PM GMT'}).click();
  await expect(app.getButton('Remove from My Schedule')).toBeVisible();
  await expect(app.getText('Moved from 2:00 PM')).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getText(/Moved from|session changed/)).toHaveCount(0);
});

test('the venue map opens offline after a restart, on the session’s room, with pins that stay put when zoomed and panned', async ({
  app,
  api,
  page,
}) => {
  const {attendee, organizer, event, addSession, lakeview, listScheduledIds} = await createScenario(api);
  const png = await sharp({create: {width: 1200, height: 700, channels: 3, background: 'tan'}})
    .png()
    .toBuffer();
  const image = await organizer.post('/images', buildFileForm(png));
  await organizer.request('patch', `/events/${event.id}`, {mapFileId: image.id});
  await addSession('Permits', 60, 120);
  await addSession('Dams', 120, 180, {roomId: lakeview.id});
  await app.signIn(attendee);
  await waitForStoredKey(page, /mapImage/);
  await app.tapButton('Program');
  await getToggle(app, 'Permits').click();
  await expect.poll(listScheduledIds).toHaveLength(1);
  await restartOffline(app);
  await app.tapButton('Program');
  await tapRow(app, 'Permits');
  await tapRow(app, 'Show on the map');

  const pin = page.getByRole('radio', {name: 'Main Hall'});
  const plan = page.getByLabel('Floor plan');
  await expect(pin).toBeChecked();
  await expect(plan.locator('img')).toHaveAttribute('src', /^data:image\/png/);
  await expect(plan.locator('img')).toHaveJSProperty('naturalWidth', 1200);
  await app.chooseOption('Lakeview');
  await getToggle(app, 'Dams').click();
  await expect(getToggle(app, 'Dams')).toBeChecked();

  const expectPinPosition = () =>
    expect
      .poll(async () => {
        const [planBox, iconBox] = await Promise.all([plan.boundingBox(), pin.locator('svg').boundingBox()]);
        return [
          (iconBox.x + iconBox.width / 2 - planBox.x) / planBox.width,
          (iconBox.y + iconBox.height - planBox.y) / planBox.height,
        ];
      })
      .toEqual([expect.closeTo(0.25), expect.closeTo(0.4)]);
  const getPlanValue = key => async () => (await plan.boundingBox())[key];
  await expectPinPosition();
  const {width, y} = await plan.boundingBox();
  await page.mouse.dblclick(195, y + 20);
  await expect.poll(getPlanValue('width')).toBeCloseTo(width * 2.5, 0);
  const {x} = await plan.boundingBox();
  await page.mouse.down();
  await page.mouse.move(320, y + 20, {steps: 10});
  await page.mouse.up();
  await expect.poll(getPlanValue('x')).toBeGreaterThan(x + 50);

  const devTools = await page.context().newCDPSession(page);
  for (const [stepIndex, spread] of [20, 40, 60, 80, 100, 120].entries()) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-spread, spread].map((offset, id) => ({id, x: 220 + offset, y: y + 20})),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
  await expect.poll(getPlanValue('width')).toBeGreaterThan(width * 3);
  await expectPinPosition();
});

test('the program opens at the running session during the event, and filters and searches', async ({
  app,
  api,
}) => {
  const {attendee, event, eventPath, addSession, lakeview} = await createScenario(api);
  for (let index = 0; index < 20; index++) {
    await addSession(
      `Talk ${index}`,
      index * 30,
      index * 30 + 30,
      index === 3 ? {roomId: lakeview.id, description: 'Au café'} : {},
    );
  }
  await api.advanceClock(
    Math.round((Date.parse(event.startsAt) - Date.parse(await api.getTime())) / 1000) + 370 * 60,
  );
  await app.signIn(attendee, `${eventPath}/program`);
  await expect(getToggle(app, 'Talk 12')).toBeInViewport();
  await getToggle(app, 'Talk 12').click();
  await getToggle(app, 'Talk 13').click();
  await app.tapButton('All rooms');
  await app.chooseOption('Lakeview');
  await expect(app.getText(/^Talk/)).toHaveText(['Talk 3']);
  await expect(app.getButton(/^Ended · 9:30 AM Talk 3/i)).toBeVisible();
  await app.openTab('My Schedule');
  await expect(app.getButton(/Happening now Talk 12/i)).toBeVisible();
  await expect(app.getButton(/Talk 13.*Up next/)).toBeVisible();
  await app.openTab('All sessions');
  await expect(app.getText(/^Talk/)).toHaveText(['Talk 3']);
  await app.tapButton('Lakeview');
  await app.chooseOption('All rooms');
  await expect(getToggle(app, 'Talk 12')).toBeInViewport();
  await app.tapButton('Search');
  await app.getField('Search sessions and speakers').fill('CAFE');
  await expect(app.getText(/^Talk/)).toHaveText(['Talk 3']);
  await app.getField('Search sessions and speakers').fill('talk 12');
  await expect(app.getButton(/^Now · 2:00 PM · \w{3}, \w{3} \d+ Talk 12/i)).toBeVisible();
});

test('My Schedule requests exact alarms until they are allowed', async ({app, api}) => {
  const {attendee, eventPath, addSession} = await createScenario(api);
  await addSession('Permits', 60, 120);
  await app.setPreviewSetting('alarms', 'inexact');
  await app.signIn(attendee, `${eventPath}/program`);
  await getToggle(app, 'Permits').click();
  await app.openTab('My Schedule');
  await tapRow(app, 'Reminders may come late');
  await expect(app.getButton(/Reminders may come late/)).toHaveCount(0);
  await expect(app.getButton('Remind me 10 min before')).toBeVisible();
});

test('search results fill the screen, scroll to the last of 40, and return to the top for a new query', async ({
  app,
  api,
  page,
}) => {
  const {attendee, eventPath, addSession} = await createScenario(api);
  for (let index = 0; index < 40; index++) {
    await addSession(`Talk ${index}`, index * 10, index * 10 + 10);
    await addSession(
      `Workshop ${index} on the restoration of rivers, wetlands and flood plains in cities and their suburbs`,
      index * 10,
      index * 10 + 10,
    );
  }
  await page.setViewportSize({width: 390, height: 1100});
  await app.signIn(attendee, `${eventPath}/program`);
  await app.tapButton('Search');
  const searchField = app.getField('Search sessions and speakers');
  await searchField.fill('workshop');
  await app.getText(/^Workshop 0 /).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.getText(/^Workshop 39 /)).toBeInViewport({timeout: 200});
  }).toPass({intervals: [100]});
  await searchField.fill('talk');
  await expect(app.getText('Talk 0')).toBeInViewport();
  await expect(app.getText('Talk 8')).toBeInViewport();
});

test('the program opens with the running session in view, from the first slot of a day to the last', async ({
  app,
  api,
  page,
}) => {
  const {attendee, event, eventPath, addSession} = await createScenario(api);
  for (let index = 0; index < 16; index++) {
    await addSession(`Talk ${index}`, index * 30, index * 30 + 30);
  }
  for (const index of [0, 1, 5, 10, 13, 14, 15]) {
    const timeMs = Date.parse(event.startsAt) + (index * 30 + 10) * 60_000;
    await api.advanceClock(Math.round((timeMs - Date.parse(await api.getTime())) / 1000));
    await page.goto('about:blank');
    await app.signIn(attendee, `${eventPath}/program`);
    await getToggle(app, `Talk ${index}`).waitFor();
    // The list corrects its offset for 100 ms after its first layout.
    await page.waitForTimeout(300);
    await expect.soft(getToggle(app, `Talk ${index}`)).toBeInViewport({timeout: 2000});
  }
});

test('the program keeps its scroll position across a search and a visit to My Schedule', async ({
  app,
  api,
  page,
}) => {
  const {attendee, eventPath, addSession} = await createScenario(api);
  for (let index = 0; index < 30; index++) {
    await addSession(`Talk ${index}`, index * 10, index * 10 + 10);
  }
  await app.signIn(attendee, `${eventPath}/program`);
  await app.getText('Talk 0').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(app.getText('Talk 20')).toBeInViewport({timeout: 500});
  }).toPass({intervals: [0]});
  const getTalkOffset = async () => (await app.getText('Talk 19').boundingBox()).y;
  await app.getText('Talk 19').hover();
  const talkOffset = await getTalkOffset();
  await app.openTab('My Schedule');
  await expect(app.getText('Talk 19')).toHaveCount(0);
  await app.openTab('All sessions');
  expect(await getTalkOffset()).toBe(talkOffset);
  await app.tapButton('Search');
  await expect(app.getText('Talk 0')).toBeInViewport();
  await app.tapButton('Close search');
  expect(await getTalkOffset()).toBe(talkOffset);
});

test('"Jump to now" appears without a scroll once the running session is off screen', async ({app, api}) => {
  const {attendee, event, eventPath, addSession} = await createScenario(api);
  for (let index = 0; index < 16; index++) {
    await addSession(`Talk ${index}`, index * 30, index * 30 + 30);
  }
  await api.advanceClock(
    Math.round((Date.parse(event.startsAt) - Date.parse(await api.getTime())) / 1000) + 600,
  );
  await app.signIn(attendee, `${eventPath}/program`);
  await expect(getToggle(app, 'Talk 0')).toBeInViewport();
  await expect(app.getButton('Jump to now')).toHaveCount(0);
  await api.advanceClock(6 * 3600);
  await app.resumeAppUntil(app.getButton('Jump to now'));
  await app.tapButton('Jump to now');
  await expect(getToggle(app, 'Talk 12')).toBeInViewport();
});

test('an empty filter and an empty schedule day each offer the day that has sessions', async ({
  app,
  api,
  page,
}) => {
  const {attendee, eventPath, addSession, lakeview} = await createScenario(api);
  await addSession('Permits', 60, 120);
  await addSession('Dams', 1500, 1560, {roomId: lakeview.id});
  await app.signIn(attendee, `${eventPath}/program`);
  await app.tapButton('All rooms');
  await app.chooseOption('Lakeview');
  await app.tapButton(/^Show \w{3}, /);
  await getToggle(app, 'Dams').click();
  await app.openTab('My Schedule');
  await page.getByRole('tab', {selected: false}).last().click();
  await expect(app.getText('Nothing planned for this day')).toBeVisible();
  await app.tapButton(/^Show \w{3}, /);
  await expect(getToggle(app, 'Dams')).toBeChecked();
});
