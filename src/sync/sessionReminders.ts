import type {Program} from '../../domain/api/program';
import {buildReminders} from '../../domain/schedule/reminders';
import {getProgramIndex, refetchProgram, selectStoredProgram} from '../api/program';
import {syncSchedule} from '../api/schedule';
import {
  selectScheduledEventIds,
  selectScheduledSessionIds,
  selectScheduledSessions,
  type StateWithSchedule,
} from '../store/scheduleSlice';
import {markSessionsSeen, type ScheduleThunk} from '../store/scheduleThunks';

/** The stored programs that the schedule depends on; undefined until it and all of them have been read. */
export function selectScheduledPrograms(state: StateWithSchedule): Program[] | undefined {
  const programs = selectScheduledEventIds(state).map(eventId => selectStoredProgram(state, eventId));
  return state.schedule.isLoaded && !programs.includes(undefined)
    ? programs.flatMap(program => program ?? [])
    : undefined;
}

/** Replaces the pending reminders, and records the present slot of each session that another device added. */
export function reconcileSchedule(): ScheduleThunk {
  return async (dispatch, getState, {services}) => {
    const state = getState();
    const indexes = selectScheduledPrograms(state)?.map(getProgramIndex);
    if (!indexes) {
      return;
    }
    const {reminderLeadMinutes, seenSlots} = state.schedule;
    const reminders = indexes
      .flatMap(index => buildReminders(index, selectScheduledSessionIds(state), reminderLeadMinutes))
      .map(reminder => ({...reminder, fireAtMs: reminder.fireAtMs - state.device.serverTimeOffsetMs}));
    const unrecordedSessions = indexes
      .flatMap(index => selectScheduledSessions(state, index))
      .filter(session => !seenSlots[session.id]);
    await Promise.all([
      services.push.schedule(reminders),
      unrecordedSessions.length > 0 && dispatch(markSessionsSeen(unrecordedSessions)),
    ]);
  };
}

/** Brings the schedule, its programs and the reminders up to date with no screen mounted, as in a background fetch. */
export function refreshSessionReminders(): ScheduleThunk {
  return async (dispatch, getState) => {
    await dispatch(syncSchedule());
    await Promise.all(selectScheduledEventIds(getState()).map(eventId => dispatch(refetchProgram(eventId))));
    await dispatch(reconcileSchedule());
  };
}
