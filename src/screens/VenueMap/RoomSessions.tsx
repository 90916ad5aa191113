import List from 'lucide-react-native/icons/list';
import {StyleSheet} from 'react-native';
import type {Room} from '../../../domain/api/program';
import {formatSessionDuration} from '../../../domain/program/sessionText';
import {joinDetails} from '../../../domain/text';
import {AppText} from '../../components/AppText';
import {FilterChip} from '../../components/Chip';
import {ItemList} from '../../components/ItemList';
import {Column, Row} from '../../components/Layout';
import {SCREEN_GUTTER, spacing} from '../../constants/theme';
import {useCurrentInstant} from '../../hooks/useCurrentTime';
import {useProgramContext} from '../Program/programContext';
import {SchedulableSessionCard} from '../Program/SchedulableSessionCard';
import {buildRoomAgenda} from './roomAgenda';

export function RoomSessions({
  room,
  dayKey,
  onClose,
}: {
  room: Room;
  dayKey: string | undefined;
  onClose(): void;
}) {
  const {index, refreshProgram} = useProgramContext();
  const {summary, entries} = buildRoomAgenda(index, room.id, useCurrentInstant(), dayKey);
  return (
    <>
      <Row style={styles.header}>
        <Column gap="none" grow>
          <AppText role="heading" variant="title" numberOfLines={2}>
            {room.name}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {joinDetails(summary, index.mapImage && room.mapX === null && 'Not on the map')}
          </AppText>
        </Column>
        <FilterChip icon={List} label="All rooms" onPress={onClose} />
      </Row>
      <ItemList
        data={entries}
        keyExtractor={entry => entry.session.id}
        renderItem={({item: {session, status}}) => (
          <SchedulableSessionCard
            session={session}
            overline={joinDetails(status, session.startText)}
            details={joinDetails(formatSessionDuration(session), session.track?.name)}
          />
        )}
        contentContainerStyle={styles.list}
        ListEmptyComponent={<AppText color="textMuted">Nothing in the program takes place here.</AppText>}
        onRefresh={refreshProgram}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.md, paddingBottom: spacing.sm},
  list: {paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.xl},
});
