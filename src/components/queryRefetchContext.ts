import {createContext} from 'react';
import type {QueryState} from '../api/useStoredResponse';

/** The `refetch` of the nearest `QueryView`. */
export const QueryRefetchContext = createContext<QueryState<unknown>['refetch']>(async () => ({}));
