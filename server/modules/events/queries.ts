import type {EventDetail, EventInput, EventSummary, EventUpdate} from '../../../domain/api/events';
import type {EventLogistics} from '../../../domain/eventSetup';
import {
  buildAssignments,
  buildInsertValues,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryValue,
  sql,
  type Database,
  type Sql,
} from '../../db/query';
import {selectEventRoles} from '../../http/authorization';
import {CUSTOM_FIELDS_JSON, TIERS_JSON} from './catalogQueries';
import {EVENT_FEATURES_ARRAY} from './featureQueries';

/** An `EventSummary`; the query joins `events` and `organizations`. */
export const EVENT_SUMMARY_JSON = sql`json_build_object(
  'id', events.id, 'orgId', events.org_id, 'organizationName', organizations.name, 'code', events.code,
  'title', events.title, 'kind', events.kind, 'status', events.status,
  'startsAt', format_timestamp(events.starts_at), 'endsAt', format_timestamp(events.ends_at),
  'timezone', events.timezone, 'venue', events.venue, 'address', events.address,
  'coverUrl', build_file_url(events.cover_file_id), 'currency', events.currency)`;

/** A condition on `events`: a draft exists only for its team. */
export function buildVisibleEventCondition(viewerId: string | null): Sql {
  return sql`(events.status <> 'draft' OR cardinality(${selectEventRoles(viewerId)}) > 0)`;
}

export function selectEventScope(eventId: string): Sql {
  return sql`SELECT org_id, id AS event_id, NULL::uuid AS owner_id FROM events WHERE id = ${eventId}`;
}

/** Returns false when `code` is taken. */
export async function insertEvent(
  db: Database,
  event: EventInput & {id: string; code: string; createdAt: Date},
): Promise<boolean> {
  return (
    (await executeStatement(
      db,
      sql`INSERT INTO events ${buildInsertValues(event)} ON CONFLICT (code) DO NOTHING`,
    )) > 0
  );
}

export function getEventSummary(db: Database, eventId: string): Promise<EventSummary> {
  return queryValue(
    db,
    sql`SELECT ${EVENT_SUMMARY_JSON}
        FROM events JOIN organizations ON organizations.id = events.org_id WHERE events.id = ${eventId}`,
  );
}

/** Returns the event whatever its status, with `joinUrl` not yet withheld from the viewer. */
export async function findEventDetail(
  db: Database,
  key: {id: string} | {code: string},
  viewerId: string | null,
): Promise<EventDetail | undefined> {
  const row = await queryOptionalRow<{summary: EventSummary; detail: Omit<EventDetail, keyof EventSummary>}>(
    db,
    sql`SELECT ${EVENT_SUMMARY_JSON} AS summary, json_build_object(
          'description', description, 'organizationLogoUrl', build_file_url(logo_file_id),
          'organizationEmail', contact_email, 'latitude', latitude, 'longitude', longitude,
          'mapImageUrl', build_file_url(map_file_id), 'isOnline', join_url IS NOT NULL, 'joinUrl', join_url,
          'requiresApproval', requires_approval, 'acceptsCards', payout_status = 'active',
          'capacity', capacity, 'sold', sold, 'version', events.version,
          'tiers', ${TIERS_JSON}, 'customFields', ${CUSTOM_FIELDS_JSON}, 'features', ${EVENT_FEATURES_ARRAY},
          'viewerRoles', ${selectEventRoles(viewerId)},
          'viewerHoldsTicket', EXISTS (
            SELECT FROM tickets
            WHERE holder_user_id = ${viewerId} AND event_id = events.id AND tickets.status <> 'void')) AS detail
        FROM events JOIN organizations ON organizations.id = events.org_id
        WHERE ${'id' in key ? sql`events.id = ${key.id}` : sql`events.code = ${key.code}`}`,
  );
  return row && {...row.summary, ...row.detail};
}

/** Also waits for orders in progress, which update this row. */
export function lockEvent(
  db: Database,
  eventId: string,
): Promise<Pick<EventDetail, 'orgId' | 'status' | 'currency' | 'version'> & EventLogistics> {
  return queryRow(
    db,
    sql`SELECT org_id, status, currency, version, starts_at, ends_at, timezone, venue, address, join_url
        FROM events WHERE id = ${eventId} FOR NO KEY UPDATE`,
  );
}

export async function updateEventRow(
  db: Database,
  eventId: string,
  changes: Omit<EventUpdate, 'version'> & Partial<Pick<EventSummary, 'status'>>,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE events SET ${buildAssignments(changes)}, version = version + 1 WHERE id = ${eventId}`,
  );
}

export async function isEventOnline(db: Database, eventId: string): Promise<boolean> {
  return (
    (await executeStatement(db, sql`SELECT FROM events WHERE id = ${eventId} AND join_url IS NOT NULL`)) > 0
  );
}

export async function hasSales(db: Database, eventId: string): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`SELECT FROM orders WHERE event_id = ${eventId} UNION ALL SELECT FROM payments WHERE event_id = ${eventId}
        UNION ALL SELECT FROM auction_items WHERE event_id = ${eventId} AND bid_count > 0 LIMIT 1`,
  );
  return rowCount > 0;
}

export async function deleteEventRow(db: Database, eventId: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM events WHERE id = ${eventId}`);
}

interface SigningKeyRecord {
  keyId: Buffer;
  publicKey: Buffer;
  encryptedPrivateKey: Buffer;
}

export async function insertSigningKey(
  db: Database,
  signingKey: SigningKeyRecord & {eventId: string},
): Promise<void> {
  await executeStatement(db, sql`INSERT INTO event_signing_keys ${buildInsertValues(signingKey)}`);
}

export function getSigningKey(db: Database, eventId: string): Promise<SigningKeyRecord> {
  return queryRow(
    db,
    sql`SELECT key_id, public_key, encrypted_private_key FROM event_signing_keys WHERE event_id = ${eventId}`,
  );
}
