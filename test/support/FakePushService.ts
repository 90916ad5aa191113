import {selectPendingNotifications, type PushPermission, type PushService} from '../../src/services/push';

export const CANNED_MESSAGES = {
  connected: {kind: null},
  post: {kind: 'post'},
};

/** Records what the app displays and schedules, and emits canned messages. */
export class FakePushService implements PushService {
  permission: PushPermission = 'granted';
  displayedNotifications = [];
  scheduledNotifications = [];
  private readonly messageListeners = new Set();
  private readonly pressListeners = new Set();

  getPermission = async () => this.permission;
  requestPermission = async () => (this.permission = this.permission === 'denied' ? 'denied' : 'granted');
  openSettings = async () => undefined;
  register = async () => 'fake-push-token';

  onMessage(_authToken, listener) {
    this.messageListeners.add(listener);
    return () => this.messageListeners.delete(listener);
  }

  onPress(listener) {
    this.pressListeners.add(listener);
    return () => this.pressListeners.delete(listener);
  }

  async display(notification) {
    this.displayedNotifications.push(notification);
  }

  async schedule(notifications) {
    this.scheduledNotifications = selectPendingNotifications(notifications);
  }

  async clear() {
    this.displayedNotifications = [];
    this.scheduledNotifications = [];
  }

  /** Resolves when every listener has handled `message`. */
  emitMessage(message) {
    return Promise.all([...this.messageListeners].map(listener => listener(message)));
  }

  emitPress(notification) {
    this.pressListeners.forEach(listener => listener(notification));
  }
}
