import {memo, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IndexedSession, ProgramDay} from '../../../domain/program/programIndex';
import {filterSessions} from '../../../domain/program/search';
import {moveEndedSessionsLast} from '../../../domain/program/sessionStatus';
import {SearchField} from '../../components/form/TextField';
import {Column} from '../../components/Layout';
import {RoomGrid} from '../../components/program/RoomGrid';
import {RetainedView} from '../../components/RetainedView';
import {SCREEN_GUTTER, spacing} from '../../constants/theme';
import {getServerTimeMs} from '../../store/deviceSlice';
import {useAppSelector, useAppStore} from '../../store/hooks';
import {selectScheduledSessionIds} from '../../store/scheduleSlice';
import {NoSessionsFound} from './NoSessionsFound';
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
  isGrid: boolean;
  onChangeIsGrid(isGrid: boolean): void;
  onSelectDay(dayKey: string): void;
}

/** The "All sessions" tab: the search field and filters above the list or the grid. */
export const SessionBrowser = memo(
  ({day, isSearching, isGrid, onChangeIsGrid, onSelectDay}: SessionBrowserProps) => {
    const {index} = useProgramContext();
    const store = useAppStore();
    const [trackId, setTrackId] = useState<string | null>(null);
    const [roomId, setRoomId] = useState<string | null>(null);
    const [searchText, setSearchText] = useState('');
    if (!isSearching && searchText) {
      setSearchText('');
    }
    const query = searchText.trim();
    const candidates = isSearching ? index.sessions : day.sessions;
    // The time is read once for each selection, so that no card moves during a press when a session ends.
    const sessions = useMemo(() => {
      const now = new Date(getServerTimeMs(store.getState())).toISOString();
      return filterSessions(isGrid ? candidates : moveEndedSessionsLast(candidates, now), {
        query,
        trackId,
        roomId,
      });
    }, [store, candidates, isGrid, query, trackId, roomId]);
    const selectionKey = [day.key, isSearching, query, trackId, roomId].join();
    const hasFilter = trackId !== null || roomId !== null;
    const clearFilters = () => {
      setTrackId(null);
      setRoomId(null);
    };
    const isDayList = !isGrid && !isSearching && !hasFilter;
    const renderResults = () => {
      if (sessions.length === 0) {
        return (
          <NoSessionsFound
            filter={{query, trackId, roomId}}
            onSelectDay={onSelectDay}
            onClearFilters={clearFilters}
          />
        );
      }
      return isGrid ? (
        <SessionGrid key={selectionKey} sessions={sessions} />
      ) : (
        <SessionResultList sessions={sessions} selectionKey={selectionKey} isSearchResult={isSearching} />
      );
    };
    return (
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
        <View style={styles.results}>
          <RetainedView isHidden={!isDayList}>
            <SessionList key={day.key} day={day} />
          </RetainedView>
          {!isDayList && renderResults()}
        </View>
      </Column>
    );
  },
);

const styles = StyleSheet.create({
  search: {paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.xxs},
  results: {flex: 1},
});
