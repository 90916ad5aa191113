import {describe, expect, test} from 'vitest';
import {startTestServer} from '../support/apiServer';
import {HOUR_SECONDS} from '../support/TestApi';

const {api, queryDatabase, waitForJobs} = await startTestServer();

async function getSoldCount(event) {
  return (await api.get(`/events/${event.id}`)).tiers[0].sold;
}

async function orderInParallel(buyerCount, orderInput) {
  const buyers = await Promise.all(Array.from({length: buyerCount}, () => api.createUser()));
  const responses = await Promise.all(buyers.map(buyer => buyer.send('post', '/orders', orderInput)));
  return responses.map(({body}) => body.error?.message ?? 'created').sort();
}

describe('capacity', () => {
  test('POST /orders accepts 1 of 20 parallel orders of 2 when capacity is 2', async () => {
    const {event, orderInput} = await api.createEvent({tier: {capacity: 2}});
    expect(await orderInParallel(20, {...orderInput, qty: 2})).toEqual([
      ...Array(19).fill('Sold out'),
      'created',
    ]);
    expect(await getSoldCount(event)).toBe(2);
  });

  test('POST /orders enforces the event capacity across tiers', async () => {
    const {organizer, event, orderInput} = await api.createEvent({capacity: 3});
    const freeTier = await organizer.post(`/events/${event.id}/tiers`, {name: 'Free', priceCents: 0});
    const results = await Promise.all([
      orderInParallel(8, orderInput),
      orderInParallel(8, {...orderInput, tierId: freeTier.id}),
    ]);
    expect(results.flat().filter(result => result === 'created')).toHaveLength(3);
  });

  test('an unpaid order reserves the last seat until it expires after 15 minutes', async () => {
    const {orderInput} = await api.createEvent({tier: {capacity: 1}});
    const buyer = await api.createUser();
    const order = await buyer.post('/orders', orderInput);
    await api.advanceClock(14 * 60);
    await waitForJobs();
    expect(await orderInParallel(1, orderInput)).toEqual(['Sold out']);
    await api.advanceClock(60);
    await waitForJobs();
    expect(await buyer.get(`/orders/${order.id}`)).toMatchObject({
      status: 'cancelled',
      cancellationReason: 'expired',
    });
    expect(await orderInParallel(1, orderInput)).toEqual(['created']);
  });

  test('POST /orders/:id/cancel on a paid order refunds it and releases its capacity', async () => {
    const {organizer, orderInput} = await api.createEvent({tier: {capacity: 1}});
    const buyer = await api.createUser();
    const {order} = await api.buyTickets(buyer, orderInput);
    expect((await buyer.send('post', `/orders/${order.id}/cancel`)).status).toBe(409);
    expect(await organizer.post(`/orders/${order.id}/cancel`)).toMatchObject({
      status: 'refunded',
      refunds: [{amountCents: 2000}],
    });
    expect((await buyer.get('/tickets')).items).toMatchObject([{status: 'void'}]);
    expect(await orderInParallel(1, orderInput)).toEqual(['created']);
  });

  test.each([
    {limit: '3 unpaid orders', priceCents: 2000, qty: 1},
    {limit: '30 free tickets', priceCents: 0, qty: 10},
  ])('POST /orders limits one user’s parallel orders to $limit', async ({priceCents, qty}) => {
    const {orderInput} = await api.createEvent({tier: {priceCents}});
    const buyer = await api.createUser();
    const responses = await Promise.all(
      Array.from({length: 6}, () => buyer.send('post', '/orders', {...orderInput, qty})),
    );
    expect(responses.map(({status}) => status).sort()).toEqual([200, 200, 200, 409, 409, 409]);
    await buyer.post(`/orders/${responses.find(({status}) => status === 200).body.id}/cancel`);
    expect((await buyer.send('post', '/orders', {...orderInput, qty})).status).toBe(200);
  });

  test('POST /orders refuses a draft event, ended sales and a paid tier without payouts', async () => {
    const buyer = await api.createUser();
    const getErrorCode = async eventOptions =>
      (await buyer.send('post', '/orders', (await api.createEvent(eventOptions)).orderInput)).body.error.code;
    expect(await getErrorCode({isDraft: true})).toBe('not_found');
    expect(await getErrorCode({tier: {salesEnd: await api.getTime(-1)}})).toBe('registration_closed');
    expect(await getErrorCode({host: await api.createOrganization({hasPayouts: false})})).toBe(
      'cards_unavailable',
    );
  });
});

