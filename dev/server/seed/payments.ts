import {orderRoutes} from '../../../domain/api/orders';
import type {UserClient} from '../../shared/apiClient';

export async function completePayment(payer: UserClient, paymentIntentId: string): Promise<void> {
  await payer.post(`/dev/payments/${paymentIntentId}`, {outcome: 'succeed'});
}

export async function payOrder(buyer: UserClient, orderId: string): Promise<void> {
  const intent = await buyer.callRoute(orderRoutes.createPaymentIntent, {body: {orderId}});
  await completePayment(buyer, intent.id);
}
