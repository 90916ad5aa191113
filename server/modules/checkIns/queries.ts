import type {
  CheckIn,
  CheckInLogEntry,
  CheckInLogQuery,
  CheckInOutcome,
  CheckInUndo,
  StaffTicket,
  TicketChanges,
} from '../../../domain/api/checkIns';
import type {Role} from '../../../domain/roles';
import {
  empty,
  executeStatement,
  queryRow,
  queryRows,
  queryValues,
  sql,
  type Database,
  type Sql,
} from '../../db/query';
import {EVENT_SUMMARY_JSON} from '../events/queries';

/** The parts of a `pg_snapshot`: transactions from `xmax` on, and those in `activeXids`, had not committed. */
export interface TransactionSnapshot {
  xmin: string;
  xmax: string;
  activeXids: string[];
}

export interface MergedItem {
  id: string;
  /** `invalid` when the ID already belongs to a scan of another ticket. */
  outcome: CheckInOutcome | 'invalid';
  at: string | null;
  checkedInAt: string | null;
}

const LOG_FILTER_CONDITIONS = {
  all: empty,
  duplicates: sql`AND outcome = 'duplicate'`,
  conflicts: sql`AND conflict IS NOT NULL`,
};

/** Returns no row for an item whose ticket is not one of the event's. */
export function mergeItems(
  db: Database,
  eventId: string,
  actorId: string | null,
  now: Date,
  items: readonly (CheckIn | CheckInUndo)[],
): Promise<MergedItem[]> {
  return queryRows(
    db,
    sql`SELECT item_id AS id, item_outcome AS outcome, format_timestamp(item_time) AS at,
          format_timestamp(ticket_time) AS checked_in_at
        FROM merge_check_ins(${eventId}, ${actorId}, ${now}, ${JSON.stringify(items)})`,
  );
}

export function getTicketListHeader(
  db: Database,
  eventId: string,
  userId: string,
): Promise<Omit<TicketChanges, 'items'>> {
  return queryRow(
    db,
    sql`SELECT pg_current_snapshot()::text AS cursor, ${EVENT_SUMMARY_JSON} AS event,
          json_build_object('keyId', encode(key_id, 'hex'), 'publicKey', encode(public_key, 'hex')) AS verification_key,
          (SELECT coalesce(json_object_agg(id, name), '{}') FROM ticket_tiers WHERE event_id = events.id) AS tier_names,
          (SELECT max(staff_pin_hash) FROM memberships WHERE user_id = ${userId} AND org_id = events.org_id) AS staff_pin_hash
        FROM events
          JOIN organizations ON organizations.id = events.org_id
          JOIN event_signing_keys ON event_signing_keys.event_id = events.id
        WHERE events.id = ${eventId}`,
  );
}

/** With `snapshot`, only the tickets written by a transaction that was not visible in it. */
export interface StaffTicketFilter {
  eventId: string;
  snapshot?: TransactionSnapshot;
}

function selectStaffTickets({eventId, snapshot}: StaffTicketFilter): Sql {
  const changeCondition = snapshot
    ? sql`AND change_xid >= ${snapshot.xmin} AND (change_xid >= ${snapshot.xmax} OR change_xid = ANY(${snapshot.activeXids}))`
    : empty;
  return sql`SELECT id, code, holder_name,
          (SELECT nullif(buyer_name, holder_name) FROM orders WHERE orders.id = order_id) AS buyer_name,
          tier_id, revision, status, format_timestamp(checked_in_at) AS checked_in_at
        FROM tickets WHERE event_id = ${eventId} ${changeCondition}`;
}

export function listStaffTicketPage(
  db: Database,
  filter: StaffTicketFilter,
  previousCode: string,
  rowLimit: number,
): Promise<StaffTicket[]> {
  return queryRows(
    db,
    sql`${selectStaffTickets(filter)} AND code > ${previousCode} ORDER BY code LIMIT ${rowLimit}`,
  );
}

/** Unordered, so that a delta is read from the index on `change_xid`. */
export function listStaffTickets(
  db: Database,
  filter: StaffTicketFilter,
  rowLimit?: number,
): Promise<StaffTicket[]> {
  return queryRows(db, sql`${selectStaffTickets(filter)} ${rowLimit ? sql`LIMIT ${rowLimit}` : empty}`);
}

export function listLogEntries(
  db: Database,
  eventId: string,
  {filter = 'all', cursor}: CheckInLogQuery,
  rowLimit: number,
): Promise<CheckInLogEntry[]> {
  const cursorCondition = cursor
    ? sql`AND (scanned_at, sequence_number) < (SELECT scanned_at, sequence_number FROM check_ins WHERE id = ${cursor})`
    : empty;
  return queryRows(
    db,
    sql`SELECT id, ticket_id, holder_name, scanned_at AS at, method, device_id, outcome, checked_in_at,
          (SELECT name FROM ticket_tiers WHERE ticket_tiers.id = tier_id) AS tier_name,
          (SELECT name FROM users WHERE users.id = scanned_by) AS staff_name
        FROM check_in_log WHERE event_id = ${eventId} ${LOG_FILTER_CONDITIONS[filter]} ${cursorCondition}
        ORDER BY scanned_at DESC, sequence_number DESC LIMIT ${rowLimit}`,
  );
}

export function listMemberRoles(db: Database, orgId: string, userId: string): Promise<Role[]> {
  return queryValues(db, sql`SELECT role FROM memberships WHERE org_id = ${orgId} AND user_id = ${userId}`);
}

/** A member has one PIN per organization, stored on each of their memberships in it. */
export async function updateStaffPinHash(
  db: Database,
  orgId: string,
  userId: string,
  pinHash: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE memberships SET staff_pin_hash = ${pinHash} WHERE org_id = ${orgId} AND user_id = ${userId}`,
  );
}
