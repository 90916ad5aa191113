import type {
  Contribution,
  ContributionFilter,
  ContributionPurpose,
  Fundraising,
  FundraisingSettings,
} from '../../../domain/api/fundraising';
import {buildCursorPage} from '../../db/pagination';
import {
  buildAssignments,
  buildInsertValues,
  empty,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query';
import {findMatchingIds, type SearchableRow} from '../../db/textSearch';

const PAGE_SIZE = 100;
const RECENT_DONOR_COUNT = 5;
const NEWEST_FIRST = sql`ORDER BY succeeded_at DESC, payments.id`;
const IS_CONTRIBUTION = sql`is_fulfilled AND purpose IN ('donation', 'auction', 'raffle')`;

function selectContributions(condition: Sql): Sql {
  return sql`
    SELECT payments.id AS payment_id, purpose, receipt_number, payer_name, payer_email, method, payments.amount_cents,
      least(coalesce(refunded.amount_cents, 0), payments.amount_cents) AS refunded_cents,
      coalesce(refunded.has_failed, false) AS has_failed_refund, coalesce(note, description) AS detail,
      coalesce(is_anonymous, false) AS is_anonymous, format_timestamp(succeeded_at) AS paid_at
    FROM payments LEFT JOIN donations ON donations.id = purchase_id,
      LATERAL (SELECT sum(amount_cents) AS amount_cents, bool_or(status = 'failed') AS has_failed
               FROM refunds WHERE payment_id = payments.id) AS refunded
    WHERE ${IS_CONTRIBUTION} AND ${condition}`;
}

export function selectContributionScope(paymentId: string): Sql {
  return sql`SELECT org_id, event_id, user_id AS owner_id FROM payments WHERE id = ${paymentId} AND ${IS_CONTRIBUTION}`;
}

export function getContribution(db: Database, paymentId: string): Promise<Contribution> {
  return queryRow(db, selectContributions(sql`payments.id = ${paymentId}`));
}

function buildEventCondition(eventId: string, purpose?: ContributionPurpose): Sql {
  return sql`payments.event_id = ${eventId} ${purpose ? sql`AND purpose = ${purpose}` : empty}`;
}

/** One row for each contribution, newest first. */
export function listPayerTexts(
  db: Database,
  eventId: string,
  purpose?: ContributionPurpose,
): Promise<SearchableRow[]> {
  return queryRows(
    db,
    sql`SELECT id, concat_ws(' ', payer_name, payer_email) AS text FROM payments
        WHERE ${IS_CONTRIBUTION} AND ${buildEventCondition(eventId, purpose)} ${NEWEST_FIRST}`,
  );
}

export function listContributions(db: Database, paymentIds: readonly string[]): Promise<Contribution[]> {
  return queryRows(db, sql`${selectContributions(sql`payments.id = ANY(${paymentIds})`)} ${NEWEST_FIRST}`);
}

export async function listContributionPage(
  db: Database,
  eventId: string,
  {purpose, search, cursor}: ContributionFilter,
) {
  const matchingIds = await findMatchingIds(search, () => listPayerTexts(db, eventId, purpose));
  const cursorTime = sql`(SELECT succeeded_at FROM payments WHERE id = ${cursor ?? null})`;
  const condition = sql`${buildEventCondition(eventId, purpose)}
    ${matchingIds ? sql`AND payments.id IN (SELECT unnest(${matchingIds}::uuid[]))` : empty}
    ${cursor ? sql`AND succeeded_at <= ${cursorTime} AND (succeeded_at < ${cursorTime} OR payments.id > ${cursor})` : empty}`;
  const rows = await queryRows<Contribution>(
    db,
    sql`${selectContributions(condition)} ${NEWEST_FIRST} LIMIT ${PAGE_SIZE + 1}`,
  );
  return buildCursorPage(rows, PAGE_SIZE, 'paymentId');
}

export function findSettings(db: Database, eventId: string): Promise<FundraisingSettings | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT accepts_donations, cause, goal_cents, suggested_amounts_cents, thank_you_message
        FROM fundraising_settings WHERE event_id = ${eventId}`,
  );
}

export async function upsertSettings(
  db: Database,
  eventId: string,
  settings: FundraisingSettings,
): Promise<void> {
  await executeStatement(
    db,
    sql`INSERT INTO fundraising_settings ${buildInsertValues({...settings, eventId})}
        ON CONFLICT (event_id) DO UPDATE SET ${buildAssignments(settings)}`,
  );
}

type FundraisingProgress = Omit<
  Fundraising,
  keyof FundraisingSettings | 'event' | 'acceptsCards' | 'isConfigured'
>;

export function getProgress(db: Database, eventId: string): Promise<FundraisingProgress> {
  return queryRow(
    db,
    sql`SELECT coalesce(sum(net_cents), 0) AS raised_cents,
          json_build_object(
            'donation', coalesce(sum(net_cents) FILTER (WHERE purpose = 'donation'), 0),
            'auction', coalesce(sum(net_cents) FILTER (WHERE purpose = 'auction'), 0),
            'raffle', coalesce(sum(net_cents) FILTER (WHERE purpose = 'raffle'), 0)) AS raised_cents_by_purpose,
          count(*) FILTER (WHERE purpose = 'donation') AS donation_count,
          EXISTS (SELECT FROM auction_items WHERE event_id = ${eventId}) AS has_auction,
          EXISTS (SELECT FROM raffles WHERE event_id = ${eventId}) AS has_raffle,
          ARRAY(
            SELECT json_build_object('donatedAt', paid_at,
              'name', CASE WHEN NOT is_anonymous THEN nullif(payer_name, '') END)
            FROM (${selectContributions(sql`donations.event_id = ${eventId} AND refunded.amount_cents IS NULL`)}
                  ORDER BY donations.created_at DESC LIMIT ${RECENT_DONOR_COUNT}) AS recent) AS recent_donors
        FROM (
          SELECT purpose, payments.amount_cents - coalesce(sum(refunds.amount_cents), 0) AS net_cents
          FROM payments LEFT JOIN refunds ON payment_id = payments.id
          WHERE event_id = ${eventId} AND ${IS_CONTRIBUTION} GROUP BY payments.id) AS contributions
        WHERE net_cents > 0`,
  );
}
