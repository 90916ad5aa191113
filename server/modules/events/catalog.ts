import type {CustomField, CustomFieldInput} from '../../../domain/api/customFields';
import type {PromoCode, PromoCodeInput} from '../../../domain/api/promoCodes';
import type {TicketTier, TierInput} from '../../../domain/api/tiers';
import {CURRENCIES, type Currency} from '../../../domain/currencies';
import {formatMoney} from '../../../domain/money';
import type {AppContext} from '../../context';
import {mapConstraintErrors} from '../../db/query';
import {ConflictError, ValidationError} from '../../http/errors';
import {createEntityOnce, type IdempotencyKey} from '../../http/idempotency';
import {
  getCustomField,
  getPromoCode,
  getTier,
  insertCustomField,
  insertPromoCode,
  insertTier,
} from './catalogQueries';
import {lockEvent} from './queries';

/** Throws 422 on `fieldName` for an amount above zero that is too small to charge to a card. */
export function assertChargeableAmount(fieldName: string, amountCents: number, currency: Currency): void {
  const {minimumChargeCents} = CURRENCIES[currency];
  if (amountCents > 0 && amountCents < minimumChargeCents) {
    throw new ValidationError({
      [fieldName]: `Card payments start at ${formatMoney(minimumChargeCents, currency)}.`,
    });
  }
}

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

export async function createPromoCode(
  context: AppContext,
  eventId: string,
  input: PromoCodeInput,
  idempotencyKey: IdempotencyKey | null,
): Promise<PromoCode> {
  const promoId = await createEntityOnce(context, idempotencyKey, ({db}, id) =>
    mapConstraintErrors(insertPromoCode(db, {...input, id, eventId}), {
      promo_codes_code: () =>
        new ConflictError('duplicate_promo_code', `This event already has the code ${input.code}.`),
    }),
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
