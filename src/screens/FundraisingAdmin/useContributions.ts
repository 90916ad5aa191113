import {useEffect, useState} from 'react';
import type {Contribution, ContributionPurpose, Fundraising} from '../../../domain/api/fundraising';
import {fundraisingApi} from '../../api/fundraising';
import {useListSearch} from '../Fundraising/useListSearch';

const INITIAL_ROW_COUNT = 100;

function getSearchText({payerName, payerEmail}: Contribution): string {
  return [payerName, payerEmail].join(' ');
}

/** Keeps the totals and the newest donations cached, so that the screen's first frame has them. */
export function useDonationPreload(eventId: string, options: {skip: boolean}): void {
  const params = {id: eventId};
  fundraisingApi.endpoints.getFundraising.useQuerySubscription({params}, options);
  fundraisingApi.endpoints.listContributions.useQuerySubscription(
    {params, query: {purpose: 'donation', limit: INITIAL_ROW_COUNT}},
    options,
  );
}

/** Loads the newest contributions, and all of them once the user searches or `loadAll` is called. */
export function useContributions({event, raisedCentsByPurpose}: Fundraising, purpose: ContributionPurpose) {
  const [limit, setLimit] = useState<number | undefined>(INITIAL_ROW_COUNT);
  const query = fundraisingApi.useListContributionsQuery({params: {id: event.id}, query: {purpose, limit}});
  const search = useListSearch(query.data?.items, getSearchText, 'Search by name or email');
  const loadAll = () => {
    if (query.data && query.data.items.length === limit) {
      setLimit(undefined);
    }
  };
  if (search.isSearching) {
    loadAll();
  }

  // The polled total shows that the list has changed, which spares polling the list itself.
  const {refetch} = query;
  const raisedCents = raisedCentsByPurpose[purpose];
  useEffect(() => {
    refetch();
  }, [refetch, raisedCents]);

  return {...search, loadAll, query: {...query, data: query.currentData}};
}
