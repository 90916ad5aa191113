import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {hashStaffPin} from '../../domain/staffPin';
import {DAY_MS} from '../../domain/time';
import {enterKiosk, exitKiosk, setStaffPin} from '../../src/store/kioskThunks';
import {eraseStaleTicketCaches, flushCheckInQueues} from '../../src/sync/checkIn/checkInThunks';
import {startTestServer} from '../support/apiServer';
import {buildCheckIn, createCheckInScenario} from '../support/checkInScenario';
import {startScanner} from '../support/SimulatedScanner';
import {waitUntil} from '../support/waitUntil';
import {suppressWarnings} from '../support/suppressWarnings';

const {api, queryDatabase} = await startTestServer();

beforeEach(suppressWarnings);
afterEach(() => vi.restoreAllMocks());

async function startScenario(holderNames?) {
  const scenario = await createCheckInScenario(api, holderNames);
  return {...scenario, ticket: scenario.tickets[0], scanner: await startScanner(scenario)};
}

function hasStoredText(scanner, text) {
  return [...scanner.storedValues.values()].some(value => value.includes(text));
}

function corruptRecord(scanner, keyPattern) {
  scanner.storedValues.set(
    [...scanner.storedValues.keys()].find(key => keyPattern.test(key)),
    '1:1:{"id":',
  );
}

test('scanCode admits a cached ticket and one sold after the sync, offline and after a restart', async () => {
  const {scanner, ticket, buyTickets} = await startScenario();
  const [laterTicket] = await buyTickets(['Ana de la Cruz']);
  scanner.networkMode = 'offline';
  await scanner.restartApp();
  expect(await scanner.scanCode('hello')).toEqual({kind: 'not_a_ticket'});
  expect(await scanner.scanCode(ticket.qrToken)).toMatchObject({
    kind: 'admitted',
    ticket: {holderName: 'Jonas Lindqvist'},
  });
  expect((await scanner.scanCode(laterTicket.qrToken)).kind).toBe('admitted');
  await scanner.restartApp();
  expect((await scanner.scanCode(laterTicket.qrToken)).kind).toBe('duplicate');
  expect(scanner.store.getState()).toMatchObject({ticketCount: 2, checkedInCount: 2, queueSize: 3});

  scanner.networkMode = 'online';
  await scanner.appStore.dispatch(flushCheckInQueues());
  expect(scanner.store.getTicket(laterTicket.id)).toMatchObject({
    holderName: 'Ana de la Cruz',
    status: 'checked_in',
  });
  expect(scanner.store.getState()).toMatchObject({ticketCount: 2, checkedInCount: 2, queueSize: 0});
});

test('scanCode admits only the first of two simultaneous scans of a ticket', async () => {
  const {scanner, ticket} = await startScenario();
  expect(
    await Promise.all([scanner.scanCode(ticket.qrToken), scanner.scanCode(ticket.qrToken)]),
  ).toMatchObject([{kind: 'admitted'}, {kind: 'duplicate'}]);
});

test.each([false, true])(
  'scanCode admits again after an undo, with a count of 1 (scan uploaded first: %s)',
  async isUploaded => {
    const {scanner, ticket, listLog} = await startScenario();
    await scanner.scanCode(ticket.qrToken);
    await scanner.scanCode(ticket.qrToken);
    await (isUploaded && scanner.syncCheckIns());
    await scanner.restartApp();
    await scanner.store.undoCheckIn(ticket.id);
    expect(scanner.store.getState().checkedInCount).toBe(0);
    expect((await scanner.scanCode(ticket.qrToken)).kind).toBe('admitted');
    await scanner.syncCheckIns();
    expect(scanner.store.getState().checkedInCount).toBe(1);
    expect((await listLog()).map(({outcome}) => outcome)).toEqual(['accepted', 'undone', 'undone']);
  },
);

test.each(['full', 'truncatesWrites'])(
  'scanCode returns unsaved and counts nobody when the storage mode is %s',
  async storageMode => {
    const {scanner, ticket} = await startScenario();
    scanner.storageMode = storageMode;
    expect((await scanner.scanCode(ticket.qrToken)).kind).toBe('unsaved');
    expect(scanner.store.getState()).toMatchObject({checkedInCount: 0, queueSize: 0, recentScans: []});
    scanner.storageMode = 'working';
    expect((await scanner.scanCode(ticket.qrToken)).kind).toBe('admitted');
  },
);

test('syncCheckIns offers no ticket list while the queue cannot be read', async () => {
  const {scanner, ticket} = await startScenario();
  await scanner.scanCode(ticket.qrToken);
  scanner.storageMode = 'unreadable';
  await expect(scanner.restartApp()).rejects.toThrow('storageMode=unreadable');
  await scanner.syncCheckIns();
  expect(scanner.store.getState()).toMatchObject({header: null, syncError: expect.any(Error)});
  scanner.storageMode = 'working';
  await scanner.syncCheckIns();
  expect(scanner.store.getState()).toMatchObject({ticketCount: 1, checkedInCount: 1, queueSize: 0});
});

