import {raffleRoutes} from '../../../domain/api/raffles';
import {handleRoute} from '../../http/handler';
import {createEntry} from './entries';
import {drawRaffle, getRaffle, saveRaffle} from './service';

export const routes = [
  handleRoute(raffleRoutes.getRaffle, ({context, user, params}) => getRaffle(context, params.id, user.id)),

  handleRoute(raffleRoutes.saveRaffle, async ({context, user, params, body}) => {
    await saveRaffle(context, params.id, body, user.id);
    return getRaffle(context, params.id, user.id);
  }),

  handleRoute(raffleRoutes.drawRaffle, async ({context, user, params}) => {
    await drawRaffle(context, params.id, user.id);
    return getRaffle(context, params.id, user.id);
  }),

  handleRoute(raffleRoutes.createRaffleEntry, ({context, user, body, idempotencyKey}) =>
    createEntry(context, user, body, idempotencyKey),
  ),
];
