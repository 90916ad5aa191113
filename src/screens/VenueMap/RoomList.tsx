import DoorOpen from 'lucide-react-native/icons/door-open';
import type {Room} from '../../../domain/api/program';
import {ItemList} from '../../components/ItemList';
import {ListRow} from '../../components/ListRow';
import {useProgramContext, useProgramTime} from '../Program/programContext';
import {buildRoomAgenda} from './roomAgenda';

export function RoomList({onSelectRoom}: {onSelectRoom(room: Room): void}) {
  const {index, refreshProgram} = useProgramContext();
  const {now, todayKey} = useProgramTime();
  const describeRoom = (room: Room) => {
    const {summary, entries} = buildRoomAgenda(index, room.id, now);
    const entry = entries.find(({status}) => status === 'Now' || status === 'Next');
    if (entry?.status === 'Now') {
      return `Now: ${entry.session.title}`;
    }
    return entry?.session.dayKey === todayKey
      ? `Next, ${entry.session.startText}: ${entry.session.title}`
      : summary;
  };
  return (
    <ItemList
      data={index.rooms}
      keyExtractor={room => room.id}
      renderItem={({item: room}) => (
        <ListRow
          icon={DoorOpen}
          title={room.name}
          subtitle={describeRoom(room)}
          onPress={() => onSelectRoom(room)}
        />
      )}
      onRefresh={refreshProgram}
    />
  );
}
