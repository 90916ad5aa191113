import fc from 'fast-check';
import {expect, test} from 'vitest';
import {splitTextLinks} from '../../domain/textLinks';

test.each([
  ['See https://example.org/map?floor=2.', ['https://example.org/map?floor=2']],
  ['(www.example.org), or help@example.org!', ['https://www.example.org', 'mailto:help@example.org']],
  ['Room 2.14 at 9 a.m. for $5.50', []],
  ['file:///agenda.pdf', []],
])('splitTextLinks(%j) links to %j', (text, expectedUrls) => {
  expect(splitTextLinks(text).flatMap(({url}) => url ?? [])).toEqual(expectedUrls);
});

test('splitTextLinks returns spans that concatenate to any input', () => {
  fc.assert(
    fc.property(
      fc.array(fc.oneof(fc.string({unit: 'grapheme'}), fc.webUrl(), fc.constantFrom('\r\n', '\n', ' '))),
      parts => {
        expect(
          splitTextLinks(parts.join(''))
            .map(({text}) => text)
            .join(''),
        ).toBe(parts.join(''));
      },
    ),
  );
});
