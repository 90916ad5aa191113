import type {User} from '../../../domain/api/accounts';
import {findSponsorRep, MAX_REPS_PER_SPONSOR, type Sponsor} from '../../../domain/api/sponsors';
import type {AppContext, Transaction} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {ConflictError, ForbiddenError} from '../../http/errors';
import {createClaimLink} from '../accounts/claimLinks';
import type {Claim} from '../accounts/claimTypes';
import {upsertUserByEmail} from '../accounts/queries';
import {getEventSummary} from '../events/queries';
import {findEmailOrganization} from '../notifications/queries';
import {sendNotification} from '../notifications/service';
import {upsertMembership} from '../organizations/queries';
import {enqueueEmails} from '../outbox/service';
import {buildOpenAppBlock} from '../system/appLinks';
import {buildEventBlock} from '../tickets/emailBlocks';
import {deleteReps, upsertRep} from './repQueries';
import {getSponsorLinkPath, lockPaidSponsor, type SponsorActor} from './service';

export async function addRep(
  {db, clock}: Transaction,
  {id, eventId}: Pick<Sponsor, 'id' | 'eventId'>,
  userId: string,
): Promise<{id: string}> {
  const {orgId} = await getEventSummary(db, eventId);
  const membership = await upsertMembership(db, {
    userId,
    orgId,
    eventId,
    role: 'sponsor',
    createdAt: clock.getCurrentTime(),
  });
  return upsertRep(db, id, membership.id);
}

/** Repeating an invitation sends its email again. */
export function inviteRep(
  context: AppContext,
  inviter: User,
  sponsorId: string,
  email: string,
): Promise<{id: string}> {
  return runInTransaction(context, async transaction => {
    const {db, clock, config} = transaction;
    const sponsor = await lockPaidSponsor(transaction, sponsorId);
    const {id: invitedUserId} = await upsertUserByEmail(db, email, clock.getCurrentTime());
    if (sponsor.reps.length >= MAX_REPS_PER_SPONSOR && !findSponsorRep(sponsor, invitedUserId)) {
      throw new ConflictError('rep_limit', `A sponsor can have up to ${MAX_REPS_PER_SPONSOR} reps.`);
    }
    const rep = await addRep(transaction, sponsor, invitedUserId);
    const event = await getEventSummary(db, sponsor.eventId);
    const title = `Represent ${sponsor.name} at ${event.title}`;
    const body = `You can ${sponsor.leadScanning ? 'scan badges to collect leads, ' : ''}edit the sponsor’s profile and invite colleagues.`;
    const claimPath = await createClaimLink(transaction, {
      kind: 'sponsor',
      title,
      subjectId: sponsorId,
      invitedUserId,
    });
    await sendNotification(transaction, {
      userIds: [invitedUserId],
      eventId: event.id,
      kind: 'team',
      title,
      body,
      linkPath: getSponsorLinkPath(sponsor),
      deduplicationKey: `sponsor-rep ${rep.id}`,
    });
    await enqueueEmails(transaction, [
      {
        to: email,
        subject: title,
        heading: `You’re a rep for ${sponsor.name}`,
        organization: await findEmailOrganization(db, event.id),
        blocks: [
          {type: 'paragraph', text: `${inviter.name || event.organizationName} added you as a rep. ${body}`},
          buildEventBlock(event),
          buildOpenAppBlock(config, claimPath, 'Accept invitation'),
        ],
      },
    ]);
    return rep;
  });
}

export function removeRep(
  context: AppContext,
  {user, isOrganizer}: SponsorActor,
  sponsorId: string,
  repId: string,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const rep = (await lockPaidSponsor(transaction, sponsorId)).reps.find(({id}) => id === repId);
    if (rep?.isPayer && !isOrganizer && rep.userId !== user.id) {
      throw new ForbiddenError('Only an organizer can remove the person who paid.');
    }
    await deleteReps(transaction.db, sponsorId, repId);
  });
}

/** Moves the rep's access to the account that opened the invitation. */
export async function claimRep(
  transaction: Transaction,
  {subjectId, invitedUserId, claimingUserId}: Claim,
): Promise<string | undefined> {
  const sponsor = await lockPaidSponsor(transaction, subjectId);
  const invitedRep = findSponsorRep(sponsor, invitedUserId);
  if (invitedRep && invitedUserId !== claimingUserId) {
    await deleteReps(transaction.db, sponsor.id, invitedRep.id);
    await addRep(transaction, sponsor, claimingUserId);
  }
  return invitedRep && getSponsorLinkPath(sponsor);
}
