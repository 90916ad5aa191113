import fc from 'fast-check';
import {expect, test} from 'vitest';
import {parseLinkPath} from '../../domain/appLinks';
import {parseEventCode} from '../../domain/codes';
import {encodeTicketToken, parseTicketToken} from '../../domain/ticketToken';
import {formatEventDays, formatEventHours, formatShortEventDays} from '../../domain/time';

test('parseTicketToken returns the claims of any encoded token, which has 119 characters', () => {
  fc.assert(
    fc.property(
      fc.record({keyId: fc.stringMatching(/^[0-9a-f]{12}$/), ticketId: fc.uuid(), revision: fc.nat(65535)}),
      fc.uint8Array({minLength: 64, maxLength: 64}),
      (claims, signature) => {
        const token = encodeTicketToken(claims, () => signature);
        expect(token).toHaveLength(119);
        expect(parseTicketToken(token)).toMatchObject({...claims, signature});
      },
    ),
  );
});

test('parseTicketToken returns null, or claims that encode to the same text, for arbitrary input', () => {
  const inputs = fc.oneof(
    fc.string({unit: 'binary', maxLength: 200}),
    fc.stringMatching(/^[\w=+/-]{117,121}$/),
    fc.stringMatching(/^A[Q-Z][\w-]{117}$/),
  );
  fc.assert(
    fc.property(inputs, text => {
      const parsed = parseTicketToken(text);
      expect(parsed && encodeTicketToken(parsed, () => parsed.signature)).toBeOneOf([null, text]);
    }),
    {numRuns: 3000},
  );
});

test.each([
  [' li gh-ts ', 'LIGHTS'],
  ['HTTPS://EVENTS.EXAMPLE.ORG/E/lights?from=mail', 'LIGHTS'],
  ['Spring Gala, Sat, Apr 24 https://events.example.org/e/K7QM4X.', 'K7QM4X'],
  ['turnout://e/lights', 'LIGHTS'],
  ['https://example.org/about', null],
])('parseEventCode reads %j as %s', (text, expectedCode) => {
  expect(parseEventCode(text)).toBe(expectedCode);
});

test.each([
  'turnout://orders/a-1',
  'https://events.example.org/orders/a-1',
  'https://events.example.org/open?path=orders%2Fa-1',
])('parseLinkPath reads %s as orders/a-1', url => {
  expect(parseLinkPath(url)).toBe('orders/a-1');
});

test.each([
  [
    '2027-03-11T14:30Z',
    '2027-03-13T23:00Z',
    ['Thu, Mar 11 – Sat, Mar 13', 'Mar 11 – 13', 'Starts 8:30 AM CST'],
  ],
  ['2027-04-24T23:00Z', '2027-04-25T06:00Z', ['Sat, Apr 24', 'Sat, Apr 24', '6:00 PM – 1:00 AM CDT']],
  [
    '2028-03-31T14:00Z',
    '2028-04-02T20:00Z',
    ['Fri, Mar 31 – Sun, Apr 2, 2028', 'Mar 31 – Apr 2, 2028', 'Starts 9:00 AM CDT'],
  ],
])('event time formats show %s to %s in America/Chicago as %j', (startsAt, endsAt, expectedTexts) => {
  const period = {startsAt, endsAt, timezone: 'America/Chicago'};
  const currentTime = '2027-01-07T12:00Z';
  expect([
    formatEventDays(period, currentTime),
    formatShortEventDays(period, currentTime),
    formatEventHours(period),
  ]).toEqual(expectedTexts);
});
