import fc from 'fast-check';
import smpp from 'smpp';
import {expect, test} from 'vitest';
import {formatSmsText, parseSmsCommand, splitSmsSegments} from '../../domain/sms';

test.each([
  ['a', 160, 'gsm', 1],
  ['a', 161, 'gsm', 2],
  ['a', 307, 'gsm', 3],
  ['€', 80, 'gsm', 1],
  ['€', 81, 'gsm', 2],
  ['€', 153, 'gsm', 3],
  ['ż', 70, 'ucs2', 1],
  ['ż', 71, 'ucs2', 2],
  ['🎉', 35, 'ucs2', 1],
  ['🎉', 67, 'ucs2', 3],
])('splitSmsSegments encodes %s × %i as %s in %i segments', (character, count, encoding, segmentCount) => {
  expect(splitSmsSegments(character.repeat(count))).toMatchObject({
    encoding,
    segments: {length: segmentCount},
  });
});

test('splitSmsSegments chooses GSM for exactly the characters that the SMPP codec supports', () => {
  const characters = Array.from({length: 0x2100}, (_, code) => String.fromCharCode(code)).filter(
    character => character !== '\x1b',
  );
  expect(characters.filter(character => splitSmsSegments(character).encoding === 'gsm')).toEqual(
    characters.filter(smpp.encodings.ASCII.match),
  );
});

test('splitSmsSegments returns, for any text, segments that fit a message and decode to that text', () => {
  const units = [fc.constantFrom(...'a @€[]\\~é\n'), 'grapheme'];
  fc.assert(
    fc.property(fc.oneof(...units.map(unit => fc.string({unit, maxLength: 400, size: 'max'}))), text => {
      const {encoding, segments} = splitSmsSegments(text);
      const codec = smpp.encodings[encoding === 'gsm' ? 'ASCII' : 'UCS2'];
      const buffers = segments.map(segment => codec.encode(segment));
      const maxBitCount = 8 * (segments.length > 1 ? 134 : 140);
      expect(
        Math.max(...buffers.map(({length}) => length * (encoding === 'gsm' ? 7 : 8))),
      ).toBeLessThanOrEqual(maxBitCount);
      expect(buffers.map(buffer => codec.decode(buffer).toWellFormed()).join('')).toBe(text);
    }),
  );
});

test('formatSmsText replaces typographic punctuation only when that yields GSM text', () => {
  expect(formatSmsText('PTA', 'We’re open — come in…')).toBe(
    "PTA: We're open - come in...\nReply STOP to opt out",
  );
  expect(formatSmsText('PTA', 'We’re in Łódź')).toContain('We’re in Łódź');
});

test.each([
  ...[
    'STOP',
    ' stop. ',
    'Quit',
    'END',
    'revoke',
    'Opt-out',
    'CANCEL',
    'unsubscribe',
    'Please stop texting me',
    'Don’t text me',
  ].map(text => [text, 'opt_out']),
  ['Start', 'opt_in'],
  ['When does it end?', null],
  ['When does it start?', null],
  ['Thanks!', null],
])('parseSmsCommand(%j) returns %s', (text, expectedCommand) => {
  expect(parseSmsCommand(text)).toBe(expectedCommand);
});
