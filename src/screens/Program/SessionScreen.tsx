import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {IndexedSession} from '../../../domain/program/programIndex';
import {useProgram} from '../../api/program';
import {Button} from '../../components/Button';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {EmptyState, LoadingState} from '../../components/StateViews';
import {spacing} from '../../constants/theme';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {useProgramContext} from './programContext';
import {ProgramProvider} from './ProgramProvider';
import {SessionDetails} from './SessionDetails';
import {useScheduleStatus} from './useScheduleStatus';

function ScheduleButton({session}: {session: IndexedSession}) {
  const {isScheduled, canToggle, toggleScheduled} = useScheduleStatus(session);
  return isScheduled ? (
    <Button variant="secondary" icon={StarOff} label="Remove from My Schedule" onPress={toggleScheduled} />
  ) : (
    <Button icon={Star} label="Add to My Schedule" disabled={!canToggle} onPress={toggleScheduled} />
  );
}

/** The session beside the list, on a tablet. */
export function SessionPane({sessionId = ''}: {sessionId: string | undefined}) {
  const session = useProgramContext().index.sessionsById.get(sessionId);
  return session ? (
    <>
      <ScrollView key={sessionId} tabIndex={0} contentContainerStyle={styles.paneContent}>
        <SessionDetails session={session} />
      </ScrollView>
      <View style={styles.paneContent}>
        <ScheduleButton session={session} />
      </View>
    </>
  ) : (
    <EmptyState
      icon={CalendarDays}
      title="Choose a session"
      message="Its description and speakers appear here."
    />
  );
}

function SessionView({sessionId, isFetching}: {sessionId: string; isFetching: boolean}) {
  const navigation = useAppNavigation();
  const {index, refreshProgram} = useProgramContext();
  const session = index.sessionsById.get(sessionId);
  const placeholder = isFetching ? (
    <LoadingState />
  ) : (
    <EmptyState
      icon={CalendarX}
      title="Session not found"
      message="It’s no longer in the program."
      action={{
        label: 'See the program',
        onPress: () => navigation.popTo('Program', {eventId: index.event.id}),
      }}
    />
  );
  return (
    <Screen
      title="Session"
      footer={session && <ScheduleButton session={session} />}
      onRefresh={refreshProgram}>
      {session ? <SessionDetails session={session} /> : placeholder}
    </Screen>
  );
}

export function SessionScreen({route: {params}}: ScreenProps<'Session'>) {
  const query = useProgram(params.eventId);
  return (
    <QueryView query={query} screenTitle="Session">
      {index => (
        <ProgramProvider index={index}>
          <SessionView sessionId={params.sessionId} isFetching={query.isFetching} />
        </ProgramProvider>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({paneContent: {paddingHorizontal: spacing.xl, paddingVertical: spacing.xs}});
