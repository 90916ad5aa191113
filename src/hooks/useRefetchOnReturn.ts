import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import type {QueryState} from '../api/useStoredResponse';

/** Refetches a settled query when its screen regains focus. */
export function useRefetchOnReturn({data, error, isFetching, refetch}: QueryState<unknown>): void {
  const navigation = useNavigation();
  const refetchIfSettled = useEffectEvent(() => !isFetching && (data ?? error) !== undefined && refetch());
  useEffect(() => navigation.addListener('focus', () => refetchIfSettled()), [navigation]);
}
