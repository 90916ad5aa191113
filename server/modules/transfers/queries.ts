import {
  buildInsertValues,
  executeStatement,
  queryOptionalRow,
  sql,
  type Database,
  type Sql,
} from '../../db/query';

export interface Transfer {
  id: string;
  ticketId: string;
  recipientUserId: string;
  recipientEmail: string;
}

export function selectPurchasedTicketScope(ticketId: string): Sql {
  return sql`
    SELECT events.org_id, tickets.event_id, orders.user_id AS owner_id
    FROM tickets JOIN orders ON orders.id = tickets.order_id JOIN events ON events.id = tickets.event_id
    WHERE tickets.id = ${ticketId}`;
}

export function findTransfer(
  db: Database,
  key: {id: string} | {ticketId: string},
): Promise<Transfer | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT id, ticket_id, recipient_user_id, recipient_email FROM ticket_transfers
        WHERE ${'id' in key ? sql`id = ${key.id}` : sql`ticket_id = ${key.ticketId}`}`,
  );
}

export async function insertTransfer(db: Database, transfer: Transfer, createdAt: Date): Promise<void> {
  await executeStatement(
    db,
    sql`INSERT INTO ticket_transfers ${buildInsertValues({...transfer, createdAt})}`,
  );
}

export async function deleteTransfer(db: Database, ticketId: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM ticket_transfers WHERE ticket_id = ${ticketId}`);
}

export async function updateTransferRecipient(
  db: Database,
  transferId: string,
  userId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE ticket_transfers SET recipient_user_id = ${userId} WHERE id = ${transferId}`,
  );
}

export function selectVoidedTransferIds(): Sql {
  return sql`SELECT id FROM ticket_transfers WHERE is_void_notification_due`;
}

export function claimVoidNotification(
  db: Database,
  transferId: string,
): Promise<{recipientUserId: string; eventId: string} | undefined> {
  return queryOptionalRow(
    db,
    sql`UPDATE ticket_transfers SET is_void_notification_due = false FROM tickets
        WHERE ticket_transfers.id = ${transferId} AND is_void_notification_due AND tickets.id = ticket_id
        RETURNING recipient_user_id, event_id`,
  );
}
