import {transferRoutes} from '../../../domain/api/transfers';
import {requireFound} from '../../http/errors';
import {handleRoute} from '../../http/handler';
import {listTransferredTickets} from '../tickets/queries';
import {revokeTransfer, transferTicket} from './service';

export const routes = [
  handleRoute(transferRoutes.transferTicket, async ({context, user, params, body, idempotencyKey}) => {
    await transferTicket(context, params.id, user.id, body, idempotencyKey);
    const tickets = await listTransferredTickets(context.db, user.id);
    return requireFound(
      tickets.find(ticket => ticket.id === params.id),
      'This ticket has since been taken back.',
    );
  }),

  handleRoute(transferRoutes.revokeTransfer, ({context, user, params}) =>
    revokeTransfer(context, params.id, user.id),
  ),
];
