import {createEventResourceQuery} from '../../http/authorization';
import {handleJob} from '../../jobs/job';
import type {ServerModule} from '../../module';
import {sponsorPaymentHandler} from './purchases';
import {selectCancelledSponsorIds, selectSponsorScope} from './queries';
import {refundCancelledSponsor, refundCancelledSponsorJob} from './refunds';
import {claimRep} from './reps';
import {routes} from './routes';

export const sponsorsModule: ServerModule = {
  routes,
  resources: {sponsor: selectSponsorScope, sponsorPackage: createEventResourceQuery('sponsor_packages')},
  jobs: [handleJob(refundCancelledSponsorJob, (context, {id}) => refundCancelledSponsor(context, id))],
  dueJobs: [{job: refundCancelledSponsorJob, selectDueIds: selectCancelledSponsorIds}],
  claimHandlers: {sponsor: claimRep},
  paymentHandlers: {sponsorship: sponsorPaymentHandler},
};
