import type {ManagedSpeaker} from '../../../domain/api/program';
import type {SpeakerPortal} from '../../../domain/api/speakerPortal';
import {canRemindSpeaker, describeMissingMaterials} from '../../../domain/speakerMaterials';
import {formatDateTime} from '../../../domain/time';
import type {AppContext, Transaction} from '../../context';
import {mapConstraintErrors} from '../../db/query';
import {runInTransaction} from '../../db/transaction';
import {ConflictError, requireFound, ValidationError} from '../../http/errors';
import {defineJob, enqueueRowJobs} from '../../jobs/job';
import type {EmailBlock} from '../../templates/emailBlocks';
import {createClaimLink} from '../accounts/claimLinks';
import type {Claim} from '../accounts/claimTypes';
import {upsertUserByEmail} from '../accounts/queries';
import {findEmailOrganization} from '../notifications/queries';
import {sendNotification} from '../notifications/service';
import {enqueueEmails} from '../outbox/service';
import {findProgramEntity} from '../program/queries';
import {editProgramEntity, lockProgram, updateSpeaker} from '../program/service';
import {buildOpenAppBlock} from '../system/appLinks';
import {findSpeakerPortal, listSpeakerDetails, recordReminders} from './queries';

export const remindSpeakerJob = defineJob('remind_speaker');

type MessageBuilder = (speaker: SpeakerPortal) => {title: string; body: string};

function buildPortalLinkPath(speakerId: string): string {
  return `speakers/${speakerId}`;
}

/** Returns the speaker's account, linking the one that has their email address if they have none. */
async function linkSpeakerAccount(
  transaction: Transaction,
  {id, userId, email}: ManagedSpeaker,
): Promise<string> {
  if (userId) {
    return userId;
  }
  if (!email) {
    throw new ValidationError({email: 'Add this speaker’s email address first.'});
  }
  const user = await upsertUserByEmail(transaction.db, email, transaction.clock.getCurrentTime());
  await setSpeakerAccount(transaction, id, user.id);
  return user.id;
}

function setSpeakerAccount(
  transaction: Transaction,
  speakerId: string,
  userId: string,
): Promise<ManagedSpeaker> {
  return mapConstraintErrors(updateSpeaker(transaction, speakerId, {userId}), {
    speakers_user: () =>
      new ConflictError('speaker_exists', 'That account already has a speaker profile at this event.'),
  });
}

function buildSessionBlocks({sessions, event}: SpeakerPortal): EmailBlock[] {
  return sessions
    .filter(({isCancelled}) => !isCancelled)
    .map(({title, startsAt, roomName, slidesUrl}) => ({
      type: 'table',
      title,
      rows: [
        {label: 'When', value: formatDateTime(startsAt, event.timezone)},
        {label: 'Room', value: roomName ?? 'To be announced'},
        {label: 'Slides', value: slidesUrl ? 'Received' : 'Not yet uploaded'},
      ],
    }));
}

function sendSpeakerMessage(
  context: AppContext,
  speakerId: string,
  buildMessage: MessageBuilder,
): Promise<void> {
  return editProgramEntity(context, 'speakers', speakerId, async (transaction, speaker) => {
    const {db, config} = transaction;
    const {eventId, email} = speaker;
    const userId = await linkSpeakerAccount(transaction, speaker);
    const portal = requireFound(await findSpeakerPortal(db, speakerId));
    const {title, body} = buildMessage(portal);
    await sendNotification(transaction, {
      userIds: [userId],
      eventId,
      kind: 'session',
      title,
      body,
      linkPath: buildPortalLinkPath(speakerId),
    });
    if (email) {
      const claimPath = await createClaimLink(transaction, {
        kind: 'speaker',
        title: `Speak at ${portal.event.title}`,
        subjectId: speakerId,
        invitedUserId: userId,
      });
      await enqueueEmails(transaction, [
        {
          to: email,
          subject: title,
          heading: title,
          blocks: [
            {type: 'paragraph', text: body},
            buildOpenAppBlock(config, claimPath, 'Open the speaker portal'),
            ...buildSessionBlocks(portal),
          ],
          organization: await findEmailOrganization(db, eventId),
        },
      ]);
    }
  });
}

export function inviteSpeaker(context: AppContext, speakerId: string): Promise<void> {
  return sendSpeakerMessage(context, speakerId, ({event}) => ({
    title: `You’re speaking at ${event.title}`,
    body: `${event.organizationName} invites you to add your bio, photo and slides. Attendees see them in the program.`,
  }));
}

export async function sendSpeakerReminder(context: AppContext, speakerId: string): Promise<void> {
  const speaker = await findSpeakerPortal(context.db, speakerId);
  const materials = speaker && describeMissingMaterials(speaker);
  if (materials) {
    await sendSpeakerMessage(context, speakerId, ({event}) => ({
      title: `Reminder: your ${materials} for ${event.title}`,
      body: `${event.organizationName} is still waiting for your ${materials}. It takes a few minutes in the speaker portal.`,
    }));
  }
}

/** Reminds every eligible speaker of the event, or only `speakerId`. Returns how many. */
export function remindSpeakers(context: AppContext, eventId: string, speakerId?: string): Promise<number> {
  return runInTransaction(context, async transaction => {
    const {db, clock} = transaction;
    await lockProgram(transaction, eventId);
    const now = clock.getCurrentTime();
    const speakerIds = (await listSpeakerDetails(db, eventId))
      .filter(speaker => (!speakerId || speaker.id === speakerId) && canRemindSpeaker(speaker, now.getTime()))
      .map(({id}) => id);
    await recordReminders(db, speakerIds, now);
    await enqueueRowJobs(db, remindSpeakerJob, speakerIds, 'bulk');
    return speakerIds.length;
  });
}

export async function claimSpeakerInvitation(
  transaction: Transaction,
  {subjectId, invitedUserId, claimingUserId}: Claim,
): Promise<string | undefined> {
  const speaker = await findProgramEntity(transaction.db, 'speakers', subjectId);
  if (speaker?.userId !== invitedUserId && speaker?.userId !== claimingUserId) {
    return undefined;
  }
  await setSpeakerAccount(transaction, subjectId, claimingUserId);
  return buildPortalLinkPath(subjectId);
}
