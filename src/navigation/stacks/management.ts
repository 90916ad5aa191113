import {ManageEventScreen} from '../../screens/Manage/ManageEventScreen';
import {ManageLinkScreen} from '../../screens/Manage/ManageLinkScreen';
import {ShareEventScreen} from '../../screens/Manage/ShareEventScreen';
import {
  EditOrganizationScreen,
  NewOrganizationScreen,
} from '../../screens/Organization/OrganizationFormScreens';
import {OrganizationScreen} from '../../screens/Organization/OrganizationScreen';
import {PayoutsScreen} from '../../screens/Organization/PayoutsScreen';
import {AddRegistrationScreen} from '../../screens/Registrations/AddRegistrationScreen';
import {NameCorrectionScreen} from '../../screens/Registrations/NameCorrectionScreen';
import {RegistrationDetailScreen} from '../../screens/Registrations/RegistrationDetailScreen';
import {RegistrationListScreen} from '../../screens/Registrations/RegistrationListScreen';
import {TeamMemberScreen} from '../../screens/Team/TeamMemberScreen';
import {TeamScreen} from '../../screens/Team/TeamScreen';
import {defineScreen} from '../types';

declare module '../types' {
  interface ScreenParams {
    ManageLink: undefined;
    ManageEvent: {eventId: string};
    ShareEvent: {eventId: string};
    RegistrationList: {eventId: string};
    RegistrationDetail: {orderId: string};
    NameCorrection: {ticketId: string; holderName: string};
    AddRegistration: {eventId: string};
    NewOrganization: undefined;
    Organization: {orgId: string};
    EditOrganization: {orgId: string};
    Payouts: {orgId: string};
    Team: {orgId: string};
    /** Without `membershipId`, invites someone. */
    TeamMember: {orgId: string; membershipId?: string};
  }
}

export const managementScreens = [
  defineScreen('ManageLink', ManageLinkScreen, {linkPath: 'home/Manage'}),
  defineScreen('ManageEvent', ManageEventScreen, {linkPath: 'events/:eventId/manage'}),
  defineScreen('ShareEvent', ShareEventScreen),
  defineScreen('RegistrationList', RegistrationListScreen, {linkPath: 'events/:eventId/registrations'}),
  defineScreen('RegistrationDetail', RegistrationDetailScreen),
  defineScreen('NameCorrection', NameCorrectionScreen),
  defineScreen('AddRegistration', AddRegistrationScreen),
  defineScreen('NewOrganization', NewOrganizationScreen),
  defineScreen('Organization', OrganizationScreen, {linkPath: 'orgs/:orgId'}),
  defineScreen('EditOrganization', EditOrganizationScreen),
  defineScreen('Payouts', PayoutsScreen, {linkPath: 'orgs/:orgId/payouts'}),
  defineScreen('Team', TeamScreen, {linkPath: 'orgs/:orgId/team'}),
  defineScreen('TeamMember', TeamMemberScreen),
];
