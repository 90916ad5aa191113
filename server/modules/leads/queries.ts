import type {Lead, LeadNoteUpdate, TicketReference} from '../../../domain/api/leads';
import {normalizeCode} from '../../../domain/codes';
import {
  buildInsertValues,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query';
import {selectOptedOutUserIds} from '../leadSharing/queries';

export interface ScannedTicket {
  id: string;
  qrToken: string;
  holderName: string;
  holderUserId: string | null;
  accountName: string | null;
  /** The names on all of the holder's tickets for the event, oldest first. */
  heldTicketNames: string[];
}

export function getScanningEntitlement(
  db: Database,
  sponsorId: string,
): Promise<{eventId: string; leadScanning: boolean}> {
  return queryRow(
    db,
    sql`SELECT event_id, lead_scanning FROM sponsor_packages
        WHERE id = (SELECT package_id FROM sponsors WHERE id = ${sponsorId})`,
  );
}

export function findScannedTicket(
  db: Database,
  eventId: string,
  reference: TicketReference,
): Promise<ScannedTicket | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT tickets.id, qr_token, holder_name, holder_user_id, users.name AS account_name,
          ARRAY(
            SELECT holder_name FROM tickets AS held
            WHERE held.holder_user_id = users.id AND held.event_id = tickets.event_id
            ORDER BY held.created_at, held.position) AS held_ticket_names
        FROM tickets LEFT JOIN users ON users.id = holder_user_id
        WHERE event_id = ${eventId} AND status <> 'void'
          AND ${'code' in reference ? sql`code = ${normalizeCode(reference.code)}` : sql`tickets.id = ${reference.ticketId}`}`,
  );
}

interface NewLead extends Pick<Lead, 'id' | 'sponsorMembershipId' | 'ticketId' | 'name' | 'note'> {
  sponsorId: string;
  holderUserId: string;
  personId: string;
  createdAt: Date;
}

/** For a person who is already a lead, returns that lead's ID and appends `note` unless its lines are there. */
export function upsertLead(db: Database, lead: NewLead): Promise<{id: string}> {
  return queryRow(
    db,
    sql`INSERT INTO leads ${buildInsertValues(lead)}
        ON CONFLICT (sponsor_id, person_id) DO UPDATE
        SET name = excluded.name, created_at = least(leads.created_at, excluded.created_at),
          note = CASE WHEN strpos(chr(10) || leads.note || chr(10), chr(10) || excluded.note || chr(10)) > 0
            THEN leads.note ELSE concat_ws(chr(10), nullif(leads.note, ''), nullif(excluded.note, '')) END
        RETURNING id`,
  );
}

/** Omits the leads of holders who turned sharing off. */
function selectLeads(sponsorId: string): Sql {
  const eventId = sql`(SELECT event_id FROM sponsors WHERE id = ${sponsorId})`;
  return sql`
    SELECT leads.id, sponsor_membership_id, ticket_id, leads.name, people.email, note, reps.name AS rep_name,
      leads.created_at
    FROM leads
      LEFT JOIN users AS people ON people.id = person_id
      LEFT JOIN memberships ON memberships.id = sponsor_membership_id
      LEFT JOIN users AS reps ON reps.id = memberships.user_id
    WHERE sponsor_id = ${sponsorId} AND holder_user_id NOT IN (${selectOptedOutUserIds(eventId)})`;
}

export function listLeads(db: Database, sponsorId: string): Promise<Lead[]> {
  return queryRows(db, sql`${selectLeads(sponsorId)} ORDER BY leads.created_at DESC, leads.id`);
}

export function findLead(db: Database, sponsorId: string, leadId: string): Promise<Lead | undefined> {
  return queryOptionalRow(db, sql`${selectLeads(sponsorId)} AND leads.id = ${leadId}`);
}

/** Does nothing unless the stored note equals `previousNote`. */
export async function replaceLeadNote(
  db: Database,
  sponsorId: string,
  leadId: string,
  {note, previousNote}: LeadNoteUpdate,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE leads SET note = ${note} WHERE id = ${leadId} AND sponsor_id = ${sponsorId} AND note = ${previousNote}`,
  );
}

export async function deleteLead(db: Database, sponsorId: string, leadId: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM leads WHERE id = ${leadId} AND sponsor_id = ${sponsorId}`);
}
