import {auctionRoutes} from '../../../domain/api/auctions';
import {handleRoute} from '../../http/handler';
import {getVisibleEvent} from '../events/service';
import {getViewer} from '../fundraising/viewer';
import {createBid, revokeBid} from './bidding';
import {getBid, listBids, listSmsSubscriberIds, updateSmsSubscription} from './bidQueries';
import {closeItemNow} from './closing';
import {getItem, listItems} from './itemQueries';
import {createItem, editItem, withdrawItem} from './items';
import {createBidPaymentIntent, recordBidPayment, recordOfflineSale} from './payment';

export const routes = [
  handleRoute(auctionRoutes.listAuctionItems, async ({context, user, params}) => ({
    items: await listItems(context.db, params.id, await getViewer(context, params.id, user.id)),
  })),

  handleRoute(auctionRoutes.createAuctionItem, async ({context, params, body, idempotencyKey}) =>
    getItem(context.db, await createItem(context, params.id, body, idempotencyKey)),
  ),

  handleRoute(auctionRoutes.updateAuctionItem, async ({context, user, params, body}) => {
    await editItem(context, params.id, body);
    return getItem(context.db, params.id, {id: user.id, isOrganizer: true});
  }),

  handleRoute(auctionRoutes.withdrawAuctionItem, ({context, params}) => withdrawItem(context, params.id)),

  handleRoute(auctionRoutes.closeAuctionItem, async ({context, user, params}) => {
    await closeItemNow(context, params.id);
    return getItem(context.db, params.id, {id: user.id, isOrganizer: true});
  }),

  handleRoute(auctionRoutes.recordOfflineSale, async ({context, user, params, body, idempotencyKey}) => {
    await recordOfflineSale(context, params.id, body, idempotencyKey);
    return getItem(context.db, params.id, {id: user.id, isOrganizer: true});
  }),

  handleRoute(auctionRoutes.listBids, async ({context, params}) => ({
    items: await listBids(context.db, params.id),
  })),

  handleRoute(auctionRoutes.createBid, ({context, user, body, idempotencyKey}) =>
    createBid(context, user.id, body, idempotencyKey),
  ),

  handleRoute(auctionRoutes.voidBid, async ({context, user, params}) => {
    await revokeBid(context, params.id, 'void', user.id);
    return getBid(context.db, params.id);
  }),

  handleRoute(auctionRoutes.forfeitBid, async ({context, user, params}) => {
    await revokeBid(context, params.id, 'forfeited', user.id);
    return getBid(context.db, params.id);
  }),

  handleRoute(auctionRoutes.createBidPaymentIntent, ({context, params}) =>
    createBidPaymentIntent(context, params.id),
  ),

  handleRoute(auctionRoutes.recordBidPayment, async ({context, params, body, idempotencyKey}) => {
    await recordBidPayment(context, params.id, body.method, idempotencyKey);
    return getBid(context.db, params.id);
  }),

  handleRoute(auctionRoutes.getBidAlerts, async ({context, user, params}) => ({
    includeSms: (await listSmsSubscriberIds(context.db, params.id, [user.id])).length > 0,
  })),

  handleRoute(auctionRoutes.saveBidAlerts, async ({context, user, params, body}) => {
    const event = await getVisibleEvent(context, params.id, user.id);
    await updateSmsSubscription(context.db, event.id, user.id, body.includeSms);
    return body;
  }),
];
