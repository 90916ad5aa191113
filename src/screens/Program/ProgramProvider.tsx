import {useMemo, useState, type ReactNode} from 'react';
import type {IndexedSession, ProgramIndex} from '../../../domain/program/programIndex';
import {findConflictingSessions} from '../../../domain/schedule/conflicts';
import {formatCount} from '../../../domain/text';
import {refetchProgram} from '../../api/program';
import {syncSchedule} from '../../api/schedule';
import {showToast} from '../../components/toast';
import {useAppNavigation} from '../../navigation/types';
import {useServices} from '../../services/context';
import {useAppStore} from '../../store/hooks';
import {selectAcceptedConflictKeys, selectScheduledSessions} from '../../store/scheduleSlice';
import {queueScheduleChanges} from '../../store/scheduleThunks';
import type {AppStore} from '../../store/store';
import {ConflictSheet} from './ConflictSheet';
import {ProgramContext, type ProgramContextValue} from './programContext';

function changeSchedule({dispatch}: AppStore, sessions: readonly IndexedSession[], isRemoved: boolean): void {
  dispatch(queueScheduleChanges(sessions, isRemoved))
    .catch(() =>
      showToast('We couldn’t save that on this phone. Check that it has free space.', {tone: 'danger'}),
    )
    .finally(() => dispatch(syncSchedule()));
}

interface ProgramProviderProps {
  index: ProgramIndex;
  /** Replaces opening the session's screen. Its identity must be stable. */
  onOpenSession?(session: IndexedSession): void;
  children: ReactNode;
}

/** Gives a screen's components the program and the actions on the personal schedule. */
export function ProgramProvider({index, onOpenSession, children}: ProgramProviderProps) {
  const store = useAppStore();
  const {push} = useServices();
  const navigation = useAppNavigation();
  const [conflictingSessions, setConflictingSessions] = useState<readonly IndexedSession[]>();

  const value = useMemo(
    (): ProgramContextValue => ({
      index,
      openSession:
        onOpenSession ??
        (({id, eventId}) => navigation.navigate('Session', {eventId, sessionId: id}, {pop: true})),
      addToSchedule(session) {
        const state = store.getState();
        const otherSessions = findConflictingSessions(
          session,
          selectScheduledSessions(state, index),
          selectAcceptedConflictKeys(state),
        );
        changeSchedule(store, [session], false);
        if (state.schedule.reminderLeadMinutes !== null) {
          push.requestPermission().catch(console.warn);
        }
        if (otherSessions.length > 0) {
          setConflictingSessions([session, ...otherSessions]);
        }
      },
      removeFromSchedule(sessions) {
        changeSchedule(store, sessions, true);
        showToast(
          sessions.length === 1
            ? 'Removed from My Schedule'
            : `Removed ${formatCount(sessions.length, 'session')} from My Schedule`,
          {
            tone: 'info',
            action: {label: 'Undo', onPress: () => changeSchedule(store, sessions, false)},
          },
        );
      },
      resolveConflict: setConflictingSessions,
      refreshProgram: () =>
        Promise.all([store.dispatch(refetchProgram(index.event.id)), store.dispatch(syncSchedule())]),
    }),
    [index, navigation, onOpenSession, push, store],
  );

  return (
    <ProgramContext value={value}>
      {children}
      {conflictingSessions && (
        <ConflictSheet sessions={conflictingSessions} onClose={() => setConflictingSessions(undefined)} />
      )}
    </ProgramContext>
  );
}
