import type {Session} from '../api/program';
import {groupByKeys} from '../collections';
import {hasOverlap, iterateOverlappingPairs} from './intervals';

export type BookedSession = Pick<
  Session,
  'id' | 'startsAt' | 'endsAt' | 'roomId' | 'speakerIds' | 'isCancelled'
>;

/** One room or speaker in two sessions at the same time. */
interface DoubleBooking<Item> {
  resourceType: 'room' | 'speaker';
  resourceId: string;
  sessions: [Item, Item];
}

/** Cancelled sessions book nothing. The number of pairs can be quadratic, so the search stops at `maxCount`. */
export function findDoubleBookings<Item extends BookedSession>(
  sessions: readonly Item[],
  maxCount = 10_000,
): DoubleBooking<Item>[] {
  const activeSessions = sessions.filter(session => !session.isCancelled);
  const doubleBookings: DoubleBooking<Item>[] = [];
  for (const resourceType of ['room', 'speaker'] as const) {
    const groups = groupByKeys(activeSessions, session =>
      resourceType === 'room' ? [session.roomId] : session.speakerIds,
    );
    for (const [resourceId, group] of groups) {
      for (const pair of iterateOverlappingPairs(group)) {
        if (doubleBookings.push({resourceType, resourceId, sessions: pair}) >= maxCount) {
          return doubleBookings;
        }
      }
    }
  }
  return doubleBookings;
}

/** The double bookings that saving `draft` would cause; a session with the draft's `id` is the one being edited. */
export function findDraftDoubleBookings<Item extends BookedSession>(
  draft: BookedSession,
  sessions: readonly Item[],
): (Omit<DoubleBooking<Item>, 'sessions'> & {session: Item})[] {
  return sessions
    .filter(session => session.id !== draft.id && hasOverlap(session, draft))
    .flatMap(session =>
      findDoubleBookings([draft, session]).map(({resourceType, resourceId}) => ({
        resourceType,
        resourceId,
        session,
      })),
    );
}
