import {HomeTabs} from '../HomeTabs';
import {defineScreen} from '../types';
import {fundraisingScreens} from './fundraising';
import {managementScreens} from './management';
import {documentScreens} from './documents';
import {profileScreens} from './profile';
import {registrationScreens} from './registration';
import {ticketScreens} from './tickets';

export const signedInScreens = [
  // The first screen is the initial one.
  defineScreen('Home', HomeTabs, {linkPath: 'home/:screen(MyTickets|Discover|Feed|Manage|Profile)'}),
  ...managementScreens,
  ...documentScreens,
  ...fundraisingScreens,
  ...profileScreens,
  ...registrationScreens,
  ...ticketScreens,
];
