import {MINUTE_MS} from '../../../domain/time';
import type {AppContext} from '../../context';
import {requireFound} from '../../http/errors';
import {checkInTickets} from '../checkIns/service';
import {getVisibleEvent} from '../events/service';
import {findParticipation} from '../surveys/queries';

/** Attendees enter the waiting room before the start and do not open the link again. */
const EARLY_JOIN_MS = 15 * MINUTE_MS;

/** While the event runs, checks in one of the user's tickets: their guests' tickets are not evidence of attendance. */
export async function recordOnlineAttendance(
  context: AppContext,
  eventId: string,
  userId: string,
): Promise<{joinUrl: string; isCheckedIn: boolean}> {
  const event = await getVisibleEvent(context, eventId, userId);
  const joinUrl = requireFound(event.joinUrl, 'You need a ticket to an online event to join it.');
  const tickets = (await findParticipation(context.db, eventId, userId))?.viewerTickets ?? [];
  const nowMs = context.clock.getCurrentTime().getTime();
  const isRunning = nowMs >= Date.parse(event.startsAt) - EARLY_JOIN_MS && nowMs < Date.parse(event.endsAt);
  const isCheckedIn = tickets.some(({status}) => status === 'checked_in');
  if (isCheckedIn || !tickets[0] || !isRunning || event.status !== 'published') {
    return {joinUrl, isCheckedIn};
  }
  const [checkIn] = await checkInTickets(context, {
    eventId,
    ticketIds: [tickets[0].id],
    actorId: userId,
    method: 'online',
  });
  return {joinUrl, isCheckedIn: Boolean(checkIn?.checkedInAt)};
}
