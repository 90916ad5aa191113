import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing, type ColorName} from '../constants/theme';
import {AppText} from './AppText';
import {Icon, type IconComponent} from './Icon';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {background: 'primary', foreground: 'text', border: 'transparent'},
  secondary: {background: 'background', foreground: 'text', border: 'borderStrong'},
  subtle: {background: 'background', foreground: 'text', border: 'border'},
  black: {background: 'black', foreground: 'textInverse', border: 'transparent'},
  dark: {background: 'scannerControl', foreground: 'textInverse', border: 'transparent'},
  translucent: {background: 'translucentWhite', foreground: 'text', border: 'transparent'},
  danger: {background: 'danger', foreground: 'textInverse', border: 'transparent'},
  text: {background: 'transparent', foreground: 'textAccent', border: 'transparent'},
  mutedText: {background: 'transparent', foreground: 'textMuted', border: 'transparent'},
  dangerText: {background: 'transparent', foreground: 'danger', border: 'transparent'},
} as const satisfies Record<string, Record<'background' | 'foreground' | 'border', ColorName>>;

type ButtonVariant = keyof typeof VARIANTS;

function getVariantStyle(variant: ButtonVariant) {
  return {
    backgroundColor: colors[VARIANTS[variant].background],
    borderColor: colors[VARIANTS[variant].border],
  };
}

interface BaseButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  disabled?: boolean;
}

export interface ButtonProps extends BaseButtonProps {
  icon?: IconComponent;
  /** Artwork in the icon's position, such as a provider's mark. */
  leading?: ReactNode;
  isLoading?: boolean;
  isCompact?: boolean;
  /** Shares the width of a `Row`. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  leading,
  isLoading,
  isCompact,
  grow,
  disabled,
}: ButtonProps) {
  const {foreground} = VARIANTS[variant];
  const artwork = icon ? <Icon icon={icon} size={isCompact ? 18 : 20} color={foreground} /> : leading;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        getVariantStyle(variant),
        isCompact && styles.compact,
        grow && styles.grow,
        isLoading && styles.loading,
      ]}>
      {isLoading ? <ActivityIndicator aria-hidden color={colors[foreground]} /> : artwork}
      <AppText
        variant={isCompact ? 'labelBold' : variant === 'primary' ? 'bodyBold' : 'bodyMedium'}
        color={foreground}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A round button; `label` is for screen readers. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'subtle',
  disabled,
}: BaseButtonProps & {icon: IconComponent}) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.iconButton, getVariantStyle(variant)]}>
      <Icon icon={icon} color={VARIANTS[variant].foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.field,
  },
  compact: {minHeight: sizes.touchTarget, borderRadius: radii.control},
  grow: {flex: 1},
  loading: {opacity: 0.85},
  label: {flexShrink: 1},
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.round,
  },
});
