import Star from 'lucide-react-native/icons/star';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {GridBlock} from '../../../domain/program/gridLayout';
import type {IndexedSession} from '../../../domain/program/programIndex';
import {formatTimeRange} from '../../../domain/program/sessionText';
import {colors, spacing, typography} from '../../constants/theme';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';

const BLOCK_GAP = 3;

interface RoomGridBlockProps {
  block: GridBlock;
  laneWidth: number;
  isInSchedule: boolean;
  onPress(session: IndexedSession): void;
}

export const RoomGridBlock = memo(
  ({block: {session, laneIndex, top, height}, laneWidth, isInSchedule, onPress}: RoomGridBlockProps) => {
    const {title, room, track, isCancelled} = session;
    const lineCount = Math.max(
      1,
      Math.floor((height - BLOCK_GAP - 2 * spacing.xxs) / typography.caption.lineHeight),
    );
    const hasTimeLine = lineCount >= 3;
    const timeText = isCancelled ? 'Cancelled' : formatTimeRange(session);
    return (
      <Touchable
        aria-label={[title, timeText, room?.name, isInSchedule && 'in My Schedule']
          .filter(Boolean)
          .join(', ')}
        onPress={() => onPress(session)}
        style={[
          styles.block,
          isInSchedule && styles.scheduled,
          {
            top: top + 2,
            left: laneIndex * laneWidth,
            width: laneWidth - BLOCK_GAP,
            height: height - BLOCK_GAP,
            borderLeftColor: track?.color ?? colors.borderStrong,
          },
        ]}>
        <AppText
          variant="captionBold"
          numberOfLines={lineCount - Number(hasTimeLine)}
          maxFontSizeMultiplier={1.3}
          style={isCancelled && styles.cancelled}>
          {title}
        </AppText>
        {hasTimeLine && (
          <AppText
            variant="caption"
            color={isInSchedule ? 'text' : 'textMuted'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}>
            {timeText}
          </AppText>
        )}
        {isInSchedule && (
          <View aria-hidden style={styles.marker}>
            <Star size={13} color={colors.textAccent} fill={colors.primary} />
          </View>
        )}
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    overflow: 'hidden',
    paddingVertical: spacing.xxs,
    paddingLeft: 6,
    paddingRight: 6,
    borderLeftWidth: 4,
    borderRadius: spacing.xs,
    backgroundColor: colors.surfaceMuted,
  },
  scheduled: {paddingRight: spacing.lg, backgroundColor: colors.primaryMuted},
  cancelled: {textDecorationLine: 'line-through'},
  marker: {position: 'absolute', top: 5, right: 5},
});
