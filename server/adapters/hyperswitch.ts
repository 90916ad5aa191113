import {createHmac} from 'node:crypto';
import axios from 'axios';
import {z} from 'zod';
import type {PaymentStatus, RefundStatus} from '../../domain/api/payments';
import {colors} from '../../domain/brand/colors';
import {areSecretsEqual} from '../crypto';
import {readOptionalEnvironment} from '../environment';
import {ProcessorUnavailableError, type PaymentProcessor, type ProcessorPayment} from './paymentProcessor';

export interface PaymentRouterSettings {
  baseUrl: string;
  apiKey: string;
  merchantId: string;
  /** `{accountId}` in it is replaced with the organization's profile ID. */
  onboardingUrlTemplate: string;
}

const REQUEST_TIMEOUT_MS = 10_000;
const DUPLICATE_ID = 'HE_01';
const NOT_FOUND = 'HE_02';
const INVALID_STATE_CODES = ['IR_14', 'IR_16'];

/** Any other status, such as `review`, is undecided and maps to `processing`. */
const PAYMENT_STATUSES: Record<string, PaymentStatus> = {
  requires_payment_method: 'open',
  requires_confirmation: 'open',
  requires_customer_action: 'open',
  succeeded: 'succeeded',
  failed: 'failed',
  cancelled: 'cancelled',
  cancelled_post_capture: 'cancelled',
  expired: 'cancelled',
};

const refundSchema = z.object({
  refund_id: z.string(),
  amount: z.int(),
  status: z
    .string()
    .transform((status): RefundStatus =>
      status === 'succeeded' || status === 'failed' ? status : 'pending',
    ),
});

const disputeSchema = z.object({
  dispute_id: z.string(),
  amount: z.coerce.number(),
  dispute_status: z.string(),
});

const paymentSchema = z.object({
  status: z.string(),
  amount: z.int(),
  amount_received: z.int().nullish(),
  currency: z.string(),
  payment_link: z.object({link: z.string()}).nullish(),
  refunds: z.array(refundSchema).nullish(),
  disputes: z.array(disputeSchema).nullish(),
});

const connectorSchema = z.object({
  profile_id: z.string(),
  connector_type: z.string(),
  status: z.string(),
  disabled: z.boolean().nullish(),
});

const callbackSchema = z.object({content: z.object({object: z.object({payment_id: z.string()})})});

class HyperswitchError extends ProcessorUnavailableError {
  constructor(
    path: string,
    readonly httpStatus: number | undefined,
    readonly code: string | undefined,
  ) {
    super(`payment router request failed: path=${path} status=${httpStatus} code=${code}`);
  }
}

/** A rejection handler that runs `getFallback` for the error `codes` and rethrows any other error. */
function recoverFromCodes<Result>(codes: string[], getFallback: () => Result): (error: unknown) => Result {
  return error => {
    if (error instanceof HyperswitchError && codes.includes(error.code ?? '')) {
      return getFallback();
    }
    throw error;
  };
}

function parsePayment(responseBody: unknown): ProcessorPayment {
  const payment = paymentSchema.parse(responseBody);
  const lostDisputes = (payment.disputes ?? []).filter(dispute =>
    ['dispute_lost', 'dispute_accepted'].includes(dispute.dispute_status),
  );
  return {
    status: PAYMENT_STATUSES[payment.status] ?? 'processing',
    amountCents: payment.amount_received || payment.amount,
    currency: payment.currency,
    checkoutUrl: payment.payment_link?.link ?? null,
    refunds: [
      ...(payment.refunds ?? []).map(({refund_id, amount, status}) => ({
        reference: refund_id,
        amountCents: amount,
        status,
        isDispute: false,
      })),
      ...lostDisputes.map(({dispute_id, amount}) => ({
        reference: dispute_id,
        amountCents: amount,
        status: 'succeeded' as const,
        isDispute: true,
      })),
    ],
  };
}

