import type {Session} from '../api/program';
import {hasOverlap} from '../program/intervals';

export type TimedSession = Pick<Session, 'id' | 'startsAt' | 'endsAt' | 'isCancelled'>;

/** Identifies a pair at its present times, so that an accepted conflict is flagged again when either session moves. */
function getConflictKey(left: TimedSession, right: TimedSession): string {
  return [left, right]
    .map(({id, startsAt, endsAt}) => `${id} ${startsAt} ${endsAt}`)
    .sort()
    .join(' ');
}

/** The other `scheduledSessions` that overlap `session`, without cancelled ones and accepted conflicts. */
export function findConflictingSessions<Item extends TimedSession>(
  session: TimedSession,
  scheduledSessions: readonly Item[],
  acceptedConflictKeys?: ReadonlySet<string>,
): Item[] {
  return session.isCancelled
    ? []
    : scheduledSessions.filter(
        other =>
          other.id !== session.id &&
          !other.isCancelled &&
          hasOverlap(session, other) &&
          !acceptedConflictKeys?.has(getConflictKey(session, other)),
      );
}

export function listConflictKeys(sessions: readonly TimedSession[]): string[] {
  return [
    ...new Set(
      sessions.flatMap(session =>
        findConflictingSessions(session, sessions).map(other => getConflictKey(session, other)),
      ),
    ),
  ];
}
