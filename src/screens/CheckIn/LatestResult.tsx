import ScanLine from 'lucide-react-native/icons/scan-line';
import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Layout';
import {ScanResultCard} from '../../components/scanner/ScanResultCard';
import {colors, radii, spacing} from '../../constants/theme';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {BadgeStatus} from '../Badges/BadgeStatus';
import {describeScanResult} from './describeScan';
import type {StationProps} from './useCheckInStation';
import {useUndoCheckIn} from './useUndoCheckIn';

/** An old green result could be taken for that of the next guest. */
const RESULT_TIMEOUT_MS = 30_000;

export function LatestResult({station, header}: StationProps) {
  const {result, latestResult, store} = station;
  const currentTimeMs = useCurrentTime();
  const undo = useUndoCheckIn(station);
  const description = result && describeScanResult(result, header, currentTimeMs);
  const announcement = description && `${description.status}. ${description.title}`;

  useEffect(() => {
    if (announcement) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement, latestResult]);

  useEffect(() => {
    const timer = setTimeout(
      () => latestResult?.kind !== 'unsaved' && store.clearResult(),
      RESULT_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [latestResult, store]);

  if (!description) {
    return (
      <Row gap="md" style={styles.placeholder}>
        <Icon icon={ScanLine} size={40} color="primary" />
        <Column gap="none" grow>
          <AppText variant="heading" color="textInverse">
            Ready to scan
          </AppText>
          <AppText variant="detail" color="scannerTextMuted" numberOfLines={2}>
            {header.event.title}
          </AppText>
        </Column>
      </Row>
    );
  }
  const admittedId = result.kind === 'admitted' && result.ticket.id;
  return (
    <>
      <ScanResultCard
        {...description}
        trailing={
          admittedId && (
            <Button isCompact variant="subtle" label="Undo" onPress={() => undo.run(admittedId)} />
          )
        }
      />
      {admittedId && <BadgeStatus ticketId={admittedId} variant="dark" onPrint={station.printBadge} />}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    minHeight: 102,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.scannerControl,
    borderRadius: radii.imageCard,
  },
});
