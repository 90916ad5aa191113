import type {EventSummary} from '../../../domain/api/events';
import {buildInsertValues, queryOptionalRow, queryRow, sql, type Database} from '../../db/query';
import {EVENT_SUMMARY_JSON} from '../events/queries';

export interface Certificate {
  code: string;
  holderName: string;
  event: EventSummary;
  creditHours: number | null;
}

/** Keeps the stored code unless the name changed, so that one ticket never verifies for two people. */
export function upsertCertificate(
  db: Database,
  certificate: {ticketId: string; userId: string; holderName: string; code: string},
): Promise<{code: string}> {
  return queryRow(
    db,
    sql`INSERT INTO certificates AS stored ${buildInsertValues(certificate)} ON CONFLICT (ticket_id) DO UPDATE
        SET user_id = excluded.user_id, holder_name = excluded.holder_name,
          code = CASE WHEN stored.holder_name = excluded.holder_name THEN stored.code ELSE excluded.code END
        RETURNING code`,
  );
}

export function findValidCertificate(db: Database, code: string): Promise<Certificate | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT certificates.code, certificates.holder_name, ${EVENT_SUMMARY_JSON} AS event, credit_hours
        FROM certificates
          JOIN tickets ON tickets.id = ticket_id AND tickets.holder_name = certificates.holder_name
          JOIN events ON events.id = tickets.event_id
          JOIN organizations ON organizations.id = events.org_id
          LEFT JOIN surveys ON surveys.event_id = events.id
        WHERE certificates.code = ${code} AND tickets.status = 'checked_in'`,
  );
}
