import {useIsFocused} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactNode} from 'react';
import {KeyboardAvoidingView, RefreshControl, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, SCREEN_GUTTER, shadows, sizes, spacing} from '../constants/theme';
import {usePullToRefresh} from '../hooks/usePullToRefresh';
import {useIsOffline} from '../store/hooks';
import {Chip} from './Chip';
import {FormScrollView} from './form/FormScrollView';
import {Column, Row} from './Layout';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';

const BACKGROUND_COLORS = {
  plain: colors.background,
  tab: colors.background,
  ticket: colors.primarySurface,
  dark: colors.scannerBackground,
};
const MAX_WIDTHS = {narrow: sizes.narrowContent, wide: sizes.wideContent, full: undefined};

interface ScreenLayoutProps extends ScreenHeaderProps {
  /** `scroll` pads, spaces and scrolls the children. `fill` leaves that to them, as a list needs. */
  layout?: 'scroll' | 'fill';
  width?: keyof typeof MAX_WIDTHS;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  hasOfflineNotice?: boolean;
  onRefresh?(): unknown;
  children: ReactNode;
}

function LightStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}

function OfflineNotice() {
  return useIsOffline() ? (
    <Row justify="center" aria-live="polite" style={styles.offlineNotice}>
      <Chip icon={CloudOff} label="You’re offline" />
    </Row>
  ) : null;
}

export function Screen({
  layout = 'scroll',
  width = 'narrow',
  footer,
  hasOfflineNotice = true,
  onRefresh,
  children,
  ...headerProps
}: ScreenLayoutProps) {
  const {variant = 'plain'} = headerProps;
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  const widthStyle = [styles.centered, {maxWidth: MAX_WIDTHS[width]}];
  const bottomInset = variant === 'tab' ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.fill,
        {backgroundColor: BACKGROUND_COLORS[variant], paddingLeft: insets.left, paddingRight: insets.right},
      ]}>
      {variant === 'dark' && <LightStatusBar />}
      <ScreenHeader {...headerProps} />
      {hasOfflineNotice && <OfflineNotice />}
      {layout === 'scroll' ? (
        <FormScrollView
          refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
          contentContainerStyle={[
            widthStyle,
            styles.scrollContent,
            variant === 'tab' && styles.tabContent,
            {paddingBottom: spacing.xl + contentInset},
          ]}>
          {children}
        </FormScrollView>
      ) : (
        <View style={[widthStyle, styles.fill, {paddingBottom: contentInset}]}>{children}</View>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            {backgroundColor: BACKGROUND_COLORS[variant], paddingBottom: Math.max(bottomInset, spacing.md)},
          ]}>
          <Column gap="xs" style={[styles.centered, styles.footerContent]}>
            {footer}
          </Column>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  centered: {width: '100%', alignSelf: 'center'},
  footerContent: {maxWidth: sizes.narrowContent, paddingHorizontal: SCREEN_GUTTER},
  scrollContent: {flexGrow: 1, gap: spacing.md, paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.xxs},
  tabContent: {paddingTop: spacing.md},
  offlineNotice: {paddingVertical: spacing.xs},
  footer: {paddingTop: spacing.sm, boxShadow: shadows.footer},
});
