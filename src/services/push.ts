import type {StreamMessage} from '../../domain/api/notifications';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens, such as `orders/<id>`. */
  linkPath: string;
}

export interface ScheduledNotification extends LocalNotification {
  /** Epoch milliseconds on the phone's own clock. */
  fireAtMs: number;
}

/** Each `on…` function returns the function that unsubscribes. */
export interface PushService {
  getPermission(): Promise<PushPermission>;
  /** Shows the system prompt while the permission is undetermined. */
  requestPermission(): Promise<PushPermission>;
  openSettings(): Promise<void>;
  /** False without Android's exact-alarm permission, which the user grants through `openAlarmSettings`. */
  hasExactAlarms(): Promise<boolean>;
  openAlarmSettings(): Promise<void>;
  /** Returns the token that identifies this installation. */
  register(): Promise<string>;
  /** Listens to the server's stream as the user of `authToken`. */
  onMessage(authToken: string, listener: (message: StreamMessage) => void): () => void;
  /** Reports each tap on a notification, including the one that launched the app. */
  onPress(listener: (notification: Pick<LocalNotification, 'id' | 'linkPath'>) => void): () => void;
  display(notification: LocalNotification): Promise<void>;
  /** Replaces every pending notification with those that `selectPendingNotifications` keeps. */
  schedule(notifications: readonly ScheduledNotification[]): Promise<void>;
  /** Removes pending and displayed notifications. */
  clear(): Promise<void>;
}

/** Android's limit; iOS allows 64. */
const MAX_PENDING_NOTIFICATIONS = 50;

export function selectPendingNotifications(
  notifications: readonly ScheduledNotification[],
): ScheduledNotification[] {
  const currentTimeMs = Date.now();
  return notifications
    .filter(({fireAtMs}) => fireAtMs > currentTimeMs)
    .sort((left, right) => left.fireAtMs - right.fireAtMs)
    .slice(0, MAX_PENDING_NOTIFICATIONS);
}

/** The IDs of `triggers` to cancel. One that is overdue and still requested stays, since Android may deliver it late. */
export function listObsoleteTriggerIds(
  triggers: readonly Pick<ScheduledNotification, 'id' | 'fireAtMs'>[],
  notifications: readonly ScheduledNotification[],
): string[] {
  const isOverdue = ({fireAtMs}: {fireAtMs: number}) => fireAtMs <= Date.now();
  const pendingIds = selectPendingNotifications(notifications).map(({id}) => id);
  const overdueIds = notifications.filter(isOverdue).map(({id}) => id);
  return triggers
    .filter(
      trigger => !pendingIds.includes(trigger.id) && !(isOverdue(trigger) && overdueIds.includes(trigger.id)),
    )
    .map(({id}) => id);
}
