import Bell from 'lucide-react-native/icons/bell';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileText from 'lucide-react-native/icons/file-text';
import LogOut from 'lucide-react-native/icons/log-out';
import Mic from 'lucide-react-native/icons/mic';
import Receipt from 'lucide-react-native/icons/receipt';
import Shield from 'lucide-react-native/icons/shield';
import Trash from 'lucide-react-native/icons/trash';
import UserPen from 'lucide-react-native/icons/user-pen';
import {useServerConfig} from '../../api/serverConfig';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {Column, Divider, Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {useAppNavigation} from '../../navigation/types';
import {useCurrentUser} from '../../store/hooks';
import {useHostEvent} from '../Manage/useHostEvent';
import {useSignOut} from './useSignOut';

export function ProfileScreen() {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const hostEvent = useHostEvent();
  const openUrl = useOpenUrl();
  const {termsUrl, privacyUrl} = useServerConfig() ?? {};
  const signOutAction = useSignOut();

  return (
    <Screen variant="tab" title="Profile">
      <Card>
        <Row gap="md">
          <Avatar name={user.name} size={60} />
          <Column gap="none" grow>
            <AppText variant="title">{user.name}</AppText>
            <AppText variant="detail" color="textMuted">
              {user.email}
            </AppText>
          </Column>
        </Row>
      </Card>
      <ListRow
        icon={UserPen}
        title="Name and phone"
        subtitle={user.phone ?? 'No phone number'}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <ListRow
        icon={Bell}
        title="Notification settings"
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <ListRow icon={Receipt} title="Orders and receipts" onPress={() => navigation.navigate('OrderList')} />
      <ListRow
        icon={CalendarPlus}
        title="Host an event"
        subtitle="For your nonprofit, school or association"
        onPress={hostEvent}
      />
      <ListRow
        icon={Mic}
        title="My talks"
        subtitle="Abstracts, bio and slides"
        onPress={() => navigation.navigate('MyTalks')}
      />
      <Divider />
      {termsUrl && <ListRow icon={FileText} title="Terms" onPress={() => openUrl(termsUrl)} />}
      {privacyUrl && <ListRow icon={Shield} title="Privacy Policy" onPress={() => openUrl(privacyUrl)} />}
      <ListRow icon={LogOut} title="Sign out" onPress={signOutAction.run} />
      <ListRow
        icon={Trash}
        tone="danger"
        title="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}
