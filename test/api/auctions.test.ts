import {describe, expect, test} from 'vitest';
import {addSeconds} from '../../domain/time';
import {startTestServer} from '../support/apiServer';
import {createAuction, listNotificationTitles} from '../support/fundraising';
import {HOUR_SECONDS} from '../support/TestApi';

const server = await startTestServer();
const {api, queryDatabase} = server;

const createUsers = count => Promise.all(Array.from({length: count}, () => api.createUser()));

/** `runnerUp` has bid $100 and `leader` $110. */
async function createContestedAuction() {
  const auction = await createAuction(api);
  const [runnerUp, leader] = [await api.createUser('Ana Cruz'), await api.createUser('Ben Ito')];
  const runnerUpBid = (await auction.sendBid(runnerUp, 10_000)).body;
  const highBid = (await auction.sendBid(leader, 11_000)).body;
  return {...auction, runnerUp, leader, runnerUpBid, highBid};
}

describe('bidding', () => {
  test('POST /bids refuses $99 as the first bid and $105 after $100, naming the minimum, and accepts $110', async () => {
    const {sendBid, getItem} = await createAuction(api);
    const bidder = await api.createUser();
    expect(await sendBid(bidder, 9900)).toMatchObject({
      status: 409,
      body: {error: {message: 'The minimum bid is $100.'}},
    });
    expect((await sendBid(bidder, 10_000)).status).toBe(200);
    expect(await sendBid(bidder, 10_500)).toMatchObject({
      status: 409,
      body: {error: {message: 'The minimum bid is $110.'}},
    });
    expect((await sendBid(bidder, 11_000)).body).toMatchObject({amountCents: 11_000, userId: bidder.user.id});
    expect(await getItem(bidder)).toMatchObject({
      highBidCents: 11_000,
      highBidderId: bidder.user.id,
      bidCount: 2,
    });
  });

  test('12 equal simultaneous bids yield exactly one accepted bid', async () => {
    const {sendBid, getItem} = await createAuction(api);
    const responses = await Promise.all((await createUsers(12)).map(bidder => sendBid(bidder, 10_000)));
    expect(responses.map(({status}) => status).sort()).toEqual([200, ...Array(11).fill(409)]);
    expect(await getItem()).toMatchObject({
      bidCount: 1,
      highBidId: responses.find(({status}) => status === 200).body.id,
    });
  });

  test('POST /bids returns one bid for a repeated key, and 422 for that key with another amount', async () => {
    const {sendBid, getItem} = await createAuction(api);
    const bidder = await api.createUser();
    const headers = {'Idempotency-Key': 'a'};
    const [first, second] = await Promise.all([
      sendBid(bidder, 10_000, headers),
      sendBid(bidder, 10_000, headers),
    ]);
    expect(second).toMatchObject({status: 200, body: first.body});
    expect((await sendBid(bidder, 20_000, headers)).status).toBe(422);
    expect(await getItem()).toMatchObject({bidCount: 1, highBidCents: 10_000});
  });

  test('a bidder’s items and notifications hold no other bidder’s identity', async () => {
    const {runnerUp, leader, item, getItem} = await createContestedAuction();
    await server.runDueJobs();
    expect(JSON.stringify([await getItem(runnerUp), await runnerUp.get('/notifications')])).not.toMatch(
      new RegExp(`Ben Ito|${leader.user.id}`),
    );
    expect((await runnerUp.send('get', `/auction-items/${item.id}/bids`)).status).toBe(404);
    expect((await getItem()).highBidderName).toBe('Ben Ito');
  });

  test('DELETE /me by the high bidder returns the lead and the minimum bid to the runner-up’s $100', async () => {
    const {leader, runnerUp, getItem} = await createContestedAuction();
    await leader.request('delete', '/me');
    await server.runDueJobs();
    expect(await getItem()).toMatchObject({
      status: 'open',
      highBidderId: runnerUp.user.id,
      minimumBidCents: 11_000,
    });
  });

  test('voiding the high bid restores the previous bid, whose bidder is notified when outbid again', async () => {
    const {organizer, runnerUp, leader, highBid, sendBid, getItem} = await createContestedAuction();
    await server.runDueJobs();
    await organizer.post(`/bids/${highBid.id}/void`);
    expect(await getItem()).toMatchObject({
      highBidderId: runnerUp.user.id,
      minimumBidCents: 11_000,
      bidCount: 1,
    });
    await sendBid(leader, 11_000);
    await server.runDueJobs();
    expect(await listNotificationTitles(runnerUp)).toEqual(Array(2).fill('You were outbid on Lake cabin'));
  });

  test('PATCH /auction-items/:id after a bid changes the title, and answers 422 for a new value or a past closing time', async () => {
    const {organizer, item} = await createContestedAuction();
    const sendChanges = changes => organizer.send('patch', `/auction-items/${item.id}`, changes);
    expect((await sendChanges({title: 'Cabin', startCents: 10_000})).body.title).toBe('Cabin');
    expect((await sendChanges({valueCents: 0})).status).toBe(422);
    expect((await sendChanges({closesAt: await api.getTime(-60)})).status).toBe(422);
  });

  test('changing the currency to JPY turns a $100 start price into ¥100, and answers 409 after a bid', async () => {
    const {organizer, event, sendBid, getItem} = await createAuction(api);
    await organizer.request('patch', `/tiers/${event.tiers[0].id}`, {priceCents: 10_000});
    await organizer.request('patch', `/events/${event.id}`, {currency: 'JPY'});
    expect(await getItem()).toMatchObject({startCents: 100, incrementCents: 10, valueCents: 60});
    await sendBid(organizer, 100);
    expect((await organizer.send('patch', `/events/${event.id}`, {currency: 'USD'})).status).toBe(409);
  });
});

