import {programRoutes} from '../../../domain/api/program';
import {hasAnyRole, ORGANIZER_ROLES} from '../../../domain/roles';
import {requireFound} from '../../http/errors';
import {handleRoute} from '../../http/handler';
import {getCompressedProgram} from './compressedProgram';
import {countScheduleItems, findProgramVersion, getProgramJson, listManagedSpeakers} from './queries';
import {
  createRoom,
  createSpeaker,
  createTrack,
  deleteResource,
  updateResource,
  updateSpeaker,
} from './service';
import {createSession, deleteSession, updateSession} from './sessions';

export const routes = [
  // The handler writes the response itself: a 304, or the database's JSON text without parsing it.
  handleRoute<Omit<typeof programRoutes.getProgram, 'response'>>(
    programRoutes.getProgram,
    async ({context: {db}, user, params, request, response}) => {
      const version = requireFound(
        await findProgramVersion(db, params.id, user?.id ?? null),
        'We couldn’t find that event.',
      );
      response.set('ETag', version);
      // Not `request.fresh`: fetch adds `Cache-Control: no-cache` to every conditional request, which that treats as stale.
      if (request.get('If-None-Match')?.includes(version)) {
        response.status(304).end();
      } else if (request.acceptsEncodings('gzip')) {
        const body = await getCompressedProgram(db, params.id, version);
        response.type('json').set('Content-Encoding', 'gzip').send(body);
      } else {
        response.type('json').send(await getProgramJson(db, params.id));
      }
    },
  ),

  handleRoute(programRoutes.getProgramManagement, async ({context: {db}, params}) => ({
    scheduleItemCounts: await countScheduleItems(db, params.id),
    speakers: await listManagedSpeakers(db, params.id),
  })),

  handleRoute(programRoutes.createRoom, ({context, params, body, idempotencyKey}) =>
    createRoom(context, params.id, body, idempotencyKey),
  ),
  handleRoute(programRoutes.updateRoom, ({context, params, body}) =>
    updateResource(context, 'rooms', params.id, body),
  ),
  handleRoute(programRoutes.deleteRoom, ({context, params}) => deleteResource(context, 'rooms', params.id)),

  handleRoute(programRoutes.createTrack, ({context, params, body, idempotencyKey}) =>
    createTrack(context, params.id, body, idempotencyKey),
  ),
  handleRoute(programRoutes.updateTrack, ({context, params, body}) =>
    updateResource(context, 'tracks', params.id, body),
  ),
  handleRoute(programRoutes.deleteTrack, ({context, params}) => deleteResource(context, 'tracks', params.id)),

  handleRoute(programRoutes.createSpeaker, ({context, params, body, idempotencyKey}) =>
    createSpeaker(context, params.id, body, idempotencyKey),
  ),
  handleRoute(programRoutes.updateSpeaker, ({context, grant, params, body}) =>
    updateSpeaker(
      context,
      params.id,
      hasAnyRole(grant.roles, ORGANIZER_ROLES) ? body : {...body, email: undefined},
    ),
  ),
  handleRoute(programRoutes.deleteSpeaker, ({context, params}) =>
    deleteResource(context, 'speakers', params.id),
  ),

  handleRoute(programRoutes.createSession, ({context, params, body, idempotencyKey}) =>
    createSession(context, params.id, body, idempotencyKey),
  ),
  handleRoute(programRoutes.updateSession, ({context, params, body}) =>
    updateSession(context, params.id, body),
  ),
  handleRoute(programRoutes.deleteSession, ({context, params}) => deleteSession(context, params.id)),
];
