import {useState} from 'react';
import {View} from 'react-native';
import type {RegistrationDetail} from '../../../domain/api/registrations';
import {formatTicketCode} from '../../../domain/codes';
import {toggleItem} from '../../../domain/collections';
import {formatMoney} from '../../../domain/money';
import {calculateRefundShare} from '../../../domain/pricing';
import {calculateNetCents} from '../../../domain/receipts';
import {TICKET_STATUS_LABELS} from '../../../domain/statusLabels';
import {formatCount, joinDetails} from '../../../domain/text';
import {registrationApi} from '../../api/registrations';
import {CheckboxField} from '../../components/form/ChoiceFields';
import {ReasonSheet} from '../../components/ReasonSheet';
import {showToast} from '../../components/toast';

export function RefundSheet({registration, onClose}: {registration: RegistrationDetail; onClose(): void}) {
  const [refundOrder] = registrationApi.useRefundOrderMutation();
  const {id, attendees, refunds, totalCents, currency, paymentMethod} = registration;
  const tickets = attendees.flatMap(({name, ticket}) =>
    ticket && ticket.status !== 'void' ? {...ticket, name} : [],
  );
  const [keptTicketIds, setKeptTicketIds] = useState<string[]>([]);
  const ticketIds = tickets.map(ticket => ticket.id).filter(ticketId => !keptTicketIds.includes(ticketId));
  const balanceCents = calculateNetCents({amountCents: totalCents, refunds});
  const amountText = formatMoney(
    ticketIds.length > 0 ? calculateRefundShare(balanceCents, tickets.length, ticketIds.length) : 0,
    currency,
  );
  const isCard = paymentMethod === 'card';
  return (
    <ReasonSheet
      isDestructive
      title={`Refund ${amountText} and void ${formatCount(ticketIds.length, 'ticket')}?`}
      message={`${isCard ? 'The money goes back to the buyer’s card.' : 'This records the refund. You return the money yourself.'} It can’t be undone.`}
      confirmLabel={`Refund ${amountText}`}
      disabled={ticketIds.length === 0}
      onConfirm={async reason => {
        await refundOrder({params: {id}, body: {reason, ticketIds}}).unwrap();
        showToast(isCard ? 'Refund started' : 'Refund recorded');
      }}
      onClose={onClose}>
      {tickets.length > 1 && (
        <View>
          {tickets.map(ticket => (
            <CheckboxField
              key={ticket.id}
              label={ticket.name}
              hint={joinDetails(formatTicketCode(ticket.code), TICKET_STATUS_LABELS[ticket.status])}
              value={ticketIds.includes(ticket.id)}
              onChange={() => setKeptTicketIds(toggleItem(keptTicketIds, ticket.id))}
            />
          ))}
        </View>
      )}
    </ReasonSheet>
  );
}
