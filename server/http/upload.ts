import {rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {promisify} from 'node:util';
import type {Request, Response} from 'express';
import multer, {MulterError} from 'multer';
import {formatSizeLimitMessage} from '../../domain/limits';
import {TooLargeError, ValidationError} from './errors';

const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

export interface UploadedFile {
  /** A temporary file, deleted when the response ends. */
  path: string;
  originalName: string;
  byteCount: number;
}

export async function receiveUpload(
  request: Request,
  response: Response,
  maxBytes: number,
): Promise<UploadedFile> {
  const sizeError = new TooLargeError(formatSizeLimitMessage(maxBytes));
  if (Number(request.get('Content-Length')) > maxBytes + MULTIPART_OVERHEAD_BYTES) {
    throw sizeError;
  }
  const parser = multer({
    dest: tmpdir(),
    defParamCharset: 'utf8',
    limits: {fileSize: maxBytes, files: 1, fields: 10},
  });
  try {
    await promisify(parser.single('file'))(request, response);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).syscall) {
      throw error;
    }
    throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? sizeError
      : new ValidationError({file: 'The upload was incomplete. Please try again.'});
  }
  const {file} = request;
  if (!file) {
    throw new ValidationError({file: 'Choose a file to upload.'});
  }
  return {path: file.path, originalName: file.originalname, byteCount: file.size};
}

export function deleteUpload(file: UploadedFile): Promise<void> {
  return rm(file.path, {force: true});
}
