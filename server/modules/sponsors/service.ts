import type {User} from '../../../domain/api/accounts';
import {eventSummarySchema} from '../../../domain/api/events';
import type {Sponsor, Sponsorship} from '../../../domain/api/sponsors';
import {hasAnyRole, ORGANIZER_ROLES} from '../../../domain/roles';
import type {AppContext, Transaction} from '../../context';
import type {Database} from '../../db/query';
import type {AccessGrant} from '../../http/authorization';
import {ConflictError, requireFound} from '../../http/errors';
import {getVisibleEvent} from '../events/service';
import {lockPurchase} from '../payments/purchases';
import {listPackages} from './packageQueries';
import {getSponsor, listSponsorListings, listSponsors} from './queries';
import {findRepMembershipId} from './repQueries';

export interface SponsorActor {
  user: User;
  isOrganizer: boolean;
}

export function getSponsorLinkPath({id, eventId}: Pick<Sponsor, 'id' | 'eventId'>): string {
  return `events/${eventId}/sponsors/${id}`;
}

/** Returns the rep's membership ID. Throws 404 unless `userId` represents the sponsor. */
export async function authorizeRep(db: Database, sponsorId: string, userId: string): Promise<string> {
  return requireFound(await findRepMembershipId(db, sponsorId, userId));
}

/** Throws 404 unless the caller organizes the event or represents the sponsor in `params.id`. */
export async function authorizeSponsorActor({
  context,
  user,
  grant,
  params,
}: {
  context: AppContext;
  user: User;
  grant: AccessGrant;
  params: {id: string};
}): Promise<SponsorActor> {
  const isOrganizer = hasAnyRole(grant.roles, ORGANIZER_ROLES);
  if (!isOrganizer) {
    await authorizeRep(context.db, params.id, user.id);
  }
  return {user, isOrganizer};
}

export async function lockPaidSponsor(transaction: Transaction, sponsorId: string): Promise<Sponsor> {
  await lockPurchase(transaction, sponsorId);
  const sponsor = await getSponsor(transaction.db, sponsorId);
  if (sponsor.status !== 'paid') {
    throw new ConflictError('sponsor_refunded', 'This sponsorship was refunded.');
  }
  return sponsor;
}

export async function getSponsorship(
  context: AppContext,
  eventId: string,
  viewerId: string,
): Promise<Sponsorship> {
  const {db} = context;
  const event = await getVisibleEvent(context, eventId, viewerId);
  const isOrganizer = hasAnyRole(event.viewerRoles, ORGANIZER_ROLES);
  const [packages, listings, sponsors] = await Promise.all([
    listPackages(db, eventId),
    listSponsorListings(db, eventId),
    listSponsors(db, eventId, isOrganizer ? undefined : viewerId),
  ]);
  return {
    event: eventSummarySchema.parse(event),
    acceptsCards: event.acceptsCards,
    isOrganizer,
    packages,
    listings,
    sponsors,
  };
}
