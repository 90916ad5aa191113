import {expect, test} from 'vitest';
import {runInTransaction} from '../../server/db/transaction';
import {ensureUserSpeaker} from '../../server/modules/program/service';
import {startTestServer} from '../support/apiServer';
import {createProgramEvent} from '../support/programFactories';

const {api, app} = await startTestServer();

test('GET /events/:id/program returns sessions by start, speakers in order and no email address', async () => {
  const {organizer, event, addSession} = await createProgramEvent(api);
  const zoe = await organizer.post(`/events/${event.id}/speakers`, {name: 'Zoë', email: 'zoe@example.org'});
  const ana = await organizer.post(`/events/${event.id}/speakers`, {name: 'Ana'});
  const track = await organizer.post(`/events/${event.id}/tracks`, {name: 'Policy'});
  await addSession('Panel', 60, 90, {speakerIds: [zoe.id, ana.id, zoe.id], trackId: track.id});
  await addSession('Coffee', 0, 30, {roomId: null});
  const program = await api.get(`/events/${event.id}/program`);
  expect(program.sessions).toMatchObject([
    {title: 'Coffee', roomId: null},
    {title: 'Panel', speakerIds: [zoe.id, ana.id], trackId: track.id},
  ]);
  expect(JSON.stringify(program)).not.toContain('zoe@example.org');
  expect((await api.get(`/events/${event.id}`)).features).toEqual(expect.arrayContaining(['program', 'map']));
});

test('GET /events/:id/program returns 304 for a current ETag and 200 after any edit', async () => {
  const {organizer, event, mainHall, addSession, updateSession} = await createProgramEvent(api);
  const session = await addSession('Keynote', 0, 60);
  const path = `/events/${event.id}/program`;
  for (const applyEdit of [
    () => updateSession(session, {title: 'Opening'}),
    () => organizer.request('patch', `/rooms/${mainHall.id}`, {mapX: 0.1, mapY: 0.1}),
    () => organizer.request('patch', `/events/${event.id}`, {timezone: 'Europe/Vienna'}),
    () => organizer.request('delete', `/sessions/${session.id}`),
  ]) {
    const headers = {'If-None-Match': (await api.send('get', path)).headers.get('ETag')};
    expect((await api.send('get', path, undefined, headers)).status).toBe(304);
    await applyEdit();
    expect((await api.send('get', path, undefined, headers)).status).toBe(200);
  }
});

test('GET /events/:id/program returns 404 for a draft, except to its team', async () => {
  const {organizer, event} = await api.createEvent({isDraft: true});
  const path = `/events/${event.id}/program`;
  expect((await (await api.createUser()).send('get', path)).status).toBe(404);
  expect((await organizer.send('get', path)).status).toBe(200);
});

test('POST /events/:id/sessions returns 422 for another event’s room or speaker, or an end before the start', async () => {
  const {organizer, event, buildInterval, getProgram} = await createProgramEvent(api);
  const other = await createProgramEvent(api);
  const otherSpeaker = await other.organizer.post(`/events/${other.event.id}/speakers`, {name: 'Ana'});
  for (const fields of [
    {roomId: other.mainHall.id},
    {speakerIds: [otherSpeaker.id]},
    {endsAt: event.startsAt},
  ]) {
    const {status, body} = await organizer.send('post', `/events/${event.id}/sessions`, {
      title: 'Talk',
      ...buildInterval(10, 40),
      ...fields,
    });
    expect([status, Object.keys(body.error.fieldErrors)]).toEqual([422, Object.keys(fields)]);
  }
  expect((await getProgram()).sessions).toEqual([]);
});

test('POST /events/:id/sessions saves Friday 23:30 to 00:30 with 60 minutes', async () => {
  const {addSession} = await createProgramEvent(api, {
    startsAt: '2099-03-13T23:30:00-05:00',
    endsAt: '2099-03-14T02:00:00-05:00',
  });
  expect(await addSession('Late', 0, 60)).toMatchObject({
    startsAt: '2099-03-14T04:30:00.000Z',
    endsAt: '2099-03-14T05:30:00.000Z',
  });
});

test('DELETE /rooms/:id keeps the room’s sessions, with roomId null', async () => {
  const {organizer, mainHall, addSession, getProgram} = await createProgramEvent(api);
  await addSession('Keynote', 0, 60);
  await organizer.request('delete', `/rooms/${mainHall.id}`);
  expect((await getProgram()).sessions).toMatchObject([{title: 'Keynote', roomId: null}]);
});

test('PATCH /speakers/:id lets the linked user edit bio but not email, until an organizer changes email', async () => {
  const {organizer, event} = await api.createEvent();
  const presenter = await api.createUser('Elena Marsh');
  const {id} = await organizer.post(`/events/${event.id}/speakers`, {
    name: 'Elena',
    email: presenter.user.email,
  });
  await runInTransaction(app.context, transaction =>
    ensureUserSpeaker(transaction, event.id, presenter.user),
  );
  const path = `/speakers/${id}`;
  expect(
    await presenter.request('patch', path, {bio: 'Hydrologist', email: 'other@example.org'}),
  ).toMatchObject({bio: 'Hydrologist', email: presenter.user.email});
  expect((await presenter.send('patch', path, {bio: 'x'.repeat(1501)})).status).toBe(422);
  await organizer.request('patch', path, {email: 'other@example.org'});
  expect((await presenter.send('patch', path, {bio: ''})).status).toBe(404);
});
