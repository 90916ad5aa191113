import UserPlus from 'lucide-react-native/icons/user-plus';
import {ORGANIZER_ROLES} from '../../../domain/roles';
import type {EventTool} from '../Manage/types';

export const addRegistrationTool: EventTool = {
  title: 'Add a registration',
  icon: UserPlus,
  roles: ORGANIZER_ROLES,
  openScreen: (navigation, event) => navigation.navigate('AddRegistration', {eventId: event.id}),
};
