import type {ScheduleChange, ScheduleItem, SyncedSchedule} from '../../../domain/api/schedule';
import {mergeScheduleChanges} from '../../../domain/schedule/merge';
import type {AppContext} from '../../context';
import {requireFound} from '../../http/errors';
import {listScheduleItems, listUpcomingEventIds, setScheduleItem, upsertScheduleChanges} from './queries';

export async function changeScheduleItem(
  {db, clock}: AppContext,
  userId: string,
  {sessionId, isRemoved}: Omit<ScheduleChange, 'changedAt'>,
): Promise<ScheduleItem> {
  return requireFound(
    await setScheduleItem(db, userId, sessionId, isRemoved, clock.getCurrentTime()),
    'That session is no longer in the program.',
  );
}

/** A change dated in the future counts as made now. A change to a deleted session is dropped. */
export async function syncSchedule(
  {db, clock}: AppContext,
  userId: string,
  changes: readonly ScheduleChange[],
): Promise<SyncedSchedule> {
  const now = clock.getCurrentTime();
  if (changes.length > 0) {
    await upsertScheduleChanges(db, userId, [...mergeScheduleChanges(changes).values()], now);
  }
  return {
    items: await listScheduleItems(db, userId),
    upcomingEventIds: await listUpcomingEventIds(db, userId, now),
  };
}
