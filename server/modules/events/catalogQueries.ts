import type {CustomField, CustomFieldInput} from '../../../domain/api/customFields';
import type {PromoCode, PromoCodeInput} from '../../../domain/api/promoCodes';
import type {TicketTier, TierInput} from '../../../domain/api/tiers';
import {
  buildInsertValues,
  executeStatement,
  queryRow,
  queryRows,
  queryValue,
  sql,
  type Database,
} from '../../db/query';

interface EventChildKey {
  id: string;
  eventId: string;
}

export const TIER_JSON = sql`json_build_object(
  'id', ticket_tiers.id, 'eventId', ticket_tiers.event_id, 'name', ticket_tiers.name,
  'description', ticket_tiers.description, 'priceCents', price_cents, 'goodsValueCents', goods_value_cents,
  'capacity', ticket_tiers.capacity, 'sold', ticket_tiers.sold, 'salesEnd', format_timestamp(sales_end),
  'version', ticket_tiers.version)`;

/** The tiers on sale for the enclosing query's `events` row. */
export const TIERS_JSON = sql`(
  SELECT coalesce(json_agg(${TIER_JSON} ORDER BY position), '[]')
  FROM ticket_tiers WHERE event_id = events.id AND NOT is_archived)`;

/** The questions asked for the enclosing query's `events` row. */
export const CUSTOM_FIELDS_JSON = sql`(
  SELECT coalesce(json_agg(json_build_object('id', id, 'eventId', event_id, 'label', label, 'type', type,
    'scope', scope, 'required', required, 'options', options, 'version', version) ORDER BY position), '[]')
  FROM custom_fields WHERE event_id = events.id AND NOT is_archived)`;

export async function insertTier(db: Database, tier: TierInput & EventChildKey): Promise<void> {
  await executeStatement(db, sql`INSERT INTO ticket_tiers ${buildInsertValues(tier)}`);
}

export function getTier(db: Database, tierId: string): Promise<TicketTier> {
  return queryValue(db, sql`SELECT ${TIER_JSON} FROM ticket_tiers WHERE id = ${tierId}`);
}

export async function insertPromoCode(
  db: Database,
  promoCode: PromoCodeInput & EventChildKey,
): Promise<void> {
  await executeStatement(db, sql`INSERT INTO promo_codes ${buildInsertValues(promoCode)}`);
}

const PROMO_CODE_COLUMNS = sql`id, event_id, code, percent_off, amount_off_cents, max_uses, used, expires_at, version`;

export function getPromoCode(db: Database, promoId: string): Promise<PromoCode> {
  return queryRow(db, sql`SELECT ${PROMO_CODE_COLUMNS} FROM promo_codes WHERE id = ${promoId}`);
}

export function listPromoCodes(db: Database, eventId: string): Promise<PromoCode[]> {
  return queryRows(
    db,
    sql`SELECT ${PROMO_CODE_COLUMNS} FROM promo_codes WHERE event_id = ${eventId} AND NOT is_archived ORDER BY code`,
  );
}

export async function insertCustomField(
  db: Database,
  field: CustomFieldInput & EventChildKey,
): Promise<void> {
  await executeStatement(db, sql`INSERT INTO custom_fields ${buildInsertValues(field)}`);
}

export function getCustomField(db: Database, fieldId: string): Promise<CustomField> {
  return queryRow(
    db,
    sql`SELECT id, event_id, label, type, scope, required, options, version FROM custom_fields WHERE id = ${fieldId}`,
  );
}
