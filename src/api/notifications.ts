import {notificationRoutes, type InboxNotification} from '../../domain/api/notifications';
import type {PushPermission} from '../services/push';
import type {StoreDependencies} from '../store/dependencies';
import {baseApi, defineMutation, defineQuery} from './baseApi';
import {defineCursorQuery, useCursorList} from './cursorLists';
import {useStoredResponse} from './useStoredResponse';

export const notificationApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listNotifications: defineCursorQuery(build, notificationRoutes.listNotifications, {
      tags: ['Notification'],
      isStored: true,
    }),
    markNotificationsRead: defineMutation(build, notificationRoutes.markNotificationsRead, ['Notification']),
    getNotificationPreferences: defineQuery(build, notificationRoutes.getPreferences, {
      tags: ['Profile'],
      isStored: true,
    }),
    updateNotificationPreferences: defineMutation(build, notificationRoutes.updatePreferences, ['Profile']),
    // A query, so that every screen shares the value and it is read again on return to the foreground.
    getPushPermission: build.query<PushPermission, void>({
      queryFn: async (_, {extra}) => ({
        data: await (extra as StoreDependencies).services.push.getPermission(),
      }),
    }),
    getExactAlarmPermission: build.query<boolean, void>({
      queryFn: async (_, {extra}) => ({
        data: await (extra as StoreDependencies).services.push.hasExactAlarms(),
      }),
    }),
  }),
});

export function useInbox() {
  return useCursorList<InboxNotification>(
    notificationRoutes.listNotifications,
    {},
    notificationApi.useListNotificationsInfiniteQuery({}),
  );
}

export function useNotificationPreferences() {
  return useStoredResponse(
    notificationRoutes.getPreferences,
    {},
    notificationApi.useGetNotificationPreferencesQuery(),
  );
}
