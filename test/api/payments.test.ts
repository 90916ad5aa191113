import {describe, expect, test, vi} from 'vitest';
import {startTestServer} from '../support/apiServer';
import {decodeQrCode} from '../support/decodeQrCode';

const {api, app, processor, queryDatabase, waitForJobs} = await startTestServer();

async function startCheckout({qty = 1, ...eventOptions} = {}) {
  const scenario = await api.createEvent(eventOptions);
  const buyer = await api.createUser();
  const {order, intent} = await api.startCheckout(buyer, {...scenario.orderInput, qty});
  return {
    ...scenario,
    buyer,
    order,
    intent,
    getOrder: () => buyer.get(`/orders/${order.id}`),
    getTicketStatuses: async () => (await buyer.get('/tickets')).items.map(ticket => ticket.status),
  };
}

async function advanceMinutes(minutes) {
  await api.advanceClock(minutes * 60);
  await waitForJobs();
}

async function listRefundedAmounts(intent) {
  await waitForJobs();
  return (await processor.listRefunds(intent.id)).map(refund => refund.amount).sort();
}

describe('payment intents', () => {
  test('POST /payments/intents returns one intent for 5 parallel calls and issues no ticket', async () => {
    const buyer = await api.createUser();
    const order = await buyer.post('/orders', (await api.createEvent()).orderInput);
    const intents = await Promise.all(
      Array.from({length: 5}, () => buyer.post('/payments/intents', {orderId: order.id})),
    );
    expect(new Set(intents.map(intent => intent.checkoutUrl)).size).toBe(1);
    await buyer.post(`/payments/intents/${intents[0].id}/reconcile`);
    await api.get(`/payments/return?payment_id=${intents[0].id}&status=succeeded`);
    expect((await buyer.get('/tickets')).items).toEqual([]);
  });

  test.each([1, 0])(
    'a decline with %i callbacks keeps the order payable through a new intent',
    async callbackCount => {
      const {buyer, order, intent, getOrder} = await startCheckout();
      await api.decidePayment(intent.id, 'decline', {callbackCount});
      expect((await getOrder()).status).toBe('awaiting_payment');
      const secondIntent = await buyer.post('/payments/intents', {orderId: order.id});
      expect(secondIntent.id).not.toBe(intent.id);
      await api.decidePayment(secondIntent.id);
      expect(await getOrder()).toMatchObject({status: 'paid', paymentIntentId: secondIntent.id});
    },
  );

  test('POST /payments/intents with a repeated key returns the declined intent, or 422 for another order', async () => {
    const buyer = await api.createUser();
    const {orderInput} = await api.createEvent();
    const orders = [await buyer.post('/orders', orderInput), await buyer.post('/orders', orderInput)];
    const createIntent = order =>
      buyer.send('post', '/payments/intents', {orderId: order.id}, {'Idempotency-Key': 'key-1'});
    const {body: intent} = await createIntent(orders[0]);
    await api.decidePayment(intent.id, 'decline');
    expect((await createIntent(orders[0])).body).toMatchObject({id: intent.id, status: 'failed'});
    expect((await createIntent(orders[1])).status).toBe(422);
  });

  test('POST /payments/intents after an unreported success returns that payment', async () => {
    const {buyer, order, intent} = await startCheckout();
    await api.decidePayment(intent.id, 'succeed', {callbackCount: 0});
    expect(await buyer.post('/payments/intents', {orderId: order.id})).toMatchObject({
      id: intent.id,
      status: 'succeeded',
    });
  });

  test('POST /payments/intents answers 503 while the processor is down and reuses the payment afterwards', async () => {
    const buyer = await api.createUser();
    const order = await buyer.post('/orders', (await api.createEvent()).orderInput);
    processor.isAvailable = false;
    const {status} = await buyer.send('post', '/payments/intents', {orderId: order.id});
    processor.isAvailable = true;
    expect(status).toBe(503);
    const intent = await buyer.post('/payments/intents', {orderId: order.id});
    expect(await queryDatabase('SELECT id FROM payments WHERE purchase_id = $1', [order.id])).toEqual([
      {id: intent.id},
    ]);
  });
});

