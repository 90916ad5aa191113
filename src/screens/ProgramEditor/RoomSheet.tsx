import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {roomInputSchema, type Room} from '../../../domain/api/program';
import {programEditorApi} from '../../api/programEditor';
import {FormField} from '../../components/form/FormField';
import {TextField} from '../../components/form/TextField';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {ResourceSheet} from './ResourceSheet';

export type PinPosition = Pick<Room, 'mapX' | 'mapY'>;

interface RoomSheetProps {
  eventId: string;
  room?: Room;
  /** The pin of a new room. */
  position?: PinPosition;
  onSaved?(room: Room): void;
  onClose(): void;
}

export function RoomSheet({eventId, room, position, onSaved, onClose}: RoomSheetProps) {
  const [createRoom] = programEditorApi.useCreateRoomMutation();
  const [updateRoom] = programEditorApi.useUpdateRoomMutation();
  const [deleteRoom] = programEditorApi.useDeleteRoomMutation();
  const form = useForm({
    resolver: zodResolver(roomInputSchema),
    defaultValues: {name: room?.name ?? '', ...position},
  });
  const submission = useFormSubmit(form, async body => {
    const savedRoom = await (
      room ? updateRoom({params: {id: room.id}, body}) : createRoom({params: {id: eventId}, body})
    ).unwrap();
    onSaved?.(savedRoom);
    onClose();
  });
  return (
    <ResourceSheet
      noun="room"
      resource={room}
      isDirty={form.formState.isDirty}
      submission={submission}
      deleteResource={deleteRoom}
      onClose={onClose}>
      <FormField form={form} name="name">
        {field => (
          <TextField
            {...field}
            autoFocus={!room}
            autoCapitalize="words"
            label="Room name"
            onSubmitEditing={() => submission.run()}
          />
        )}
      </FormField>
    </ResourceSheet>
  );
}
