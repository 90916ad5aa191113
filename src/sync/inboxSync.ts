import {
  notificationRoutes,
  type InboxNotification,
  type NotificationKind,
} from '../../domain/api/notifications';
import {baseApi, type CacheTag} from '../api/baseApi';
import {sendRequest} from '../api/sendRequest';
import type {LocalNotification} from '../services/push';
import {getCurrentUserStorage} from '../store/authThunks';
import type {AppThunk} from '../store/dependencies';
import type {RecordFormat} from '../store/recordStorage';
import {SerialExecutor} from '../utils/SerialExecutor';
import {advanceInboxCursor, type InboxCursor} from './inboxCursor';

const MAX_INDIVIDUAL_NOTIFICATIONS = 4;

const INBOX_CURSOR_RECORD: RecordFormat<InboxCursor> = {name: 'inboxCursor', kind: 'cache', version: 1};

const TAGS_BY_KIND: Record<NotificationKind, CacheTag[]> = {
  order: ['Order', 'Ticket', 'Event', 'Payment'],
  refund: ['Order', 'Ticket', 'Event', 'Payment', 'Fundraising', 'Sponsor'],
  ticket: ['Ticket', 'Order', 'Event'],
  event: ['Event', 'Ticket', 'Order', 'Program'],
  session: ['Program', 'Cfp'],
  post: ['Post'],
  broadcast: [],
  team: ['Organization', 'Event', 'Cfp', 'Program', 'Sponsor'],
  abstract: ['Cfp', 'Program'],
  fundraising: ['Fundraising', 'Payment', 'Sponsor'],
  survey: ['Survey'],
  plan: ['Organization'],
};

function summarizeNotifications(notifications: readonly InboxNotification[]): readonly LocalNotification[] {
  const [newest] = notifications;
  return newest && notifications.length > MAX_INDIVIDUAL_NOTIFICATIONS
    ? [
        {
          id: `summary-${newest.id}`,
          title: `${notifications.length} new notifications`,
          body: `${newest.title}: ${newest.body}`,
          linkPath: 'notifications',
        },
      ]
    : [...notifications].reverse();
}

/** Module state, because the app can start while a background fetch runs on a store of its own. */
const cursorExecutor = new SerialExecutor();

/** Displays what this phone has not seen of `notifications`, the start of the inbox, and returns it. */
function displayNewNotifications(
  notifications: readonly InboxNotification[],
): AppThunk<Promise<InboxNotification[]>> {
  return (dispatch, _getState, {services: {push}}) => {
    const storage = dispatch(getCurrentUserStorage());
    return cursorExecutor.runTask(async () => {
      const previousCursor = await storage?.readRecord(INBOX_CURSOR_RECORD);
      if (!storage || storage !== dispatch(getCurrentUserStorage())) {
        return [];
      }
      const {cursor, newItems} = advanceInboxCursor(previousCursor, notifications);
      await Promise.all([
        storage.writeRecord(INBOX_CURSOR_RECORD, cursor),
        ...summarizeNotifications(newItems.filter(({readAt}) => !readAt)).map(item => push.display(item)),
      ]);
      return newItems;
    });
  };
}

/** Listens to the stream, and refetches whatever a message or a newly fetched notification concerns. */
export function createInboxSync(): AppThunk<{
  openStream(authToken: string): () => void;
  handleInbox(notifications: readonly InboxNotification[]): Promise<void>;
}> {
  return (dispatch, _getState, {services: {push}}) => {
    const signalledKinds = new Set<NotificationKind>();
    const invalidateTags = (tags: CacheTag[]) => dispatch(baseApi.util.invalidateTags(tags));
    return {
      openStream: authToken =>
        push.onMessage(authToken, ({kind}) => {
          if (kind) {
            signalledKinds.add(kind);
          } else {
            signalledKinds.clear();
          }
          // A post can arrive during a gap without a notification. A newer server can send an unknown kind.
          invalidateTags(['Notification', ...(TAGS_BY_KIND[kind ?? 'post'] ?? [])]);
        }),
      async handleInbox(notifications) {
        const newItems = await dispatch(displayNewNotifications(notifications));
        invalidateTags(newItems.flatMap(({kind}) => (!signalledKinds.has(kind) && TAGS_BY_KIND[kind]) || []));
      },
    };
  };
}

/** Downloads the start of the inbox and displays what is new, with no screen mounted. */
export function fetchInbox(): AppThunk<Promise<void>> {
  return async dispatch => {
    const {data} = await dispatch(sendRequest({route: notificationRoutes.listNotifications}));
    await dispatch(displayNewNotifications((data as {items: InboxNotification[]}).items));
  };
}
