import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import ICAL from 'ical.js';
import {expect, test} from 'vitest';
import {mergeScheduleChanges} from '../../domain/schedule/merge';
import {startTestServer} from '../support/apiServer';
import {createProgramEvent} from '../support/programFactories';

const {api} = await startTestServer();

async function createScenario(eventFields?) {
  const scenario = await createProgramEvent(api, {
    startsAt: '2099-03-11T14:00:00Z',
    endsAt: '2099-03-11T23:00:00Z',
    ...eventFields,
  });
  const attendee = await api.createUser();
  const session = await scenario.addSession('Permits; a primer, part 1', 60, 120);
  return {
    ...scenario,
    attendee,
    session,
    syncChanges: changes => attendee.post('/schedule/sync', {changes}),
    listScheduledIds: async () =>
      (await attendee.get(`/events/${scenario.event.id}/schedule`)).items.map(item => item.sessionId),
  };
}

function parseCalendar(bytes) {
  return new ICAL.Component(ICAL.parse(Buffer.from(bytes).toString()))
    .getAllSubcomponents('vevent')
    .map(component => new ICAL.Event(component));
}

test('PUT and DELETE /schedule/:sessionId are repeatable and affect only the caller', async () => {
  const {attendee, organizer, event, session, listScheduledIds} = await createScenario();
  for (const [method, expectedIds] of [
    ['put', [session.id]],
    ['put', [session.id]],
    ['delete', []],
    ['delete', []],
    ['put', [session.id]],
  ]) {
    await attendee.request(method, `/schedule/${session.id}`);
    expect(await listScheduledIds()).toEqual(expectedIds);
  }
  expect((await organizer.get(`/events/${event.id}/schedule`)).items).toEqual([]);
});

test('PUT /schedule/:sessionId returns 404, and POST /schedule/sync drops the change, for an unknown or draft session', async () => {
  const {attendee, session, syncChanges} = await createScenario({isDraft: true});
  for (const sessionId of [session.id, randomUUID()]) {
    expect((await attendee.send('put', `/schedule/${sessionId}`)).status).toBe(404);
    expect(
      (await syncChanges([{sessionId, isRemoved: false, changedAt: await api.getTime()}])).items,
    ).toEqual([]);
  }
});

test('POST /schedule/sync with an addition older than the removal leaves the session removed', async () => {
  const {attendee, session, syncChanges, listScheduledIds} = await createScenario();
  await attendee.request('delete', `/schedule/${session.id}`);
  await syncChanges([{sessionId: session.id, isRemoved: false, changedAt: await api.getTime(-60)}]);
  expect(await listScheduledIds()).toEqual([]);
});

test('POST /schedule/sync with a change dated in the future lets a later removal win', async () => {
  const {session, syncChanges, listScheduledIds} = await createScenario();
  await syncChanges([{sessionId: session.id, isRemoved: false, changedAt: await api.getTime(86_400)}]);
  await syncChanges([{sessionId: session.id, isRemoved: true, changedAt: await api.getTime()}]);
  expect(await listScheduledIds()).toEqual([]);
});

test('POST /schedule/sync of any batches in parallel stores the result of mergeScheduleChanges', async () => {
  const {session, addSession, event} = await createScenario();
  const changeArbitrary = fc.record({
    sessionId: fc.constantFrom(session.id, (await addSession('Dams', 0, 30)).id),
    eventId: fc.constant(event.id),
    isRemoved: fc.boolean(),
    changedAt: fc.nat(3).map(second => `2020-01-01T00:00:0${second}.000Z`),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(changeArbitrary, {maxLength: 3}), {maxLength: 4}), async batches => {
      const attendee = await api.createUser();
      await Promise.all(batches.map(changes => attendee.post('/schedule/sync', {changes})));
      const {items} = await attendee.post('/schedule/sync', {changes: []});
      expect(mergeScheduleChanges(items)).toEqual(mergeScheduleChanges(batches.flat()));
    }),
    {numRuns: 30},
  );
});

test('PATCH and DELETE /sessions/:id notify only users who have the session, and only of a move or cancellation', async () => {
  const {attendee, organizer, session, lakeview, updateSession} = await createScenario();
  const formerAttendee = await api.createUser();
  await attendee.request('put', `/schedule/${session.id}`);
  await formerAttendee.request('delete', `/schedule/${session.id}`);
  for (const changes of [
    {title: 'Permits'},
    {roomId: lakeview.id},
    {roomId: lakeview.id},
    {isCancelled: true},
    {isCancelled: false},
  ]) {
    await updateSession(session, changes);
  }
  await organizer.request('delete', `/sessions/${session.id}`);
  expect((await attendee.get('/notifications')).items).toMatchObject([
    {title: 'Cancelled: Permits'},
    {title: 'Back on: Permits'},
    {title: 'Cancelled: Permits'},
    {title: 'Moved: Permits', body: expect.stringContaining('in Lakeview')},
  ]);
  expect((await formerAttendee.get('/notifications')).items).toEqual([]);
});

test('GET /events/:id/schedule.ics returns the caller’s sessions only', async () => {
  const {attendee, event, session, addSession} = await createScenario();
  await addSession('Dams', 0, 30);
  await attendee.request('put', `/schedule/${session.id}`);
  const entries = parseCalendar(await attendee.get(`/events/${event.id}/schedule.ics`));
  expect(
    entries.map(entry => [entry.summary, entry.location, entry.startDate.toJSDate().toISOString()]),
  ).toEqual([[session.title, 'Main Hall, Riverside Convention Center', session.startsAt]]);
});

test('GET /calendars/:token/schedule.ics follows a moved session, and returns 404 once revoked', async () => {
  const {attendee, event, session, updateSession, buildInterval} = await createScenario();
  const subscriptionPath = `/events/${event.id}/schedule/subscription`;
  const {url} = await attendee.request('put', subscriptionPath);
  expect(await attendee.request('put', subscriptionPath)).toEqual({url});
  const calendarPath = new URL(url).pathname;
  await attendee.request('put', `/schedule/${session.id}`);
  const [initialEntry] = parseCalendar(await api.get(calendarPath));
  const {startsAt} = await updateSession(session, buildInterval(120, 180));
  const [movedEntry] = parseCalendar(await api.get(calendarPath));
  expect([movedEntry.uid, movedEntry.sequence, movedEntry.startDate.toJSDate().toISOString()]).toEqual([
    initialEntry.uid,
    initialEntry.sequence + 1,
    startsAt,
  ]);
  await attendee.request('delete', subscriptionPath);
  expect((await attendee.request('put', subscriptionPath)).url).not.toBe(url);
  expect((await api.send('get', calendarPath)).status).toBe(404);
});

test('the subscription URL of a draft event answers 404 after its user leaves the team', async () => {
  const {organizer, organization, event, attendee, session} = await createScenario({isDraft: true});
  const membership = await organizer.post(`/orgs/${organization.id}/memberships`, {
    email: attendee.user.email,
    role: 'staff',
  });
  await attendee.request('put', `/schedule/${session.id}`);
  const {url} = await attendee.request('put', `/events/${event.id}/schedule/subscription`);
  const calendarPath = new URL(url).pathname;
  expect(parseCalendar(await api.get(calendarPath))).toHaveLength(1);
  await organizer.request('delete', `/memberships/${membership.id}`);
  expect((await api.send('get', calendarPath)).status).toBe(404);
});
