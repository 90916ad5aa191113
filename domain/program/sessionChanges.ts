import type {Session} from '../api/program';

/** The fields of a session that decide where an attendee has to be. */
export type SessionSlot = Pick<Session, 'startsAt' | 'endsAt' | 'roomId' | 'isCancelled'>;

export type SessionChangeKind = 'moved' | 'cancelled' | 'reinstated';

/** Returns null for an edit of which attendees need not be notified. */
export function getSessionChangeKind(previous: SessionSlot, current: SessionSlot): SessionChangeKind | null {
  if (previous.isCancelled !== current.isCancelled) {
    return current.isCancelled ? 'cancelled' : 'reinstated';
  }
  const hasMoved =
    previous.startsAt !== current.startsAt ||
    previous.endsAt !== current.endsAt ||
    previous.roomId !== current.roomId;
  return hasMoved && !current.isCancelled ? 'moved' : null;
}

/** False for a correction to a session that has ended by `now`. */
export function shouldNotifyOfChange(previous: SessionSlot, current: SessionSlot, now: string): boolean {
  return getSessionChangeKind(previous, current) !== null && (previous.endsAt > now || current.endsAt > now);
}
