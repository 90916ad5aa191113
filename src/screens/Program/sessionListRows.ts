import {groupByKeys} from '../../../domain/collections';
import {containsInstant} from '../../../domain/program/intervals';
import type {IndexedSession} from '../../../domain/program/programIndex';

/** A heading stands for the sessions that start with `session`. */
export type SessionListRow =
  | {type: 'session'; session: IndexedSession}
  | {type: 'heading'; session: IndexedSession; sessions: IndexedSession[]};

export function buildSessionListRows(allSessions: readonly IndexedSession[]): SessionListRow[] {
  return [...groupByKeys(allSessions, session => [session.startsAt]).values()].flatMap(sessions => [
    ...sessions.slice(0, 1).map(session => ({type: 'heading' as const, session, sessions})),
    ...sessions.map(session => ({type: 'session' as const, session})),
  ]);
}

export function isRunningGroup(row: SessionListRow | undefined, now: string): boolean {
  return (
    row?.type === 'heading' &&
    row.sessions.some(session => !session.isCancelled && containsInstant(session, now))
  );
}

/** The latest heading with a running session, else the next to start; -1 when all have ended. */
export function findCurrentRowIndex(rows: readonly SessionListRow[], now: string): number {
  const runningIndex = rows.map(row => isRunningGroup(row, now)).lastIndexOf(true);
  const nextIndex = rows.findIndex(row => row.session.startsAt > now);
  // In a pause, an all-day session must not pull the list back to the morning.
  const isSuperseded = rows.some(
    (row, index) => row.type === 'heading' && index > runningIndex && index < nextIndex,
  );
  return runningIndex < 0 || isSuperseded ? nextIndex : runningIndex;
}
