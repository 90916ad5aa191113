import type {AuctionItem, AuctionItemInput} from '../../../domain/api/auctions';
import {
  buildAssignments,
  buildInsertValues,
  executeStatement,
  queryOptionalRow,
  queryRows,
  queryValue,
  sql,
  type Database,
  type Sql,
} from '../../db/query';
import {requireFound} from '../../http/errors';
import {SYSTEM_VIEWER, type Viewer} from '../fundraising/viewer';

export const MINIMUM_BID_CENTS = sql`CASE WHEN high_bid_id IS NULL THEN start_cents ELSE high_bid_cents + increment_cents END`;

function selectItems(viewer: Viewer, condition: Sql): Sql {
  return sql`
    SELECT items.id, items.event_id, items.position, items.title, items.description,
      build_file_url(photo_file_id) AS photo_url, events.currency, value_cents, start_cents, increment_cents, closes_at,
      items.status, bid_count, ${MINIMUM_BID_CENTS} AS minimum_bid_cents, high_bid_id, high_bid_cents,
      visible_bid.user_id AS high_bidder_id, coalesce(payer_name, users.name) AS high_bidder_name,
      payments.id AS payment_id,
      (SELECT max(amount_cents) FILTER (WHERE status = 'active') FROM bids
       WHERE user_id = ${viewer.id} AND item_id = items.id) AS viewer_bid_cents
    FROM auction_items AS items JOIN events ON events.id = items.event_id
      LEFT JOIN bids AS visible_bid
        ON visible_bid.id = high_bid_id AND (${viewer.isOrganizer} OR visible_bid.user_id = ${viewer.id})
      LEFT JOIN users ON users.id = visible_bid.user_id
      LEFT JOIN payments ON purchase_id = visible_bid.id AND is_fulfilled
    WHERE ${condition}`;
}

export function listItems(db: Database, eventId: string, viewer: Viewer): Promise<AuctionItem[]> {
  return queryRows(
    db,
    sql`${selectItems(viewer, sql`items.event_id = ${eventId}`)} ORDER BY items.status <> 'open', closes_at, items.position`,
  );
}

export async function getItem(db: Database, itemId: string, viewer = SYSTEM_VIEWER): Promise<AuctionItem> {
  return requireFound(
    await queryOptionalRow<AuctionItem>(db, selectItems(viewer, sql`items.id = ${itemId}`)),
    'We couldn’t find that auction item.',
  );
}

/** Waits for bids in progress, which update this row, and then reads the item. */
export async function lockItem(db: Database, itemId: string): Promise<AuctionItem> {
  await executeStatement(db, sql`SELECT FROM auction_items WHERE id = ${itemId} FOR NO KEY UPDATE`);
  return getItem(db, itemId);
}

export function countItems(db: Database, eventId: string): Promise<number> {
  return queryValue(db, sql`SELECT count(*) FROM auction_items WHERE event_id = ${eventId}`);
}

export async function insertItem(
  db: Database,
  item: AuctionItemInput & Pick<AuctionItem, 'id' | 'eventId'>,
): Promise<void> {
  await executeStatement(db, sql`INSERT INTO auction_items ${buildInsertValues(item)}`);
}

export async function updateItem(
  db: Database,
  itemId: string,
  changes: Partial<AuctionItemInput & Pick<AuctionItem, 'status'>>,
): Promise<void> {
  await executeStatement(db, sql`UPDATE auction_items SET ${buildAssignments(changes)} WHERE id = ${itemId}`);
}

/** Returns false when the item has a bid of any status. */
export async function deleteUnusedItem(db: Database, itemId: string): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`DELETE FROM auction_items WHERE id = ${itemId} AND NOT EXISTS (SELECT FROM bids WHERE item_id = ${itemId})`,
  );
  return rowCount > 0;
}

/** Items past their closing time, and the open or unpaid items of cancelled events. */
export function selectDueItemIds(now: Date): Sql {
  return sql`
    SELECT items.id FROM auction_items AS items JOIN events ON events.id = items.event_id
    WHERE items.status IN ('open', 'awaiting_payment')
      AND (events.status = 'cancelled' OR (items.status = 'open' AND closes_at <= ${now}))`;
}

/** Open items whose high bidder's account was deleted. */
export function selectOrphanedHighBidItemIds(): Sql {
  return sql`SELECT items.id FROM auction_items AS items JOIN bids ON bids.id = high_bid_id
    WHERE items.status = 'open' AND user_id IS NULL`;
}
