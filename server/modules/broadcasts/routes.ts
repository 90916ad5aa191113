import {broadcastRoutes} from '../../../domain/api/broadcasts';
import type {AppContext} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {requireFound} from '../../http/errors';
import {handleRoute} from '../../http/handler';
import {createEntityOnce} from '../../http/idempotency';
import {getEventSummary} from '../events/queries';
import {countAudience} from './audienceQueries';
import {findBroadcast, listBroadcasts} from './queries';
import {
  cancelBroadcast,
  createBroadcast,
  deleteBroadcast,
  replaceBroadcast,
  retryBroadcast,
  sendTestBroadcast,
} from './service';

async function getBroadcast({db}: AppContext, broadcastId: string) {
  return requireFound(await findBroadcast(db, broadcastId));
}

export const routes = [
  handleRoute(broadcastRoutes.createBroadcast, async ({context, body, idempotencyKey}) => {
    const broadcastId = await createEntityOnce(context, idempotencyKey, (transaction, id) =>
      createBroadcast(transaction, id, body.eventId, body),
    );
    return getBroadcast(context, broadcastId);
  }),

  handleRoute(broadcastRoutes.listBroadcasts, async ({context, params}) => ({
    items: await listBroadcasts(context.db, params.id),
  })),

  handleRoute(broadcastRoutes.countAudience, async ({context: {db}, params, query}) =>
    countAudience(db, await getEventSummary(db, params.id), query),
  ),

  handleRoute(broadcastRoutes.sendTestBroadcast, ({context, params, user, body}) =>
    runInTransaction(context, transaction => sendTestBroadcast(transaction, params.id, user, body)),
  ),

  handleRoute(broadcastRoutes.getBroadcast, ({context, params}) => getBroadcast(context, params.id)),

  handleRoute(broadcastRoutes.replaceBroadcast, async ({context, params, body, idempotencyKey}) => {
    await createEntityOnce(context, idempotencyKey, transaction =>
      replaceBroadcast(transaction, params.id, body),
    );
    return getBroadcast(context, params.id);
  }),

  handleRoute(broadcastRoutes.cancelBroadcast, async ({context, params}) => {
    await runInTransaction(context, transaction => cancelBroadcast(transaction, params.id));
    return getBroadcast(context, params.id);
  }),

  handleRoute(broadcastRoutes.retryBroadcast, async ({context, params}) => {
    await runInTransaction(context, transaction => retryBroadcast(transaction, params.id));
    return getBroadcast(context, params.id);
  }),

  handleRoute(broadcastRoutes.deleteBroadcast, ({context, params}) =>
    runInTransaction(context, transaction => deleteBroadcast(transaction, params.id)),
  ),
];
