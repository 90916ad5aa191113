import {drawFloorPlan} from '../../dev/server/seed/floorPlan';
import {expect, test} from '../support/fixtures';
import {createProgramEvent} from '../support/programFactories';

test('the session form warns of a double booking, counts who is told of a move, duplicates and cancels', async ({
  app,
  api,
  page,
}) => {
  const {event, organizer, addSession, getProgram} = await createProgramEvent(api, {
    timezone: 'UTC',
    startsAt: '2099-05-05T09:00:00Z',
    endsAt: '2099-05-05T17:00:00Z',
  });
  const keynote = await addSession('Keynote', 0, 60);
  await (await api.createUser()).request('put', `/schedule/${keynote.id}`);
  await app.signIn(organizer, `events/${event.id}/manage`);
  await app.tapButton('Program');
  await expect(app.getText('1 starred')).toBeVisible();

  await app.tapButton('Add a session');
  await app.getField('Title').fill('Workshop');
  await app.pickDate('Starts', '2099-05-05T09:30');
  await app.tapButton(/^Room:/);
  await app.chooseOption('Main Hall');
  await expect(app.getText('Main Hall is also booked for “Keynote”, 9:00 AM – 10:00 AM.')).toBeVisible();
  await app.tapButton(/^Speakers:/);
  await app.getField('Search or type a new name').fill('Mai Xiong');
  await app.tapButton('Add “Mai Xiong”');
  await expect(page.getByRole('checkbox', {name: 'Mai Xiong'})).toBeChecked();
  await app.tapButton('Done');
  await app.tapButton('New track');
  await app.getField('Track name').fill('Policy');
  await app.chooseOption('Green');
  await app.tapButton('Save track');
  await app.tapButton('Add session');
  await expect(app.getText('Double-booked room')).toHaveCount(2);

  await app.tapButton('Show room grid');
  await app.tapButton(/^Keynote/);
  await app.tapButton(/^Room:/);
  await app.chooseOption('Lakeview');
  await expect(app.getText('1 person who starred this session will be told.')).toBeVisible();
  await organizer.request('patch', `/sessions/${keynote.id}`, {description: 'Edited elsewhere'});
  await app.tapButton('Save');
  await app.tapButton('Show day list');
  await expect(app.getText('Double-booked room')).toHaveCount(0);

  await app.getText('Workshop').click();
  await app.tapButton('Duplicate, cancel or delete');
  await app.tapButton('Duplicate');
  await app.tapButton('Add session');
  await app.tapButton('Actions for Keynote');
  await app.tapButton(/^Cancel session/);
  await app.confirmDialog('Cancel session');
  await expect(app.getText('Cancelled')).toBeVisible();

  const {sessions, tracks, speakers} = await getProgram();
  const workshop = {title: 'Workshop', trackId: tracks[0].id, speakerIds: [speakers[0].id]};
  expect(tracks[0].color).toBe('#2E7D32');
  expect(sessions).toMatchObject([
    {isCancelled: true, description: 'Edited elsewhere'},
    workshop,
    {...workshop, startsAt: '2099-05-05T10:15:00.000Z'},
  ]);
});

test('an empty event day and a free grid slot each set the start of a new session, and search spans days', async ({
  app,
  api,
}) => {
  const {event, organizer, addSession, getProgram} = await createProgramEvent(api, {
    timezone: 'UTC',
    startsAt: '2099-05-05T09:00:00Z',
    endsAt: '2099-05-07T17:00:00Z',
  });
  const [{roomId}] = await Promise.all(
    Array.from({length: 13}, (_, index) => addSession(`Talk ${index}`, index * 60, index * 60 + 30)),
  );
  await app.signIn(organizer, `events/${event.id}/manage/program`);
  await app.tapButton('Show room grid');
  await expect(app.getButton('Add a session at 9:00 AM in Main Hall')).toHaveCount(0);
  await app.tapButton('Add a session at 9:30 AM in Main Hall');
  await app.getField('Title').fill('Opening tour');
  await app.tapButton('Add session');
  await app.openTab('May 7');
  await expect(app.getText('Nothing on this day yet')).toBeVisible();
  await app.tapButton('Add a session');
  await app.getField('Title').fill('Closing tour');
  await app.tapButton('Add session');
  await app.tapButton('Show day list');
  await app.getField('Search sessions and speakers').fill('TOUR');
  await expect(app.getText(/^Talk|ing tour$/)).toHaveText(['Opening tour', 'Closing tour']);
  expect((await getProgram()).sessions.filter(({title}) => title.endsWith('tour'))).toMatchObject([
    {startsAt: '2099-05-05T09:30:00.000Z', roomId},
    {startsAt: '2099-05-07T09:00:00.000Z', roomId: null},
  ]);
});

