import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Columns3 from 'lucide-react-native/icons/columns-3';
import List from 'lucide-react-native/icons/list';
import SearchX from 'lucide-react-native/icons/search-x';
import {memo, useMemo, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Room, Track} from '../../../domain/api/program';
import {groupByKeys} from '../../../domain/collections';
import type {IndexedSession, ProgramDay} from '../../../domain/program/programIndex';
import {filterSessions} from '../../../domain/program/search';
import {formatCount} from '../../../domain/text';
import {IconButton} from '../../components/Button';
import {FilterChip} from '../../components/Chip';
import {OptionSheet} from '../../components/form/SelectField';
import {Column} from '../../components/Layout';
import {RoomGrid} from '../../components/program/RoomGrid';
import {EmptyState} from '../../components/StateViews';
import {SCREEN_GUTTER, spacing} from '../../constants/theme';
import {useAppSelector} from '../../store/hooks';
import {selectScheduledSessionIds} from '../../store/scheduleSlice';
import {useProgramContext} from './programContext';
import {SessionList} from './SessionList';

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
    <View style={styles.facet}>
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

function SessionGrid({sessions}: {sessions: readonly IndexedSession[]}) {
  const {index, openSession} = useProgramContext();
  const scheduledSessionIds = useAppSelector(selectScheduledSessionIds);
  return (
    <RoomGrid
      sessions={sessions}
      rooms={index.rooms}
      timezone={index.event.timezone}
      scheduledSessionIds={scheduledSessionIds}
      onPressSession={openSession}
    />
  );
}

interface SessionBrowserProps {
  day: ProgramDay;
  /** Undefined while the search is closed. A search covers every day, even before the first keystroke. */
  query: string | undefined;
  isGrid: boolean;
  onChangeIsGrid(isGrid: boolean): void;
}

/** The "All sessions" tab: filters above the list or the grid. */
export const SessionBrowser = memo(({day, query, isGrid, onChangeIsGrid}: SessionBrowserProps) => {
  const {index} = useProgramContext();
  const [trackId, setTrackId] = useState<string | null>(null);
  const [roomId, setRoomId] = useState<string | null>(null);
  const isSearching = query !== undefined;
  const candidates = isSearching ? index.sessions : day.sessions;
  const sessions = useMemo(
    () => filterSessions(candidates, {query: query ?? '', trackId, roomId}),
    [candidates, query, trackId, roomId],
  );
  const sessionsByTrack = useMemo(() => groupByKeys(index.sessions, session => [session.track]), [index]);
  const sessionsByRoom = useMemo(() => groupByKeys(index.sessions, session => [session.room]), [index]);
  const selectionKey = [day.key, isSearching, query, trackId, roomId].join();
  const hasFilter = trackId !== null || roomId !== null;
  const ViewToggle =
    useWindowDimensions().width < MIN_LABELLED_TOGGLE_WIDTH || hasFilter ? IconButton : FilterChip;
  const clearFilters = () => {
    setTrackId(null);
    setRoomId(null);
  };
  const results = isGrid ? (
    <SessionGrid key={selectionKey} sessions={sessions} />
  ) : (
    <SessionList sessions={sessions} selectionKey={selectionKey} isSearchResult={isSearching} />
  );
  return (
    <Column gap="xxs" grow>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.filterBar}
        contentContainerStyle={styles.filters}>
        <FacetFilter facet="track" sessionGroups={sessionsByTrack} value={trackId} onChange={setTrackId} />
        <FacetFilter facet="room" sessionGroups={sessionsByRoom} value={roomId} onChange={setRoomId} />
        {(sessionsByRoom.size > 1 || isGrid) && !isSearching && (
          <View style={styles.viewToggle}>
            <ViewToggle
              label={isGrid ? 'List' : 'Grid'}
              icon={isGrid ? List : Columns3}
              onPress={() => onChangeIsGrid(!isGrid)}
            />
          </View>
        )}
      </ScrollView>
      {sessions.length > 0 ? (
        results
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          <EmptyState
            icon={SearchX}
            title="No sessions found"
            message={
              query
                ? `Nothing matches “${query}”. Try a speaker’s name or a shorter word.`
                : `Nothing ${isSearching ? '' : 'on this day '}matches your filters.`
            }
            action={
              hasFilter ? {label: 'Clear filters', variant: 'secondary', onPress: clearFilters} : undefined
            }
          />
        </ScrollView>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  filterBar: {flexGrow: 0, flexShrink: 0},
  filters: {flexGrow: 1, gap: spacing.xs, paddingHorizontal: SCREEN_GUTTER},
  facet: {maxWidth: 170},
  viewToggle: {marginLeft: 'auto'},
});
