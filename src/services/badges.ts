type PrinterFailure = 'denied' | 'bluetooth_off' | 'unsupported' | 'unpaired';

export class PrinterError extends Error {
  constructor(readonly failure: PrinterFailure) {
    super(`printer is unavailable: failure=${failure}`);
  }
}

export interface PrinterDevice {
  id: string;
  name: string;
}

export interface PrinterConnection {
  mtu: number;
  /** The device's writable GATT characteristics, with lowercase UUIDs. */
  characteristics: {uuid: string; writeBytes(bytes: Uint8Array): Promise<void>}[];
  closeConnection(): Promise<void>;
}

/** Bluetooth LE. Both functions ask for permission, and reject with a `PrinterError` when Bluetooth cannot be used. */
export interface BadgePrinter {
  /** Reports nearby devices, each possibly many times. Resolves with the function that stops the scan. */
  discoverDevices(onDevice: (device: PrinterDevice) => void): Promise<() => void>;
  connectDevice(deviceId: string, onDisconnect: () => void): Promise<PrinterConnection>;
}

/** Lines centred vertically in a box, at the largest size up to `maxFontSize` at which they fit. Units are dots. */
export interface TextBlock {
  lines: string[];
  box: {left: number; top: number; width: number; height: number};
  maxFontSize: number;
  fontWeight: '400' | '700';
  textAlign: 'left' | 'center';
}

export interface TextLayout {
  width: number;
  height: number;
  blocks: TextBlock[];
}

export interface BadgeRasterizer {
  /** Draws black on opaque white with the platform's text engine. Returns four bytes a pixel, in any channel order. */
  rasterizeText(layout: TextLayout): Promise<ArrayLike<number>>;
}
