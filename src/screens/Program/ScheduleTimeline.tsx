import Star from 'lucide-react-native/icons/star';
import {memo, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import type {IndexedSession, ProgramDay} from '../../../domain/program/programIndex';
import {buildTimeline, findNextSession, type FreeInterval} from '../../../domain/schedule/timeline';
import {DAY_MS} from '../../../domain/time';
import {ItemList} from '../../components/ItemList';
import {EmptyState} from '../../components/StateViews';
import {SCREEN_GUTTER, spacing} from '../../constants/theme';
import {useCurrentInstant} from '../../hooks/useCurrentTime';
import {useAppSelector} from '../../store/hooks';
import {selectAcceptedConflictKeys} from '../../store/scheduleSlice';
import {FreeIntervalSheet} from './FreeIntervalSheet';
import {useProgramContext, useScheduledSessions} from './programContext';
import {ScheduleToolbar} from './ScheduleToolbar';
import {FreeIntervalRow, TimelineSessionRow} from './TimelineRows';

interface ScheduleTimelineProps {
  day: ProgramDay;
  onBrowse(): void;
  onSelectDay(dayKey: string): void;
}

/** The "My Schedule" tab for one day. */
export const ScheduleTimeline = memo(({day, onBrowse, onSelectDay}: ScheduleTimelineProps) => {
  const {index, refreshProgram} = useProgramContext();
  const now = useCurrentInstant();
  const scheduledSessions = useScheduledSessions(index);
  const acceptedConflictKeys = useAppSelector(selectAcceptedConflictKeys);
  const [openInterval, setOpenInterval] = useState<FreeInterval<IndexedSession>>();
  const entries = useMemo(
    () => buildTimeline(day.sessions, scheduledSessions, acceptedConflictKeys, now),
    [day, scheduledSessions, acceptedConflictKeys, now],
  );
  const nextSession = findNextSession(scheduledSessions, now);
  const nextStart = nextSession?.startsAt;
  const isNextStartSoon = nextStart !== undefined && Date.parse(nextStart) - Date.parse(now) <= DAY_MS;
  const currentEntryIndex = entries.findIndex(entry => entry.endsAt > now);
  return (
    <>
      {scheduledSessions.length > 0 && <ScheduleToolbar />}
      <ItemList
        data={entries}
        keyExtractor={entry => (entry.type === 'free' ? entry.startsAt : entry.session.id)}
        getItemType={entry => entry.type}
        renderItem={({item: entry}) =>
          entry.type === 'free' ? (
            <FreeIntervalRow interval={entry} now={now} onPress={() => setOpenInterval(entry)} />
          ) : (
            <TimelineSessionRow
              entry={entry}
              now={now}
              isNext={isNextStartSoon && entry.session.startsAt === nextStart}
            />
          )
        }
        ItemSeparatorComponent={null}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyState
            icon={Star}
            title={scheduledSessions.length > 0 ? 'Nothing planned for this day' : 'Plan your day'}
            message={
              nextSession
                ? `Your next starred session is “${nextSession.title}”.`
                : 'Star the sessions you want to attend. We’ll line them up here and remind you before each one.'
            }
            action={
              nextSession
                ? {label: `Show ${nextSession.dayText}`, onPress: () => onSelectDay(nextSession.dayKey)}
                : {label: 'Browse sessions', onPress: onBrowse}
            }
          />
        }
        initialScrollIndex={Math.max(0, currentEntryIndex)}
        onRefresh={refreshProgram}
      />
      {openInterval && (
        <FreeIntervalSheet interval={openInterval} onClose={() => setOpenInterval(undefined)} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  content: {paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.xxs, paddingBottom: spacing.xl},
});
