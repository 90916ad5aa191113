import type {IndexedSession} from '../program/programIndex';
import {getSessionChangeKind, type SessionSlot} from '../program/sessionChanges';
import {formatDay, formatTime} from '../time';

/** A scheduled session as its user last saw it. The room's name is kept, since the room may be deleted. */
export interface SeenSlot extends SessionSlot {
  roomName: string | null;
}

export function captureSlot({startsAt, endsAt, roomId, room, isCancelled}: IndexedSession): SeenSlot {
  return {startsAt, endsAt, roomId, roomName: room?.name ?? null, isCancelled};
}

/** Such as "Moved from 2:00 PM, Room 101"; null when `session` is as the user last saw it. */
export function describeUnseenChange(
  seen: SeenSlot | undefined,
  session: IndexedSession,
  timezone: string,
): string | null {
  const kind = seen && getSessionChangeKind(seen, session);
  if (!seen || !kind) {
    return null;
  }
  if (kind !== 'moved') {
    return kind === 'cancelled' ? 'Cancelled' : 'No longer cancelled';
  }
  const seenDay = formatDay(seen.startsAt, timezone);
  const hasNewRoom = seen.roomId !== session.roomId;
  const previousValues = [
    seenDay !== session.dayText && seenDay,
    seen.startsAt !== session.startsAt && formatTime(seen.startsAt, timezone),
    hasNewRoom && seen.roomName,
  ].filter(Boolean);
  if (previousValues.length > 0) {
    return `Moved from ${previousValues.join(', ')}`;
  }
  return hasNewRoom ? `Now in ${session.room?.name}` : `End moved from ${formatTime(seen.endsAt, timezone)}`;
}
