import Award from 'lucide-react-native/icons/award';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import {ORGANIZER_ROLES} from '../../../domain/roles';
import type {EventTool} from '../Manage/types';

export const surveyTool: EventTool = {
  title: 'Survey and certificate',
  icon: Award,
  roles: ORGANIZER_ROLES,
  openScreen: (navigation, event) => navigation.navigate('SurveyEditor', {eventId: event.id}),
};

export const reportsTool: EventTool = {
  title: 'Reports',
  icon: ChartPie,
  roles: ORGANIZER_ROLES,
  openScreen: (navigation, event) => navigation.navigate('Reports', {eventId: event.id}),
};
