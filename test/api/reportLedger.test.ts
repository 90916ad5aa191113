import {parse} from 'csv-parse/sync';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {sumBy} from '../../domain/collections';
import {startTestServer} from '../support/apiServer';
import {createRunningEvent} from '../support/reportScenario';

const {api, processor, queryDatabase, waitForJobs} = await startTestServer();

const saleArbitrary = fc.record({
  kind: fc.constantFrom('order', 'order', 'donation', 'cash'),
  qty: fc.integer({min: 1, max: 3}),
  hasPromoCode: fc.boolean(),
  outcome: fc.constantFrom('succeed', 'succeed', 'succeed', 'succeed', 'decline', 'pending'),
  callbackCount: fc.integer({min: 1, max: 2}),
  reversal: fc.constantFrom('ticket', 'order', 'refund', 'dispute', 'none'),
});

async function applySale(
  {organizer, event, eventPath, orderInput},
  {kind, qty, hasPromoCode, outcome, callbackCount, reversal},
) {
  if (kind === 'cash') {
    await organizer.post(`${eventPath}/registrations`, {
      ...orderInput,
      qty,
      buyerName: 'Beth Sorensen',
      paymentMethod: 'cash',
    });
    return;
  }
  const buyer = await api.createUser();
  const {order, intent} =
    kind === 'order'
      ? await api.startCheckout(buyer, {...orderInput, qty, promoCode: hasPromoCode ? 'SAVE' : undefined})
      : {
          order: null,
          intent: {
            id: (await buyer.post('/donations', {eventId: event.id, amountCents: 1234 * qty}))
              .paymentIntentId,
          },
        };
  await api.decidePayment(intent.id, outcome, {callbackCount});
  if (outcome !== 'succeed' || reversal === 'none') {
    return;
  }
  if (reversal === 'refund' || reversal === 'dispute') {
    const {amount} = await processor.getPayment(intent.id);
    await api.post(`/dev/payments/${intent.id}/reversals`, {kind: reversal, amount: Math.ceil(amount / qty)});
  } else if (order) {
    const ticketIds = reversal === 'ticket' ? [(await buyer.get('/tickets')).items[0].id] : undefined;
    await organizer.post(`/orders/${order.id}/refund`, {ticketIds});
  }
}

/** The signed amounts that the processor has moved or is moving for an account, by its reference. */
async function getProcessorAmounts(payoutAccountId) {
  const amounts = {};
  for (const {payment_id, profile_id, status, amount} of await processor.listPayments()) {
    if (profile_id === payoutAccountId && status === 'succeeded') {
      const {refunds, disputes} = await processor.buildPaymentResponse(payment_id);
      amounts[payment_id] = amount;
      refunds
        .filter(refund => refund.status !== 'failed')
        .forEach(refund => (amounts[refund.refund_id] = -refund.amount));
      disputes.forEach(dispute => (amounts[dispute.dispute_id] = -dispute.amount));
    }
  }
  return amounts;
}

async function listCsvRows({organizer, eventPath}) {
  return parse(Buffer.from(await organizer.get(`${eventPath}/transactions.csv`)), {bom: true, columns: true});
}

test.each(['succeeded', 'pending', 'failed'])(
  'report totals and CSV rows equal the processor’s records after any sales and %s refunds',
  async refundStatus => {
    await api.post('/dev/payments/behavior', {refundStatus});
    const getRowCents = row => Math.round(row['Amount before fees'] * 100);
    await fc.assert(
      fc.asyncProperty(
        fc.integer({min: 500, max: 20_000}),
        fc.array(saleArbitrary, {minLength: 5, maxLength: 9}),
        async (priceCents, sales) => {
          const scenario = await createRunningEvent(api, {tier: {priceCents}});
          const {organizer, organization, eventPath} = scenario;
          await organizer.post(`${eventPath}/promo-codes`, {code: 'SAVE', percentOff: 33});
          await Promise.all(sales.map(sale => applySale(scenario, sale)));
          await waitForJobs();
          const processorAmounts = await getProcessorAmounts(
            (await organizer.get(`/orgs/${organization.id}`)).payoutAccountId,
          );
          const cashCents = sumBy(sales, ({kind, qty}) => (kind === 'cash' ? qty * priceCents : 0));
          const grossCents =
            cashCents + sumBy(Object.values(processorAmounts), amount => Math.max(amount, 0));
          const refundedCents = sumBy(Object.values(processorAmounts), amount => Math.max(-amount, 0));
          const netCents = grossCents - refundedCents;
          const {revenue} = await scenario.getReport();
          const rows = await listCsvRows(scenario);
          expect(revenue).toMatchObject({grossCents, refundedCents, netCents});
          expect(
            [revenue.bySource, revenue.byMethod].map(groups => sumBy(groups, group => group.netCents)),
          ).toEqual([netCents, netCents]);
          expect(sumBy(rows, getRowCents)).toBe(netCents);
          expect(
            Object.fromEntries(
              rows
                .filter(row => row.Method === 'Card' && row.Status !== 'Failed')
                .map(row => [row['Processor reference'], getRowCents(row)]),
            ),
          ).toEqual(processorAmounts);
        },
      ),
      {numRuns: 5},
    );
  },
);

test('a failed refund is reported as owed and not deducted, and a payer’s name stays text in the CSV', async () => {
  await api.post('/dev/payments/behavior', {refundStatus: 'failed'});
  const scenario = await createRunningEvent(api, {tier: {priceCents: 2000}});
  const {order} = await scenario.addAttendee('=1+1');
  await scenario.organizer.post(`/orders/${order.id}/refund`, {});
  await waitForJobs();
  expect((await scenario.getReport()).revenue).toMatchObject({
    netCents: 2000,
    refundedCents: 0,
    failedRefundCents: 2000,
  });
  expect((await scenario.organizer.get(`${scenario.eventPath}/statistics`)).ticketSales.netCents).toBe(2000);
  expect((await listCsvRows(scenario))[1]).toMatchObject({
    Type: 'Refund',
    Status: 'Failed',
    Name: "'=1+1",
    'Amount before fees': '0',
    'Still owed': '20',
  });
});

test('the transactions CSV lists 2,500 payments once each, oldest first, across its batches', async () => {
  const scenario = await createRunningEvent(api);
  await queryDatabase(
    `INSERT INTO payments (org_id, event_id, payer_name, purpose, purchase_id, description, method, amount_cents,
       currency, status, is_fulfilled, succeeded_at, created_at, receipt_number)
     SELECT $1, $2, 'Payer ' || ordinal, 'donation', gen_random_uuid(), 'Donation', 'cash', 100, 'USD', 'succeeded', true,
       now() + ordinal * interval '1 second', now(), ordinal
     FROM generate_series(1, 2500) AS ordinal ORDER BY ordinal DESC`,
    [scenario.event.orgId, scenario.event.id],
  );
  const rows = await listCsvRows(scenario);
  expect(rows.map(row => row.Name)).toEqual(Array.from({length: 2500}, (_, index) => `Payer ${index + 1}`));
  expect(JSON.stringify(rows)).not.toContain('\ufeff');
});
