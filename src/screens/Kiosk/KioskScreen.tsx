import Lock from 'lucide-react-native/icons/lock';
import ScanLine from 'lucide-react-native/icons/scan-line';
import X from 'lucide-react-native/icons/x';
import {useEffect, useEffectEvent, useReducer, useState} from 'react';
import {KeyboardAvoidingView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Logo} from '../../assets/Logo';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/Button';
import {Row} from '../../components/Layout';
import {EmptyState, LoadingState} from '../../components/StateViews';
import {showToast} from '../../components/toast';
import {colors, SCREEN_GUTTER, spacing} from '../../constants/theme';
import {openLinkPath} from '../../navigation/linkRequests';
import {useServices} from '../../services/context';
import {useAppSelector} from '../../store/hooks';
import {useCheckInStation} from '../CheckIn/useCheckInStation';
import {KioskNameSearch} from './KioskNameSearch';
import {KioskPinPad} from './KioskPinPad';
import {KioskScanner} from './KioskScanner';

const IDLE_TIMEOUT_MS = 10_000;

function Kiosk({eventId}: {eventId: string}) {
  const {display} = useServices();
  const insets = useSafeAreaInsets();
  const station = useCheckInStation(eventId, () =>
    showToast('Please ask a member of our team for your badge.', {tone: 'info'}),
  );
  const {header} = station;
  const [viewName, setViewName] = useState<'scanner' | 'search' | 'pin'>('scanner');
  const [activityCount, recordActivity] = useReducer((count: number) => count + 1, 0);

  const showView = (newViewName: typeof viewName) => {
    station.store.clearResult();
    setViewName(newViewName);
  };
  const returnToScanner = useEffectEvent(() => showView('scanner'));

  useEffect(() => display.blockBackNavigation(), [display]);
  useEffect(() => {
    const timer = setTimeout(() => returnToScanner(), IDLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [viewName, station.latestResult, activityCount]);

  const renderView = () => {
    if (viewName === 'pin') {
      return <KioskPinPad onActivity={recordActivity} onExit={() => openLinkPath(`check-in/${eventId}`)} />;
    }
    if (!header) {
      return station.syncError ? (
        <EmptyState
          icon={ScanLine}
          title="This kiosk is closed"
          message="Please see a member of our team to check in."
        />
      ) : (
        <LoadingState />
      );
    }
    return viewName === 'search' ? (
      <KioskNameSearch
        station={station}
        header={header}
        onActivity={recordActivity}
        onCheckIn={() => setViewName('scanner')}
      />
    ) : (
      <KioskScanner station={station} header={header} onSearch={() => showView('search')} />
    );
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StatusBar hidden />
      <View
        onTouchStart={recordActivity}
        style={[
          styles.screen,
          {
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}>
        <Row style={styles.header}>
          <Logo size={40} />
          <AppText role="heading" variant="heading" numberOfLines={2} grow>
            {header?.event.title ?? 'Check-in'}
          </AppText>
          {viewName === 'scanner' ? (
            <IconButton icon={Lock} label="Exit kiosk" onPress={() => showView('pin')} />
          ) : (
            <IconButton icon={X} label="Back to scanner" onPress={() => showView('scanner')} />
          )}
        </Row>
        {renderView()}
      </View>
    </KeyboardAvoidingView>
  );
}

export function KioskScreen() {
  const eventId = useAppSelector(state => state.kiosk.activeEvent?.id);
  return eventId ? <Kiosk eventId={eventId} /> : null;
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.primarySurface},
  header: {paddingHorizontal: SCREEN_GUTTER, paddingVertical: spacing.sm},
});
