import {ticketRoutes} from '../../../domain/api/tickets';
import {handleRoute} from '../../http/handler';
import {listHeldTickets} from './queries';

export const routes = [
  handleRoute(ticketRoutes.listTickets, async ({context, user}) => ({
    items: await listHeldTickets(context.db, user.id),
  })),
];
