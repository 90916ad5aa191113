import {expect, test, vi} from 'vitest';
import {encryptText} from '../../server/crypto';
import {startTestServer} from '../support/apiServer';
import {DAY_SECONDS, generateEmail} from '../support/TestApi';

const {api, app, url, queryDatabase, waitForJobs} = await startTestServer();

async function listTablesContaining(texts) {
  const tables = await queryDatabase("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const matches = await Promise.all(
    tables.map(({tablename}) =>
      queryDatabase(
        `SELECT '${tablename}' AS name FROM ${tablename} AS entry WHERE entry::text LIKE ANY ($1) LIMIT 1`,
        [texts.map(text => `%${text}%`)],
      ),
    ),
  );
  return matches.flat().map(row => row.name);
}

test('DELETE /me leaves no name, address, phone or answer in any table and keeps the revenue', async () => {
  const {organizer, organization, event, orderInput} = await api.createEvent();
  const field = await organizer.post(`/events/${event.id}/custom-fields`, {label: 'Allergies', type: 'text'});
  const member = await api.createUser('Quillon Varga');
  const {id, name, email} = member.user;
  await member.request('patch', '/me', {phone: '+12025550188'});
  const purchase = await api.buyTickets(member, {...orderInput, answers: {[field.id]: 'Private answer'}});
  const transferPath = `/tickets/${purchase.tickets[0].id}/transfer`;
  await member.post(transferPath, {email: generateEmail(), holderName: 'Ana Cruz'});
  await member.request('delete', transferPath);
  await member.post('/orders', orderInput);
  await api.decidePayment(
    (await member.post('/donations', {eventId: event.id, amountCents: 5000, note: 'Private note'}))
      .paymentIntentId,
  );
  await organizer.request('put', `/events/${event.id}/cfp`, {
    deadline: await api.getTime(DAY_SECONDS),
    criteria: [{name: 'Fit', maxScore: 5}],
  });
  await member.post(`/events/${event.id}/abstracts`, {title: 'Private title', body: 'Private body'});
  await organizer.post(`/events/${event.id}/speakers`, {name, email});
  await organizer.post(`/orgs/${organization.id}/memberships`, {email, role: 'admin'});
  await member.post(`/orgs/${organization.id}/memberships`, {email: generateEmail(), role: 'staff'});
  const {order, tickets} = await api.buyTickets(organizer, {
    ...orderInput,
    qty: 3,
    holderNames: [name, 'Ana Cruz', name],
  });
  for (const ticket of [tickets[0], tickets[2]]) {
    await organizer.post(`/tickets/${ticket.id}/transfer`, {email, holderName: name});
  }
  await member.get(`/tickets/${tickets[0].id}/pass`);
  const personalTexts = [id, name, email, '2025550188', 'Private '];
  expect(await listTablesContaining(personalTexts)).toEqual(
    expect.arrayContaining(['orders', 'payments', 'tickets']),
  );

  await member.request('delete', '/me');
  await api.advanceClock(0);
  await waitForJobs();
  expect(await listTablesContaining(personalTexts)).toEqual([]);
  expect((await member.send('get', '/me')).status).toBe(401);
  expect((await organizer.get(`/events/${event.id}/report`)).revenue.netCents).toBe(13_000);
  expect((await api.get(`/events/${event.id}`)).sold).toBe(4);
  expect((await organizer.get(`/orders/${order.id}`)).holderNames).toEqual([
    'Deleted account',
    'Ana Cruz',
    'Deleted account',
  ]);
});

test('DELETE /me revokes the stored Apple refresh token', async () => {
  const member = await api.createUser();
  await queryDatabase("INSERT INTO identities VALUES ('apple', 'subject-1', $1, $2)", [
    member.user.id,
    encryptText(app.context.config, 'refresh-1'),
  ]);
  const revokeToken = vi.spyOn(app.context.identityProviders.apple, 'revokeToken');
  await member.request('delete', '/me');
  await waitForJobs();
  expect(revokeToken).toHaveBeenCalledExactlyOnceWith('refresh-1');
  expect(revokeToken).toHaveResolved();
});

test('DELETE /me answers 409 for the only owner of an organization with an upcoming event', async () => {
  const {organizer} = await api.createEvent();
  expect(await organizer.send('delete', '/me')).toMatchObject({
    status: 409,
    body: {error: {code: 'last_owner'}},
  });
  expect((await organizer.send('get', '/me')).status).toBe(200);
});

test('DELETE /me answers 409 while the other owner has never signed in', async () => {
  const {organizer, organization} = await api.createEvent();
  await organizer.post(`/orgs/${organization.id}/memberships`, {email: generateEmail(), role: 'owner'});
  expect((await organizer.send('delete', '/me')).status).toBe(409);
});

test('DELETE /me after an ownership transfer removes the owner’s email from every table and from GET /events/:id', async () => {
  const {organizer, organization, event} = await api.createEvent();
  const {id, email} = organizer.user;
  const getEventText = async () => JSON.stringify(await api.get(`/events/${event.id}`));
  expect(await getEventText()).toContain(email);
  const {user: nextOwner} = await api.createUser();
  await organizer.post(`/orgs/${organization.id}/memberships`, {email: nextOwner.email, role: 'owner'});

  await organizer.request('delete', '/me');
  await api.advanceClock(0);
  await waitForJobs();
  expect(await listTablesContaining([id, email])).toEqual([]);
  expect(await getEventText()).not.toContain(email);
});

test('GET /me/deletion-check names the organization for its only owner, and no reason for another user', async () => {
  const {organizer, organization} = await api.createEvent();
  const otherUser = await api.createUser();
  expect(await Promise.all([organizer, otherUser].map(client => client.get('/me/deletion-check')))).toEqual([
    {blockingReason: expect.stringContaining(organization.name)},
    {blockingReason: null},
  ]);
});

test('POST /delete-account deletes the account only with the emailed code', async () => {
  const member = await api.createUser();
  const submitForm = async fields =>
    (
      await fetch(`${url}/delete-account`, {
        method: 'POST',
        body: new URLSearchParams({email: member.user.email, ...fields}),
      })
    ).status;
  const getProfileStatus = async () => (await member.send('get', '/me')).status;
  expect([await submitForm({}), await submitForm({code: 'wrong'}), await getProfileStatus()]).toEqual([
    200, 422, 200,
  ]);
  const {subject} = await api.waitForEmail(member.user.email, /to delete your Turnout account/);
  expect([await submitForm({code: subject.slice(0, 6)}), await getProfileStatus()]).toEqual([200, 401]);
});
