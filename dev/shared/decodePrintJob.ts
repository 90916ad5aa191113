import {hexToBytes} from '@noble/hashes/utils.js';
import type {MonochromeBitmap} from '../../src/printing/badgeBitmap';
import type {PrinterLanguage} from '../../src/printing/printerLanguages';

/* eslint-disable no-control-regex -- ESC/POS commands consist of control characters. */

function createBitmap(rowByteCount: number, bytes: Uint8Array): MonochromeBitmap {
  return {width: rowByteCount * 8, height: bytes.length / rowByteCount, bytes};
}

function decodeEscPos(text: string, bytes: Uint8Array): MonochromeBitmap | null {
  const readUint16 = (index: number) => text.charCodeAt(index) + 256 * text.charCodeAt(index + 1);
  const rasterBytes: number[] = [];
  let rowByteCount = 0;
  let offset = /^\x1b@(\x1ba.)?/.exec(text)?.[0].length ?? 0;
  while (text.startsWith('\x1dv0\0', offset)) {
    rowByteCount = readUint16(offset + 4);
    const endOffset = offset + 8 + rowByteCount * readUint16(offset + 6);
    rasterBytes.push(...bytes.subarray(offset + 8, endOffset));
    offset = endOffset;
  }
  return rowByteCount > 0 && /^\x1bd.\x1dV\0$/.test(text.slice(offset))
    ? createBitmap(rowByteCount, Uint8Array.from(rasterBytes))
    : null;
}

function expandZplRun(_run: string, countLetters: string, digit: string): string {
  const counts = Array.from(countLetters, letter => (parseInt(letter, 36) - 15) * (letter > 'Z' ? 20 : 1));
  return digit.repeat(counts.reduce((sum, count) => sum + count));
}

function decodeZpl(text: string): MonochromeBitmap | null {
  const [, rowByteCount, data] = /^\^XA.*\^GFA,\d+,\d+,(\d+),(.+)\^FS\^XZ$/.exec(text) ?? [];
  const hex = data
    ?.replace(/([G-Yg-z]+)(.)/g, expandZplRun)
    .split(':')
    .reduce(
      (previousRows, nextRows) => previousRows + previousRows.slice(-2 * Number(rowByteCount)) + nextRows,
    );
  return hex ? createBitmap(Number(rowByteCount), hexToBytes(hex)) : null;
}

function decodeTspl(text: string, bytes: Uint8Array): MonochromeBitmap | null {
  const [header = '', rowByteCount, height] = /^SIZE .*?BITMAP 0,0,(\d+),(\d+),0,/s.exec(text) ?? [];
  const endOffset = header.length + Number(rowByteCount) * Number(height);
  return header && text.slice(endOffset) === '\r\nPRINT 1,1\r\n'
    ? createBitmap(
        Number(rowByteCount),
        bytes.subarray(header.length, endOffset).map(byte => ~byte),
      )
    : null;
}

const DECODERS = {escpos: decodeEscPos, zpl: decodeZpl, tspl: decodeTspl};

/** Returns what a printer of `language` would print, or null unless `bytes` are one complete job in that language. */
export function decodePrintJob(language: PrinterLanguage, bytes: Uint8Array): MonochromeBitmap | null {
  return DECODERS[language](Array.from(bytes, byte => String.fromCharCode(byte)).join(''), bytes);
}

export function convertBitmapToRgba({width, height, bytes}: MonochromeBitmap) {
  const pixels = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let dotIndex = 0; dotIndex < width * height; dotIndex++) {
    if ((bytes[dotIndex >> 3] ?? 0) & (0x80 >> (dotIndex & 7))) {
      pixels.fill(0, dotIndex * 4, dotIndex * 4 + 3);
    }
  }
  return pixels;
}