test('syncCheckIns reports a corrupt queue item and uploads the others', async () => {
  const {scanner, tickets, listLog} = await startScenario(['Ana de la Cruz', 'Łukasz Żak']);
  await Promise.all(tickets.map(({qrToken}) => scanner.scanCode(qrToken)));
  corruptRecord(scanner, /pendingCheckIn/);
  await scanner.restartApp();
  await scanner.syncCheckIns();
  expect(scanner.store.getState()).toMatchObject({unreadableItemCount: 1, queueSize: 0, checkedInCount: 1});
  expect(await listLog()).toMatchObject([{holderName: 'Łukasz Żak'}]);
});

test.each(['unwritten', 'corrupt'])(
  'syncCheckIns misses no ticket after a restart when an earlier delta is %s',
  async fault => {
    const {scanner, buyTickets} = await startScenario();
    await buyTickets(['Ana de la Cruz']);
    scanner.storageMode = fault === 'unwritten' ? 'full' : 'working';
    await scanner.syncCheckIns();
    scanner.storageMode = 'working';
    await buyTickets(['Łukasz Żak']);
    await scanner.syncCheckIns();
    if (fault === 'corrupt') {
      corruptRecord(scanner, /ticketCacheSegment.*\/1$/);
    }
    await scanner.restartApp();
    await scanner.syncCheckIns();
    expect(scanner.store.getState().ticketCount).toBe(3);
  },
);

test('syncCheckIns stores another device’s scan without rewriting unchanged tickets', async () => {
  const {scanner, ticket, uploadItems} = await startScenario(Array(10).fill('Ana de la Cruz'));
  const checkIn = buildCheckIn(ticket);
  await uploadItems([checkIn]);
  const initialLength = scanner.writtenLength;
  await scanner.syncCheckIns();
  expect(scanner.writtenLength - initialLength).toBeLessThan(initialLength / 2);
  await scanner.restartApp();
  expect(await scanner.scanCode(ticket.qrToken)).toMatchObject({
    kind: 'duplicate',
    ticket: {checkedInAt: checkIn.at},
  });
});

test('the queue outlives a 401 that erases the list, and is uploaded at the next sign-in', async () => {
  const {scanner, ticket, staff, getTicket} = await startScenario();
  await scanner.scanCode(ticket.qrToken);
  await queryDatabase('DELETE FROM auth_sessions WHERE user_id = $1', [staff.user.id]);
  await scanner.syncCheckIns();
  expect(scanner.appStore.getState().auth.authSession).toBeNull();
  await waitUntil(() => !hasStoredText(scanner, 'Lindqvist'));
  await scanner.restartApp();
  await scanner.signIn(await api.signIn(staff.user));
  await scanner.appStore.dispatch(flushCheckInQueues());
  expect((await getTicket(ticket)).status).toBe('checked_in');
});

test.each(['scanner', 'background', 'expiry'])(
  'the stored list is erased after access ends (found by: %s)',
  async trigger => {
    const {scanner, staff, event} = await startScenario();
    await scanner.appStore.dispatch(eraseStaleTicketCaches());
    expect(hasStoredText(scanner, 'Lindqvist')).toBe(true);
    if (trigger === 'expiry') {
      vi.spyOn(Date, 'now').mockReturnValue(Date.parse(event.endsAt) + 7.1 * DAY_MS);
    } else {
      await queryDatabase('DELETE FROM memberships WHERE user_id = $1', [staff.user.id]);
    }
    await (trigger === 'scanner'
      ? scanner.syncCheckIns()
      : scanner.appStore.dispatch(eraseStaleTicketCaches()));
    expect(hasStoredText(scanner, 'Lindqvist')).toBe(false);
  },
);

test('exitKiosk works offline, delays after three wrong PINs across a restart, and accepts an admin’s reset', async () => {
  const {scanner, event, staff, organizer} = await startScenario();
  const dispatch = thunk => scanner.appStore.dispatch(thunk);
  scanner.networkMode = 'offline';
  await dispatch(setStaffPin(event.orgId, '135790'));
  await dispatch(enterKiosk(event));
  expect(await dispatch(exitKiosk('135790'))).toBe(true);

  vi.spyOn(Date, 'now').mockReturnValue(Date.now());
  await dispatch(enterKiosk(event));
  for (const pin of ['0000', '1111', '2222', '135790']) {
    await scanner.restartApp();
    expect(await dispatch(exitKiosk(pin))).toBe(false);
  }

  scanner.networkMode = 'online';
  await scanner.syncCheckIns();
  const {staffPinHash} = await staff.get(`/events/${event.id}/tickets`);
  expect([...scanner.keychainValues.values()].join()).toContain(staffPinHash);
  expect(await dispatch(exitKiosk('135790'))).toBe(false);
  await organizer.request('put', `/orgs/${event.orgId}/members/${staff.user.id}/staff-pin`, {
    pinHash: await hashStaffPin('2468', event.id),
  });
  await scanner.syncCheckIns();
  expect([await dispatch(exitKiosk('135790')), await dispatch(exitKiosk('2468'))]).toEqual([false, true]);
});

test('restoreKioskState signs out when the keychain entry is unreadable', async () => {
  const {scanner} = await startScenario();
  scanner.keychainValues.set('org.turnout.kiosk', '{"tokenHash":');
  await scanner.restartApp();
  expect(scanner.appStore.getState().auth.authSession).toBeNull();
});
