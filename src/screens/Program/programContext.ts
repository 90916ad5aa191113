import {createContext, useContext, useMemo} from 'react';
import {getProgramDayKey, type IndexedSession, type ProgramIndex} from '../../../domain/program/programIndex';
import {useCurrentInstant} from '../../hooks/useCurrentTime';
import {useAppSelector} from '../../store/hooks';
import {selectScheduledSessions} from '../../store/scheduleSlice';

export interface ProgramContextValue {
  index: ProgramIndex;
  openSession(session: IndexedSession): void;
  addToSchedule(session: IndexedSession): void;
  removeFromSchedule(sessions: readonly IndexedSession[]): void;
  /** Asks the user which of the overlapping `sessions` to keep. */
  resolveConflict(sessions: readonly IndexedSession[]): void;
  refreshProgram(): Promise<unknown>;
}

export const ProgramContext = createContext<ProgramContextValue | null>(null);

/** The session that a tablet shows beside the list. */
export const SelectedSessionIdContext = createContext<string | undefined>(undefined);

export function useProgramContext(): ProgramContextValue {
  const value = useContext(ProgramContext);
  if (!value) {
    throw new Error('useProgramContext was called outside a ProgramProvider');
  }
  return value;
}

export function useScheduledSessions(index: ProgramIndex): IndexedSession[] {
  return useAppSelector(state => selectScheduledSessions(state, index));
}

export function useProgramTime(): {now: string; todayKey: string} {
  const {timezone} = useProgramContext().index.event;
  const now = useCurrentInstant();
  return useMemo(() => ({now, todayKey: getProgramDayKey(now, timezone)}), [now, timezone]);
}
