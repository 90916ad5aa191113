import Gavel from 'lucide-react-native/icons/gavel';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import type {AuctionItem} from '../../../domain/api/auctions';
import {useAuctionItems} from '../../api/fundraising';
import {Button} from '../../components/Button';
import {FilterChip} from '../../components/Chip';
import {Row} from '../../components/Layout';
import {QueryList} from '../../components/QueryList';
import {EmptyState} from '../../components/StateViews';
import {useAppNavigation} from '../../navigation/types';
import {AuctionItemRow} from '../Fundraising/AuctionItemViews';
import {ITEM_STATUS_CHIPS} from '../Fundraising/describeAuctionItem';
import type {FundraisingTabProps} from '../Fundraising/GoalCard';
import {useListSearch} from '../Fundraising/useListSearch';
import {ManageTabScreen} from './ManageTabScreen';

const FILTER_STATUSES = ['open', 'awaiting_payment', 'paid'] as const;

function getSearchText({title, highBidderName}: AuctionItem): string {
  return [title, highBidderName].join(' ');
}

function findNewestOpenItem(items: readonly AuctionItem[]): AuctionItem | undefined {
  return items
    .filter(({status}) => status === 'open')
    .sort((left, right) => right.position - left.position)[0];
}

export function ManageAuctionTab({fundraising: {event}, header}: FundraisingTabProps) {
  const navigation = useAppNavigation();
  const query = useAuctionItems(event.id);
  const hasItems = Boolean(query.data?.items.length);
  const [filterStatus, setFilterStatus] = useState<AuctionItem['status'] | null>(null);
  const {matches, searchField} = useListSearch(query.data?.items, getSearchText, 'Search by item or bidder');
  const filterItems = (status: typeof filterStatus) =>
    matches.filter(item => status === null || item.status === status);
  return (
    <ManageTabScreen
      event={event}
      footer={
        event.status !== 'cancelled' && (
          <Button
            icon={Plus}
            label="Add an item"
            onPress={() =>
              navigation.navigate('AuctionItemEditor', {
                event,
                previousItem: findNewestOpenItem(query.data?.items ?? []),
              })
            }
          />
        )
      }>
      <QueryList
        query={query}
        data={filterItems(filterStatus)}
        keyExtractor={item => item.id}
        renderItem={({item}) => (
          <AuctionItemRow
            item={item}
            chip={ITEM_STATUS_CHIPS[item.status]}
            caption={item.highBidderName}
            onPress={() => navigation.navigate('ManageAuctionItem', {eventId: event.id, itemId: item.id})}
          />
        )}
        emptyState={
          hasItems ? (
            <EmptyState icon={Gavel} title="No items found" message="Try another filter or search." />
          ) : (
            <EmptyState
              icon={Gavel}
              title="Run a silent auction"
              message="Add items, and guests bid and pay from their phones."
            />
          )
        }>
        {header}
        {searchField}
        {hasItems && (
          <Row wrap gap="xs" role="radiogroup" aria-label="Items shown">
            {[null, ...FILTER_STATUSES].map(status => (
              <FilterChip
                key={status}
                label={`${status ? ITEM_STATUS_CHIPS[status].label : 'All'} · ${filterItems(status).length}`}
                isSelected={status === filterStatus}
                onPress={() => setFilterStatus(status)}
              />
            ))}
          </Row>
        )}
      </QueryList>
    </ManageTabScreen>
  );
}
