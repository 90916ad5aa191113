import {createEventResourceQuery} from '../../http/authorization';
import {handleJob} from '../../jobs/job';
import type {ServerModule} from '../../module';
import {replaceOrphanedHighBid, replaceOrphanedHighBidJob} from './bidding';
import {selectBidScope, selectOutbidItemIds} from './bidQueries';
import {closeDueItem, closeItemJob} from './closing';
import {selectDueItemIds, selectOrphanedHighBidItemIds} from './itemQueries';
import {sendOutbidNotices, sendOutbidNoticesJob} from './notices';
import {auctionPaymentHandler} from './payment';
import {routes} from './routes';

export const auctionsModule: ServerModule = {
  routes,
  resources: {auctionItem: createEventResourceQuery('auction_items'), bid: selectBidScope},
  jobs: [
    handleJob(sendOutbidNoticesJob, (context, {id}) => sendOutbidNotices(context, id)),
    handleJob(replaceOrphanedHighBidJob, (context, {id}) => replaceOrphanedHighBid(context, id)),
    handleJob(closeItemJob, (context, {id}) => closeDueItem(context, id)),
  ],
  dueJobs: [
    {job: sendOutbidNoticesJob, selectDueIds: selectOutbidItemIds},
    {job: replaceOrphanedHighBidJob, selectDueIds: selectOrphanedHighBidItemIds},
    {job: closeItemJob, selectDueIds: selectDueItemIds},
  ],
  paymentHandlers: {auction: auctionPaymentHandler},
};
