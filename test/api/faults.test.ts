import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {expect, test} from 'vitest';
import {startSmtpInbox} from '../../dev/server/smtpInbox';
import {ApiClient} from '../../dev/shared/apiClient';
import {createProductionDeployment} from '../support/productionDeployment';
import {DAY_SECONDS} from '../support/TestApi';
import {waitUntil} from '../support/waitUntil';

const KILLS_PER_NODE = 10;
const SCARCE_CAPACITY = 7;

const {nodes, services} = await createProductionDeployment(2);
const {pool, processor} = services;

/** Repeats a request with one idempotency key, alternating between the nodes, until it gets a definite answer. */
function sendUntilAnswered({token}, path, body) {
  const headers = {'Idempotency-Key': randomUUID()};
  let attemptCount = Math.round(Math.random());
  return waitUntil(async () => {
    const client = new ApiClient(nodes[attemptCount++ % nodes.length].api.serverUrl, token);
    const response = await client.send('post', path, body, headers).catch(() => null);
    return response?.status < 500 && response;
  }, 120_000);
}

/** One buyer's order and payment, then a refund or a check-in, and a bid. Records what the server acknowledged. */
async function runPurchase(scenario, buyer, purchaseIndex, acknowledged) {
  const {organizer, event, tiers, auctionItem} = scenario;
  const bid = await sendUntilAnswered(buyer, '/bids', {
    itemId: auctionItem.id,
    amountCents: 1000 + 100 * purchaseIndex,
  });
  if (bid.status === 200) {
    acknowledged.bids.push(bid.body);
  }
  const {status, body: order} = await sendUntilAnswered(buyer, '/orders', {
    eventId: event.id,
    tierId: tiers[Number(purchaseIndex % 3 === 0)].id,
    qty: 2,
  });
  if (status !== 200) {
    return;
  }
  acknowledged.orderIds.push(order.id);
  const {body: intent} = await sendUntilAnswered(buyer, '/payments/intents', {orderId: order.id});
  if (purchaseIndex % 7 === 0) {
    await sendUntilAnswered(buyer, `/orders/${order.id}/cancel`);
  }
  await processor.applyOutcome(intent.id, 'succeed');
  await processor.sendCallbacks(intent.id, 2);
  const ticket = (await buyer.get('/tickets').catch(() => null))?.items.find(
    ({orderId}) => orderId === order.id,
  );
  if (ticket && purchaseIndex % 5 === 0) {
    await sendUntilAnswered(organizer, `/orders/${order.id}/refund`);
  } else if (ticket) {
    const checkIn = {
      id: randomUUID(),
      ticketId: ticket.id,
      at: new Date().toISOString(),
      deviceId: 'device-1',
    };
    await sendUntilAnswered(organizer, '/checkins/batch', {eventId: event.id, checkIns: [checkIn]});
    acknowledged.checkedInTicketIds.push(ticket.id);
  }
}

/** Returns every inbox that has run. */
async function injectFaults() {
  const inboxes = [services.inbox];
  const dropConnections = () =>
    pool.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()',
    );
  const faultsByRound = {
    1: dropConnections,
    2: () => services.inbox.stop(),
    4: async () => inboxes.push((services.inbox = await startSmtpInbox(services.smtpPort))),
    5: () => (processor.isAvailable = false),
    6: () => (processor.isAvailable = true),
    8: dropConnections,
  };
  await Promise.all(
    nodes.map(async (node, nodeIndex) => {
      for (let round = 0; round < KILLS_PER_NODE; round++) {
        await (nodeIndex === 0 && faultsByRound[round]?.());
        await sleep(600 + 600 * Math.random());
        expect(await node.stop('SIGKILL'), 'the process ran until it was killed').toEqual([null, 'SIGKILL']);
        // A process exits when the other node's `dropConnections` interrupts its migrations.
        await node.startProcess({restartLimit: 1});
      }
    }),
  );
  await dropConnections();
  return inboxes;
}

/** Waits for no row lock, so it cannot deadlock with the servers. */
function updateUnlockedRows(tableName, assignments, condition = 'true') {
  return pool.query(
    `UPDATE ${tableName} SET ${assignments}
     WHERE id IN (SELECT id FROM ${tableName} WHERE ${condition} FOR NO KEY UPDATE SKIP LOCKED)`,
  );
}

