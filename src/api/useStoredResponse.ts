import {buildRoutePath, type RouteDefinition, type UrlArguments} from '../../domain/api/route';
import {useLocalRecord} from '../hooks/useLocalRecord';
import {STORED_RESPONSE_RECORD} from './baseApi';

/** The part of an RTK Query result that screens use. */
export interface QueryState<Data> {
  data?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): Promise<{error?: unknown}>;
}

/** Answers a query defined with `isStored` from the phone until the server has answered. */
export function useStoredResponse<Data>(
  route: RouteDefinition,
  urlArguments: UrlArguments,
  {currentData, error, isFetching, refetch}: QueryState<Data> & {currentData?: Data},
): QueryState<Data> & {storedData: Data | null | undefined} {
  const storedData = useLocalRecord(STORED_RESPONSE_RECORD, buildRoutePath(route, urlArguments)) as
    Data | null | undefined;
  return {
    data: currentData ?? storedData ?? undefined,
    storedData,
    error,
    isFetching: isFetching || storedData === undefined,
    refetch,
  };
}
