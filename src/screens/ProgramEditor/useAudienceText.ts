import type {Session} from '../../../domain/api/program';
import {shouldNotifyOfChange, type SessionSlot} from '../../../domain/program/sessionChanges';
import {formatCount} from '../../../domain/text';
import {useScheduleItemCounts} from '../../api/programEditor';
import {useCurrentInstant} from '../../hooks/useCurrentTime';

/** Says how many users have `session` in their schedule, and whether changing it to `nextSlot` notifies them. */
export function useAudienceText(session: Session, nextSlot: SessionSlot): string {
  const counts = useScheduleItemCounts(session.eventId);
  const now = useCurrentInstant();
  const count = counts?.[session.id] ?? 0;
  if (count === 0) {
    return counts
      ? 'Nobody has starred this session.'
      : 'People who starred this session are told if it moves.';
  }
  const people = formatCount(count, 'person', 'people');
  return shouldNotifyOfChange(session, nextSlot, now)
    ? `${people} who starred this session will be told.`
    : `${people} starred this session.`;
}
