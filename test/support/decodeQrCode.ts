import jsQR from 'jsqr';
import sharp from 'sharp';

export async function decodeQrCode(image) {
  const {data, info} = await sharp(image)
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return jsQR(new Uint8ClampedArray(data), info.width, info.height, {inversionAttempts: 'dontInvert'});
}
