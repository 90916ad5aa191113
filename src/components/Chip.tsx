import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing, tones, type Tone} from '../constants/theme';
import {AppText} from './AppText';
import {Icon, type IconComponent} from './Icon';
import {Row} from './Layout';
import {Touchable} from './Touchable';

export interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

/** A status label. In a `Column`, wrap it in a `Row` so that it does not stretch. */
export function Chip({label, tone = 'neutral', icon}: ChipProps) {
  const {foreground, background} = tones[tone];
  return (
    <Row gap="xxs" style={[styles.chip, {backgroundColor: colors[background]}]}>
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <AppText variant="captionBold" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

interface FilterChipProps {
  label: string;
  isSelected?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  onPress(): void;
}

/** One of a set of choices when `isSelected` is given. Without it, or with a `trailingIcon`, a button. */
export function FilterChip({label, isSelected, icon, trailingIcon, isLabelHidden, onPress}: FilterChipProps) {
  const isChecked = trailingIcon ? undefined : isSelected;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      aria-label={isLabelHidden ? label : undefined}
      onPress={onPress}
      style={[styles.filterChip, isSelected && styles.selected]}>
      {icon && <Icon icon={icon} size={16} />}
      {!isLabelHidden && (
        <AppText variant={isSelected ? 'labelBold' : 'detail'} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      )}
      {trailingIcon && <Icon icon={trailingIcon} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {maxWidth: '100%', paddingHorizontal: 10, paddingVertical: spacing.xxs, borderRadius: radii.control},
  label: {flexShrink: 1},
  filterChip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.round,
    backgroundColor: colors.background,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
});
