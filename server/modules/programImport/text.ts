import {isUtf8} from 'node:buffer';
import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import {compile} from 'html-to-text';
import {ImportError} from './parsedProgram';

const HTML_TAG_PATTERN = /<\/(p|div|span|li|a|b|i|em|strong|h\d)>|<(p|br ?\/?)>/i;

const convertHtml = compile({
  wordwrap: false,
  limits: {maxDepth: 50},
  selectors: [
    {selector: 'a', options: {hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')']}},
    {selector: 'img', format: 'skip'},
    {selector: 'ul', options: {itemPrefix: '• '}},
    ...[1, 2, 3, 4, 5, 6].map(level => ({selector: `h${level}`, format: 'paragraph'})),
  ],
});

export function decodeText(bytes: Buffer): string {
  const text = legacyHookDecode(bytes);
  const invalidIndex = text.indexOf('\uFFFD');
  if (invalidIndex >= 0 && !isUtf8(bytes)) {
    throw new ImportError(
      'Some letters can’t be read, because the file isn’t in the UTF-8 encoding. Save it as UTF-8 (in Excel, “CSV UTF-8”) and try again.',
      `Line ${text.slice(0, invalidIndex).split('\n').length}`,
    );
  }
  return text;
}

export function normalizeLine(text: string): string {
  return text
    .replace(/[\s\u200B]+/g, ' ')
    .trim()
    .normalize();
}

export function convertToPlainText(text: string): string {
  return (HTML_TAG_PATTERN.test(text) ? convertHtml(text) : text)
    .replace(/\r\n?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim()
    .normalize();
}
