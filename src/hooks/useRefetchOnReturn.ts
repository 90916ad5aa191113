import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import type {QueryState} from '../api/useStoredResponse';

/** Refetches a settled query when its screen regains focus. */
export function useRefetchOnReturn({data, error, isFetching, refetch}: QueryState<unknown>): void {
  const navigation = useNavigation();
  const isSettled = !isFetching && (data ?? error) !== undefined;
  useEffect(
    () => (isSettled ? navigation.addListener('focus', () => refetch()) : undefined),
    [isSettled, navigation, refetch],
  );
}
