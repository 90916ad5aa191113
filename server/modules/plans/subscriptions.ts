import {listPlanProducts, PLAN_CONFIGURATION} from '../../../domain/plans';
import type {VerifiedPurchase} from '../../adapters/purchaseVerifier';
import type {AppContext} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {ConflictError, HttpError, ValidationError} from '../../http/errors';
import {defineJob} from '../../jobs/job';
import {sendPlanNotice} from './notices';
import {getPlanRecord, setTrialEndOnce, syncStoredPlan, upsertSubscription} from './queries';
import {calculateTrialEnd, lockPlanRecord} from './service';

export const refreshPlanJob = defineJob('refresh_plan');

function isCurrentPurchase({status, expiresAt}: VerifiedPurchase, now: Date): boolean {
  return status !== 'expired' && new Date(expiresAt) > now;
}

/** Applies what the store says about `purchaseToken`. A store's trial counts as the organization's only trial. */
export async function recordSubscription(
  context: AppContext,
  orgId: string,
  purchaseToken: string,
): Promise<void> {
  if (!context.purchaseVerifier) {
    throw new ConflictError('billing_unavailable', 'Plans are arranged with the operator of this service.');
  }
  const purchase = await context.purchaseVerifier.verifyPurchase(purchaseToken).catch(err => {
    context.logger.warn({err, orgId}, 'purchase verification failed');
    throw new HttpError(
      503,
      'store_unavailable',
      'We couldn’t reach the app store. Tap Restore purchase in a moment.',
    );
  });
  const now = context.clock.getCurrentTime();
  await runInTransaction(context, async transaction => {
    const record = await lockPlanRecord(transaction, orgId);
    const offeredProducts = [...listPlanProducts(false), ...listPlanProducts(record.discountVerified)];
    if (purchase?.orgId !== orgId || !offeredProducts.some(({id}) => id === purchase.productId)) {
      throw new ValidationError({
        purchaseToken: 'The app store didn’t confirm that purchase for this organization.',
      });
    }
    if (!isCurrentPurchase(purchase, now)) {
      throw new ConflictError(
        'subscription_expired',
        'That subscription has expired, so your plan is unchanged.',
      );
    }
    const {status, expiresAt} = purchase;
    if (
      record.subscription?.status === 'active' &&
      (status !== 'active' || record.subscription.expiresAt > expiresAt)
    ) {
      throw new ConflictError(
        'already_subscribed',
        'Your organization’s plan is already paid for. Cancel this second subscription in the app store.',
      );
    }
    await upsertSubscription(transaction.db, {orgId, status, purchaseToken, expiresAt});
    if (status === 'trial') {
      await setTrialEndOnce(transaction.db, orgId, calculateTrialEnd(now));
    }
    await syncStoredPlan(transaction.db, orgId, now);
  });
}

const PLAN_CHANGE_MESSAGES = {
  paid: {titleSuffix: 'is on the Paid plan', body: 'You can publish as many events as you like.'},
  free: {
    titleSuffix: 'is back on the Free plan',
    body: `Nothing was deleted, and your events and their tickets keep working. You can publish a new event whenever you have fewer than ${PLAN_CONFIGURATION.freeEventLimit} coming up.`,
  },
};

/** Renews or ends a subscription whose period is over, and notifies the organizers when the plan changes. */
export async function refreshPlan(context: AppContext, orgId: string): Promise<void> {
  const {purchaseToken} = await getPlanRecord(context.db, orgId, context.clock.getCurrentTime());
  const purchase = purchaseToken ? await context.purchaseVerifier?.verifyPurchase(purchaseToken) : null;
  await runInTransaction(context, async transaction => {
    const {name, subscription, purchaseToken: lockedToken} = await lockPlanRecord(transaction, orgId);
    const now = context.clock.getCurrentTime();
    if (subscription?.status === 'expired' && lockedToken === purchaseToken) {
      const {status, expiresAt} = purchase && isCurrentPurchase(purchase, now) ? purchase : subscription;
      await upsertSubscription(transaction.db, {orgId, status, purchaseToken, expiresAt});
    }
    const change = await syncStoredPlan(transaction.db, orgId, now);
    if (change) {
      const {titleSuffix, body} = PLAN_CHANGE_MESSAGES[change.plan];
      await sendPlanNotice(transaction, {orgId, title: `${name} ${titleSuffix}`, body});
    }
  });
}
