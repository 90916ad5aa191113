import {useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {formatCount} from '../../../domain/text';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Column, Row} from '../../components/Layout';
import {ScannerViewport} from '../../components/scanner/ScannerViewport';
import {TorchButton} from '../../components/scanner/TorchButton';
import {Screen} from '../../components/Screen';
import {colors, radii, SCREEN_GUTTER, sizes, spacing} from '../../constants/theme';
import {KioskSetupSheet} from '../Kiosk/KioskSetupSheet';
import {LatestResult} from './LatestResult';
import {RecentScansSheet} from './RecentScansSheet';
import {ScannerActions, type ScannerSheetName} from './ScannerActions';
import {SyncStatusChip} from './SyncStatusChip';
import {TicketSearchSheet} from './TicketSearchSheet';
import type {StationProps} from './useCheckInStation';

export function StaffScanner(props: StationProps) {
  const {station, header} = props;
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [sheetName, setSheetName] = useState<ScannerSheetName | null>(null);
  const closeSheet = () => setSheetName(null);
  const isLandscape = width > height;

  return (
    <Screen
      variant="dark"
      layout="fill"
      width="full"
      hasOfflineNotice={false}
      title="Check-in"
      subtitle={`${station.checkedInCount.toLocaleString('en-US')} of ${station.ticketCount.toLocaleString('en-US')} in`}
      headerRight={<TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}>
      <View style={[styles.content, isLandscape && styles.landscapeContent, {marginBottom: -insets.bottom}]}>
        <ScannerViewport
          isTorchOn={isTorchOn}
          isPaused={sheetName !== null}
          fallbackMessage="You can still find guests by name."
          onScan={text => station.scanCode(text, 'scan')}>
          <Column style={styles.notices}>
            <Row justify="center">
              <SyncStatusChip state={station} />
            </Row>
            {station.unreadableItemCount > 0 && (
              <Banner
                tone="danger"
                message={`This phone’s storage damaged ${formatCount(station.unreadableItemCount, 'queued scan')}. Check Recent scans for guests who aren’t checked in.`}
                trailing={
                  <Button
                    isCompact
                    variant="dangerText"
                    label="Dismiss"
                    onPress={() => station.store.discardUnreadableItems().catch(console.warn)}
                  />
                }
              />
            )}
          </Column>
        </ScannerViewport>
        <ScrollView
          style={[styles.panel, isLandscape && styles.landscapePanel]}
          contentContainerStyle={[styles.panelContent, {paddingBottom: Math.max(insets.bottom, spacing.md)}]}>
          <LatestResult {...props} />
          <ScannerActions
            eventId={header.event.id}
            eventTitle={header.event.title}
            onOpenSheet={setSheetName}
          />
        </ScrollView>
      </View>
      {sheetName === 'search' && <TicketSearchSheet {...props} onClose={closeSheet} />}
      {sheetName === 'recent' && <RecentScansSheet {...props} onClose={closeSheet} />}
      {sheetName === 'kiosk' && <KioskSetupSheet event={header.event} onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
  landscapeContent: {flexDirection: 'row'},
  notices: {paddingHorizontal: spacing.sm, paddingTop: spacing.xxs},
  panel: {
    flexGrow: 0,
    maxHeight: '62%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.scannerControl,
    backgroundColor: colors.scannerSurface,
  },
  landscapePanel: {width: 400, maxHeight: '100%', borderLeftWidth: 1, borderTopRightRadius: 0},
  panelContent: {
    flexGrow: 1,
    justifyContent: 'center',
    width: '100%',
    maxWidth: sizes.narrowContent,
    alignSelf: 'center',
    gap: spacing.sm,
    padding: SCREEN_GUTTER,
  },
});
