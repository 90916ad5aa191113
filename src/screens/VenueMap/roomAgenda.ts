import {containsInstant} from '../../../domain/program/intervals';
import {getProgramDayKey, type IndexedSession, type ProgramIndex} from '../../../domain/program/programIndex';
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
  const getStatus = (session: IndexedSession) => {
    if (session.endsAt <= now) {
      return 'Ended';
    }
    if (!session.isCancelled && containsInstant(session, now)) {
      return 'Now';
    }
    return session === nextSession ? 'Next' : null;
  };
  const entries: RoomAgenda['entries'] = roomSessions
    .filter(session => session.dayKey === day.key)
    .map(session => ({session, status: getStatus(session)}));
  const dayText =
    day.key === getProgramDayKey(now, index.event.timezone)
      ? 'today'
      : `on ${day.weekdayText}, ${day.dateText}`;
  return {
    summary: `${formatCount(entries.length, 'session')} ${dayText}`,
    entries: entries.sort(
      (left, right) => Number(left.status === 'Ended') - Number(right.status === 'Ended'),
    ),
  };
}
