import {hasAnyRole, ORGANIZER_ROLES} from '../../../domain/roles';
import type {AppContext} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {ConflictError, ForbiddenError, NotFoundError, requireFound} from '../../http/errors';
import {lockTicket, updateTicket} from './queries';

/** The buyer and the holder can change the name until check-in, and an organizer also after it. */
export function renameTicketHolder(
  context: AppContext,
  ticketId: string,
  actorId: string,
  holderName: string,
): Promise<void> {
  return runInTransaction(context, async ({db}) => {
    const ticket = requireFound(await lockTicket(db, ticketId, actorId));
    const isOrganizer = hasAnyRole(ticket.actorRoles, ORGANIZER_ROLES);
    if (!isOrganizer && actorId !== ticket.buyerUserId && actorId !== ticket.holderUserId) {
      throw ticket.actorRoles.length > 0 ? new ForbiddenError() : new NotFoundError();
    }
    if (ticket.status === 'void') {
      throw new ConflictError('ticket_void', 'The name on a cancelled or refunded ticket can’t be changed.');
    }
    if (ticket.status === 'checked_in' && !isOrganizer) {
      throw new ConflictError('ticket_checked_in', 'After check-in, only the organizer can change the name.');
    }
    await updateTicket(db, ticketId, {holderName});
  });
}
