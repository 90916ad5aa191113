import type {Order} from '../../../domain/api/orders';
import type {Receipt} from '../../../domain/api/receipts';
import {formatMoney, formatPrice} from '../../../domain/money';
import {calculateNetCents} from '../../../domain/receipts';
import type {ChipProps} from '../../components/Chip';
import {getOrderChip, ORDER_STATUS_CHIPS} from '../../components/statusChips';
import type {AppNavigation} from '../../navigation/types';

export interface PurchaseHistoryItem extends Pick<Receipt, 'event' | 'date' | 'description'> {
  id: string;
  amountText: string;
  chip: ChipProps;
  openScreen(navigation: AppNavigation): void;
}

/** Newest first. The receipt that paid an order is reached through that order, so it has no item of its own. */
export function buildPurchaseHistory(
  orders: readonly Order[],
  receipts: readonly Receipt[],
): PurchaseHistoryItem[] {
  const orderItems = orders.map((order): PurchaseHistoryItem => ({
    id: order.id,
    event: order.event,
    date: order.createdAt,
    description: `${order.qty} × ${order.tierName}`,
    amountText: formatPrice(order.totalCents, order.currency),
    chip: getOrderChip(order),
    openScreen: navigation => navigation.navigate('Order', {orderId: order.id}),
  }));
  const receiptItems = receipts
    .filter(({paymentId}) => !orders.some(order => order.paymentIntentId === paymentId))
    .map(({paymentId, ...receipt}): PurchaseHistoryItem => ({
      ...receipt,
      id: paymentId,
      amountText: formatMoney(receipt.amountCents, receipt.currency),
      chip: ORDER_STATUS_CHIPS[calculateNetCents(receipt) > 0 ? 'paid' : 'refunded'],
      openScreen: navigation => navigation.navigate('Receipt', {paymentId}),
    }));
  return [...orderItems, ...receiptItems].sort((left, right) => (left.date < right.date ? 1 : -1));
}
