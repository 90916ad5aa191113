import {createWriteStream} from 'node:fs';
import {mkdir, open, rename, rm} from 'node:fs/promises';
import path from 'node:path';
import type {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';

export interface FileStorage {
  /** The file appears whole or not at all. */
  writeFile(fileId: string, content: Readable): Promise<void>;
  openFile(fileId: string): Promise<Readable>;
  deleteFile(fileId: string): Promise<void>;
}

/** Every server process must see the same `directory`. */
export async function createDiskFileStorage(directory: string): Promise<FileStorage> {
  await mkdir(directory, {recursive: true});
  const resolvePath = (fileId: string) => path.join(directory, path.basename(fileId));
  return {
    async writeFile(fileId, content) {
      const temporaryPath = `${resolvePath(fileId)}.partial`;
      try {
        await pipeline(content, createWriteStream(temporaryPath, {flush: true}));
        await rename(temporaryPath, resolvePath(fileId));
      } finally {
        await rm(temporaryPath, {force: true});
      }
    },
    openFile: async fileId => (await open(resolvePath(fileId))).createReadStream(),
    deleteFile: fileId => rm(resolvePath(fileId), {force: true}),
  };
}
