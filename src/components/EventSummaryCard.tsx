import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {EventSummary} from '../../domain/api/events';
import {joinDetails} from '../../domain/text';
import {formatShortEventDays} from '../../domain/time';
import {colors, radii, shadows, spacing} from '../constants/theme';
import {useCurrentTime} from '../hooks/useCurrentTime';
import type {ChipProps} from './Chip';
import {EventCover} from './EventCover';
import {Touchable} from './Touchable';

interface EventSummaryCardProps {
  event: EventSummary;
  chip: ChipProps | null;
  onPress(): void;
  /** The white strip under the cover. */
  children: ReactNode;
}

export function EventSummaryCard({event, chip, onPress, children}: EventSummaryCardProps) {
  const subtitle = joinDetails(formatShortEventDays(event, useCurrentTime()), event.venue);
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <EventCover event={event} chip={chip} subtitle={subtitle} isRounded={false} />
      <View style={styles.footer}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    marginBottom: spacing.xxs,
    overflow: 'hidden',
    borderRadius: radii.imageCard,
    backgroundColor: colors.background,
    boxShadow: shadows.card,
  },
  footer: {paddingHorizontal: spacing.md, paddingVertical: 14},
});
