import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Columns3 from 'lucide-react-native/icons/columns-3';
import List from 'lucide-react-native/icons/list';
import {memo, useMemo, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Room, Track} from '../../../domain/api/program';
import {groupByKeys} from '../../../domain/collections';
import type {IndexedSession} from '../../../domain/program/programIndex';
import {formatCount} from '../../../domain/text';
import {FilterChip} from '../../components/Chip';
import {OptionSheet} from '../../components/form/SelectField';
import {SCREEN_GUTTER} from '../../constants/theme';
import {useProgramContext} from './programContext';

/** The narrowest window in which both filters and the labelled view toggle fit on one line. */
const MIN_LABELLED_TOGGLE_WIDTH = 360;

interface FacetFilterProps {
  facet: 'track' | 'room';
  sessionGroups: ReadonlyMap<Track | Room, readonly IndexedSession[]>;
  value: string | null;
  onChange(id: string | null): void;
}

/** Offers only the tracks or rooms that have sessions, and renders nothing when that leaves no choice. */
const FacetFilter = memo(({facet, sessionGroups, value, onChange}: FacetFilterProps) => {
  const [isOpen, setIsOpen] = useState(false);
  const groups = [...sessionGroups];
  const allLabel = `All ${facet}s`;
  const selectedName = groups.find(([{id}]) => id === value)?.[0].name;
  const listOptions = () => {
    const collator = new Intl.Collator(undefined, {numeric: true});
    return groups
      .map(([{id, name}, sessions]) => ({
        value: id,
        label: name,
        description: formatCount(sessions.length, 'session'),
      }))
      .sort((left, right) => collator.compare(left.label, right.label));
  };
  return groups.length < 2 && !value ? null : (
    <View style={value !== null && styles.selectedFacet}>
      <FilterChip
        label={selectedName ?? allLabel}
        isSelected={selectedName ? true : undefined}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={`Choose a ${facet}`}
          options={[{value: null, label: allLabel}, ...listOptions()]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
});

interface SessionFilterBarProps {
  trackId: string | null;
  roomId: string | null;
  isGrid: boolean;
  hasViewToggle: boolean;
  onChangeTrackId(trackId: string | null): void;
  onChangeRoomId(roomId: string | null): void;
  onChangeIsGrid(isGrid: boolean): void;
}

export const SessionFilterBar = memo(
  ({
    trackId,
    roomId,
    isGrid,
    hasViewToggle,
    onChangeTrackId,
    onChangeRoomId,
    onChangeIsGrid,
  }: SessionFilterBarProps) => {
    const {index} = useProgramContext();
    const sessionsByTrack = useMemo(() => groupByKeys(index.sessions, session => [session.track]), [index]);
    const sessionsByRoom = useMemo(() => groupByKeys(index.sessions, session => [session.room]), [index]);
    const {width, fontScale} = useWindowDimensions();
    const isToggleLabelHidden = width < MIN_LABELLED_TOGGLE_WIDTH || Boolean(trackId ?? roomId);
    return (
      <View style={[styles.filterBar, fontScale > 1 && styles.wrapped]}>
        <FacetFilter
          facet="track"
          sessionGroups={sessionsByTrack}
          value={trackId}
          onChange={onChangeTrackId}
        />
        <FacetFilter facet="room" sessionGroups={sessionsByRoom} value={roomId} onChange={onChangeRoomId} />
        {hasViewToggle && (sessionsByRoom.size > 1 || isGrid) && (
          <View style={styles.viewToggle}>
            <FilterChip
              isLabelHidden={isToggleLabelHidden}
              label={isGrid ? 'List' : 'Grid'}
              icon={isGrid ? List : Columns3}
              onPress={() => onChangeIsGrid(!isGrid)}
            />
          </View>
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  filterBar: {flexDirection: 'row', gap: 6, paddingHorizontal: SCREEN_GUTTER},
  wrapped: {flexWrap: 'wrap'},
  selectedFacet: {flexShrink: 1, maxWidth: 170},
  viewToggle: {marginLeft: 'auto'},
});
