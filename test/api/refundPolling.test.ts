import {expect, test, vi} from 'vitest';
import {startTestServer} from '../support/apiServer';
import {DAY_SECONDS, HOUR_SECONDS} from '../support/TestApi';
import {waitUntil} from '../support/waitUntil';

const {api, app, clock, processor, queryDatabase, runDueJobs} = await startTestServer();

async function buyTicket() {
  const buyer = await api.createUser();
  const {order, intent} = await api.buyTickets(buyer, (await api.createEvent()).orderInput);
  return {
    intent,
    reverseWithoutCallback: kind =>
      api.post(`/dev/payments/${intent.id}/reversals`, {kind, amount: 2000, callbackCount: 0}),
    getState: async () => ({
      ticketStatus: (await buyer.get('/tickets')).items[0].status,
      refundedAmounts: (await buyer.get(`/orders/${order.id}`)).refunds.map(refund => refund.amountCents),
    }),
  };
}

/** Advances the clock, and returns when no payment is due. */
async function advanceSeconds(seconds) {
  await clock.advanceSeconds(seconds);
  await waitUntil(async () => {
    await runDueJobs();
    const dueRows = await queryDatabase('SELECT FROM payments WHERE next_reconciliation_at <= $1', [
      clock.getCurrentTime(),
    ]);
    return dueRows.length === 0;
  });
}

test.each(['refund', 'dispute'])(
  'a %s without a callback is recorded once, a day after the payment, and voids the ticket',
  async kind => {
    const {reverseWithoutCallback, getState} = await buyTicket();
    await reverseWithoutCallback(kind);
    await advanceSeconds(23 * HOUR_SECONDS);
    expect(await getState()).toEqual({ticketStatus: 'valid', refundedAmounts: []});
    for (const seconds of [HOUR_SECONDS, DAY_SECONDS]) {
      await advanceSeconds(seconds);
      expect(await getState()).toEqual({ticketStatus: 'void', refundedAmounts: [2000]});
    }
  },
);

test('pollRefunds with the processor unavailable retries after an hour', async () => {
  const {reverseWithoutCallback, getState} = await buyTicket();
  await reverseWithoutCallback('refund');
  processor.isAvailable = false;
  await advanceSeconds(DAY_SECONDS);
  processor.isAvailable = true;
  expect((await getState()).ticketStatus).toBe('valid');
  await advanceSeconds(HOUR_SECONDS);
  expect((await getState()).ticketStatus).toBe('void');
});

test('a succeeded payment is polled at doubling ages from 1 to 256 days, and not after', async () => {
  const {intent} = await buyTicket();
  const findPayment = vi.spyOn(app.context.paymentProcessor, 'findPayment');
  const polledDays = [];
  let previousDay = 0;
  for (const day of [1, 2, 3, 4, 127, 128, 255, 256, 1000]) {
    findPayment.mockClear();
    await advanceSeconds((day - previousDay) * DAY_SECONDS);
    previousDay = day;
    if (findPayment.mock.calls.flat().includes(intent.id)) {
      polledDays.push(day);
    }
  }
  // The overdue polls from day 8 on are coalesced into one on day 127.
  expect(polledDays).toEqual([1, 2, 4, 127, 128, 256]);
});
