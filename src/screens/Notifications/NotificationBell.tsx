import Bell from 'lucide-react-native/icons/bell';
import {useInbox} from '../../api/notifications';
import {IconButton} from '../../components/Button';
import {CountBadge} from '../../components/CountBadge';
import {useAppNavigation} from '../../navigation/types';

export function NotificationBell() {
  const navigation = useAppNavigation();
  const unreadCount = useInbox().data?.filter(({readAt}) => !readAt).length ?? 0;
  return (
    <CountBadge count={unreadCount}>
      <IconButton
        icon={Bell}
        variant="translucent"
        label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
        onPress={() => navigation.navigate('Inbox')}
      />
    </CountBadge>
  );
}
