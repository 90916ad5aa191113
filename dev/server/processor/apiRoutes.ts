import {randomUUID} from 'node:crypto';
import express, {Router, type ErrorRequestHandler} from 'express';
import {z} from 'zod';
import {currencySchema} from '../../../domain/api/primitives';
import {sumBy} from '../../../domain/collections';
import {HttpError, requireFound} from '../../../server/http/errors';
import {parseInput} from '../../../server/http/validation';
import type {FakeProcessor, FakeProfile} from './FakeProcessor';

const identifierSchema = z.string().regex(/^[\w-]{1,64}$/);

const profileRequestSchema = z.object({
  profile_name: z.string(),
  payment_response_hash_key: z.string(),
  webhook_details: z.object({webhook_url: z.url()}),
});

const paymentRequestSchema = z.object({
  payment_id: identifierSchema,
  profile_id: identifierSchema,
  amount: z.int().positive(),
  currency: currencySchema,
  description: z.string(),
  return_url: z.url(),
  payment_link_config: z.object({seller_name: z.string()}),
});

const refundRequestSchema = z.object({
  payment_id: identifierSchema,
  refund_id: identifierSchema,
  amount: z.int().positive(),
});

const sendRouterError: ErrorRequestHandler = (error: unknown, _request, response, next) =>
  error instanceof HttpError
    ? response.status(error.status).json({
        error: {
          type: 'invalid_request',
          message: error.message,
          code: error.status === 404 ? 'HE_02' : error.code,
        },
      })
    : next(error);

/** The part of the payment router's HTTP API that the production adapter calls. */
export function createApiRouter(processor: FakeProcessor): Router {
  const {store, routerSettings} = processor;
  return Router()
    .use(express.json(), (request, _response, next) => {
      if (!processor.isAvailable) {
        throw new HttpError(503, 'HE_00', 'Service unavailable');
      }
      if (request.get('api-key') !== routerSettings.apiKey) {
        throw new HttpError(401, 'IR_01', 'API key not provided or invalid API key used');
      }
      next();
    })
    .post('/account/:accountId/business_profile', async (request, response) => {
      const profile: FakeProfile = {
        ...parseInput(profileRequestSchema, request.body),
        profile_id: `pro_${randomUUID()}`,
      };
      await store.setValue(`profile/${profile.profile_id}`, profile);
      response.json({...profile, merchant_id: routerSettings.merchantId, enable_payment_response_hash: true});
    })
    .get('/account/:accountId/connectors', async (_request, response) => {
      const activeProfiles = (await store.listValues<FakeProfile>('profile/')).filter(
        profile => profile.isActive,
      );
      response.json(
        activeProfiles.map(({profile_id}) => ({
          profile_id,
          connector_type: 'payment_processor',
          connector_name: 'fauxpay',
          merchant_connector_id: `mca_${profile_id}`,
          status: 'active',
          disabled: false,
        })),
      );
    })
    .post('/payments', async (request, response) => {
      const payment = parseInput(paymentRequestSchema, request.body);
      await processor.getProfile(payment.profile_id);
      if (
        !(await store.addValue(`payment/${payment.payment_id}`, {
          ...payment,
          status: 'requires_payment_method',
        }))
      ) {
        throw new HttpError(400, 'HE_01', 'The payment with the specified payment_id already exists');
      }
      response.json(await processor.buildPaymentResponse(payment.payment_id));
    })
    .get('/payments/:paymentId', async (request, response) => {
      response.json(await processor.buildPaymentResponse(request.params.paymentId));
    })
    .post('/payments/:paymentId/cancel', async (request, response) => {
      const payment = await processor.getPayment(request.params.paymentId);
      const isCancelled =
        payment.status === 'requires_payment_method' &&
        (await store.replaceValue(`payment/${payment.payment_id}`, payment, {
          ...payment,
          status: 'cancelled',
        }));
      if (!isCancelled) {
        throw new HttpError(400, 'IR_16', 'This payment can no longer be cancelled');
      }
      response.json(await processor.buildPaymentResponse(payment.payment_id));
    })
    .post('/refunds', async (request, response) => {
      const {payment_id, refund_id, amount} = parseInput(refundRequestSchema, request.body);
      const payment = await processor.getPayment(payment_id);
      const refunds = await processor.listRefunds(payment_id);
      if (refunds.some(refund => refund.refund_id === refund_id)) {
        throw new HttpError(400, 'HE_01', 'Duplicate refund request');
      }
      const refundedAmount = sumBy(refunds, refund => (refund.status === 'failed' ? 0 : refund.amount));
      if (refundedAmount + amount > (payment.amount_received ?? 0)) {
        throw new HttpError(400, 'IR_13', 'The refund amount exceeds the amount captured');
      }
      response.json(await processor.saveRefund(payment, {refund_id, amount, status: processor.refundStatus}));
    })
    .get('/refunds/:refundId', async (request, response) => {
      response.json(
        requireFound(
          (await processor.listRefunds()).find(refund => refund.refund_id === request.params.refundId),
        ),
      );
    })
    .use(sendRouterError);
}
