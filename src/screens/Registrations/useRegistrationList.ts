import {useCallback, useMemo, useState} from 'react';
import type {RegistrationFilter} from '../../../domain/api/registrations';
import {searchRegistrationIndex} from '../../../domain/registrationSearch';
import {registrationApi} from '../../api/registrations';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useHasPainted} from '../../hooks/useHasPainted';
import {useAppDispatch} from '../../store/hooks';

const SEARCH_REQUEST_DELAY_MS = 500;

/** The loaded rows for the current filter. The search index supplies them until the server has answered. */
export function useRegistrationList(eventId: string) {
  const dispatch = useAppDispatch();
  const [filter, setFilter] = useState<RegistrationFilter>({});
  const {status, tierId} = filter;
  const search = useDebouncedValue(filter.search, SEARCH_REQUEST_DELAY_MS);
  const request = useMemo(
    () => ({params: {id: eventId}, query: {status, tierId, search}}),
    [eventId, status, tierId, search],
  );
  const {data, currentData, error, isFetching, refetch} =
    registrationApi.useListRegistrationsInfiniteQuery(request);
  // Requested after the first page is on screen, so that its download does not delay the list.
  const skip = !useHasPainted() || !data;
  const indexEntries = registrationApi.useGetRegistrationIndexQuery({params: {id: eventId}}, {skip}).data
    ?.items;

  const serverPages = search === filter.search ? currentData?.pages : undefined;
  const currentPages = useMemo(
    () => serverPages ?? (indexEntries && [searchRegistrationIndex(indexEntries, filter)]),
    [serverPages, indexEntries, filter],
  );
  // Without an index, the previous filter's rows stay while the next ones load, but not after that request has failed.
  const pages = currentPages ?? (error ? undefined : data?.pages);
  const items = useMemo(() => pages?.flatMap(page => page.items), [pages]);

  // The hook's own `fetchNextPage` changes with every query state, which would render the rows again.
  const loadNextPage = useCallback(
    () =>
      dispatch(
        registrationApi.endpoints.listRegistrations.initiate(request, {
          direction: 'forward',
          subscribe: false,
        }),
      ),
    [dispatch, request],
  );

  return {
    query: {data: items, error, isFetching, refetch},
    counts: (pages ?? data?.pages)?.[0]?.counts ?? [],
    filter,
    changeFilter: (changes: RegistrationFilter) => setFilter(previous => ({...previous, ...changes})),
    hasNextPage: pages?.at(-1)?.nextCursor !== undefined,
    loadNextPage,
  };
}
