import {useMemo, useRef, useState} from 'react';
import {
  Animated,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import type {Room} from '../../../domain/api/program';
import {
  buildGridLayout,
  findFirstOccupiedLaneIndex,
  listFreeSlots,
  type GridBlock,
  type GridSlot,
} from '../../../domain/program/gridLayout';
import type {IndexedSession} from '../../../domain/program/programIndex';
import {colors, radii, spacing} from '../../constants/theme';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {AppText} from '../AppText';
import {RoomGridBlock} from './RoomGridBlock';
import {RoomGridSlot} from './RoomGridSlot';

const AXIS_WIDTH = 68;
const MIN_LANE_WIDTH = 148;
/** Blocks within this distance of the visible area are mounted; the set is recomputed once per this much scrolling. */
const WINDOW_STEP = 200;
const NOW_LINE_TOP_MARGIN = 140;

interface RoomGridProps {
  /** One day's sessions, ordered by start. Give the grid a `key` per day, so that each day opens afresh. */
  sessions: readonly IndexedSession[];
  rooms: readonly Room[];
  timezone: string;
  scheduledSessionIds?: ReadonlySet<string>;
  onPressSession(session: IndexedSession): void;
  /** Makes each free half hour a button. */
  onPressSlot?(slot: GridSlot): void;
}

function roundToWindowStep(offset: number): number {
  return Math.round(offset / WINDOW_STEP) * WINDOW_STEP;
}

function isInWindow(start: number, length: number, windowStart: number, windowLength: number): boolean {
  return start + length > windowStart - WINDOW_STEP && start < windowStart + windowLength + WINDOW_STEP;
}

/** Rooms by time, with both headers fixed and a line at the current time. It fills its parent. */
export function RoomGrid({
  sessions,
  rooms,
  timezone,
  scheduledSessionIds,
  onPressSession,
  onPressSlot,
}: RoomGridProps) {
  const layout = useMemo(() => buildGridLayout(sessions, rooms, timezone), [sessions, rooms, timezone]);
  const slots = useMemo(() => (onPressSlot ? listFreeSlots(layout) : []), [layout, onPressSlot]);
  const {width, height} = useWindowDimensions();
  const [windowLeft, setWindowLeft] = useState(0);
  const [windowTop, setWindowTop] = useState(0);
  const [scrollX] = useState(() => new Animated.Value(0));
  const horizontalScrollRef = useRef<ScrollView>(null);
  const verticalScrollRef = useRef<ScrollView>(null);
  const nowTop = layout.getOffset(useCurrentTime());
  const hasNowLine = nowTop >= 0 && nowTop <= layout.height;
  const hasInitialScroll = useRef(false);
  const laneWidth = Math.max(
    MIN_LANE_WIDTH,
    (width - AXIS_WIDTH - spacing.xs) / Math.max(1, layout.laneCount),
  );
  const fixedAxisStyle = [styles.axis, {transform: [{translateX: scrollX}]}];

  const handleHorizontalScroll = useMemo(
    () =>
      Animated.event([{nativeEvent: {contentOffset: {x: scrollX}}}], {
        useNativeDriver: Platform.OS !== 'web',
        listener: ({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) =>
          setWindowLeft(roundToWindowStep(nativeEvent.contentOffset.x)),
      }),
    [scrollX],
  );
  const applyInitialScroll = () => {
    if (hasInitialScroll.current) {
      return;
    }
    hasInitialScroll.current = true;
    const y = hasNowLine ? Math.max(0, nowTop - NOW_LINE_TOP_MARGIN) : 0;
    const x = findFirstOccupiedLaneIndex(layout, y, y + height / 2) * laneWidth;
    verticalScrollRef.current?.scrollTo({y, animated: false});
    if (AXIS_WIDTH + x + laneWidth > width) {
      horizontalScrollRef.current?.scrollTo({x, animated: false});
    }
  };
  const isCellVisible = (cell: GridBlock | GridSlot) =>
    isInWindow(cell.laneIndex * laneWidth, laneWidth, windowLeft, width) &&
    isInWindow(cell.top, cell.height, windowTop, height);

  return (
    <Animated.ScrollView
      ref={horizontalScrollRef}
      horizontal
      bounces={false}
      scrollEventThrottle={16}
      onScroll={handleHorizontalScroll}
      style={styles.fill}>
      <View style={{width: AXIS_WIDTH + layout.laneCount * laneWidth + spacing.xs}}>
        <View style={styles.header}>
          {layout.columns.map(({room, laneIndex, laneCount}) => (
            <AppText
              key={laneIndex}
              variant="labelBold"
              numberOfLines={1}
              style={[styles.roomName, {width: laneCount * laneWidth}]}>
              {room?.name ?? 'No room'}
            </AppText>
          ))}
          <Animated.View style={fixedAxisStyle} />
        </View>
        <ScrollView
          ref={verticalScrollRef}
          tabIndex={0}
          nestedScrollEnabled
          scrollEventThrottle={32}
          onScroll={({nativeEvent}) => setWindowTop(roundToWindowStep(nativeEvent.contentOffset.y))}
          onContentSizeChange={applyInitialScroll}
          style={styles.fill}
          contentContainerStyle={styles.content}>
          <View style={[styles.lanes, {height: layout.height + (slots[0]?.height ?? 0)}]}>
            {layout.ticks.map(({top}) => (
              <View key={top} style={[styles.line, {top}]} />
            ))}
            {onPressSlot &&
              slots
                .filter(isCellVisible)
                .map(slot => (
                  <RoomGridSlot
                    key={slot.startsAt + slot.laneIndex}
                    slot={slot}
                    laneWidth={laneWidth}
                    onPress={onPressSlot}
                  />
                ))}
            {layout.blocks.filter(isCellVisible).map(block => (
              <RoomGridBlock
                key={block.session.id}
                block={block}
                laneWidth={laneWidth}
                isInSchedule={scheduledSessionIds?.has(block.session.id) ?? false}
                onPress={onPressSession}
              />
            ))}
            {hasNowLine && <View style={[styles.line, styles.nowLine, {top: nowTop}]} />}
          </View>
          <Animated.View style={fixedAxisStyle}>
            {layout.ticks.map(({top, text}) => (
              <AppText
                key={top}
                variant="caption"
                color="textMuted"
                align="right"
                allowFontScaling={false}
                style={[styles.tick, {top}]}>
                {text}
              </AppText>
            ))}
            {hasNowLine && (
              <AppText
                variant="captionBold"
                align="center"
                allowFontScaling={false}
                style={[styles.tick, styles.nowLabel, {top: nowTop}]}>
                Now
              </AppText>
            )}
          </Animated.View>
        </ScrollView>
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  header: {
    flexDirection: 'row',
    paddingLeft: AXIS_WIDTH,
    borderBottomWidth: 1,
    borderBottomColor: colors.borderStrong,
  },
  roomName: {paddingVertical: spacing.xs, paddingHorizontal: spacing.xxs},
  content: {paddingVertical: spacing.md},
  lanes: {marginLeft: AXIS_WIDTH},
  axis: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: AXIS_WIDTH,
    backgroundColor: colors.background,
  },
  tick: {position: 'absolute', right: spacing.xs, marginTop: spacing.xs},
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
  nowLine: {height: 2, backgroundColor: colors.primary},
  nowLabel: {
    left: 6,
    right: 0,
    marginTop: 7,
    paddingVertical: 2,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.primary,
  },
});
