import {createEventResourceQuery} from '../../http/authorization';
import type {ServerModule} from '../../module';
import {sponsorPaymentHandler} from './purchases';
import {selectSponsorScope} from './queries';
import {claimRep} from './reps';
import {routes} from './routes';

export const sponsorsModule: ServerModule = {
  routes,
  resources: {sponsor: selectSponsorScope, sponsorPackage: createEventResourceQuery('sponsor_packages')},
  claimHandlers: {sponsor: claimRep},
  paymentHandlers: {sponsorship: sponsorPaymentHandler},
};
