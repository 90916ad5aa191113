import {randomUUID} from 'node:crypto';
import express, {Router} from 'express';
import {z} from 'zod';
import {parseInput} from '../../../server/http/validation';
import {PREVIEW_SETTINGS} from '../../shared/previewSettings';
import type {FakeProcessor} from './FakeProcessor';

const outcomeSchema = z.object({
  outcome: z.enum(PREVIEW_SETTINGS.payment),
  callbackCount: z.int().min(0).max(100).default(1),
  receivedAmount: z.int().positive().optional(),
});
const behaviorSchema = z
  .object({refundStatus: z.enum(['succeeded', 'pending', 'failed']), isAvailable: z.boolean()})
  .partial();
const reversalSchema = outcomeSchema
  .pick({callbackCount: true})
  .extend({kind: z.enum(['refund', 'dispute']), amount: z.int().positive()});

/** Routes under `/dev/payments` that simulate the card holder, the bank and the processor's dashboard. */
export function createControlRouter(processor: FakeProcessor): Router {
  return Router()
    .use(express.json())
    .post('/behavior', (request, response) => {
      const {refundStatus, isAvailable} = Object.assign(processor, parseInput(behaviorSchema, request.body));
      response.json({refundStatus, isAvailable});
    })
    .post('/pending', async (request, response) => {
      const {outcome} = parseInput(outcomeSchema, request.body);
      const payments = (await processor.listPayments()).filter(({status}) => status === 'processing');
      const refunds = (await processor.listRefunds()).filter(({status}) => status === 'pending');
      for (const {payment_id} of payments) {
        await processor.applyOutcome(payment_id, outcome);
      }
      for (const refund of refunds) {
        await processor.saveRefund(await processor.getPayment(refund.payment_id), {
          ...refund,
          status: outcome === 'succeed' ? 'succeeded' : 'failed',
        });
      }
      await Promise.all([...payments, ...refunds].map(({payment_id}) => processor.sendCallbacks(payment_id)));
      response.json({decidedCount: payments.length + refunds.length});
    })
    .post('/:intentId', async ({params, body}, response) => {
      const {outcome, callbackCount, receivedAmount} = parseInput(outcomeSchema, body);
      await processor.applyOutcome(params.intentId, outcome, receivedAmount);
      response.json({callbackStatuses: await processor.sendCallbacks(params.intentId, callbackCount)});
    })
    .post('/:intentId/reversals', async ({params, body}, response) => {
      const {kind, amount, callbackCount} = parseInput(reversalSchema, body);
      const payment = await processor.getPayment(params.intentId);
      if (kind === 'refund') {
        await processor.saveRefund(payment, {refund_id: `ref_${randomUUID()}`, amount, status: 'succeeded'});
      } else {
        const disputeId = `dp_${randomUUID()}`;
        await processor.store.setValue(`dispute/${params.intentId}`, {
          dispute_id: disputeId,
          connector_dispute_id: disputeId,
          amount: String(amount),
          dispute_stage: 'dispute',
          dispute_status: 'dispute_lost',
          connector_status: 'lost',
          created_at: new Date().toISOString(),
        });
      }
      response.json({callbackStatuses: await processor.sendCallbacks(params.intentId, callbackCount)});
    });
}
