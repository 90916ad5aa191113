import type {AuctionItem} from '../../../domain/api/auctions';
import type {EventSummary} from '../../../domain/api/events';
import type {Raffle} from '../../../domain/api/raffles';
import type {Currency} from '../../../domain/currencies';
import {AuctionItemScreen} from '../../screens/Fundraising/AuctionItemScreen';
import {FundraisingScreen, type FundraisingTabName} from '../../screens/Fundraising/FundraisingScreen';
import {AuctionItemEditorScreen} from '../../screens/FundraisingAdmin/AuctionItemEditorScreen';
import {FundraisingSettingsScreen} from '../../screens/FundraisingAdmin/FundraisingSettingsScreen';
import {ManageAuctionItemScreen} from '../../screens/FundraisingAdmin/ManageAuctionItemScreen';
import {ManageFundraisingScreen} from '../../screens/FundraisingAdmin/ManageFundraisingScreen';
import {OfflinePaymentScreen} from '../../screens/FundraisingAdmin/OfflinePaymentScreen';
import {RaffleDrawScreen} from '../../screens/FundraisingAdmin/RaffleDrawScreen';
import {RaffleEditorScreen} from '../../screens/FundraisingAdmin/RaffleEditorScreen';
import {ReceiptScreen} from '../../screens/Orders/ReceiptScreen';
import {defineScreen} from '../types';

declare module '../types' {
  interface ScreenParams {
    Receipt: {paymentId: string};
    Fundraising: {eventId: string; tab?: FundraisingTabName};
    AuctionItem: {eventId: string; itemId: string};
    ManageFundraising: {eventId: string};
    FundraisingSettings: {eventId: string};
    OfflinePayment: {eventId: string; currency: Currency; item?: AuctionItem};
    ManageAuctionItem: {eventId: string; itemId: string};
    /** A new item starts with the closing time and increment of `previousItem`. */
    AuctionItemEditor: {event: EventSummary; item?: AuctionItem; previousItem?: AuctionItem};
    RaffleEditor: {event: EventSummary; raffle?: Raffle};
    RaffleDraw: {eventId: string};
  }
}

export const fundraisingScreens = [
  defineScreen('Receipt', ReceiptScreen, {linkPath: 'receipts/:paymentId'}),
  defineScreen('Fundraising', FundraisingScreen, {linkPath: 'events/:eventId/give/:tab?'}),
  defineScreen('AuctionItem', AuctionItemScreen, {linkPath: 'events/:eventId/auction/:itemId'}),
  defineScreen('ManageFundraising', ManageFundraisingScreen, {
    linkPath: 'events/:eventId/manage/fundraising',
  }),
  defineScreen('FundraisingSettings', FundraisingSettingsScreen),
  defineScreen('OfflinePayment', OfflinePaymentScreen),
  defineScreen('ManageAuctionItem', ManageAuctionItemScreen),
  defineScreen('AuctionItemEditor', AuctionItemEditorScreen),
  defineScreen('RaffleEditor', RaffleEditorScreen),
  defineScreen('RaffleDraw', RaffleDrawScreen),
];
