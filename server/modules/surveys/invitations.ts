import {isSurveyOpen} from '../../../domain/surveys';
import type {AppContext} from '../../context';
import {defineJob} from '../../jobs/job';
import {getEventSummary} from '../events/queries';
import {sendNotificationInBatches} from '../notifications/batches';
import {listNonrespondentIds, updateInvitationTime} from './queries';

export const sendSurveyInvitationsJob = defineJob('send_survey_invitations');

/** Invites each ticket holder once, even when the job repeats or the event is extended and ends again. */
export async function sendSurveyInvitations(context: AppContext, eventId: string): Promise<void> {
  const now = context.clock.getCurrentTime();
  const event = await getEventSummary(context.db, eventId);
  if (!isSurveyOpen(event, now.getTime())) {
    return;
  }
  await sendNotificationInBatches(context, {
    userIds: await listNonrespondentIds(context.db, eventId),
    eventId,
    kind: 'survey',
    title: `How was ${event.title}?`,
    body: `${event.organizationName} would love to hear from you. The survey is short and anonymous. If you checked in, it also unlocks your certificate of attendance.`,
    linkPath: `events/${eventId}/survey`,
    deduplicationKey: `survey:${eventId}`,
    includeEmail: true,
  });
  await updateInvitationTime(context.db, eventId, now);
}
