import MapIcon from 'lucide-react-native/icons/map';
import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Room} from '../../../domain/api/program';
import {describeForeignZone} from '../../../domain/program/sessionText';
import {useProgram} from '../../api/program';
import {FloorPlanView} from '../../components/program/FloorPlanView';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/StateViews';
import {colors, radii} from '../../constants/theme';
import type {ScreenParams, ScreenProps} from '../../navigation/types';
import {useProgramContext} from '../Program/programContext';
import {ProgramProvider} from '../Program/ProgramProvider';
import {RoomList} from './RoomList';
import {RoomSessions} from './RoomSessions';

function VenueMapView({eventId, roomId: initialRoomId, dayKey}: ScreenParams['VenueMap']) {
  const {index} = useProgramContext();
  const {mapImage, rooms} = index;
  const {width, height} = useWindowDimensions();
  const [roomId, setRoomId] = useState(initialRoomId);
  const room = rooms.find(({id}) => id === roomId);
  const selectRoom = ({id}: Room) => setRoomId(id);
  const panel = room ? (
    <RoomSessions key={room.id} room={room} dayKey={dayKey} onClose={() => setRoomId(undefined)} />
  ) : (
    <RoomList onSelectRoom={selectRoom} />
  );
  const subtitle = describeForeignZone(index);

  if (!mapImage) {
    return (
      <Screen
        title="Rooms"
        subtitle={subtitle}
        layout="fill"
        onBack={room && roomId !== initialRoomId ? () => setRoomId(undefined) : undefined}>
        {rooms.length > 0 ? (
          panel
        ) : (
          <EmptyState
            icon={MapIcon}
            title="No map yet"
            message="The organizers haven’t added a floor plan or rooms. Check back closer to the event."
          />
        )}
      </Screen>
    );
  }
  const isLandscape = width > height;
  return (
    <Screen title="Venue map" subtitle={subtitle} layout="fill" width="full">
      <View style={[styles.container, isLandscape && styles.landscape]}>
        <FloorPlanView
          eventId={eventId}
          image={mapImage}
          rooms={rooms}
          selectedRoomId={roomId}
          onPressRoom={selectRoom}
        />
        {rooms.length > 0 && <View style={isLandscape ? styles.sidePanel : styles.bottomPanel}>{panel}</View>}
      </View>
    </Screen>
  );
}

export function VenueMapScreen({route: {params}}: ScreenProps<'VenueMap'>) {
  return (
    <QueryView query={useProgram(params.eventId)} screenTitle="Venue map">
      {index => (
        <ProgramProvider index={index}>
          <VenueMapView {...params} />
        </ProgramProvider>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, backgroundColor: colors.surfaceMuted},
  landscape: {flexDirection: 'row'},
  sidePanel: {width: '42%', maxWidth: 400, backgroundColor: colors.background},
  bottomPanel: {
    height: '40%',
    overflow: 'hidden',
    borderTopLeftRadius: radii.imageCard,
    borderTopRightRadius: radii.imageCard,
    backgroundColor: colors.background,
  },
});
