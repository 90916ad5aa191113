import {StyleSheet} from 'react-native';
import {colors, radii, shadows, spacing} from '../constants/theme';
import {AppText} from './AppText';
import {Row} from './Layout';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <Row role="tablist" gap="none" align="stretch" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={spacing.xxs}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            <AppText variant="label" color={isSelected ? 'text' : 'textMuted'} align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {padding: spacing.xxs, borderRadius: radii.control, backgroundColor: colors.surfaceMuted},
  segment: {
    flex: 1,
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.control - 3,
  },
  selected: {backgroundColor: colors.background, boxShadow: shadows.control},
});
