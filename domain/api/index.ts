import {accountDeletionRoutes} from './accountDeletion';
import {accountRoutes} from './accounts';
import {auctionRoutes} from './auctions';
import {broadcastRoutes} from './broadcasts';
import {cfpRoutes} from './callForPapers';
import {certificateRoutes} from './certificates';
import {checkInRoutes} from './checkIns';
import {customFieldRoutes} from './customFields';
import {decisionRoutes} from './decisions';
import {donationRoutes} from './donations';
import {eventRoutes} from './events';
import {fileRoutes} from './files';
import {fundraisingRoutes} from './fundraising';
import {leadRoutes} from './leads';
import {managementRoutes} from './management';
import {notificationRoutes} from './notifications';
import {oauthRoutes} from './oauth';
import {orderRoutes} from './orders';
import {organizationRoutes} from './organizations';
import {paymentRoutes} from './payments';
import {payoutRoutes} from './payouts';
import {planRoutes} from './plans';
import {postRoutes} from './posts';
import {programRoutes} from './program';
import {programImportRoutes} from './programImport';
import {promoCodeRoutes} from './promoCodes';
import {raffleRoutes} from './raffles';
import {receiptRoutes} from './receipts';
import {registrationRoutes} from './registrations';
import {reportRoutes} from './reports';
import {reviewRoutes} from './reviews';
import type {RouteDefinition} from './route';
import {scheduleRoutes} from './schedule';
import {speakerPortalRoutes} from './speakerPortal';
import {sponsorRoutes} from './sponsors';
import {surveyRoutes} from './surveys';
import {systemRoutes} from './system';
import {teamRoutes} from './team';
import {ticketRoutes} from './tickets';
import {tierRoutes} from './tiers';
import {transferRoutes} from './transfers';
import {walletRoutes} from './wallet';

/** Every route declaration, by area and operation name. The server refuses to start unless it handles exactly these. */
export const routesByArea: Record<string, Record<string, RouteDefinition>> = {
  accountDeletion: accountDeletionRoutes,
  accounts: accountRoutes,
  auctions: auctionRoutes,
  callForPapers: cfpRoutes,
  certificates: certificateRoutes,
  checkIns: checkInRoutes,
  broadcasts: broadcastRoutes,
  customFields: customFieldRoutes,
  donations: donationRoutes,
  decisions: decisionRoutes,
  events: eventRoutes,
  files: fileRoutes,
  fundraising: fundraisingRoutes,
  leads: leadRoutes,
  management: managementRoutes,
  notifications: notificationRoutes,
  oauth: oauthRoutes,
  orders: orderRoutes,
  organizations: organizationRoutes,
  payments: paymentRoutes,
  payouts: payoutRoutes,
  plans: planRoutes,
  program: programRoutes,
  posts: postRoutes,
  programImport: programImportRoutes,
  promoCodes: promoCodeRoutes,
  raffles: raffleRoutes,
  receipts: receiptRoutes,
  registrations: registrationRoutes,
  reviews: reviewRoutes,
  speakerPortal: speakerPortalRoutes,
  schedule: scheduleRoutes,
  reports: reportRoutes,
  sponsors: sponsorRoutes,
  surveys: surveyRoutes,
  system: systemRoutes,
  team: teamRoutes,
  tickets: ticketRoutes,
  tiers: tierRoutes,
  transfers: transferRoutes,
  wallet: walletRoutes,
};
