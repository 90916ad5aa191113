import type {Response} from 'express';
import {streamBody} from './streamBody';

/** The extension of `fileName` sets the media type. */
function setAttachment(response: Response, fileName: string): Response {
  return response.attachment(fileName.replace(/[\\/]/g, '-'));
}

export function sendDownload(response: Response, fileName: string, content: Buffer | string): void {
  setAttachment(response, fileName).send(content);
}

export function streamDownload(
  response: Response,
  fileName: string,
  chunks: AsyncIterable<string>,
): Promise<void> {
  return streamBody(setAttachment(response, fileName), chunks);
}
