import {readFileSync} from 'node:fs';
import {create, type Font} from 'fontkit';

export type FontWeight = 'regular' | 'bold';

const WEIGHT_NAMES = {regular: '400Regular', bold: '700Bold'};

/** In order of preference. A family is read only for a character that matches `pattern`: the CJK files take 6 to 10 MB each. */
const FONT_FAMILIES = [
  {packageName: 'noto-sans-arabic', filePrefix: 'NotoSansArabic', pattern: /^[\u0600-\u06ff\p{sc=Arabic}]/u},
  {packageName: 'noto-sans', filePrefix: 'NotoSans', pattern: /./u},
  {
    packageName: 'noto-sans-sc',
    filePrefix: 'NotoSansSC',
    pattern: /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Bopomofo}\uff00-\uffef\u2190-\u2199★☆✓]/u,
  },
  {packageName: 'noto-sans-kr', filePrefix: 'NotoSansKR', pattern: /[\p{scx=Hangul}\p{sc=Han}]/u},
];

const fontFiles = new Map<string, {content: Buffer; font: Font}>();

function loadFontFile({packageName, filePrefix}: (typeof FONT_FAMILIES)[number], weight: FontWeight) {
  const modulePath = `@expo-google-fonts/${packageName}/${WEIGHT_NAMES[weight]}/${filePrefix}_${WEIGHT_NAMES[weight]}.ttf`;
  let fontFile = fontFiles.get(modulePath);
  if (!fontFile) {
    const content = readFileSync(require.resolve(modulePath));
    fontFile = {content, font: create(content) as Font};
    fontFiles.set(modulePath, fontFile);
  }
  return fontFile;
}

/** Returns the first font file that has a glyph for the base character of `grapheme`. */
export function findFontFile(grapheme: string, weight: FontWeight): Buffer | undefined {
  const family = FONT_FAMILIES.find(
    candidate =>
      candidate.pattern.test(grapheme) &&
      loadFontFile(candidate, weight).font.hasGlyphForCodePoint(grapheme.codePointAt(0) ?? 0),
  );
  return family && loadFontFile(family, weight).content;
}
