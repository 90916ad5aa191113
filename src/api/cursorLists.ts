import type {InfiniteData} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';
import type {RouteDefinition, RouteRequest, RouteResponse, UrlArguments} from '../../domain/api/route';
import type {ApiEndpointBuilder, CacheTag} from './baseApi';
import {useStoredResponse, type QueryState} from './useStoredResponse';

interface CursorList<Item> extends QueryState<Item[]> {
  loadNextPage(): void;
}

/** A list that `nextCursor` continues. With `isStored`, its first page is stored on the phone. */
export function defineCursorQuery<Route extends RouteDefinition>(
  build: ApiEndpointBuilder,
  route: Route,
  {tags, isStored}: {tags?: CacheTag[]; isStored?: boolean} = {},
) {
  return build.infiniteQuery<RouteResponse<Route>, RouteRequest<Route>, string | null>({
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: page => (page as {nextCursor?: string}).nextCursor,
    },
    query: ({queryArg, pageParam: cursor}) => {
      const {params, query} = queryArg as UrlArguments;
      return {route, params, query: {...query, cursor}, isStored: isStored && cursor === null};
    },
    providesTags: tags,
  });
}

export function useCursorList<Item>(
  route: RouteDefinition,
  urlArguments: UrlArguments,
  query: Omit<QueryState<unknown>, 'data'> & {
    currentData?: InfiniteData<{items: Item[]}, unknown>;
    hasNextPage: boolean;
    fetchNextPage(): unknown;
  },
): CursorList<Item> {
  const {storedData, ...state} = useStoredResponse<unknown>(route, urlArguments, query);
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items), [pages]);
  return {
    ...state,
    data: items ?? (storedData as {items: Item[]} | undefined)?.items,
    loadNextPage: () => query.hasNextPage && query.fetchNextPage(),
  };
}
