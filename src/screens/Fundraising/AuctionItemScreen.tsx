import Gavel from 'lucide-react-native/icons/gavel';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import {useState} from 'react';
import type {AuctionItem} from '../../../domain/api/auctions';
import {positiveAmountSchema} from '../../../domain/api/fundraising';
import {formatMinimumBidMessage, getBidderStatus, isBiddingOpen} from '../../../domain/fundraising';
import {formatShortMoney} from '../../../domain/money';
import {useAuctionItem, type AuctionItemView} from '../../api/fundraising';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {MoneyField} from '../../components/form/NumberFields';
import {Column} from '../../components/Layout';
import {ValueRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {SubmitButton} from '../../components/SubmitButton';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {AuctionItemCover} from './AuctionItemViews';
import {BidAlertSwitch} from './BidAlertSwitch';
import {describePrice, getBidderChip} from './describeAuctionItem';
import {useBidSubmission} from './useBidSubmission';
import {WinnerPaymentButton} from './WinnerPaymentButton';

/** An empty field bids the current minimum. */
function BidForm({item}: {item: AuctionItem}) {
  const [typedCents, setTypedCents] = useState<number | null>(null);
  const [error, setError] = useState<string>();
  const amountCents = typedCents ?? item.minimumBidCents;
  const submitBid = useBidSubmission(item);
  const submission = useAsyncAction(async () => {
    const result = positiveAmountSchema
      .min(item.minimumBidCents, formatMinimumBidMessage(item))
      .safeParse(amountCents);
    setError(result.error?.issues.at(-1)?.message);
    if (result.success && (await submitBid(amountCents))) {
      setTypedCents(null);
    }
  }, 'inline');
  const changeAmount = (cents: number | null) => {
    setTypedCents(cents);
    setError(undefined);
  };
  return (
    <>
      <MoneyField
        isLabelHidden
        label="Your bid"
        placeholder="Enter a higher amount"
        currency={item.currency}
        value={typedCents}
        error={error}
        onChange={changeAmount}
      />
      <SubmitButton
        action={submission}
        icon={Gavel}
        label={amountCents > 0 ? `Bid ${formatShortMoney(amountCents, item.currency)}` : 'Bid'}
      />
    </>
  );
}

function PriceCard({item}: {item: AuctionItem}) {
  const price = describePrice(item);
  const amountsByLabel = {
    'Your bid': item.viewerBidCents,
    'Bids go up by': item.status === 'open' ? item.incrementCents : null,
    'Fair market value': item.valueCents,
  };
  return (
    <Card>
      <Column gap="xxs">
        <ValueRow isEmphasized label={price.label} value={price.amountText} />
        {Object.entries(amountsByLabel).map(
          ([label, cents]) =>
            cents !== null && (
              <ValueRow key={label} label={label} value={formatShortMoney(cents, item.currency)} />
            ),
        )}
      </Column>
    </Card>
  );
}

function useItemFooter(view: AuctionItemView) {
  const navigation = useAppNavigation();
  const {paymentId} = view.item;
  const bidderStatus = getBidderStatus(view.item);
  if (isBiddingOpen(view.item, useCurrentTime(1000))) {
    return <BidForm item={view.item} />;
  }
  if (bidderStatus === 'payment_due') {
    return <WinnerPaymentButton {...view} />;
  }
  return bidderStatus === 'paid' && paymentId ? (
    <Button label="View receipt" onPress={() => navigation.navigate('Receipt', {paymentId})} />
  ) : null;
}

function ItemDetails({onRefresh, ...view}: AuctionItemView & {onRefresh(): unknown}) {
  const {item} = view;
  return (
    <Screen title="Auction item" onRefresh={onRefresh} footer={useItemFooter(view)}>
      <AuctionItemCover {...view} chip={getBidderChip(item)} minHeight={item.photoUrl ? 280 : 200} />
      {getBidderStatus(item) === 'payment_due' && (
        <Banner tone="success" icon={PartyPopper} message="Congratulations! Pay to claim your item." />
      )}
      <PriceCard item={item} />
      {item.description ? <AppText>{item.description}</AppText> : null}
      {item.status === 'open' && <BidAlertSwitch eventId={item.eventId} />}
    </Screen>
  );
}

export function AuctionItemScreen({route: {params}}: ScreenProps<'AuctionItem'>) {
  const query = useAuctionItem(params.eventId, params.itemId);
  return (
    <QueryView query={query} screenTitle="Auction item">
      {view => <ItemDetails key={view.item.id} {...view} onRefresh={query.refetch} />}
    </QueryView>
  );
}