/** Skips the minutes for which retries and a dead process's job locks would wait, until no work remains. */
function waitForRecovery() {
  return waitUntil(async () => {
    await sleep(500);
    await updateUnlockedRows(
      'graphile_worker._private_jobs',
      "locked_at = locked_at - interval '20 seconds', run_at = now()",
    );
    await updateUnlockedRows('payments', 'next_reconciliation_at = now()', 'next_reconciliation_at > now()');
    for (const tableName of ['refunds', 'email_deliveries']) {
      await updateUnlockedRows(tableName, 'next_attempt_at = now()', 'next_attempt_at > now()');
    }
    const {rowCount} = await pool.query(
      "SELECT id FROM payments WHERE status <> 'succeeded' UNION SELECT id FROM refunds WHERE status = 'pending' UNION SELECT id FROM email_deliveries",
    );
    return rowCount === 0;
  }, 120_000);
}

test(
  '20 kills, dropped connections and outages of SMTP and the processor lose nothing acknowledged',
  {timeout: 480_000},
  async () => {
    await Promise.all(nodes.map(node => node.startProcess()));
    const {api} = nodes[0];
    const {organizer, event, tier} = await api.createEvent();
    const scenario = {
      organizer,
      event,
      tiers: [
        tier,
        await organizer.post(`/events/${event.id}/tiers`, {
          name: 'Scarce',
          priceCents: 2000,
          capacity: SCARCE_CAPACITY,
        }),
      ],
      auctionItem: await organizer.post(`/events/${event.id}/auction-items`, {
        title: 'Quilt',
        startCents: 1000,
        incrementCents: 100,
        closesAt: await api.getTime(DAY_SECONDS),
      }),
    };
    const buyers = await Promise.all(Array.from({length: 40}, () => api.createUser()));
    const acknowledged = {orderIds: [], bids: [], checkedInTicketIds: []};
    let purchaseCount = 0;
    let isRunning = true;
    const runLoad = async () => {
      // The bound keeps each buyer below the rate limits and each inbox listing complete.
      while (isRunning && purchaseCount < 8 * buyers.length) {
        await runPurchase(scenario, buyers[purchaseCount % buyers.length], purchaseCount++, acknowledged);
        await sleep(350);
      }
    };
    const [inboxes] = await Promise.all([
      injectFaults().finally(() => (isRunning = false)),
      ...Array.from({length: 4}, runLoad),
    ]);
    await waitForRecovery();

    const selectValues = async query =>
      (await pool.query({text: query, rowMode: 'array'})).rows.flat().sort();
    expect(acknowledged.checkedInTicketIds.length).toBeGreaterThan(0);
    expect(await selectValues('SELECT id FROM orders')).toEqual(acknowledged.orderIds.sort());
    expect(await selectValues('SELECT id FROM bids')).toEqual(acknowledged.bids.map(bid => bid.id).sort());
    expect(await selectValues("SELECT id FROM tickets WHERE status = 'checked_in'")).toEqual(
      acknowledged.checkedInTicketIds.sort(),
    );

    const {rows: tickets} = await pool.query(
      "SELECT order_id, tier_id, code FROM tickets WHERE status <> 'void'",
    );
    const {tiers} = await api.get(`/events/${event.id}`);
    expect(tiers.map(({sold}) => sold)).toEqual(
      tiers.map(({id}) => tickets.filter(ticket => ticket.tier_id === id).length),
    );
    expect(tiers[1].sold).toBeLessThanOrEqual(SCARCE_CAPACITY);

    const payments = await processor.listPayments();
    expect(payments).toHaveLength(acknowledged.orderIds.length);
    for (const {payment_id, amount} of payments) {
      const [orderId] = await selectValues(`SELECT purchase_id FROM payments WHERE id = '${payment_id}'`);
      const refundedAmounts = (await processor.listRefunds(payment_id)).map(refund => refund.amount);
      expect([tickets.filter(ticket => ticket.order_id === orderId).length, refundedAmounts]).toBeOneOf([
        [2, []],
        [0, [amount]],
      ]);
    }

    const emails = await Promise.all(
      inboxes.flatMap(inbox => buyers.map(buyer => inbox.listEmails(buyer.user.email))),
    );
    const emailText = emails
      .flat()
      .map(email => email.text.replaceAll('-', ''))
      .join();
    expect(tickets.filter(ticket => !emailText.includes(ticket.code))).toEqual([]);
  },
);
