import {expect, test} from 'vitest';
import {startTestServer} from '../support/apiServer';
import {generateEmail} from '../support/TestApi';

const {api} = await startTestServer();

async function createTeam() {
  const scenario = await api.createEvent();
  const teamPath = `/orgs/${scenario.organization.id}/memberships`;
  const [ownerMembership] = (await scenario.organizer.get(teamPath)).items;
  const addMember = async (role, eventId?) => {
    const member = await api.createUser('Daniel Whitfield');
    const membership = await scenario.organizer.post(teamPath, {email: member.user.email, role, eventId});
    return {member, memberPath: `/memberships/${membership.id}`};
  };
  return {...scenario, teamPath, ownerPath: `/memberships/${ownerMembership.id}`, addMember};
}

test('PATCH and DELETE /memberships/:id take effect on the next request, and record who did them', async () => {
  const {organizer, event, teamPath, addMember} = await createTeam();
  const {member, memberPath} = await addMember('admin');
  const getListStatus = async () => (await member.send('get', `/events/${event.id}/registrations`)).status;
  expect(await getListStatus()).toBe(200);
  await organizer.request('patch', memberPath, {role: 'staff'});
  expect(await getListStatus()).toBe(403);
  await organizer.request('delete', memberPath);
  expect(await getListStatus()).toBe(404);
  expect(
    (await organizer.get(teamPath)).history.map(entry => [entry.actorName, entry.previousRole, entry.role]),
  ).toEqual([
    ['Priya Raman', 'staff', null],
    ['Priya Raman', 'admin', 'staff'],
    ['Priya Raman', null, 'admin'],
  ]);
});

test('an admin of one event sees only that event, cannot widen their role, and can leave', async () => {
  const team = await createTeam();
  await api.createEvent({host: team});
  const {member, memberPath} = await team.addMember('admin', team.event.id);
  expect((await member.get('/me/management')).events).toMatchObject([{id: team.event.id}]);
  expect((await member.send('patch', memberPath, {eventId: null})).status).toBe(403);
  await member.request('delete', memberPath);
  expect(await member.get('/me/management')).toEqual({organizations: [], events: []});
});

test('an admin gets 403 for removing an owner or becoming one', async () => {
  const {ownerPath, addMember} = await createTeam();
  await addMember('owner');
  const {member, memberPath} = await addMember('admin');
  expect((await member.send('delete', ownerPath)).status).toBe(403);
  expect((await member.send('patch', memberPath, {role: 'owner'})).status).toBe(403);
});

test('the last owner gets 409 for leaving or stepping down, also with an invited owner who never signed in', async () => {
  const {organizer, teamPath, ownerPath} = await createTeam();
  await organizer.post(teamPath, {email: generateEmail(), role: 'owner'});
  expect((await organizer.send('delete', ownerPath)).body.error.code).toBe('last_owner');
  expect((await organizer.send('patch', ownerPath, {role: 'admin'})).body.error.code).toBe('last_owner');
});

test('DELETE /memberships/:id lets 1 of 2 owners leave when both try in parallel', async () => {
  const {organizer, ownerPath, addMember} = await createTeam();
  const {member, memberPath} = await addMember('owner');
  const responses = await Promise.all([
    organizer.send('delete', ownerPath),
    member.send('delete', memberPath),
  ]);
  expect(responses.map(({status}) => status).sort()).toEqual([204, 409]);
});
