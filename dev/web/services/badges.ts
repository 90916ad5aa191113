import {concatBytes} from '@noble/hashes/utils.js';
import type {MonochromeBitmap} from '../../../src/printing/badgeBitmap';
import type {PrinterLanguage} from '../../../src/printing/printerLanguages';
import {PRINT_CHARACTERISTIC_UUIDS} from '../../../src/printing/printerTransport';
import {PrinterError, type BadgePrinter, type BadgeRasterizer} from '../../../src/services/badges';
import {convertBitmapToRgba, decodePrintJob} from '../../shared/decodePrintJob';
import {readPreviewSetting} from '../../shared/previewSettings';

const LINE_HEIGHT_RATIO = 1.2;
const INCOMPLETE_JOB_TIMEOUT_MS = 1000;

/** `jobTerminator` is the command after which the printer interprets its buffer. */
const FAKE_PRINTERS = {
  zpl: {name: 'Zebra ZD421', uuid: PRINT_CHARACTERISTIC_UUIDS.zebra, jobTerminator: '^XZ'},
  escpos: {name: 'Epson TM-P20II', uuid: PRINT_CHARACTERISTIC_UUIDS.epson, jobTerminator: '\x1dV\0'},
  tspl: {name: 'TSC Alpha-30L', uuid: PRINT_CHARACTERISTIC_UUIDS.generic, jobTerminator: '1\r\n'},
};

function createCanvasContext(width: number, height: number): CanvasRenderingContext2D {
  return Object.assign(document.createElement('canvas'), {width, height}).getContext('2d', {
    willReadFrequently: true,
  }) as CanvasRenderingContext2D;
}

export const canvasBadgeRasterizer: BadgeRasterizer = {
  async rasterizeText({width, height, blocks}) {
    const context = createCanvasContext(width, height);
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    for (const {lines, box, maxFontSize, fontWeight, textAlign} of blocks) {
      const formatFont = (size: number) => `${fontWeight} ${size}px Roboto, sans-serif`;
      await document.fonts.load(formatFont(maxFontSize), lines.join()).catch(() => undefined);
      Object.assign(context, {
        font: formatFont(maxFontSize),
        fillStyle: 'black',
        textAlign,
        textBaseline: 'middle',
      });
      const textWidth = Math.max(...lines.map(line => context.measureText(line).width));
      const fontSize = Math.min(
        maxFontSize,
        (maxFontSize * box.width) / textWidth,
        box.height / lines.length / LINE_HEIGHT_RATIO,
      );
      context.font = formatFont(fontSize);
      lines.forEach((line, index) =>
        context.fillText(
          line,
          box.left + (textAlign === 'center' ? box.width / 2 : 0),
          box.top + box.height / 2 + (index - (lines.length - 1) / 2) * fontSize * LINE_HEIGHT_RATIO,
          box.width,
        ),
      );
    }
    return context.getImageData(0, 0, width, height).data;
  },
};

/** Announces the picture, as a data URL, in a `badgeprint` event on the top window. */
function emitPrintedBadge(bitmap: MonochromeBitmap): void {
  const context = createCanvasContext(bitmap.width, bitmap.height);
  context.putImageData(new ImageData(convertBitmapToRgba(bitmap), bitmap.width), 0, 0);
  window.top?.dispatchEvent(new CustomEvent('badgeprint', {detail: context.canvas.toDataURL()}));
}

function assertBluetoothAvailable(): void {
  const setting = readPreviewSetting(document.cookie, 'printer');
  if (setting === 'off' || setting === 'denied') {
    throw new PrinterError(setting === 'off' ? 'bluetooth_off' : 'denied');
  }
}

/** Three printers, each of which understands only its own language. */
export const fakeBadgePrinter: BadgePrinter = {
  async discoverDevices(onDevice) {
    assertBluetoothAvailable();
    const timers = Object.entries(FAKE_PRINTERS).map(([id, {name}], index) =>
      setTimeout(() => onDevice({id, name}), 200 * (index + 1)),
    );
    return () => timers.forEach(clearTimeout);
  },

  async connectDevice(deviceId) {
    assertBluetoothAvailable();
    const language = deviceId as PrinterLanguage;
    const {uuid, jobTerminator} = FAKE_PRINTERS[language];
    const chunks: Uint8Array[] = [];
    let bufferTimer: number | undefined;
    const writeBytes = async (chunk: Uint8Array) => {
      await new Promise(resolve => setTimeout(resolve));
      if (readPreviewSetting(document.cookie, 'printer') !== 'ready') {
        throw new Error(`characteristic write failed: deviceId=${deviceId}`);
      }
      chunks.push(chunk);
      clearTimeout(bufferTimer);
      bufferTimer = window.setTimeout(() => chunks.splice(0), INCOMPLETE_JOB_TIMEOUT_MS);
      if (String.fromCharCode(...concatBytes(...chunks.slice(-2))).endsWith(jobTerminator)) {
        const bitmap = decodePrintJob(language, concatBytes(...chunks.splice(0)));
        if (bitmap) {
          emitPrintedBadge(bitmap);
        }
      }
    };
    return {mtu: 185, characteristics: [{uuid, writeBytes}], closeConnection: async () => undefined};
  },
};
