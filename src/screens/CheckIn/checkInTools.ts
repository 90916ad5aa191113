import ListChecks from 'lucide-react-native/icons/list-checks';
import ScanLine from 'lucide-react-native/icons/scan-line';
import {CHECK_IN_ROLES, ORGANIZER_ROLES} from '../../../domain/roles';
import type {EventTool} from '../Manage/types';

export const checkInTool: EventTool = {
  title: 'Start check-in',
  icon: ScanLine,
  roles: CHECK_IN_ROLES,
  isPrimary: true,
  openScreen: (navigation, event) => navigation.navigate('CheckIn', {eventId: event.id}),
};

export const scanLogTool: EventTool = {
  title: 'Scan log',
  icon: ListChecks,
  roles: ORGANIZER_ROLES,
  openScreen: (navigation, {id, timezone}) => navigation.navigate('ScanLog', {eventId: id, timezone}),
};
