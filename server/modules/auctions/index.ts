import {createEventResourceQuery} from '../../http/authorization';
import {handleJob} from '../../jobs/job';
import type {ServerModule} from '../../module';
import {selectBidScope, selectOutbidItemIds} from './bidQueries';
import {closeDueItem, closeItemJob} from './closing';
import {selectDueItemIds} from './itemQueries';
import {sendOutbidNotices, sendOutbidNoticesJob} from './notices';
import {auctionPaymentHandler} from './payment';
import {routes} from './routes';

export const auctionsModule: ServerModule = {
  routes,
  resources: {auctionItem: createEventResourceQuery('auction_items'), bid: selectBidScope},
  jobs: [
    handleJob(sendOutbidNoticesJob, (context, {id}) => sendOutbidNotices(context, id)),
    handleJob(closeItemJob, (context, {id}) => closeDueItem(context, id)),
  ],
  dueJobs: [
    {job: sendOutbidNoticesJob, selectDueIds: selectOutbidItemIds},
    {job: closeItemJob, selectDueIds: selectDueItemIds},
  ],
  paymentHandlers: {auction: auctionPaymentHandler},
};
