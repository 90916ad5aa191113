import type {FlashListRef, ListRenderItem} from '@shopify/flash-list';
import Clock from 'lucide-react-native/icons/clock';
import {memo, useCallback, useLayoutEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {getProgramDayKey, type IndexedSession} from '../../../domain/program/programIndex';
import {getSessionStatus, moveEndedSessionsLast} from '../../../domain/program/sessionStatus';
import {joinDetails} from '../../../domain/text';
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
  buildSessionRow,
  findCurrentRowIndex,
  isRunningGroup,
  type SessionListRow,
} from './sessionListRows';

interface SessionListProps {
  sessions: readonly IndexedSession[];
  /** The list returns to its start, or to the current time, whenever this changes. */
  selectionKey: string;
  /**
   * A whole day has a heading for each start time. Filtered sessions seldom start together, so each card
   * states its own time, and today's ended ones come last. Search results, which span all days, state their day too.
   */
  scope: 'day' | 'filter' | 'search';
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

export const SessionList = memo(({sessions, selectionKey, scope}: SessionListProps) => {
  const {index, refreshProgram} = useProgramContext();
  const {timezone} = index.event;
  const now = useCurrentInstant();
  const listRef = useRef<FlashListRef<SessionListRow>>(null);
  const [scrolledAwayKey, setScrolledAwayKey] = useState<string>();
  const todayKey = useMemo(() => getProgramDayKey(now, timezone), [now, timezone]);
  const isToday = scope !== 'search' && sessions[0]?.dayKey === todayKey;
  const rows = useMemo(
    () =>
      scope === 'day'
        ? buildSessionListRows(sessions)
        : (isToday ? moveEndedSessionsLast(sessions, now) : sessions).map(buildSessionRow),
    [sessions, scope, isToday, now],
  );
  const headingIndexes = useMemo(
    () => rows.flatMap((row, rowIndex) => (row.type === 'heading' ? rowIndex : [])),
    [rows],
  );
  const opensAtNow = isToday && scope === 'day';
  const currentRowIndex = opensAtNow ? findCurrentRowIndex(rows, now) : -1;

  // A list that opens at the current time mounts afresh. Any other recycles its cards, which is quicker.
  const listKey = opensAtNow ? selectionKey : undefined;
  useLayoutEffect(() => {
    if (!opensAtNow && listRef.current?.getAbsoluteLastScrollOffset()) {
      listRef.current.scrollToTop({animated: false});
    }
  }, [opensAtNow, selectionKey]);

  const updateNowVisibility = () => {
    const currentStart = rows[currentRowIndex]?.session.startsAt;
    const range = currentStart ? listRef.current?.computeVisibleIndices() : undefined;
    const isNowVisible =
      !range ||
      rows.slice(range.startIndex, range.endIndex + 1).some(row => row.session.startsAt === currentStart);
    setScrolledAwayKey(isNowVisible ? undefined : selectionKey);
  };

  const renderRow = useCallback<ListRenderItem<SessionListRow>>(
    ({item: row, target}) => {
      const {session} = row;
      if (row.type === 'heading') {
        return (
          <TimeHeading
            text={session.startText}
            isRunning={isRunningGroup(row, now)}
            isSticky={target === 'StickyHeader'}
          />
        );
      }
      const overline = joinDetails(
        scope !== 'day' && session.dayKey === todayKey && getSessionStatus(session, now),
        scope === 'search' && session.dayText,
        scope !== 'day' && session.startText,
        session.track?.name,
      );
      return <SchedulableSessionCard session={session} overline={overline} style={styles.session} />;
    },
    [scope, now, todayKey],
  );

  return (
    <View style={[styles.container, scope !== 'day' && styles.ungrouped]}>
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
  ungrouped: {marginTop: spacing.xs},
  content: {paddingBottom: 2 * spacing.xxl},
  heading: {minHeight: 38, paddingHorizontal: SCREEN_GUTTER, backgroundColor: colors.background},
  session: {marginHorizontal: SCREEN_GUTTER, marginBottom: spacing.xs},
  nowButton: {position: 'absolute', bottom: spacing.sm, alignSelf: 'center'},
});
