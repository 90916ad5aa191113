import {buildSessionLinkPath} from '../program/linkPaths';
import type {ProgramIndex} from '../program/programIndex';
import {joinDetails} from '../text';
import {formatZonedTime, MINUTE_MS} from '../time';

export const REMINDER_LEAD_MINUTES = [5, 10, 15, 30, 60] as const;
export const DEFAULT_REMINDER_LEAD_MINUTES = 10;

/** One reminder for each scheduled session that is to take place. `leadMinutes` is null when reminders are off. */
export function buildReminders(
  {event, sessions}: ProgramIndex,
  scheduledSessionIds: ReadonlySet<string>,
  leadMinutes: number | null,
) {
  if (leadMinutes === null || event.status === 'cancelled') {
    return [];
  }
  return sessions
    .filter(session => scheduledSessionIds.has(session.id) && !session.isCancelled)
    .map(({id, title, startsAt, room}) => ({
      id: `session-${id}`,
      title,
      // A clock time, not "in 10 minutes": the system may deliver a reminder late.
      body: joinDetails(`Starts at ${formatZonedTime(startsAt, event.timezone)}`, room?.name),
      linkPath: buildSessionLinkPath(event.id, id),
      fireAtMs: Date.parse(startsAt) - leadMinutes * MINUTE_MS,
    }));
}
