import {useCallback, useMemo, useState} from 'react';
import type {RegistrationFilter} from '../../../domain/api/registrations';
import {registrationApi} from '../../api/registrations';
import {useAppDispatch} from '../../store/hooks';

/** The loaded pages for the current filter, and which of their rows are selected. */
export function useRegistrationList(eventId: string) {
  const dispatch = useAppDispatch();
  const [filter, setFilter] = useState<RegistrationFilter>({});
  const [requestedFilter, setRequestedFilter] = useState(filter);
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string>>(new Set());
  const {data, currentData, error, isFetching, hasNextPage, refetch} =
    registrationApi.useListRegistrationsInfiniteQuery({eventId, ...requestedFilter});
  // One request at a time: what is typed during a request goes into the next one.
  if (requestedFilter !== filter && !isFetching) {
    setRequestedFilter(filter);
  }
  // The previous filter's rows stay while the next ones load, but not after that request has failed.
  const pages = (error ? currentData : data)?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items), [pages]);
  const pendingIds = items?.filter(({status}) => status === 'pending_approval').map(({id}) => id) ?? [];
  const selectedIds = pendingIds.filter(id => checkedIds.has(id));
  const isAllSelected = selectedIds.length === pendingIds.length;

  // The hook's own `fetchNextPage` changes with every query state, which would render the rows again.
  const loadNextPage = useCallback(
    () =>
      dispatch(
        registrationApi.endpoints.listRegistrations.initiate(
          {eventId, ...requestedFilter},
          {direction: 'forward', subscribe: false},
        ),
      ),
    [dispatch, eventId, requestedFilter],
  );
  const changeFilter = useCallback(
    (changes: RegistrationFilter) =>
      setFilter(previous => {
        const next = {...previous, ...changes};
        return JSON.stringify(next) === JSON.stringify(previous) ? previous : next;
      }),
    [],
  );
  const toggleSelection = useCallback(
    (orderId: string) =>
      setCheckedIds(previous => {
        const next = new Set(previous);
        return next.delete(orderId) ? next : next.add(orderId);
      }),
    [],
  );

  return {
    query: {data: items, error, isFetching, refetch},
    counts: data?.pages[0]?.counts ?? [],
    filter,
    changeFilter,
    hasNextPage,
    loadNextPage,
    checkedIds,
    selectedIds,
    isAllSelected,
    toggleSelection,
    toggleAll: () => setCheckedIds(new Set(isAllSelected ? [] : pendingIds)),
  };
}
