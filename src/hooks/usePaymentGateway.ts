import {useMemo} from 'react';
import {paymentApi} from '../api/payments';
import {useServices} from '../services/context';
import type {PaymentGateway} from '../services/payments';
import {useAppDispatch} from '../store/hooks';

const {createPaymentIntent, getPaymentIntent, reconcilePaymentIntent} = paymentApi.endpoints;

export function usePaymentGateway(): PaymentGateway {
  const dispatch = useAppDispatch();
  const {checkout} = useServices();
  return useMemo(
    () => ({
      createIntent: orderId =>
        dispatch(createPaymentIntent.initiate({body: {orderId}}, {track: false})).unwrap(),
      async confirm(intentId, presentation = 'sheet') {
        const request = {params: {id: intentId}};
        const {status, checkoutUrl} = await dispatch(
          getPaymentIntent.initiate(request, {track: false}),
        ).unwrap();
        if (status === 'open' && checkoutUrl) {
          await checkout.presentCheckout(checkoutUrl, presentation);
        }
        return (await dispatch(reconcilePaymentIntent.initiate(request, {track: false})).unwrap()).status;
      },
    }),
    [dispatch, checkout],
  );
}
