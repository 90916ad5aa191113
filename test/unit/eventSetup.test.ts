import fc from 'fast-check';
import moment from 'moment-timezone';
import {expect, test} from 'vitest';
import {calculateEventCapacity, changePeriodTimezone, suggestNextPeriod} from '../../domain/eventSetup';

function buildPeriod(localStart, timezone = 'America/Chicago') {
  const start = moment.tz(localStart, timezone);
  return {startsAt: start.toISOString(), endsAt: start.add(2, 'hours').toISOString(), timezone};
}

test.each([
  ['the second Tuesday', '2027-01-12 18:00', '2027-02-09 18:00'],
  ['the third Tuesday before a DST change', '2027-02-16 18:00', '2027-03-16 18:00'],
  ['a fifth Friday', '2027-01-29 18:00', '2027-02-26 18:00'],
])('suggestNextPeriod moves %s, %s, to %s', (_description, start, expectedStart) => {
  expect(suggestNextPeriod(buildPeriod(start), 0)).toEqual(buildPeriod(expectedStart));
});

test('suggestNextPeriod returns a future start on the same weekday and local time, for any start and current time', () => {
  const dayArbitrary = fc
    .integer({min: 0, max: 1000})
    .map(dayCount => moment.utc('2026-01-01').add(dayCount, 'days'));
  fc.assert(
    fc.property(dayArbitrary, dayArbitrary, (day, now) => {
      const period = buildPeriod(day.format('YYYY-MM-DD 18:30'));
      const nextStart = moment.tz(suggestNextPeriod(period, now.valueOf()).startsAt, period.timezone);
      expect(nextStart.format('ddd HH:mm')).toBe(day.format('ddd 18:30'));
      expect(nextStart.isAfter(now) && nextStart.isAfter(period.startsAt, 'month')).toBe(true);
    }),
  );
});

test('changePeriodTimezone keeps 09:00 when Berlin becomes Singapore', () => {
  expect(
    changePeriodTimezone(buildPeriod('2027-05-06 09:00', 'Europe/Berlin'), 'Asia/Singapore').startsAt,
  ).toBe('2027-05-06T01:00:00.000Z');
});

test.each([
  [null, [10, null], null],
  [null, [10, 20], 30],
  [25, [10, 20], 25],
  [25, [null], 25],
])(
  'calculateEventCapacity with event capacity %s and tier capacities %j returns %s',
  (capacity, tierCapacities, expected) => {
    const tiers = tierCapacities.map(tierCapacity => ({capacity: tierCapacity, sold: 1}));
    expect(calculateEventCapacity({capacity, sold: tiers.length, tiers})).toBe(expected);
  },
);
