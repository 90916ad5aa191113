import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {sumBy} from '../../domain/collections';
import {formatPercent} from '../../domain/reports/charts';
import {DAY_MINUTES, groupArrivals, groupSamples} from '../../domain/reports/timeSeries';
import {MINUTE_MS} from '../../domain/time';
import {appendText} from '../../server/templates/pdf/blocks';
import {renderPdf} from '../../server/templates/pdf/document';
import {splitTextRuns} from '../../server/templates/pdf/textRuns';
import {readPdf} from '../support/readPdf';

describe('time series', () => {
  test('groupSamples puts the 25 hours of a day on which daylight saving ends into one bucket', () => {
    const samples = ['2027-11-07T04:45Z', '2027-11-07T05:00Z', '2027-11-08T05:45Z', '2027-11-08T06:00Z'].map(
      time => ({timeMs: Date.parse(time), count: 1}),
    );
    expect(groupSamples(samples, DAY_MINUTES, 'America/Chicago').map(({count}) => count)).toEqual([1, 2, 1]);
  });

  test('groupArrivals keeps every arrival, in at most 30 ascending buckets, for any times and zone', () => {
    const gapsArbitrary = fc
      .constantFrom(2, 12, 5000)
      .chain(max => fc.array(fc.integer({min: 1, max}), {maxLength: 30}));
    fc.assert(
      fc.property(
        gapsArbitrary,
        fc.constantFrom('America/Chicago', 'Asia/Kathmandu', 'Australia/Lord_Howe'),
        (gaps, timezone) => {
          let timeMs = Date.parse('2027-03-14T06:00Z');
          const {buckets, hasGaps, intervalMinutes} = groupArrivals(
            gaps.map(gap => ({timeMs: (timeMs += gap * 5 * MINUTE_MS), count: 2})),
            timezone,
          );
          const stepMinutes = buckets
            .slice(1)
            .map(
              ({startsAt}, index) => (Date.parse(startsAt) - Date.parse(buckets[index].startsAt)) / MINUTE_MS,
            );
          expect(sumBy(buckets, ({count}) => count)).toBe(2 * gaps.length);
          expect(buckets.length).toBeLessThanOrEqual(30);
          expect(stepMinutes.every(minutes => (hasGaps ? minutes > 0 : minutes === intervalMinutes))).toBe(
            true,
          );
        },
      ),
    );
  });
});

test.each([
  [null, '–'],
  [0, '0%'],
  [0.001, '1%'],
  [0.7, '70%'],
  [0.999, '99%'],
  [1, '100%'],
])('formatPercent returns %s as %s', (fraction, expectedText) => {
  expect(formatPercent(fraction)).toBe(expectedText);
});

describe('PDF text', () => {
  test.each([
    'Łukasz Żak',
    'Ярослава Їжак',
    'Αλέξανδρος Νίκου',
    'Nguyễn Thị Ánh'.normalize('NFD'),
    'ليلى حسن',
    '王小明',
    '陳美玲',
    '髙橋さくら',
    '김민준',
  ])('drawText has a glyph for every character of %s', async name => {
    const content = await renderPdf({title: name, letterhead: {name, logo: null}}, document =>
      appendText(document, `${name} 🎉`, {weight: 'bold'}),
    );
    const sortCharacters = text => [...text.normalize().replaceAll(' ', '')].sort();
    expect(sortCharacters((await readPdf(content)).text)).toEqual(sortCharacters(name));
  });

  test('splitTextRuns orders Arabic words from right to left inside a Latin sentence', () => {
    expect(splitTextRuns('For ليلى حسن today', 'regular').map(({text}) => text)).toEqual([
      'For ',
      'حسن',
      ' ',
      'ليلى',
      ' today',
    ]);
  });
});
