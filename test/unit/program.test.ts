import fc from 'fast-check';
import {expect, test} from 'vitest';
import {listEventDays, suggestSessionStart} from '../../domain/program/eventDays';
import {buildProgramIndex, findInitialDay} from '../../domain/program/programIndex';
import {filterSessions} from '../../domain/program/search';
import {captureSlot, describeUnseenChange} from '../../domain/schedule/changeMarkers';
import {buildReminders} from '../../domain/schedule/reminders';
import {
  calculateGeometry,
  clampViewport,
  convertToPlanPoint,
  zoomViewport,
} from '../../src/components/program/mapViewport';
import {buildSessionListRows, findCurrentRowIndex} from '../../src/screens/Program/sessionListRows';
import {buildRoomAgenda} from '../../src/screens/VenueMap/roomAgenda';

/** Each row is a title, a start in UTC, a length in minutes and further fields. */
function buildIndex(timezone, rows, eventFields = {}) {
  return buildProgramIndex({
    event: {id: 'event', timezone, ...eventFields},
    rooms: [
      {id: 'hall', name: 'Main Hall'},
      {id: 'annex', name: 'Annex'},
    ],
    tracks: [],
    speakers: [{id: 'lukasz', name: 'Łukasz Díaz'}],
    sessions: rows.map(([title, start, minutes = 60, fields = {}]) => ({
      id: title,
      title,
      description: '',
      roomId: 'hall',
      speakerIds: [],
      isCancelled: false,
      startsAt: new Date(`${start}Z`).toISOString(),
      endsAt: new Date(Date.parse(`${start}Z`) + minutes * 60_000).toISOString(),
      ...fields,
    })),
  });
}

test('buildProgramIndex shows 2024-04-06T07:00Z in Europe/Vienna as 9:00 AM', () => {
  const {sessions} = buildIndex('Europe/Vienna', [
    ['Winter', '2024-03-18T07:00'],
    ['Summer', '2024-04-06T07:00'],
  ]);
  expect(sessions.map(session => session.startText)).toEqual(['8:00 AM', '9:00 AM']);
});

test('buildProgramIndex shows 01:00Z in Asia/Singapore as 9:00 AM', () => {
  expect(buildIndex('Asia/Singapore', [['Talk', '2027-03-11T01:00']]).sessions[0].startText).toBe('9:00 AM');
});

test('buildProgramIndex names the zone of an hour that occurs twice', () => {
  const {sessions} = buildIndex('America/Chicago', [['Hackathon', '2027-11-07T06:30']]);
  expect(sessions[0]).toMatchObject({startText: '1:30 AM CDT', endText: '1:30 AM CST', dayKey: '2027-11-06'});
});

test('buildProgramIndex lists Saturday 01:00 last under Friday, and Saturday 04:00 under Saturday', () => {
  const {days} = buildIndex('UTC', [
    ['Late', '2027-03-12T23:30'],
    ['Night', '2027-03-13T01:00'],
    ['Dawn', '2027-03-13T04:00'],
  ]);
  expect(days.map(day => [day.weekdayText, ...day.sessions.map(session => session.title)])).toEqual([
    ['Fri', 'Late', 'Night'],
    ['Sat', 'Dawn'],
  ]);
});

const twoDayIndex = buildIndex('UTC', [
  ['Exhibition', '2027-03-11T08:00', 600, {roomId: 'annex'}],
  ['Keynote', '2027-03-11T09:00', 60, {speakerIds: ['lukasz']}],
  ['Permits', '2027-03-11T15:20', 40, {description: 'Au café'}],
  ['Dams', '2027-03-11T16:00'],
  ['Closing', '2027-03-12T09:00'],
]);

test.each([
  ['2027-03-01T12:00', '2027-03-11'],
  ['2027-03-11T12:00', '2027-03-11'],
  ['2027-03-11T20:00', '2027-03-12'],
  ['2027-03-12T20:00', '2027-03-12'],
])('findInitialDay at %s returns %s', (now, expected) => {
  expect(findInitialDay(twoDayIndex, `${now}:00.000Z`).key).toBe(expected);
});

test.each([
  ['07:00', 'Exhibition'],
  ['12:00', 'Permits'],
  ['15:30', 'Permits'],
  ['16:00', 'Dams'],
])('findCurrentRowIndex at %s returns the heading of %s', (time, expected) => {
  const rows = buildSessionListRows(twoDayIndex.days[0].sessions);
  expect(rows[findCurrentRowIndex(rows, `2027-03-11T${time}:00.000Z`)]).toMatchObject({
    type: 'heading',
    session: {title: expected},
  });
});

test.each([
  ['DIAZ lukasz', 'Keynote'],
  ['cafe', 'Permits'],
  ['CLÓS', 'Closing'],
  ['“closing”', 'Closing'],
])('filterSessions with the query %s returns %s', (query, expected) => {
  expect(filterSessions(twoDayIndex.sessions, {query}).map(session => session.title)).toEqual([expected]);
});

