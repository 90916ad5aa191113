import {readFileSync} from 'node:fs';
import {create, type Font} from 'fontkit';

declare global {
  namespace PDFKit.Mixins {
    interface PDFFont {
      /** pdfkit accepts a parsed font; its type declarations lack this overload. */
      font(font: Font, size: number): this;
    }
  }
}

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

/** Documents share parsed fonts: decoding a font's layout tables takes longer than drawing a page. */
const fonts = new Map<string, Font>();

function loadFont({packageName, filePrefix}: (typeof FONT_FAMILIES)[number], weight: FontWeight) {
  const modulePath = `@expo-google-fonts/${packageName}/${WEIGHT_NAMES[weight]}/${filePrefix}_${WEIGHT_NAMES[weight]}.ttf`;
  const font = fonts.get(modulePath) ?? (create(readFileSync(require.resolve(modulePath))) as Font);
  fonts.set(modulePath, font);
  return font;
}

/** Returns the first font that has a glyph for the base character of `grapheme`. */
export function findFont(grapheme: string, weight: FontWeight): Font | undefined {
  const family = FONT_FAMILIES.find(
    candidate =>
      candidate.pattern.test(grapheme) &&
      loadFont(candidate, weight).hasGlyphForCodePoint(grapheme.codePointAt(0) ?? 0),
  );
  return family && loadFont(family, weight);
}
