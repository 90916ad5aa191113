import {formatShortMoney} from '../../../domain/money';
import {fundraisingApi, type AuctionItemView} from '../../api/fundraising';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {usePurchasePayment} from '../../hooks/usePurchasePayment';
import {useAppNavigation} from '../../navigation/types';
import {CardPaymentButton} from './CardPaymentButton';

export function WinnerPaymentButton({item, fundraising}: AuctionItemView) {
  const navigation = useAppNavigation();
  const [createIntent] = fundraisingApi.useCreateBidPaymentIntentMutation();
  const payBid = usePurchasePayment(async (id: string) => (await createIntent({params: {id}}).unwrap()).id);
  const payment = useAsyncAction(async () => {
    const paymentId = item.highBidId && (await payBid(item.highBidId));
    if (paymentId) {
      navigation.navigate('Receipt', {paymentId});
    }
  }, 'inline');
  return (
    <CardPaymentButton
      fundraising={fundraising}
      action={payment}
      label={`Pay ${formatShortMoney(item.highBidCents, item.currency)}`}
    />
  );
}
