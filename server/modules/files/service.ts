import {randomUUID} from 'node:crypto';
import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import sharp from 'sharp';
import type {StoredImage} from '../../../domain/api/files';
import {MAX_IMAGE_EDGE, MAX_IMAGE_PIXELS} from '../../../domain/limits';
import type {AppContext} from '../../context';
import {TooLargeError, ValidationError} from '../../http/errors';
import {defineJob} from '../../jobs/job';
import {deleteUnreferencedFile, findFile, insertFile, type FileMetadata, type FileRecord} from './queries';

const ACCEPTED_IMAGE_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

// No image is processed twice, so libvips' cache of operations would only hold memory.
sharp.cache(false);

function throwUnreadableImage(): never {
  throw new ValidationError({file: 'We can’t read that picture. Use a JPEG, PNG or WebP file.'});
}

export async function storeFile(
  context: AppContext,
  content: Readable,
  metadata: FileMetadata,
): Promise<FileRecord> {
  const id = randomUUID();
  await context.fileStorage.writeFile(id, content);
  return insertFile(context.db, {...metadata, id, createdAt: context.clock.getCurrentTime()});
}

export async function readFileContent(context: AppContext, fileId: string): Promise<Buffer> {
  return buffer(await context.fileStorage.openFile(fileId));
}

/** Must not run in a transaction. */
export async function deleteFileIfUnused({db, fileStorage}: AppContext, fileId: string): Promise<void> {
  if (await deleteUnreferencedFile(db, fileId)) {
    await fileStorage.deleteFile(fileId);
  }
}

/** Stores `source`, a path or bytes, as an upright PNG or JPEG without metadata. */
export async function storeImage(
  context: AppContext,
  source: string | Buffer,
  uploadedBy: string,
): Promise<StoredImage> {
  const metadata = await sharp(source, {limitInputPixels: false}).metadata().catch(throwUnreadableImage);
  if (!ACCEPTED_IMAGE_FORMATS.includes(metadata.format)) {
    throwUnreadableImage();
  }
  if (metadata.width * metadata.height > MAX_IMAGE_PIXELS) {
    throw new TooLargeError(`The picture is larger than the limit of ${MAX_IMAGE_PIXELS / 1e6} megapixels.`);
  }
  const format = metadata.format === 'png' || metadata.hasAlpha ? 'png' : 'jpeg';
  const {data, info} = await sharp(source)
    .autoOrient()
    .resize(MAX_IMAGE_EDGE, MAX_IMAGE_EDGE, {fit: 'inside', withoutEnlargement: true})
    .toFormat(format)
    .toBuffer({resolveWithObject: true})
    .catch(throwUnreadableImage);
  const {width, height} = info;
  const {id, url} = await storeFile(context, Readable.from(data), {
    uploadedBy,
    contentType: `image/${format}`,
    byteCount: data.length,
    width,
    height,
  });
  return {id, url, width, height};
}

/** Throws 422 for the first of `fileIdsByField` that is set and is not a stored image. */
export async function assertStoredImages(
  context: AppContext,
  fileIdsByField: Record<string, string | null | undefined>,
): Promise<void> {
  for (const [fieldName, fileId] of Object.entries(fileIdsByField)) {
    if (fileId && !(await findFile(context.db, fileId))?.contentType.startsWith('image/')) {
      throw new ValidationError({[fieldName]: 'Please upload that picture again.'});
    }
  }
}

/** Enqueue it in the transaction that removes the last reference to the file. */
export const deleteFileJob = defineJob('delete_file');
