import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {startTestServer} from '../support/apiServer';
import {generateEmail} from '../support/TestApi';

const {api} = await startTestServer();

async function createScenario(eventOptions?) {
  const scenario = await api.createEvent(eventOptions);
  const {organizer, organization, event, tier} = scenario;
  const staff = await api.createUser('Tomás Rivera');
  await organizer.post(`/orgs/${organization.id}/memberships`, {
    email: staff.user.email,
    role: 'staff',
    eventId: event.id,
  });
  const addRegistration = (fields?, headers?) =>
    staff.send(
      'post',
      `/events/${event.id}/registrations`,
      {tierId: tier.id, qty: 1, buyerName: 'Ana Díaz', paymentMethod: 'cash', ...fields},
      headers,
    );
  return {...scenario, staff, addRegistration};
}

test('POST /events/:id/registrations with cash and no email issues tickets and counts revenue for organizers only', async () => {
  const {organizer, staff, event, addRegistration} = await createScenario();
  const {body} = await addRegistration({qty: 2});
  expect(body).toMatchObject({status: 'paid', paymentMethod: 'cash', totalCents: 4000, userId: null});
  expect(body.tickets.map(ticket => [ticket.holderName, ticket.qrToken])).toEqual([
    ['Ana Díaz', undefined],
    ['Ana Díaz', undefined],
  ]);
  expect(await organizer.get(`/events/${event.id}/statistics`)).toMatchObject({
    ticketCount: 2,
    ticketSales: {netCents: 4000},
  });
  expect(await staff.get(`/events/${event.id}/statistics`)).toMatchObject({
    ticketCount: 2,
    ticketSales: null,
  });
  expect(await staff.get('/me/management')).toMatchObject({
    organizations: [{roles: []}],
    events: [{id: event.id, roles: ['staff'], ticketCount: 2}],
  });
});

test('POST /events/:id/registrations with a complimentary guest skips approval and required questions, and emails the ticket', async () => {
  const {organizer, event, addRegistration} = await createScenario({requiresApproval: true});
  await organizer.post(`/events/${event.id}/custom-fields`, {
    label: 'Employer',
    type: 'text',
    required: true,
  });
  const buyerEmail = generateEmail();
  const {body} = await addRegistration({buyerEmail, paymentMethod: 'complimentary'});
  expect(body).toMatchObject({status: 'confirmed', totalCents: 0, paymentMethod: null});
  await api.waitForEmail(buyerEmail, /Your ticket/);
  const guest = await api.createUser('Ana Díaz', buyerEmail);
  expect((await guest.get('/tickets')).items.map(ticket => ticket.id)).toEqual([body.tickets[0].id]);
});

test('POST /events/:id/registrations returns one order for a repeated Idempotency-Key, and "Sold out" past capacity', async () => {
  const {addRegistration} = await createScenario({tier: {capacity: 1}});
  const headers = {'Idempotency-Key': randomUUID()};
  const [first, second] = await Promise.all([addRegistration({}, headers), addRegistration({}, headers)]);
  expect(second.body.tickets).toEqual(first.body.tickets);
  expect(await addRegistration()).toMatchObject({status: 409, body: {error: {message: 'Sold out'}}});
});
