import {parse} from 'csv-parse/sync';
import {describe, expect, test} from 'vitest';
import {searchRegistrationIndex} from '../../domain/registrationSearch';
import {startTestServer} from '../support/apiServer';
import {waitUntil} from '../support/waitUntil';

const {api, processor, queryDatabase, waitForJobs} = await startTestServer();

describe('registration list', () => {
  test('GET /events/:id/registrations finds buyers and holders whatever the accents and word order', async () => {
    const {organizer, event, orderInput} = await api.createEvent({tier: {priceCents: 0}});
    for (const name of ['Camila Díaz', 'Ana de la Cruz']) {
      await api.buyTickets(await api.createUser(name), orderInput);
    }
    const {order, tickets} = await api.buyTickets(await api.createUser('Sam Ortiz'), {
      ...orderInput,
      holderNames: ['Łukasz Żak'],
    });
    const expectedNamesBySearch = {
      diaz: ['Camila Díaz'],
      DÍ: ['Camila Díaz'],
      'cruz ana': ['Ana de la Cruz'],
      lukasz: ['Sam Ortiz'],
      [order.reference]: ['Sam Ortiz'],
      [`#${order.reference}`]: ['Sam Ortiz'],
      [tickets[0].code]: ['Sam Ortiz'],
      '%': [],
    };
    for (const [search, expectedNames] of Object.entries(expectedNamesBySearch)) {
      const {items} = await organizer.get(
        `/events/${event.id}/registrations?search=${encodeURIComponent(search)}`,
      );
      expect(
        items.map(item => item.buyerName),
        search,
      ).toEqual(expectedNames);
    }
  });

  test('searchRegistrationIndex returns the page of GET /events/:id/registrations for each filter', async () => {
    const {organizer, event, tier, orderInput} = await api.createEvent();
    const freeTier = await organizer.post(`/events/${event.id}/tiers`, {name: 'Student', priceCents: 0});
    await api.buyTickets(await api.createUser('Camila Díaz'), {...orderInput, holderNames: ['Łukasz Żak']});
    await (await api.createUser('Ana Díaz')).post('/orders', orderInput);
    await (await api.createUser('Ana de la Cruz')).post('/orders', {...orderInput, tierId: freeTier.id});
    const path = `/events/${event.id}/registrations`;
    const {items: entries} = await organizer.get(`${path}/index`);
    for (const [filter, expectedCount] of [
      [{}, 3],
      [{search: 'DÍAZ '}, 2],
      [{search: 'zak lukasz'}, 1],
      [{search: 'diaz', status: 'paid'}, 1],
      [{search: 'cruz', tierId: tier.id}, 0],
    ] as const) {
      const serverPage = await organizer.get(`${path}?${new URLSearchParams(filter)}`);
      const {items, counts} = searchRegistrationIndex(entries, filter);
      expect(items).toHaveLength(expectedCount);
      expect(items).toMatchObject(serverPage.items);
      expect(new Set(counts)).toEqual(new Set(serverPage.counts));
    }
  });

  test('GET /events/:id/registrations pages through 101 orders with one creation time without repeats', async () => {
    const {organizer, event, tier} = await api.createEvent();
    const path = `/events/${event.id}/registrations`;
    await Promise.all(
      Array.from({length: 101}, () =>
        organizer.post(path, {tierId: tier.id, qty: 1, buyerName: 'Guest', paymentMethod: 'complimentary'}),
      ),
    );
    await queryDatabase('UPDATE orders SET created_at = now() WHERE event_id = $1', [event.id]);
    const firstPage = await organizer.get(path);
    const secondPage = await organizer.get(`${path}?cursor=${firstPage.nextCursor}`);
    expect(secondPage.items).toHaveLength(1);
    expect(secondPage.nextCursor).toBeUndefined();
    expect(new Set([...firstPage.items, ...secondPage.items].map(item => item.id)).size).toBe(101);
  });

  test('POST /events/:id/registrations/decisions rejects pending orders with the reason, and skips decided and foreign ones', async () => {
    const {organizer, event, orderInput} = await api.createEvent({requiresApproval: true});
    const buyer = await api.createUser();
    const [pending, approved] = [
      await buyer.post('/orders', orderInput),
      await buyer.post('/orders', orderInput),
    ];
    const foreign = await buyer.post('/orders', (await api.createEvent({requiresApproval: true})).orderInput);
    await organizer.post(`/orders/${approved.id}/approve`);
    const body = {
      decision: 'reject',
      reason: 'Members only.',
      orderIds: [pending.id, approved.id, foreign.id],
    };
    expect(await organizer.post(`/events/${event.id}/registrations/decisions`, body)).toEqual({
      decidedCount: 1,
      skippedCount: 2,
    });
    expect((await buyer.get(`/orders/${foreign.id}`)).status).toBe('pending_approval');
    expect((await api.waitForEmail(buyer.user.email, /wasn’t approved/)).text).toContain('Members only.');
    expect((await organizer.get(`/orders/${pending.id}/registration`)).history).toMatchObject([
      {action: 'rejected', actorName: 'Priya Raman'},
    ]);
    const page = await organizer.get(`/events/${event.id}/registrations?status=rejected`);
    expect(page).toMatchObject({items: [{id: pending.id}], counts: [{count: 1}, {count: 1}]});
  });

  test('POST /orders/:id/resend emails the tickets again, and the organizer’s view holds no QR token', async () => {
    const {organizer, orderInput} = await api.createEvent();
    const buyer = await api.createUser();
    const {order, tickets} = await api.buyTickets(buyer, orderInput);
    await organizer.post(`/orders/${order.id}/resend`);
    await waitForJobs();
    expect(
      (await api.listEmails(buyer.user.email)).filter(email => /Your ticket/.test(email.subject)),
    ).toHaveLength(2);
    expect(JSON.stringify(await organizer.get(`/orders/${order.id}/registration`))).not.toContain(
      tickets[0].qrToken,
    );
  });

  test('GET /events/:id/registrations.csv has a byte order mark, a row per ticket, escaped formulas and a numeric refund', async () => {
    const {organizer, event, orderInput} = await api.createEvent();
    const createField = (label, scope) =>
      organizer.post(`/events/${event.id}/custom-fields`, {label, scope, type: 'text'});
    const [phone, note, unused] = [
      await createField('Phone', 'order'),
      await createField('Note', 'ticket'),
      await createField('Unused', 'order'),
    ];
    const {order, tickets} = await api.buyTickets(await api.createUser('Zoë'), {
      ...orderInput,
      qty: 2,
      holderNames: ['Zoë', '王小明'],
      answers: {[phone.id]: '+12025550123'},
      ticketAnswers: [{[note.id]: '=1+1'}, {[note.id]: 'Says "hi",\nthen leaves'}],
    });
    await organizer.post(`/orders/${order.id}/refund`, {ticketIds: [tickets[1].id]});
    await Promise.all([note, unused].map(field => organizer.request('delete', `/custom-fields/${field.id}`)));
    const content = Buffer.from(await organizer.get(`/events/${event.id}/registrations.csv`));
    expect(content.subarray(0, 3).toString('hex')).toBe('efbbbf');
    const rows = parse(content, {bom: true, columns: true});
    expect(rows).toMatchObject([
      {
        Attendee: 'Zoë',
        Phone: "'+12025550123",
        Note: "'=1+1",
        'Paid (USD)': '20',
        'Order refunds (USD)': '-20',
      },
      {
        Attendee: '王小明',
        'Ticket status': 'Void',
        Note: 'Says "hi",\nthen leaves',
        'Order refunds (USD)': '',
      },
    ]);
    expect(rows[0]).not.toHaveProperty('Unused');
  });
});

