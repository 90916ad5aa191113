import type {FlashListRef, ListRenderItem} from '@shopify/flash-list';
import Clock from 'lucide-react-native/icons/clock';
import {memo, useCallback, useLayoutEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {getProgramDayKey, type IndexedSession} from '../../../domain/program/programIndex';
import {joinDetails} from '../../../domain/text';
import {formatDay} from '../../../domain/time';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {ItemList} from '../../components/ItemList';
import {Divider, Row} from '../../components/Layout';
import {colors, SCREEN_GUTTER, spacing} from '../../constants/theme';
import {useCurrentInstant, useProgramContext} from './programContext';
import {SchedulableSessionCard} from './SchedulableSessionCard';
import {
  buildSessionListRows,
  findCurrentRowIndex,
  isRunningGroup,
  type SessionListRow,
} from './sessionListRows';

/** About one card beyond each edge; every mounted card is rendered again for each keystroke of a search. */
const DRAW_DISTANCE = 120;

interface SessionListProps {
  sessions: readonly IndexedSession[];
  /** Search results span all days: their headings name the day, and each `query` starts at the top. */
  query: string;
}

function getRowKey({type, session}: SessionListRow): string {
  return type + session.id;
}

function getRowType({type}: SessionListRow): string {
  return type;
}

/** Sessions grouped by start. It opens at the current time, so give it a `key` per day and filter. */
export const SessionList = memo(({sessions, query}: SessionListProps) => {
  const {index, refreshProgram} = useProgramContext();
  const {timezone} = index.event;
  const now = useCurrentInstant();
  const listRef = useRef<FlashListRef<SessionListRow>>(null);
  const [isNowVisible, setIsNowVisible] = useState(true);
  const rows = useMemo(() => buildSessionListRows(sessions), [sessions]);
  const headingIndexes = useMemo(
    () => rows.flatMap((row, rowIndex) => (row.type === 'heading' ? rowIndex : [])),
    [rows],
  );
  const isSearchResult = query !== '';
  const isToday = !isSearchResult && sessions[0]?.dayKey === getProgramDayKey(now, timezone);
  const currentRowIndex = isToday ? findCurrentRowIndex(rows, now) : -1;

  const [initialRowIndex] = useState(currentRowIndex > 0 ? currentRowIndex : undefined);

  const previousQuery = useRef(query);
  useLayoutEffect(() => {
    if (previousQuery.current === query) {
      return;
    }
    previousQuery.current = query;
    if (currentRowIndex > 0) {
      listRef.current?.scrollToIndex({index: currentRowIndex});
    } else {
      listRef.current?.scrollToTop({animated: false});
    }
  }, [currentRowIndex, query]);

  const updateNowVisibility = () => {
    const currentStart = rows[currentRowIndex]?.session.startsAt;
    const range = currentStart ? listRef.current?.computeVisibleIndices() : undefined;
    setIsNowVisible(
      !range ||
        rows.slice(range.startIndex, range.endIndex + 1).some(row => row.session.startsAt === currentStart),
    );
  };

  const renderRow = useCallback<ListRenderItem<SessionListRow>>(
    ({item: row, target}) =>
      row.type === 'heading' ? (
        <Row aria-hidden={target === 'StickyHeader'} style={styles.heading}>
          <AppText role="heading" variant="bodyBold">
            {joinDetails(isSearchResult && formatDay(row.session.startsAt, timezone), row.session.startText)}
          </AppText>
          {isRunningGroup(row, now) && <Chip label="Now" tone="primary" />}
          <Divider grow />
        </Row>
      ) : (
        <View style={styles.session}>
          <SchedulableSessionCard session={row.session} />
        </View>
      ),
    [isSearchResult, now, timezone],
  );

  return (
    <View style={styles.container}>
      <ItemList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        stickyHeaderIndices={headingIndexes}
        ItemSeparatorComponent={null}
        contentContainerStyle={styles.content}
        initialScrollIndex={initialRowIndex}
        drawDistance={DRAW_DISTANCE}
        onScroll={updateNowVisibility}
        onRefresh={refreshProgram}
      />
      {currentRowIndex >= 0 && !isNowVisible && (
        <View style={styles.nowButton}>
          <Button
            isCompact
            variant="dark"
            icon={Clock}
            label="Jump to now"
            onPress={() => listRef.current?.scrollToIndex({index: currentRowIndex, animated: true})}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: {flex: 1, overflow: 'hidden'},
  content: {paddingBottom: 2 * spacing.xxl},
  heading: {minHeight: 38, paddingHorizontal: SCREEN_GUTTER, backgroundColor: colors.background},
  session: {paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.xs},
  nowButton: {position: 'absolute', bottom: spacing.sm, alignSelf: 'center'},
});
