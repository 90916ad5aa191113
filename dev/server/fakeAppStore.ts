import {randomUUID} from 'node:crypto';
import express, {Router} from 'express';
import moment from 'moment-timezone';
import {z} from 'zod';
import {subscriptionStatusSchema, type SubscriptionStatus} from '../../domain/api/plans';
import {PLAN_CONFIGURATION} from '../../domain/plans';
import type {Clock} from '../../server/adapters/clock';
import type {PurchaseVerifier, VerifiedPurchase} from '../../server/adapters/purchaseVerifier';
import {parseInput} from '../../server/http/validation';
import type {FakeStateStore} from './fakeStateStore';

type FakePurchase = VerifiedPurchase & {purchaseToken: string};

/** New purchases get the status set at `/dev/billing/behavior`. One that runs out renews unless that is `expired`. */
export function createFakeAppStore(
  store: FakeStateStore,
  clock: Clock,
): {router: Router; verifier: PurchaseVerifier} {
  let nextStatus: SubscriptionStatus = 'active';

  async function startPeriod(purchase: Omit<FakePurchase, 'expiresAt'>): Promise<FakePurchase> {
    const paidPeriod = purchase.productId.includes('year') ? {years: 1} : {months: 1};
    const period = {trial: {days: PLAN_CONFIGURATION.trialDays}, active: paidPeriod, expired: {}}[
      purchase.status
    ];
    const savedPurchase = {
      ...purchase,
      expiresAt: moment.utc(clock.getCurrentTime()).add(period).toISOString(),
    };
    await store.setValue(`purchase/${purchase.orgId}`, savedPurchase);
    return savedPurchase;
  }

  const router = Router()
    .use('/dev/billing', express.json())
    .post('/dev/billing/behavior', ({body}, response) => {
      nextStatus = parseInput(z.object({status: subscriptionStatusSchema.default(nextStatus)}), body).status;
      response.json({status: nextStatus});
    })
    .post('/dev/billing/purchases/:orgId', async ({params: {orgId}, body}, response) => {
      const {productId} = parseInput(z.object({productId: z.string()}), body);
      response.json(await startPeriod({orgId, productId, status: nextStatus, purchaseToken: randomUUID()}));
    })
    .get('/dev/billing/purchases/:orgId', async ({params}, response) => {
      response.json((await store.getValue(`purchase/${params.orgId}`)) ?? null);
    });

  const verifier: PurchaseVerifier = {
    async verifyPurchase(purchaseToken) {
      const purchase = (await store.listValues<FakePurchase>('purchase/')).find(
        candidate => candidate.purchaseToken === purchaseToken,
      );
      if (
        !purchase ||
        purchase.status === 'expired' ||
        new Date(purchase.expiresAt) > clock.getCurrentTime()
      ) {
        return purchase ?? null;
      }
      return startPeriod({...purchase, status: nextStatus === 'expired' ? 'expired' : 'active'});
    },
  };
  return {router, verifier};
}
