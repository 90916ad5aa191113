import {eventRoutes} from '../../../domain/api/events';
import {orderRoutes} from '../../../domain/api/orders';
import {organizationRoutes} from '../../../domain/api/organizations';
import {registrationRoutes, type ManualRegistrationInput} from '../../../domain/api/registrations';
import {getSeedTime, SEED_TIMEZONE, type SeedContext} from './seedContext';

/** A draft, an open invitation, and registrations that the team entered or refunded. */
export async function seedOrganizerWork({
  logins: {owner, admin},
  events: {gala},
}: SeedContext): Promise<void> {
  const addRegistration = (input: Omit<ManualRegistrationInput, 'tierId'>) =>
    admin.callRoute(registrationRoutes.createManualRegistration, {
      params: {id: gala.id},
      body: {...input, tierId: gala.tiers[0]?.id ?? ''},
    });
  await addRegistration({buyerName: 'Dolores Whitaker', qty: 1, paymentMethod: 'complimentary'});
  const {id, tickets} = await addRegistration({
    buyerName: 'Harold Jensen',
    qty: 3,
    holderNames: ['Harold Jensen', 'Ruth Jensen', 'Paul Jensen'],
    paymentMethod: 'check',
  });
  await owner.callRoute(orderRoutes.refundOrder, {
    params: {id},
    body: {ticketIds: tickets.slice(2).map(ticket => ticket.id), reason: 'Paul is away that weekend.'},
  });
  await owner.callRoute(organizationRoutes.createMembership, {
    params: {id: gala.orgId},
    body: {email: 'jamie@example.com', role: 'staff', eventId: gala.id},
  });
  await owner.callRoute(eventRoutes.createEvent, {
    body: {
      orgId: gala.orgId,
      title: 'Pancake Breakfast',
      kind: 'fundraiser',
      startsAt: getSeedTime(58, '08:30'),
      endsAt: getSeedTime(58, '11:00'),
      timezone: SEED_TIMEZONE,
      venue: 'Lincoln School Cafeteria',
      currency: 'USD',
    },
  });
}
