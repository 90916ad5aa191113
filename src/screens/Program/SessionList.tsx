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

interface SessionListProps {
  sessions: readonly IndexedSession[];
  /** The list returns to its start, or to the current time, whenever this changes. */
  selectionKey: string;
  /** Search results span all days, so their headings name the day. */
  isSearchResult: boolean;
}

function getRowKey({type, session}: SessionListRow): string {
  return type + session.id;
}

function getRowType({type}: SessionListRow): string {
  return type;
}

const TimeHeading = memo(
  ({text, isRunning, isSticky}: {text: string; isRunning: boolean; isSticky: boolean}) => (
    <Row aria-hidden={isSticky} style={styles.heading}>
      <AppText role="heading" variant="bodyBold">
        {text}
      </AppText>
      {isRunning && <Chip label="Now" tone="primary" />}
      <Divider grow />
    </Row>
  ),
);

export const SessionList = memo(({sessions, selectionKey, isSearchResult}: SessionListProps) => {
  const {index, refreshProgram} = useProgramContext();
  const {timezone} = index.event;
  const now = useCurrentInstant();
  const listRef = useRef<FlashListRef<SessionListRow>>(null);
  const [scrolledAwayKey, setScrolledAwayKey] = useState<string>();
  const rows = useMemo(() => buildSessionListRows(sessions), [sessions]);
  const headingIndexes = useMemo(
    () => rows.flatMap((row, rowIndex) => (row.type === 'heading' ? rowIndex : [])),
    [rows],
  );
  const isToday = !isSearchResult && sessions[0]?.dayKey === getProgramDayKey(now, timezone);
  const currentRowIndex = isToday ? findCurrentRowIndex(rows, now) : -1;

  // Today's list mounts afresh at the current time. Any other recycles its cards, which is quicker.
  const listKey = isToday ? selectionKey : undefined;
  useLayoutEffect(() => {
    if (!isToday) {
      listRef.current?.scrollToTop({animated: false});
    }
  }, [isToday, selectionKey]);

  const updateNowVisibility = () => {
    const currentStart = rows[currentRowIndex]?.session.startsAt;
    const range = currentStart ? listRef.current?.computeVisibleIndices() : undefined;
    const isNowVisible =
      !range ||
      rows.slice(range.startIndex, range.endIndex + 1).some(row => row.session.startsAt === currentStart);
    setScrolledAwayKey(isNowVisible ? undefined : selectionKey);
  };

  const renderRow = useCallback<ListRenderItem<SessionListRow>>(
    ({item: row, target}) =>
      row.type === 'heading' ? (
        <TimeHeading
          text={joinDetails(
            isSearchResult && formatDay(row.session.startsAt, timezone),
            row.session.startText,
          )}
          isRunning={isRunningGroup(row, now)}
          isSticky={target === 'StickyHeader'}
        />
      ) : (
        <SchedulableSessionCard session={row.session} style={styles.session} />
      ),
    [isSearchResult, now, timezone],
  );

  return (
    <View style={styles.container}>
      <ItemList
        key={listKey}
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        stickyHeaderIndices={headingIndexes}
        ItemSeparatorComponent={null}
        contentContainerStyle={styles.content}
        initialScrollIndex={currentRowIndex > 0 ? currentRowIndex : undefined}
        onScroll={updateNowVisibility}
        onRefresh={refreshProgram}
      />
      {currentRowIndex >= 0 && scrolledAwayKey === selectionKey && (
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
  session: {marginHorizontal: SCREEN_GUTTER, marginBottom: spacing.xs},
  nowButton: {position: 'absolute', bottom: spacing.sm, alignSelf: 'center'},
});
