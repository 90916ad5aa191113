import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, type ReactNode} from 'react';
import {isAccessError} from '../api/apiError';
import type {QueryState} from '../api/useStoredResponse';
import {Screen} from './Screen';
import {ErrorState, LoadingState} from './StateViews';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** When `children` renders the whole `Screen`: the title under which the other states appear. */
  screenTitle?: string;
  children(data: Data): ReactNode;
}

/** Renders a query's data, a spinner, or its error with Retry. Refetches when the user returns to the screen. */
export function QueryView<Data>({
  query: {data, error, isFetching, refetch},
  screenTitle,
  children,
}: QueryViewProps<Data>) {
  const navigation = useNavigation();
  const refetchIfSettled = useEffectEvent(() => !isFetching && (data ?? error) !== undefined && refetch());
  useEffect(() => navigation.addListener('focus', () => refetchIfSettled()), [navigation]);

  if (data !== undefined && !isAccessError(error)) {
    return children(data);
  }
  const placeholder =
    error && !isFetching ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  return screenTitle ? <Screen title={screenTitle}>{placeholder}</Screen> : placeholder;
}
