import {parse} from 'csv-parse/sync';
import {describe, expect, test} from 'vitest';
import {startTestServer} from '../support/apiServer';
import {createFundraiser, recordCashDonations} from '../support/fundraising';
import {readPdf} from '../support/readPdf';
import {generateEmail} from '../support/TestApi';

const server = await startTestServer();
const {api, processor, queryDatabase} = server;

async function startDonation(fields = {}) {
  const scenario = await createFundraiser(api);
  const donor = await api.createUser('Łukasz Żak');
  const donation = await donor.post('/donations', {eventId: scenario.event.id, amountCents: 5000, ...fields});
  return {
    ...scenario,
    donor,
    paymentId: donation.paymentIntentId,
    getProgress: () => donor.get(`/events/${scenario.event.id}/fundraising`),
  };
}

async function readReceiptText(user, paymentId) {
  return (await readPdf(await user.get(`/payments/${paymentId}/receipt.pdf`))).text;
}

describe('donations', () => {
  test('250 donations with equal times are listed once each over 3 pages, found without accents, and exported', async () => {
    const {event, organizer} = await createFundraiser(api);
    await recordCashDonations(
      {event, organizer},
      Array.from({length: 250}, (_, index) => `${index % 2 ? 'Zoë' : 'Sam'} Donor${index}`),
    );
    await queryDatabase('UPDATE payments SET succeeded_at = now() WHERE event_id = $1', [event.id]);
    const path = `/events/${event.id}/contributions`;
    const listPages = async (query, cursor) => {
      const {items, nextCursor} = await organizer.get(`${path}?${query}${cursor ? `&cursor=${cursor}` : ''}`);
      return [
        items.map(({payerName}) => payerName),
        ...(nextCursor ? await listPages(query, nextCursor) : []),
      ];
    };
    const pages = await listPages('purpose=donation');
    expect(pages.map(page => page.length)).toEqual([100, 100, 50]);
    expect(new Set(pages.flat()).size).toBe(250);
    expect((await listPages('search=ZOE')).flat()).toEqual(
      pages.flat().filter(name => name.startsWith('Zoë')),
    );
    expect(await listPages('search=nobody')).toEqual([[]]);
    const rows = parse(Buffer.from(await organizer.get(`${path}.csv`)), {bom: true, columns: true});
    expect(rows.map(row => row.Name)).toEqual(pages.flat());
  });

  test('5 parallel callbacks for a $50 donation record 1 donation, 1 receipt email and 5000 raised', async () => {
    const {donor, paymentId, getProgress} = await startDonation();
    expect(await getProgress()).toMatchObject({raisedCents: 0, donationCount: 0});
    await api.decidePayment(paymentId, 'succeed', {callbackCount: 5});
    await server.runDueJobs();
    await server.runDueJobs();
    expect(await getProgress()).toMatchObject({
      raisedCents: 5000,
      donationCount: 1,
      recentDonors: [{name: 'Łukasz Żak'}],
    });
    const emails = await api.listEmails(donor.user.email);
    expect(emails.map(({subject}) => subject)).toEqual(['Receipt R-00001 from Clearwater Alliance']);
    const {base64} = emails[0].attachments.find(({filename}) => filename === 'Receipt R-00001.pdf');
    expect((await readPdf(Buffer.from(base64, 'base64'))).text).toMatch(
      /Łukasz Żak.*00-1234567.*\$50\.00.*No goods or services were provided/,
    );
  });

  test('a declined donation raises nothing and has no receipt', async () => {
    const {donor, paymentId, getProgress} = await startDonation();
    await api.decidePayment(paymentId, 'decline');
    expect((await getProgress()).raisedCents).toBe(0);
    expect((await donor.get('/receipts')).items).toEqual([]);
    expect((await donor.send('get', `/payments/${paymentId}/receipt.pdf`)).status).toBe(409);
  });

  test('POST /donations returns one donation and one intent for 3 parallel calls with one key', async () => {
    const {donor, event} = await startDonation();
    const responses = await Promise.all(
      [0, 1, 2].map(() =>
        donor.send('post', '/donations', {eventId: event.id, amountCents: 2500}, {'Idempotency-Key': 'a'}),
      ),
    );
    expect(responses.map(({status}) => status)).toEqual([200, 200, 200]);
    expect(new Set(responses.map(({body}) => body.id + body.paymentIntentId)).size).toBe(1);
  });

  test('POST /donations answers 422 for an unchargeable amount, 404 for a draft and 409 when donations are off', async () => {
    const {donor, event, organizer, getProgress} = await startDonation();
    const getStatus = async fields =>
      (await donor.send('post', '/donations', {eventId: event.id, amountCents: 5000, ...fields})).status;
    for (const amountCents of [-1, 0, 49, 10.5, 1e12, '50']) {
      expect(await getStatus({amountCents})).toBe(422);
    }
    expect(await getStatus({eventId: (await api.createEvent({isDraft: true})).event.id})).toBe(404);
    await organizer.request('put', `/events/${event.id}/fundraising`, {
      ...(await getProgress()),
      acceptsDonations: false,
    });
    expect(await getStatus({})).toBe(409);
  });

  test('an anonymous donation shows its name and note in the organizer’s export only', async () => {
    const {event, organizer, paymentId} = await startDonation({isAnonymous: true, note: '=1+1'});
    await api.decidePayment(paymentId);
    const publicView = await (await api.createUser()).get(`/events/${event.id}/fundraising`);
    expect(publicView.recentDonors).toMatchObject([{name: null}]);
    expect(JSON.stringify(publicView)).not.toMatch(/Żak|=1\+1/);
    const rows = parse(Buffer.from(await organizer.get(`/events/${event.id}/contributions.csv`)), {
      bom: true,
      columns: true,
    });
    expect(rows).toMatchObject([
      {
        Receipt: 'R-00001',
        Name: 'Łukasz Żak',
        Anonymous: 'Yes',
        Refunded: '0',
        Net: '50',
        'Note or item': "'=1+1",
      },
    ]);
  });

  test('2 parallel refunds of a donation refund it once, and its donor gets 403', async () => {
    const {donor, organizer, paymentId, getProgress} = await startDonation();
    await api.decidePayment(paymentId);
    const refundPath = `/contributions/${paymentId}/refund`;
    expect((await donor.send('post', refundPath)).status).toBe(403);
    await Promise.all([organizer.post(refundPath), organizer.post(refundPath)]);
    await server.runDueJobs();
    expect(await processor.listRefunds(paymentId)).toMatchObject([{amount: 5000}]);
    expect(await getProgress()).toMatchObject({raisedCents: 0, donationCount: 0, recentDonors: []});
    expect(await readReceiptText(donor, paymentId)).toContain('refunded in full');
  });

  test('a donation that succeeds after the event’s cancellation is refunded', async () => {
    const {donor, event, paymentId} = await startDonation();
    await queryDatabase("UPDATE events SET status = 'cancelled' WHERE id = $1", [event.id]);
    await api.decidePayment(paymentId);
    expect(await donor.get(`/payments/${paymentId}/receipt`)).toMatchObject({
      isFulfilled: false,
      refunds: [{amountCents: 5000}],
    });
  });

  test('offline donations without an account count, and a given address gets the receipt', async () => {
    const {event, organizer} = await createFundraiser(api);
    const payerEmail = generateEmail();
    const path = `/events/${event.id}/offline-donations`;
    await organizer.post(path, {payerName: 'Walk-in', method: 'cash', amountCents: 20});
    await organizer.post(path, {payerName: 'Ruth Hartley', payerEmail, method: 'check', amountCents: 30_000});
    await server.runDueJobs();
    expect((await organizer.get(`/events/${event.id}/fundraising`)).raisedCents).toBe(30_020);
    expect((await api.waitForEmail(payerEmail, /^Receipt/)).text).toContain('Paid by check: $300.00');
    expect((await (await api.createUser('Ruth', payerEmail)).get('/receipts')).items).toMatchObject([
      {number: 2},
    ]);
  });
});

