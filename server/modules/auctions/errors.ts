import type {AuctionItem} from '../../../domain/api/auctions';
import {formatShortMoney} from '../../../domain/money';
import {ConflictError} from '../../http/errors';

export class BidTooLowError extends ConflictError {
  constructor({minimumBidCents, currency}: AuctionItem) {
    super('bid_too_low', `The minimum bid is ${formatShortMoney(minimumBidCents, currency)}.`);
  }
}

export class ItemPaidError extends ConflictError {
  constructor() {
    super('item_paid', 'This item has been paid for. Refund the payment first.');
  }
}

export class BidNotWinningError extends ConflictError {
  constructor() {
    super('bid_not_winning', 'This isn’t an unpaid winning bid.');
  }
}
