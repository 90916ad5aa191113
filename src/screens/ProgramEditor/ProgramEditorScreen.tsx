import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import {useCallback, useState} from 'react';
import {findInitialDay, type IndexedSession, type ProgramIndex} from '../../../domain/program/programIndex';
import {useProgram} from '../../api/program';
import {Button, IconButton} from '../../components/Button';
import {DayTabs} from '../../components/program/DayTabs';
import {RoomGrid} from '../../components/program/RoomGrid';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useIsSplitLayout} from '../../components/SplitView';
import {EmptyState} from '../../components/StateViews';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {EditableSessionList} from './EditableSessionList';
import {ProgramToolbar} from './ProgramToolbar';

const SCREEN_TITLE = 'Edit program';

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
  const now = new Date(useCurrentTime()).toISOString();
  const [isGrid, setIsGrid] = useState(useIsSplitLayout());
  const day = program.days.find(({key}) => key === dayKey) ?? findInitialDay(program, now);
  const openSession = useCallback(
    ({id}: IndexedSession) => navigation.navigate('SessionEditor', {eventId, sessionId: id}),
    [navigation, eventId],
  );

  return (
    <Screen
      title={SCREEN_TITLE}
      subtitle={title}
      layout="fill"
      width={isGrid && day ? 'full' : 'narrow'}
      headerRight={
        day && (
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
      <DayTabs
        days={program.days}
        selectedKey={day?.key}
        onSelect={key => navigation.setParams({dayKey: key})}
      />
      {!day && (
        <EmptyState
          icon={CalendarDays}
          title="No sessions yet"
          message="Add them one by one, or import a spreadsheet."
        />
      )}
      {day &&
        (isGrid ? (
          <RoomGrid
            key={day.key}
            sessions={day.sessions}
            rooms={program.rooms}
            timezone={timezone}
            onPressSession={openSession}
          />
        ) : (
          <EditableSessionList
            key={day.key}
            program={program}
            day={day}
            onPressSession={openSession}
            onRefresh={onRefresh}
          />
        ))}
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
