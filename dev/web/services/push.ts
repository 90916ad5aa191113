import {
  selectPendingNotifications,
  type LocalNotification,
  type PushService,
  type ScheduledNotification,
} from '../../../src/services/push';
import {createPushTransport} from '../../../src/services/pushTransport';
import {readPreviewSetting, SCHEDULED_NOTIFICATIONS_KEY} from '../../shared/previewSettings';
import {browserSecureStorage} from './device';
import {writePreviewSetting} from './previewSetting';
import './push.css';

const BANNER_DURATION_MS = 6000;
const DUE_CHECK_INTERVAL_MS = 500;

function getPermission() {
  return readPreviewSetting(document.cookie, 'notifications');
}

function readScheduled(): ScheduledNotification[] {
  return JSON.parse(localStorage.getItem(SCHEDULED_NOTIFICATIONS_KEY) ?? '[]');
}

function writeScheduled(notifications: readonly ScheduledNotification[]): void {
  localStorage.setItem(SCHEDULED_NOTIFICATIONS_KEY, JSON.stringify(notifications));
}

/** On a phone, the app returns to the foreground after a prompt or the settings. */
function resumeApp(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Uses the real stream, and shows each notification as a banner in place of the operating system's. */
export function createBrowserPush(): PushService {
  const pressListeners = new Set<Parameters<PushService['onPress']>[0]>();

  const display = async (notification: LocalNotification) => {
    if (getPermission() !== 'granted') {
      return;
    }
    const {title, body} = notification;
    const banner = document.body.appendChild(document.createElement('button'));
    banner.className = 'push-banner';
    banner.ariaLabel = `Notification: ${title}. ${body}`;
    // The stylesheet draws the text, so that a text search of the page finds only the app's own.
    Object.assign(banner.dataset, {title, body});
    banner.onclick = () => {
      banner.remove();
      pressListeners.forEach(listener => listener(notification));
    };
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  };

  setInterval(() => {
    const scheduled = readScheduled();
    const pending = selectPendingNotifications(scheduled);
    if (pending.length < scheduled.length) {
      writeScheduled(pending);
      scheduled.filter(notification => !pending.includes(notification)).forEach(display);
    }
  }, DUE_CHECK_INTERVAL_MS);

  const grantPermission = () => {
    writePreviewSetting('notifications', 'granted');
    resumeApp();
  };

  return {
    ...createPushTransport(location.origin, browserSecureStorage),
    getPermission: async () => getPermission(),
    async requestPermission() {
      if (getPermission() === 'undetermined') {
        grantPermission();
      }
      return getPermission();
    },
    openSettings: async () => grantPermission(),
    hasExactAlarms: async () => readPreviewSetting(document.cookie, 'alarms') === 'exact',
    async openAlarmSettings() {
      writePreviewSetting('alarms', 'exact');
      resumeApp();
    },
    onPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
    display,
    schedule: async notifications => writeScheduled(selectPendingNotifications(notifications)),
    async clear() {
      writeScheduled([]);
      document.querySelectorAll('.push-banner').forEach(banner => banner.remove());
    },
  };
}
