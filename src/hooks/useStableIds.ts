import {useMemo} from 'react';

/** The distinct `ids`, in an array that keeps its identity while they are unchanged. No ID may contain a comma. */
export function useStableIds(ids: readonly string[]): string[] {
  const joinedIds = [...new Set(ids)].join();
  return useMemo(() => (joinedIds ? joinedIds.split(',') : []), [joinedIds]);
}
