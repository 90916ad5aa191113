import Megaphone from 'lucide-react-native/icons/megaphone';
import type {EventDetail} from '../../../domain/api/events';
import {ORGANIZER_ROLES} from '../../../domain/roles';
import type {AppNavigation} from '../../navigation/types';
import type {EventTool} from '../Manage/types';

export const feedShortcut = {
  label: 'Feed',
  icon: Megaphone,
  isVisible: (event: EventDetail) => event.viewerHoldsTicket || event.viewerRoles.length > 0,
  openScreen: (navigation: AppNavigation, eventId: string) => navigation.navigate('EventFeed', {eventId}),
};

export const feedTool: EventTool = {
  title: 'Feed',
  icon: Megaphone,
  roles: ORGANIZER_ROLES,
  openScreen: (navigation, event) => feedShortcut.openScreen(navigation, event.id),
};
