import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {memo, useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  findInitialDay,
  type IndexedSession,
  type ProgramDay,
  type ProgramIndex,
} from '../../../domain/program/programIndex';
import {describeForeignZone} from '../../../domain/program/sessionText';
import {useProgram} from '../../api/program';
import {scheduleApi} from '../../api/schedule';
import {Banner} from '../../components/Banner';
import {IconButton} from '../../components/Button';
import {Column} from '../../components/Layout';
import {DayTabs} from '../../components/program/DayTabs';
import {QueryView} from '../../components/QueryView';
import {RetainedView} from '../../components/RetainedView';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SplitView, useIsSplitLayout} from '../../components/SplitView';
import {EmptyState} from '../../components/StateViews';
import {SCREEN_GUTTER, spacing} from '../../constants/theme';
import {useCurrentInstant} from '../../hooks/useCurrentTime';
import type {ScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {selectScheduledSessions} from '../../store/scheduleSlice';
import {CalendarExportSheet} from './CalendarExportSheet';
import {SelectedSessionIdContext, useScheduledSessions} from './programContext';
import {ProgramProvider} from './ProgramProvider';
import {ScheduleTimeline} from './ScheduleTimeline';
import {SessionBrowser} from './SessionBrowser';
import {SessionPane} from './SessionScreen';
import {useSearchIndexing} from './useSearchIndexing';

type ProgramTab = 'program' | 'schedule';

interface ProgramViewProps {
  index: ProgramIndex;
  tab: ProgramTab;
  onChangeTab(tab: ProgramTab): void;
}

function ProgramTabs({index, tab, onChangeTab}: ProgramViewProps) {
  const scheduledCount = useScheduledSessions(index).length;
  return (
    <SegmentedControl
      options={[
        {value: 'program', label: 'All sessions'},
        {value: 'schedule', label: scheduledCount > 0 ? `My Schedule · ${scheduledCount}` : 'My Schedule'},
      ]}
      value={tab}
      onChange={onChangeTab}
    />
  );
}

/** The schedule tab opens on the day of the first scheduled session that has not ended. */
function useSelectedDay(
  index: ProgramIndex,
  tab: ProgramTab,
): [ProgramDay | undefined, (dayKey: string) => void] {
  const now = useCurrentInstant();
  const initialDay = useMemo(() => findInitialDay(index, now), [index, now]);
  const scheduledDayKey = useAppSelector(state =>
    tab === 'schedule'
      ? selectScheduledSessions(state, index).find(({endsAt}) => endsAt > now)?.dayKey
      : undefined,
  );
  const [dayKey, setDayKey] = useState(scheduledDayKey ?? initialDay?.key);
  return [index.days.find(day => day.key === dayKey) ?? initialDay, setDayKey];
}

const ProgramView = memo(({index, tab, onChangeTab}: ProgramViewProps) => {
  const [day, setDayKey] = useSelectedDay(index, tab);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [prefersGrid, setPrefersGrid] = useState(false);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const [selectedSessionId, setSelectedSessionId] = useState<string>();
  const selectSession = useCallback((session: IndexedSession) => setSelectedSessionId(session.id), []);
  const isSchedule = tab === 'schedule';
  const isSearching = !isSchedule && isSearchOpen;
  const isGrid = prefersGrid && !isSchedule && !isSearching;
  const hasSessionPane = useIsSplitLayout() && !isGrid;
  const zoneText = useMemo(() => describeForeignZone(index), [index]);
  useSearchIndexing(index.sessions);

  if (!day) {
    return (
      <Screen title="Program">
        <EmptyState
          icon={CalendarDays}
          title="No sessions yet"
          message="The organizers haven’t published the program. Check back closer to the event."
        />
      </Screen>
    );
  }
  const headerButton = isSchedule ? (
    <IconButton icon={CalendarPlus} label="Add to calendar" onPress={() => setIsExportOpen(true)} />
  ) : (
    <IconButton
      icon={isSearching ? X : Search}
      label={isSearching ? 'Close search' : 'Search'}
      onPress={() => setIsSearchOpen(!isSearching)}
    />
  );
  const list = (
    <Column gap="xs" grow>
      {index.event.status === 'cancelled' && (
        <View style={styles.gutter}>
          <Banner tone="danger" message="This event has been cancelled." />
        </View>
      )}
      {!isSearching && (
        <>
          <View style={styles.gutter}>
            <ProgramTabs index={index} tab={tab} onChangeTab={onChangeTab} />
          </View>
          <DayTabs days={index.days} selectedKey={day.key} onSelect={setDayKey} />
        </>
      )}
      <View style={styles.tabContent}>
        <RetainedView isHidden={isSchedule}>
          <SessionBrowser
            day={day}
            isSearching={isSearching}
            isGrid={isGrid}
            onChangeIsGrid={setPrefersGrid}
            onSelectDay={setDayKey}
          />
        </RetainedView>
        {isSchedule && (
          <ScheduleTimeline
            key={day.key}
            day={day}
            onBrowse={() => onChangeTab('program')}
            onSelectDay={setDayKey}
          />
        )}
      </View>
    </Column>
  );
  return (
    <ProgramProvider index={index} onOpenSession={hasSessionPane ? selectSession : undefined}>
      <Screen
        title="Program"
        subtitle={zoneText}
        layout="fill"
        width={isGrid ? 'full' : 'wide'}
        headerRight={headerButton}>
        <SplitView
          list={
            <SelectedSessionIdContext value={hasSessionPane ? selectedSessionId : undefined}>
              {list}
            </SelectedSessionIdContext>
          }
          detail={<SessionPane sessionId={selectedSessionId} />}
          isListOnly={!hasSessionPane}
        />
      </Screen>
      {isExportOpen && <CalendarExportSheet onClose={() => setIsExportOpen(false)} />}
    </ProgramProvider>
  );
});

export function ProgramScreen({route, navigation}: ScreenProps<'Program'>) {
  const {eventId, tab = 'program'} = route.params;
  const changeTab = useCallback((nextTab: ProgramTab) => navigation.setParams({tab: nextTab}), [navigation]);
  scheduleApi.endpoints.syncSchedule.useQuerySubscription();
  return (
    <QueryView query={useProgram(eventId)} screenTitle="Program">
      {index => <ProgramView index={index} tab={tab} onChangeTab={changeTab} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  gutter: {paddingHorizontal: SCREEN_GUTTER},
  tabContent: {flex: 1, gap: spacing.xs},
});
