import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import {useEffect, useEffectEvent} from 'react';
import {isAccessError, isApiError} from '../../api/apiError';
import {Screen} from '../../components/Screen';
import {EmptyState, LoadingState} from '../../components/StateViews';
import {showToast} from '../../components/toast';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import type {ScreenProps} from '../../navigation/types';
import {describePrinterError} from '../Badges/describePrinterError';
import {StaffScanner} from './StaffScanner';
import {useCheckInStation} from './useCheckInStation';

function describeDownloadError(error: unknown) {
  if (isAccessError(error)) {
    return {
      icon: Lock,
      title: 'You can’t check guests in here',
      message: 'Ask an organizer to add you to this event’s check-in team.',
    };
  }
  return {
    icon: CloudOff,
    title: 'The guest list didn’t load',
    message: isApiError(error)
      ? 'Connect once to download it. After that, check-in works offline.'
      : 'This phone’s storage couldn’t be read. Free up some space and try again.',
  };
}

export function CheckInScreen({navigation, route: {params}}: ScreenProps<'CheckIn'>) {
  const station = useCheckInStation(params.eventId, error =>
    showToast(describePrinterError(error), {tone: 'warning'}),
  );
  const retry = useAsyncAction(station.syncCheckIns);

  const checkInWalkIns = useEffectEvent(async (ticketIds: readonly string[]) => {
    for (const ticketId of ticketIds) {
      // Stopping leaves the failure on the screen.
      if ((await station.checkInTicket(ticketId, 'walk_in')).kind === 'unsaved') {
        return;
      }
    }
    if (ticketIds.length > 1) {
      showToast(`${ticketIds.length} guests checked in`);
    }
  });
  useEffect(() => {
    if (params.walkInTicketIds) {
      checkInWalkIns(params.walkInTicketIds);
      navigation.setParams({walkInTicketIds: undefined});
    }
  }, [navigation, params.walkInTicketIds]);

  if (station.header) {
    return <StaffScanner station={station} header={station.header} />;
  }
  return (
    <Screen title="Check-in" subtitle={station.syncError ? undefined : 'Getting the guest list'}>
      {station.syncError ? (
        <EmptyState
          {...describeDownloadError(station.syncError)}
          action={{label: 'Retry', isLoading: retry.isRunning, onPress: retry.run}}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
