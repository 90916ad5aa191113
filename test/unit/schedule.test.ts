import fc from 'fast-check';
import {expect, test} from 'vitest';
import {findDoubleBookings, findDraftDoubleBookings} from '../../domain/program/doubleBookings';
import {buildGridLayout} from '../../domain/program/gridLayout';
import {getOverlapMs, hasOverlap, sortByStart} from '../../domain/program/intervals';
import {findConflictingSessions, listConflictKeys} from '../../domain/schedule/conflicts';
import {getNextChangeTime, mergeScheduleChanges} from '../../domain/schedule/merge';
import {buildTimeline, findFreeIntervals, rankByTrackAffinity} from '../../domain/schedule/timeline';

const ORIGIN_MS = Date.parse('2027-03-11T14:00:00Z');
const SLOT_MS = 15 * 60_000;
const getInstant = slot => new Date(ORIGIN_MS + slot * SLOT_MS).toISOString();
const buildSession = (id, startSlot, endSlot, fields = {}) => ({
  id,
  startsAt: getInstant(startSlot),
  endsAt: getInstant(endSlot),
  isCancelled: false,
  roomId: null,
  speakerIds: [],
  ...fields,
});

/** The oracle: the quarter hours that an interval covers. */
function listSlots({startsAt, endsAt}) {
  const [startSlot, endSlot] = [startsAt, endsAt].map(instant => (Date.parse(instant) - ORIGIN_MS) / SLOT_MS);
  return Array.from({length: endSlot - startSlot}, (_, index) => startSlot + index);
}

const sessionsArbitrary = fc
  .array(
    fc.tuple(
      fc.nat(24),
      fc.nat(6),
      fc.record({
        isCancelled: fc.constantFrom(false, false, false, true),
        isScheduled: fc.boolean(),
        roomId: fc.constantFrom('hall', 'annex', null),
      }),
    ),
    {minLength: 2, maxLength: 14},
  )
  .map(rows =>
    sortByStart(
      rows.map(([start, length, fields], index) =>
        buildSession(String(index), start, start + length, fields),
      ),
    ),
  );

const changesArbitrary = fc.array(
  fc.record({
    sessionId: fc.constantFrom('a', 'b', 'c'),
    isRemoved: fc.boolean(),
    changedAt: fc.nat(3).map(getInstant),
  }),
);

test('hasOverlap and getOverlapMs agree with the shared slots of any two intervals', () => {
  fc.assert(
    fc.property(sessionsArbitrary, ([left, right]) => {
      const sharedCount = listSlots(left).filter(slot => listSlots(right).includes(slot)).length;
      expect([hasOverlap(left, right), hasOverlap(right, left), getOverlapMs(left, right)]).toEqual([
        sharedCount > 0,
        sharedCount > 0,
        sharedCount * SLOT_MS,
      ]);
    }),
  );
});

test('findConflictingSessions returns nothing for back-to-back or cancelled sessions', () => {
  expect(
    findConflictingSessions(buildSession('a', 0, 4), [
      buildSession('b', 4, 8),
      buildSession('c', 0, 4, {isCancelled: true}),
    ]),
  ).toEqual([]);
});

test('findConflictingSessions omits an accepted conflict until one of its sessions moves', () => {
  const [first, second, movedSecond] = [
    buildSession('a', 0, 4),
    buildSession('b', 3, 6),
    buildSession('b', 1, 4),
  ];
  const acceptedKeys = new Set(listConflictKeys([first, second]));
  expect(findConflictingSessions(first, [second], acceptedKeys)).toEqual([]);
  expect(findConflictingSessions(first, [movedSecond], acceptedKeys)).toEqual([movedSecond]);
});

test('findFreeIntervals returns exactly the unoccupied slots, as maximal intervals, for any schedule', () => {
  const bounds = buildSession('bounds', 3, 22);
  fc.assert(
    fc.property(sessionsArbitrary, sessions => {
      const occupiedSlots = sessions.filter(session => !session.isCancelled).flatMap(listSlots);
      const intervals = findFreeIntervals(bounds, sessions);
      expect(intervals.flatMap(listSlots)).toEqual(
        listSlots(bounds).filter(slot => !occupiedSlots.includes(slot)),
      );
      expect(intervals.some((interval, index) => interval.endsAt === intervals[index + 1]?.startsAt)).toBe(
        false,
      );
    }),
  );
});

