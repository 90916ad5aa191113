import Palette from 'lucide-react-native/icons/palette';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Track} from '../../../domain/api/program';
import {formatCount} from '../../../domain/text';
import {useProgram} from '../../api/program';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/StateViews';
import {radii, spacing} from '../../constants/theme';
import type {ScreenProps} from '../../navigation/types';
import {TrackSheet} from './TrackSheet';

export function TrackEditorScreen({route}: ScreenProps<'TrackEditor'>) {
  const query = useProgram(route.params.eventId);
  const [sheetProps, setSheetProps] = useState<{track?: Track}>();
  return (
    <QueryView query={query} screenTitle="Tracks">
      {program => (
        <Screen
          title="Tracks"
          onRefresh={query.refetch}
          footer={<Button icon={Plus} label="Add a track" onPress={() => setSheetProps({})} />}>
          {program.tracks.length === 0 && (
            <EmptyState
              icon={Palette}
              title="No tracks yet"
              message="Tracks group sessions by theme, each with its own color."
            />
          )}
          {program.tracks.map(track => (
            <ListRow
              key={track.id}
              title={track.name}
              subtitle={formatCount(
                program.sessions.filter(({trackId}) => trackId === track.id).length,
                'session',
              )}
              leading={<View style={[styles.swatch, {backgroundColor: track.color}]} />}
              onPress={() => setSheetProps({track})}
            />
          ))}
          {sheetProps && (
            <TrackSheet {...sheetProps} program={program} onClose={() => setSheetProps(undefined)} />
          )}
        </Screen>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  swatch: {width: spacing.xxl, height: spacing.xxl, borderRadius: radii.round},
});
