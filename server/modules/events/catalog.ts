import type {CustomField, CustomFieldInput, CustomFieldUpdate} from '../../../domain/api/customFields';
import type {PromoCode, PromoCodeInput, PromoCodeUpdate} from '../../../domain/api/promoCodes';
import type {TicketTier, TierInput, TierUpdate} from '../../../domain/api/tiers';
import type {AppContext, Transaction} from '../../context';
import {mapConstraintErrors} from '../../db/query';
import {runInTransaction} from '../../db/transaction';
import {assertCurrentVersion} from '../../http/editConflict';
import {ConflictError, requireFound, ValidationError} from '../../http/errors';
import {createEntityOnce, type IdempotencyKey} from '../../http/idempotency';
import {assertChargeableAmount} from '../payments/purchases';
import {hasAnswers, lockCatalogRow, updateCatalogRow, type CatalogTable} from './catalogEditQueries';
import {
  getCustomField,
  getPromoCode,
  getTier,
  insertCustomField,
  insertPromoCode,
  insertTier,
} from './catalogQueries';
import {lockEvent} from './queries';

export async function createTier(
  context: AppContext,
  eventId: string,
  input: TierInput,
  idempotencyKey: IdempotencyKey | null,
): Promise<TicketTier> {
  const tierId = await createEntityOnce(context, idempotencyKey, async ({db}, id) => {
    assertChargeableAmount('priceCents', input.priceCents, (await lockEvent(db, eventId)).currency);
    await insertTier(db, {...input, id, eventId});
  });
  return getTier(context.db, tierId);
}

function buildPromoConstraintErrors(code: string) {
  return {
    promo_codes_code: () =>
      new ConflictError('duplicate_promo_code', `This event already has the code ${code}.`),
    promo_codes_max_uses: () =>
      new ValidationError({maxUses: 'This code has already been used more often than that.'}),
  };
}

export async function createPromoCode(
  context: AppContext,
  eventId: string,
  input: PromoCodeInput,
  idempotencyKey: IdempotencyKey | null,
): Promise<PromoCode> {
  const promoId = await createEntityOnce(context, idempotencyKey, ({db}, id) =>
    mapConstraintErrors(insertPromoCode(db, {...input, id, eventId}), buildPromoConstraintErrors(input.code)),
  );
  return getPromoCode(context.db, promoId);
}

export async function createCustomField(
  context: AppContext,
  eventId: string,
  input: CustomFieldInput,
  idempotencyKey: IdempotencyKey | null,
): Promise<CustomField> {
  const fieldId = await createEntityOnce(context, idempotencyKey, ({db}, id) =>
    insertCustomField(db, {...input, id, eventId}),
  );
  return getCustomField(context.db, fieldId);
}

const CATALOG_ENTITY_NAMES: Record<CatalogTable, string> = {
  ticket_tiers: 'ticket',
  promo_codes: 'promo code',
  custom_fields: 'question',
};

async function lockCatalogEntity(
  {db}: Transaction,
  table: CatalogTable,
  id: string,
  baseVersion: number | undefined,
): Promise<void> {
  const entityName = CATALOG_ENTITY_NAMES[table];
  const {version} = requireFound(await lockCatalogRow(db, table, id), `This ${entityName} was removed.`);
  assertCurrentVersion(baseVersion, version, entityName);
}

/** Orders keep the price at which they were placed. */
export function updateTier(
  context: AppContext,
  tierId: string,
  {version, ...changes}: TierUpdate,
): Promise<TicketTier> {
  return runInTransaction(context, async transaction => {
    const {db} = transaction;
    // Orders lock the event before the tier.
    const {currency} = await lockEvent(db, (await getTier(db, tierId)).eventId);
    await lockCatalogEntity(transaction, 'ticket_tiers', tierId, version);
    assertChargeableAmount('priceCents', changes.priceCents ?? 0, currency);
    const {sold} = await getTier(db, tierId);
    await mapConstraintErrors(updateCatalogRow(db, 'ticket_tiers', tierId, changes), {
      ticket_tiers_capacity: () =>
        new ValidationError({capacity: `Capacity can’t be lower than the ${sold} already sold or reserved.`}),
    });
    return getTier(db, tierId);
  });
}

export function updatePromoCode(
  context: AppContext,
  promoId: string,
  {version, ...input}: PromoCodeUpdate,
): Promise<PromoCode> {
  return runInTransaction(context, async transaction => {
    await lockCatalogEntity(transaction, 'promo_codes', promoId, version);
    const changes = {percentOff: null, amountOffCents: null, maxUses: null, expiresAt: null, ...input};
    await mapConstraintErrors(
      updateCatalogRow(transaction.db, 'promo_codes', promoId, changes),
      buildPromoConstraintErrors(input.code),
    );
    return getPromoCode(transaction.db, promoId);
  });
}

export function updateCustomField(
  context: AppContext,
  fieldId: string,
  {version, ...input}: CustomFieldUpdate,
): Promise<CustomField> {
  return runInTransaction(context, async transaction => {
    const {db} = transaction;
    await lockCatalogEntity(transaction, 'custom_fields', fieldId, version);
    const {eventId, type, scope} = await getCustomField(db, fieldId);
    if ((input.type !== type || input.scope !== scope) && (await hasAnswers(db, eventId, fieldId))) {
      throw new ValidationError({
        [input.type === type ? 'scope' : 'type']:
          'People have already answered this question, so this can’t change. Add a new question instead.',
      });
    }
    await updateCatalogRow(db, 'custom_fields', fieldId, input);
    return getCustomField(db, fieldId);
  });
}
