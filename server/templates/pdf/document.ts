import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import {colors} from '../../../domain/brand/colors';
import {LOGO_HEART_PATH, LOGO_TICKET_PATH} from '../../../domain/brand/logo';
import {getInitials} from '../../../domain/text';
import {drawText, measureTextHeight, type PdfDocument} from './text';

/** In points, on a portrait US Letter page. */
export const PAGE_MARGIN = 48;
export const CONTENT_WIDTH = 516;
const FOOTER_HEIGHT = 60;

/** The organization that issues a document; `loadLetterhead` supplies it. */
export interface Letterhead {
  name: string;
  /** PNG bytes. */
  logo: Buffer | null;
}

interface PdfOptions {
  title: string;
  letterhead: Letterhead;
  layout?: 'portrait' | 'landscape';
}

/** Renders pages that hold only what `drawContent` draws. */
export function renderPdf(
  {title, letterhead, layout}: PdfOptions,
  drawContent: (document: PdfDocument) => void,
): Promise<Buffer> {
  const document = new PDFDocument({
    size: 'LETTER',
    layout,
    margins: {top: PAGE_MARGIN, left: PAGE_MARGIN, right: PAGE_MARGIN, bottom: FOOTER_HEIGHT},
    bufferPages: true,
    lang: 'en',
    displayTitle: true,
    info: {Title: title, Author: letterhead.name, Creator: 'Turnout'},
  });
  drawContent(document);
  document.end();
  return buffer(document);
}

/** Draws the organization's logo, or its initials, centered in a box. */
export function drawOrganizationLogo(
  document: PdfDocument,
  {name, logo}: Letterhead,
  x: number,
  y: number,
  height: number,
  width = height,
): void {
  if (logo) {
    const cursorY = document.y;
    document.image(logo, x, y, {fit: [width, height], align: 'center', valign: 'center'});
    document.y = cursorY;
    return;
  }
  document.circle(x + width / 2, y + height / 2, height / 2).fill(colors.primaryMuted);
  drawText(document, getInitials(name), {
    x,
    y: y + height * 0.255,
    width,
    size: height * 0.36,
    weight: 'bold',
    align: 'center',
  });
}

function drawTurnoutLogo(document: PdfDocument, x: number, y: number, size: number): void {
  document
    .save()
    .translate(x, y)
    .scale(size / 72);
  document.roundedRect(0, 0, 72, 72, 20).fill(colors.primary);
  document.path(LOGO_TICKET_PATH).fill(colors.white).path(LOGO_HEART_PATH).fill(colors.textAccent).restore();
}

function drawHeader(document: PdfDocument, letterhead: Letterhead, label: string): void {
  const logoSize = 40;
  const nameBox = {
    x: PAGE_MARGIN + logoSize + 12,
    width: 310,
    size: 13,
    minSize: 9,
    maxLines: 2,
    weight: 'bold',
  } as const;
  drawOrganizationLogo(document, letterhead, PAGE_MARGIN, PAGE_MARGIN, logoSize);
  drawText(document, letterhead.name, {
    ...nameBox,
    y: PAGE_MARGIN + (logoSize - measureTextHeight(document, letterhead.name, nameBox)) / 2,
  });
  drawText(document, label.toUpperCase(), {
    x: PAGE_MARGIN,
    y: PAGE_MARGIN + 14,
    width: CONTENT_WIDTH,
    size: 9,
    weight: 'bold',
    color: colors.textAccent,
    align: 'right',
    characterSpacing: 1.2,
  });
  document.y = PAGE_MARGIN + logoSize + 20;
}

function drawPageDecorations(document: PdfDocument, footerText: string): void {
  const pageCount = document.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    document.switchToPage(pageIndex);
    const style = {y: document.page.height - 40, size: 8, color: colors.textMuted, maxLines: 1};
    document.rect(0, 0, document.page.width, 8).fill(colors.primary);
    drawTurnoutLogo(document, PAGE_MARGIN, style.y - 1, 13);
    drawText(document, footerText, {...style, x: PAGE_MARGIN + 20, width: CONTENT_WIDTH - 90});
    drawText(document, `Page ${pageIndex + 1} of ${pageCount}`, {
      ...style,
      x: PAGE_MARGIN,
      width: CONTENT_WIDTH,
      align: 'right',
    });
  }
}

/**
 * Renders a portrait document under the organization's logo, name and a `label` such as "Receipt", with `title`
 * and the page number in each footer. `drawContent` continues at `document.y`, with the functions of `blocks.ts`.
 */
export function renderLetterheadPdf(
  options: Omit<PdfOptions, 'layout'> & {label: string},
  drawContent: (document: PdfDocument) => void,
): Promise<Buffer> {
  return renderPdf(options, document => {
    drawHeader(document, options.letterhead, options.label);
    drawContent(document);
    drawPageDecorations(document, options.title);
  });
}