/** Speaks the v1 HTTP API of Hyperswitch. An organization's account is a business profile. */
export function createPaymentProcessor(settings: PaymentRouterSettings): PaymentProcessor {
  const client = axios.create({
    baseURL: settings.baseUrl,
    headers: {'api-key': settings.apiKey},
    timeout: REQUEST_TIMEOUT_MS,
    maxRedirects: 0,
  });
  const accountPath = `/account/${encodeURIComponent(settings.merchantId)}`;

  /** Sends a GET, or a POST when `body` is given. */
  async function sendRequest(path: string, body?: object): Promise<unknown> {
    try {
      return (await client.request({method: body ? 'post' : 'get', url: path, data: body})).data;
    } catch (error) {
      if (!axios.isAxiosError<{error?: {code?: string}} | undefined>(error)) {
        throw error;
      }
      throw new HyperswitchError(
        path,
        error.response?.status,
        error.response?.data?.error?.code ?? error.code,
      );
    }
  }

  const retrievePayment = (paymentId: string) => sendRequest(`/payments/${paymentId}?force_sync=true`);

  return {
    async createAccount({name, callbackUrl, signingKey}) {
      const profile = await sendRequest(`${accountPath}/business_profile`, {
        profile_name: name,
        enable_payment_response_hash: true,
        payment_response_hash_key: signingKey,
        // Empty lists select the router's default events.
        webhook_details: {
          webhook_url: callbackUrl,
          payment_statuses_enabled: [],
          refund_statuses_enabled: [],
        },
      });
      return z.object({profile_id: z.string()}).parse(profile).profile_id;
    },

    async isAccountActive(accountId) {
      const connectors = z.array(connectorSchema).parse(await sendRequest(`${accountPath}/connectors`));
      return connectors.some(
        ({profile_id, connector_type, status, disabled}) =>
          profile_id === accountId &&
          connector_type === 'payment_processor' &&
          status === 'active' &&
          !disabled,
      );
    },

    getOnboardingUrl: accountId =>
      settings.onboardingUrlTemplate.replace('{accountId}', encodeURIComponent(accountId)),

    createPayment: request =>
      sendRequest('/payments', {
        payment_id: request.paymentId,
        profile_id: request.accountId,
        amount: request.amountCents,
        currency: request.currency,
        description: request.description,
        payment_link: true,
        payment_link_config: {seller_name: request.sellerName, theme: colors.primary},
        confirm: false,
        capture_method: 'automatic',
        return_url: request.returnUrl,
        session_expiry: Math.max(60, Math.ceil(request.expirySeconds)),
      })
        .catch(recoverFromCodes([DUPLICATE_ID], () => retrievePayment(request.paymentId)))
        .then(parsePayment),

    findPayment: paymentId =>
      retrievePayment(paymentId).then(
        parsePayment,
        recoverFromCodes([NOT_FOUND], () => undefined),
      ),

    async cancelPayment(paymentId) {
      await sendRequest(`/payments/${paymentId}/cancel`, {cancellation_reason: 'abandoned'}).catch(
        recoverFromCodes([NOT_FOUND, ...INVALID_STATE_CODES], () => undefined),
      );
    },

    async createRefund({paymentId, reference, amountCents}) {
      try {
        const refund = await sendRequest('/refunds', {
          payment_id: paymentId,
          refund_id: reference,
          amount: amountCents,
        });
        return refundSchema.parse(refund).status;
      } catch (error) {
        if (!(error instanceof HyperswitchError && error.httpStatus === 400)) {
          throw error;
        }
        // A repeated request is refused too, as a duplicate or as exceeding the remaining amount.
        return sendRequest(`/refunds/${reference}?force_sync=true`).then(
          refund => refundSchema.parse(refund).status,
          recoverFromCodes([NOT_FOUND], () => 'failed' as const),
        );
      }
    },

    verifyCallback(body, headers, signingKey) {
      const expectedSignature = createHmac('sha512', signingKey).update(body).digest('hex');
      if (!areSecretsEqual(String(headers['x-webhook-signature-512']), expectedSignature)) {
        return undefined;
      }
      return {
        paymentId: callbackSchema.safeParse(JSON.parse(body.toString())).data?.content.object.payment_id,
      };
    },
  };
}

export function loadPaymentProcessor(): PaymentProcessor | null {
  const environment = readOptionalEnvironment(
    z.object({
      PAYMENT_ROUTER_URL: z.url(),
      PAYMENT_ROUTER_API_KEY: z.string(),
      PAYMENT_ROUTER_MERCHANT_ID: z.string(),
      PAYOUT_ONBOARDING_URL: z.url(),
    }),
  );
  return (
    environment &&
    createPaymentProcessor({
      baseUrl: environment.PAYMENT_ROUTER_URL,
      apiKey: environment.PAYMENT_ROUTER_API_KEY,
      merchantId: environment.PAYMENT_ROUTER_MERCHANT_ID,
      onboardingUrlTemplate: environment.PAYOUT_ONBOARDING_URL,
    })
  );
}
