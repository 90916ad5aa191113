import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../constants/theme';
import {AppText} from './AppText';

/** Draws `count` over the top right corner of `children`. The control's own label must state it too. */
export function CountBadge({
  count,
  overhang = 4,
  children,
}: {
  count: number;
  overhang?: number;
  children: ReactNode;
}) {
  return (
    <View>
      {children}
      {count > 0 && (
        <View aria-hidden style={[styles.badge, {right: -overhang}]}>
          <AppText variant="captionBold" color="textInverse" align="center" allowFontScaling={false}>
            {count > 9 ? '9+' : count}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -4,
    minWidth: 18,
    paddingVertical: 1,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
});
