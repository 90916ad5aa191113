import fc from 'fast-check';
import jsQR from 'jsqr';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {ready as zplRendererReady} from 'zpl-renderer-js';
import {convertBitmapToRgba, decodePrintJob} from '../../dev/shared/decodePrintJob';
import {PAPER_SIZES, renderBadgeBitmap, splitIntoLines} from '../../src/printing/badgeBitmap';
import {BadgePrintQueue} from '../../src/printing/BadgePrintQueue';
import {PRINTER_LANGUAGES} from '../../src/printing/printerLanguages';
import {PRINT_CHARACTERISTIC_UUIDS} from '../../src/printing/printerTransport';

const CONTENT = {
  holderName: 'Łukasz Żak',
  tierName: 'Patron',
  eventTitle: 'Spring Lights Gala',
  ticketCode: 'K7M2Q9XA',
};
const blankRasterizer = {
  rasterizeText: async ({width, height}) => new Uint8Array(width * height * 4).fill(255),
};

function readQrCode(bitmap) {
  return jsQR(convertBitmapToRgba(bitmap), bitmap.width, bitmap.height, {inversionAttempts: 'dontInvert'})
    ?.data;
}

function createPrintQueue({mtu = 23, uuid = PRINT_CHARACTERISTIC_UUIDS.zebra} = {}) {
  const printer = {chunks: [], connectionCount: 0, isFailing: false, onDisconnect: undefined};
  const writeBytes = async chunk =>
    printer.isFailing ? Promise.reject(new Error('write failed')) : printer.chunks.push(chunk);
  const connectDevice = async (_deviceId, onDisconnect) => {
    Object.assign(printer, {onDisconnect, connectionCount: printer.connectionCount + 1});
    return {mtu, characteristics: [{uuid, writeBytes}], closeConnection: async () => undefined};
  };
  const storage = {readRecord: async () => undefined, writeRecord: async () => undefined};
  const queue = new BadgePrintQueue(
    {badgePrinter: {connectDevice}, badgeRasterizer: blankRasterizer},
    storage,
  );
  return {printer, queue, pairPrinter: () => queue.pairPrinter({id: '1', name: 'Printer'})};
}

test.each(Object.keys(PAPER_SIZES))(
  'renderBadgeBitmap draws a QR code that decodes at 203 dpi on %s',
  async paperSize => {
    expect(readQrCode(await renderBadgeBitmap(blankRasterizer, CONTENT, paperSize))).toBe(CONTENT.ticketCode);
  },
);

test.each([
  ['escpos', '\x1b@\x1ba\x01\x1dv0\0\x01\0\x08\0\xf0\0\0\0\0\0\0\x01\x1bd\x04\x1dV\0'],
  ['zpl', '^XA^PW8^LL8^FO0,0^GFA,8,8,1,F000:::::01^FS^XZ'],
  [
    'tspl',
    'SIZE 1 mm,1 mm\r\nGAP 2 mm,0 mm\r\nCLS\r\nBITMAP 0,0,1,8,0,\x0f\xff\xff\xff\xff\xff\xff\xfe\r\nPRINT 1,1\r\n',
  ],
])('encodeBitmap returns the %s commands for a bitmap of 8 × 8 dots', (language, expectedText) => {
  const job = PRINTER_LANGUAGES[language].encodeBitmap({
    width: 8,
    height: 8,
    bytes: Uint8Array.of(0xf0, 0, 0, 0, 0, 0, 0, 1),
  });
  expect(Buffer.from(job).toString('latin1')).toBe(expectedText);
});

