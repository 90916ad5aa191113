import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {listChangeMessages, WalletDevice} from '../../dev/shared/walletDevice';
import {executeStatement} from '../../server/db/query';
import {buildRegistrationCleanup} from '../../server/modules/wallet/registrationQueries';
import {startTestServer} from '../support/apiServer';
import {createPassScenarios} from '../support/passScenarios';
import {DAY_SECONDS} from '../support/TestApi';

const server = await startTestServer();
const {api, app, wallet, queryDatabase} = server;
const {issuePass, installPass, downloadPass, readPass} = createPassScenarios(server);

test('a device follows register, event moved, signal, fetch, 304, refund, voided, unregister', async () => {
  const {document, organizer, event, order} = await issuePass({
    startsAt: '2097-03-07T01:00:00Z',
    endsAt: '2097-03-07T04:00:00Z',
  });
  const device = new WalletDevice(randomUUID());
  const countSignals = () => wallet.notifier.countSignals(device.pushToken);
  expect((await device.registerPass(document)).status).toBe(201);
  expect((await device.registerPass(document)).status).toBe(200);
  const initialList = (await device.listChangedPasses(document)).body;
  expect(initialList.serialNumbers).toEqual([document.serialNumber]);
  expect((await device.listChangedPasses(document, initialList.lastUpdated)).status).toBe(204);
  const initial = await device.fetchPass(document);

  await organizer.request('patch', `/events/${event.id}`, {startsAt: '2097-03-07T02:00:00Z'});
  await expect.poll(countSignals).toBe(1);
  const movedList = (await device.listChangedPasses(document, initialList.lastUpdated)).body;
  expect(movedList.serialNumbers).toEqual([document.serialNumber]);
  const moved = await device.fetchPass(document, initial.headers.get('Last-Modified'));
  const movedDocument = readPass(moved.body).document;
  expect(listChangeMessages(document, movedDocument)).toEqual([
    expect.stringMatching(/^The event now starts Mar 6, 2097, 8:00\sPM$/),
  ]);
  expect((await device.fetchPass(document, moved.headers.get('Last-Modified'))).status).toBe(304);
  expect((await device.listChangedPasses(document, movedList.lastUpdated)).status).toBe(204);

  await organizer.post(`/orders/${order.id}/refund`, {});
  await expect.poll(countSignals).toBe(2);
  const voidedDocument = readPass(
    (await device.fetchPass(document, moved.headers.get('Last-Modified'))).body,
  ).document;
  expect(voidedDocument).toMatchObject({voided: true, serialNumber: document.serialNumber});
  expect([voidedDocument.barcodes, voidedDocument.relevantDates]).toEqual([undefined, undefined]);
  expect(listChangeMessages(movedDocument, voidedDocument)).toEqual([
    'This ticket was cancelled or refunded.',
  ]);

  expect((await device.unregisterPass(document)).status).toBe(200);
  expect((await device.listChangedPasses(document)).status).toBe(204);
});

/** Returns the function that commits the change. */
async function startVenueChange(event) {
  const client = await app.context.pool.connect();
  await client.query('BEGIN');
  await client.query("UPDATE events SET venue = 'Town Hall' WHERE id = $1", [event.id]);
  return () => client.query('COMMIT').then(() => client.release());
}

describe('pass change detection', () => {
  const TABLE_NAMES = {
    event: 'events',
    ticket: 'tickets',
    tier: 'ticket_tiers',
    organization: 'organizations',
  };

  test.each([
    ['event', "venue = 'Town Hall'", ['New venue: Town Hall']],
    ['event', "address = '2 Main St'", ['New address: 2 Main St']],
    ['event', "title = '100% Gala'", ['The event is now called 100% Gala']],
    ['event', "status = 'cancelled'", ['This event was cancelled.']],
    ['ticket', "holder_name = 'Zoë Brennan'", ['The name on your ticket is now Zoë Brennan']],
    ['ticket', "status = 'checked_in', checked_in_at = now()", []],
    ['tier', "name = 'Patron'", []],
    ['organization', "name = 'Clearwater Trust'", []],
  ])(
    'an update of the %s with %s sends 1 signal and announces %j',
    async (entityName, assignments, expectedMessages) => {
      const scenario = await installPass();
      await queryDatabase(`UPDATE ${TABLE_NAMES[entityName]} SET ${assignments} WHERE id = $1`, [
        scenario[entityName].id,
      ]);
      expect(await scenario.countSignals()).toBe(1);
      const updated = await scenario.fetchDocument();
      expect(updated).not.toEqual(scenario.document);
      expect(listChangeMessages(scenario.document, updated)).toEqual(expectedMessages);
    },
  );

  test('another order, a new description and an unchanged title send no signal', async () => {
    const {organizer, event, orderInput, countSignals} = await installPass();
    await api.buyTickets(await api.createUser(), orderInput);
    await organizer.request('patch', `/events/${event.id}`, {
      title: event.title,
      description: 'Bring boots.',
    });
    expect(await countSignals()).toBe(0);
  });

  test('a change between download and registration sends a signal', async () => {
    const {organizer, event, document} = await issuePass();
    await organizer.request('patch', `/events/${event.id}`, {venue: 'Town Hall'});
    const device = new WalletDevice(randomUUID());
    await device.registerPass(document);
    await server.runDueJobs();
    expect(wallet.notifier.countSignals(device.pushToken)).toBe(1);
  });

  test('a change that commits during registration sends a signal', async () => {
    const {event, document} = await issuePass();
    const device = new WalletDevice(randomUUID());
    const commitChange = await startVenueChange(event);
    const registration = device.registerPass(document);
    await expect.poll(async () => (await device.listChangedPasses(document)).status).toBe(200);
    await commitChange();
    await registration;
    await server.runDueJobs();
    expect(wallet.notifier.countSignals(device.pushToken)).toBe(1);
  });

  test('a change that commits after a listing is in the next listing', async () => {
    const {device, document, event} = await installPass();
    const commitChange = await startVenueChange(event);
    const {lastUpdated} = (await device.listChangedPasses(document)).body;
    await commitChange();
    expect((await device.listChangedPasses(document, lastUpdated)).body.serialNumbers).toEqual([
      document.serialNumber,
    ]);
  });
});

