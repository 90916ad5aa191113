import type {Decision} from '../../../domain/api/decisions';
import {isDecided} from '../../../domain/callForPapers';
import type {AppContext} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {ConflictError} from '../../http/errors';
import {defineJob, enqueueRowJobs} from '../../jobs/job';
import {sendNotification} from '../notifications/service';
import {lockCfp} from './cfp';
import {
  findSentDecision,
  listDecisionStates,
  markDecisionsSent,
  updateDecisions,
  type DecisionState,
} from './decisionQueries';

export const notifyAuthorJob = defineJob('notify_abstract_author');

function assertDecisionAllowed(state: DecisionState, decision: Decision | null): void {
  if (state.sessionId && decision !== 'accepted') {
    throw new ConflictError(
      'abstract_scheduled',
      `“${state.title}” is in the program. Cancel its session first.`,
    );
  }
  if (decision === null && isDecided(state)) {
    throw new ConflictError(
      'decision_sent',
      `The author of “${state.title}” already has a decision. You can change it, but not clear it.`,
    );
  }
}

/** Applies `decision` to all of `abstractIds` or to none. */
export function saveDecisions(
  context: AppContext,
  eventId: string,
  abstractIds: readonly string[],
  decision: Decision | null,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    await lockCfp(transaction, eventId);
    const states = await listDecisionStates(transaction.db, eventId, abstractIds);
    if (states.length < new Set(abstractIds).size) {
      throw new ConflictError(
        'abstract_unavailable',
        'One of these abstracts is no longer submitted. Check the list and try again.',
      );
    }
    states.forEach(state => assertDecisionAllowed(state, decision));
    await updateDecisions(transaction.db, abstractIds, decision);
  });
}

/** Sends every unsent decision of the event, or only that of `abstractId`. Returns how many were sent. */
export function sendDecisions(context: AppContext, eventId: string, abstractId?: string): Promise<number> {
  return runInTransaction(context, async transaction => {
    const {db, clock} = transaction;
    await lockCfp(transaction, eventId);
    const sentIds = await markDecisionsSent(db, eventId, clock.getCurrentTime(), abstractId);
    await enqueueRowJobs(db, notifyAuthorJob, sentIds, 'bulk');
    return sentIds.length;
  });
}

export function notifyAuthor(context: AppContext, abstractId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    const sentDecision = await findSentDecision(transaction.db, abstractId);
    if (!sentDecision) {
      return;
    }
    const {eventId, eventTitle, userId, title, status, decisionSentAt, sessionId} = sentDecision;
    const nextStepText = sessionId ? 'See its time and' : 'Once it has a time and a room, you can';
    const content =
      status === 'accepted'
        ? {
            title: `Your talk was accepted for ${eventTitle}`,
            body: `Congratulations! “${title}” was accepted. ${nextStepText} add your bio and slides under Profile › My talks.`,
          }
        : {
            title: `Your abstract for ${eventTitle}`,
            body: `Thank you for submitting “${title}”. We’re sorry that we couldn’t include it in the program this time.`,
          };
    await sendNotification(transaction, {
      ...content,
      userIds: [userId],
      eventId,
      kind: 'abstract',
      linkPath: 'talks',
      includeEmail: true,
      deduplicationKey: `decision:${abstractId}:${decisionSentAt}`,
    });
  });
}
