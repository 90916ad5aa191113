import {useEffect, useState} from 'react';
import {notificationApi} from '../api/notifications';
import {openLinkPath} from '../navigation/linkRequests';
import {idSchema} from '../../domain/api/primitives';
import {useServices} from '../services/context';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectIsKioskActive} from '../store/kioskSlice';
import {createInboxSync} from './inboxSync';

const RETRY_INTERVAL_MS = 10_000;

export function useNotificationSync(): void {
  const dispatch = useAppDispatch();
  const {push} = useServices();
  const [inboxSync] = useState(() => dispatch(createInboxSync()));
  const authToken = useAppSelector(state => state.auth.authSession?.token);
  const isActive = useAppSelector(({device}) => device.isForeground && !device.isOffline);
  const {error} = notificationApi.endpoints.listNotifications.useInfiniteQueryState({});
  const {data} = notificationApi.useListNotificationsInfiniteQuery(
    {},
    {pollingInterval: error && isActive ? RETRY_INTERVAL_MS : 0},
  );
  const [markRead] = notificationApi.useMarkNotificationsReadMutation();
  const isKioskActive = useAppSelector(selectIsKioskActive);
  // A kiosk faces guests, so the user's own notifications wait until it is exited.
  const notifications = isKioskActive ? undefined : data?.pages[0]?.items;

  useEffect(
    () => (authToken && isActive ? inboxSync.openStream(authToken) : undefined),
    [inboxSync, authToken, isActive],
  );

  useEffect(() => {
    if (notifications) {
      inboxSync.handleInbox(notifications).catch(console.warn);
    }
  }, [inboxSync, notifications]);

  useEffect(
    () =>
      push.onPress(({id, linkPath}) => {
        openLinkPath(linkPath);
        if (!isKioskActive && idSchema.safeParse(id).success) {
          markRead({body: {ids: [id]}});
        }
      }),
    [push, markRead, isKioskActive],
  );
}
