import Gavel from 'lucide-react-native/icons/gavel';
import {useState} from 'react';
import type {AuctionItem} from '../../../domain/api/auctions';
import {getBidderStatus, type BidderStatus} from '../../../domain/fundraising';
import {formatShortMoney} from '../../../domain/money';
import {useAuctionItems} from '../../api/fundraising';
import {FilterChip} from '../../components/Chip';
import {Row} from '../../components/Layout';
import {QueryList} from '../../components/QueryList';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/StateViews';
import {useAppNavigation} from '../../navigation/types';
import {AuctionItemRow} from './AuctionItemViews';
import {getBidderChip} from './describeAuctionItem';
import {FeaturedItemCard} from './FeaturedItemCard';
import type {FundraisingTabProps} from './GoalCard';
import {useListSearch} from './useListSearch';

function getSearchText({title, description}: AuctionItem): string {
  return [title, description].join(' ');
}

/**
 * The item that most needs the viewer: one to pay for, else one they were outbid on, else the next to close.
 * Once `isSettled`, an open item keeps its position, so that a live update never swaps it under a finger.
 */
function useFeaturedItem(items: readonly AuctionItem[], isSettled: boolean): AuctionItem | undefined {
  const [pinnedId, setPinnedId] = useState<string>();
  const findItemByStatus = (status: BidderStatus) => items.find(item => getBidderStatus(item) === status);
  const openItems = items.filter(({status}) => status === 'open');
  const featuredItem =
    openItems.find(({id}) => id === pinnedId) ??
    findItemByStatus('payment_due') ??
    findItemByStatus('outbid') ??
    openItems[0];
  if (isSettled && featuredItem?.id !== pinnedId) {
    setPinnedId(featuredItem?.id);
  }
  return featuredItem;
}

export function AuctionTab({fundraising, header}: FundraisingTabProps) {
  const navigation = useAppNavigation();
  const eventId = fundraising.event.id;
  const query = useAuctionItems(eventId);
  const items = query.data?.items ?? [];
  const [isOwnBidFilterOn, setIsOwnBidFilterOn] = useState(false);
  const {matches, searchField, isSearching} = useListSearch(query.data?.items, getSearchText, 'Search items');
  const candidateItem = useFeaturedItem(items, !query.isFetching);
  const featuredItem = isOwnBidFilterOn || isSearching ? undefined : candidateItem;
  const ownBidCount = items.filter(item => item.viewerBidCents !== null).length;
  const openItem = ({id}: AuctionItem) => navigation.navigate('AuctionItem', {eventId, itemId: id});
  return (
    <Screen title="Give" layout="fill">
      <QueryList
        query={query}
        data={matches.filter(
          item => item !== featuredItem && (!isOwnBidFilterOn || item.viewerBidCents !== null),
        )}
        keyExtractor={item => item.id}
        renderItem={({item}) => (
          <AuctionItemRow
            item={item}
            chip={getBidderChip(item)}
            onPress={() => openItem(item)}
            caption={
              isOwnBidFilterOn
                ? `Your bid ${formatShortMoney(item.viewerBidCents ?? 0, item.currency)}`
                : null
            }
          />
        )}
        emptyState={
          !featuredItem && (
            <EmptyState
              icon={Gavel}
              title="No items found"
              message="Try another word, or look through all items."
            />
          )
        }>
        {header}
        {searchField}
        {(ownBidCount > 0 || isOwnBidFilterOn) && (
          <Row gap="xs" role="radiogroup" aria-label="Items shown">
            <FilterChip
              label="All items"
              isSelected={!isOwnBidFilterOn}
              onPress={() => setIsOwnBidFilterOn(false)}
            />
            <FilterChip
              label={`My bids (${ownBidCount})`}
              isSelected={isOwnBidFilterOn}
              onPress={() => setIsOwnBidFilterOn(true)}
            />
          </Row>
        )}
        {featuredItem && (
          <FeaturedItemCard
            key={featuredItem.id}
            item={featuredItem}
            fundraising={fundraising}
            onPress={() => openItem(featuredItem)}
          />
        )}
      </QueryList>
    </Screen>
  );
}
