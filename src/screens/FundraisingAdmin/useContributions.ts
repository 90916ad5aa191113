import {useEffect, useEffectEvent} from 'react';
import {
  fundraisingRoutes,
  type Contribution,
  type ContributionPurpose,
  type Fundraising,
} from '../../../domain/api/fundraising';
import {useCursorList} from '../../api/cursorLists';
import {fundraisingApi} from '../../api/fundraising';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useListSearch} from '../Fundraising/useListSearch';

const SEARCH_REQUEST_DELAY_MS = 300;

function getSearchText({payerName, payerEmail}: Contribution): string {
  return [payerName, payerEmail].join(' ');
}

/** Keeps the totals and the newest donations cached, so that the screen's first frame has them. */
export function useDonationPreload(eventId: string, options: {skip: boolean}): void {
  const params = {id: eventId};
  fundraisingApi.endpoints.getFundraising.useQuerySubscription({params}, options);
  fundraisingApi.endpoints.listContributions.useInfiniteQuerySubscription(
    {params, query: {purpose: 'donation'}},
    options,
  );
}

function useContributionPages(eventId: string, purpose: ContributionPurpose, search?: string) {
  const request = {params: {id: eventId}, query: {purpose, search}};
  const query = fundraisingApi.useListContributionsInfiniteQuery(request);
  return {
    ...useCursorList(fundraisingRoutes.listContributions, request, query),
    hasNextPage: query.hasNextPage,
  };
}

/** A list that is loaded whole is searched on the phone, and a longer one by the server. */
export function useContributions({event, raisedCentsByPurpose}: Fundraising, purpose: ContributionPurpose) {
  const unfilteredList = useContributionPages(event.id, purpose);
  const search = useListSearch(unfilteredList.data, getSearchText, 'Search by name or email');
  const serverSearchText = (unfilteredList.hasNextPage && search.searchText.trim()) || undefined;
  const debouncedText = useDebouncedValue(serverSearchText, SEARCH_REQUEST_DELAY_MS);
  const list = useContributionPages(event.id, purpose, serverSearchText && debouncedText);
  const data = !serverSearchText || serverSearchText === debouncedText ? list.data : undefined;

  // The polled total shows that the list has changed, which spares polling the list itself.
  const refetchLists = useEffectEvent(() => [unfilteredList, list].forEach(({refetch}) => refetch()));
  const raisedCents = raisedCentsByPurpose[purpose];
  useEffect(() => refetchLists(), [raisedCents]);

  return {...search, matches: serverSearchText && data ? data : search.matches, query: {...list, data}};
}
