import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useIsForeground, useIsOffline} from '../store/hooks';
import {useStableIds} from './useStableIds';

/** Marks `unreadIds` as read while the screen is in view, and returns the IDs that stay marked until the user leaves. */
export function useUnreadMarks(
  unreadIds: readonly string[],
  markRead: (request: {body: {ids: string[]}}) => unknown,
): ReadonlySet<string> {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();
  const [markedIds, setMarkedIds] = useState<ReadonlySet<string>>(new Set(unreadIds));
  const ids = useStableIds(unreadIds);

  useEffect(() => {
    if (!isFocused) {
      setMarkedIds(new Set());
    } else if (ids.length > 0) {
      setMarkedIds(previousIds => new Set([...previousIds, ...ids]));
      if (isForeground && !isOffline) {
        markRead({body: {ids}});
      }
    }
  }, [isFocused, isForeground, isOffline, ids, markRead]);

  return markedIds;
}
