import {isOrderOpen} from '../../../domain/orderTransitions';
import {sql, type Sql} from '../../db/query';
import type {OrderRow} from './types';

/** What an order counts against each limit. */
interface InventoryUsage {
  seatCount: number;
  promoUseCount: number;
  openOrderCount: number;
  freeTicketCount: number;
}

function getInventoryUsage(order: OrderRow | null): InventoryUsage {
  const seatCount = order?.seatCount ?? 0;
  const hasQuota = order?.source === 'online' && order.userId !== null;
  return {
    seatCount,
    promoUseCount: Number(seatCount > 0 && order?.promoId !== null),
    openOrderCount: Number(hasQuota && isOrderOpen(order.status)),
    freeTicketCount: hasQuota && order.totalCents === 0 ? seatCount : 0,
  };
}

/**
 * Common table expressions that move every counter from the usage of `previous` to that of `next`. Check
 * constraints enforce the limits. Each expression reads the one before it, which fixes the lock order:
 * quota, promo, event, tier. `event_update` is empty when the event no longer takes the added seats.
 */
export function buildInventoryUpdates(previous: OrderRow | null, next: OrderRow): Sql {
  const getDelta = (counter: keyof InventoryUsage) =>
    getInventoryUsage(next)[counter] - getInventoryUsage(previous)[counter];
  const seatDelta = getDelta('seatCount');
  const promoUseDelta = getDelta('promoUseCount');
  const openOrderDelta = getDelta('openOrderCount');
  const freeTicketDelta = getDelta('freeTicketCount');
  return sql`
    quota_update AS (
      INSERT INTO order_quotas (user_id, event_id, open_order_count, free_ticket_count)
      SELECT ${next.userId}, ${next.eventId}, ${openOrderDelta}, ${freeTicketDelta}
      WHERE ${openOrderDelta !== 0 || freeTicketDelta !== 0}
      ON CONFLICT (user_id, event_id) DO UPDATE
      SET open_order_count = order_quotas.open_order_count + excluded.open_order_count,
        free_ticket_count = order_quotas.free_ticket_count + excluded.free_ticket_count
      RETURNING user_id),
    promo_update AS (
      UPDATE promo_codes SET used = used + ${promoUseDelta}
      WHERE id = ${promoUseDelta === 0 ? null : next.promoId} AND (SELECT count(*) FROM quota_update) >= 0
      RETURNING id),
    event_update AS (
      UPDATE events SET sold = sold + ${seatDelta}
      WHERE id = ${seatDelta === 0 ? null : next.eventId}
        AND (${seatDelta < 0} OR (status = 'published' AND currency = ${next.currency}))
        AND (SELECT count(*) FROM quota_update) + (SELECT count(*) FROM promo_update) >= 0
      RETURNING id),
    tier_update AS (
      UPDATE ticket_tiers SET sold = sold + ${seatDelta}
      WHERE id = ${next.tierId} AND event_id = (SELECT id FROM event_update)
      RETURNING id)`;
}