describe('promo codes', () => {
  async function createPromoEvent(promoFields, tier = {}) {
    const scenario = await api.createEvent({tier});
    await scenario.organizer.post(`/events/${scenario.event.id}/promo-codes`, {code: 'save', ...promoFields});
    return {...scenario.orderInput, promoCode: ' Save '};
  }

  test('POST /orders grants the last promo use to 1 of 12 parallel orders', async () => {
    const orderInput = await createPromoEvent({percentOff: 50, maxUses: 1});
    expect(await orderInParallel(12, orderInput)).toEqual([...Array(11).fill('Code not valid'), 'created']);
    expect(await getSoldCount({id: orderInput.eventId})).toBe(1);
    await api.advanceClock(15 * 60);
    await waitForJobs();
    expect(await orderInParallel(1, orderInput)).toEqual(['created']);
  });

  test('POST /orders/quote answers 422 "Code not valid" for an expired or unknown code', async () => {
    const orderInput = await createPromoEvent({percentOff: 50, expiresAt: await api.getTime(-1)});
    const buyer = await api.createUser();
    for (const promoCode of ['SAVE', 'UNKNOWN']) {
      expect(await buyer.send('post', '/orders/quote', {...orderInput, promoCode})).toMatchObject({
        status: 422,
        body: {error: {message: 'Code not valid'}},
      });
    }
  });

  test.each([{percentOff: 100}, {amountOffCents: 4000}, {amountOffCents: 1975}])(
    'a $20 order with %o is confirmed without a payment intent',
    async discount => {
      const {order, tickets} = await api.buyTickets(await api.createUser(), await createPromoEvent(discount));
      expect(order).toMatchObject({status: 'confirmed', totalCents: 0, paymentIntentId: null});
      expect(tickets).toHaveLength(1);
    },
  );

  test('10% off 275 is 247 in the quote, order, intent and receipt', async () => {
    const orderInput = await createPromoEvent({percentOff: 10}, {priceCents: 275});
    const buyer = await api.createUser();
    const quote = await buyer.post('/orders/quote', orderInput);
    const {order, intent} = await api.buyTickets(buyer, orderInput);
    expect([quote.totalCents, order.totalCents, intent.amountCents]).toEqual([247, 247, 247]);
    expect((await api.waitForEmail(buyer.user.email, /^Your ticket/)).text).toContain('Paid by card: $2.47');
  });
});

describe('idempotency', () => {
  test.each([2000, 0])(
    'POST /orders with one key sent 5 times creates 1 order when priceCents is %i',
    async priceCents => {
      const {event, orderInput} = await api.createEvent({tier: {priceCents, capacity: 1}});
      const buyer = await api.createUser();
      const sendOrder = body => buyer.send('post', '/orders', body, {'Idempotency-Key': 'key-1'});
      const responses = await Promise.all(Array.from({length: 5}, () => sendOrder(orderInput)));
      const orderRows = await queryDatabase('SELECT id FROM orders WHERE event_id = $1', [event.id]);
      expect(orderRows).toHaveLength(1);
      expect(responses.map(({body}) => body.id)).toEqual(Array(5).fill(orderRows[0].id));
      expect((await sendOrder({...orderInput, qty: 2})).status).toBe(422);
    },
  );

  test('POST /orders answers 409 when expectedTotalCents differs from the computed total', async () => {
    const {orderInput} = await api.createEvent();
    const response = await (
      await api.createUser()
    ).send('post', '/orders', {...orderInput, expectedTotalCents: 1000});
    expect(response).toMatchObject({status: 409, body: {error: {code: 'price_changed'}}});
  });
});

