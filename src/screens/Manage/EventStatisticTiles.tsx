import {useIsFocused} from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Ticket from 'lucide-react-native/icons/ticket';
import {useWindowDimensions} from 'react-native';
import type {EventDetail} from '../../../domain/api/events';
import {calculateEventCapacity} from '../../../domain/eventSetup';
import {formatShortMoney} from '../../../domain/money';
import {useEventStatistics} from '../../api/management';
import {Row} from '../../components/Layout';
import {StatTile} from '../../components/StatTile';
import {breakpoints} from '../../constants/theme';
import {useRefetchOnReturn} from '../../hooks/useRefetchOnReturn';
import {formatNumber} from '../../../domain/text';

const POLLING_INTERVAL_MS = 10_000;
const UNKNOWN_VALUE = '–';

export function EventStatisticTiles({event, isOrganizer}: {event: EventDetail; isOrganizer: boolean}) {
  const query = useEventStatistics(event.id, useIsFocused() ? POLLING_INTERVAL_MS : 0);
  useRefetchOnReturn(query);
  const {data} = query;
  const fitsThreeTiles = useWindowDimensions().width >= breakpoints.desktop;
  const capacity = calculateEventCapacity(event);
  return (
    <Row wrap align="stretch">
      <StatTile
        icon={Ticket}
        label="Registered"
        value={data ? formatNumber(data.ticketCount) : UNKNOWN_VALUE}
        suffix={capacity ? `of ${formatNumber(capacity)}` : undefined}
      />
      {isOrganizer && (
        <StatTile
          icon={Banknote}
          label="Ticket sales"
          value={
            data?.ticketSales ? formatShortMoney(data.ticketSales.netCents, event.currency) : UNKNOWN_VALUE
          }
        />
      )}
      {(!isOrganizer || fitsThreeTiles) && (
        <StatTile
          icon={CheckCheck}
          label="Checked in"
          value={data ? formatNumber(data.checkedInCount) : UNKNOWN_VALUE}
        />
      )}
    </Row>
  );
}
