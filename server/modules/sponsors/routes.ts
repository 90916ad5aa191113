import {sponsorRoutes} from '../../../domain/api/sponsors';
import {handleRoute} from '../../http/handler';
import {archivePackage, createPackage, getPackage, updatePackage} from './packages';
import {reviewSponsorProfile, updateSponsorProfile} from './profiles';
import {createSponsor, recordOfflineSponsor} from './purchases';
import {getSponsor} from './queries';
import {refundSponsor} from './refunds';
import {inviteRep, removeRep} from './reps';
import {authorizeSponsorActor, getSponsorship} from './service';

export const routes = [
  handleRoute(sponsorRoutes.getSponsorship, ({context, user, params}) =>
    getSponsorship(context, params.id, user.id),
  ),

  handleRoute(sponsorRoutes.createSponsorPackage, async ({context, params, body, idempotencyKey}) =>
    getPackage(context.db, await createPackage(context, params.id, body, idempotencyKey)),
  ),

  handleRoute(sponsorRoutes.updateSponsorPackage, ({context, params, body}) =>
    updatePackage(context, params.id, body),
  ),

  handleRoute(sponsorRoutes.archiveSponsorPackage, ({context, params}) => archivePackage(context, params.id)),

  handleRoute(sponsorRoutes.createSponsor, ({context, user, params, body, idempotencyKey}) =>
    createSponsor(context, user, params.id, body, idempotencyKey),
  ),

  handleRoute(sponsorRoutes.recordOfflineSponsor, async ({context, user, params, body, idempotencyKey}) =>
    getSponsor(context.db, await recordOfflineSponsor(context, user, params.id, body, idempotencyKey)),
  ),

  handleRoute(sponsorRoutes.updateSponsorProfile, async request =>
    updateSponsorProfile(
      request.context,
      await authorizeSponsorActor(request),
      request.params.id,
      request.body,
    ),
  ),

  handleRoute(sponsorRoutes.reviewSponsorProfile, ({context, params, body}) =>
    reviewSponsorProfile(context, params.id, body),
  ),

  handleRoute(sponsorRoutes.refundSponsor, ({context, user, params}) =>
    refundSponsor(context, params.id, user.id),
  ),

  handleRoute(sponsorRoutes.inviteSponsorRep, async request => {
    const {user} = await authorizeSponsorActor(request);
    return inviteRep(request.context, user, request.params.id, request.body.email);
  }),

  handleRoute(sponsorRoutes.removeSponsorRep, async request =>
    removeRep(request.context, await authorizeSponsorActor(request), request.params.id, request.params.repId),
  ),
];
