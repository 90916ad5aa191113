import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {shallowEqual} from 'react-redux';
import {MAX_SCHEDULE_CHANGES_PER_SYNC, scheduleRoutes, type SyncedSchedule} from '../../domain/api/schedule';
import type {IndexedSession} from '../../domain/program/programIndex';
import {captureSlot} from '../../domain/schedule/changeMarkers';
import {listConflictKeys} from '../../domain/schedule/conflicts';
import {getNextChangeTime, mergeScheduleChanges} from '../../domain/schedule/merge';
import {sendRequest} from '../api/sendRequest';
import {getCurrentUserStorage} from './authThunks';
import type {AppThunk} from './dependencies';
import {getServerTimeMs} from './deviceSlice';
import type {RecordFormat} from './recordStorage';
import {
  selectScheduledSessionIds,
  selectScheduleItems,
  updateScheduleState,
  type ScheduleCache,
  type ScheduleState,
  type StateWithSchedule,
} from './scheduleSlice';

export type ScheduleThunk = AppThunk<Promise<void>, StateWithSchedule>;

const CACHE_RECORD: RecordFormat<ScheduleCache> = {name: 'schedule', kind: 'cache', version: 1};
const QUEUE_RECORD: RecordFormat<ScheduleState['pendingItems']> = {
  name: 'schedule',
  kind: 'queue',
  version: 1,
};
/** A record of the device, since a 401 removes the user's caches. */
const SETTINGS_RECORD: RecordFormat<Pick<ScheduleState, 'reminderLeadMinutes'>> = {
  name: 'scheduleSettings',
  kind: 'cache',
  version: 1,
};

function loadSchedule(): ScheduleThunk {
  return async (dispatch, getState, {deviceStorage}) => {
    const storage = dispatch(getCurrentUserStorage());
    if (storage && !getState().schedule.isLoaded) {
      const [cache, settings, pendingItems = []] = await Promise.all([
        storage.readRecord(CACHE_RECORD),
        deviceStorage.readRecord(SETTINGS_RECORD),
        storage.readRecord(QUEUE_RECORD),
      ]);
      if (storage === dispatch(getCurrentUserStorage()) && !getState().schedule.isLoaded) {
        dispatch(updateScheduleState({...cache, ...settings, pendingItems, isLoaded: true}));
      }
    }
  };
}

/** Shows the changes at once, then stores them. When storage fails they stay in memory, and the promise rejects. */
function saveSchedule(buildChanges: (state: StateWithSchedule) => Partial<ScheduleState>): ScheduleThunk {
  return async (dispatch, getState, {deviceStorage}) => {
    const storage = dispatch(getCurrentUserStorage());
    await dispatch(loadSchedule());
    const previousSchedule = getState().schedule;
    const schedule = {...previousSchedule, ...buildChanges(getState())};
    const {isLoaded, pendingItems, reminderLeadMinutes, ...cache} = schedule;
    if (
      isLoaded &&
      storage &&
      storage === dispatch(getCurrentUserStorage()) &&
      !shallowEqual(schedule, previousSchedule)
    ) {
      dispatch(updateScheduleState(schedule));
      // The cache before the queue: a crash between them then repeats a confirmed change instead of losing it.
      await Promise.all([
        storage.writeRecord(CACHE_RECORD, cache),
        pendingItems.length > 0
          ? storage.writeRecord(QUEUE_RECORD, pendingItems)
          : storage.removeRecord(QUEUE_RECORD),
        deviceStorage.writeRecord(SETTINGS_RECORD, {reminderLeadMinutes}),
      ]);
    }
  };
}

function addSeenSlots(
  {seenSlots}: ScheduleState,
  sessions: readonly IndexedSession[],
): ScheduleState['seenSlots'] {
  return {...seenSlots, ...Object.fromEntries(sessions.map(session => [session.id, captureSlot(session)]))};
}

export function queueScheduleChanges(sessions: readonly IndexedSession[], isRemoved: boolean): ScheduleThunk {
  return saveSchedule(state => {
    const currentTimeMs = getServerTimeMs(state);
    const changes = sessions.map(({id, eventId}) => ({
      sessionId: id,
      eventId,
      isRemoved,
      changedAt: getNextChangeTime(selectScheduleItems(state).get(id), currentTimeMs),
    }));
    return {
      pendingItems: [...mergeScheduleChanges([...state.schedule.pendingItems, ...changes]).values()],
      seenSlots: addSeenSlots(state.schedule, sessions),
    };
  });
}

export function markSessionsSeen(sessions: readonly IndexedSession[]): ScheduleThunk {
  return saveSchedule(({schedule}) => ({seenSlots: addSeenSlots(schedule, sessions)}));
}

export function acceptConflicts(sessions: readonly IndexedSession[]): ScheduleThunk {
  return saveSchedule(({schedule}) => ({
    acceptedConflictKeys: [...new Set([...schedule.acceptedConflictKeys, ...listConflictKeys(sessions)])],
  }));
}

export function setReminderLeadMinutes(reminderLeadMinutes: number | null): ScheduleThunk {
  return saveSchedule(() => ({reminderLeadMinutes}));
}

function applySyncResult(result: SyncedSchedule, sentItems: ScheduleState['pendingItems']): ScheduleThunk {
  return saveSchedule(state => {
    const schedule = {
      ...state.schedule,
      ...result,
      pendingItems: state.schedule.pendingItems.filter(
        item => !sentItems.some(sentItem => shallowEqual(sentItem, item)),
      ),
    };
    const scheduledIds = selectScheduledSessionIds({...state, schedule});
    const seenSlots = Object.fromEntries(
      Object.entries(schedule.seenSlots).filter(([sessionId]) => scheduledIds.has(sessionId)),
    );
    return copyWithStructuralSharing(state.schedule, {...schedule, seenSlots});
  });
}

/** Sends the pending changes, including those made meanwhile, and takes in the changes of other devices. */
export function exchangeScheduleChanges(): AppThunk<Promise<null>, StateWithSchedule> {
  return async (dispatch, getState) => {
    const storage = dispatch(getCurrentUserStorage());
    await dispatch(loadSchedule());
    do {
      const changes = getState().schedule.pendingItems.slice(0, MAX_SCHEDULE_CHANGES_PER_SYNC);
      const {data} = await dispatch(sendRequest({route: scheduleRoutes.syncSchedule, body: {changes}}));
      if (storage !== dispatch(getCurrentUserStorage())) {
        break;
      }
      await dispatch(applySyncResult(data as SyncedSchedule, changes));
    } while (getState().schedule.pendingItems.length > 0);
    return null;
  };
}
