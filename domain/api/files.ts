import {z} from 'zod';
import {MAX_IMAGE_BYTES} from '../limits';
import {AUTHENTICATED_ACCESS, requireCredential} from './access';
import {idSchema} from './primitives';
import {defineRoute} from './route';

export const storedImageSchema = z.object({
  id: idSchema,
  /** Relative to the server's address, like every file URL in a response. */
  url: z.string(),
  width: z.int(),
  height: z.int(),
});
export type StoredImage = z.infer<typeof storedImageSchema>;

export function getFileId(fileUrl: string | null | undefined): string | null {
  return fileUrl?.split('/').at(-1) ?? null;
}

export const fileRoutes = {
  uploadImage: defineRoute({
    method: 'post',
    path: '/images',
    summary: 'Store an image, resized and without its metadata',
    access: AUTHENTICATED_ACCESS,
    upload: {maxBytes: MAX_IMAGE_BYTES},
    response: storedImageSchema,
    rateLimit: {requestCount: 200, windowSeconds: 3600},
  }),
  getFile: defineRoute({
    method: 'get',
    path: '/files/:id',
    summary: 'Download a stored file',
    access: requireCredential('The unguessable file ID'),
    responseType: 'application/octet-stream',
  }),
};
