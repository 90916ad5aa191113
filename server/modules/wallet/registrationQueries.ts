import type {ChangedPasses} from '../../../domain/api/wallet';
import {
  buildInsertValues,
  executeStatement,
  queryRow,
  queryRows,
  queryValues,
  sql,
  type Database,
  type Sql,
} from '../../db/query';
import {buildAttemptClaim} from '../../jobs/job';

/** Each signalled device fetches a newly signed pass, so signals are paced to the rate of signing. */
const MAX_SIGNALS_PER_SCAN = 30;
/** About one day of attempts. */
const MAX_SIGNAL_ATTEMPTS = 28;

export interface RegistrationKey {
  deviceIdentifier: string;
  serialNumber: string;
}

/** Returns false when the registration exists. A device has one push token, so its other registrations take it too. */
export async function insertRegistration(
  db: Database,
  ticketId: string,
  registration: RegistrationKey & {pushToken: string},
): Promise<boolean> {
  const {deviceIdentifier, pushToken} = registration;
  await executeStatement(
    db,
    sql`UPDATE tickets SET has_registered_pass = true WHERE id = ${ticketId} AND NOT has_registered_pass`,
  );
  await executeStatement(
    db,
    sql`UPDATE wallet_registrations SET push_token = ${pushToken}
        WHERE device_identifier = ${deviceIdentifier} AND push_token <> ${pushToken}`,
  );
  const insert = sql`INSERT INTO wallet_registrations ${buildInsertValues(registration)} ON CONFLICT DO NOTHING`;
  return (await executeStatement(db, insert)) > 0;
}

/** Returns once every open transaction that updated the ticket or its event has ended. */
export async function waitForPendingUpdates(db: Database, ticketId: string): Promise<void> {
  const [eventId] = await queryValues<string>(
    db,
    sql`SELECT event_id FROM tickets WHERE id = ${ticketId} FOR SHARE`,
  );
  await executeStatement(db, sql`SELECT FROM events WHERE id = ${eventId} FOR SHARE`);
}

function buildKeyCondition({deviceIdentifier, serialNumber}: RegistrationKey): Sql {
  return sql`device_identifier = ${deviceIdentifier} AND serial_number = ${serialNumber}`;
}

export async function scheduleSignal(db: Database, key: RegistrationKey, now: Date): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE wallet_registrations SET next_attempt_at = ${now} WHERE ${buildKeyCondition(key)}`,
  );
}

export async function deleteRegistration(db: Database, key: RegistrationKey): Promise<void> {
  await executeStatement(db, sql`DELETE FROM wallet_registrations WHERE ${buildKeyCondition(key)}`);
}

/**
 * The tag is a PostgreSQL snapshot, so a change is listed exactly when the previous call could not see it,
 * whatever the order of commits. A snapshot ahead of the database, as after a restore, lists every pass.
 */
export function listChangedRegistrations(
  db: Database,
  deviceIdentifier: string,
  snapshot: string | null,
): Promise<ChangedPasses> {
  return queryRow(
    db,
    sql`SELECT pg_current_snapshot()::text AS last_updated, ARRAY(
          SELECT serial_number FROM wallet_registrations
          WHERE device_identifier = ${deviceIdentifier}
            AND (pg_visible_in_snapshot(change_xid, tag)
              AND pg_snapshot_xmax(tag) <= pg_snapshot_xmax(pg_current_snapshot())) IS NOT TRUE
          ORDER BY serial_number) AS serial_numbers
        FROM (SELECT ${snapshot}::pg_snapshot AS tag) AS input`,
  );
}

export function selectDueDeviceIdentifiers(now: Date): Sql {
  return sql`SELECT DISTINCT device_identifier AS id FROM (
    SELECT device_identifier FROM wallet_registrations
    WHERE next_attempt_at <= ${now} AND attempt_count < ${MAX_SIGNAL_ATTEMPTS}
    ORDER BY next_attempt_at LIMIT ${MAX_SIGNALS_PER_SCAN}) AS due_registrations`;
}

interface ClaimedSignal {
  pushToken: string;
  changeXid: string;
}

export function claimDueSignals(db: Database, deviceIdentifier: string, now: Date): Promise<ClaimedSignal[]> {
  return queryRows(
    db,
    sql`UPDATE wallet_registrations SET ${buildAttemptClaim(now)}
        WHERE device_identifier = ${deviceIdentifier} AND next_attempt_at <= ${now}
        RETURNING push_token, change_xid::text`,
  );
}

/** A registration that changed again since the claim stays due. */
export async function completeSignals(
  db: Database,
  deviceIdentifier: string,
  signals: readonly ClaimedSignal[],
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE wallet_registrations SET next_attempt_at = NULL
        WHERE device_identifier = ${deviceIdentifier} AND change_xid = ANY(${signals.map(signal => signal.changeXid)}::xid8[])`,
  );
}

export async function deleteDevice(db: Database, deviceIdentifier: string, pushToken: string): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM wallet_registrations WHERE device_identifier = ${deviceIdentifier} AND push_token = ${pushToken}`,
  );
}

export function buildRegistrationCleanup(now: Date): Sql {
  return sql`DELETE FROM wallet_registrations USING wallet_passes, tickets, events
    WHERE wallet_passes.serial_number = wallet_registrations.serial_number AND tickets.id = ticket_id
      AND events.id = tickets.event_id AND events.ends_at < ${now}::timestamptz - interval '90 days'`;
}
