import type {ServerModule} from '../module';
import {accountDeletionModule} from './accountDeletion';
import {accountsModule} from './accounts';
import {auctionsModule} from './auctions';
import {broadcastsModule} from './broadcasts';
import {callForPapersModule} from './callForPapers';
import {certificatesModule} from './certificates';
import {checkInsModule} from './checkIns';
import {donationsModule} from './donations';
import {eventCancellationModule} from './eventCancellation';
import {eventsModule} from './events';
import {filesModule} from './files';
import {fundraisingModule} from './fundraising';
import {leadsModule} from './leads';
import {leadSharingModule} from './leadSharing';
import {managementModule} from './management';
import {notificationsModule} from './notifications';
import {ordersModule} from './orders';
import {organizationsModule} from './organizations';
import {outboxModule} from './outbox';
import {paymentsModule} from './payments';
import {payoutsModule} from './payouts';
import {plansModule} from './plans';
import {postsModule} from './posts';
import {programModule} from './program';
import {programImportModule} from './programImport';
import {rafflesModule} from './raffles';
import {receiptsModule} from './receipts';
import {registrationsModule} from './registrations';
import {reportsModule} from './reports';
import {scheduleModule} from './schedule';
import {speakerPortalModule} from './speakerPortal';
import {sponsorsModule} from './sponsors';
import {surveysModule} from './surveys';
import {systemModule} from './system';
import {ticketsModule} from './tickets';
import {transfersModule} from './transfers';
import {walletModule} from './wallet';

/** In dependency order: a module imports only those before it. */
export const serverModules: readonly ServerModule[] = [
  systemModule,
  filesModule,
  outboxModule,
  accountsModule,
  notificationsModule,
  organizationsModule,
  paymentsModule,
  plansModule,
  eventsModule,
  ticketsModule,
  leadSharingModule,
  ordersModule,
  transfersModule,
  walletModule,
  receiptsModule,
  fundraisingModule,
  donationsModule,
  auctionsModule,
  rafflesModule,
  sponsorsModule,
  leadsModule,
  checkInsModule,
  programModule,
  surveysModule,
  certificatesModule,
  reportsModule,
  programImportModule,
  scheduleModule,
  speakerPortalModule,
  callForPapersModule,
  registrationsModule,
  managementModule,
  eventCancellationModule,
  payoutsModule,
  broadcastsModule,
  postsModule,
  accountDeletionModule,
];
