import {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import type {Response} from 'express';

/** Reads an iterable one chunk ahead, so that a query overlaps the compression of the previous chunk. Stops if the client disconnects. */
export async function streamBody(
  response: Response,
  chunks: Readable | AsyncIterable<string>,
): Promise<void> {
  const source = chunks instanceof Readable ? chunks : Readable.from(chunks, {highWaterMark: 1});
  await pipeline(source, response).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      throw error;
    }
  });
}
