import {useState} from 'react';
import {formatCount, formatNumber} from '../../../domain/text';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Row} from '../../components/Layout';
import {ScannerScreen} from '../../components/scanner/ScannerScreen';
import {KioskSetupSheet} from '../Kiosk/KioskSetupSheet';
import {LatestResult} from './LatestResult';
import {RecentScansSheet} from './RecentScansSheet';
import {ScannerActions, type ScannerSheetName} from './ScannerActions';
import {SyncStatusChip} from './SyncStatusChip';
import {TicketSearchSheet} from './TicketSearchSheet';
import type {StationProps} from './useCheckInStation';

export function StaffScanner(props: StationProps) {
  const {station, header} = props;
  const [sheetName, setSheetName] = useState<ScannerSheetName | null>(null);
  const closeSheet = () => setSheetName(null);

  return (
    <ScannerScreen
      title="Check-in"
      subtitle={`${formatNumber(station.checkedInCount)} of ${formatNumber(station.ticketCount)} in`}
      isPaused={sheetName !== null}
      fallbackMessage="You can still find guests by name."
      onScan={text => station.scanCode(text, 'scan')}
      notices={
        <>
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
        </>
      }
      panel={
        <>
          <LatestResult {...props} />
          <ScannerActions
            eventId={header.event.id}
            eventTitle={header.event.title}
            onOpenSheet={setSheetName}
          />
        </>
      }>
      {sheetName === 'search' && <TicketSearchSheet {...props} onClose={closeSheet} />}
      {sheetName === 'recent' && <RecentScansSheet {...props} onClose={closeSheet} />}
      {sheetName === 'kiosk' && <KioskSetupSheet event={header.event} onClose={closeSheet} />}
    </ScannerScreen>
  );
}
