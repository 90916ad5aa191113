import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {Chip} from '../../components/Chip';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useIsOffline} from '../../store/hooks';
import type {CheckInState} from '../../sync/checkIn/CheckInStore';
import {describeSyncState} from './describeScan';

export function SyncStatusChip({state}: {state: CheckInState}) {
  const isOffline = useIsOffline() || Boolean(state.syncError);
  const currentTimeMs = useCurrentTime(10_000);
  return (
    <Chip
      tone="dark"
      icon={isOffline ? CloudOff : CloudCheck}
      label={describeSyncState(state, isOffline, currentTimeMs)}
    />
  );
}
