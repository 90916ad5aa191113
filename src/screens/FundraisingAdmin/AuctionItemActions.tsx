import FileText from 'lucide-react-native/icons/file-text';
import type {AuctionItem, BidDetail} from '../../../domain/api/auctions';
import {offlinePaymentMethodSchema} from '../../../domain/api/payments';
import {formatMoney} from '../../../domain/money';
import {fundraisingApi} from '../../api/fundraising';
import {Button} from '../../components/Button';
import {ConfirmedActionButton} from '../../components/ConfirmedActionButton';
import {Column, Row} from '../../components/Layout';
import {useAppNavigation} from '../../navigation/types';
import {openReceiptPdf} from '../Orders/ReceiptScreen';
import {getBidderName} from './getBidderName';
import {RefundButton} from './RefundButton';

interface ItemActionProps {
  item: AuctionItem;
  /** Highest first. */
  bids: readonly BidDetail[];
}

function ForfeitButton({item, bids, winningBid}: ItemActionProps & {winningBid: BidDetail}) {
  const [forfeitBid] = fundraisingApi.useForfeitBidMutation();
  const nextBid = bids.find(
    ({status, userId}) => status === 'active' && userId && userId !== winningBid.userId,
  );
  const message = `${getBidderName(winningBid)} loses the item and owes nothing.`;
  return (
    <ConfirmedActionButton
      variant="secondary"
      label={nextBid ? 'Offer to the next bidder' : 'Release the item'}
      confirmation={
        nextBid
          ? {
              title: `Offer it to ${getBidderName(nextBid)} for ${formatMoney(nextBid.amountCents, item.currency)}?`,
              message,
              confirmLabel: 'Offer it',
            }
          : {
              title: 'Release this item?',
              message: `${message} No one else bid, so it becomes unsold.`,
              confirmLabel: 'Release it',
            }
      }
      successMessage={nextBid ? 'Offered to the next bidder' : 'Item released'}
      onConfirm={() => forfeitBid({params: {id: winningBid.id}}).unwrap()}
    />
  );
}

/** The next steps for an item in its current status. */
export function AuctionItemActions({item, bids}: ItemActionProps) {
  const navigation = useAppNavigation();
  const [closeItem] = fundraisingApi.useCloseAuctionItemMutation();
  const [recordPayment] = fundraisingApi.useRecordBidPaymentMutation();
  const {status, paymentId, eventId, currency} = item;
  const highBid = bids.find(({id}) => id === item.highBidId);
  const bidderName = highBid ? getBidderName(highBid) : 'The high bidder';
  const amountText = formatMoney(item.highBidCents, currency);
  return (
    <Column gap="xs">
      {status === 'open' && (
        <ConfirmedActionButton
          variant="secondary"
          label="Close bidding now"
          successMessage="Bidding closed"
          confirmation={{
            title: 'Close bidding now?',
            message: item.highBidId
              ? `${bidderName} leads with ${amountText}. We’ll ask the winner to pay.`
              : 'No one has bid, so the item stays unsold.',
            confirmLabel: 'Close bidding',
          }}
          onConfirm={() => closeItem({params: {id: item.id}}).unwrap()}
        />
      )}
      {(status === 'open' || status === 'unsold') && (
        <Button
          variant="secondary"
          label="Record a sale made in person"
          onPress={() => navigation.navigate('OfflinePayment', {eventId, currency, item})}
        />
      )}
      {status === 'awaiting_payment' && highBid && (
        <Row gap="xs" align="stretch">
          {offlinePaymentMethodSchema.options.map(method => (
            <ConfirmedActionButton
              key={method}
              grow
              label={`Record ${method}`}
              successMessage="Payment recorded"
              confirmation={{
                title: `Record ${amountText} paid by ${method}?`,
                message: `${bidderName} gets a receipt.`,
                confirmLabel: 'Record payment',
              }}
              onConfirm={() => recordPayment({params: {id: highBid.id}, body: {method}}).unwrap()}
            />
          ))}
        </Row>
      )}
      {(status === 'awaiting_payment' || status === 'refunded') && highBid && (
        <ForfeitButton item={item} bids={bids} winningBid={highBid} />
      )}
      {paymentId && (
        <Button
          variant="secondary"
          icon={FileText}
          label="View receipt"
          onPress={() => openReceiptPdf(navigation, paymentId)}
        />
      )}
      {status === 'paid' && paymentId && (
        <RefundButton
          paymentId={paymentId}
          purpose="auction"
          payerName={bidderName}
          amountText={amountText}
        />
      )}
    </Column>
  );
}
