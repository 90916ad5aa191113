import {donationRoutes} from '../../../domain/api/donations';
import {handleRoute} from '../../http/handler';
import {getDonation} from './queries';
import {createDonation, recordOfflineDonation} from './service';

export const routes = [
  handleRoute(donationRoutes.createDonation, async ({context, user, body, idempotencyKey}) =>
    getDonation(context.db, await createDonation(context, user, body, idempotencyKey)),
  ),

  handleRoute(donationRoutes.recordOfflineDonation, async ({context, params, body, idempotencyKey}) =>
    getDonation(context.db, await recordOfflineDonation(context, params.id, body, idempotencyKey)),
  ),
];
