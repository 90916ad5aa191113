import {bytesToHex, concatBytes, utf8ToBytes} from '@noble/hashes/utils.js';
import {DOTS_PER_MM, type MonochromeBitmap} from './badgeBitmap';

/** Small printers limit the height of one raster command. */
const ESC_POS_BAND_HEIGHT = 128;
const ESC_POS_INITIALIZE_AND_CENTER = Uint8Array.of(0x1b, 0x40, 0x1b, 0x61, 1);
const ESC_POS_FEED_AND_CUT = Uint8Array.of(0x1b, 0x64, 4, 0x1d, 0x56, 0);

function encodeEscPos({width, height, bytes}: MonochromeBitmap): Uint8Array {
  const rowByteCount = width / 8;
  const bandByteCount = rowByteCount * ESC_POS_BAND_HEIGHT;
  const bands = Array.from({length: Math.ceil(height / ESC_POS_BAND_HEIGHT)}, (_, index) => {
    const band = bytes.subarray(index * bandByteCount, (index + 1) * bandByteCount);
    return concatBytes(
      Uint8Array.of(0x1d, 0x76, 0x30, 0, rowByteCount, 0, band.length / rowByteCount, 0),
      band,
    );
  });
  return concatBytes(ESC_POS_INITIALIZE_AND_CENTER, ...bands, ESC_POS_FEED_AND_CUT);
}

/** ZPL's run lengths: G to Y repeat the next digit 1 to 19 times, and g to z 20 to 400 times. */
function encodeZplRun(run: string): string {
  const twenties = Math.floor(run.length / 20);
  const units = run.length % 20;
  return (
    (twenties ? String.fromCharCode(102 + twenties) : '') +
    (units ? String.fromCharCode(70 + units) : '') +
    run[0]
  );
}

/** Rows are compressed, because Bluetooth LE carries only a few kilobytes a second. A colon repeats the previous row. */
function encodeZpl({width, height, bytes}: MonochromeBitmap): Uint8Array {
  const rowByteCount = width / 8;
  const rows = Array.from({length: height}, (_, index) =>
    bytesToHex(bytes.subarray(index * rowByteCount, (index + 1) * rowByteCount)).toUpperCase(),
  );
  const data = rows
    .map((row, index) => (row === rows[index - 1] ? ':' : row.replace(/(.)\1{2,}/g, encodeZplRun)))
    .join('');
  return utf8ToBytes(
    `^XA^PW${width}^LL${height}^FO0,0^GFA,${bytes.length},${bytes.length},${rowByteCount},${data}^FS^XZ`,
  );
}

/** In a TSPL bitmap, 0 is black. */
function encodeTspl({width, height, bytes}: MonochromeBitmap): Uint8Array {
  return concatBytes(
    utf8ToBytes(
      `SIZE ${width / DOTS_PER_MM} mm,${height / DOTS_PER_MM} mm\r\nGAP 2 mm,0 mm\r\nCLS\r\nBITMAP 0,0,${width / 8},${height},0,`,
    ),
    bytes.map(byte => ~byte),
    utf8ToBytes('\r\nPRINT 1,1\r\n'),
  );
}

/** Each language only wraps the bitmap, so no text of a user's ever reaches a printer as text. */
export const PRINTER_LANGUAGES = {
  escpos: {
    label: 'ESC/POS',
    description: 'Receipt printers, such as Epson',
    defaultPaperSize: 'roll58',
    encodeBitmap: encodeEscPos,
  },
  zpl: {
    label: 'ZPL',
    description: 'Zebra label printers',
    defaultPaperSize: 'label3x2',
    encodeBitmap: encodeZpl,
  },
  tspl: {
    label: 'TSPL',
    description: 'TSC and many other label printers',
    defaultPaperSize: 'label3x2',
    encodeBitmap: encodeTspl,
  },
} as const;
export type PrinterLanguage = keyof typeof PRINTER_LANGUAGES;
