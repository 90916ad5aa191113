import QRCode from 'qrcode';

export interface QrCodePath {
  /** The number of modules on a side. */
  moduleCount: number;
  /** SVG path data of the dark modules, one unit each. */
  pathData: string;
}

/** Holds only the latest path, so that a code can be built ahead of the tap that shows it. */
let latestEntry: {value: string; path: QrCodePath} | undefined;

function buildQrCodePath(value: string): QrCodePath {
  const {size, data} = QRCode.create(value, {errorCorrectionLevel: 'M'}).modules;
  let pathData = '';
  for (let row = 0; row < size; row++) {
    for (const {0: run, index} of data
      .subarray(row * size, (row + 1) * size)
      .join('')
      .matchAll(/1+/g)) {
      pathData += `M${index} ${row}h${run.length}v1h-${run.length}z`;
    }
  }
  return {moduleCount: size, pathData};
}

export function getQrCodePath(value: string): QrCodePath {
  if (latestEntry?.value !== value) {
    latestEntry = {value, path: buildQrCodePath(value)};
  }
  return latestEntry.path;
}