describe('payouts', () => {
  async function createFailedRefund() {
    const {organizer, organization, orderInput} = await api.createEvent();
    const {order, intent, tickets} = await api.buyTickets(await api.createUser(), {...orderInput, qty: 3});
    await api.post('/dev/payments/behavior', {refundStatus: 'failed'});
    const {refunds} = await organizer.post(`/orders/${order.id}/refund`, {ticketIds: [tickets[0].id]});
    await waitForJobs();
    await api.post('/dev/payments/behavior', {refundStatus: 'succeeded'});
    return {
      intent,
      getSummary: () => organizer.get(`/orgs/${organization.id}/payouts`),
      retryRefund: () => organizer.post(`/refunds/${refunds[0].id}/retry`),
      async countPaidRefunds() {
        await waitForJobs();
        return (await processor.listRefunds(intent.id)).filter(({status}) => status === 'succeeded').length;
      },
    };
  }

  test('POST /refunds/:id/retry sent twice pays a failed refund of 1 of 3 × $20 once: collected 6000, refunded 2000, net 4000', async () => {
    const {getSummary, retryRefund, countPaidRefunds} = await createFailedRefund();
    expect(await getSummary()).toMatchObject({
      failedRefunds: [{amountCents: 2000}],
      balances: [{refundedCents: 0, netCents: 6000}],
    });
    await Promise.all([retryRefund(), retryRefund()]);
    expect(await countPaidRefunds()).toBe(1);
    expect(await getSummary()).toMatchObject({
      failedRefunds: [],
      balances: [{isCard: true, collectedCents: 6000, refundedCents: 2000, netCents: 4000}],
    });
  });

  test('POST /refunds/:id/retry pays nothing when the refund was made at the processor without a callback', async () => {
    const {intent, retryRefund, countPaidRefunds} = await createFailedRefund();
    await processor.saveRefund(await processor.getPayment(intent.id), {
      refund_id: 'ref_dashboard',
      amount: 2000,
      status: 'succeeded',
    });
    await retryRefund();
    expect(await countPaidRefunds()).toBe(1);
  });

  test('a pending payout account opens card sales and notifies its owner after onboarding, without a request from them', async () => {
    const host = await api.createOrganization({hasPayouts: false});
    const {organizer, organization, event} = await api.createEvent({host});
    const {status, onboardingUrl} = await organizer.post(`/orgs/${organization.id}/payout-account`);
    await api.advanceClock(0);
    await waitForJobs();
    expect([status, (await api.get(`/events/${event.id}`)).acceptsCards]).toEqual(['pending', false]);
    await fetch(onboardingUrl, {method: 'POST'});
    await api.advanceClock(31);
    await waitUntil(async () => (await api.get(`/events/${event.id}`)).acceptsCards);
    expect((await organizer.get('/notifications')).items).toMatchObject([{title: 'Payouts are active'}]);
  });
});
