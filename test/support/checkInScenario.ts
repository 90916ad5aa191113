import {randomUUID} from 'node:crypto';

export async function addTeamMember(api, {organizer, organization, event}, role = 'staff') {
  const member = await api.createUser('Tomás Rivera');
  await organizer.post(`/orgs/${organization.id}/memberships`, {
    email: member.user.email,
    role,
    eventId: role === 'staff' ? event.id : null,
  });
  return member;
}

/** A free event with one staff member, and one buyer who holds a ticket for each of `holderNames`. */
export async function createCheckInScenario(api, holderNames = ['Jonas Lindqvist']) {
  const scenario = await api.createEvent({tier: {name: 'Patron', priceCents: 0}});
  const buyer = await api.createUser();
  const buyTickets = async names =>
    (await api.buyTickets(buyer, {...scenario.orderInput, qty: names.length, holderNames: names})).tickets;
  const staff = await addTeamMember(api, scenario);
  const eventId = scenario.event.id;
  return {
    ...scenario,
    buyer,
    staff,
    buyTickets,
    tickets: await buyTickets(holderNames),
    getTicket: async ({id}) => (await buyer.get('/tickets')).items.find(ticket => ticket.id === id),
    listLog: async (filter = 'all') =>
      (await scenario.organizer.get(`/events/${eventId}/checkins?filter=${filter}`)).items,
    uploadItems: async (checkIns, undos = []) =>
      (await staff.post('/checkins/batch', {eventId, checkIns, undos})).items,
  };
}

export function buildCheckIn(ticket, ageSeconds = 60, fields = {}) {
  return {
    id: randomUUID(),
    ticketId: ticket.id,
    at: new Date(Date.now() - ageSeconds * 1000).toISOString(),
    deviceId: 'test-device',
    ...fields,
  };
}

export function buildUndo(checkIn) {
  return {...checkIn, id: randomUUID(), checkInId: checkIn.id};
}