describe('callbacks', () => {
  test('5 parallel success callbacks issue 7 tickets once and send one email with all 7 QR codes', async () => {
    const {buyer, intent} = await startCheckout({qty: 7});
    expect((await api.decidePayment(intent.id, 'succeed', {callbackCount: 5})).callbackStatuses).toEqual(
      Array(5).fill(204),
    );
    await waitForJobs();
    const tickets = (await buyer.get('/tickets')).items;
    const emails = (await api.listEmails(buyer.user.email)).filter(email =>
      email.subject.startsWith('Your tickets'),
    );
    expect([tickets.length, emails.length]).toEqual([7, 1]);
    const qrImages = emails[0].attachments.filter(({filename}) => /^ticket-.*png$/.test(filename));
    const decodedCodes = await Promise.all(
      qrImages.map(({base64}) => decodeQrCode(Buffer.from(base64, 'base64'))),
    );
    expect(decodedCodes).toMatchObject(tickets.map(ticket => ({data: ticket.qrToken, version: 7})));
  });

  test('a callback that fails mid-transaction issues the ticket once when redelivered', async () => {
    const {intent, getOrder, getTicketStatuses} = await startCheckout();
    await queryDatabase('ALTER TABLE tickets ADD CONSTRAINT injected_failure CHECK (false) NOT VALID');
    const {callbackStatuses} = await api.decidePayment(intent.id);
    await queryDatabase('ALTER TABLE tickets DROP CONSTRAINT injected_failure');
    expect([callbackStatuses, (await getOrder()).status]).toEqual([[500], 'awaiting_payment']);
    await api.decidePayment(intent.id);
    expect([(await getOrder()).status, await getTicketStatuses()]).toEqual(['paid', ['valid']]);
  });

  test.each([1, 16])('a lost callback is reconciled into a ticket after %i minutes', async minutes => {
    const {intent, getTicketStatuses} = await startCheckout();
    await api.decidePayment(intent.id, 'succeed', {callbackCount: 0});
    expect(await getTicketStatuses()).toEqual([]);
    await advanceMinutes(minutes);
    expect(await getTicketStatuses()).toEqual(['valid']);
  });

  test('a stale "processing" answer after success leaves the order paid', async () => {
    const {intent, getOrder} = await startCheckout();
    await api.decidePayment(intent.id);
    await processor.savePayment({...(await processor.getPayment(intent.id)), status: 'processing'});
    await processor.sendCallbacks(intent.id);
    expect(await getOrder()).toMatchObject({status: 'paid', paymentStatus: 'succeeded'});
  });

  test('a callback with a wrong signature gets 401 and issues no ticket', async () => {
    const {organization, intent, getTicketStatuses} = await startCheckout();
    await api.decidePayment(intent.id, 'succeed', {callbackCount: 0});
    const callback = {content: {object: {payment_id: intent.id, status: 'succeeded'}}};
    expect(
      (
        await api.send('post', `/payments/callbacks/${organization.id}`, callback, {
          'X-Webhook-Signature-512': 'ab'.repeat(64),
        })
      ).status,
    ).toBe(401);
    expect(await getTicketStatuses()).toEqual([]);
  });

  test('a success for the wrong amount is refunded and issues no ticket', async () => {
    const {intent, getOrder, getTicketStatuses} = await startCheckout();
    await api.decidePayment(intent.id, 'succeed', {receivedAmount: 1500});
    expect([(await getOrder()).status, await getTicketStatuses()]).toEqual(['awaiting_payment', []]);
    expect(await listRefundedAmounts(intent)).toEqual([1500]);
  });

  test('a success after expiry issues the ticket when the seat is free', async () => {
    const {intent, getOrder, getTicketStatuses} = await startCheckout({tier: {capacity: 1}});
    await advanceMinutes(16);
    expect([(await getOrder()).status, (await processor.getPayment(intent.id)).status]).toEqual([
      'cancelled',
      'cancelled',
    ]);
    expect((await api.decidePayment(intent.id)).callbackStatuses).toEqual([204]);
    expect(await getTicketStatuses()).toEqual(['valid']);
  });

  test('a success after expiry is refunded, with a notification, when the seat was resold', async () => {
    const {buyer, intent, orderInput, getTicketStatuses} = await startCheckout({tier: {capacity: 1}});
    await advanceMinutes(16);
    await api.buyTickets(await api.createUser(), orderInput);
    expect((await api.decidePayment(intent.id, 'succeed', {callbackCount: 2})).callbackStatuses).toEqual([
      204, 204,
    ]);
    expect([await getTicketStatuses(), await listRefundedAmounts(intent)]).toEqual([[], [2000]]);
    expect((await buyer.get('/notifications')).items).toMatchObject([{kind: 'refund'}]);
  });

  test('an expired order whose payment succeeded without a callback sends the processor no cancellation', async () => {
    const {intent, getTicketStatuses} = await startCheckout();
    const cancelPayment = vi.spyOn(app.context.paymentProcessor, 'cancelPayment');
    await api.decidePayment(intent.id, 'succeed', {callbackCount: 0});
    await advanceMinutes(16);
    expect(await getTicketStatuses()).toEqual(['valid']);
    expect(cancelPayment).not.toHaveBeenCalledWith(intent.id);
  });

  test('a success after expiry is refunded when the buyer has deleted their account', async () => {
    const {buyer, event, intent} = await startCheckout();
    await advanceMinutes(16);
    await buyer.request('delete', '/me');
    await api.decidePayment(intent.id);
    expect([(await api.get(`/events/${event.id}`)).sold, await listRefundedAmounts(intent)]).toEqual([
      0,
      [2000],
    ]);
  });

  test('a second successful payment for a paid order is refunded', async () => {
    const {buyer, order, intent, getTicketStatuses} = await startCheckout();
    await api.decidePayment(intent.id, 'decline');
    await api.decidePayment((await buyer.post('/payments/intents', {orderId: order.id})).id);
    await api.decidePayment(intent.id);
    expect(await listRefundedAmounts(intent)).toEqual([2000]);
    await processor.sendCallbacks(intent.id);
    expect(await getTicketStatuses()).toEqual(['valid']);
  });

  test('a success for an order that its buyer cancelled is refunded', async () => {
    const {buyer, order, intent, getTicketStatuses} = await startCheckout();
    await buyer.post(`/orders/${order.id}/cancel`);
    await api.decidePayment(intent.id);
    expect([await getTicketStatuses(), await listRefundedAmounts(intent)]).toEqual([[], [2000]]);
  });
});

