import {readFile} from 'node:fs/promises';
import {presentQrCode} from '../support/camera';
import {createCheckInScenario} from '../support/checkInScenario';
import {expect, test} from '../support/fixtures';
import {collectPrintedBadges} from '../support/printer';

const HOLDER_NAMES = ['Łukasz Żak', 'Nguyễn Thị Ánh', '王小明', 'ليلى حسن'];
/** No font has a glyph for it, which proves that a missing glyph is detected. */
const UNASSIGNED_CHARACTER = '\u{50001}';

/** A phone has these as system fonts; the machine that runs the test may not. */
const FALLBACK_FONTS = [
  ['noto-sans-arabic/700Bold/NotoSansArabic_700Bold.ttf', 'U+600-6FF'],
  ['noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf', 'U+4E00-9FFF'],
];

async function installFallbackFonts(page) {
  for (const [path, range] of FALLBACK_FONTS) {
    await page.evaluate(
      ([base64, unicodeRange]) => {
        const binary = atob(base64);
        const bytes = new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
        document.fonts.add(new FontFace('Roboto', bytes, {weight: '700', unicodeRange}));
      },
      [await readFile(`node_modules/@expo-google-fonts/${path}`, 'base64'), range],
    );
  }
}

/** Runs in the page. Inspects each line at the moment that it is drawn, with the fonts loaded by then. */
function recordDrawnLines() {
  const renderText = (text, font) => {
    const context = Object.assign(new OffscreenCanvas(200, 200).getContext('2d'), {font});
    context.fillText(text, 0, 150);
    return new Uint32Array(context.getImageData(0, 0, 200, 200).data.buffer).join();
  };
  const {fillText} = CanvasRenderingContext2D.prototype;
  window.drawnLines = {};
  CanvasRenderingContext2D.prototype.fillText = function (text, ...position) {
    const notdefPixels = renderText('\u{50000}', this.font);
    const isolatedWidth = this.measureText([...text].join('\u200c')).width;
    window.drawnLines[text] = {
      missingGlyphs: [...text].filter(
        character => character !== ' ' && renderText(character, this.font) === notdefPixels,
      ),
      isJoined: this.measureText(text).width < 0.9 * isolatedWidth,
    };
    fillText.call(this, text, ...position);
  };
}

test('a badge for a Polish, Vietnamese, Chinese or Arabic name has no missing glyph, and joins Arabic letters', async ({
  app,
  api,
  page,
}) => {
  const controlName = `Ana ${UNASSIGNED_CHARACTER}`;
  const badges = await collectPrintedBadges(page);
  const {staff, event, tickets} = await createCheckInScenario(api, [...HOLDER_NAMES, controlName]);
  await app.signIn(staff, `check-in/${event.id}`);
  await app.tapButton('Pair printer');
  await app.tapButton('Zebra ZD421');
  await app.getText('Connected').waitFor();
  await app.tapButton('Back');
  await installFallbackFonts(page);
  await page.evaluate(recordDrawnLines);
  for (const [index, {qrToken}] of tickets.entries()) {
    await presentQrCode(page, qrToken);
    await expect.poll(() => badges.length).toBe(index + 1);
  }

  const drawnLines = await page.evaluate('drawnLines');
  expect(HOLDER_NAMES.flatMap(name => drawnLines[name].missingGlyphs)).toEqual([]);
  expect(drawnLines[controlName].missingGlyphs).toEqual([UNASSIGNED_CHARACTER]);
  expect(HOLDER_NAMES.filter(name => drawnLines[name].isJoined)).toEqual(['ليلى حسن']);
});
