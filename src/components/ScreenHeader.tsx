import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, SCREEN_GUTTER, sizes} from '../constants/theme';
import {AppText} from './AppText';
import {IconButton} from './Button';
import {Column, Row} from './Layout';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `tab` has the orange band and no back button; `ticket` is peach; `dark` is for scanners. */
  variant?: 'plain' | 'tab' | 'ticket' | 'dark';
  headerRight?: ReactNode;
  /** Replaces going back in the stack. */
  onBack?(): void;
}

export function ScreenHeader({title, subtitle, variant, headerRight, onBack}: ScreenHeaderProps) {
  const navigation = useNavigation();
  const {top: paddingTop} = useSafeAreaInsets();
  if (variant === 'tab') {
    return (
      <View style={[styles.band, {paddingTop}]}>
        <Row style={styles.bandContent}>
          <AppText role="heading" variant="headline" numberOfLines={1} grow>
            {title}
          </AppText>
          {headerRight}
        </Row>
      </View>
    );
  }
  const isDark = variant === 'dark';
  return (
    <View style={{paddingTop}}>
      <Row gap="xs" style={styles.bar}>
        <IconButton
          icon={ChevronLeft}
          label="Back"
          variant={isDark ? 'dark' : 'subtle'}
          onPress={onBack ?? navigation.goBack}
        />
        <Column gap="none" grow>
          <AppText
            role="heading"
            variant="heading"
            color={isDark ? 'textInverse' : 'text'}
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              color={isDark ? 'scannerTextMuted' : 'textMuted'}
              align="center"
              numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        <Row gap="xs" justify="flex-end" style={styles.actions}>
          {headerRight}
        </Row>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    borderBottomLeftRadius: radii.imageCard,
    borderBottomRightRadius: radii.imageCard,
    backgroundColor: colors.primary,
  },
  bandContent: {minHeight: 72, paddingHorizontal: SCREEN_GUTTER},
  bar: {minHeight: 64, paddingHorizontal: SCREEN_GUTTER},
  actions: {minWidth: sizes.touchTarget},
});
