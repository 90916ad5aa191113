import {useIsFocused} from '@react-navigation/native';
import {auctionRoutes, type AuctionItem} from '../../domain/api/auctions';
import {donationRoutes} from '../../domain/api/donations';
import {fundraisingRoutes, type Fundraising} from '../../domain/api/fundraising';
import {raffleRoutes} from '../../domain/api/raffles';
import {useIsOffline} from '../store/hooks';
import {createNotFoundError} from './apiError';
import {baseApi, defineMutation, defineQuery, type CacheTag} from './baseApi';
import {defineCursorQuery} from './cursorLists';
import {useStoredResponse, type QueryState} from './useStoredResponse';

const AUCTION_POLLING_INTERVAL_MS = 3000;
const PROGRESS_POLLING_INTERVAL_MS = 8000;

const ITEM_NOT_FOUND_ERROR = createNotFoundError('This item is no longer in the auction.');

const tags: CacheTag[] = ['Fundraising'];
const SETUP_TAGS: CacheTag[] = ['Fundraising', 'Event'];
const PAYMENT_TAGS: CacheTag[] = ['Fundraising', 'Payment'];

export const fundraisingApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getFundraising: defineQuery(build, fundraisingRoutes.getFundraising, {tags, isStored: true}),
    saveFundraisingSettings: defineMutation(build, fundraisingRoutes.saveFundraisingSettings, SETUP_TAGS),
    listContributions: defineCursorQuery(build, fundraisingRoutes.listContributions, {tags}),
    refundContribution: defineMutation(build, fundraisingRoutes.refundContribution, PAYMENT_TAGS),
    createDonation: defineMutation(build, donationRoutes.createDonation),
    recordOfflineDonation: defineMutation(build, donationRoutes.recordOfflineDonation, PAYMENT_TAGS),
    listAuctionItems: defineQuery(build, auctionRoutes.listAuctionItems, {tags, isStored: true}),
    createAuctionItem: defineMutation(build, auctionRoutes.createAuctionItem, SETUP_TAGS),
    updateAuctionItem: defineMutation(build, auctionRoutes.updateAuctionItem, tags),
    withdrawAuctionItem: defineMutation(build, auctionRoutes.withdrawAuctionItem, SETUP_TAGS),
    closeAuctionItem: defineMutation(build, auctionRoutes.closeAuctionItem, tags),
    recordOfflineSale: defineMutation(build, auctionRoutes.recordOfflineSale, PAYMENT_TAGS),
    listBids: defineQuery(build, auctionRoutes.listBids, {tags}),
    createBid: defineMutation(build, auctionRoutes.createBid, tags),
    voidBid: defineMutation(build, auctionRoutes.voidBid, tags),
    forfeitBid: defineMutation(build, auctionRoutes.forfeitBid, tags),
    createBidPaymentIntent: defineMutation(build, auctionRoutes.createBidPaymentIntent),
    recordBidPayment: defineMutation(build, auctionRoutes.recordBidPayment, PAYMENT_TAGS),
    getBidAlerts: defineQuery(build, auctionRoutes.getBidAlerts, {tags}),
    saveBidAlerts: defineMutation(build, auctionRoutes.saveBidAlerts, tags),
    getRaffle: defineQuery(build, raffleRoutes.getRaffle, {tags, isStored: true}),
    saveRaffle: defineMutation(build, raffleRoutes.saveRaffle, SETUP_TAGS),
    drawRaffle: defineMutation(build, raffleRoutes.drawRaffle, tags),
    createRaffleEntry: defineMutation(build, raffleRoutes.createRaffleEntry),
  }),
});

/** Query options that poll only while the screen is in front and the phone is online. */
export function usePollingOptions(intervalMs = AUCTION_POLLING_INTERVAL_MS) {
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  return {pollingInterval: isFocused && !isOffline ? intervalMs : 0, skipPollingIfUnfocused: true};
}

export function useFundraising(eventId: string) {
  const request = {params: {id: eventId}};
  const query = fundraisingApi.useGetFundraisingQuery(
    request,
    usePollingOptions(PROGRESS_POLLING_INTERVAL_MS),
  );
  return useStoredResponse(fundraisingRoutes.getFundraising, request, query);
}

export function useRaffle(eventId: string) {
  const request = {params: {id: eventId}};
  const query = fundraisingApi.useGetRaffleQuery(request, usePollingOptions(PROGRESS_POLLING_INTERVAL_MS));
  return useStoredResponse(raffleRoutes.getRaffle, request, query);
}

export function useAuctionItems(eventId: string) {
  const request = {params: {id: eventId}};
  const query = fundraisingApi.useListAuctionItemsQuery(request, usePollingOptions());
  return useStoredResponse(auctionRoutes.listAuctionItems, request, query);
}

export interface AuctionItemView {
  item: AuctionItem;
  fundraising: Fundraising;
}

/** Reads one item from the stored and polled list of the event's items. */
export function useAuctionItem(eventId: string, itemId: string): QueryState<AuctionItemView> {
  const fundraisingQuery = useFundraising(eventId);
  const itemQuery = useAuctionItems(eventId);
  const fundraising = fundraisingQuery.data;
  const item = itemQuery.data?.items.find(({id}) => id === itemId);
  return {
    data: item && fundraising && {item, fundraising},
    error: itemQuery.error ?? fundraisingQuery.error ?? (item ? undefined : ITEM_NOT_FOUND_ERROR),
    isFetching: [itemQuery, fundraisingQuery].some(query => query.isFetching && !query.data),
    refetch: async () => (await Promise.all([itemQuery.refetch(), fundraisingQuery.refetch()]))[0],
  };
}
