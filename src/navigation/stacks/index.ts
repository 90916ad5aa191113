import {HomeTabs} from '../HomeTabs';
import {defineScreen} from '../types';
import {cfpScreens} from './callForPapers';
import {checkInScreens} from './checkIn';
import {documentScreens} from './documents';
import {eventEditorScreens} from './eventEditor';
import {fundraisingScreens} from './fundraising';
import {managementScreens} from './management';
import {messagingScreens} from './messaging';
import {profileScreens} from './profile';
import {programScreens} from './program';
import {programEditorScreens} from './programEditor';
import {registrationScreens} from './registration';
import {reportScreens} from './reports';
import {speakerPortalScreens} from './speakerPortal';
import {sponsorScreens} from './sponsors';
import {ticketScreens} from './tickets';

export const signedInScreens = [
  // The first screen is the initial one.
  defineScreen('Home', HomeTabs, {linkPath: 'home/:screen(MyTickets|Discover|Feed|Profile)'}),
  ...eventEditorScreens,
  ...managementScreens,
  ...documentScreens,
  ...fundraisingScreens,
  ...cfpScreens,
  ...programEditorScreens,
  ...speakerPortalScreens,
  ...checkInScreens,
  ...messagingScreens,
  ...profileScreens,
  ...programScreens,
  ...registrationScreens,
  ...reportScreens,
  ...sponsorScreens,
  ...ticketScreens,
];
