import FileText from 'lucide-react-native/icons/file-text';
import type {Order} from '../../../domain/api/orders';
import {PAYMENT_METHOD_LABELS} from '../../../domain/api/payments';
import {formatMoney, formatPrice} from '../../../domain/money';
import {REFUND_STATUS_LABELS} from '../../../domain/receipts';
import {formatDate} from '../../../domain/time';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Column, Divider} from '../../components/Layout';
import {ValueRow} from '../../components/ListRow';
import {PriceLines} from '../../components/PriceLines';
import {useAppNavigation} from '../../navigation/types';
import {openReceiptPdf} from './ReceiptScreen';

export function OrderReceipt({order}: {order: Order}) {
  const navigation = useAppNavigation();
  const {currency, paidAt, paymentIntentId, paymentMethod, event} = order;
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
            label={REFUND_STATUS_LABELS[refund.status]}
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
      {paidAt && paymentIntentId && (
        <Button
          isCompact
          variant="secondary"
          icon={FileText}
          label="View PDF receipt"
          onPress={() => openReceiptPdf(navigation, paymentIntentId)}
        />
      )}
    </Card>
  );
}
