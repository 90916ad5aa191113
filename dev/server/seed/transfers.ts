import {ticketRoutes} from '../../../domain/api/tickets';
import {transferRoutes} from '../../../domain/api/transfers';
import {registerAndPay} from './registrations';
import type {SeedContext} from './seedContext';

/** The owner buys two gala seats and sends one to a guest. */
export async function seedTransfers({logins: {owner}, events}: SeedContext): Promise<void> {
  const body = {holderName: 'Arjun Raman', email: 'arjun.raman@example.com'};
  await registerAndPay(owner, events.gala, 0, [body.holderName]);
  const {items} = await owner.callRoute(ticketRoutes.listTickets, {});
  const id = items.find(ticket => ticket.holderName === body.holderName)?.id ?? '';
  await owner.callRoute(transferRoutes.transferTicket, {params: {id}, body});
}
