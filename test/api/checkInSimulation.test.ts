import {AsyncLocalStorage} from 'node:async_hooks';
import {setTimeout as sleep} from 'node:timers/promises';
import fc from 'fast-check';
import {expect, onTestFinished, test} from 'vitest';
import {createLargeEvent} from '../../bench/support/bulkData';
import {HOUR_MS, MINUTE_MS} from '../../domain/time';
import {MAX_RECENT_SCAN_COUNT} from '../../src/sync/checkIn/CheckInStore';
import {startTestServer} from '../support/apiServer';
import {addTeamMember} from '../support/checkInScenario';
import {startScanner} from '../support/SimulatedScanner';
import {suppressWarnings} from '../support/suppressWarnings';

const SIMULATION_SEED = Number(process.env.SIMULATION_SEED ?? 6);
const TICKET_COUNT = 2000;
const STEP_COUNT = 3000;
const STEP_DURATION_MS = 2000;
const CLOCK_SKEWS_MS = [0, 7 * MINUTE_MS, -11 * MINUTE_MS, 5 * HOUR_MS, -30 * HOUR_MS];

let trueTimeMs = Date.now();
const {api, app} = await startTestServer({overrides: {clock: {getCurrentTime: () => new Date(trueTimeMs)}}});

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(CLOCK_SKEWS_MS.length - 1),
  ticketIndex: fc.nat(TICKET_COUNT - 1),
  followUp: fc.oneof(
    {weight: 85, arbitrary: fc.constant('none')},
    {
      weight: 15,
      arbitrary: fc.constantFrom(
        'undo',
        'restart',
        'restartDuringSync',
        'online',
        'online',
        'offline',
        'dropsResponses',
        'dropsResponses',
      ),
    },
  ),
  variation: fc.nat(9),
});

async function listWholeLog({organizer, event}, cursor?) {
  const {items, nextCursor} = await organizer.get(
    `/events/${event.id}/checkins${cursor ? `?cursor=${cursor}` : ''}`,
  );
  return nextCursor ? items.concat(await listWholeLog({organizer, event}, nextCursor)) : items;
}

test(
  '5 devices with lost responses, restarts and skewed clocks lose no scan of 2,000 tickets and agree on the earliest times',
  {timeout: 300_000},
  async () => {
    const scenario = await createLargeEvent({api, db: app.context.pool}, TICKET_COUNT);
    const {event, organizer, tickets} = scenario;
    const staff = await addTeamMember(api, scenario);

    // Code that runs for a device reads that device's skewed clock.
    const clockSkew = new AsyncLocalStorage();
    const getRealTimeMs = Date.now;
    Date.now = () =>
      clockSkew.getStore() === undefined ? getRealTimeMs() : trueTimeMs + clockSkew.getStore();
    onTestFinished(() => (Date.now = getRealTimeMs));
    suppressWarnings();
    const scanners = await Promise.all(
      CLOCK_SKEWS_MS.map(skewMs => clockSkew.run(skewMs, startScanner, {event, staff})),
    );
    const runOnDevice = (deviceIndex, operation) =>
      clockSkew.run(CLOCK_SKEWS_MS[deviceIndex], operation, scanners[deviceIndex]);

    const expectedScans = [];
    const steps = fc.sample(fc.noBias(stepArbitrary), {seed: SIMULATION_SEED, numRuns: STEP_COUNT});
    for (const [stepIndex, {deviceIndex, ticketIndex, followUp, variation}] of steps.entries()) {
      trueTimeMs += STEP_DURATION_MS;
      // Two steps in three scan a new ticket; the third repeats a recent one or picks any.
      const newTicketIndex = Math.floor((2 * stepIndex) / 3);
      const repeatedIndex = variation < 5 ? Math.max(0, newTicketIndex - variation) : ticketIndex;
      const ticket = tickets[stepIndex % 3 > 0 ? newTicketIndex : repeatedIndex];
      await runOnDevice(deviceIndex, async scanner => {
        expect(['admitted', 'duplicate']).toContain((await scanner.scanCode(ticket.qrToken)).kind);
        expectedScans.push({
          deviceIndex,
          ticketId: ticket.id,
          at: new Date(trueTimeMs).toISOString(),
          isUndone: false,
        });
        if (followUp === 'undo') {
          const ownScans = expectedScans
            .filter(scan => scan.deviceIndex === deviceIndex)
            .slice(-MAX_RECENT_SCAN_COUNT);
          const {ticketId} = ownScans.at(-1 - 4 * variation) ?? ownScans[0];
          await scanner.store.undoCheckIn(ticketId);
          ownScans.filter(scan => scan.ticketId === ticketId).forEach(scan => (scan.isUndone = true));
        } else if (followUp === 'restartDuringSync') {
          scanner.networkMode = 'online';
          await Promise.all([scanner.syncCheckIns(), sleep(3 * variation).then(() => scanner.restartApp())]);
        } else if (followUp === 'restart') {
          await scanner.restartApp();
        } else if (followUp !== 'none') {
          scanner.networkMode = followUp;
          await scanner.syncCheckIns();
        }
      });
    }

    scanners.forEach(scanner => (scanner.networkMode = 'online'));
    for (let roundIndex = 0; roundIndex < 2; roundIndex++) {
      await Promise.all(
        scanners.map((_, deviceIndex) => runOnDevice(deviceIndex, scanner => scanner.syncCheckIns())),
      );
    }

    const log = await listWholeLog(scenario);
    expect(log.reverse().map(({ticketId, at, outcome}) => [ticketId, at, outcome === 'undone'])).toEqual(
      expectedScans.map(({ticketId, at, isUndone}) => [ticketId, at, isUndone]),
    );

    const earliestTimes = new Map(
      expectedScans
        .filter(scan => !scan.isUndone)
        .reverse()
        .map(scan => [scan.ticketId, scan.at]),
    );
    const {items} = await organizer.get(`/events/${event.id}/tickets`);
    const expectedTimes = items.map(({id}) => earliestTimes.get(id) ?? null);
    expect(new Set(log.map(({ticketId}) => ticketId)).size).toBe(TICKET_COUNT);
    expect(items.map(({checkedInAt}) => checkedInAt)).toEqual(expectedTimes);
    for (const scanner of scanners) {
      await scanner.restartApp();
      expect(items.map(({id}) => scanner.store.getTicket(id).checkedInAt)).toEqual(expectedTimes);
      expect(scanner.store.getState()).toMatchObject({
        queueSize: 0,
        ticketCount: TICKET_COUNT,
        checkedInCount: earliestTimes.size,
      });
    }
  },
);
