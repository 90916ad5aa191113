import type {AuctionItem} from '../../../domain/api/auctions';
import {getBidderStatus} from '../../../domain/fundraising';
import {formatShortMoney} from '../../../domain/money';
import {fundraisingApi} from '../../api/fundraising';
import {requestConfirmation} from '../../components/confirmation';
import {showToast} from '../../components/toast';

/** Returns a function that asks for confirmation, sends the bid, and resolves with whether it was sent. */
export function useBidSubmission(item: AuctionItem): (amountCents: number) => Promise<boolean> {
  const [createBid] = fundraisingApi.useCreateBidMutation();
  return async amountCents => {
    const amountText = formatShortMoney(amountCents, item.currency);
    const highBidNotice = getBidderStatus(item) === 'winning' ? 'You already have the high bid. ' : '';
    const isConfirmed = await requestConfirmation({
      title: `Bid ${amountText} on ${item.title}?`,
      message: `${highBidNotice}If this bid wins, you agree to pay ${amountText}.`,
      confirmLabel: 'Place bid',
    });
    if (isConfirmed) {
      await createBid({body: {itemId: item.id, amountCents}}).unwrap();
      showToast('You have the high bid');
    }
    return isConfirmed;
  };
}
