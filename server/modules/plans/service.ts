import type {Plan} from '../../../domain/api/plans';
import {isDiscountEligible, listPlanProducts, PLAN_CONFIGURATION} from '../../../domain/plans';
import {DAY_MS} from '../../../domain/time';
import type {AppContext, Transaction} from '../../context';
import {acquireAdvisoryLock, runInTransaction} from '../../db/transaction';
import {ConflictError} from '../../http/errors';
import {createEntityOnce, type IdempotencyKey} from '../../http/idempotency';
import {lockOrganization} from '../organizations/queries';
import {upsertDiscountRequest} from './discountQueries';
import {getPlanRecord, setTrialEndOnce, syncStoredPlan} from './queries';

const {freeEventLimit, trialDays} = PLAN_CONFIGURATION;

export async function getPlan(
  {db, clock, config, purchaseVerifier}: AppContext,
  orgId: string,
): Promise<Plan> {
  const record = await getPlanRecord(db, orgId, clock.getCurrentTime());
  const {plan, trialEndsAt, subscription, upcomingEventCount, discountRejectionReason} = record;
  const requestStatus = record.discountVerified ? 'verified' : (record.discountRequestStatus ?? 'available');
  const discountStatus = isDiscountEligible(record.type) ? requestStatus : 'ineligible';
  return {
    plan,
    trialEndsAt,
    subscription,
    upcomingEventCount,
    discountStatus,
    discountRejectionReason,
    products: listPlanProducts(discountStatus === 'verified'),
    hasStoreBilling: purchaseVerifier !== null,
    operatorEmail: config.operatorEmail,
  };
}

export async function lockPlanRecord({db, clock}: Transaction, orgId: string) {
  await lockOrganization(db, orgId);
  return getPlanRecord(db, orgId, clock.getCurrentTime());
}

export function calculateTrialEnd(now: Date): Date {
  return new Date(now.getTime() + trialDays * DAY_MS);
}

export async function startTrial(
  context: AppContext,
  orgId: string,
  idempotencyKey: IdempotencyKey | null,
): Promise<void> {
  await createEntityOnce(context, idempotencyKey, async transaction => {
    const now = context.clock.getCurrentTime();
    if ((await lockPlanRecord(transaction, orgId)).subscription?.status === 'active') {
      throw new ConflictError('already_subscribed', 'Your organization is already on the Paid plan.');
    }
    if (!(await setTrialEndOnce(transaction.db, orgId, calculateTrialEnd(now)))) {
      throw new ConflictError('trial_used', 'Your organization has already started its one free trial.');
    }
    await syncStoredPlan(transaction.db, orgId, now);
  });
}

export function requestDiscount(context: AppContext, orgId: string, evidence: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    const {type, discountVerified} = await lockPlanRecord(transaction, orgId);
    if (!isDiscountEligible(type)) {
      throw new ConflictError('discount_ineligible', 'The discount is for nonprofits and schools.');
    }
    if (!discountVerified) {
      await upsertDiscountRequest(transaction.db, orgId, evidence, context.clock.getCurrentTime());
    }
  });
}

/** Runs `changeEvent`, and throws 409 when it adds an upcoming published event that the plan does not allow. */
export async function enforceEventLimit(
  transaction: Transaction,
  orgId: string,
  changeEvent: () => Promise<unknown>,
): Promise<void> {
  await acquireAdvisoryLock(transaction, `event limit ${orgId}`);
  const now = transaction.clock.getCurrentTime();
  const previousCount = (await getPlanRecord(transaction.db, orgId, now)).upcomingEventCount;
  await changeEvent();
  const {plan, trialEndsAt, upcomingEventCount} = await getPlanRecord(transaction.db, orgId, now);
  if (plan === 'free' && upcomingEventCount > Math.max(previousCount, freeEventLimit)) {
    const remedy = trialEndsAt ? 'Move to the Paid plan' : `Start your free ${trialDays}-day trial`;
    throw new ConflictError(
      'plan_limit',
      `The Free plan covers ${freeEventLimit} upcoming published events, and you have ${previousCount}. ${remedy} to add this one now, or wait until you have fewer than ${freeEventLimit}.`,
    );
  }
}
