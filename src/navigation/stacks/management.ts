import {ManageEventScreen} from '../../screens/Manage/ManageEventScreen';
import {OrganizationScreen} from '../../screens/Organization/OrganizationScreen';
import {AddRegistrationScreen} from '../../screens/Registrations/AddRegistrationScreen';
import {defineScreen} from '../types';

declare module '../types' {
  interface ScreenParams {
    ManageEvent: {eventId: string};
    AddRegistration: {eventId: string};
    Organization: {orgId: string};
  }
}

export const managementScreens = [
  defineScreen('ManageEvent', ManageEventScreen, {linkPath: 'events/:eventId/manage'}),
  defineScreen('AddRegistration', AddRegistrationScreen),
  defineScreen('Organization', OrganizationScreen, {linkPath: 'orgs/:orgId'}),
];
