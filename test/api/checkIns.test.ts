import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {hashStaffPin} from '../../domain/staffPin';
import {startTestServer} from '../support/apiServer';
import {addTeamMember, buildCheckIn, buildUndo, createCheckInScenario} from '../support/checkInScenario';

const {api, app, queryDatabase} = await startTestServer();

test('POST /checkins/batch keeps the earliest scan that is not undone for any upload order and concurrency', async () => {
  const {
    tickets: [ticket],
    uploadItems,
    getTicket,
  } = await createCheckInScenario(api);
  const scanArbitrary = fc.record({
    ageSeconds: fc.integer({min: 1, max: 900}),
    isUndone: fc.boolean(),
    scanRank: fc.nat(),
    undoRank: fc.nat(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(scanArbitrary, {minLength: 1, maxLength: 5}),
      fc.boolean(),
      async (inputs, isConcurrent) => {
        const scans = inputs.map(input => ({...input, checkIn: buildCheckIn(ticket, input.ageSeconds)}));
        const uploads = scans
          .flatMap(({checkIn, isUndone, scanRank, undoRank}) => [
            {rank: scanRank, items: [[checkIn]]},
            {rank: undoRank, items: isUndone ? [[], [buildUndo(checkIn)]] : [[checkIn]]},
          ])
          .sort((left, right) => left.rank - right.rank);
        for (const group of isConcurrent ? [uploads] : uploads.map(upload => [upload])) {
          await Promise.all(group.map(({items}) => uploadItems(...items)));
        }
        const [checkedInAt = null] = scans
          .filter(scan => !scan.isUndone)
          .map(scan => scan.checkIn.at)
          .sort();
        expect(await getTicket(ticket)).toMatchObject({
          status: checkedInAt ? 'checked_in' : 'valid',
          checkedInAt,
        });
        await uploadItems(
          [],
          scans.map(scan => buildUndo(scan.checkIn)),
        );
      },
    ),
    {numRuns: 25},
  );
});

test('POST /checkins/batch logs the later scan as a duplicate when it arrives first, and nothing for a replay', async () => {
  const {
    tickets: [ticket],
    uploadItems,
    listLog,
  } = await createCheckInScenario(api);
  const [earlier, later] = [buildCheckIn(ticket, 120), buildCheckIn(ticket, 60)];
  expect(await uploadItems([later])).toMatchObject([{result: 'accepted', checkedInAt: later.at}]);
  expect(await uploadItems([later])).toMatchObject([{result: 'accepted'}]);
  expect(await listLog('duplicates')).toEqual([]);
  expect(await uploadItems([later, earlier])).toMatchObject([
    {id: later.id, result: 'duplicate', checkedInAt: earlier.at},
    {id: earlier.id, result: 'accepted', checkedInAt: earlier.at},
  ]);
  expect(await listLog('duplicates')).toMatchObject([
    {id: later.id, holderName: 'Jonas Lindqvist', staffName: 'Tomás Rivera', checkedInAt: earlier.at},
  ]);
});

test('POST /checkins/batch logs an admission for a void ticket, leaves it void and applies the rest', async () => {
  const {
    tickets: [voidTicket],
    buyTickets,
    organizer,
    uploadItems,
    listLog,
    getTicket,
  } = await createCheckInScenario(api);
  const [validTicket] = await buyTickets(['Ana de la Cruz']);
  await organizer.post(`/orders/${voidTicket.orderId}/cancel`);
  expect(await uploadItems([buildCheckIn(voidTicket), buildCheckIn(validTicket)])).toMatchObject([
    {result: 'rejected', reason: 'void', checkedInAt: null},
    {result: 'accepted'},
  ]);
  expect((await getTicket(voidTicket)).status).toBe('void');
  expect(await listLog('conflicts')).toMatchObject([{ticketId: voidTicket.id, outcome: 'void'}]);
});

test('POST /checkins/batch logs a scan of an older revision without using up the ticket', async () => {
  const {
    tickets: [ticket],
    uploadItems,
  } = await createCheckInScenario(api);
  await queryDatabase('UPDATE tickets SET revision = 1 WHERE id = $1', [ticket.id]);
  expect(await uploadItems([buildCheckIn(ticket, 60, {revision: 0})])).toMatchObject([
    {result: 'rejected', reason: 'transferred', checkedInAt: null},
  ]);
  expect(await uploadItems([buildCheckIn(ticket, 30, {revision: 1})])).toMatchObject([{result: 'accepted'}]);
});

test('POST /checkins/batch rejects malformed, unknown and foreign items one by one', async () => {
  const {
    tickets: [ticket],
    uploadItems,
  } = await createCheckInScenario(api);
  const other = await createCheckInScenario(api);
  const otherScan = buildCheckIn(other.tickets[0]);
  await other.uploadItems([otherScan]);
  const results = await uploadItems(
    [
      {at: 'yesterday'},
      {deviceId: 'a\0b'},
      {id: otherScan.id},
      {ticketId: randomUUID()},
      {ticketId: otherScan.ticketId},
      {deviceId: 'door \ud83d'},
      {},
    ].map(fields => buildCheckIn(ticket, 600, fields)),
    [buildUndo(otherScan)],
  );
  expect(results.map(({result, reason}) => reason ?? result)).toEqual([
    'invalid',
    'invalid',
    'invalid',
    'unknown_ticket',
    'unknown_ticket',
    'invalid',
    'accepted',
    'unknown_ticket',
  ]);
  expect((await other.getTicket(other.tickets[0])).checkedInAt).toBe(otherScan.at);
});

test('POST /checkins/batch clamps a time in the future to the server’s time', async () => {
  const {
    tickets: [ticket],
    uploadItems,
  } = await createCheckInScenario(api);
  const startTime = await api.getTime();
  const [{checkedInAt}] = await uploadItems([buildCheckIn(ticket, -3600)]);
  expect(startTime <= checkedInAt && checkedInAt <= (await api.getTime())).toBe(true);
});

test('POST /checkins/batch answers 422 with the limit for 1,001 items', async () => {
  const {
    tickets: [ticket],
    staff,
    event,
  } = await createCheckInScenario(api);
  const {status, body} = await staff.send('post', '/checkins/batch', {
    eventId: event.id,
    checkIns: Array.from({length: 1001}, () => buildCheckIn(ticket)),
  });
  expect([status, body.error.message]).toEqual([422, 'Send at most 1,000 check-ins at a time.']);
});

test('GET /events/:id/tickets returns a transaction that commits after a later one, and no token or address', async () => {
  const {
    tickets: [lateTicket, earlyTicket],
    staff,
    event,
    uploadItems,
  } = await createCheckInScenario(api, ['Ana de la Cruz', 'Łukasz Żak']);
  const listChanges = (cursor = '') => staff.get(`/events/${event.id}/tickets?cursor=${cursor}`);
  const wholeList = await listChanges();
  expect(wholeList.items).toHaveLength(2);
  expect(JSON.stringify(wholeList)).not.toMatch(/qrToken|@/);

  const client = await app.context.pool.connect();
  await client.query('BEGIN');
  await client.query("UPDATE tickets SET status = 'void' WHERE id = $1", [lateTicket.id]);
  await uploadItems([buildCheckIn(earlyTicket)]);
  const firstDelta = await listChanges(wholeList.cursor);
  await client.query('COMMIT');
  client.release();
  const secondDelta = await listChanges(firstDelta.cursor);

  expect(firstDelta.items).toMatchObject([{id: earlyTicket.id, status: 'checked_in'}]);
  expect(secondDelta.items).toMatchObject([{id: lateTicket.id, status: 'void'}]);
  expect((await listChanges(secondDelta.cursor)).items).toEqual([]);
  expect((await listChanges('999999999999:999999999999:')).items).toHaveLength(2);
  expect((await staff.send('get', `/events/${event.id}/tickets?cursor=abc`)).status).toBe(422);
});

test('GET /events/:id/checkins pages through 150 scans with equal times without a gap or repeat', async () => {
  const {
    tickets: [ticket],
    organizer,
    event,
    uploadItems,
  } = await createCheckInScenario(api);
  const {at} = buildCheckIn(ticket);
  const checkIns = Array.from({length: 150}, () => buildCheckIn(ticket, 0, {at}));
  await uploadItems(checkIns);
  const firstPage = await organizer.get(`/events/${event.id}/checkins`);
  const lastPage = await organizer.get(`/events/${event.id}/checkins?cursor=${firstPage.nextCursor}`);
  expect([...firstPage.items, ...lastPage.items].map(({id}) => id).sort()).toEqual(
    checkIns.map(({id}) => id).sort(),
  );
  expect(lastPage.nextCursor).toBeUndefined();
});

test('PUT /orgs/:id/members/:userId/staff-pin lets an admin reset staff, but not an owner or an outsider', async () => {
  const scenario = await createCheckInScenario(api);
  const {organization, organizer, staff, buyer} = scenario;
  const admin = await addTeamMember(api, scenario, 'admin');
  const pinHash = await hashStaffPin('2468', randomUUID());
  const resetPin = async (caller, member) =>
    (await caller.send('put', `/orgs/${organization.id}/members/${member.user.id}/staff-pin`, {pinHash}))
      .status;
  expect(
    await Promise.all([
      resetPin(admin, staff),
      resetPin(admin, organizer),
      resetPin(admin, buyer),
      resetPin(staff, admin),
    ]),
  ).toEqual([204, 403, 404, 404]);
  expect(await queryDatabase('SELECT user_id FROM memberships WHERE staff_pin_hash = $1', [pinHash])).toEqual(
    [{user_id: staff.user.id}],
  );
});

test('GET /events/:id/tickets lists 3,000 new tickets once each across its pages, as a delta and in the whole list', async () => {
  const {
    staff,
    event,
    tickets: [ticket],
  } = await createCheckInScenario(api);
  const path = `/events/${event.id}/tickets`;
  const listSortedIds = items => items.map(({id}) => id).sort();
  const {cursor} = await staff.get(path);
  const newTickets = await queryDatabase(
    `INSERT INTO tickets (id, order_id, position, event_id, tier_id, holder_name, code, qr_token, created_at)
     SELECT gen_random_uuid(), order_id, ordinal, event_id, tier_id, holder_name, md5(ordinal::text), qr_token, created_at
     FROM tickets, generate_series(1, 3000) AS ordinal WHERE id = $1 RETURNING id`,
    [ticket.id],
  );
  expect(listSortedIds((await staff.get(`${path}?cursor=${cursor}`)).items)).toEqual(
    listSortedIds(newTickets),
  );
  expect(listSortedIds((await staff.get(path)).items)).toEqual(listSortedIds([ticket, ...newTickets]));
});
