import type {EventDetail} from './api/events';

/** The most seats that the event can fill, including those sold in archived tiers; null when unlimited. */
export function calculateEventCapacity({
  capacity,
  sold,
  tiers,
}: Pick<EventDetail, 'capacity' | 'sold' | 'tiers'>): number | null {
  const tierCapacity = tiers.reduce((sum, tier) => sum + (tier.capacity ?? Infinity) - tier.sold, sold);
  const eventCapacity = Math.min(capacity ?? Infinity, tierCapacity);
  return Number.isFinite(eventCapacity) ? eventCapacity : null;
}
