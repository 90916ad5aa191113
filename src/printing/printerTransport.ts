import {PrinterError, type PrinterConnection} from '../services/badges';
import type {PrinterLanguage} from './printerLanguages';

export const PRINT_CHARACTERISTIC_UUIDS = {
  zebra: '38eb4a82-c570-11e3-9507-0002a5d5c51b',
  generic: '00002af1-0000-1000-8000-00805f9b34fb',
  epson: '49535343-8841-43f4-a8d4-ecbe34729bb3',
};

const ATT_HEADER_BYTE_COUNT = 3;
const MAX_CHUNK_BYTE_COUNT = 100;
const WRITE_TIMEOUT_MS = 10_000;

function getPrintCharacteristic({characteristics}: PrinterConnection) {
  const characteristic = characteristics.find(({uuid}) =>
    Object.values(PRINT_CHARACTERISTIC_UUIDS).includes(uuid),
  );
  if (!characteristic) {
    throw new PrinterError('unsupported');
  }
  return characteristic;
}

/** A printer does not report its language, so this is only the initial setting. */
export function inferPrinterLanguage(deviceName: string, connection: PrinterConnection): PrinterLanguage {
  if (getPrintCharacteristic(connection).uuid === PRINT_CHARACTERISTIC_UUIDS.zebra) {
    return 'zpl';
  }
  return /\btsc|label/i.test(deviceName) ? 'tspl' : 'escpos';
}

/** Writes one chunk at a time, each acknowledged before the next. */
export async function sendPrintJob(connection: PrinterConnection, bytes: Uint8Array): Promise<void> {
  const characteristic = getPrintCharacteristic(connection);
  const chunkByteCount = Math.min(connection.mtu - ATT_HEADER_BYTE_COUNT, MAX_CHUNK_BYTE_COUNT);
  for (let offset = 0; offset < bytes.length; offset += chunkByteCount) {
    await new Promise<void>((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new Error(`printer write timed out: offset=${offset} timeoutMs=${WRITE_TIMEOUT_MS}`)),
        WRITE_TIMEOUT_MS,
      );
      characteristic
        .writeBytes(bytes.subarray(offset, offset + chunkByteCount))
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
  }
}
