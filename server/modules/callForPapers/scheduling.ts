import type {AbstractScheduleInput} from '../../../domain/api/decisions';
import type {Session} from '../../../domain/api/program';
import type {AppContext} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {ConflictError} from '../../http/errors';
import {ensureUserSpeaker} from '../program/service';
import {createSession} from '../program/sessions';
import {inviteSpeaker} from '../speakerPortal/invitations';
import {lockAbstract} from './cfp';
import {findAbstractDetail, linkAbstractSession} from './decisionQueries';
import {sendDecisions} from './decisions';

/** Creates the session of an accepted abstract with its author as first speaker, and sends the acceptance if unsent. */
export function scheduleAbstract(
  context: AppContext,
  abstractId: string,
  input: AbstractScheduleInput,
): Promise<Session> {
  return runInTransaction(context, async transaction => {
    await lockAbstract(transaction, abstractId);
    const abstract = await findAbstractDetail(transaction.db, abstractId);
    if (abstract?.decision !== 'accepted') {
      throw new ConflictError(
        'abstract_not_accepted',
        'Accept this abstract before you add it to the program.',
      );
    }
    if (abstract.sessionId) {
      throw new ConflictError('abstract_scheduled', 'This abstract is already in the program.');
    }
    const {eventId, userId, authorName, authorEmail, title, body} = abstract;
    const speaker = await ensureUserSpeaker(transaction, eventId, {
      id: userId,
      // `authorName` falls back to the email address, which must not reach the public program.
      name: authorName === authorEmail ? 'Speaker to be announced' : authorName,
      email: authorEmail,
    });
    const session = await createSession(transaction, eventId, {
      title,
      description: body,
      ...input,
      speakerIds: [speaker.id, ...(input.speakerIds ?? [])],
    });
    await linkAbstractSession(transaction.db, abstractId, session.id);
    await sendDecisions(transaction, eventId, abstractId);
    await inviteSpeaker(transaction, speaker.id);
    return session;
  });
}
