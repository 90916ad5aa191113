import {colors} from '../../../domain/brand/colors';
import type {PassDocument} from '../../../domain/passDocument';

export type PassColors = Pick<PassDocument, 'backgroundColor' | 'foregroundColor' | 'labelColor'>;

/** sRGB channels from 0 to 255. */
type RgbColor = Record<'r' | 'g' | 'b', number>;

const MIN_VALUE_CONTRAST = 7;
const MIN_LABEL_CONTRAST = 4.5;
const WHITE = parseHexColor(colors.white);
const BLACK = parseHexColor(colors.black);

export function parseHexColor(hexColor: string): RgbColor {
  const [r = 0, g = 0, b = 0] = Buffer.from(hexColor.slice(1), 'hex');
  return {r, g, b};
}

function formatColor({r, g, b}: RgbColor): string {
  return `rgb(${r}, ${g}, ${b})`;
}

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance({r, g, b}: RgbColor): number {
  const linearizeChannel = (value: number) =>
    value <= 10 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4;
  return 0.2126 * linearizeChannel(r) + 0.7152 * linearizeChannel(g) + 0.0722 * linearizeChannel(b);
}

export function calculateContrast(lighter: RgbColor, darker: RgbColor): number {
  return (calculateLuminance(lighter) + 0.05) / (calculateLuminance(darker) + 0.05);
}

function mixColors(start: RgbColor, end: RgbColor, fraction: number): RgbColor {
  const mixChannel = (channel: keyof RgbColor) =>
    Math.round(start[channel] + (end[channel] - start[channel]) * fraction);
  return {r: mixChannel('r'), g: mixChannel('g'), b: mixChannel('b')};
}

function mixColorsUntil(start: RgbColor, end: RgbColor, isAccepted: (color: RgbColor) => boolean): RgbColor {
  return Array.from({length: 20}, (_, index) => mixColors(start, end, index / 20)).find(isAccepted) ?? end;
}

/** Darkens `baseColor` until white text is readable on it, and lightens `accentColor` until labels are. */
export function derivePassColors(
  baseColor: RgbColor,
  accentColor = mixColors(baseColor, WHITE, 0.6),
): PassColors {
  const background = mixColorsUntil(
    baseColor,
    BLACK,
    color => calculateContrast(WHITE, color) >= MIN_VALUE_CONTRAST,
  );
  const label = mixColorsUntil(
    accentColor,
    WHITE,
    color => calculateContrast(color, background) >= MIN_LABEL_CONTRAST,
  );
  return {
    backgroundColor: formatColor(background),
    foregroundColor: formatColor(WHITE),
    labelColor: formatColor(label),
  };
}
