import type {ReactNode} from 'react';
import {isAccessError} from '../api/apiError';
import type {QueryState} from '../api/useStoredResponse';
import {useRefetchOnReturn} from '../hooks/useRefetchOnReturn';
import {QueryRefetchContext} from './queryRefetchContext';
import {Screen} from './Screen';
import {ErrorState, LoadingState} from './StateViews';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** When `children` renders the whole `Screen`: the title under which the other states appear. */
  screenTitle?: string;
  /** The footer of the `screenTitle` screen while it shows an access error. */
  accessErrorFooter?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders a query's data, a spinner, or its error with Retry. Refetches when the user returns to the screen. */
export function QueryView<Data>({query, screenTitle, accessErrorFooter, children}: QueryViewProps<Data>) {
  const {data, error, isFetching, refetch} = query;
  useRefetchOnReturn(query);

  if (data !== undefined && !isAccessError(error)) {
    return <QueryRefetchContext value={refetch}>{children(data)}</QueryRefetchContext>;
  }
  const placeholder =
    error && !isFetching ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  const footer = isAccessError(error) && !isFetching ? accessErrorFooter : undefined;
  return screenTitle ? (
    <Screen title={screenTitle} footer={footer}>
      {placeholder}
    </Screen>
  ) : (
    placeholder
  );
}
