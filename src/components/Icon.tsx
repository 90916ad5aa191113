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

export function IconTile({icon, tone = 'accent'}: {icon: IconComponent; tone?: Tone}) {
  const {foreground, background} = tones[tone];
  return (
    <View style={[styles.tile, {backgroundColor: colors[background]}]}>
      <Icon icon={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {width: 42, height: 42, alignItems: 'center', justifyContent: 'center', borderRadius: radii.control},
});
