import {describe, expect, test} from 'vitest';
import {startTestServer} from '../support/apiServer';
import {DAY_SECONDS} from '../support/TestApi';
import {waitUntil} from '../support/waitUntil';

const {api, processor, queryDatabase, waitForJobs} = await startTestServer();

async function listEventNotices(user) {
  await waitForJobs();
  return (await user.get('/notifications')).items.filter(({kind}) => kind === 'event');
}

describe('tiers, promo codes and questions', () => {
  test('PATCH /tiers/:id refuses a capacity below sold, and a new price leaves an open order at its total', async () => {
    const {organizer, event, tier, orderInput} = await api.createEvent();
    const buyer = await api.createUser();
    const order = await buyer.post('/orders', {...orderInput, qty: 3});
    for (const path of [`/tiers/${tier.id}`, `/events/${event.id}`]) {
      expect((await organizer.send('patch', path, {capacity: 2})).body.error.fieldErrors).toHaveProperty(
        'capacity',
      );
    }
    await organizer.request('patch', `/tiers/${tier.id}`, {priceCents: 5000, capacity: 4});
    expect((await buyer.post('/payments/intents', {orderId: order.id})).amountCents).toBe(6000);
    expect((await buyer.post('/orders/quote', orderInput)).totalCents).toBe(5000);
  });

  test('DELETE of a tier, promo code and question in use stops offering them, and keeps tickets and answers', async () => {
    const {organizer, event, tier, orderInput} = await api.createEvent();
    const field = await organizer.post(`/events/${event.id}/custom-fields`, {
      label: 'Employer',
      type: 'text',
    });
    const promo = await organizer.post(`/events/${event.id}/promo-codes`, {code: 'HALF', percentOff: 50});
    const buyer = await api.createUser();
    const {order} = await api.buyTickets(buyer, {
      ...orderInput,
      promoCode: 'HALF',
      answers: {[field.id]: 'Acme'},
    });
    expect(
      (await organizer.send('put', `/custom-fields/${field.id}`, {label: 'Employer', type: 'checkbox'}))
        .status,
    ).toBe(422);
    await organizer.request('delete', `/promo-codes/${promo.id}`);
    expect((await buyer.send('post', '/orders', {...orderInput, promoCode: 'HALF'})).body.error.message).toBe(
      'Code not valid',
    );
    await organizer.request('delete', `/tiers/${tier.id}`);
    await organizer.request('delete', `/custom-fields/${field.id}`);
    expect(await buyer.get(`/events/${event.id}`)).toMatchObject({tiers: [], customFields: []});
    expect((await buyer.send('post', '/orders', orderInput)).status).toBe(404);
    expect(await organizer.get(`/orders/${order.id}/registration`)).toMatchObject({
      promoCode: 'HALF',
      attendees: [{ticket: {status: 'valid'}}],
      labelledAnswers: [{label: 'Employer', value: 'Acme'}],
    });
  });

  test('two parallel edits of one version of an organization, event, tier, promo code or question yield 200 and 409', async () => {
    const {organizer, organization, event, tier} = await api.createEvent();
    const promo = await organizer.post(`/events/${event.id}/promo-codes`, {code: 'HALF', percentOff: 50});
    const field = await organizer.post(`/events/${event.id}/custom-fields`, {
      label: 'Employer',
      type: 'text',
    });
    for (const [method, collection, entity] of [
      ['patch', 'orgs', organization],
      ['patch', 'events', event],
      ['patch', 'tiers', tier],
      ['put', 'promo-codes', promo],
      ['put', 'custom-fields', field],
    ]) {
      const responses = await Promise.all(
        [1, 2].map(() => organizer.send(method, `/${collection}/${entity.id}`, entity)),
      );
      expect(responses.map(({status}) => status).sort(), collection).toEqual([200, 409]);
    }
  });

  test('PUT /events/:id/tiers/order puts omitted and later tiers after the listed ones', async () => {
    const {organizer, event} = await api.createEvent();
    const createTier = name => organizer.post(`/events/${event.id}/tiers`, {name, priceCents: 0});
    const [student, patron] = [await createTier('Student'), await createTier('Patron')];
    await organizer.request('put', `/events/${event.id}/tiers/order`, {ids: [patron.id, student.id]});
    await createTier('Late');
    expect((await api.get(`/events/${event.id}`)).tiers.map(({name}) => name)).toEqual([
      'Patron',
      'Student',
      'General',
      'Late',
    ]);
  });
});

