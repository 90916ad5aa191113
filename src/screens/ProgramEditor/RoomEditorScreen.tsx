import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Program, Room} from '../../../domain/api/program';
import {colors} from '../../../domain/brand/colors';
import {eventEditorApi} from '../../api/eventEditor';
import {useProgram} from '../../api/program';
import {programEditorApi} from '../../api/programEditor';
import {AppText} from '../../components/AppText';
import {Button, IconButton} from '../../components/Button';
import {Section} from '../../components/Card';
import {requestConfirmation} from '../../components/confirmation';
import {DetailPane} from '../../components/DetailPane';
import {ImageField} from '../../components/form/ImageField';
import {Column, Row} from '../../components/Layout';
import {FloorPlanView} from '../../components/program/FloorPlanView';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useIsSplitLayout} from '../../components/SplitView';
import {StatusMessage} from '../../components/StateViews';
import {spacing} from '../../constants/theme';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import type {ScreenProps} from '../../navigation/types';
import {RoomSheet, type PinPosition} from './RoomSheet';

const SCREEN_TITLE = 'Map and rooms';

function getInstruction(selectedRoom: Room | null | undefined): string {
  if (!selectedRoom) {
    return 'Tap the map to add a room, or a pin to move it';
  }
  const {name, mapX} = selectedRoom;
  return mapX === null ? `Tap where ${name} is` : `${name} is on the map. Tap elsewhere to move it`;
}

function RoomEditor({program: {event, mapImage, rooms}}: {program: Program}) {
  const eventId = event.id;
  const isSplit = useIsSplitLayout();
  const [selectedRoomId, setSelectedRoomId] = useState<string>();
  const [sheetProps, setSheetProps] = useState<{room?: Room; position?: PinPosition}>();
  const [updateRoom] = programEditorApi.useUpdateRoomMutation();
  const [updateEvent] = eventEditorApi.useUpdateEventMutation();
  const selectedRoom = mapImage && rooms.find(({id}) => id === selectedRoomId);

  const pinPlacement = useAsyncAction(async ({id}: Room, position: PinPosition) =>
    updateRoom({params: {id}, body: position}).unwrap(),
  );
  const imageChange = useAsyncAction(async (mapFileId: string | null) => {
    if (
      mapFileId ||
      (await requestConfirmation({
        title: 'Remove the floor plan?',
        message: 'The rooms stay.',
        confirmLabel: 'Remove',
        isDestructive: true,
      }))
    ) {
      await updateEvent({params: {id: eventId}, body: {mapFileId}}).unwrap();
    }
  });

  const renderRoom = (room: Room) => (
    <Row key={room.id} gap="xs">
      <Column gap="none" grow>
        <AppText variant="bodyMedium" color={room === selectedRoom ? 'textAccent' : 'text'}>
          {room.name}
        </AppText>
        {mapImage && room.mapX === null && (
          <AppText variant="detail" color="warning">
            Not on the map
          </AppText>
        )}
      </Column>
      {mapImage && (
        <IconButton
          icon={MapPin}
          variant={room === selectedRoom ? 'primary' : 'subtle'}
          label={`Place ${room.name} on the map`}
          onPress={() => setSelectedRoomId(room.id)}
        />
      )}
      <IconButton icon={Pencil} label={`Edit ${room.name}`} onPress={() => setSheetProps({room})} />
    </Row>
  );
  const footer = selectedRoom ? (
    <Row>
      {selectedRoom.mapX !== null && (
        <Button
          grow
          variant="secondary"
          label="Remove pin"
          onPress={() => pinPlacement.run(selectedRoom, {mapX: null, mapY: null})}
        />
      )}
      <Button grow label="Done" onPress={() => setSelectedRoomId(undefined)} />
    </Row>
  ) : (
    <Button icon={Plus} label="Add a room" onPress={() => setSheetProps({})} />
  );

  return (
    <Screen title={SCREEN_TITLE} layout="fill" width={mapImage ? 'wide' : 'narrow'} footer={footer}>
      <View style={[styles.fill, isSplit && styles.split]}>
        {mapImage && (
          <View style={styles.plan}>
            <FloorPlanView
              key={mapImage.id}
              eventId={eventId}
              image={mapImage}
              rooms={rooms}
              selectedRoomId={selectedRoomId}
              onPressRoom={({id}) => setSelectedRoomId(id)}
              onPressPlan={position =>
                selectedRoom ? pinPlacement.run(selectedRoom, position) : setSheetProps({position})
              }
            />
            <AppText
              variant="label"
              color="textAccent"
              align="center"
              aria-live="polite"
              style={styles.instruction}>
              {getInstruction(selectedRoom)}
            </AppText>
          </View>
        )}
        <View style={styles.fill}>
          <DetailPane>
            {rooms.length > 0 && <Section title="Rooms">{rooms.map(renderRoom)}</Section>}
            {rooms.length === 0 && !mapImage && (
              <StatusMessage
                icon={MapPin}
                title="No rooms yet"
                message="Add a picture of the floor plan, then tap it where each room is."
              />
            )}
            <ImageField
              isOptional
              label="Floor plan"
              aspectRatio={1.4}
              value={mapImage?.id}
              onChange={imageChange.run}
            />
          </DetailPane>
        </View>
      </View>
      {sheetProps && (
        <RoomSheet
          {...sheetProps}
          eventId={eventId}
          onSaved={({id, mapX}) => setSelectedRoomId(mapImage && mapX === null ? id : undefined)}
          onClose={() => setSheetProps(undefined)}
        />
      )}
    </Screen>
  );
}

export function RoomEditorScreen({route}: ScreenProps<'RoomEditor'>) {
  return (
    <QueryView query={useProgram(route.params.eventId)} screenTitle={SCREEN_TITLE}>
      {program => <RoomEditor program={program} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  split: {flexDirection: 'row'},
  plan: {flex: 1.5},
  instruction: {padding: spacing.sm, backgroundColor: colors.primarySurface},
});
