import {shallowEqual} from 'react-redux';
import type {IndexedSession} from '../../../domain/program/programIndex';
import {describeUnseenChange, type SeenSlot} from '../../../domain/schedule/changeMarkers';
import {findConflictingSessions} from '../../../domain/schedule/conflicts';
import {useAppSelector} from '../../store/hooks';
import {
  selectAcceptedConflictKeys,
  selectScheduledSessionIds,
  selectScheduledSessions,
} from '../../store/scheduleSlice';
import {useProgramContext} from './programContext';

/** One session's state in the personal schedule. A change to another session renders the caller only if it conflicts. */
export function useScheduleStatus(session: IndexedSession) {
  const {index, addToSchedule, removeFromSchedule} = useProgramContext();
  // One subscription, since every card of a list calls this hook.
  const [isScheduled, seenSlot, ...conflictingSessions] = useAppSelector(
    (state): [boolean, SeenSlot?, ...IndexedSession[]] =>
      selectScheduledSessionIds(state).has(session.id)
        ? [
            true,
            state.schedule.seenSlots[session.id],
            ...findConflictingSessions(
              session,
              selectScheduledSessions(state, index),
              selectAcceptedConflictKeys(state),
            ),
          ]
        : [false],
    shallowEqual,
  );
  return {
    isScheduled,
    conflictingSessions,
    unseenChange: isScheduled ? describeUnseenChange(seenSlot, session, index.event.timezone) : null,
    canToggle: isScheduled || !session.isCancelled,
    toggleScheduled: () => (isScheduled ? removeFromSchedule([session]) : addToSchedule(session)),
  };
}
