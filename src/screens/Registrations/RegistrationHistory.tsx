import type {OrderAction, RegistrationDetail} from '../../../domain/api/registrations';
import {ORDER_STATUS_LABELS} from '../../../domain/statusLabels';
import {formatDateTime} from '../../../domain/time';
import {Section} from '../../components/Card';
import {HistoryEntry} from '../../components/HistoryEntry';

const ACTION_LABELS: Record<OrderAction, string> = {
  ...ORDER_STATUS_LABELS,
  awaiting_payment: 'Approved',
  confirmed: 'Approved',
  rejected: 'Rejected',
  added: 'Added',
  partially_refunded: 'Partly refunded',
  refund_retried: 'Refund tried again',
  resent: 'Tickets resent',
};

export function RegistrationHistory({
  registration: {history, createdAt, event},
}: {
  registration: RegistrationDetail;
}) {
  return (
    <Section title="History">
      {history[0]?.action !== 'added' && (
        <HistoryEntry title="Registered" timeText={formatDateTime(createdAt, event.timezone)} />
      )}
      {history.map((entry, index) => (
        <HistoryEntry
          key={index}
          title={ACTION_LABELS[entry.action] + (entry.actorName ? ` by ${entry.actorName}` : '')}
          note={entry.note}
          timeText={formatDateTime(entry.createdAt, event.timezone)}
        />
      ))}
    </Section>
  );
}