test('filterSessions ranks a title’s whole word, then its prefix, then a description’s word, and a match inside a word last', () => {
  const {sessions} = buildIndex('UTC', [
    ['Building trust', '2027-03-11T09:00'],
    ['Safe drivers', '2027-03-11T10:00', 60, {description: 'Written in Rust'}],
    ['Frustrated by (Rust) macros', '2027-03-11T11:00'],
    ['Dams', '2027-03-11T12:00'],
    ['Rustaceans meet', '2027-03-11T08:00'],
  ]);
  expect(filterSessions(sessions, {query: 'rust'}).map(({title}) => title)).toEqual([
    'Frustrated by (Rust) macros',
    'Rustaceans meet',
    'Safe drivers',
    'Building trust',
  ]);
});

test('buildRoomAgenda lists the running and next sessions before those that have ended', () => {
  const {summary, entries} = buildRoomAgenda(twoDayIndex, 'hall', '2027-03-11T15:30:00.000Z');
  expect([summary, ...entries.map(({status, session}) => `${status} ${session.title}`)]).toEqual([
    '3 sessions today',
    'Now Permits',
    'Next Dams',
    'Ended Keynote',
  ]);
});

test('buildReminders returns 14:50 for a session at 15:00, and none when it, its event or reminders are cancelled', () => {
  const listTimes = (fields, eventFields, leadMinutes) =>
    buildReminders(
      buildIndex(
        'UTC',
        [
          ['Talk', '2027-03-11T15:00', 60, fields],
          ['Other', '2027-03-11T17:00'],
        ],
        eventFields,
      ),
      new Set(['Talk']),
      leadMinutes,
    ).map(({fireAtMs}) => new Date(fireAtMs).toISOString());
  expect(listTimes({}, {}, 10)).toEqual(['2027-03-11T14:50:00.000Z']);
  expect([
    ...listTimes({isCancelled: true}, {}, 10),
    ...listTimes({}, {status: 'cancelled'}, 10),
    ...listTimes({}, {}, null),
  ]).toEqual([]);
});

test.each([
  [['2027-03-11T14:00', 60, {title: 'Renamed'}], null],
  [['2027-03-11T15:00'], 'Moved from 2:00 PM'],
  [['2027-03-12T14:00', 60, {roomId: 'annex'}], 'Moved from Thu, Mar 11, 2:00 PM, Main Hall'],
  [['2027-03-11T14:00', 60, {roomId: 'annex'}], 'Moved from Main Hall'],
  [['2027-03-11T14:00', 90], 'End moved from 3:00 PM'],
  [['2027-03-11T14:00', 60, {isCancelled: true}], 'Cancelled'],
])('describeUnseenChange of a 14:00 session changed to %j returns %s', (row, expected) => {
  const seenSlot = captureSlot(buildIndex('UTC', [['Talk', '2027-03-11T14:00']]).sessions[0]);
  expect(describeUnseenChange(seenSlot, buildIndex('UTC', [['Talk', ...row]]).sessions[0], 'UTC')).toBe(
    expected,
  );
});

test('clampViewport at zoom 1 shows the whole plan, centered and undistorted, for any aspect ratios', () => {
  const sizeArbitrary = fc.record({
    width: fc.integer({min: 100, max: 2400}),
    height: fc.integer({min: 100, max: 2400}),
  });
  fc.assert(
    fc.property(sizeArbitrary, sizeArbitrary, (container, image) => {
      const geometry = calculateGeometry(container, image);
      const viewport = clampViewport(geometry, {x: -999, y: 999, zoom: 1});
      expect(Math.min(viewport.x, viewport.y)).toBeGreaterThan(0);
      expect(geometry.plan.width / geometry.plan.height).toBeCloseTo(image.width / image.height);
      expect(
        convertToPlanPoint(geometry, viewport, {x: container.width / 2, y: container.height / 2}),
      ).toEqual({x: expect.closeTo(0.5), y: expect.closeTo(0.5)});
    }),
  );
});

test('zoomViewport keeps the part of the plan at the focal point there', () => {
  const geometry = calculateGeometry({width: 400, height: 400}, {width: 1000, height: 900});
  const viewport = clampViewport(geometry, {x: 0, y: 0, zoom: 1});
  const focalPoint = {x: 120, y: 260};
  const {x, y} = convertToPlanPoint(geometry, viewport, focalPoint);
  expect(convertToPlanPoint(geometry, zoomViewport(geometry, viewport, focalPoint, 3), focalPoint)).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});

test('listEventDays adds the days without sessions, and suggestSessionStart keeps the clock time across a DST change', () => {
  const index = buildIndex('America/Chicago', [['Opening', '2027-03-13T15:00']], {
    startsAt: '2027-03-13T15:00:00.000Z',
    endsAt: '2027-03-16T05:00:00.000Z',
  });
  expect(listEventDays(index).map(({key}) => suggestSessionStart(index, key))).toEqual([
    '2027-03-13T16:00:00.000Z',
    '2027-03-14T14:00:00.000Z',
    '2027-03-15T14:00:00.000Z',
  ]);
});