test('buildTimeline lists each scheduled session once, flags exactly the conflicts and offers only sessions that fit', () => {
  fc.assert(
    fc.property(sessionsArbitrary, sessions => {
      const scheduled = sessions.filter(session => session.isScheduled);
      const entries = buildTimeline(sessions, scheduled, new Set(), getInstant(-1));
      const sessionEntries = entries.filter(entry => entry.type === 'session');
      expect(sessionEntries.map(entry => entry.session.id).sort()).toEqual(
        scheduled.map(({id}) => id).sort(),
      );
      for (const {session, conflictGroup} of sessionEntries) {
        expect(conflictGroup !== null).toBe(findConflictingSessions(session, scheduled).length > 0);
      }
      const expectedCandidates = sessions.filter(
        session =>
          scheduled.length > 0 &&
          !session.isScheduled &&
          !session.isCancelled &&
          listSlots(session).length > 0 &&
          findConflictingSessions(session, scheduled).length === 0,
      );
      expect(entries.flatMap(entry => entry.candidates ?? [])).toEqual(expectedCandidates);
    }),
  );
});

test('buildTimeline keeps a scheduled session that is running', () => {
  const session = buildSession('a', 0, 4);
  expect(buildTimeline([session], [session], new Set(), getInstant(1))).toMatchObject([{session}]);
});

test('rankByTrackAffinity puts the most scheduled track first', () => {
  const buildTracks = (...trackIds) => trackIds.map(trackId => ({trackId}));
  const ranking = rankByTrackAffinity(
    buildTracks(null, 'field', 'policy'),
    buildTracks('policy', 'policy', 'field', null),
  );
  expect(ranking.map(({session}) => session.trackId)).toEqual(['policy', 'field', null]);
});

test('mergeScheduleChanges gives one result for any order, grouping and repetition of the changes', () => {
  fc.assert(
    fc.property(changesArbitrary, changesArbitrary, (left, right) => {
      const expected = mergeScheduleChanges([...left, ...right]);
      expect(
        mergeScheduleChanges([...mergeScheduleChanges(right).values(), ...left.toReversed(), ...right]),
      ).toEqual(expected);
      expect(
        [...left, ...right].every(change => change.changedAt <= expected.get(change.sessionId).changedAt),
      ).toBe(true);
    }),
  );
});

test('getNextChangeTime returns a time after the previous change when the clock is behind', () => {
  expect(getNextChangeTime({changedAt: getInstant(1)}, ORIGIN_MS)).toBe('2027-03-11T14:15:00.001Z');
});

test('findDoubleBookings returns each overlapping pair in one room once, for any program', () => {
  fc.assert(
    fc.property(sessionsArbitrary, sessions => {
      const expectedCount =
        sessions.flatMap(session =>
          findConflictingSessions(session, sessions).filter(
            other => other.roomId && other.roomId === session.roomId,
          ),
        ).length / 2;
      expect(findDoubleBookings(sessions)).toHaveLength(expectedCount);
    }),
  );
});

test('findDraftDoubleBookings reports a shared speaker and ignores the session being edited', () => {
  const [draft, other] = ['a', 'b'].map(id => buildSession(id, 0, 4, {speakerIds: ['elena']}));
  expect(findDraftDoubleBookings(draft, [draft, other])).toEqual([
    {resourceType: 'speaker', resourceId: 'elena', session: other},
  ]);
});

test('buildGridLayout gives every session a block that covers no other, for any program', () => {
  fc.assert(
    fc.property(sessionsArbitrary, sessions => {
      const {blocks, height} = buildGridLayout(sessions, [{id: 'hall'}, {id: 'annex'}], 'Asia/Kathmandu');
      expect(blocks).toHaveLength(sessions.length);
      for (const block of blocks) {
        const bottom = block.top + block.height - 0.001;
        expect(bottom).toBeLessThan(height);
        expect(
          blocks.filter(
            other => other.laneIndex === block.laneIndex && other.top >= block.top && other.top < bottom,
          ),
        ).toEqual([block]);
      }
    }),
  );
});
