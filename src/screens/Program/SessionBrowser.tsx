import SearchX from 'lucide-react-native/icons/search-x';
import {memo, useMemo, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {IndexedSession, ProgramDay} from '../../../domain/program/programIndex';
import {filterSessions} from '../../../domain/program/search';
import {SearchField} from '../../components/form/TextField';
import {Column} from '../../components/Layout';
import {RoomGrid} from '../../components/program/RoomGrid';
import {EmptyState} from '../../components/StateViews';
import {SCREEN_GUTTER, spacing} from '../../constants/theme';
import {useAppSelector} from '../../store/hooks';
import {selectScheduledSessionIds} from '../../store/scheduleSlice';
import {useProgramContext} from './programContext';
import {SessionFilterBar} from './SessionFilterBar';
import {SessionList} from './SessionList';
import {SessionResultList} from './SessionResultList';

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
  /** A search covers every day, even before the first keystroke. */
  isSearching: boolean;
  /** Renders nothing, but keeps the filters and scroll positions. */
  isHidden: boolean;
  isGrid: boolean;
  onChangeIsGrid(isGrid: boolean): void;
}

/** The "All sessions" tab: the search field and filters above the list or the grid. */
export const SessionBrowser = memo(
  ({day, isSearching, isHidden, isGrid, onChangeIsGrid}: SessionBrowserProps) => {
    const {index} = useProgramContext();
    const [trackId, setTrackId] = useState<string | null>(null);
    const [roomId, setRoomId] = useState<string | null>(null);
    const [searchText, setSearchText] = useState('');
    const [savedRowIndexes] = useState(() => new Map<string, number>());
    if (!isSearching && searchText) {
      setSearchText('');
    }
    const query = searchText.trim();
    const candidates = isSearching ? index.sessions : day.sessions;
    const sessions = useMemo(
      () => filterSessions(candidates, {query, trackId, roomId}),
      [candidates, query, trackId, roomId],
    );
    const selectionKey = [day.key, isSearching, query, trackId, roomId].join();
    const hasFilter = trackId !== null || roomId !== null;
    const clearFilters = () => {
      setTrackId(null);
      setRoomId(null);
    };
    const list =
      isSearching || hasFilter ? (
        <SessionResultList sessions={sessions} selectionKey={selectionKey} isSearchResult={isSearching} />
      ) : (
        <SessionList key={day.key} day={day} savedRowIndexes={savedRowIndexes} />
      );
    const results = isGrid ? <SessionGrid key={selectionKey} sessions={sessions} /> : list;
    return isHidden ? null : (
      <Column gap="xxs" grow>
        {isSearching && (
          <View style={styles.search}>
            <SearchField
              autoFocus
              label="Search sessions and speakers"
              value={searchText}
              onChange={setSearchText}
            />
          </View>
        )}
        <SessionFilterBar
          trackId={trackId}
          roomId={roomId}
          isGrid={isGrid}
          hasViewToggle={!isSearching}
          onChangeTrackId={setTrackId}
          onChangeRoomId={setRoomId}
          onChangeIsGrid={onChangeIsGrid}
        />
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
  },
);

const styles = StyleSheet.create({search: {paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.xxs}});
