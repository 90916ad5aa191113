import {memo} from 'react';
import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {colors, radii, tones, type ColorName, type Tone} from '../constants/theme';

export type IconComponent = LucideIcon;

export const Icon = memo(
  ({icon: Glyph, size = 20, color = 'text'}: {icon: IconComponent; size?: number; color?: ColorName}) => {
    return (
      <View aria-hidden>
        <Glyph size={size} color={colors[color]} />
      </View>
    );
  },
);

export function IconTile({
  icon,
  tone = 'accent',
  size = 42,
}: {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}) {
  const {foreground, background} = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: Math.max(radii.control, size * 0.3),
          backgroundColor: colors[background],
        },
      ]}>
      <Icon icon={icon} size={Math.round(size * 0.48)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({tile: {alignItems: 'center', justifyContent: 'center'}});
