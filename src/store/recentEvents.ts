import {eventSummarySchema, type EventSummary} from '../../domain/api/events';
import type {AppThunk} from './dependencies';
import {loadLocalRecord, saveLocalRecord} from './localRecordsSlice';
import type {RecordFormat} from './recordStorage';

const MAX_RECENT_EVENTS = 12;

export const RECENT_EVENTS_RECORD: RecordFormat<EventSummary[]> = {
  name: 'recentEvents',
  kind: 'cache',
  version: 1,
};

export function recordRecentEvent(event: EventSummary): AppThunk<Promise<void>> {
  return async dispatch => {
    const otherEvents = ((await dispatch(loadLocalRecord(RECENT_EVENTS_RECORD))) ?? []).filter(
      ({id}) => id !== event.id,
    );
    await dispatch(
      saveLocalRecord(
        RECENT_EVENTS_RECORD,
        [eventSummarySchema.parse(event), ...otherEvents].slice(0, MAX_RECENT_EVENTS),
      ),
    );
  };
}
