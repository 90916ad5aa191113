import {ROLE_DESCRIPTIONS, ROLE_LABELS} from '../../../domain/api/organizations';
import type {TeamMember} from '../../../domain/api/team';
import type {Transaction} from '../../context';
import {createClaimLink} from '../accounts/claimLinks';
import type {Claim} from '../accounts/claimTypes';
import {sendNotification} from '../notifications/service';
import {enqueueEmails} from '../outbox/service';
import {buildOpenAppBlock} from '../system/appLinks';
import {getOrganization, lockOrganization} from './queries';
import {findMember, saveMembership} from './teamQueries';

function getManagementLinkPath({eventId}: TeamMember): string {
  return eventId ? `events/${eventId}/manage` : 'home/Manage';
}

export async function sendInvitation(
  transaction: Transaction,
  member: TeamMember,
  inviterName: string,
): Promise<void> {
  const {name, contactEmail} = await getOrganization(transaction.db, member.orgId);
  const roleText = `the role “${ROLE_LABELS[member.role]}” for ${member.eventTitle ?? 'all events'}`;
  await sendNotification(transaction, {
    userIds: [member.userId],
    eventId: member.eventId,
    kind: 'team',
    title: `You’re on the team at ${name}`,
    body: `You have ${roleText}.`,
    linkPath: getManagementLinkPath(member),
    deduplicationKey: `membership ${member.id}`,
  });
  if (member.email) {
    const title = `Join the team at ${name}`;
    const claimPath = await createClaimLink(transaction, {
      kind: 'membership',
      title,
      subjectId: member.id,
      invitedUserId: member.userId,
    });
    await enqueueEmails(transaction, [
      {
        to: member.email,
        subject: title,
        heading: 'You’re invited to the team',
        organization: {name, contactEmail},
        blocks: [
          {type: 'paragraph', text: `${inviterName || name} gave you ${roleText}.`},
          {type: 'paragraph', text: `What you can do: ${ROLE_DESCRIPTIONS[member.role].toLowerCase()}.`},
          buildOpenAppBlock(transaction.config, claimPath, 'Accept invitation'),
          {type: 'footnote', text: `Or sign in to Turnout as ${member.email} and open the Manage tab.`},
        ],
      },
    ]);
  }
}

/** Moves the membership to the account that opened the invitation. */
export async function claimMembership(
  {db}: Transaction,
  {subjectId, invitedUserId, claimingUserId}: Claim,
): Promise<string | undefined> {
  const orgId = (await findMember(db, subjectId))?.orgId;
  if (orgId) {
    await lockOrganization(db, orgId);
  }
  const member = await findMember(db, subjectId);
  if (member?.userId !== invitedUserId) {
    return undefined;
  }
  await saveMembership(db, {...member, userId: claimingUserId});
  return getManagementLinkPath(member);
}
