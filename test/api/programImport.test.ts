import {expect, test} from 'vitest';
import {startTestServer} from '../support/apiServer';
import {createProgramEvent, sendImport} from '../support/programFactories';

const {api} = await startTestServer();

const createScenario = () =>
  createProgramEvent(api, {
    startsAt: '2099-03-11T14:00:00Z',
    endsAt: '2099-03-12T23:00:00Z',
    timezone: 'UTC',
  });
const buildCsv = (...rows) => ['Title,Date,Start,End,Room,Speakers', ...rows].join('\n');
const KEYNOTE = 'Keynote,2099-03-11,09:00,10:00,main hall,Ana Cruz; Zoë Berg';
const PERMITS = 'Permits,2099-03-11,14:00,15:00,Annex,Ana Cruz';
const LUNCH = 'Lunch,2099-03-11,12:00,13:00,,';

test('POST /program/import with dryRun reports counts and warnings and changes nothing', async () => {
  const scenario = await createScenario();
  const expectedProgram = await scenario.getProgram();
  const {body} = await sendImport(
    scenario,
    buildCsv(KEYNOTE, 'Yoga,2099-03-11,09:30,10:30,Main Hall,', 'Tour,2099-04-01,09:00,10:00,Annex,'),
    '?dryRun=true',
  );
  expect(body).toMatchObject({
    sessionCount: 3,
    newCount: 3,
    roomCount: 2,
    speakerCount: 2,
    warnings: [
      expect.stringMatching(/Row 4: “Tour” .* outside the event/),
      expect.stringMatching(/Main Hall is double-booked/),
    ],
  });
  expect(await scenario.getProgram()).toEqual(expectedProgram);
});

test('POST /program/import of an edited file updates in place, keeps schedule items and sends one notification', async () => {
  const scenario = await createScenario();
  await sendImport(scenario, buildCsv(KEYNOTE, PERMITS, LUNCH));
  const {sessions, rooms} = await scenario.getProgram();
  expect(rooms.map(room => room.name)).toEqual(['Main Hall', 'Lakeview', 'Annex']);
  await scenario.updateSession(sessions[0], {description: 'Typed in the app'});
  const attendee = await api.createUser();
  await Promise.all(sessions.map(({id}) => attendee.request('put', `/schedule/${id}`)));

  const {body} = await sendImport(
    scenario,
    buildCsv(PERMITS.replace('03-11', '03-12'), KEYNOTE, 'Dams,2099-03-12,16:00,17:00,,'),
    '?cancelMissing=true',
  );
  expect(body).toMatchObject({
    newCount: 1,
    unchangedCount: 1,
    notifiedUserCount: 1,
    changedSessions: [{title: 'Permits', changedFields: ['time']}],
    missingSessions: [{title: 'Lunch'}],
  });
  expect((await scenario.getProgram()).sessions).toMatchObject([
    {id: sessions[0].id, description: 'Typed in the app'},
    {id: sessions[1].id, isCancelled: true},
    {id: sessions[2].id, startsAt: '2099-03-12T14:00:00.000Z'},
    {title: 'Dams'},
  ]);
  expect((await attendee.get(`/events/${scenario.event.id}/schedule`)).items).toHaveLength(3);
  expect((await attendee.get('/notifications')).items).toMatchObject([
    {title: '2 sessions in your schedule changed'},
  ]);
});

test('POST /program/import of a second day’s file leaves the first day’s session of the same title', async () => {
  const scenario = await createScenario();
  await sendImport(scenario, buildCsv(KEYNOTE, LUNCH));
  expect((await sendImport(scenario, buildCsv(LUNCH.replace('03-11', '03-12')))).body).toMatchObject({
    newCount: 1,
    changedCount: 0,
  });
});

test('POST /program/import matches a renamed session by its ID, and renumbered rows by their titles', async () => {
  const scenario = await createScenario();
  const importRows = async (...rows) => {
    await sendImport(
      scenario,
      ['ID,Title,Start,Duration', ...rows.map(row => `${row},2099-03-11 09:00,30`)].join('\n'),
    );
    return Object.fromEntries((await scenario.getProgram()).sessions.map(({title, id}) => [title, id]));
  };
  const ids = await importRows('1,Dams', '2,Permits');
  expect(await importRows('1,Dams', '2,Reading permits')).toEqual({
    Dams: ids.Dams,
    'Reading permits': ids.Permits,
  });
  expect(await importRows('1,Welcome', '2,Dams', '3,Reading permits')).toMatchObject({
    Dams: ids.Dams,
    'Reading permits': ids.Permits,
  });
});

test('POST /program/import of one file 3 times in parallel creates each session once', async () => {
  const scenario = await createScenario();
  await Promise.all([1, 2, 3].map(() => sendImport(scenario, buildCsv(KEYNOTE, LUNCH, LUNCH))));
  expect((await scenario.getProgram()).sessions).toHaveLength(3);
});

test.each([
  ['an invalid row', 422, buildCsv(KEYNOTE, 'Permits,2099-03-11,soon,15:00,,'), /^Row 3/],
  ['5,001 sessions', 413, buildCsv(...Array(5001).fill(LUNCH)), /5,000 sessions/],
  ['11 MB', 413, 'x'.repeat(11 * 1024 * 1024), /10 MB/],
])(
  'POST /program/import of a file with %s returns %i and changes nothing',
  async (_name, expectedStatus, content, expectedMessage) => {
    const scenario = await createScenario();
    expect(await sendImport(scenario, content)).toMatchObject({
      status: expectedStatus,
      body: {error: {message: expect.stringMatching(expectedMessage)}},
    });
    expect((await scenario.getProgram()).sessions).toEqual([]);
  },
);

test('GET /program/template.csv returns a file that imports without warnings', async () => {
  const scenario = await createScenario();
  const template = await scenario.organizer.get(`/events/${scenario.event.id}/program/template.csv`);
  expect((await sendImport(scenario, template)).body).toMatchObject({newCount: 2, warnings: []});
});
