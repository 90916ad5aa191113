import {speakerPortalRoutes} from '../../../domain/api/speakerPortal';
import {requireFound} from '../../http/errors';
import {handleRoute} from '../../http/handler';
import {inviteSpeaker, remindSpeakers} from './invitations';
import {findSpeakerPortal, listSpeakerDetails, listUserPortals} from './queries';
import {setSessionSlides, uploadSlides} from './slides';

export const routes = [
  handleRoute(speakerPortalRoutes.listOwnSpeakers, async ({context, user}) => ({
    items: await listUserPortals(context.db, user.id),
  })),

  handleRoute(speakerPortalRoutes.listSpeakers, async ({context, params}) => ({
    items: await listSpeakerDetails(context.db, params.id),
  })),

  handleRoute(speakerPortalRoutes.getSpeakerPortal, async ({context, params}) =>
    requireFound(await findSpeakerPortal(context.db, params.id)),
  ),

  handleRoute(speakerPortalRoutes.inviteSpeaker, ({context, params}) => inviteSpeaker(context, params.id)),

  handleRoute(speakerPortalRoutes.remindSpeakers, async ({context, params, body}) => ({
    sentCount: await remindSpeakers(context, params.id, body.speakerId),
  })),

  handleRoute(speakerPortalRoutes.uploadSlides, ({context, user, params: {id: speakerId, sessionId}, file}) =>
    uploadSlides(context, {speakerId, sessionId}, file, user.id),
  ),

  handleRoute(speakerPortalRoutes.deleteSlides, async ({context, params: {id: speakerId, sessionId}}) => {
    await setSessionSlides(context, {speakerId, sessionId}, null);
  }),
];