describe('update signals', () => {
  test('a device with 2 changed passes gets 1 signal, at its newest push token', async () => {
    const {device, buyer, tickets, organizer, event, countSignals} = await installPass({qty: 2});
    const renewedDevice = new WalletDevice(device.deviceIdentifier, randomUUID());
    await renewedDevice.registerPass((await downloadPass(buyer, tickets[1])).document);
    await organizer.request('patch', `/events/${event.id}`, {venue: 'Town Hall'});
    expect([await countSignals(), wallet.notifier.countSignals(renewedDevice.pushToken)]).toEqual([0, 1]);
  });

  test('a failed signal is retried after 1 minute, and not again after it succeeds', async () => {
    const {device, organizer, event, countSignals} = await installPass();
    wallet.notifier.failureModes.set(device.pushToken, 'unavailable');
    await organizer.request('patch', `/events/${event.id}`, {venue: 'Town Hall'});
    expect(await countSignals()).toBe(1);
    wallet.notifier.failureModes.clear();
    await api.advanceClock(60);
    expect(await countSignals()).toBe(2);
    await api.advanceClock(3600);
    expect(await countSignals()).toBe(2);
  });

  test('an unregistered push token removes the device', async () => {
    const {device, document, organizer, event} = await installPass();
    wallet.notifier.failureModes.set(device.pushToken, 'unregistered');
    await organizer.request('patch', `/events/${event.id}`, {venue: 'Town Hall'});
    await server.runDueJobs();
    expect((await device.listChangedPasses(document)).status).toBe(204);
  });

  test('buildRegistrationCleanup keeps a registration 89 days after the event and deletes it after 91', async () => {
    const {device, document} = await installPass();
    const statuses = [];
    for (const dayCount of [89, 91]) {
      await executeStatement(
        app.context.db,
        buildRegistrationCleanup(new Date(await api.getTime((30 + dayCount) * DAY_SECONDS))),
      );
      statuses.push((await device.listChangedPasses(document)).status);
    }
    expect(statuses).toEqual([200, 204]);
  });
});

describe('web service input', () => {
  test('another pass’s token, an unknown serial and another pass type each get 401', async () => {
    const {device, document} = await installPass();
    const {authenticationToken} = (await issuePass()).document;
    for (const changes of [
      {authenticationToken},
      {serialNumber: 'unknown'},
      {passTypeIdentifier: 'pass.other'},
    ]) {
      const altered = {...document, ...changes};
      const responses = await Promise.all([
        device.registerPass(altered),
        device.fetchPass(altered),
        device.unregisterPass(altered),
      ]);
      expect(responses.map(response => response.status)).toEqual([401, 401, 401]);
    }
  });

  test('an unreadable tag and a tag ahead of the database list every pass', async () => {
    const {device, document} = await installPass();
    for (const tag of ['yesterday', '99999999999:99999999999:']) {
      expect((await device.listChangedPasses(document, tag)).body.serialNumbers).toEqual([
        document.serialNumber,
      ]);
    }
  });

  test('a push token with a slash and a 4,000-character device identifier get 422', async () => {
    const {document} = await issuePass();
    for (const device of [new WalletDevice('device', 'a/b'), new WalletDevice('d'.repeat(4000), 'token')]) {
      expect((await device.registerPass(document)).status).toBe(422);
    }
  });

  test('POST /wallet/v1/log answers 200 to a list of messages', async () => {
    expect((await api.send('post', '/wallet/v1/log', {logs: ['Web service error']})).status).toBe(200);
  });
});
