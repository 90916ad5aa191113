import {checkInRoutes} from '../../../domain/api/checkIns';
import {handleRoute} from '../../http/handler';
import {updateStaffPinHash} from './queries';
import {listCheckInLog, listTicketChanges, mergeCheckIns, resetStaffPin} from './service';
import {streamTicketList} from './ticketListStream';

export const routes = [
  handleRoute(checkInRoutes.listTicketChanges, ({context, user, params, query, response}) =>
    query.cursor
      ? listTicketChanges(context, params.id, user.id, query.cursor)
      : streamTicketList(context.db, params.id, user.id, response),
  ),

  handleRoute(checkInRoutes.mergeCheckIns, async ({context, user, body}) => ({
    items: await mergeCheckIns(context, user.id, body),
    changes: body.cursor ? await listTicketChanges(context, body.eventId, user.id, body.cursor) : undefined,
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
