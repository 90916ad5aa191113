import {ticketRoutes} from '../../../domain/api/tickets';
import {sendDownload} from '../../http/download';
import {requireFound} from '../../http/errors';
import {handleRoute} from '../../http/handler';
import {renderEventCalendar} from './calendar';
import {renameTicketHolder} from './holderName';
import {listHeldTickets, listTransferredTickets} from './queries';

export const routes = [
  handleRoute(ticketRoutes.listTickets, async ({context, user}) => ({
    items: await listHeldTickets(context.db, user.id),
    transferredItems: await listTransferredTickets(context.db, user.id),
  })),

  handleRoute(ticketRoutes.updateTicket, async ({context, user, params, body}) => {
    await renameTicketHolder(context, params.id, user.id, body.holderName);
    return {id: params.id, holderName: body.holderName};
  }),

  handleRoute(ticketRoutes.getTicketCalendar, async ({context, user, grant, response}) => {
    sendDownload(
      response,
      'event.ics',
      await renderEventCalendar(context, requireFound(grant.eventId), user.id),
    );
  }),
];
