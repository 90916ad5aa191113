import type {ServerModule} from '../module';
import {accountDeletionModule} from './accountDeletion';
import {accountsModule} from './accounts';
import {auctionsModule} from './auctions';
import {callForPapersModule} from './callForPapers';
import {certificatesModule} from './certificates';
import {checkInsModule} from './checkIns';
import {donationsModule} from './donations';
import {broadcastsModule} from './broadcasts';
import {eventCancellationModule} from './eventCancellation';
import {eventsModule} from './events';
import {filesModule} from './files';
import {fundraisingModule} from './fundraising';
import {managementModule} from './management';
import {notificationsModule} from './notifications';
import {ordersModule} from './orders';
import {organizationsModule} from './organizations';
import {outboxModule} from './outbox';
import {paymentsModule} from './payments';
import {payoutsModule} from './payouts';
import {plansModule} from './plans';
import {programModule} from './program';
import {programImportModule} from './programImport';
import {reportsModule} from './reports';
import {scheduleModule} from './schedule';
import {rafflesModule} from './raffles';
import {receiptsModule} from './receipts';
import {registrationsModule} from './registrations';
import {speakerPortalModule} from './speakerPortal';
import {postsModule} from './posts';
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
  ordersModule,
  transfersModule,
  walletModule,
  receiptsModule,
  fundraisingModule,
  donationsModule,
  auctionsModule,
  rafflesModule,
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
