import {memo} from 'react';
import Award from 'lucide-react-native/icons/award';
import QrCode from 'lucide-react-native/icons/qr-code';
import Send from 'lucide-react-native/icons/send';
import type {Order} from '../../../domain/api/orders';
import {isHeldTicket, type ListedTicket} from '../../../domain/api/tickets';
import {formatMoney} from '../../../domain/money';
import {isSurveyOpen} from '../../../domain/surveys';
import {formatCount, joinDetails} from '../../../domain/text';
import {formatEventHours, formatEventProximity} from '../../../domain/time';
import {selectStoredProgram} from '../../api/program';
import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {EventSummaryCard} from '../../components/EventSummaryCard';
import {IconTile} from '../../components/Icon';
import {Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {getOrderChip, TICKET_STATUS_CHIPS} from '../../components/statusChips';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useAppNavigation} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {ProgramLinks} from '../Program/ProgramLinks';
import {useNextSessionText} from '../Program/useNextSessionText';
import type {TicketListItem} from './ticketListItems';

function OpenOrderSummary({order}: {order: Order}) {
  const isPayable = order.status === 'awaiting_payment' && order.paymentStatus !== 'processing';
  return (
    <Row justify="space-between" wrap>
      <Chip {...getOrderChip(order)} />
      <AppText variant="labelBold" color="textAccent">
        {isPayable ? `Pay ${formatMoney(order.totalCents, order.currency)}` : 'See status'}
      </AppText>
    </Row>
  );
}

function TicketsSummary({event, tickets}: Pick<ListedTicket, 'event'> & {tickets: ListedTicket[]}) {
  const transferredCount = tickets.filter(ticket => !isHeldTicket(ticket)).length;
  const nextSessionText = useNextSessionText(event.id);
  const hasSurvey =
    isSurveyOpen(event, useCurrentTime()) &&
    tickets.some(ticket => isHeldTicket(ticket) && ticket.status !== 'void');
  const heldTicketIcon = hasSurvey ? Award : QrCode;
  const tierNames = [...new Set(tickets.map(ticket => ticket.tierName))].join(', ');
  return (
    <ListRow
      title={joinDetails(formatCount(tickets.length, 'ticket'), tierNames)}
      subtitle={
        (hasSurvey ? 'Survey and certificate' : (nextSessionText ?? formatEventHours(event))) +
        (transferredCount > 0
          ? `\n${formatCount(transferredCount, 'sent to a guest', 'sent to guests')}`
          : '')
      }
      trailing={
        tickets[0]?.status === 'void' ? (
          <Chip {...TICKET_STATUS_CHIPS.void} />
        ) : (
          <IconTile icon={transferredCount === tickets.length ? Send : heldTicketIcon} tone="primary" />
        )
      }
    />
  );
}

export const TicketListCard = memo(({item}: {item: TicketListItem}) => {
  const navigation = useAppNavigation();
  const {event} = item;
  const proximity = formatEventProximity(event, useCurrentTime());
  const isVoid = 'tickets' in item && item.tickets[0]?.status === 'void';
  const label = event.status === 'cancelled' ? 'Cancelled' : !isVoid && proximity;
  const program = useAppSelector(state => selectStoredProgram(state, event.id));
  const hasProgram = program && program.sessions.length > 0 && event.status !== 'cancelled';
  return (
    <>
      <EventSummaryCard
        event={event}
        chip={label ? {label} : null}
        onPress={() =>
          'order' in item
            ? navigation.navigate('Order', {orderId: item.order.id})
            : navigation.navigate('Ticket', {eventId: event.id})
        }>
        {'order' in item ? (
          <OpenOrderSummary order={item.order} />
        ) : (
          <TicketsSummary event={event} tickets={item.tickets} />
        )}
      </EventSummaryCard>
      {hasProgram && 'tickets' in item && <ProgramLinks program={program} />}
    </>
  );
});
