import {createApi, type BaseQueryFn, type EndpointBuilder} from '@reduxjs/toolkit/query/react';
import {
  buildRoutePath,
  type RouteDefinition,
  type RouteRequest,
  type RouteResponse,
} from '../../domain/api/route';
import {getCurrentUserStorage} from '../store/authThunks';
import type {CoreDispatch} from '../store/dependencies';
import {saveLocalRecord} from '../store/localRecordsSlice';
import type {RecordFormat} from '../store/recordStorage';
import {isAccessError, isApiError, type ApiError} from './apiError';
import {sendRequest, type ApiRequest} from './sendRequest';

export const CACHE_TAGS = [
  'Profile',
  'Organization',
  'Event',
  'Order',
  'Ticket',
  'Payment',
  'Program',
  'CheckIn',
  'Post',
  'Notification',
  'Broadcast',
  'Cfp',
  'Fundraising',
  'Sponsor',
  'Survey',
] as const;
export type CacheTag = (typeof CACHE_TAGS)[number];

/** Responses by request path. A change that makes a stored response unreadable needs a new version and `migrate`. */
export const STORED_RESPONSE_RECORD: RecordFormat<unknown> = {name: 'response', kind: 'cache', version: 1};

type ApiBaseQuery = BaseQueryFn<ApiRequest & {isStored?: boolean}, unknown, ApiError>;

const executeQuery: ApiBaseQuery = async ({isStored, ...request}, api) => {
  const dispatch: CoreDispatch = api.dispatch;
  const userStorage = dispatch(getCurrentUserStorage());
  const storeResponse = async (data: unknown) => {
    if (isStored && userStorage === dispatch(getCurrentUserStorage())) {
      await dispatch(
        saveLocalRecord(STORED_RESPONSE_RECORD, data, buildRoutePath(request.route, request)),
      ).catch(console.warn);
    }
  };
  try {
    const {data} = await dispatch(sendRequest(request));
    await storeResponse(data);
    return {data};
  } catch (error) {
    if (!isApiError(error)) {
      throw error;
    }
    if (isAccessError(error)) {
      await storeResponse(null);
    }
    return {error};
  }
};

export const baseApi = createApi({
  baseQuery: executeQuery,
  tagTypes: CACHE_TAGS,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

export type ApiEndpointBuilder = EndpointBuilder<ApiBaseQuery, CacheTag, 'api'>;
type EndpointArgument<Route extends RouteDefinition> =
  unknown extends RouteRequest<Route> ? void : RouteRequest<Route>;

/** With `isStored`, each response is written to the phone before it is shown; read it with `useStoredResponse`. */
export function defineQuery<Route extends RouteDefinition>(
  build: ApiEndpointBuilder,
  route: Route,
  {tags, isStored}: {tags?: CacheTag[]; isStored?: boolean} = {},
) {
  return build.query<RouteResponse<Route>, EndpointArgument<Route>>({
    query: request => ({...(request as object), route, isStored}),
    providesTags: tags,
  });
}

/** Queries with any of `invalidatedTags` refetch afterwards, also after a failure, whose effect may be unknown. */
export function defineMutation<Route extends RouteDefinition>(
  build: ApiEndpointBuilder,
  route: Route,
  invalidatedTags: CacheTag[] = [],
) {
  return build.mutation<RouteResponse<Route>, EndpointArgument<Route>>({
    query: request => ({...(request as object), route}),
    invalidatesTags: invalidatedTags,
  });
}
