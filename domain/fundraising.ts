import type {AuctionItem} from './api/auctions';
import {sumBy} from './collections';
import {CURRENCIES, type Currency} from './currencies';
import {formatShortMoney} from './money';

export const MAX_AUCTION_ITEMS_PER_EVENT = 500;
export const MAX_LISTED_BIDS = 200;
export const MAX_RAFFLE_TICKETS_PER_ENTRY = 100;

/** 25, 50, 100 and 250 US dollars, scaled by a power of ten to amounts of similar worth in `currency`. */
export function getDefaultSuggestedAmounts(currency: Currency): number[] {
  const ratio = CURRENCIES[currency].minimumChargeCents / CURRENCIES.USD.minimumChargeCents;
  return [2500, 5000, 10_000, 25_000].map(amountCents => amountCents * 10 ** Math.round(Math.log10(ratio)));
}

/** True while the item takes bids. Its status stays `open` for a moment after `closesAt`, until a job closes it. */
export function isBiddingOpen(
  item: Pick<AuctionItem, 'status' | 'closesAt'>,
  currentTimeMs: number,
): boolean {
  return item.status === 'open' && Date.parse(item.closesAt) > currentTimeMs;
}

export function formatMinimumBidMessage({minimumBidCents, currency}: AuctionItem): string {
  return `The minimum bid is ${formatShortMoney(minimumBidCents, currency)}.`;
}

export type BidderStatus = 'winning' | 'outbid' | 'payment_due' | 'paid' | 'lost';

/** The viewer's position in an item's auction; null without a bid in force, or when the sale was undone. */
export function getBidderStatus({
  status,
  viewerBidCents,
  highBidCents,
}: Pick<AuctionItem, 'status' | 'viewerBidCents' | 'highBidCents'>): BidderStatus | null {
  if (viewerBidCents === null || status === 'cancelled' || status === 'refunded') {
    return null;
  }
  const isHighBidder = viewerBidCents === highBidCents;
  if (status === 'open') {
    return isHighBidder ? 'winning' : 'outbid';
  }
  if (!isHighBidder) {
    return 'lost';
  }
  return status === 'paid' ? 'paid' : 'payment_due';
}

export interface TicketNumberRange {
  firstNumber: number;
  count: number;
}

export function countRaffleTickets(entries: readonly TicketNumberRange[]): number {
  return sumBy(entries, entry => entry.count);
}

/** Picks one ticket among `entries`. `generateIndex(n)` returns a uniform integer from 0 to n - 1. */
export function pickWinningTicket<Entry extends TicketNumberRange>(
  entries: readonly Entry[],
  generateIndex: (ticketCount: number) => number,
): {entry: Entry; number: number} {
  const ticketCount = countRaffleTickets(entries);
  const ticketIndex = generateIndex(ticketCount);
  let offset = ticketIndex;
  for (const entry of entries) {
    if (offset < entry.count) {
      return {entry, number: entry.firstNumber + offset};
    }
    offset -= entry.count;
  }
  throw new RangeError(`ticket index out of range: ticketIndex=${ticketIndex} ticketCount=${ticketCount}`);
}

/** Formats 7 as "007". */
export function formatRaffleNumber(number: number): string {
  return String(number).padStart(3, '0');
}

export function formatRaffleNumberRange({firstNumber, count}: TicketNumberRange): string {
  return (count === 1 ? [firstNumber] : [firstNumber, firstNumber + count - 1])
    .map(formatRaffleNumber)
    .join('–');
}
