import QRCode from 'qrcode';
import {formatTicketCode} from '../../domain/codes';
import type {BadgeRasterizer, TextBlock, TextLayout} from '../services/badges';

/** 203 dpi. Every width in millimetres is therefore a whole number of bytes. */
export const DOTS_PER_MM = 8;

export const PAPER_SIZES = {
  roll58: {label: '58 mm roll', widthMm: 48, heightMm: 40},
  roll80: {label: '80 mm roll', widthMm: 72, heightMm: 50},
  label2x1: {label: '2¼ × 1¼ in label', widthMm: 56, heightMm: 32},
  label3x2: {label: '3 × 2 in label', widthMm: 76, heightMm: 50},
  label4x3: {label: '4 × 3 in label', widthMm: 101, heightMm: 76},
} as const;
export type PaperSize = keyof typeof PAPER_SIZES;

export interface BadgeContent {
  holderName: string;
  tierName: string;
  eventTitle: string;
  ticketCode: string;
}

/** Rows of `width / 8` bytes, the leftmost dot in the highest bit; 1 is black. */
export interface MonochromeBitmap {
  width: number;
  height: number;
  bytes: Uint8Array;
}

const QR_QUIET_ZONE_MODULES = 4;
/** The share of the badge's height that the name takes. */
const NAME_HEIGHT_RATIO = 0.54;
const RULE_THICKNESS = 2;

/** Splits `text` at spaces and hyphens into about as many lines of `lineLength` as it needs, of similar length. */
export function splitIntoLines(text: string, lineLength: number, maxLineCount: number): string[] {
  const cleanText = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  const lineCount = Math.min(maxLineCount, Math.ceil(cleanText.length / lineLength));
  const idealLength = cleanText.length / lineCount;
  const [breakIndex] = Array.from(cleanText.matchAll(/[ -](?=\S)/g), match => match.index + 1).sort(
    (left, right) => Math.abs(left - idealLength) - Math.abs(right - idealLength),
  );
  return lineCount > 1 && breakIndex
    ? [
        cleanText.slice(0, breakIndex).trimEnd(),
        ...splitIntoLines(cleanText.slice(breakIndex), lineLength, lineCount - 1),
      ]
    : [cleanText];
}

function buildTextLayout(content: BadgeContent, width: number, height: number, margin: number): TextLayout {
  const nameHeight = height * NAME_HEIGHT_RATIO;
  const footerHeight = height - nameHeight;
  const buildFooterBlock = (
    lines: string[],
    topRatio: number,
    heightRatio: number,
    fontRatio: number,
  ): TextBlock => ({
    lines,
    box: {
      left: margin,
      top: nameHeight + footerHeight * topRatio,
      width: width - margin - footerHeight,
      height: footerHeight * heightRatio,
    },
    maxFontSize: footerHeight * fontRatio,
    fontWeight: '400',
    textAlign: 'left',
  });
  const blocks: TextBlock[] = [
    {
      lines: splitIntoLines(content.holderName, 14, content.holderName.length > 36 ? 3 : 2),
      box: {left: margin, top: margin / 2, width: width - 2 * margin, height: nameHeight - margin},
      maxFontSize: height * 0.24,
      fontWeight: '700',
      textAlign: 'center',
    },
    {...buildFooterBlock(splitIntoLines(content.tierName, 28, 2), 0.08, 0.3, 0.22), fontWeight: '700'},
    buildFooterBlock(splitIntoLines(content.eventTitle, 28, 2), 0.38, 0.32, 0.15),
    buildFooterBlock([formatTicketCode(content.ticketCode)], 0.7, 0.2, 0.13),
  ];
  return {width, height, blocks};
}

function fillRectangle(
  bitmap: MonochromeBitmap,
  left: number,
  top: number,
  width: number,
  height: number,
): void {
  for (let y = top; y < top + height; y++) {
    for (let x = left; x < left + width; x++) {
      setDot(bitmap, y * bitmap.width + x);
    }
  }
}

function setDot({bytes}: MonochromeBitmap, dotIndex: number): void {
  bytes[dotIndex >> 3] = (bytes[dotIndex >> 3] ?? 0) | (0x80 >> (dotIndex & 7));
}

/** Draws whole dots per module, with the quiet zone, in a square of `sideLength` at the bottom right. */
function drawQrCode(bitmap: MonochromeBitmap, text: string, sideLength: number): void {
  const {size, data} = QRCode.create(text, {errorCorrectionLevel: 'H'}).modules;
  const moduleSize = Math.floor(sideLength / (size + 2 * QR_QUIET_ZONE_MODULES));
  const inset = Math.floor((sideLength + size * moduleSize) / 2);
  data.forEach((isDark, index) => {
    if (isDark) {
      fillRectangle(
        bitmap,
        bitmap.width - inset + (index % size) * moduleSize,
        bitmap.height - inset + Math.floor(index / size) * moduleSize,
        moduleSize,
        moduleSize,
      );
    }
  });
}

export async function renderBadgeBitmap(
  rasterizer: BadgeRasterizer,
  content: BadgeContent,
  paperSize: PaperSize,
): Promise<MonochromeBitmap> {
  const width = PAPER_SIZES[paperSize].widthMm * DOTS_PER_MM;
  const height = PAPER_SIZES[paperSize].heightMm * DOTS_PER_MM;
  const margin = Math.round(height * 0.06);
  const ruleTop = Math.floor(height * NAME_HEIGHT_RATIO) - RULE_THICKNESS;
  const pixels = await rasterizer.rasterizeText(buildTextLayout(content, width, height, margin));
  if (pixels.length !== width * height * 4) {
    throw new Error(`unexpected raster size: byteCount=${pixels.length} width=${width} height=${height}`);
  }
  const bitmap = {width, height, bytes: new Uint8Array((width * height) / 8)};
  for (let dotIndex = 0; dotIndex < width * height; dotIndex++) {
    // The second byte is a colour channel whether alpha comes first or last.
    if ((pixels[dotIndex * 4 + 1] ?? 0) < 144) {
      setDot(bitmap, dotIndex);
    }
  }
  fillRectangle(bitmap, margin, ruleTop, width - 2 * margin, RULE_THICKNESS);
  drawQrCode(bitmap, content.ticketCode, height - ruleTop - RULE_THICKNESS);
  return bitmap;
}
