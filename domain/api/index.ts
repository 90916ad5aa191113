import {accountRoutes} from './accounts';
import {checkInRoutes} from './checkIns';
import {customFieldRoutes} from './customFields';
import {eventRoutes} from './events';
import {fileRoutes} from './files';
import {managementRoutes} from './management';
import {notificationRoutes} from './notifications';
import {oauthRoutes} from './oauth';
import {orderRoutes} from './orders';
import {organizationRoutes} from './organizations';
import {paymentRoutes} from './payments';
import {programRoutes} from './program';
import {promoCodeRoutes} from './promoCodes';
import {registrationRoutes} from './registrations';
import type {RouteDefinition} from './route';
import {systemRoutes} from './system';
import {ticketRoutes} from './tickets';
import {tierRoutes} from './tiers';

/** Every route declaration, by area and operation name. The server refuses to start unless it handles exactly these. */
export const routesByArea: Record<string, Record<string, RouteDefinition>> = {
  accounts: accountRoutes,
  checkIns: checkInRoutes,
  customFields: customFieldRoutes,
  events: eventRoutes,
  files: fileRoutes,
  management: managementRoutes,
  notifications: notificationRoutes,
  oauth: oauthRoutes,
  orders: orderRoutes,
  organizations: organizationRoutes,
  payments: paymentRoutes,
  program: programRoutes,
  promoCodes: promoCodeRoutes,
  registrations: registrationRoutes,
  system: systemRoutes,
  tickets: ticketRoutes,
  tiers: tierRoutes,
};