describe('events', () => {
  test('PATCH /events/:id turns $80 into ¥80 before the first order, and returns 409 for a currency after it', async () => {
    const {organizer, event, orderInput} = await api.createEvent({tier: {priceCents: 8000}});
    expect((await organizer.request('patch', `/events/${event.id}`, {currency: 'JPY'})).tiers).toMatchObject([
      {priceCents: 80, goodsValueCents: null},
    ]);
    await (await api.createUser()).post('/orders', orderInput);
    expect((await organizer.send('patch', `/events/${event.id}`, {currency: 'USD'})).body.error.code).toBe(
      'currency_fixed',
    );
  });

  test('PATCH /events/:id notifies a holder of two tickets once of a new venue, and not of a new description', async () => {
    const {organizer, event, orderInput} = await api.createEvent({
      address: '1 River Road',
      latitude: 41,
      longitude: -87,
    });
    const buyer = await api.createUser();
    await api.buyTickets(buyer, {...orderInput, qty: 2});
    await organizer.request('patch', `/events/${event.id}`, {...event, description: 'Bring boots.'});
    expect(await listEventNotices(buyer)).toEqual([]);
    const movedEvent = await organizer.request('patch', `/events/${event.id}`, {
      venue: 'Boathouse',
      address: '2 Lake Street',
    });
    expect(movedEvent.latitude).toBeNull();
    expect(await listEventNotices(buyer)).toMatchObject([{title: 'New location for Watershed Summit'}]);
    expect((await api.waitForEmail(buyer.user.email, /New location/)).text).toContain('Boathouse');
    expect((await buyer.get('/tickets')).items[0].event.venue).toBe('Boathouse');
  });

  test('POST /events with sourceEventId copies the setup without its sales, and refuses another organization’s event', async () => {
    const salesEnd = await api.getTime(29 * DAY_SECONDS);
    const {organizer, event, orderInput} = await api.createEvent({tier: {salesEnd}});
    await organizer.post(`/events/${event.id}/promo-codes`, {code: 'HALF', percentOff: 50});
    await organizer.post(`/events/${event.id}/rooms`, {name: 'Hall A'});
    await api.buyTickets(await api.createUser(), {...orderInput, promoCode: 'HALF'});
    const addFourWeeks = instant => new Date(Date.parse(instant) + 28 * DAY_SECONDS * 1000).toISOString();
    const input = {
      ...event,
      sourceEventId: event.id,
      startsAt: addFourWeeks(event.startsAt),
      endsAt: addFourWeeks(event.endsAt),
    };
    const copy = await organizer.post('/events', input);
    expect(copy).toMatchObject({
      status: 'draft',
      sold: 0,
      tiers: [{sold: 0, salesEnd: addFourWeeks(salesEnd)}],
    });
    expect((await organizer.get(`/events/${copy.id}/promo-codes`)).items).toMatchObject([
      {code: 'HALF', used: 0},
    ]);
    expect((await organizer.get(`/events/${copy.id}/program`)).rooms).toMatchObject([{name: 'Hall A'}]);
    const other = await api.createOrganization({hasPayouts: false});
    expect(
      (await other.organizer.send('post', '/events', {...input, orgId: other.organization.id})).status,
    ).toBe(404);
  });

  test('DELETE /events/:id deletes a draft with a program, auction and call for papers, and refuses a published event', async () => {
    const {organizer, organization, event} = await api.createEvent({isDraft: true});
    const {startsAt, endsAt} = event;
    const room = await organizer.post(`/events/${event.id}/rooms`, {name: 'Hall A'});
    await organizer.post(`/events/${event.id}/sessions`, {
      title: 'Keynote',
      roomId: room.id,
      startsAt,
      endsAt,
    });
    await organizer.post(`/events/${event.id}/auction-items`, {
      title: 'Quilt',
      startCents: 1000,
      incrementCents: 100,
      closesAt: endsAt,
    });
    await organizer.request('put', `/events/${event.id}/cfp`, {
      deadline: startsAt,
      criteria: [{name: 'Fit', maxScore: 5}],
    });
    expect((await organizer.send('post', `/events/${event.id}/cancel`)).status).toBe(409);
    await organizer.request('delete', `/events/${event.id}`);
    expect((await organizer.send('get', `/events/${event.id}`)).status).toBe(404);
    const published = await api.createEvent({host: {organizer, organization}});
    expect((await organizer.send('delete', `/events/${published.event.id}`)).status).toBe(409);
  });
});

describe('cancellation', () => {
  test('POST /events/:id/cancel sent twice refunds the paid order once, ends every other order and notifies each buyer once', async () => {
    const {organizer, event, orderInput} = await api.createEvent();
    const freeTier = await organizer.post(`/events/${event.id}/tiers`, {name: 'Free', priceCents: 0});
    const buyers = await Promise.all([1, 2, 3, 4].map(() => api.createUser()));
    const paid = await api.buyTickets(buyers[0], {...orderInput, qty: 2});
    await api.buyTickets(buyers[1], {...orderInput, tierId: freeTier.id});
    await buyers[2].post('/orders', orderInput);
    await organizer.request('patch', `/events/${event.id}`, {requiresApproval: true});
    await buyers[3].post('/orders', orderInput);
    await Promise.all(
      [1, 2].map(() => organizer.post(`/events/${event.id}/cancel`, {reason: 'The hall flooded.'})),
    );
    const statuses = [];
    for (const buyer of buyers) {
      expect(await listEventNotices(buyer)).toMatchObject([
        {body: expect.stringContaining('The hall flooded.')},
      ]);
      statuses.push((await buyer.get('/orders')).items[0].status);
    }
    expect(statuses).toEqual(['refunded', 'cancelled', 'cancelled', 'cancelled']);
    expect(await processor.listRefunds(paid.intent.id)).toMatchObject([{amount: 4000}]);
    expect(await api.get(`/events/${event.id}`)).toMatchObject({status: 'cancelled', sold: 0});
    expect((await buyers[0].send('post', '/orders', orderInput)).status).toBe(409);
  });

  test('a cancellation of 205 orders whose job was lost is completed by the due job scan', async () => {
    const {organizer, event, tier} = await api.createEvent();
    await Promise.all(
      Array.from({length: 205}, () =>
        organizer.post(`/events/${event.id}/registrations`, {
          tierId: tier.id,
          qty: 1,
          buyerName: 'Guest',
          paymentMethod: 'complimentary',
        }),
      ),
    );
    await queryDatabase(
      `WITH cancelled AS (UPDATE events SET status = 'cancelled' WHERE id = $1)
       INSERT INTO event_cancellations (event_id, created_at) VALUES ($1, now())`,
      [event.id],
    );
    await api.advanceClock(0);
    await waitUntil(
      async () =>
        (await queryDatabase('SELECT FROM event_cancellations WHERE completed_at IS NULL')).length === 0,
    );
    const firstPage = await organizer.get(`/events/${event.id}/registrations`);
    expect(firstPage.counts).toMatchObject([{status: 'cancelled', count: 205}]);
  });
});
