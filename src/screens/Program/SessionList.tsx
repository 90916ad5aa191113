import type {FlashListRef, ListRenderItem} from '@shopify/flash-list';
import Clock from 'lucide-react-native/icons/clock';
import {memo, useCallback, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ProgramDay} from '../../../domain/program/programIndex';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {ItemList} from '../../components/ItemList';
import {Divider, Row} from '../../components/Layout';
import {colors, SCREEN_GUTTER, spacing} from '../../constants/theme';
import {useProgramContext, useProgramTime} from './programContext';
import {SchedulableSessionCard} from './SchedulableSessionCard';
import {
  buildSessionListRows,
  findCurrentRowIndex,
  isRunningGroup,
  type SessionListRow,
} from './sessionListRows';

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

interface SessionListProps {
  day: ProgramDay;
  /** By day key, the first visible row of a list that was scrolled away from now. The list writes it, and reopens there. */
  savedRowIndexes: Map<string, number>;
}

/** One day's sessions, grouped by start time. */
export const SessionList = memo(({day: {key: dayKey, sessions}, savedRowIndexes}: SessionListProps) => {
  const {refreshProgram} = useProgramContext();
  const {now, todayKey} = useProgramTime();
  const listRef = useRef<FlashListRef<SessionListRow>>(null);
  const [isScrolledAway, setIsScrolledAway] = useState(false);
  const rows = useMemo(() => buildSessionListRows(sessions), [sessions]);
  const headingIndexes = useMemo(
    () => rows.flatMap((row, rowIndex) => (row.type === 'heading' ? rowIndex : [])),
    [rows],
  );
  const currentRowIndex = dayKey === todayKey ? findCurrentRowIndex(rows, now) : -1;

  const [initialRowIndex] = useState(
    Math.min(savedRowIndexes.get(dayKey) ?? currentRowIndex, rows.length - 1),
  );

  const trackScrollPosition = () => {
    const range = listRef.current?.computeVisibleIndices();
    if (!range) {
      return;
    }
    const currentStart = rows[currentRowIndex]?.session.startsAt;
    const visibleRows = rows.slice(range.startIndex, range.endIndex + 1);
    setIsScrolledAway(
      currentRowIndex >= 0 && !visibleRows.some(row => row.session.startsAt === currentStart),
    );
    if (range.startIndex <= currentRowIndex && currentRowIndex <= range.endIndex) {
      savedRowIndexes.delete(dayKey);
    } else {
      savedRowIndexes.set(dayKey, range.startIndex);
    }
  };

  const renderRow = useCallback<ListRenderItem<SessionListRow>>(
    ({item: row, target}) =>
      row.type === 'heading' ? (
        <TimeHeading
          text={row.session.startText}
          isRunning={isRunningGroup(row, now)}
          isSticky={target === 'StickyHeader'}
        />
      ) : (
        <SchedulableSessionCard session={row.session} style={styles.session} />
      ),
    [now],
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
        initialScrollIndex={initialRowIndex > 0 ? initialRowIndex : undefined}
        onLoad={trackScrollPosition}
        onScroll={trackScrollPosition}
        onRefresh={refreshProgram}
      />
      {currentRowIndex >= 0 && isScrolledAway && (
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
