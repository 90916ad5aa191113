import {memo, useLayoutEffect, useRef, useState} from 'react';
import {FlatList, StyleSheet, useWindowDimensions, type ListRenderItem} from 'react-native';
import type {IndexedSession} from '../../../domain/program/programIndex';
import {getSessionStatus} from '../../../domain/program/sessionStatus';
import {joinDetails} from '../../../domain/text';
import {SCREEN_GUTTER, spacing} from '../../constants/theme';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useProgramContext, useProgramTime} from './programContext';
import {SchedulableSessionCard} from './SchedulableSessionCard';

/** In points: a window 844 tall shows about six cards under the header and the filters. */
const WINDOW_HEIGHT_PER_CARD = 145;
const MIN_CARD_HEIGHT = 56;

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
 * the list renders only its viewport and updates those cards in place; `ItemList` would measure and render each several times.
 */
export const SessionResultList = memo(({sessions, selectionKey, isSearchResult}: SessionResultListProps) => {
  const refreshProps = usePullToRefresh(useProgramContext().refreshProgram);
  const {now, todayKey} = useProgramTime();
  const initialCardCount = Math.ceil(useWindowDimensions().height / WINDOW_HEIGHT_PER_CARD);
  const listRef = useRef<FlatList<IndexedSession>>(null);
  const [scrolledKey, setScrolledKey] = useState<string>();

  useLayoutEffect(() => {
    if (scrolledKey && scrolledKey !== selectionKey) {
      listRef.current?.scrollToOffset({offset: 0, animated: false});
      setScrolledKey(undefined);
    }
  }, [scrolledKey, selectionKey]);

  const renderSession: ListRenderItem<IndexedSession> = ({item: session}) => (
    <SchedulableSessionCard
      session={session}
      overline={joinDetails(
        session.dayKey === todayKey && getSessionStatus(session, now),
        session.startText,
        isSearchResult && session.dayText,
        session.track?.name,
      )}
      style={styles.session}
    />
  );

  return (
    <FlatList
      {...refreshProps}
      ref={listRef}
      data={sessions}
      renderItem={renderSession}
      keyExtractor={getRowKey}
      initialNumToRender={initialCardCount}
      windowSize={scrolledKey === selectionKey ? 7 : 1}
      onScrollBeginDrag={() => setScrolledKey(selectionKey)}
      onScroll={({nativeEvent}) => nativeEvent.contentOffset.y > 0 && setScrolledKey(selectionKey)}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      // Gives the first scroll room before the cards below the viewport have been rendered.
      contentContainerStyle={[
        styles.content,
        {minHeight: Math.min(sessions.length, 4 * initialCardCount) * MIN_CARD_HEIGHT},
      ]}
    />
  );
});

const styles = StyleSheet.create({
  content: {paddingHorizontal: SCREEN_GUTTER, paddingVertical: spacing.xs},
  session: {marginBottom: spacing.xs},
});
