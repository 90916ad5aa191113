import {base64} from '@scure/base';
import {useMemo, useSyncExternalStore} from 'react';
import type {ChangedPasses} from '../../../domain/api/wallet';
import type {PassDocument} from '../../../domain/passDocument';
import {generateId} from '../../../src/utils/generateId';
import {listChangeMessages, readPassArchive, WalletDevice} from '../../shared/walletDevice';

const PASSES_KEY = 'wallet/passes';
const DEVICE_KEY = 'wallet/device';
const TAG_KEY = 'wallet/tag';

export interface StoredPass {
  document: PassDocument;
  imageUrls: Record<'icon' | 'logo' | 'thumbnail', string>;
  lastModified?: string | null;
  /** Of the latest update. */
  changeMessages?: string[];
}

const deviceIdentifier = localStorage.getItem(DEVICE_KEY) ?? generateId();
localStorage.setItem(DEVICE_KEY, deviceIdentifier);
export const walletDevice = new WalletDevice(deviceIdentifier);

function readPassesJson(): string {
  return localStorage.getItem(PASSES_KEY) ?? '{}';
}

/** By serial number. */
export function readStoredPasses(): Record<string, StoredPass> {
  return JSON.parse(readPassesJson());
}

/** Undefined removes the pass. */
function writeStoredPass(serialNumber: string, pass: StoredPass | undefined): void {
  localStorage.setItem(PASSES_KEY, JSON.stringify({...readStoredPasses(), [serialNumber]: pass}));
  // The browser sends this event only to other windows.
  window.dispatchEvent(new Event('storage'));
}

function subscribeToStorage(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

export function useStoredPasses(): Record<string, StoredPass> {
  const passesJson = useSyncExternalStore(subscribeToStorage, readPassesJson);
  return useMemo(() => JSON.parse(passesJson), [passesJson]);
}

export function parsePass(archive: Uint8Array): StoredPass {
  const {files, document} = readPassArchive(archive);
  const buildImageUrl = (name: string) =>
    `data:image/png;base64,${base64.encode(files[`${name}@2x.png`] ?? new Uint8Array())}`;
  return {
    document,
    imageUrls: {
      icon: buildImageUrl('icon'),
      logo: buildImageUrl('logo'),
      thumbnail: buildImageUrl('thumbnail'),
    },
  };
}

export async function installPass(pass: StoredPass): Promise<void> {
  await walletDevice.registerPass(pass.document);
  writeStoredPass(pass.document.serialNumber, pass);
}

export async function removePass({document}: StoredPass): Promise<void> {
  writeStoredPass(document.serialNumber, undefined);
  await walletDevice.unregisterPass(document);
}

async function refreshPass({document, lastModified}: StoredPass): Promise<void> {
  const {status, headers, body} = await walletDevice.fetchPass(document, lastModified);
  if (status === 304) {
    return;
  }
  if (status !== 200) {
    throw new Error(`pass fetch failed: status=${status} serialNumber=${document.serialNumber}`);
  }
  const pass = parsePass(body as Uint8Array);
  writeStoredPass(document.serialNumber, {
    ...pass,
    lastModified: headers.get('Last-Modified'),
    changeMessages: listChangeMessages(document, pass.document),
  });
}

/** What Wallet does on an update signal: lists the changed serial numbers, then fetches each. */
export async function refreshPasses(): Promise<void> {
  const passes = Object.values(readStoredPasses());
  const response =
    passes[0] &&
    (await walletDevice.listChangedPasses(passes[0].document, localStorage.getItem(TAG_KEY) ?? undefined));
  if (response?.status === 200) {
    const {serialNumbers, lastUpdated} = response.body as ChangedPasses;
    await Promise.all(
      passes.filter(pass => serialNumbers.includes(pass.document.serialNumber)).map(refreshPass),
    );
    localStorage.setItem(TAG_KEY, lastUpdated);
  }
}
