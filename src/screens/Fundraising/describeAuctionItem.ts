import type {AuctionItem} from '../../../domain/api/auctions';
import {getBidderStatus, isBiddingOpen, type BidderStatus} from '../../../domain/fundraising';
import {formatShortMoney} from '../../../domain/money';
import {
  DAY_MS,
  formatCountdown,
  formatDay,
  formatDuration,
  formatTime,
  MINUTE_MS,
} from '../../../domain/time';
import type {ChipProps} from '../../components/Chip';

const COUNTDOWN_THRESHOLD_MS = 10 * MINUTE_MS;

export const ITEM_STATUS_CHIPS: Record<AuctionItem['status'], ChipProps> = {
  open: {label: 'Open', tone: 'info'},
  awaiting_payment: {label: 'Unpaid', tone: 'warning'},
  paid: {label: 'Paid', tone: 'success'},
  unsold: {label: 'Unsold'},
  refunded: {label: 'Refunded'},
  cancelled: {label: 'Withdrawn'},
};

const BIDDER_CHIPS: Record<BidderStatus, ChipProps> = {
  winning: {label: 'Winning', tone: 'success'},
  outbid: {label: 'Outbid', tone: 'danger'},
  payment_due: {label: 'You won', tone: 'primary'},
  paid: {label: 'Paid', tone: 'success'},
  lost: {label: 'Not won'},
};

export function getBidderChip(item: AuctionItem): ChipProps | null {
  const bidderStatus = getBidderStatus(item);
  if (bidderStatus) {
    return BIDDER_CHIPS[bidderStatus];
  }
  return item.status === 'open' ? null : {label: item.status === 'cancelled' ? 'Withdrawn' : 'Closed'};
}

export function describePrice({highBidId, highBidCents, startCents, status, currency}: AuctionItem): {
  label: string;
  amountText: string;
} {
  const isAwarded = status === 'awaiting_payment' || status === 'paid';
  return highBidId
    ? {label: isAwarded ? 'Winning bid' : 'High bid', amountText: formatShortMoney(highBidCents, currency)}
    : {label: 'Starts at', amountText: formatShortMoney(startCents, currency)};
}

export function formatClosingTime(item: AuctionItem, timezone: string, currentTimeMs: number): string {
  const remainingMs = Date.parse(item.closesAt) - currentTimeMs;
  if (!isBiddingOpen(item, currentTimeMs)) {
    return 'Bidding has closed';
  }
  if (remainingMs >= DAY_MS) {
    return `Closes ${formatDay(item.closesAt, timezone)} at ${formatTime(item.closesAt, timezone)}`;
  }
  return `Closes in ${remainingMs < COUNTDOWN_THRESHOLD_MS ? formatCountdown(remainingMs) : formatDuration(remainingMs)}`;
}
