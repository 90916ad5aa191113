import type {Bid, BidDetail, BidInput} from '../../../domain/api/auctions';
import {MAX_LISTED_BIDS} from '../../../domain/fundraising';
import {
  empty,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  queryValues,
  sql,
  type Database,
  type Sql,
} from '../../db/query';
import type {IdempotencyKey} from '../../http/idempotency';
import {MINIMUM_BID_CENTS} from './itemQueries';

type NewBid = BidInput & Pick<Bid, 'id' | 'userId'> & {createdAt: Date};

const BID_COLUMNS = sql`bids.id, item_id, user_id, amount_cents, status, bids.created_at`;
const SELECT_BID_DETAILS = sql`SELECT ${BID_COLUMNS}, coalesce(
    (SELECT payer_name FROM payments WHERE purchase_id = bids.id AND is_fulfilled), name) AS bidder_name,
    email AS bidder_email
  FROM bids LEFT JOIN users ON users.id = user_id`;

/** Common table expressions that make `bid` its item's high bid if `condition` holds; `new_bid` yields the bid. */
function buildHighBidInsert({id, itemId, userId, amountCents, createdAt}: NewBid, condition: Sql): Sql {
  return sql`
    item AS (
      UPDATE auction_items SET high_bid_id = ${id}, high_bid_cents = ${amountCents}, bid_count = bid_count + 1
      WHERE id = ${itemId} AND ${condition} RETURNING id, high_bid_id, high_bid_cents),
    new_bid AS (
      INSERT INTO bids (id, item_id, user_id, amount_cents, created_at)
      SELECT high_bid_id, id, ${userId}, high_bid_cents, ${createdAt} FROM item RETURNING ${BID_COLUMNS})`;
}

/** Decides and stores a bid in one statement, so the item's row is locked for no round trip. Undefined is a refusal. */
export function insertBidIfAcceptable(
  db: Database,
  bid: NewBid,
  key: IdempotencyKey | null,
): Promise<Bid | undefined> {
  const isAcceptable = sql`status = 'open' AND closes_at > ${bid.createdAt} AND ${bid.amountCents} >= ${MINIMUM_BID_CENTS}
    AND (SELECT events.status FROM events WHERE events.id = event_id) = 'published'`;
  const keyInsert =
    key &&
    sql`, stored_key AS (
      INSERT INTO idempotency_keys (user_id, route, key, request_hash, entity_id, created_at)
      SELECT user_id, ${key.route}, ${key.key}, ${key.requestHash}, id, created_at FROM new_bid)`;
  return queryOptionalRow(
    db,
    sql`WITH ${buildHighBidInsert(bid, isAcceptable)} ${keyInsert ?? empty} SELECT * FROM new_bid`,
  );
}

/** Stores a bid that an organizer took outside the app. The caller holds the item's lock. */
export async function insertOfflineBid(db: Database, bid: NewBid): Promise<void> {
  await executeStatement(db, sql`WITH ${buildHighBidInsert(bid, sql`true`)} SELECT FROM new_bid`);
}

export function getBid(db: Database, bidId: string): Promise<BidDetail> {
  return queryRow(db, sql`${SELECT_BID_DETAILS} WHERE bids.id = ${bidId}`);
}

export function listBids(db: Database, itemId: string): Promise<BidDetail[]> {
  return queryRows(
    db,
    sql`${SELECT_BID_DETAILS} WHERE item_id = ${itemId} ORDER BY amount_cents DESC LIMIT ${MAX_LISTED_BIDS}`,
  );
}

/** Voiding revokes that one bid; forfeiting revokes every bid of its bidder on the item. */
export async function updateRevokedBids(
  db: Database,
  bid: Bid,
  status: 'void' | 'forfeited',
  revokedBy: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE bids SET status = ${status}, revoked_by = ${revokedBy}, is_outbid_notice_pending = false
        WHERE item_id = ${bid.itemId} AND status = 'active'
          AND (id = ${bid.id} OR (${status === 'forfeited'} AND user_id = ${bid.userId}))`,
  );
}

/** Recomputes the item's high bid from the active bids whose bidders still have an account. */
export async function refreshHighBid(db: Database, itemId: string): Promise<void> {
  await executeStatement(
    db,
    sql`WITH eligible AS (
          SELECT id, amount_cents FROM bids WHERE item_id = ${itemId} AND status = 'active' AND user_id IS NOT NULL),
        highest AS (
          UPDATE bids SET is_outbid_notice_pending = true
          WHERE id = (SELECT id FROM eligible ORDER BY amount_cents DESC LIMIT 1) RETURNING id, amount_cents)
        UPDATE auction_items SET high_bid_id = (SELECT id FROM highest),
          high_bid_cents = coalesce((SELECT amount_cents FROM highest), 0), bid_count = (SELECT count(*) FROM eligible)
        WHERE id = ${itemId}`,
  );
}

/** The high bid of an open item keeps its flag; that of any other item can no longer be outbid. */
const IS_NOTICE_DUE = sql`is_outbid_notice_pending AND (bids.id IS DISTINCT FROM high_bid_id OR items.status <> 'open')`;

export function selectOutbidItemIds(): Sql {
  return sql`SELECT DISTINCT item_id AS id FROM bids JOIN auction_items AS items ON items.id = item_id WHERE ${IS_NOTICE_DUE}`;
}

/** Clears the item's due notices, and returns their bidders' IDs. */
export function claimOutbidNotices(db: Database, itemId: string): Promise<(string | null)[]> {
  return queryValues(
    db,
    sql`UPDATE bids SET is_outbid_notice_pending = false FROM auction_items AS items
        WHERE items.id = ${itemId} AND item_id = items.id AND ${IS_NOTICE_DUE} RETURNING user_id`,
  );
}

export function listActiveBidderIds(db: Database, itemId: string): Promise<(string | null)[]> {
  return queryValues(
    db,
    sql`SELECT DISTINCT user_id FROM bids WHERE item_id = ${itemId} AND status = 'active'`,
  );
}

export function listSmsSubscriberIds(
  db: Database,
  eventId: string,
  userIds: readonly (string | null)[],
): Promise<string[]> {
  return queryValues(
    db,
    sql`SELECT user_id FROM bid_sms_subscriptions WHERE event_id = ${eventId} AND user_id = ANY(${userIds})`,
  );
}

export async function updateSmsSubscription(
  db: Database,
  eventId: string,
  userId: string,
  isSubscribed: boolean,
): Promise<void> {
  await executeStatement(
    db,
    isSubscribed
      ? sql`INSERT INTO bid_sms_subscriptions (user_id, event_id) VALUES (${userId}, ${eventId}) ON CONFLICT DO NOTHING`
      : sql`DELETE FROM bid_sms_subscriptions WHERE user_id = ${userId} AND event_id = ${eventId}`,
  );
}

export function selectBidScope(bidId: string): Sql {
  return sql`
    SELECT org_id, event_id, user_id AS owner_id
    FROM bids JOIN auction_items AS items ON items.id = item_id JOIN events ON events.id = event_id
    WHERE bids.id = ${bidId}`;
}
