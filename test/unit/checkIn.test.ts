import {randomUUID} from 'node:crypto';
import {ed25519} from '@noble/curves/ed25519.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {resolveLocalTicket} from '../../domain/checkIn/pendingItems';
import {decideScan} from '../../domain/checkIn/scanDecision';
import {searchKioskTickets, searchTickets} from '../../domain/checkIn/ticketSearch';
import {calculatePinDelayMs, hashStaffPin, staffPinSchema} from '../../domain/staffPin';
import {encodeTicketToken} from '../../domain/ticketToken';
import {CODE_ABSENCE_MS, RepeatedCodeFilter} from '../../src/components/scanner/RepeatedCodeFilter';
import {completeScanResult, formatScanTime} from '../../src/screens/CheckIn/describeScan';

const SECRET_KEY = new Uint8Array(32).fill(7);
const VERIFICATION_KEY = {keyId: '0102030405ab', publicKey: bytesToHex(ed25519.getPublicKey(SECRET_KEY))};
const TICKET = {
  id: randomUUID(),
  code: 'K7M2Q9XA',
  holderName: 'Jonas Lindqvist',
  buyerName: null,
  revision: 1,
  status: 'valid',
  checkedInAt: null,
};
const CHECKED_IN = {status: 'checked_in', checkedInAt: '2027-03-12T00:12:00.000Z'};

function signToken(claims = {}, secretKey = SECRET_KEY) {
  return encodeTicketToken(
    {keyId: VERIFICATION_KEY.keyId, ticketId: TICKET.id, revision: 1, ...claims},
    payload => ed25519.sign(payload, secretKey),
  );
}

function decideWithTicket(text, ticketFields = {}) {
  const ticket = {...TICKET, ...ticketFields};
  return decideScan(text, VERIFICATION_KEY, {
    getTicket: (id, revision) => resolveLocalTicket(id, id === ticket.id ? ticket : undefined, [], revision),
    findTicketByCode: code => (code === ticket.code ? ticket : undefined),
  });
}

test.each([
  ['admitted', 'a valid ticket', signToken(), {}],
  ['admitted', 'a signed ticket that is not cached', signToken({ticketId: randomUUID()}), {}],
  ['admitted', 'a revision above the cached one', signToken({revision: 2}), {}],
  ['duplicate', 'a checked-in ticket', signToken(), CHECKED_IN],
  ['void', 'a void ticket', signToken(), {status: 'void'}],
  ['transferred', 'a revision below the cached one', signToken({revision: 0}), {}],
  ['other_event', 'another key ID', signToken({keyId: 'ffffffffffff'}), {}],
  ['not_a_ticket', 'a signature by another key', signToken({}, new Uint8Array(32)), {}],
  ['not_a_ticket', 'a URL', 'https://example.org', {}],
  ['badge', 'the code of a valid ticket', TICKET.code, {}],
  ['void', 'the code of a void ticket', TICKET.code, {status: 'void'}],
])('decideScan returns %s for %s', (expectedKind, _description, text, ticketFields) => {
  expect(decideWithTicket(text, ticketFields).kind).toBe(expectedKind);
});

test('decideScan refuses a token with any one bit flipped', () => {
  const token = signToken();
  fc.assert(
    fc.property(fc.nat(89 * 8 - 1), bitIndex => {
      const bytes = Buffer.from(token, 'base64url');
      bytes[bitIndex >> 3] ^= 1 << (bitIndex & 7);
      expect(['not_a_ticket', 'other_event']).toContain(decideWithTicket(bytes.toString('base64url')).kind);
    }),
  );
});

test('decideScan omits the previous holder’s name for a revision above the cached one', () => {
  expect(decideWithTicket(signToken({revision: 2})).ticket.holderName).toBeUndefined();
});

test('completeScanResult adds the synced name to an admission, or turns it red when the ticket is void', () => {
  const result = {kind: 'admitted', ticket: resolveLocalTicket(TICKET.id, undefined, [], 1)};
  expect(completeScanResult(result, TICKET)).toEqual({kind: 'admitted', ticket: TICKET});
  expect(completeScanResult(result, {...TICKET, status: 'void'}).kind).toBe('void');
});

