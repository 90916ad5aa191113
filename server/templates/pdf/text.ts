import {LineBreaker} from 'linebreak';
import {colors} from '../../../domain/brand/colors';
import {sumBy} from '../../../domain/collections';
import type {FontWeight} from './fonts';
import {detectDirection, splitGraphemes, splitTextRuns, type TextRun} from './textRuns';

export type PdfDocument = PDFKit.PDFDocument;

export interface TextStyle {
  size?: number;
  weight?: FontWeight;
  color?: string;
  align?: 'left' | 'center' | 'right';
  characterSpacing?: number;
  /** Longer text first shrinks as far as `minSize`, then ends in an ellipsis. */
  maxLines?: number;
  minSize?: number;
}

interface TextBox extends TextStyle {
  x: number;
  y: number;
  width: number;
}

const DEFAULT_FONT_SIZE = 10;
const LINE_HEIGHT_RATIO = 1.35;
const BASELINE_RATIO = 1.04;
/** Emoji, which the fonts lack, and control characters other than white space. */
const UNPRINTABLE_PATTERN =
  /(?![©®™])[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}]\u200d?|\p{Variation_Selector}|(?![\s\u200c])[\p{Cc}\p{Cf}]/gu;

function measureRun(
  document: PdfDocument,
  run: TextRun,
  {size = DEFAULT_FONT_SIZE, characterSpacing}: TextStyle,
): number {
  return document.font(run.font, size).widthOfString(run.text, {characterSpacing});
}

export function measureTextWidth(document: PdfDocument, line: string, style: TextStyle): number {
  return sumBy(splitTextRuns(line, style.weight ?? 'regular'), run => measureRun(document, run, style));
}

/** Stops after `maxLineCount` lines. A word wider than `width` breaks between graphemes. */
function wrapText(
  text: string,
  width: number,
  maxLineCount: number,
  measureWidth: (text: string) => number,
): string[] {
  const breaker = new LineBreaker(text);
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  let startIndex = 0;
  for (
    let lineBreak = breaker.nextBreak();
    lineBreak && lines.length < maxLineCount;
    lineBreak = breaker.nextBreak()
  ) {
    const word = text.slice(startIndex, lineBreak.position);
    startIndex = lineBreak.position;
    for (const token of measureWidth(word.trimEnd()) > width ? splitGraphemes(word) : [word]) {
      if (line.endsWith('\n') || (line !== '' && lineWidth + measureWidth(token.trimEnd()) > width)) {
        lines.push(line.trimEnd());
        line = '';
        lineWidth = 0;
      }
      line += token;
      lineWidth += measureWidth(token);
    }
  }
  return [...lines, line.trimEnd()].slice(0, maxLineCount);
}

function layOutText(
  document: PdfDocument,
  text: string,
  style: TextStyle & {width: number},
): {lines: string[]; size: number} {
  const {width, size = DEFAULT_FONT_SIZE, minSize = size, maxLines = Infinity} = style;
  const measureWidth = (line: string) => measureTextWidth(document, line, style);
  const printableText = text
    .normalize()
    .replace(UNPRINTABLE_PATTERN, '')
    .replace(/[^\S\n\u00a0]+/g, ' ')
    .trim();
  const lines = wrapText(printableText, width, maxLines + 1, measureWidth);
  if (lines.length <= maxLines) {
    return {lines, size};
  }
  if (size > minSize) {
    return layOutText(document, text, {...style, size: Math.max(minSize, size * 0.9)});
  }
  const graphemes = splitGraphemes(lines[maxLines - 1] ?? '');
  while (graphemes.length > 0 && measureWidth(`${graphemes.join('')}…`) > width) {
    graphemes.pop();
  }
  return {lines: [...lines.slice(0, maxLines - 1), `${graphemes.join('').trimEnd()}…`], size};
}

export function measureTextHeight(
  document: PdfDocument,
  text: string,
  style: TextStyle & {width: number},
): number {
  const {lines, size} = layOutText(document, text, style);
  return lines.length * size * LINE_HEIGHT_RATIO;
}

/**
 * Draws wrapped text in any supported script and returns the y coordinate below it, leaving `document.y`
 * unchanged. All text goes through this function: `document.text` uses one font and one direction.
 */
export function drawText(document: PdfDocument, text: string, box: TextBox): number {
  const {weight = 'regular', color = colors.text, align = 'left', characterSpacing} = box;
  const {lines, size} = layOutText(document, text, box);
  const style = {...box, size};
  const direction = detectDirection(text);
  const cursorY = document.y;
  document.fillColor(color);
  lines.forEach((line, lineIndex) => {
    const baselineY = box.y + size * (lineIndex * LINE_HEIGHT_RATIO + BASELINE_RATIO);
    let x =
      box.x + (box.width - measureTextWidth(document, line, style)) * {left: 0, center: 0.5, right: 1}[align];
    for (const run of splitTextRuns(line, weight, direction)) {
      document
        .font(run.font, size)
        .text(run.text, x, baselineY, {lineBreak: false, baseline: 'alphabetic', characterSpacing});
      x += measureRun(document, run, style);
    }
  });
  document.y = cursorY;
  return box.y + lines.length * size * LINE_HEIGHT_RATIO;
}
