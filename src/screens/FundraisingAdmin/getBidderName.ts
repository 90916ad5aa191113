import type {BidDetail} from '../../../domain/api/auctions';

export function getBidderName({bidderName, bidderEmail}: BidDetail): string {
  return bidderName || (bidderEmail ?? 'Deleted account');
}