describe('closing', () => {
  test('closesAt sends the runner-up one outbid notice and the winner one payment request, by SMS only if chosen', async () => {
    const {event, runnerUp, leader, sendBid} = await createContestedAuction();
    await runnerUp.request('patch', '/me', {phone: '+12025550111'});
    await leader.request('patch', '/me', {phone: '+12025550112'});
    await leader.request('put', `/events/${event.id}/bid-alerts`, {includeSms: true});
    await api.advanceClock(HOUR_SECONDS);
    expect((await sendBid(runnerUp, 50_000)).body.error.code).toBe('bidding_closed');
    await server.runDueJobs();
    await server.runDueJobs();
    expect(await listNotificationTitles(runnerUp)).toEqual(['You were outbid on Lake cabin']);
    expect(await api.listEmails(leader.user.email)).toMatchObject([
      {subject: 'You won Lake cabin', text: expect.stringContaining('$110.00')},
    ]);
    expect((await api.get('/dev/sms?recipient=%2B12025550111')).items).toEqual([]);
    expect((await api.get('/dev/sms?recipient=%2B12025550112')).items).toMatchObject([
      {body: expect.stringContaining('You won')},
    ]);
  });

  test('2 closes racing 10 bids award the item once, to the highest accepted bid', async () => {
    const {event, sendBid, closeItem, getItem} = await createAuction(api);
    const [firstBidder, ...bidders] = await createUsers(11);
    const firstResponse = await sendBid(firstBidder, 10_000);
    const responses = await Promise.all(
      bidders.flatMap((bidder, index) => [
        sendBid(bidder, 11_000 + 1000 * index),
        ...(index % 5 === 0 ? [closeItem()] : []),
      ]),
    );
    const highestBid = [firstResponse, ...responses].findLast(({status}) => status === 200).body;
    expect(await getItem()).toMatchObject({status: 'awaiting_payment', highBidId: highestBid.id});
    expect(
      await queryDatabase("SELECT user_id FROM notifications WHERE event_id = $1 AND title LIKE 'You won%'", [
        event.id,
      ]),
    ).toEqual([{user_id: highestBid.userId}]);
  });

  test('closing awards the runner-up when the high bidder’s account is deleted', async () => {
    const {runnerUp, leader, closeItem} = await createContestedAuction();
    await queryDatabase('DELETE FROM users WHERE id = $1', [leader.user.id]);
    expect(await closeItem()).toMatchObject({highBidderId: runnerUp.user.id, highBidCents: 10_000});
  });

  test('a cancelled event cancels its open item and notifies the bidders', async () => {
    const {event, leader, sendBid, getItem} = await createContestedAuction();
    await queryDatabase("UPDATE events SET status = 'cancelled' WHERE id = $1", [event.id]);
    expect((await sendBid(leader, 50_000)).status).toBe(409);
    await server.runDueJobs();
    expect((await getItem()).status).toBe('cancelled');
    expect(await listNotificationTitles(leader)).toEqual(['Lake cabin is no longer in the auction']);
  });
});

