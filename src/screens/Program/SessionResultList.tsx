import {memo, useEffect, useLayoutEffect, useRef, useState} from 'react';
import {FlatList, StyleSheet, useWindowDimensions, type ListRenderItem} from 'react-native';
import type {IndexedSession} from '../../../domain/program/programIndex';
import {getSessionStatus, moveEndedSessionsLast} from '../../../domain/program/sessionStatus';
import {joinDetails} from '../../../domain/text';
import {SCREEN_GUTTER, spacing} from '../../constants/theme';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useProgramContext, useProgramTime} from './programContext';
import {SchedulableSessionCard} from './SchedulableSessionCard';

/** The window's height for each card that is visible under the header and the filters. */
const WINDOW_HEIGHT_PER_CARD = 145;

interface SessionResultListProps {
  sessions: readonly IndexedSession[];
  /** The list returns to its start whenever this changes. */
  selectionKey: string;
  /** Search results span all days, so each states its day. */
  isSearchResult: boolean;
}

function getRowKey(_session: IndexedSession, rowIndex: number): string {
  return String(rowIndex);
}

/**
 * Filtered or searched sessions. They seldom start together, so each card states its own time. Until it is scrolled,
 * the list holds one screen of cards and updates them in place; `ItemList` would measure and render each several times.
 */
export const SessionResultList = memo(({sessions, selectionKey, isSearchResult}: SessionResultListProps) => {
  const refreshProps = usePullToRefresh(useProgramContext().refreshProgram);
  const {now, todayKey} = useProgramTime();
  const visibleCardCount = Math.ceil(useWindowDimensions().height / WINDOW_HEIGHT_PER_CARD);
  const listRef = useRef<FlatList<IndexedSession>>(null);
  const [expandedKey, setExpandedKey] = useState<string>();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(Infinity);
  const isExpanded = expandedKey === selectionKey;
  const rows =
    !isSearchResult && sessions[0]?.dayKey === todayKey ? moveEndedSessionsLast(sessions, now) : sessions;

  useLayoutEffect(() => {
    if (expandedKey && !isExpanded) {
      listRef.current?.scrollToOffset({offset: 0, animated: false});
      setExpandedKey(undefined);
    }
  }, [expandedKey, isExpanded]);

  // Short cards may not fill the viewport, and then no scroll can expand the list.
  const isUnderfilled = contentHeight < viewportHeight + spacing.xl && rows.length > visibleCardCount;
  useEffect(() => {
    if (isUnderfilled) {
      setExpandedKey(selectionKey);
    }
  }, [isUnderfilled, selectionKey]);

  const renderSession: ListRenderItem<IndexedSession> = ({item: session}) => (
    <SchedulableSessionCard
      session={session}
      overline={joinDetails(
        session.dayKey === todayKey && getSessionStatus(session, now),
        isSearchResult && session.dayText,
        session.startText,
        session.track?.name,
      )}
      style={styles.session}
    />
  );

  return (
    <FlatList
      {...refreshProps}
      ref={listRef}
      data={isExpanded ? rows : rows.slice(0, visibleCardCount)}
      renderItem={renderSession}
      keyExtractor={getRowKey}
      initialNumToRender={visibleCardCount}
      windowSize={5}
      onScroll={({nativeEvent}) => nativeEvent.contentOffset.y > 0 && setExpandedKey(selectionKey)}
      onLayout={({nativeEvent}) => setViewportHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: {paddingHorizontal: SCREEN_GUTTER, paddingVertical: spacing.xs},
  session: {marginBottom: spacing.xs},
});
