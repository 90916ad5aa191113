import {fileRoutes} from '../../../domain/api/files';
import {requireFound} from '../../http/errors';
import {handleRoute} from '../../http/handler';
import {streamBody} from '../../http/streamBody';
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
    await streamBody(response, content);
  }),
];
