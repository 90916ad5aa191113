import type {ProfileReview, Sponsor, SponsorProfile} from '../../../domain/api/sponsors';
import type {AppContext, Transaction} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {ConflictError} from '../../http/errors';
import {getEventSummary} from '../events/queries';
import {assertStoredImages} from '../files/service';
import {sendNotification} from '../notifications/service';
import {appendOrganizerNote} from '../orders/lifecycle';
import {listOrganizerIds} from '../organizations/teamQueries';
import {acceptProfile, clearAcceptedProfile, declineProfile, getSponsor, savePendingProfile} from './queries';
import {getSponsorLinkPath, lockPaidSponsor, type SponsorActor} from './service';

export async function requestProfileReview(
  transaction: Transaction,
  sponsor: Sponsor,
  title: string,
): Promise<void> {
  const {orgId} = await getEventSummary(transaction.db, sponsor.eventId);
  await sendNotification(transaction, {
    userIds: await listOrganizerIds(transaction.db, orgId, sponsor.eventId),
    eventId: sponsor.eventId,
    kind: 'fundraising',
    title,
    body: 'Check their name, logo and link. They show on your event page once you accept them.',
    linkPath: getSponsorLinkPath(sponsor),
    includeEmail: true,
  });
}

/** An organizer's edit is accepted at once. Until a rep's edit is accepted, the event page keeps the earlier profile. */
export function updateSponsorProfile(
  context: AppContext,
  {isOrganizer}: SponsorActor,
  sponsorId: string,
  profile: SponsorProfile,
): Promise<Sponsor> {
  return runInTransaction(context, async transaction => {
    const previous = await lockPaidSponsor(transaction, sponsorId);
    await assertStoredImages(transaction, {logoFileId: profile.logoFileId});
    await savePendingProfile(transaction.db, sponsorId, profile);
    if (isOrganizer) {
      await acceptProfile(transaction.db, sponsorId);
    } else if (previous.reviewStatus !== 'pending') {
      await requestProfileReview(transaction, previous, `${previous.name} changed its sponsor profile`);
    }
    return getSponsor(transaction.db, sponsorId);
  });
}

/** Declining an edit keeps the earlier profile on the event page; declining the accepted profile hides it. */
export function reviewSponsorProfile(
  context: AppContext,
  sponsorId: string,
  {isAccepted, version, reason}: ProfileReview,
): Promise<Sponsor> {
  return runInTransaction(context, async transaction => {
    const {db} = transaction;
    const sponsor = await lockPaidSponsor(transaction, sponsorId);
    if (sponsor.version !== version) {
      throw new ConflictError('edit_conflict', 'The sponsor just changed this profile. Check it again.');
    }
    if (isAccepted) {
      await acceptProfile(db, sponsorId);
    } else {
      await declineProfile(db, sponsorId, reason ?? '');
      if (sponsor.reviewStatus !== 'pending') {
        await clearAcceptedProfile(db, sponsorId);
      }
    }
    await sendNotification(transaction, {
      userIds: sponsor.reps.map(({userId}) => userId),
      eventId: sponsor.eventId,
      kind: 'fundraising',
      title: isAccepted ? `${sponsor.name} is on the event page` : 'Your sponsor profile needs a change',
      body: isAccepted
        ? 'The organizers accepted your name, logo and link.'
        : appendOrganizerNote(`The organizers aren’t showing the latest profile of ${sponsor.name}.`, reason),
      linkPath: getSponsorLinkPath(sponsor),
      deduplicationKey: `sponsor-review ${sponsorId} ${version} ${isAccepted}`,
      includeEmail: true,
    });
    return getSponsor(db, sponsorId);
  });
}
