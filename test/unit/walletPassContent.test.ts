import fc from 'fast-check';
import moment from 'moment-timezone';
import {expect, test} from 'vitest';
import {HOUR_MS} from '../../domain/time';
import {calculateContrast, derivePassColors, parseHexColor} from '../../server/modules/wallet/passColors';
import {buildPassDocument, validatePassDocument} from '../../server/modules/wallet/passContent';
import {buildDateRelevance} from '../../server/modules/wallet/passDates';
import {addPassesInOrder} from '../../src/screens/Tickets/wallet/addPasses';

function parseRgbColor(color) {
  const [r, g, b] = color.match(/\d+/g).map(Number);
  return {r, g, b};
}

test('calculateContrast returns 21 for white on black and 4.54 for white on #767676', () => {
  expect(calculateContrast(parseHexColor('#FFFFFF'), parseHexColor('#000000'))).toBeCloseTo(21);
  expect(calculateContrast(parseHexColor('#FFFFFF'), parseHexColor('#767676'))).toBeCloseTo(4.54);
});

test('derivePassColors gives values 7:1 and labels 4.5:1 for any base colour', () => {
  fc.assert(
    fc.property(fc.record({r: fc.nat(255), g: fc.nat(255), b: fc.nat(255)}), baseColor => {
      const {backgroundColor, foregroundColor, labelColor} = derivePassColors(baseColor);
      const background = parseRgbColor(backgroundColor);
      expect(calculateContrast(parseRgbColor(foregroundColor), background)).toBeGreaterThanOrEqual(7);
      expect(calculateContrast(parseRgbColor(labelColor), background)).toBeGreaterThanOrEqual(4.5);
    }),
  );
});

test('buildDateRelevance covers an event of up to 29 days without a gap, one interval per venue day', () => {
  fc.assert(
    fc.property(
      fc.nat(24 * 365),
      fc.integer({min: 1, max: 24 * 29}),
      fc.constantFrom(...moment.tz.names()),
      (startHour, hourCount, timezone) => {
        const startMs = Date.UTC(2027, 0, 1, startHour);
        const endMs = startMs + hourCount * HOUR_MS;
        const {relevantDates} = buildDateRelevance({
          startsAt: new Date(startMs).toISOString(),
          endsAt: new Date(endMs).toISOString(),
          timezone,
        });
        const starts = relevantDates.map(({startDate}) => Date.parse(startDate));
        const ends = relevantDates.map(({endDate}) => Date.parse(endDate));
        const formatVenueDay = instant => moment.tz(instant, timezone).format('YYYY-MM-DD');
        expect([...starts, endMs]).toEqual([startMs - 2 * HOUR_MS, ...ends]);
        expect(ends.map(instant => formatVenueDay(instant - 1))).toEqual(starts.map(formatVenueDay));
      },
    ),
  );
});

const document = buildPassDocument(
  {publicUrl: 'https://events.example.org', secretKey: 'secret'},
  {passTypeIdentifier: 'pass.example', teamIdentifier: 'TEAM'},
  {
    id: 'ticket',
    revision: 0,
    status: 'valid',
    orderId: 'order',
    code: 'K7QM4XPD',
    qrToken: 'token',
    holderName: 'Maya',
    tierName: 'General',
    title: 'Gala',
    kind: 'gala',
    startsAt: '2027-03-07T01:00:00Z',
    endsAt: '2027-03-07T04:00:00Z',
    timezone: 'America/Chicago',
    latitude: null,
    longitude: null,
    organizationName: 'Clearwater Alliance',
  },
  derivePassColors(parseHexColor('#2E1B4E')),
);
const [startField] = document.eventTicket.secondaryFields;
const replaceSecondaryField = changes => ({
  eventTicket: {...document.eventTicket, secondaryFields: [{...startField, ...changes}]},
});

test('buildPassDocument writes 2027-03-06 19:00 America/Chicago with offset -06:00 and ignoresTimeZone', () => {
  expect(startField).toMatchObject({value: '2027-03-06T19:00:00-06:00', ignoresTimeZone: true});
});

test.each([
  ['no description', {description: undefined}, 'description'],
  ['a numeric serial', {serialNumber: 1}, 'at serialNumber'],
  ['an empty logoText', {logoText: ''}, 'logoText'],
  ['a short token', {authenticationToken: 'short'}, 'authenticationToken'],
  ['an offset without a colon', replaceSecondaryField({value: '2027-03-06T19:00:00-0600'}), 'ISO 8601'],
  ['a duplicate field key', replaceSecondaryField({key: 'title'}), 'unique'],
])('validatePassDocument throws for %s', (_description, changes, expectedMessage) => {
  expect(() => validatePassDocument({...document, ...changes})).toThrow(expectedMessage);
});

test.each([
  [['added', 'added'], {result: 'added', completedCount: 2}],
  [['opened', 'opened'], {result: 'opened', completedCount: 2}],
  [['added', 'cancelled', 'added'], {result: 'cancelled', completedCount: 1}],
  [['added', null, 'added'], {result: 'failed', completedCount: 1}],
])('addPassesInOrder with results %j returns %j', async (results, expected) => {
  expect(
    await addPassesInOrder(results, async result => result ?? Promise.reject(new Error('invalid pass'))),
  ).toMatchObject(expected);
});
