import type {EventDetail} from '../../../domain/api/events';
import type {Ticket, TicketStatus} from '../../../domain/api/tickets';
import {buildPassSerialNumber, type TicketRevision} from '../../../domain/api/wallet';
import type {EventPeriod} from '../../../domain/time';
import {queryOptionalRow, queryRow, sql, type Database} from '../../db/query';

/** `superseded` is the pass of an earlier revision than the ticket's. */
export type PassStatus = TicketStatus | 'event_cancelled' | 'superseded';

export interface PassSource
  extends
    EventPeriod,
    Pick<Ticket, 'id' | 'revision' | 'orderId' | 'eventId' | 'tierName' | 'holderName' | 'code' | 'qrToken'>,
    Pick<EventDetail, 'title' | 'kind' | 'venue' | 'address' | 'latitude' | 'longitude' | 'joinUrl'> {
  status: PassStatus;
  holderUserId: string | null;
  orderReference: string;
  eventCode: string;
  coverFileId: string | null;
  organizationName: string;
  contactEmail: string | null;
  logoFileId: string | null;
}

/** `revision` defaults to the ticket's. A column added here also belongs in the `*_pass_changed` triggers. */
export function findPassSource(
  db: Database,
  ticketId: string,
  revision: number | null = null,
): Promise<PassSource | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT tickets.id, coalesce(${revision}, revision) AS revision, holder_user_id, holder_name, tickets.code, qr_token,
          CASE WHEN revision <> ${revision} THEN 'superseded' WHEN events.status = 'cancelled' THEN 'event_cancelled'
            ELSE tickets.status END AS status,
          order_id, tickets.event_id, orders.reference AS order_reference, ticket_tiers.name AS tier_name, events.code AS event_code,
          events.title, events.kind, events.starts_at, events.ends_at, events.timezone, events.venue, events.address,
          latitude, longitude, join_url, cover_file_id,
          organizations.name AS organization_name, contact_email, logo_file_id
        FROM tickets
          JOIN orders ON orders.id = tickets.order_id
          JOIN ticket_tiers ON ticket_tiers.id = tickets.tier_id
          JOIN events ON events.id = tickets.event_id
          JOIN organizations ON organizations.id = events.org_id
        WHERE tickets.id = ${ticketId}`,
  );
}

export function findIssuedPass(db: Database, serialNumber: string): Promise<TicketRevision | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT ticket_id AS id, revision FROM wallet_passes WHERE serial_number = ${serialNumber}`,
  );
}

export interface PassVersion {
  version: number;
  modifiedAt: string;
}

/** HTTP dates have whole seconds, so each new `contentHash` advances `modifiedAt` by at least one. */
export async function recordPassVersion(
  db: Database,
  ticket: TicketRevision,
  contentHash: string,
  now: Date,
): Promise<PassVersion> {
  const serialNumber = buildPassSerialNumber(ticket);
  const storedVersion = await queryOptionalRow<PassVersion>(
    db,
    sql`SELECT version, modified_at FROM wallet_passes WHERE serial_number = ${serialNumber} AND content_hash = ${contentHash}`,
  );
  return (
    storedVersion ??
    queryRow(
      db,
      sql`INSERT INTO wallet_passes AS pass (serial_number, ticket_id, revision, content_hash, modified_at)
          VALUES (${serialNumber}, ${ticket.id}, ${ticket.revision}, ${contentHash}, date_trunc('second', ${now}::timestamptz))
          ON CONFLICT (serial_number) DO UPDATE SET content_hash = excluded.content_hash,
            version = pass.version + (pass.content_hash <> excluded.content_hash)::integer,
            modified_at = CASE WHEN pass.content_hash = excluded.content_hash THEN pass.modified_at
              ELSE greatest(excluded.modified_at, pass.modified_at + interval '1 second') END
          RETURNING version, modified_at`,
    )
  );
}
