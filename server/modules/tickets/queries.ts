import type {Ticket, TransferredTicket} from '../../../domain/api/tickets';
import type {Role} from '../../../domain/roles';
import {
  buildAssignments,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query';
import {selectEventRoles} from '../../http/authorization';
import {EVENT_SUMMARY_JSON} from '../events/queries';

export interface TicketBatch {
  orderId: string;
  eventId: string;
  tierId: string;
  holderUserId: string | null;
}

interface NewTicket extends Pick<Ticket, 'id' | 'holderName' | 'code' | 'qrToken'> {
  position: number;
}

export async function insertTickets(
  db: Database,
  batch: TicketBatch,
  tickets: readonly NewTicket[],
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`INSERT INTO tickets (id, position, holder_name, code, qr_token, order_id, event_id, tier_id, holder_user_id, created_at)
        SELECT ticket.*, ${batch.orderId}, ${batch.eventId}, ${batch.tierId}, ${batch.holderUserId}, ${now}
        FROM json_to_recordset(${JSON.stringify(tickets)})
          AS ticket (id uuid, position integer, "holderName" text, code text, "qrToken" text)`,
  );
}

function selectTickets(condition: Sql, extraColumns = sql`tickets.code, qr_token`): Sql {
  return sql`
    SELECT tickets.id, order_id, tickets.event_id, ${EVENT_SUMMARY_JSON} AS event, ticket_tiers.name AS tier_name,
      holder_name, ${extraColumns}, revision, tickets.status, checked_in_at, checked_in_by,
      holder_user_id IS NOT DISTINCT FROM orders.user_id AS is_held_by_buyer
    FROM tickets
      JOIN orders ON orders.id = tickets.order_id
      JOIN ticket_tiers ON ticket_tiers.id = tickets.tier_id
      JOIN events ON events.id = tickets.event_id
      JOIN organizations ON organizations.id = events.org_id
    WHERE ${condition}
    ORDER BY events.starts_at, orders.created_at, orders.id, tickets.position`;
}

export function listHeldTickets(db: Database, userId: string): Promise<Ticket[]> {
  return queryRows(db, selectTickets(sql`holder_user_id = ${userId}`));
}

export function listTransferredTickets(db: Database, buyerId: string): Promise<TransferredTicket[]> {
  return queryRows(
    db,
    selectTickets(
      sql`orders.user_id = ${buyerId} AND holder_user_id IS DISTINCT FROM orders.user_id`,
      sql`(SELECT recipient_email FROM ticket_transfers WHERE ticket_id = tickets.id)`,
    ),
  );
}

export function getTicket(db: Database, ticketId: string): Promise<Ticket> {
  return queryRow(db, selectTickets(sql`tickets.id = ${ticketId}`));
}

/** Includes the tokens of tickets that others hold, which must not reach the buyer. */
export function listOrderTickets(db: Database, orderId: string): Promise<Ticket[]> {
  return queryRows(db, selectTickets(sql`order_id = ${orderId}`));
}

export interface LockedTicket extends Pick<
  Ticket,
  'id' | 'orderId' | 'eventId' | 'holderName' | 'revision' | 'status'
> {
  holderUserId: string | null;
  buyerUserId: string | null;
  /** The roles through which the acting user covers the ticket's event. */
  actorRoles: Role[];
}

export function lockTicket(
  db: Database,
  ticketId: string,
  actorId: string,
): Promise<LockedTicket | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT tickets.id, order_id, tickets.event_id, holder_name, revision, tickets.status, holder_user_id,
          orders.user_id AS buyer_user_id, ${selectEventRoles(actorId)} AS actor_roles
        FROM tickets JOIN orders ON orders.id = tickets.order_id JOIN events ON events.id = tickets.event_id
        WHERE tickets.id = ${ticketId} FOR UPDATE OF tickets`,
  );
}

type TicketChanges = Partial<
  Pick<Ticket, 'holderName' | 'code' | 'qrToken' | 'revision'> & {holderUserId: string}
>;

export async function updateTicket(db: Database, ticketId: string, changes: TicketChanges): Promise<void> {
  await executeStatement(db, sql`UPDATE tickets SET ${buildAssignments(changes)} WHERE id = ${ticketId}`);
}

/** Voids the order's tickets, or only those in `ticketIds`, and returns how many changed. */
export function voidTickets(db: Database, orderId: string, ticketIds?: readonly string[]): Promise<number> {
  return executeStatement(
    db,
    sql`UPDATE tickets SET status = 'void'
        WHERE order_id = ${orderId} AND status <> 'void' AND coalesce(id = ANY(${ticketIds ?? null}), true)`,
  );
}
