import type {Page} from '@playwright/test';
import QRCode from 'qrcode';

/** Holds a QR image of `text` in front of the preview's camera, which decodes its pixels in each frame. */
export async function presentQrCode(page: Page, text: string, frameCount = 1) {
  const detail = {imageUrl: await QRCode.toDataURL(text), frameCount};
  await page.locator('canvas[data-camera]').waitFor();
  await page.evaluate(image => window.dispatchEvent(new CustomEvent('cameraimage', {detail: image})), detail);
}
