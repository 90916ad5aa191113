import QRCode from 'qrcode';
import {colors} from '../../../domain/brand/colors';
import type {PdfDocument} from './text';

/** Draws a vector QR code that is also a link. The caller leaves the quiet zone around it. */
export function drawLinkQrCode(document: PdfDocument, url: string, x: number, y: number, size: number): void {
  const {modules} = QRCode.create(url);
  document
    .save()
    .translate(x, y)
    .scale(size / modules.size);
  modules.data.forEach(
    (isDark, index) => isDark && document.rect(index % modules.size, Math.floor(index / modules.size), 1, 1),
  );
  document.fill(colors.text).restore().link(x, y, size, size, url);
}
