import type {Raffle} from '../../../domain/api/raffles';
import type {Currency} from '../../../domain/currencies';
import {formatShortMoney} from '../../../domain/money';
import {formatCount, joinDetails} from '../../../domain/text';
import {EventCover} from '../../components/EventCover';

const STATUS_LABELS: Record<Raffle['status'], string> = {
  open: 'On sale',
  paused: 'Sales closed',
  drawn: 'Drawn',
  cancelled: 'Cancelled',
};

export function RafflePrizeCover({raffle, currency}: {raffle: Raffle; currency: Currency}) {
  return (
    <EventCover
      event={{kind: 'gala', coverUrl: null, title: raffle.prize}}
      chip={{label: STATUS_LABELS[raffle.status]}}
      subtitle={joinDetails(
        `${formatShortMoney(raffle.priceCents, currency)} a ticket`,
        `${formatCount(raffle.ticketCount, 'ticket')} in the draw`,
      )}
    />
  );
}
