import Plus from 'lucide-react-native/icons/plus';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import type {GridSlot} from '../../../domain/program/gridLayout';
import {colors} from '../../constants/theme';
import {Touchable} from '../Touchable';

interface RoomGridSlotProps {
  slot: GridSlot;
  laneWidth: number;
  onPress(slot: GridSlot): void;
}

export const RoomGridSlot = memo(({slot, laneWidth, onPress}: RoomGridSlotProps) => {
  const {room, startText, laneIndex, top, height} = slot;
  return (
    <Touchable
      aria-label={`Add a session at ${startText}${room ? ` in ${room.name}` : ''}`}
      onPress={() => onPress(slot)}
      style={[styles.slot, {top, height, left: laneIndex * laneWidth, width: laneWidth}]}>
      <Plus size={16} color={colors.textMuted} opacity={0.6} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  slot: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
});
