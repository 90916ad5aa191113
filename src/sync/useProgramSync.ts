import {useEffect} from 'react';
import {shallowEqual} from 'react-redux';
import {programApi} from '../api/program';
import {scheduleApi} from '../api/schedule';
import {useStableIds} from '../hooks/useStableIds';
import {useUpcomingEventIds} from '../hooks/useUpcomingEventIds';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectScheduledEventIds, selectScheduledSessionIds} from '../store/scheduleSlice';
import {reconcileSchedule, selectScheduledPrograms} from './sessionReminders';
import {subscribeInSequence} from './subscribeInSequence';

const SCHEDULE_POLLING_OPTIONS = {pollingInterval: 30_000, skipPollingIfUnfocused: true};
const PROGRAM_POLLING_OPTIONS = {pollingInterval: 120_000, skipPollingIfUnfocused: true};

/** Stores the program of every event with a ticket or a scheduled session, syncs the schedule, and sets its reminders. */
export function useProgramSync(): void {
  const dispatch = useAppDispatch();
  const eventIds = useStableIds([...useUpcomingEventIds(), ...useAppSelector(selectScheduledEventIds)]);
  scheduleApi.endpoints.syncSchedule.useQuerySubscription(undefined, SCHEDULE_POLLING_OPTIONS);

  useEffect(() => {
    return subscribeInSequence(eventIds, eventId =>
      dispatch(
        programApi.endpoints.getProgram.initiate(eventId, {subscriptionOptions: PROGRAM_POLLING_OPTIONS}),
      ),
    );
  }, [dispatch, eventIds]);

  const programs = useAppSelector(selectScheduledPrograms, shallowEqual);
  // A return to the foreground refills the limited set of pending reminders.
  const reminderInputs = useAppSelector(
    state => [
      selectScheduledSessionIds(state),
      state.schedule.reminderLeadMinutes,
      state.device.serverTimeOffsetMs,
      state.device.isForeground,
    ],
    shallowEqual,
  );
  useEffect(() => {
    dispatch(reconcileSchedule()).catch(console.warn);
  }, [dispatch, programs, reminderInputs]);
}
