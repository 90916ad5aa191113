import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ScheduleItem, SyncedSchedule} from '../../domain/api/schedule';
import type {ProgramIndex} from '../../domain/program/programIndex';
import type {SeenSlot} from '../../domain/schedule/changeMarkers';
import {mergeScheduleChanges} from '../../domain/schedule/merge';
import {DEFAULT_REMINDER_LEAD_MINUTES} from '../../domain/schedule/reminders';
import type {CoreState} from './dependencies';

/** The server's last answer, and what only this device knows. */
export interface ScheduleCache extends SyncedSchedule {
  /** By session ID. */
  seenSlots: Record<string, SeenSlot>;
  acceptedConflictKeys: string[];
}

export interface ScheduleState extends ScheduleCache {
  isLoaded: boolean;
  /** Changes that the server has not confirmed. */
  pendingItems: ScheduleItem[];
  /** Null when reminders are off. */
  reminderLeadMinutes: number | null;
}

export type StateWithSchedule = CoreState & {schedule: ScheduleState};

const initialState: ScheduleState = {
  isLoaded: false,
  items: [],
  pendingItems: [],
  upcomingEventIds: [],
  seenSlots: {},
  acceptedConflictKeys: [],
  reminderLeadMinutes: DEFAULT_REMINDER_LEAD_MINUTES,
};

export const scheduleSlice = createSlice({
  name: 'schedule',
  initialState,
  reducers: {
    updateScheduleState: (state, {payload}: PayloadAction<Partial<ScheduleState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const {updateScheduleState} = scheduleSlice.actions;

export const selectScheduleItems = createSelector(
  [
    (state: StateWithSchedule) => state.schedule.items,
    (state: StateWithSchedule) => state.schedule.pendingItems,
  ],
  (items, pendingItems) => mergeScheduleChanges([...items, ...pendingItems]),
);

/** The set keeps its identity while its members are the same, so that a sync renders nothing again. */
export const selectScheduledSessionIds = createSelector(
  [selectScheduleItems],
  (items): ReadonlySet<string> =>
    new Set([...items.values()].flatMap(item => (item.isRemoved ? [] : item.sessionId))),
  {
    memoizeOptions: {
      resultEqualityCheck: (left: ReadonlySet<string>, right: ReadonlySet<string>) =>
        left.size === right.size && [...left].every(id => right.has(id)),
    },
  },
);

export const selectScheduledSessions = createSelector(
  [selectScheduledSessionIds, (_state: StateWithSchedule, index: ProgramIndex) => index],
  (sessionIds, index) => index.sessions.filter(session => sessionIds.has(session.id)),
);

export const selectAcceptedConflictKeys = createSelector(
  [(state: StateWithSchedule) => state.schedule.acceptedConflictKeys],
  (keys): ReadonlySet<string> => new Set(keys),
);

/** The events whose programs the schedule depends on. */
export const selectScheduledEventIds = createSelector(
  [
    (state: StateWithSchedule) => state.schedule.upcomingEventIds,
    (state: StateWithSchedule) => state.schedule.pendingItems,
  ],
  (eventIds, pendingItems) => [...new Set([...eventIds, ...pendingItems.map(item => item.eventId)])],
);
