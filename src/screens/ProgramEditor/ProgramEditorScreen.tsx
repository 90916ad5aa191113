import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import {useCallback, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {listEventDays} from '../../../domain/program/eventDays';
import type {GridSlot} from '../../../domain/program/gridLayout';
import {findInitialDay, type IndexedSession, type ProgramIndex} from '../../../domain/program/programIndex';
import {filterSessions} from '../../../domain/program/search';
import {useProgram} from '../../api/program';
import {Button, IconButton} from '../../components/Button';
import {SearchField} from '../../components/form/TextField';
import {Column} from '../../components/Layout';
import {DayTabs} from '../../components/program/DayTabs';
import {RoomGrid} from '../../components/program/RoomGrid';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useIsSplitLayout} from '../../components/SplitView';
import {EmptyState} from '../../components/StateViews';
import {SCREEN_GUTTER} from '../../constants/theme';
import {useCurrentInstant} from '../../hooks/useCurrentTime';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {useSearchIndexing} from '../Program/useSearchIndexing';
import {EditableSessionList} from './EditableSessionList';
import {ProgramToolbar} from './ProgramToolbar';
import {UnscheduledAbstracts} from './UnscheduledAbstracts';

const SCREEN_TITLE = 'Edit program';
const MIN_SEARCHABLE_SESSION_COUNT = 15;

function ProgramEditor({
  program,
  dayKey,
  onRefresh,
}: {
  program: ProgramIndex;
  dayKey?: string;
  onRefresh(): unknown;
}) {
  const navigation = useAppNavigation();
  const {id: eventId, title, timezone} = program.event;
  const now = useCurrentInstant();
  const [isGrid, setIsGrid] = useState(useIsSplitLayout());
  const [searchText, setSearchText] = useState('');
  const days = useMemo(() => listEventDays(program), [program]);
  const day = days.find(({key}) => key === dayKey) ?? findInitialDay(program, now) ?? days[0];
  const hasSessions = program.sessions.length > 0;
  const isSearchable = !isGrid && program.sessions.length >= MIN_SEARCHABLE_SESSION_COUNT;
  const query = isSearchable ? searchText.trim() : '';
  useSearchIndexing(program.sessions);
  const sessions = useMemo(
    () =>
      query ? filterSessions(program.sessions, {query, trackId: null, roomId: null}) : (day?.sessions ?? []),
    [program, day, query],
  );
  const openSlot = useCallback(
    ({startsAt, room}: GridSlot) =>
      navigation.navigate('SessionEditor', {eventId, startsAt, roomId: room?.id}),
    [navigation, eventId],
  );
  const openSession = useCallback(
    ({id}: IndexedSession) => navigation.navigate('SessionEditor', {eventId, sessionId: id}),
    [navigation, eventId],
  );

  const sessionView = isGrid ? (
    <RoomGrid
      key={day?.key}
      sessions={sessions}
      rooms={program.rooms}
      timezone={timezone}
      onPressSession={openSession}
      onPressSlot={openSlot}
    />
  ) : (
    <EditableSessionList
      key={day?.key}
      program={program}
      sessions={sessions}
      query={query}
      onPressSession={openSession}
      onRefresh={onRefresh}
    />
  );
  const emptyState = query ? (
    <EmptyState icon={SearchX} title="No sessions found" message={`Nothing matches “${query}”.`} />
  ) : (
    <EmptyState
      icon={CalendarDays}
      title={hasSessions ? 'Nothing on this day yet' : 'No sessions yet'}
      message="Add sessions one by one, or import a spreadsheet."
    />
  );

  return (
    <Screen
      title={SCREEN_TITLE}
      subtitle={title}
      layout="fill"
      width={isGrid && hasSessions ? 'full' : 'narrow'}
      headerRight={
        hasSessions && (
          <IconButton
            icon={isGrid ? List : LayoutGrid}
            label={isGrid ? 'Show day list' : 'Show room grid'}
            onPress={() => setIsGrid(!isGrid)}
          />
        )
      }
      footer={
        <Button
          icon={Plus}
          label="Add a session"
          onPress={() => navigation.navigate('SessionEditor', {eventId, dayKey: day?.key})}
        />
      }>
      <ProgramToolbar eventId={eventId} />
      <Column gap="xs">
        <Column gap="xs" style={styles.gutter}>
          <UnscheduledAbstracts eventId={eventId} dayKey={day?.key} />
          {isSearchable && (
            <SearchField label="Search sessions and speakers" value={searchText} onChange={setSearchText} />
          )}
        </Column>
        {!query && (
          <DayTabs days={days} selectedKey={day?.key} onSelect={key => navigation.setParams({dayKey: key})} />
        )}
      </Column>
      {sessions.length > 0 ? sessionView : emptyState}
    </Screen>
  );
}

export function ProgramEditorScreen({route: {params}}: ScreenProps<'ProgramEditor'>) {
  const query = useProgram(params.eventId);
  return (
    <QueryView query={query} screenTitle={SCREEN_TITLE}>
      {program => <ProgramEditor program={program} dayKey={params.dayKey} onRefresh={query.refetch} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({gutter: {paddingHorizontal: SCREEN_GUTTER}});
