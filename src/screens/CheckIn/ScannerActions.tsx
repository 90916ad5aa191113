import ListChecks from 'lucide-react-native/icons/list-checks';
import Printer from 'lucide-react-native/icons/printer';
import Search from 'lucide-react-native/icons/search';
import Tablet from 'lucide-react-native/icons/tablet';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconComponent} from '../../components/Icon';
import {Row} from '../../components/Layout';
import {showToast} from '../../components/toast';
import {Touchable} from '../../components/Touchable';
import {colors, radii, sizes, spacing} from '../../constants/theme';
import {useAppNavigation} from '../../navigation/types';
import {useIsOffline} from '../../store/hooks';
import {usePrinterState} from '../Badges/useBadgePrintQueue';

export type ScannerSheetName = 'search' | 'recent' | 'kiosk';

interface ScannerActionsProps {
  eventId: string;
  eventTitle: string;
  onOpenSheet(sheetName: ScannerSheetName): void;
}

function ActionTile({icon, label, onPress}: {icon: IconComponent; label: string; onPress(): void}) {
  return (
    <Touchable onPress={onPress} style={[styles.control, styles.tile]}>
      <Icon icon={icon} color="textInverse" />
      <AppText variant="caption" color="textInverse" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

export const ScannerActions = memo(({eventId, eventTitle, onOpenSheet}: ScannerActionsProps) => {
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const hasPrinter = usePrinterState(state => state.settings.device !== null);
  const openWalkIn = () =>
    isOffline
      ? showToast('Registering a walk-in needs a connection.', {tone: 'warning'})
      : navigation.navigate('WalkIn', {eventId});
  return (
    <>
      <Touchable onPress={() => onOpenSheet('search')} style={[styles.control, styles.search]}>
        <Icon icon={Search} color="scannerTextMuted" />
        <AppText color="scannerTextMuted" grow>
          Search by name
        </AppText>
      </Touchable>
      <Row wrap gap="xs" align="stretch">
        <ActionTile icon={ListChecks} label="Recent" onPress={() => onOpenSheet('recent')} />
        <ActionTile icon={UserPlus} label="Walk-in" onPress={openWalkIn} />
        <ActionTile
          icon={Printer}
          label={hasPrinter ? 'Printer' : 'Pair printer'}
          onPress={() => navigation.navigate('BadgePrinter', {eventTitle})}
        />
        <ActionTile icon={Tablet} label="Kiosk mode" onPress={() => onOpenSheet('kiosk')} />
      </Row>
    </>
  );
});

const styles = StyleSheet.create({
  control: {
    minHeight: sizes.control,
    alignItems: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.scannerControl,
  },
  search: {flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md},
  tile: {flexGrow: 1, flexBasis: 60, gap: spacing.xxs, paddingHorizontal: spacing.xxs, paddingVertical: 10},
});
