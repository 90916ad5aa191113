import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import {colors, radii, shadows, sizes, spacing} from '../../constants/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Column} from '../Layout';
import {Touchable} from '../Touchable';
import {FieldFrame, type FieldProps} from './FieldFrame';

interface OptionTextProps {
  label: string;
  description?: string;
}

export interface ChoiceOption<Value> extends OptionTextProps {
  value: Value;
}

function OptionText({label, description}: OptionTextProps) {
  return (
    <Column gap="none" grow>
      <AppText>{label}</AppText>
      {description ? (
        <AppText variant="detail" color="textMuted">
          {description}
        </AppText>
      ) : null}
    </Column>
  );
}

export function CheckIndicator({isChecked, isRound}: {isChecked: boolean; isRound?: boolean}) {
  return (
    <View style={[styles.indicator, isRound && styles.round, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} size={16} />}
    </View>
  );
}

export function OptionRow({
  role,
  isChecked,
  onPress,
  ...textProps
}: OptionTextProps & {role: 'radio' | 'checkbox'; isChecked: boolean; onPress(): void}) {
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={onPress} style={styles.row}>
      <CheckIndicator isChecked={isChecked} isRound={role === 'radio'} />
      <OptionText {...textProps} />
    </Touchable>
  );
}

export function RadioField<Value>({
  options,
  value,
  onChange,
  ...frameProps
}: FieldProps<NoInfer<Value>> & {options: readonly ChoiceOption<Value>[]}) {
  return (
    <FieldFrame {...frameProps}>
      <View role="radiogroup" aria-label={frameProps.label}>
        {options.map(option => (
          <OptionRow
            key={String(option.value)}
            role="radio"
            label={option.label}
            description={option.description}
            isChecked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

export function CheckboxField({label, hint, value, onChange, error}: FieldProps<boolean>) {
  return (
    <FieldFrame error={error}>
      <OptionRow
        role="checkbox"
        label={label}
        description={hint}
        isChecked={Boolean(value)}
        onPress={() => onChange(!value)}
      />
    </FieldFrame>
  );
}

export function SwitchField({label, hint, value, onChange, error}: FieldProps<boolean>) {
  return (
    <FieldFrame error={error}>
      <Touchable
        role="switch"
        aria-checked={Boolean(value)}
        onPress={() => onChange(!value)}
        style={styles.row}>
        <OptionText label={label} description={hint} />
        <View style={[styles.track, value && styles.activeTrack]}>
          <View style={styles.thumb} />
        </View>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  indicator: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textMuted,
    borderRadius: 7,
    backgroundColor: colors.background,
  },
  round: {borderRadius: radii.round},
  checked: {borderColor: colors.primary, backgroundColor: colors.primary},
  track: {width: 50, padding: 3, borderRadius: radii.round, backgroundColor: colors.borderStrong},
  activeTrack: {alignItems: 'flex-end', backgroundColor: colors.primary},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.round,
    backgroundColor: colors.white,
    boxShadow: shadows.control,
  },
});
