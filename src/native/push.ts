import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  AlarmType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {colors} from '../constants/theme';
import {
  listObsoleteTriggerIds,
  selectPendingNotifications,
  type LocalNotification,
  type PushPermission,
  type PushService,
  type ScheduledNotification,
} from '../services/push';
import {createPushTransport} from '../services/pushTransport';
import {keyValueStore} from '../store/keyValueStore';
import {SerialExecutor} from '../utils/SerialExecutor';
import {keychainStorage} from './keychain';

const PERMISSION_REQUESTED_KEY = 'device/notificationPermissionRequested';
const CHANNEL = {
  id: 'updates',
  name: 'Event updates and reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

async function getPermission(): Promise<PushPermission> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return 'granted';
  }
  // Android reports DENIED before the first request too.
  return (await keyValueStore.getItem(PERMISSION_REQUESTED_KEY)) ? 'denied' : 'undetermined';
}

async function buildNotification({id, title, body, linkPath}: LocalNotification): Promise<Notification> {
  // Android renders both strings as HTML.
  const escapeText = (text: string) =>
    Platform.OS === 'android'
      ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
      : text;
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: {linkPath},
    ios: {sound: 'default'},
    android: {
      channelId: (await notifee.createChannel(CHANNEL)) || CHANNEL.id,
      smallIcon: 'ic_notification',
      color: colors.primary,
      pressAction: {id: 'default'},
      ...(body && {style: {type: AndroidStyle.BIGTEXT, text: escapeText(body)}}),
    },
  };
}

/** Notifee reports the setting as enabled on iOS. */
async function hasExactAlarms(): Promise<boolean> {
  return (await notifee.getNotificationSettings()).android.alarm === AndroidNotificationSetting.ENABLED;
}

async function replaceTriggers(notifications: readonly ScheduledNotification[]): Promise<void> {
  // An inexact alarm may fire an hour late, but Notifee silently drops an exact one that is not permitted.
  const alarmType = (await hasExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  const triggers = (await notifee.getTriggerNotifications()).flatMap(({notification: {id}, trigger}) =>
    id && trigger.type === TriggerType.TIMESTAMP ? {id, fireAtMs: trigger.timestamp} : [],
  );
  await notifee.cancelTriggerNotifications(listObsoleteTriggerIds(triggers, notifications));
  // A new trigger replaces the one with the same ID.
  for (const notification of selectPendingNotifications(notifications)) {
    await notifee.createTriggerNotification(await buildNotification(notification), {
      type: TriggerType.TIMESTAMP,
      // Notifee rejects a timestamp that has passed during this loop.
      timestamp: Math.max(notification.fireAtMs, Date.now() + 1000),
      alarmManager: {type: alarmType},
    });
  }
}

/** Must run while the bundle loads, so that Notifee has its background handler before any event. */
export function createNativePush(serverUrl: string): PushService {
  let pressListener: Parameters<PushService['onPress']>[0] | undefined;
  let unreportedPress: Notification | undefined;
  const pressedIds = new Set<string>();
  const executor = new SerialExecutor();

  const reportPress = (notification: Notification | undefined) => {
    unreportedPress = pressListener ? undefined : notification;
    if (notification?.id) {
      pressedIds.add(notification.id);
      pressListener?.({id: notification.id, linkPath: String(notification.data?.linkPath)});
    }
  };
  // Android returns the notification of the activity's intent at every call.
  const reportInitialPress = async () => {
    const notification = (await notifee.getInitialNotification())?.notification;
    if (notification?.id && !pressedIds.has(notification.id)) {
      reportPress(notification);
    }
  };
  const handleEvent = async ({type, detail}: Event) => {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    ...createPushTransport(serverUrl, keychainStorage),
    getPermission,
    async requestPermission() {
      if ((await getPermission()) === 'undetermined') {
        await notifee.requestPermission();
        await keyValueStore.setItem(PERMISSION_REQUESTED_KEY, 'true');
      }
      return getPermission();
    },
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    hasExactAlarms,
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    onPress(listener) {
      pressListener = listener;
      reportPress(unreportedPress);
      if (Platform.OS === 'android') {
        reportInitialPress().catch(console.warn);
      }
      return () => {
        pressListener = undefined;
      };
    },
    async display(notification) {
      await notifee.displayNotification(await buildNotification(notification));
    },
    schedule: notifications => executor.runTask(() => replaceTriggers(notifications)),
    clear: () => executor.runTask(() => notifee.cancelAllNotifications()),
  };
}
