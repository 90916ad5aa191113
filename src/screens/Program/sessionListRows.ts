import type {IndexedSession} from '../../../domain/program/programIndex';
import {isRunningSession} from '../../../domain/program/sessionStatus';

/** A heading stands for the sessions that start with `session`. */
export type SessionListRow =
  | {type: 'session'; session: IndexedSession}
  | {type: 'heading'; session: IndexedSession; sessions: IndexedSession[]};

/** `sessions` are ordered by start. */
export function buildSessionListRows(sessions: readonly IndexedSession[]): SessionListRow[] {
  const rows: SessionListRow[] = [];
  let group: IndexedSession[] = [];
  for (const session of sessions) {
    if (session.startsAt !== group[0]?.startsAt) {
      group = [];
      rows.push({type: 'heading', session, sessions: group});
    }
    group.push(session);
    rows.push({type: 'session', session});
  }
  return rows;
}

export function isRunningGroup(row: SessionListRow, now: string): boolean {
  return row.type === 'heading' && row.sessions.some(session => isRunningSession(session, now));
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
