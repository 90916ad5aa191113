import type {Order} from '../../../domain/api/orders';
import {PAYMENT_METHOD_LABELS, type RefundStatus} from '../../../domain/api/payments';
import {formatMoney, formatPrice} from '../../../domain/money';
import {formatDate} from '../../../domain/time';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Column, Divider} from '../../components/Layout';
import {ValueRow} from '../../components/ListRow';
import {PriceLines} from '../../components/PriceLines';

const REFUND_LABELS: Record<RefundStatus, string> = {
  pending: 'Refund on its way',
  succeeded: 'Refunded',
  failed: 'Refund still owed',
};

export function OrderReceipt({order}: {order: Order}) {
  const {currency, paidAt, paymentMethod, event} = order;
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {paidAt ? 'Receipt' : 'Summary'}
      </AppText>
      <PriceLines items={order} />
      <Divider />
      <ValueRow isEmphasized label="Total" value={formatPrice(order.totalCents, currency)} />
      <Column gap="xxs">
        {order.refunds.map(refund => (
          <ValueRow
            key={refund.id}
            label={REFUND_LABELS[refund.status]}
            value={`−${formatMoney(refund.amountCents, currency)}`}
          />
        ))}
        <ValueRow
          label={
            paidAt && paymentMethod
              ? `Paid by ${PAYMENT_METHOD_LABELS[paymentMethod].toLowerCase()}`
              : 'Ordered'
          }
          value={formatDate(paidAt ?? order.createdAt, event.timezone)}
        />
        <ValueRow label="Organizer" value={event.organizationName} />
        <ValueRow label="Order number" value={order.reference} />
      </Column>
    </Card>
  );
}
