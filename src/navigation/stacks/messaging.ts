import type {BroadcastFields} from '../../../domain/api/broadcasts';
import type {Post} from '../../../domain/api/posts';
import {BroadcastEditorScreen} from '../../screens/Broadcasts/BroadcastEditorScreen';
import {BroadcastListScreen} from '../../screens/Broadcasts/BroadcastListScreen';
import {EventFeedScreen} from '../../screens/Feed/EventFeedScreen';
import {PostEditorScreen} from '../../screens/Feed/PostEditorScreen';
import {InboxScreen} from '../../screens/Notifications/InboxScreen';
import {NotificationSettingsScreen} from '../../screens/Notifications/NotificationSettingsScreen';
import {defineScreen} from '../types';

declare module '../types' {
  interface ScreenParams {
    BroadcastEditor: {eventId: string; broadcastId?: string; initialFields?: BroadcastFields};
    BroadcastList: {eventId: string};
    EventFeed: {eventId: string};
    Inbox: undefined;
    NotificationSettings: undefined;
    PostEditor: {eventId: string; post?: Post};
  }
}

export const messagingScreens = [
  defineScreen('BroadcastEditor', BroadcastEditorScreen),
  defineScreen('BroadcastList', BroadcastListScreen, {linkPath: 'events/:eventId/manage/broadcasts'}),
  defineScreen('EventFeed', EventFeedScreen, {linkPath: 'events/:eventId/feed'}),
  defineScreen('Inbox', InboxScreen, {linkPath: 'notifications'}),
  defineScreen('NotificationSettings', NotificationSettingsScreen, {linkPath: 'notification-settings'}),
  defineScreen('PostEditor', PostEditorScreen),
];