describe('auction payments', () => {
  test('only the winner can pay, after the close, and a paid bid cannot be voided until it is refunded', async () => {
    const {organizer, runnerUp, leader, runnerUpBid, highBid, closeItem, getItem} =
      await createContestedAuction();
    expect((await leader.send('post', `/bids/${highBid.id}/payment-intent`)).status).toBe(409);
    await closeItem();
    expect((await runnerUp.send('post', `/bids/${runnerUpBid.id}/payment-intent`)).status).toBe(409);
    const intent = await leader.post(`/bids/${highBid.id}/payment-intent`);
    await api.decidePayment(intent.id);
    expect(await getItem(leader)).toMatchObject({status: 'paid', paymentId: intent.id});
    expect(await leader.get(`/payments/${intent.id}/receipt`)).toMatchObject({
      amountCents: 11_000,
      goodsValueCents: 6000,
    });
    expect((await organizer.send('post', `/bids/${highBid.id}/void`)).status).toBe(409);
    await organizer.post(`/contributions/${intent.id}/refund`);
    await organizer.post(`/bids/${highBid.id}/void`);
    expect(await getItem()).toMatchObject({
      status: 'awaiting_payment',
      highBidId: runnerUpBid.id,
      paymentId: null,
    });
  });

  test('forfeiting twice passes the item once, past the winner’s lower bid, and refunds the winner’s late payment', async () => {
    const {organizer, runnerUp, leader, runnerUpBid, sendBid, closeItem, getItem} =
      await createContestedAuction();
    const winningBid = (await sendBid(leader, 15_000)).body;
    await closeItem();
    const intent = await leader.post(`/bids/${winningBid.id}/payment-intent`);
    await api.decidePayment(intent.id, 'pending');
    await Promise.all([0, 1].map(() => organizer.post(`/bids/${winningBid.id}/forfeit`)));
    await api.decidePayment(intent.id);
    expect(await leader.get(`/payments/${intent.id}/receipt`)).toMatchObject({
      refunds: [{amountCents: 15_000}],
    });
    expect(await listNotificationTitles(runnerUp)).toContain('You won Lake cabin');
    await organizer.post(`/bids/${runnerUpBid.id}/offline-payment`, {method: 'check'});
    expect(await getItem()).toMatchObject({status: 'paid', highBidCents: 10_000, highBidderName: 'Ana Cruz'});
  });

  test('an offline sale to a buyer without an account must beat the high bid, and ends the bidding', async () => {
    const {organizer, item, leader, getItem} = await createContestedAuction();
    const sendSale = amountCents =>
      organizer.send('post', `/auction-items/${item.id}/offline-sale`, {
        payerName: 'Ruth Hartley',
        method: 'cash',
        amountCents,
      });
    expect((await sendSale(11_000)).status).toBe(409);
    expect((await sendSale(12_000)).body).toMatchObject({
      status: 'paid',
      highBidderName: 'Ruth Hartley',
      highBidCents: 12_000,
    });
    expect((await sendSale(20_000)).status).toBe(409);
    await server.runDueJobs();
    expect(await listNotificationTitles(leader)).toEqual(['You were outbid on Lake cabin']);
    expect(await getItem(leader)).toMatchObject({highBidderName: null, paymentId: null});
  });
});

test.each([
  {closingHour: 3, startOffset: 48, endOffset: 48, expectedHour: 51},
  {closingHour: 3, startOffset: -24, endOffset: -24, expectedHour: -21},
  {closingHour: 4, startOffset: 0, endOffset: 2, expectedHour: 6},
  {closingHour: 3, startOffset: -1, endOffset: 2, expectedHour: 3},
  {closingHour: -5, startOffset: 48, endOffset: 48, expectedHour: -5},
  {closingHour: 3, startOffset: -2000, endOffset: -2000, expectedHour: 3},
])(
  'moving a 4-hour event’s start by $startOffset h and end by $endOffset h closes an item of hour $closingHour at hour $expectedHour',
  async ({closingHour, startOffset, endOffset, expectedHour}) => {
    const {event, organizer, item, getItem} = await createAuction(api);
    const addHours = (instant, hours) => addSeconds(instant, hours * HOUR_SECONDS).toISOString();
    const getEventHour = hour => addHours(event.endsAt, hour - 4);
    await organizer.request('patch', `/auction-items/${item.id}`, {closesAt: getEventHour(closingHour)});
    await organizer.request('patch', `/events/${event.id}`, {
      startsAt: addHours(event.startsAt, startOffset),
      endsAt: addHours(event.endsAt, endOffset),
    });
    expect((await getItem()).closesAt).toBe(getEventHour(expectedHour));
  },
);
