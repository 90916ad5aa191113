import type {FlashListRef, ListRenderItem} from '@shopify/flash-list';
import Clock from 'lucide-react-native/icons/clock';
import {memo, useCallback, useEffect, useMemo, useRef, useState} from 'react';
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

/** One day's sessions, grouped by start time. */
export const SessionList = memo(({day: {key: dayKey, sessions}}: {day: ProgramDay}) => {
  const {refreshProgram} = useProgramContext();
  const {now, todayKey} = useProgramTime();
  const listRef = useRef<FlashListRef<SessionListRow>>(null);
  const isLoaded = useRef(false);
  const [isScrolledAway, setIsScrolledAway] = useState(false);
  const rows = useMemo(() => buildSessionListRows(sessions), [sessions]);
  const headingIndexes = useMemo(
    () => rows.flatMap((row, rowIndex) => (row.type === 'heading' ? rowIndex : [])),
    [rows],
  );
  const currentRowIndex = dayKey === todayKey ? findCurrentRowIndex(rows, now) : -1;

  const updateNowVisibility = useCallback(() => {
    const currentStart = rows[currentRowIndex]?.session.startsAt;
    const range = currentStart && isLoaded.current ? listRef.current?.computeVisibleIndices() : undefined;
    const isNowVisible =
      !range ||
      rows.slice(range.startIndex, range.endIndex + 1).some(row => row.session.startsAt === currentStart);
    setIsScrolledAway(!isNowVisible);
  }, [rows, currentRowIndex]);
  useEffect(updateNowVisibility, [updateNowVisibility]);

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
        initialScrollIndex={currentRowIndex > 0 ? currentRowIndex : undefined}
        onLoad={() => (isLoaded.current = true)}
        onScroll={updateNowVisibility}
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
