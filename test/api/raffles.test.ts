import {expect, test} from 'vitest';
import {startTestServer} from '../support/apiServer';
import {createFundraiser, listNotificationTitles, RAFFLE_TERMS} from '../support/fundraising';
import {readPdf} from '../support/readPdf';

const server = await startTestServer();
const {api, processor, queryDatabase} = server;

async function createRaffle() {
  const {event, organizer} = await createFundraiser(api);
  const rafflePath = `/events/${event.id}/raffle`;
  await organizer.request('put', rafflePath, RAFFLE_TERMS);
  const createEntry = async (count, outcome = 'succeed') => {
    const buyer = await api.createUser();
    const entry = await buyer.post('/raffle-entries', {eventId: event.id, count});
    await api.decidePayment(entry.paymentIntentId, outcome);
    return {...entry, buyer, getReceipt: () => buyer.get(`/payments/${entry.paymentIntentId}/receipt`)};
  };
  return {event, organizer, rafflePath, createEntry, drawWinner: () => organizer.post(`${rafflePath}/draw`)};
}

test('a raffle sells nothing until its organizer confirms that it is lawful', async () => {
  const {event, organizer} = await createFundraiser(api);
  expect(
    (await organizer.send('put', `/events/${event.id}/raffle`, {...RAFFLE_TERMS, isConfirmedLawful: false}))
      .status,
  ).toBe(422);
  expect((await organizer.send('post', '/raffle-entries', {eventId: event.id, count: 1})).status).toBe(404);
});

test('a paid entry gets the next ticket numbers, a receipt with no deductible part, and fixes the terms', async () => {
  const {event, organizer, rafflePath, createEntry} = await createRaffle();
  await createEntry(2);
  const {buyer, paymentIntentId} = await createEntry(3);
  expect(await buyer.get(rafflePath)).toMatchObject({
    ticketCount: 5,
    viewerEntries: [{firstNumber: 3, count: 3}],
  });
  expect((await readPdf(await buyer.get(`/payments/${paymentIntentId}/receipt.pdf`))).text).toContain(
    'Paid by card $15.00 May be tax-deductible None',
  );
  expect((await organizer.send('put', rafflePath, {...RAFFLE_TERMS, priceCents: 100})).status).toBe(409);
  await organizer.request('put', rafflePath, {...RAFFLE_TERMS, isOnSale: false});
  expect((await buyer.send('post', '/raffle-entries', {eventId: event.id, count: 1})).status).toBe(409);
});

test('the draw excludes declined, pending and refunded entries, and refunds a payment that lands after it', async () => {
  const {organizer, rafflePath, createEntry, drawWinner} = await createRaffle();
  await createEntry(100, 'decline');
  const lateEntry = await createEntry(100, 'pending');
  await organizer.post(`/contributions/${(await createEntry(100)).paymentIntentId}/refund`);
  expect((await organizer.send('post', `${rafflePath}/draw`)).status).toBe(409);
  const entry = await createEntry(1);
  expect(await drawWinner()).toMatchObject({
    winnerEntryId: entry.id,
    winningNumber: 101,
    winnerName: 'Maya Okafor',
    ticketCount: 1,
    entryCount: 1,
    drawnByName: 'Priya Raman',
  });
  await api.decidePayment(lateEntry.paymentIntentId);
  await server.runDueJobs();
  expect(await processor.listRefunds(lateEntry.paymentIntentId)).toMatchObject([{amount: 50_000}]);
  expect(await lateEntry.buyer.get(rafflePath)).toMatchObject({
    status: 'drawn',
    viewerEntries: [],
    winnerName: null,
    winnerEmail: null,
  });
});

test('the draw excludes the 100 tickets of a deleted account', async () => {
  const {organizer, rafflePath, createEntry, drawWinner} = await createRaffle();
  await (await createEntry(100)).buyer.request('delete', '/me');
  expect((await organizer.get(rafflePath)).ticketCount).toBe(0);
  expect((await organizer.send('post', `${rafflePath}/draw`)).status).toBe(409);
  const entry = await createEntry(1);
  expect(await drawWinner()).toMatchObject({winnerEntryId: entry.id, ticketCount: 1});
});

test('5 draws racing 5 payments pick one winner, and each payment is either in the draw or refunded', async () => {
  const {createEntry, drawWinner} = await createRaffle();
  const entries = await Promise.all(
    Array.from({length: 7}, (_, index) => createEntry(10, index < 2 ? 'succeed' : 'pending')),
  );
  const payments = entries.slice(2).map(entry => api.decidePayment(entry.paymentIntentId));
  await Promise.race(payments);
  const draws = await Promise.all(Array.from({length: 5}, drawWinner));
  await Promise.all(payments);
  expect(new Set(draws.map(({winningNumber}) => winningNumber)).size).toBe(1);
  const receipts = await Promise.all(entries.map(entry => entry.getReceipt()));
  expect(draws[0].ticketCount).toBe(10 * receipts.filter(({refunds}) => refunds.length === 0).length);
  for (const {id, buyer} of entries) {
    const winnerNotices = (await listNotificationTitles(buyer)).filter(
      title => title === 'You won the raffle!',
    );
    expect(winnerNotices).toHaveLength(id === draws[0].winnerEntryId ? 1 : 0);
  }
});

test.each([
  {isDrawn: false, expectedRefunds: [{amountCents: 1000}]},
  {isDrawn: true, expectedRefunds: []},
])(
  'a cancelled event with isDrawn=$isDrawn leaves an entry with the refunds $expectedRefunds',
  async ({isDrawn, expectedRefunds}) => {
    const {event, createEntry, drawWinner} = await createRaffle();
    const entry = await createEntry(2);
    if (isDrawn) {
      await drawWinner();
    }
    await queryDatabase("UPDATE events SET status = 'cancelled' WHERE id = $1", [event.id]);
    await server.runDueJobs();
    expect((await entry.getReceipt()).refunds).toMatchObject(expectedRefunds);
  },
);