describe('receipts', () => {
  test('the receipt of 2 × $150 seats with a $60 dinner shows $180, and $90 after one seat is refunded', async () => {
    const {organizer, orderInput} = await createFundraiser(api, {
      tier: {priceCents: 15_000, goodsValueCents: 6000},
    });
    const buyer = await api.createUser();
    const {order, intent, tickets} = await api.buyTickets(buyer, {...orderInput, qty: 2});
    expect(await readReceiptText(buyer, intent.id)).toContain(
      'services $120.00 May be tax-deductible $180.00',
    );
    await organizer.post(`/orders/${order.id}/refund`, {ticketIds: [tickets[0].id]});
    expect(await readReceiptText(buyer, intent.id)).toContain('services $60.00 May be tax-deductible $90.00');
    expect((await organizer.send('post', `/contributions/${intent.id}/refund`)).status).toBe(404);
  });

  test('the receipt of an organization without a tax ID makes no tax statement, and another user gets 404', async () => {
    const buyer = await api.createUser();
    const {intent} = await api.buyTickets(
      buyer,
      (await api.createEvent({tier: {goodsValueCents: 500}})).orderInput,
    );
    const text = await readReceiptText(buyer, intent.id);
    expect(text).toContain('Paid by card $20.00');
    expect(text).not.toMatch(/tax/i);
    expect((await (await api.createUser()).send('get', `/payments/${intent.id}/receipt.pdf`)).status).toBe(
      404,
    );
  });

  test('an issued receipt keeps the name and tax ID after PATCH /orgs/:id, and the next one has the new values', async () => {
    const {organizer, event, orderInput} = await createFundraiser(api);
    const buyer = await api.createUser();
    const {intent} = await api.buyTickets(buyer, orderInput);
    const issuedText = await readReceiptText(buyer, intent.id);
    expect(issuedText).toContain(`To ${event.organizationName} Tax ID 00-1234567`);
    await organizer.request('patch', `/orgs/${event.orgId}`, {name: 'Harbor Trust', taxId: '00-9999999'});
    expect(await readReceiptText(buyer, intent.id)).toBe(issuedText);
    const nextPurchase = await api.buyTickets(buyer, orderInput);
    expect(await readReceiptText(buyer, nextPurchase.intent.id)).toContain(
      'To Harbor Trust Tax ID 00-9999999',
    );
  });

  test('8 parallel payments, of which 2 are declined, get the receipt numbers 1 to 6', async () => {
    const {donor, event} = await startDonation();
    const numbers = await Promise.all(
      Array.from({length: 8}, async (_, index) => {
        const {paymentIntentId} = await donor.post('/donations', {eventId: event.id, amountCents: 1000});
        await api.decidePayment(paymentIntentId, index % 4 === 0 ? 'decline' : 'succeed');
        return (await donor.get(`/payments/${paymentIntentId}/receipt`)).number;
      }),
    );
    expect(numbers.sort()).toEqual([1, 2, 3, 4, 5, 6, null, null]);
  });
});
