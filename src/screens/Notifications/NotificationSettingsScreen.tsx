import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {NotificationPreferences} from '../../../domain/api/notifications';
import {notificationApi, useNotificationPreferences} from '../../api/notifications';
import {useServerConfig} from '../../api/serverConfig';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Card, Section} from '../../components/Card';
import {SwitchField} from '../../components/form/ChoiceFields';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {showErrorToast} from '../../components/toast';
import {usePushPermission} from '../../hooks/usePushPermission';
import {useAppNavigation} from '../../navigation/types';
import {useServices} from '../../services/context';
import {useCurrentUser} from '../../store/hooks';

function useSavePreferences() {
  const [updatePreferences] = notificationApi.useUpdateNotificationPreferencesMutation();
  return (body: Parameters<typeof updatePreferences>[0]['body']) =>
    updatePreferences({body}).unwrap().catch(showErrorToast);
}

function PushSection() {
  const {push} = useServices();
  const {permission, enablePush} = usePushPermission();
  return (
    <Section title="On this phone">
      <Card>
        {permission === 'granted' ? (
          <ListRow
            icon={Bell}
            title="Notifications are on"
            subtitle="They can arrive late while Turnout is closed."
            onPress={push.openSettings}
          />
        ) : (
          <ListRow
            icon={BellOff}
            title="Turn on notifications"
            subtitle="For announcements, room changes and reminders."
            onPress={enablePush}
          />
        )}
      </Card>
    </Section>
  );
}

function SmsSection({allowsSms, hasRepliedStop}: NotificationPreferences) {
  const navigation = useAppNavigation();
  const {phone} = useCurrentUser();
  const savePreferences = useSavePreferences();
  return (
    <Section title="Text messages">
      <Card>
        <ListRow
          icon={Smartphone}
          title={phone ? 'Mobile number' : 'Add a mobile number'}
          subtitle={phone ?? 'Get urgent news even when the app is closed.'}
          onPress={() => navigation.navigate('EditProfile')}
        />
        {hasRepliedStop && (
          <Banner
            tone="warning"
            message="You replied STOP. Reply START to that text to get messages again."
          />
        )}
        {phone && !hasRepliedStop && (
          <SwitchField
            label="Text me about my events"
            hint="Message and data rates may apply."
            value={allowsSms}
            onChange={isOn => savePreferences({allowsSms: isOn})}
          />
        )}
      </Card>
    </Section>
  );
}

function EmailSection({organizations}: NotificationPreferences) {
  const savePreferences = useSavePreferences();
  return (
    <Section title="Announcements by email">
      <Card>
        {organizations.map(({id, name, allowsEmail}) => (
          <SwitchField
            key={id}
            label={name}
            value={allowsEmail}
            onChange={isOn => savePreferences({organization: {id, allowsEmail: isOn}})}
          />
        ))}
        <AppText variant="detail" color="textMuted">
          {organizations.length === 0 && 'Once you have a ticket, its organizer is listed here. '}
          Tickets, receipts and changes to an event are always emailed.
        </AppText>
      </Card>
    </Section>
  );
}

export function NotificationSettingsScreen() {
  const {hasSms = true} = useServerConfig() ?? {};
  return (
    <Screen title="Notification settings">
      <PushSection />
      <QueryView query={useNotificationPreferences()}>
        {preferences => (
          <>
            {hasSms && <SmsSection {...preferences} />}
            <EmailSection {...preferences} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