test('formatScanTime uses the event’s zone, and adds the day for a scan on another day', () => {
  const formatAt = currentTime =>
    formatScanTime(CHECKED_IN.checkedInAt, 'America/Chicago', Date.parse(currentTime));
  expect([formatAt('2027-03-12T05:00Z'), formatAt('2027-03-12T15:00Z')]).toEqual([
    '6:12 PM',
    '6:12 PM on Thu, Mar 11',
  ]);
});

test('RepeatedCodeFilter accepts each of two codes once in 30 frames, and again after an absence', () => {
  const filter = new RepeatedCodeFilter();
  const acceptedCodes = Array.from({length: 30}, (_, frameIndex) =>
    ['a', 'b'].filter(code => filter.acceptCode(code, frameIndex * 500)),
  );
  expect(acceptedCodes.flat()).toEqual(['a', 'b']);
  expect(filter.acceptCode('a', 29 * 500 + CODE_ABSENCE_MS)).toBe(true);
});

const SEARCH_ENTRIES = [
  {},
  ...[
    'Camila Díaz',
    'Łukasz Żak',
    'Diana Cruzado',
    'Ana de la Cruz',
    'Christopher Li',
    'Patrick O’Connell',
    '王小明',
  ].map(holderName => ({holderName, code: '22222222'})),
  ...[1, 2, 3, 4].map(index => ({
    holderName: `Guest ${index}`,
    buyerName: 'Walter Kowalski',
    code: '33333333',
  })),
  {holderName: 'Noah Feldman', status: 'void', code: '44444444'},
].map(fields => ({ticket: {...TICKET, ...fields}}));

test.each([
  ['diaz', ['Camila Díaz']],
  ['DÍ', ['Camila Díaz', 'Diana Cruzado']],
  ['lukasz', ['Łukasz Żak']],
  ['cruz ana', ['Ana de la Cruz', 'Diana Cruzado']],
  ['ana de la cruz', ['Ana de la Cruz']],
  ["o'connell", ['Patrick O’Connell']],
  ['小明', ['王小明']],
  ['kowalski', ['Guest 1', 'Guest 2', 'Guest 3', 'Guest 4']],
  ['k7m2-q9xa', ['Jonas Lindqvist']],
  [' ', []],
])('searchTickets for "%s" returns %j', (query, expectedNames) => {
  expect(searchTickets(SEARCH_ENTRIES, query).tickets.map(({holderName}) => holderName)).toEqual(
    expectedNames,
  );
});

test.each([
  ['lindqvist jonas', ['Jonas Lindqvist']],
  ['jonas lindq', ['Jonas Lindqvist']],
  ['ana cruz', ['Ana de la Cruz']],
  ['lukasz zak', ['Łukasz Żak']],
  ['patrick o connell', ['Patrick O’Connell']],
  ['王 小明', ['王小明']],
  ...[
    '',
    'j',
    'jonas',
    'lindqvist',
    'j l',
    'jonas jonas',
    'christopher',
    'K7M2Q9XA',
    'walter kowalski',
    'noah feldman',
  ].map(query => [query, []]),
])('searchKioskTickets for "%s" returns %j', (query, expectedNames) => {
  expect(searchKioskTickets(SEARCH_ENTRIES, query).map(({holderName}) => holderName)).toEqual(expectedNames);
});

test('staffPinSchema accepts only 4 to 6 digits', () => {
  expect(
    ['123', '0123', '123456', '1234567', '12a4'].filter(pin => staffPinSchema.safeParse(pin).success),
  ).toEqual(['0123', '123456']);
});

test('hashStaffPin returns different digests for one PIN with different salts', async () => {
  const [first, second] = await Promise.all([
    hashStaffPin('2468', randomUUID()),
    hashStaffPin('2468', randomUUID()),
  ]);
  expect(first.slice(-64)).not.toBe(second.slice(-64));
});

test('calculatePinDelayMs doubles from the third failure up to 15 minutes', () => {
  expect([2, 3, 4, 5, 5000].map(calculatePinDelayMs)).toEqual([0, 15_000, 30_000, 60_000, 900_000]);
});
