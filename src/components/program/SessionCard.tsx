import Ban from 'lucide-react-native/icons/ban';
import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {IndexedSession} from '../../../domain/program/programIndex';
import {formatSessionDuration} from '../../../domain/program/sessionText';
import {joinDetails} from '../../../domain/text';
import {colors, radii, sizes, spacing} from '../../constants/theme';
import {AppText} from '../AppText';
import {Chip, type ChipProps} from '../Chip';
import {createStyleGetter, getColorStyle} from '../createStyleGetter';
import {Row} from '../Layout';
import {Touchable} from '../Touchable';

export interface SessionCardProps {
  session: IndexedSession;
  /** The line above the title; the track by default. */
  overline?: string;
  /** The line under the title; the duration and room by default. */
  details?: string;
  /** Falsy entries are skipped. A cancelled session always has a chip that says so. */
  chips?: (ChipProps | false | null | undefined)[];
  /** A control of one touch target in the top right corner. */
  trailing?: ReactNode;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

const CANCELLED_CHIP: ChipProps = {label: 'Cancelled', tone: 'danger', icon: Ban};

export function SessionCard({
  session,
  overline = session.track?.name,
  details = joinDetails(formatSessionDuration(session), session.room?.name),
  chips = [],
  trailing,
  isSelected,
  style,
  onPress,
}: SessionCardProps) {
  const {title, track, speakers, isCancelled} = session;
  const visibleChips = [isCancelled && CANCELLED_CHIP, ...chips].flatMap(chip => chip || []);
  return (
    <View style={[styles.container, style]}>
      <Touchable
        onPress={onPress}
        style={[
          styles.card,
          isSelected && styles.selected,
          getStripeStyle(track?.color ?? colors.borderStrong),
        ]}>
        {overline ? (
          <AppText
            variant="captionBold"
            numberOfLines={1}
            style={[styles.overline, getColorStyle(track?.color ?? colors.textMuted)]}>
            {overline}
          </AppText>
        ) : null}
        <AppText
          variant="bodyMedium"
          color={isCancelled ? 'textMuted' : 'text'}
          numberOfLines={3}
          style={isCancelled && styles.cancelled}>
          {title}
        </AppText>
        {speakers.length > 0 && (
          <AppText variant="detail" numberOfLines={1}>
            {speakers.map(speaker => speaker.name).join(', ')}
          </AppText>
        )}
        {details ? (
          <AppText variant="detail" color="textMuted">
            {details}
          </AppText>
        ) : null}
        {visibleChips.length > 0 && (
          <Row gap="xxs" wrap style={styles.chips}>
            {visibleChips.map(chip => (
              <Chip key={chip.label} {...chip} />
            ))}
          </Row>
        )}
      </Touchable>
      {trailing}
    </View>
  );
}

const getStripeStyle = createStyleGetter('borderLeftColor');
const styles = StyleSheet.create({
  container: {flexDirection: 'row', alignItems: 'flex-start'},
  card: {
    width: '100%',
    marginRight: -sizes.touchTarget,
    gap: 1,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: sizes.touchTarget,
    borderWidth: 1,
    borderLeftWidth: 4,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  selected: {borderColor: colors.text},
  overline: {textTransform: 'uppercase'},
  cancelled: {textDecorationLine: 'line-through'},
  chips: {marginTop: 6},
});