describe('approval', () => {
  async function createPendingOrder(priceCents) {
    const scenario = await api.createEvent({requiresApproval: true, tier: {priceCents}});
    const buyer = await api.createUser();
    return {...scenario, buyer, order: await buyer.post('/orders', scenario.orderInput)};
  }

  test('approving a free order twice in parallel issues one ticket', async () => {
    const {organizer, buyer, order} = await createPendingOrder(0);
    expect(order.status).toBe('pending_approval');
    const responses = await Promise.all(
      [1, 2].map(() => organizer.send('post', `/orders/${order.id}/approve`)),
    );
    expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
    expect((await buyer.get('/tickets')).items).toHaveLength(1);
  });

  test('approving an order on a paid tier makes it payable for 72 hours', async () => {
    const {organizer, buyer, order} = await createPendingOrder(2000);
    expect((await buyer.send('post', '/payments/intents', {orderId: order.id})).status).toBe(409);
    const approvedOrder = await organizer.post(`/orders/${order.id}/approve`);
    expect(approvedOrder.status).toBe('awaiting_payment');
    expect(Date.parse(approvedOrder.expiresAt)).toBeCloseTo(
      Date.parse(await api.getTime(72 * HOUR_SECONDS)),
      -5,
    );
    expect((await api.waitForEmail(buyer.user.email, /approved/)).text).toContain('Pay $20.00');
  });

  test('approving an order on a paid tier after the event’s end gets 409', async () => {
    const {organizer, orderInput} = await api.createEvent({
      requiresApproval: true,
      startsAt: await api.getTime(),
      endsAt: await api.getTime(3600),
    });
    const order = await (await api.createUser()).post('/orders', orderInput);
    await api.advanceClock(3600);
    expect((await organizer.send('post', `/orders/${order.id}/approve`)).status).toBe(409);
  });

  test('rejecting an order releases its seat and notifies the buyer with the reason', async () => {
    const {organizer, buyer, order, event} = await createPendingOrder(0);
    await organizer.post(`/orders/${order.id}/reject`, {reason: 'Members <b>only</b>'});
    expect(await getSoldCount(event)).toBe(0);
    expect((await buyer.get('/notifications')).items).toMatchObject([
      {body: expect.stringContaining('Members <b>only</b>')},
    ]);
    expect((await api.waitForEmail(buyer.user.email)).html).toContain('Members &lt;b&gt;only');
  });
});

test('POST /orders reports missing and invalid answers by field path', async () => {
  const {organizer, event, orderInput} = await api.createEvent();
  const createField = fields =>
    organizer.post(`/events/${event.id}/custom-fields`, {required: true, ...fields});
  const meal = await createField({
    label: 'Meal',
    type: 'choice',
    scope: 'ticket',
    options: ['Fish', 'Vegan'],
  });
  const consent = await createField({label: 'I agree', type: 'checkbox'});
  const buyer = await api.createUser();
  const {body} = await buyer.send('post', '/orders', {
    ...orderInput,
    qty: 3,
    answers: {[consent.id]: false},
    ticketAnswers: [{[meal.id]: 'Fish'}, {[meal.id]: 'Steak'}],
  });
  expect(Object.keys(body.error.fieldErrors)).toEqual([
    `ticketAnswers.1.${meal.id}`,
    `ticketAnswers.2.${meal.id}`,
    `answers.${consent.id}`,
  ]);
  const answers = {answers: {[consent.id]: true}, ticketAnswers: [{[meal.id]: 'Vegan'}]};
  expect(await buyer.post('/orders', {...orderInput, ...answers})).toMatchObject(answers);
});
