import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Printer from 'lucide-react-native/icons/printer';
import ScanLine from 'lucide-react-native/icons/scan-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {joinDetails} from '../../../domain/text';
import {IconButton} from '../../components/Button';
import {ItemList} from '../../components/ItemList';
import {Column, Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {EmptyState} from '../../components/StateViews';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import type {RecentScan} from '../../sync/checkIn/CheckInStore';
import {BadgeStatus} from '../Badges/BadgeStatus';
import {formatScanTime, UNSYNCED_TICKET_TITLE} from './describeScan';
import type {StationProps} from './useCheckInStation';
import {useUndoCheckIn} from './useUndoCheckIn';

const SCAN_APPEARANCES = {
  admitted: {label: 'Checked in', icon: CircleCheck, tone: 'success'},
  duplicate: {label: 'Scanned again', icon: TriangleAlert, tone: 'warning'},
  undone: {label: 'Undone', icon: Undo2, tone: 'neutral'},
  valid: {label: 'Not checked in', icon: CircleAlert, tone: 'neutral'},
  void: {label: 'Ticket is void', icon: CircleAlert, tone: 'danger'},
} as const;

export function RecentScansSheet({station, header, onClose}: StationProps & {onClose(): void}) {
  const currentTimeMs = useCurrentTime();
  const undo = useUndoCheckIn(station);

  const renderScan = ({item: {ticketId, outcome, at}}: {item: RecentScan}) => {
    const {holderName = UNSYNCED_TICKET_TITLE, status} = station.store.getTicket(ticketId);
    const {label, ...appearance} =
      SCAN_APPEARANCES[outcome === 'undone' || status === 'checked_in' ? outcome : status];
    const isEffective = outcome !== 'undone' && status === 'checked_in';
    const actions = (
      <Row gap="xs">
        {outcome === 'admitted' && (
          <IconButton
            icon={Printer}
            label={`Print badge for ${holderName}`}
            onPress={() => station.printBadge(ticketId)}
          />
        )}
        <IconButton
          icon={Undo2}
          label={`Undo check-in of ${holderName}`}
          onPress={() => undo.run(ticketId)}
        />
      </Row>
    );
    return (
      <Column gap="xxs">
        <ListRow
          {...appearance}
          title={holderName}
          subtitle={joinDetails(label, formatScanTime(at, header.event.timezone, currentTimeMs))}
          trailing={isEffective && actions}
        />
        {isEffective && outcome === 'admitted' && (
          <BadgeStatus ticketId={ticketId} hidesSuccess onPrint={station.printBadge} />
        )}
      </Column>
    );
  };

  return (
    <Sheet title="Recent scans" layout="fill" onClose={onClose}>
      <ItemList
        data={station.recentScans}
        keyExtractor={scan => scan.id}
        renderItem={renderScan}
        ListEmptyComponent={
          <EmptyState
            icon={ScanLine}
            title="No scans yet"
            message="Guests you check in on this phone appear here, so you can undo a mistake or reprint a badge."
          />
        }
      />
    </Sheet>
  );
}
