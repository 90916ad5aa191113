import {accountRoutes} from './accounts';
import {auctionRoutes} from './auctions';
import {checkInRoutes} from './checkIns';
import {customFieldRoutes} from './customFields';
import {donationRoutes} from './donations';
import {eventRoutes} from './events';
import {fileRoutes} from './files';
import {fundraisingRoutes} from './fundraising';
import {managementRoutes} from './management';
import {notificationRoutes} from './notifications';
import {oauthRoutes} from './oauth';
import {orderRoutes} from './orders';
import {organizationRoutes} from './organizations';
import {paymentRoutes} from './payments';
import {programRoutes} from './program';
import {promoCodeRoutes} from './promoCodes';
import {raffleRoutes} from './raffles';
import {receiptRoutes} from './receipts';
import {registrationRoutes} from './registrations';
import type {RouteDefinition} from './route';
import {systemRoutes} from './system';
import {ticketRoutes} from './tickets';
import {tierRoutes} from './tiers';

/** Every route declaration, by area and operation name. The server refuses to start unless it handles exactly these. */
export const routesByArea: Record<string, Record<string, RouteDefinition>> = {
  accounts: accountRoutes,
  auctions: auctionRoutes,
  checkIns: checkInRoutes,
  customFields: customFieldRoutes,
  donations: donationRoutes,
  events: eventRoutes,
  files: fileRoutes,
  fundraising: fundraisingRoutes,
  management: managementRoutes,
  notifications: notificationRoutes,
  oauth: oauthRoutes,
  orders: orderRoutes,
  organizations: organizationRoutes,
  payments: paymentRoutes,
  program: programRoutes,
  promoCodes: promoCodeRoutes,
  raffles: raffleRoutes,
  receipts: receiptRoutes,
  registrations: registrationRoutes,
  system: systemRoutes,
  tickets: ticketRoutes,
  tiers: tierRoutes,
};
