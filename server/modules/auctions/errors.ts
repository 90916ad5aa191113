import type {AuctionItem} from '../../../domain/api/auctions';
import {formatMinimumBidMessage} from '../../../domain/fundraising';
import {ConflictError} from '../../http/errors';

export class BidTooLowError extends ConflictError {
  constructor(item: AuctionItem) {
    super('bid_too_low', formatMinimumBidMessage(item));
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
