import {MAX_TICKETS_PER_EVENT} from './limits';

interface Inventory {
  capacity: number | null;
  sold: number;
}

interface EventSalesState extends Inventory {
  status: 'draft' | 'published' | 'cancelled';
  endsAt: string;
  acceptsCards: boolean;
}

interface TierSalesState extends Inventory {
  priceCents: number;
  salesEnd: string | null;
}

export type TierAvailability =
  'available' | 'sold_out' | 'sales_ended' | 'cards_unavailable' | 'event_closed';

export function hasEventEnded({endsAt}: {endsAt: string}, currentTimeMs: number): boolean {
  return Date.parse(endsAt) <= currentTimeMs;
}

export function isEventOpen(
  event: Pick<EventSalesState, 'status' | 'endsAt'>,
  currentTimeMs: number,
): boolean {
  return event.status === 'published' && !hasEventEnded(event, currentTimeMs);
}

export function getRemainingCapacity(event: Inventory, tier: Inventory): number {
  return Math.min(...[event, tier].map(({capacity, sold}) => (capacity ?? MAX_TICKETS_PER_EVENT) - sold));
}

/** True while no sale has lowered the result of `getRemainingCapacity`. */
export function hasInitialCapacity(event: Inventory, tier: Inventory): boolean {
  return getRemainingCapacity(event, tier) === getRemainingCapacity({...event, sold: 0}, {...tier, sold: 0});
}

export function getTierAvailability(
  event: EventSalesState,
  tier: TierSalesState,
  currentTimeMs: number,
): TierAvailability {
  if (!isEventOpen(event, currentTimeMs)) {
    return 'event_closed';
  }
  if (tier.salesEnd !== null && Date.parse(tier.salesEnd) <= currentTimeMs) {
    return 'sales_ended';
  }
  if (getRemainingCapacity(event, tier) <= 0) {
    return 'sold_out';
  }
  return tier.priceCents > 0 && !event.acceptsCards ? 'cards_unavailable' : 'available';
}
