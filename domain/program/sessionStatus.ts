import {containsInstant} from './intervals';
import type {IndexedSession} from './programIndex';

export function isRunningSession(session: IndexedSession, now: string): boolean {
  return !session.isCancelled && containsInstant(session, now);
}

export function getSessionStatus(session: IndexedSession, now: string): 'Now' | 'Ended' | null {
  if (session.endsAt <= now) {
    return 'Ended';
  }
  return isRunningSession(session, now) ? 'Now' : null;
}

/** Keeps the order within both parts. */
export function moveEndedSessionsLast(sessions: readonly IndexedSession[], now: string): IndexedSession[] {
  return [...sessions.filter(({endsAt}) => endsAt > now), ...sessions.filter(({endsAt}) => endsAt <= now)];
}
