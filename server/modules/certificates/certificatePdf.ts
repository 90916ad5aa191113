import {curveCardinalClosed, lineRadial} from 'd3-shape';
import {colors} from '../../../domain/brand/colors';
import {joinDetails} from '../../../domain/text';
import {formatEventDays} from '../../../domain/time';
import {drawOrganizationLogo, renderPdf, type Letterhead} from '../../templates/pdf/document';
import {drawLinkQrCode} from '../../templates/pdf/qrCode';
import {drawText, measureTextHeight, type PdfDocument, type TextStyle} from '../../templates/pdf/text';
import type {Certificate} from './queries';

const TEXT_MARGIN = 96;
const FOOTER_MARGIN = 78;
const FOOTER_Y = 452;
const SEAL_POINT_COUNT = 48;

/** Centers `text` on the page's vertical axis and around `centerY`. */
function drawCenteredText(
  document: PdfDocument,
  text: string,
  centerY: number,
  style: TextStyle & {width?: number},
): void {
  const {width = document.page.width - 2 * TEXT_MARGIN} = style;
  const box = {...style, x: (document.page.width - width) / 2, width, align: 'center' as const};
  drawText(document, text, {...box, y: centerY - measureTextHeight(document, text, box) / 2});
}

function drawBorder(document: PdfDocument): void {
  const {width, height} = document.page;
  document.rect(0, 0, width, height).fill(colors.primarySurface);
  for (const [x, y] of [
    [0, 0],
    [width, height],
  ] as const) {
    document.circle(x, y, 250).fill(colors.primaryMuted).circle(x, y, 160).fill(colors.primary);
  }
  document.roundedRect(26, 26, width - 52, height - 52, 14).fill(colors.background);
  document
    .roundedRect(36, 36, width - 72, height - 72, 8)
    .lineWidth(0.75)
    .stroke(colors.primary);
}

function drawSeal(document: PdfDocument, creditHours: number | null): void {
  const [centerX, centerY] = [document.page.width / 2, FOOTER_Y + 42];
  const outlinePoints = Array.from({length: SEAL_POINT_COUNT}, (_, index): [number, number] => [
    (2 * Math.PI * index) / SEAL_POINT_COUNT,
    index % 2 ? 40 : 44,
  ]);
  document.save().translate(centerX, centerY);
  document.path('M-22 24L-36 60L-22 57L-14 69L0 32L14 69L22 57L36 60L22 24Z').fill(colors.textAccent);
  document.path(lineRadial().curve(curveCardinalClosed)(outlinePoints) ?? '').fill(colors.primary);
  document.circle(0, 0, 34).fill(colors.background);
  if (creditHours === null) {
    document
      .path('M-14 1L-4 11L15 -10')
      .lineWidth(5)
      .lineCap('round')
      .lineJoin('round')
      .stroke(colors.textAccent);
  }
  document.restore();
  if (creditHours !== null) {
    drawCenteredText(document, String(creditHours), centerY - 9, {
      width: 50,
      size: 22,
      minSize: 12,
      maxLines: 1,
      weight: 'bold',
    });
    drawCenteredText(document, creditHours === 1 ? 'CREDIT\nHOUR' : 'CREDIT\nHOURS', centerY + 13, {
      size: 7,
      weight: 'bold',
      color: colors.textAccent,
    });
  }
}

function drawIssuer(document: PdfDocument, organizationName: string): void {
  const box = {x: FOOTER_MARGIN, width: 230, size: 13, minSize: 8, maxLines: 3, weight: 'bold'} as const;
  const ruleY = FOOTER_Y + 58;
  drawText(document, organizationName, {
    ...box,
    y: ruleY - 6 - measureTextHeight(document, organizationName, box),
  });
  document.rect(box.x, ruleY, box.width, 0.75).fill(colors.borderStrong);
  drawText(document, 'Issuing organization', {
    x: box.x,
    y: ruleY + 6,
    width: box.width,
    size: 9,
    color: colors.textMuted,
  });
}

function drawVerificationLink(document: PdfDocument, url: string): void {
  const qrSize = 66;
  const qrX = document.page.width - FOOTER_MARGIN - qrSize;
  const box = {x: qrX - 182, width: 170, align: 'right'} as const;
  drawLinkQrCode(document, url, qrX, FOOTER_Y + 10, qrSize);
  const linkY = drawText(document, 'Verify this certificate', {...box, y: FOOTER_Y + 24, weight: 'bold'});
  const bottomY = drawText(document, url.replace(/^https?:\/\//, '').replace(/[^/]+$/, '\n$&'), {
    ...box,
    y: linkY + 2,
    size: 8,
    color: colors.textAccent,
  });
  document.link(box.x, linkY, box.width, bottomY - linkY, url);
}

export function renderCertificatePdf(
  {holderName, event, creditHours}: Certificate,
  letterhead: Letterhead,
  verificationUrl: string,
): Promise<Buffer> {
  return renderPdf(
    {title: `Certificate of attendance: ${event.title}`, letterhead, layout: 'landscape'},
    document => {
      const centerX = document.page.width / 2;
      const captionStyle = {size: 12, color: colors.textMuted};
      drawBorder(document);
      drawOrganizationLogo(document, letterhead, centerX - 100, 66, 62, 200);
      drawCenteredText(document, 'Certificate of Attendance', 164, {size: 28, weight: 'bold'});
      drawCenteredText(document, 'This certifies that', 208, captionStyle);
      const isLongName =
        measureTextHeight(document, holderName, {
          width: document.page.width - 2 * TEXT_MARGIN,
          size: 26,
          weight: 'bold',
        }) >
        2 * 26;
      drawCenteredText(document, holderName, 262, {
        weight: 'bold',
        color: colors.textAccent,
        ...(isLongName ? {size: 26, minSize: 11, maxLines: 2} : {size: 44, minSize: 26, maxLines: 1}),
      });
      document.roundedRect(centerX - 36, 305, 72, 2.5, 1.25).fill(colors.primary);
      drawCenteredText(document, 'attended', 330, captionStyle);
      drawCenteredText(document, event.title, 372, {size: 21, minSize: 8, maxLines: 2, weight: 'bold'});
      drawCenteredText(document, joinDetails(formatEventDays(event), event.venue), 416, {
        ...captionStyle,
        minSize: 9,
        maxLines: 2,
      });
      drawIssuer(document, letterhead.name);
      drawSeal(document, creditHours);
      drawVerificationLink(document, verificationUrl);
    },
  );
}
