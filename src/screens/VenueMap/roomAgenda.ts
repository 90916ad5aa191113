import {getProgramDayKey, type IndexedSession, type ProgramIndex} from '../../../domain/program/programIndex';
import {getSessionStatus, moveEndedSessionsLast} from '../../../domain/program/sessionStatus';
import {findNextSession} from '../../../domain/schedule/timeline';
import {formatCount} from '../../../domain/text';

interface RoomAgenda {
  /** Such as "6 sessions today". */
  summary: string;
  entries: {session: IndexedSession; status: 'Now' | 'Next' | 'Ended' | null}[];
}

/** A room's sessions on one day, those that have ended last. The day defaults to that of its next session. */
export function buildRoomAgenda(
  index: ProgramIndex,
  roomId: string,
  now: string,
  preferredDayKey?: string,
): RoomAgenda {
  const roomSessions = index.sessions.filter(session => session.roomId === roomId);
  const anchorSession =
    roomSessions.find(session => session.dayKey === preferredDayKey) ??
    roomSessions.find(session => session.endsAt > now) ??
    roomSessions.at(-1);
  const day = index.days.find(({key}) => key === anchorSession?.dayKey);
  if (!day) {
    return {summary: 'No sessions', entries: []};
  }
  const nextSession = findNextSession(roomSessions, now);
  const entries: RoomAgenda['entries'] = moveEndedSessionsLast(roomSessions, now)
    .filter(session => session.dayKey === day.key)
    .map(session => ({
      session,
      status: getSessionStatus(session, now) ?? (session === nextSession ? 'Next' : null),
    }));
  const dayText =
    day.key === getProgramDayKey(now, index.event.timezone)
      ? 'today'
      : `on ${day.weekdayText}, ${day.dateText}`;
  return {
    summary: `${formatCount(entries.length, 'session')} ${dayText}`,
    entries,
  };
}
