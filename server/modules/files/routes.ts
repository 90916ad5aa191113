import {pipeline} from 'node:stream/promises';
import {fileRoutes} from '../../../domain/api/files';
import {requireFound} from '../../http/errors';
import {handleRoute} from '../../http/handler';
import {findFile} from './queries';
import {storeImage} from './service';

export const routes = [
  handleRoute(fileRoutes.uploadImage, ({context, user, file}) => storeImage(context, file.path, user.id)),

  handleRoute(fileRoutes.getFile, async ({context, params, response}) => {
    const file = requireFound(await findFile(context.db, params.id));
    const content = await context.fileStorage.openFile(file.id);
    response.set({
      'Content-Type': file.contentType,
      'Content-Length': String(file.byteCount),
      'Cache-Control': 'private, max-age=31536000, immutable',
    });
    await pipeline(content, response).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
        throw error;
      }
    });
  }),
];
