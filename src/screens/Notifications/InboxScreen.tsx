import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import {notificationApi, useInbox} from '../../api/notifications';
import {IconButton} from '../../components/Button';
import {ItemList} from '../../components/ItemList';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/StateViews';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useUnreadMarks} from '../../hooks/useUnreadMarks';
import type {ScreenProps} from '../../navigation/types';
import {NotificationCard} from './NotificationCard';
import {PushPermissionBanner} from './PushPermissionBanner';

export function InboxScreen({navigation}: ScreenProps<'Inbox'>) {
  const query = useInbox();
  const currentTimeMs = useCurrentTime();
  const [markRead] = notificationApi.useMarkNotificationsReadMutation();
  const newIds = useUnreadMarks(query.data?.flatMap(({id, readAt}) => (readAt ? [] : id)) ?? [], markRead);
  return (
    <Screen
      title="Notifications"
      layout="fill"
      headerRight={
        <IconButton
          icon={Settings}
          label="Notification settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }>
      <PushPermissionBanner />
      <QueryView query={query}>
        {notifications => (
          <ItemList
            data={notifications}
            keyExtractor={({id}) => id}
            renderItem={({item}) => (
              <NotificationCard
                notification={item}
                isNew={newIds.has(item.id)}
                currentTimeMs={currentTimeMs}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon={Bell}
                title="No notifications yet"
                message="Approvals, schedule changes and announcements will be kept here."
              />
            }
            onEndReached={query.loadNextPage}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
