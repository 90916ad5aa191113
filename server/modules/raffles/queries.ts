import type {Raffle, RaffleEntryInput, RaffleInput} from '../../../domain/api/raffles';
import type {TicketNumberRange} from '../../../domain/fundraising';
import {
  buildAssignments,
  buildInsertValues,
  executeStatement,
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query';
import type {Viewer} from '../fundraising/viewer';

export type RaffleState = Pick<
  Raffle,
  'eventId' | 'prize' | 'priceCents' | 'rules' | 'status' | 'hasFixedTerms'
>;

const STATE_COLUMNS = sql`raffles.event_id, prize, price_cents, rules, last_ticket_number > 0 AS has_fixed_terms,
  CASE WHEN drawn_at IS NOT NULL THEN 'drawn' WHEN events.status = 'cancelled' THEN 'cancelled'
    WHEN is_on_sale THEN 'open' ELSE 'paused' END AS status`;

/** The entry of a deleted account has no one to notify or to collect the prize. */
const IS_ELIGIBLE = sql`status = 'paid' AND user_id IS NOT NULL`;

export function findRaffle(db: Database, eventId: string, viewer: Viewer): Promise<Raffle | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT ${STATE_COLUMNS}, drawn_at, winner_entry_id, winning_number,
          coalesce(drawn_ticket_count, eligible.ticket_count, 0) AS ticket_count,
          coalesce(drawn_entry_count, eligible.entry_count) AS entry_count,
          coalesce(eligible.viewer_entries, '[]') AS viewer_entries,
          payer_name AS winner_name, payer_email AS winner_email, users.name AS drawn_by_name
        FROM raffles JOIN events ON events.id = raffles.event_id
          LEFT JOIN payments ON purchase_id = winner_entry_id AND is_fulfilled AND ${viewer.isOrganizer}
          LEFT JOIN users ON users.id = drawn_by AND ${viewer.isOrganizer},
          (SELECT sum(count) AS ticket_count, count(*) AS entry_count,
             json_agg(json_build_object('id', id, 'firstNumber', first_number, 'count', count) ORDER BY first_number)
               FILTER (WHERE user_id = ${viewer.id}) AS viewer_entries
           FROM raffle_entries WHERE event_id = ${eventId} AND ${IS_ELIGIBLE}) AS eligible
        WHERE raffles.event_id = ${eventId}`,
  );
}

/** Sales, refunds, edits and the draw all take this lock. */
export function lockRaffle(db: Database, eventId: string): Promise<RaffleState | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT ${STATE_COLUMNS} FROM raffles JOIN events ON events.id = event_id
        WHERE event_id = ${eventId} FOR NO KEY UPDATE OF raffles`,
  );
}

export async function upsertRaffle(
  db: Database,
  eventId: string,
  terms: Omit<RaffleInput, 'isConfirmedLawful'> & {
    lawfulnessConfirmedBy: string;
    lawfulnessConfirmedAt: Date;
  },
): Promise<void> {
  await executeStatement(
    db,
    sql`INSERT INTO raffles ${buildInsertValues({...terms, eventId})}
        ON CONFLICT (event_id) DO UPDATE SET ${buildAssignments(terms)}`,
  );
}

interface DrawRecord {
  drawnAt: Date;
  drawnBy: string;
  drawnTicketCount: number;
  drawnEntryCount: number;
  winningNumber: number;
  winnerEntryId: string;
}

export async function recordDraw(db: Database, eventId: string, draw: DrawRecord): Promise<void> {
  await executeStatement(db, sql`UPDATE raffles SET ${buildAssignments(draw)} WHERE event_id = ${eventId}`);
}

export async function insertEntry(
  db: Database,
  entry: RaffleEntryInput & {id: string; userId: string; createdAt: Date},
): Promise<void> {
  await executeStatement(db, sql`INSERT INTO raffle_entries ${buildInsertValues(entry)}`);
}

/** Marks the entry paid and gives it the next ticket numbers. Returns false unless `amountCents` is its current price. */
export async function assignTicketNumbers(
  db: Database,
  entryId: string,
  amountCents: number,
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`WITH raffle AS (
          UPDATE raffles SET last_ticket_number = last_ticket_number + count FROM raffle_entries AS entries
          WHERE entries.id = ${entryId} AND raffles.event_id = entries.event_id AND price_cents * count = ${amountCents}
          RETURNING last_ticket_number)
        UPDATE raffle_entries SET status = 'paid', first_number = last_ticket_number - count + 1
        FROM raffle WHERE id = ${entryId}`,
  );
  return rowCount > 0;
}

export async function markEntryRefunded(db: Database, entryId: string): Promise<void> {
  await executeStatement(db, sql`UPDATE raffle_entries SET status = 'refunded' WHERE id = ${entryId}`);
}

/** Waits for account deletions in progress, which update these rows. */
export function lockEligibleEntries(
  db: Database,
  eventId: string,
): Promise<(TicketNumberRange & {id: string; userId: string | null})[]> {
  return queryRows(
    db,
    sql`SELECT id, user_id, first_number, count FROM raffle_entries
        WHERE event_id = ${eventId} AND ${IS_ELIGIBLE} ORDER BY first_number FOR SHARE`,
  );
}

/** Paid entries in the undrawn raffles of cancelled events. */
export function selectCancelledEntryIds(): Sql {
  return sql`
    SELECT entries.id FROM raffles JOIN events ON events.id = raffles.event_id JOIN raffle_entries AS entries USING (event_id)
    WHERE drawn_at IS NULL AND events.status = 'cancelled' AND entries.status = 'paid'`;
}
