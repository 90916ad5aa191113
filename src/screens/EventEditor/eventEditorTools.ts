import Eye from 'lucide-react-native/icons/eye';
import Share2 from 'lucide-react-native/icons/share-2';
import Tags from 'lucide-react-native/icons/tags';
import {CHECK_IN_ROLES, ORGANIZER_ROLES, ROLES} from '../../../domain/roles';
import type {EventTool} from '../Manage/types';

export const ticketSetupTool: EventTool = {
  title: 'Tickets and promo codes',
  icon: Tags,
  roles: ORGANIZER_ROLES,
  openScreen: (navigation, {id}) => navigation.navigate('TicketSetup', {eventId: id}),
};

export const shareEventTool: EventTool = {
  title: 'Share event',
  icon: Share2,
  roles: CHECK_IN_ROLES,
  openScreen: (navigation, {id}) => navigation.navigate('ShareEvent', {eventId: id}),
};

export const eventPageTool: EventTool = {
  title: 'Event page',
  icon: Eye,
  roles: ROLES,
  openScreen: (navigation, {id}) => navigation.navigate('Event', {idOrCode: id}),
};