describe('refunds', () => {
  test('refunding 3 tickets of a 2000 total one at a time returns 667, 667 and 666', async () => {
    const {organizer, event, orderInput} = await api.createEvent({tier: {priceCents: 1000}});
    await organizer.post(`/events/${event.id}/promo-codes`, {code: 'TEN', amountOffCents: 1000});
    const {order, intent, tickets} = await api.buyTickets(await api.createUser(), {
      ...orderInput,
      qty: 3,
      promoCode: 'TEN',
    });
    const states = [];
    for (const ticket of tickets) {
      const {status, refunds} = await organizer.post(`/orders/${order.id}/refund`, {ticketIds: [ticket.id]});
      states.push([status, refunds.at(-1).amountCents, (await api.get(`/events/${event.id}`)).sold]);
    }
    expect(states).toEqual([
      ['paid', 667, 2],
      ['paid', 667, 1],
      ['refunded', 666, 0],
    ]);
    expect(await listRefundedAmounts(intent)).toEqual([666, 667, 667]);
  });

  test('a refund requested while the processor is down voids at once and is submitted later', async () => {
    const {organizer, order, intent, getOrder, getTicketStatuses} = await startCheckout();
    await api.decidePayment(intent.id);
    processor.isAvailable = false;
    await organizer.post(`/orders/${order.id}/refund`);
    await waitForJobs();
    processor.isAvailable = true;
    expect([await getTicketStatuses(), (await getOrder()).refunds[0].status]).toEqual([['void'], 'pending']);
    await api.advanceClock(120);
    await expect.poll(async () => (await getOrder()).refunds[0].status).toBe('succeeded');
  });

  test('a failed refund stays owed until the same amount is refunded at the processor', async () => {
    const {organizer, order, intent, getOrder} = await startCheckout();
    await api.decidePayment(intent.id);
    processor.refundStatus = 'failed';
    await organizer.post(`/orders/${order.id}/refund`);
    await waitForJobs();
    processor.refundStatus = 'succeeded';
    expect((await getOrder()).refunds).toMatchObject([{amountCents: 2000, status: 'failed'}]);
    await api.post(`/dev/payments/${intent.id}/reversals`, {kind: 'refund', amount: 2000});
    expect((await getOrder()).refunds).toMatchObject([{amountCents: 2000, status: 'succeeded'}]);
  });

  test.each([
    {kind: 'refund', amount: 2000, expectedStatus: 'void'},
    {kind: 'dispute', amount: 2000, expectedStatus: 'void'},
    {kind: 'refund', amount: 500, expectedStatus: 'valid'},
  ])(
    'a $kind of $amount at the processor is recorded once and leaves the ticket $expectedStatus',
    async ({kind, amount, expectedStatus}) => {
      const {intent, getOrder, getTicketStatuses} = await startCheckout();
      await api.decidePayment(intent.id);
      await api.post(`/dev/payments/${intent.id}/reversals`, {kind, amount});
      await processor.sendCallbacks(intent.id, 2);
      expect((await getOrder()).refunds).toMatchObject([{amountCents: amount, status: 'succeeded'}]);
      expect(await getTicketStatuses()).toEqual([expectedStatus]);
    },
  );
});
