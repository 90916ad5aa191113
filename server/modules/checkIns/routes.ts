import {checkInRoutes} from '../../../domain/api/checkIns';
import {handleRoute} from '../../http/handler';
import {updateStaffPinHash} from './queries';
import {listCheckInLog, mergeCheckIns, resetStaffPin} from './service';
import {listTicketChanges, streamTicketChanges} from './ticketChanges';

export const routes = [
  handleRoute(checkInRoutes.listTicketChanges, ({context, user, params, query, response}) =>
    streamTicketChanges(context.db, {eventId: params.id, userId: user.id, cursor: query.cursor}, response),
  ),

  handleRoute(checkInRoutes.mergeCheckIns, async ({context, user, body}) => ({
    items: await mergeCheckIns(context, user.id, body),
    changes: body.cursor ? await listTicketChanges(context.db, {...body, userId: user.id}) : undefined,
  })),

  handleRoute(checkInRoutes.listCheckInLog, ({context, params, query}) =>
    listCheckInLog(context, params.id, query),
  ),

  handleRoute(checkInRoutes.setStaffPin, ({context, user, grant, body}) =>
    updateStaffPinHash(context.db, grant.orgId, user.id, body.pinHash),
  ),

  handleRoute(checkInRoutes.resetStaffPin, ({context, grant, params, body}) =>
    resetStaffPin(context, grant, params.userId, body.pinHash),
  ),
];