test.each(Object.keys(PRINTER_LANGUAGES))(
  'decodePrintJob inverts encodeBitmap for any bitmap in %s',
  language => {
    fc.assert(
      fc.property(
        fc.integer({min: 1, max: 101}),
        fc.integer({min: 1, max: 300}),
        fc.array(fc.tuple(fc.nat(), fc.nat(400), fc.nat(255))),
        (rowByteCount, height, runs) => {
          const bytes = new Uint8Array(rowByteCount * height);
          runs.forEach(([start, length, value]) =>
            bytes.fill(value, start % bytes.length, (start % bytes.length) + length),
          );
          const decoded = decodePrintJob(
            language,
            PRINTER_LANGUAGES[language].encodeBitmap({width: rowByteCount * 8, height, bytes}),
          );
          expect([decoded.height, Buffer.compare(decoded.bytes, bytes)]).toEqual([height, 0]);
        },
      ),
      {numRuns: 40},
    );
  },
);

test('encodeBitmap returns ZPL that zpl-renderer-js draws dot for dot', async () => {
  const bitmap = await renderBadgeBitmap(blankRasterizer, CONTENT, 'label3x2');
  const job = Buffer.from(PRINTER_LANGUAGES.zpl.encodeBitmap(bitmap)).toString();
  const {widthMm, heightMm} = PAPER_SIZES.label3x2;
  const png = await (await zplRendererReady).api.zplToBase64Async(job, widthMm, heightMm);
  const pixels = await sharp(Buffer.from(png, 'base64')).toColourspace('srgb').ensureAlpha().raw().toBuffer();
  expect(pixels.equals(Buffer.from(convertBitmapToRgba(bitmap)))).toBe(true);
});

test('splitIntoLines keeps every printable character within maxLineCount lines', () => {
  expect(splitIntoLines('Ana\nde la  Cruz Villalobos', 14, 2)).toEqual(['Ana de la', 'Cruz Villalobos']);
  fc.assert(
    fc.property(
      fc.string({maxLength: 100, size: 'max'}),
      fc.integer({min: 1, max: 3}),
      (text, maxLineCount) => {
        const lines = splitIntoLines(text, 14, maxLineCount);
        expect(lines.length).toBeLessThanOrEqual(maxLineCount);
        expect(lines.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
      },
    ),
  );
});

test.each([
  [23, 20],
  [185, 100],
])(
  'BadgePrintQueue at MTU %i sends two jobs in order in chunks of %i bytes',
  async (mtu, expectedByteCount) => {
    const {printer, queue, pairPrinter} = createPrintQueue({mtu});
    await pairPrinter();
    await Promise.all([
      queue.printBadge('a', CONTENT),
      queue.printBadge('a', CONTENT),
      queue.printBadge('b', {...CONTENT, ticketCode: '22223333'}),
    ]);
    const jobs = Buffer.concat(printer.chunks)
      .toString()
      .split(/(?<=\^XZ)/);
    expect(jobs.map(job => readQrCode(decodePrintJob('zpl', Buffer.from(job))))).toEqual([
      CONTENT.ticketCode,
      '22223333',
    ]);
    expect(Math.max(...printer.chunks.map(chunk => chunk.length))).toBe(expectedByteCount);
  },
);

test('BadgePrintQueue reconnects after a failed write and after a disconnection', async () => {
  const {printer, queue, pairPrinter} = createPrintQueue();
  await pairPrinter();
  printer.isFailing = true;
  await expect(queue.printBadge('a', CONTENT)).rejects.toThrow('write failed');
  printer.isFailing = false;
  await queue.printBadge('b', CONTENT);
  printer.onDisconnect();
  await queue.printBadge('c', CONTENT);
  expect(Object.fromEntries(queue.getState().jobStatuses)).toEqual({a: 'failed', b: 'printed', c: 'printed'});
  expect(printer.connectionCount).toBe(3);
});

test('pairPrinter rejects a device without a print characteristic and does not remember it', async () => {
  const {queue, pairPrinter} = createPrintQueue({uuid: '00002a00-0000-1000-8000-00805f9b34fb'});
  await expect(pairPrinter()).rejects.toMatchObject({failure: 'unsupported'});
  expect(queue.getState()).toMatchObject({isConnected: false, settings: {device: null}});
});
