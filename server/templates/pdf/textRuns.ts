import createBidi from 'bidi-js';
import type {Font} from 'fontkit';
import {findFont, type FontWeight} from './fonts';

export interface TextRun {
  text: string;
  font: Font;
}

type TextDirection = 'ltr' | 'rtl';

const REPLACEMENT_CHARACTER = '\ufffd';
const bidi = createBidi();
/** A character with its combining marks. Each `Intl.Segmenter` call would allocate a native break iterator. */
const GRAPHEME_PATTERN = /.[\p{M}\u200c]*/gsu;

export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME_PATTERN) ?? [];
}

export function detectDirection(paragraph: string): TextDirection {
  return bidi.getEmbeddingLevels(paragraph).paragraphs[0]?.level ? 'rtl' : 'ltr';
}

/** Splits one line into runs of one font and one direction, ordered from left to right. */
export function splitTextRuns(line: string, weight: FontWeight, direction?: TextDirection): TextRun[] {
  const embedding = bidi.getEmbeddingLevels(line, direction);
  const runs: (TextRun & {startIndex: number; level: number})[] = [];
  for (const {0: segment, index} of line.matchAll(GRAPHEME_PATTERN)) {
    const level = embedding.levels[index] ?? 0;
    const grapheme = (level % 2 === 1 && bidi.getMirroredCharacter(segment)) || segment;
    const text = findFont(grapheme, weight) ? grapheme : REPLACEMENT_CHARACTER;
    const font = findFont(text, weight);
    const lastRun = runs.at(-1);
    if (lastRun && lastRun.font === font && lastRun.level === level) {
      lastRun.text += text;
    } else if (font) {
      runs.push({text, font, level, startIndex: index});
    }
  }
  const visualOrder = bidi.getReorderedIndices(line, embedding);
  return runs
    .sort((left, right) => visualOrder.indexOf(left.startIndex) - visualOrder.indexOf(right.startIndex))
    .map(({text, font, level}) => {
      // fontkit reverses exactly the runs in Arabic script, which includes their digits and excludes punctuation.
      const needsReversal = /\p{sc=Arabic}/u.test(text) !== (level % 2 === 1);
      return {font, text: needsReversal ? splitGraphemes(text).reverse().join('') : text};
    });
}
