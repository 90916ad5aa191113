import Pencil from 'lucide-react-native/icons/pencil';
import type {AuctionItem, BidDetail} from '../../../domain/api/auctions';
import {MAX_LISTED_BIDS} from '../../../domain/fundraising';
import {formatShortMoney} from '../../../domain/money';
import {joinDetails} from '../../../domain/text';
import {formatDateTime} from '../../../domain/time';
import {fundraisingApi, useAuctionItem, usePollingOptions, type AuctionItemView} from '../../api/fundraising';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Button, IconButton} from '../../components/Button';
import {Card, Section} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {ConfirmedActionButton} from '../../components/ConfirmedActionButton';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {AuctionItemCover} from '../Fundraising/AuctionItemViews';
import {ITEM_STATUS_CHIPS} from '../Fundraising/describeAuctionItem';
import {AuctionItemActions} from './AuctionItemActions';
import {getBidderName} from './getBidderName';

function BidRow({bid, item, fundraising}: AuctionItemView & {bid: BidDetail}) {
  const [voidBid] = fundraisingApi.useVoidBidMutation();
  const amountText = formatShortMoney(bid.amountCents, item.currency);
  const voidButton = (item.status === 'open' || item.status === 'awaiting_payment') && (
    <ConfirmedActionButton
      isCompact
      variant="dangerText"
      label="Void"
      successMessage="Bid voided"
      confirmation={{
        title: `Void this ${amountText} bid?`,
        message: `We’ll tell ${getBidderName(bid)}. The highest remaining bid takes the lead.`,
        confirmLabel: 'Void bid',
      }}
      onConfirm={() => voidBid({params: {id: bid.id}}).unwrap()}
    />
  );
  return (
    <ListRow
      title={joinDetails(amountText, getBidderName(bid))}
      subtitle={formatDateTime(bid.createdAt, fundraising.event.timezone)}
      trailing={
        bid.status === 'active' ? voidButton : <Chip label={bid.status === 'void' ? 'Voided' : 'Released'} />
      }
    />
  );
}

function WithdrawButton({item}: {item: AuctionItem}) {
  const navigation = useAppNavigation();
  const [withdrawItem] = fundraisingApi.useWithdrawAuctionItemMutation();
  return (
    <ConfirmedActionButton
      variant="dangerText"
      label="Remove from the auction"
      successMessage="Item removed"
      confirmation={{
        title: `Remove ${item.title}?`,
        message:
          item.bidCount > 0 ? 'Its bids are cancelled, and we’ll tell the bidders.' : 'This can’t be undone.',
        confirmLabel: 'Remove',
      }}
      onConfirm={() =>
        withdrawItem({params: {id: item.id}})
          .unwrap()
          .then(navigation.goBack)
      }
    />
  );
}

function ItemBids({item, fundraising}: AuctionItemView) {
  const query = fundraisingApi.useListBidsQuery({params: {id: item.id}}, usePollingOptions());
  const highBid = query.data?.items.find(({id}) => id === item.highBidId);
  return (
    <QueryView query={query}>
      {({items: bids}) => (
        <>
          {highBid && item.status !== 'cancelled' && (
            <Card>
              <AppText variant="label" color="textMuted">
                {item.status === 'open' ? 'High bidder' : 'Winner'}
              </AppText>
              <ListRow
                leading={<Avatar name={getBidderName(highBid)} />}
                title={getBidderName(highBid)}
                subtitle={highBid.bidderEmail}
                trailing={
                  <AppText variant="title">{formatShortMoney(highBid.amountCents, item.currency)}</AppText>
                }
              />
            </Card>
          )}
          {fundraising.event.status !== 'draft' && <AuctionItemActions item={item} bids={bids} />}
          {bids.length > 0 && (
            <Section title={bids.length < MAX_LISTED_BIDS ? 'Bids' : `The ${MAX_LISTED_BIDS} highest bids`}>
              {bids.map(bid => (
                <BidRow key={bid.id} bid={bid} item={item} fundraising={fundraising} />
              ))}
            </Section>
          )}
        </>
      )}
    </QueryView>
  );
}

export function ManageAuctionItemScreen({route: {params}, navigation}: ScreenProps<'ManageAuctionItem'>) {
  const query = useAuctionItem(params.eventId, params.itemId);
  const openEditor = ({item, fundraising}: AuctionItemView) =>
    navigation.navigate('AuctionItemEditor', {event: fundraising.event, item});
  return (
    <QueryView query={query} screenTitle="Auction item">
      {view => (
        <Screen
          title="Auction item"
          onRefresh={query.refetch}
          headerRight={
            view.item.status === 'open' && (
              <IconButton icon={Pencil} label="Edit item" onPress={() => openEditor(view)} />
            )
          }
          footer={
            view.item.status === 'unsold' && (
              <Button label="Reopen bidding" onPress={() => openEditor(view)} />
            )
          }>
          <AuctionItemCover {...view} minHeight={150} chip={ITEM_STATUS_CHIPS[view.item.status]} />
          <ItemBids {...view} />
          {view.item.status !== 'paid' && view.item.status !== 'cancelled' && (
            <WithdrawButton item={view.item} />
          )}
        </Screen>
      )}
    </QueryView>
  );
}
