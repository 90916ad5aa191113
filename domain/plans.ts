import type {Organization} from './api/organizations';
import {DAY_MS} from './time';

export const PLAN_CONFIGURATION = {
  freeEventLimit: 3,
  trialDays: 14,
  currency: 'USD',
  priceCents: {month: 4900, year: 49_000},
  discountPercent: 20,
  discountedTypes: ['nonprofit', 'school'],
} as const;

export const BILLING_PERIODS = ['month', 'year'] as const;

export function isDiscountEligible(organizationType: Organization['type']): boolean {
  return PLAN_CONFIGURATION.discountedTypes.some(type => type === organizationType);
}

/** A store has one price for each product, so the discounted prices are products of their own. */
export function listPlanProducts(isDiscounted: boolean) {
  const percentOff = isDiscounted ? PLAN_CONFIGURATION.discountPercent : 0;
  return BILLING_PERIODS.map(period => {
    const listPriceCents = PLAN_CONFIGURATION.priceCents[period];
    return {
      id: `paid_${period}${isDiscounted ? '_discounted' : ''}`,
      period,
      listPriceCents,
      priceCents: listPriceCents - Math.round((listPriceCents * percentOff) / 100),
    };
  });
}

/** A started day counts as a day; 0 when there is no running trial. */
export function countTrialDaysLeft(trialEndsAt: string | null, currentTimeMs: number): number {
  const dayCount = trialEndsAt ? Math.ceil((Date.parse(trialEndsAt) - currentTimeMs) / DAY_MS) : 0;
  return Math.max(0, Math.min(PLAN_CONFIGURATION.trialDays, dayCount));
}