test.describe('with the phone in Europe/Berlin', () => {
  test.use({timezoneId: 'Europe/Berlin'});

  test('the session form stores 09:00 at a Singapore event as 01:00Z, and editor and program show 9:00 AM', async ({
    app,
    api,
    page,
  }) => {
    const {event, organizer, getProgram} = await createProgramEvent(api, {
      timezone: 'Asia/Singapore',
      startsAt: '2099-05-05T00:00:00Z',
      endsAt: '2099-05-05T10:00:00Z',
    });
    await app.signIn(organizer, `events/${event.id}/manage/program`);
    await app.tapButton('Add a session');
    await app.getField('Title').fill('Keynote');
    await app.pickDate('Starts', '2099-05-05T09:00');
    await app.tapButton('Add session');
    await expect(app.getText(/^9:00 – 9:45 AM/)).toBeVisible();
    expect((await getProgram()).sessions).toMatchObject([{startsAt: '2099-05-05T01:00:00.000Z'}]);

    await app.openLink(`events/${event.id}/program`);
    await expect(app.getText('Singapore time (GMT+08)')).toBeVisible();
    await expect(page.getByRole('heading', {name: '9:00 AM'})).toBeVisible();
  });
});

test('a tap on the uploaded floor plan adds a room there, and a later tap moves its pin', async ({
  app,
  api,
  page,
}) => {
  const {event, organizer} = await api.createEvent({isDraft: true});
  const getPinTenths = async () =>
    (await organizer.get(`/events/${event.id}/program`)).rooms.map(({mapX, mapY}) => [
      Math.round(mapX * 10),
      Math.round(mapY * 10),
    ]);
  const tapPlan = async (mapX, mapY) => {
    const {x, y, width, height} = await page.locator('[aria-label="Floor plan"]').boundingBox();
    await page.mouse.click(x + mapX * width, y + mapY * height);
  };
  await app.signIn(organizer, `events/${event.id}/manage`);
  await app.tapButton('Edit event');
  await app.tapButton(/^Map and rooms/);
  await app.pickFile('Add a picture', {
    name: 'plan.png',
    mimeType: 'image/png',
    buffer: await drawFloorPlan(),
  });
  await tapPlan(0.3, 0.6);
  await app.getField('Room name').fill('Library');
  await app.tapButton('Save room');
  await expect.poll(getPinTenths).toEqual([[3, 6]]);
  await app.chooseOption('Library');
  await tapPlan(0.7, 0.8);
  await expect.poll(getPinTenths).toEqual([[7, 8]]);
});

test('the CSV template imports after a dry run that changes nothing', async ({app, api}) => {
  const {event, organizer, getProgram} = await createProgramEvent(api);
  await app.signIn(organizer, `events/${event.id}/manage/program`);
  await app.tapButton('Import');
  const {fileName, content} = await app.downloadFile('Get the CSV template');
  await app.pickFile('Choose a file', {name: fileName, mimeType: 'text/csv', buffer: content});
  await expect(app.getText(/^New sessions/)).toBeVisible();
  expect((await getProgram()).sessions).toEqual([]);
  await app.tapButton('Apply import');
  await expect(app.getText('Program imported')).toBeVisible();
  await expect(app.getText((await getProgram()).sessions[0].title)).toBeVisible();
});

test('restoring a session from its edited form asks before discarding the edits', async ({app, api}) => {
  const {event, organizer, addSession, updateSession, getProgram} = await createProgramEvent(api);
  await updateSession(await addSession('Keynote', 0, 60), {isCancelled: true});
  await app.signIn(organizer, `events/${event.id}/manage/program`);
  await app.getText('Keynote').click();
  await app.getField('Title').fill('Opening keynote');
  await app.tapButton('Duplicate, cancel or delete');
  await app.tapButton('Restore session');
  await app.confirmDialog('Restore session');
  await app.confirmDialog('Keep editing');
  await app.tapButton('Save');
  await expect(app.getText('Opening keynote')).toBeVisible();
  expect((await getProgram()).sessions).toMatchObject([{title: 'Opening keynote', isCancelled: false}]);
});
