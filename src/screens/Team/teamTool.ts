import UserPlus from 'lucide-react-native/icons/user-plus';
import {ORGANIZER_ROLES} from '../../../domain/roles';
import type {EventTool} from '../Manage/types';

export const teamTool: EventTool = {
  title: 'Team',
  icon: UserPlus,
  roles: ORGANIZER_ROLES,
  openScreen: (navigation, {orgId}) => navigation.navigate('Team', {orgId}),
};
