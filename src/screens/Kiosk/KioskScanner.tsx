import Search from 'lucide-react-native/icons/search';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Column} from '../../components/Layout';
import {ScannerViewport} from '../../components/scanner/ScannerViewport';
import {SCAN_TONES} from '../../components/scanner/scanTones';
import {breakpoints, colors, radii, SCREEN_GUTTER, spacing} from '../../constants/theme';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {BadgeStatus} from '../Badges/BadgeStatus';
import {RESULT_TONES} from '../CheckIn/describeScan';
import type {StationProps} from '../CheckIn/useCheckInStation';
import {describeKioskResult} from './describeKioskResult';

const PROMPT = {
  title: 'Welcome! Scan your ticket',
  message: 'Hold its QR code up to the camera.',
  background: 'transparent',
  foreground: 'text',
  icon: undefined,
} as const;

/** The camera keeps scanning while a result is shown, so the next guest never waits. */
export function KioskScanner({station, header, onSearch}: StationProps & {onSearch(): void}) {
  const {result} = station;
  const {width, height} = useWindowDimensions();
  const currentTimeMs = useCurrentTime();
  const isLandscape = width > height;
  const isTablet = Math.min(width, height) >= breakpoints.tablet;
  const {title, message, background, foreground, icon} = result
    ? {...SCAN_TONES[RESULT_TONES[result.kind]], ...describeKioskResult(result, header, currentTimeMs)}
    : PROMPT;
  // A phone on its side has no height to spare below the message.
  const isShort = isLandscape && !isTablet;
  const searchButton = <Button icon={Search} label="Find my name" onPress={onSearch} />;

  return (
    <View style={[styles.content, isLandscape && styles.landscapeContent]}>
      <Column grow>
        <ScannerViewport
          position="front"
          hasSettingsLink={false}
          fallbackMessage="Please find your name instead."
          onScan={text => station.scanCode(text, 'kiosk_scan')}
          style={styles.viewport}
        />
        {isShort && searchButton}
      </Column>
      <Column style={isLandscape ? styles.landscapePanel : styles.panel}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.panelContent}>
          <Column
            role="status"
            aria-live="polite"
            aria-label="Scan result"
            align="center"
            justify="center"
            gap="xs"
            style={[styles.message, isTablet && styles.tabletMessage, {backgroundColor: colors[background]}]}>
            {icon && <Icon icon={icon} size={isTablet ? 72 : 40} color={foreground} />}
            <AppText
              variant={title.length > 40 ? 'title' : 'headline'}
              color={foreground}
              align="center"
              style={isTablet && styles.tabletTitle}>
              {title}
            </AppText>
            <AppText color={foreground} align="center" style={isTablet && styles.tabletText}>
              {message}
            </AppText>
          </Column>
          {result?.kind === 'admitted' && (
            <BadgeStatus ticketId={result.ticket.id} hidesSuccess onPrint={station.printBadge} />
          )}
        </ScrollView>
        {!isShort && searchButton}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, gap: spacing.md, paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.md},
  landscapeContent: {flexDirection: 'row'},
  viewport: {borderRadius: radii.sheet},
  panel: {maxHeight: '70%'},
  landscapePanel: {flex: 1},
  panelContent: {flexGrow: 1, gap: spacing.sm},
  message: {flexGrow: 1, padding: spacing.md, borderRadius: radii.sheet},
  tabletMessage: {minHeight: 300, padding: spacing.xxl},
  tabletTitle: {fontSize: 40, lineHeight: 48},
  tabletText: {fontSize: 22, lineHeight: 32},
});
