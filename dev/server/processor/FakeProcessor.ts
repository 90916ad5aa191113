import {createHmac, randomUUID} from 'node:crypto';
import type {Currency} from '../../../domain/currencies';
import type {PaymentRouterSettings} from '../../../server/adapters/hyperswitch';
import {requireFound} from '../../../server/http/errors';
import type {PreviewSetting} from '../../shared/previewSettings';
import type {FakeStateStore} from '../fakeStateStore';

export const PROCESSOR_PATH = '/dev/processor';

export interface FakeProfile {
  profile_id: string;
  profile_name: string;
  payment_response_hash_key: string;
  webhook_details: {webhook_url: string};
  isActive?: boolean;
}

export interface FakePayment {
  payment_id: string;
  profile_id: string;
  status: string;
  amount: number;
  amount_received?: number;
  currency: Currency;
  description: string;
  return_url: string;
  payment_link_config: {seller_name: string};
}

interface FakeRefund {
  refund_id: string;
  payment_id: string;
  amount: number;
  currency: Currency;
  status: 'succeeded' | 'pending' | 'failed';
  connector: string;
}

const OUTCOME_STATUSES = {succeed: 'succeeded', decline: 'failed', pending: 'processing'};

/** The state of a payment router, in the field names of its API. */
export class FakeProcessor {
  readonly routerSettings: PaymentRouterSettings;
  /** The status that new refunds get. */
  refundStatus: FakeRefund['status'] = 'succeeded';
  /** While false, the API answers 503. */
  isAvailable = true;

  constructor(
    readonly store: FakeStateStore,
    serverUrl: string,
  ) {
    const baseUrl = serverUrl + PROCESSOR_PATH;
    this.routerSettings = {
      baseUrl,
      apiKey: 'dev_api_key',
      merchantId: 'dev_merchant',
      onboardingUrlTemplate: `${baseUrl}/onboarding/{accountId}`,
    };
  }

  async getProfile(profileId: string): Promise<FakeProfile> {
    return requireFound(await this.store.getValue<FakeProfile>(`profile/${profileId}`));
  }

  async activateProfile(profileId: string): Promise<void> {
    await this.store.setValue(`profile/${profileId}`, {
      ...(await this.getProfile(profileId)),
      isActive: true,
    });
  }

  async getPayment(paymentId: string): Promise<FakePayment> {
    return requireFound(await this.store.getValue<FakePayment>(`payment/${paymentId}`));
  }

  savePayment(payment: FakePayment): Promise<void> {
    return this.store.setValue(`payment/${payment.payment_id}`, payment);
  }

  listPayments(): Promise<FakePayment[]> {
    return this.store.listValues('payment/');
  }

  /** Lists one payment's refunds, or all. */
  listRefunds(paymentId = ''): Promise<FakeRefund[]> {
    return this.store.listValues(`refund/${paymentId}`);
  }

  async saveRefund(
    {payment_id, currency}: FakePayment,
    refund: Pick<FakeRefund, 'refund_id' | 'amount' | 'status'>,
  ): Promise<FakeRefund> {
    const savedRefund = {...refund, payment_id, currency, connector: 'fauxpay'};
    await this.store.setValue(`refund/${payment_id}/${refund.refund_id}`, savedRefund);
    return savedRefund;
  }

  async buildPaymentResponse(paymentId: string) {
    const payment = await this.getPayment(paymentId);
    const {merchantId, baseUrl} = this.routerSettings;
    return {
      ...payment,
      payment_link_config: undefined,
      merchant_id: merchantId,
      processor_merchant_id: merchantId,
      net_amount: payment.amount,
      amount_capturable: 0,
      payment_method: 'card',
      attempt_count: 1,
      payment_link: {link: `${baseUrl}/checkout/${paymentId}`, payment_link_id: `plink_${paymentId}`},
      refunds: await this.listRefunds(paymentId),
      disputes: await this.store.listValues(`dispute/${paymentId}`),
    };
  }

  /** Decides a payment whatever its status, as when a card is submitted just as the payment is cancelled. */
  async applyOutcome(
    paymentId: string,
    outcome: PreviewSetting<'payment'>,
    receivedAmount?: number,
  ): Promise<void> {
    const payment = await this.getPayment(paymentId);
    if (payment.status !== 'succeeded') {
      await this.savePayment({
        ...payment,
        status: OUTCOME_STATUSES[outcome],
        amount_received: outcome === 'succeed' ? (receivedAmount ?? payment.amount) : undefined,
      });
    }
  }

  /** Sends one signed event `callbackCount` times in parallel, and returns each delivery's HTTP status, 0 for none. */
  async sendCallbacks(paymentId: string, callbackCount = 1): Promise<number[]> {
    const payment = await this.buildPaymentResponse(paymentId);
    const profile = await this.getProfile(payment.profile_id);
    const body = JSON.stringify({
      merchant_id: payment.merchant_id,
      event_id: randomUUID(),
      event_type: `payment_${payment.status}`,
      timestamp: new Date().toISOString(),
      content: {type: 'payment_details', object: payment},
    });
    const headers = {
      'Content-Type': 'application/json',
      'X-Webhook-Signature-512': createHmac('sha512', profile.payment_response_hash_key)
        .update(body)
        .digest('hex'),
    };
    const deliverCallback = () =>
      fetch(profile.webhook_details.webhook_url, {method: 'POST', headers, body}).then(
        response => response.status,
        () => 0,
      );
    return Promise.all(Array.from({length: callbackCount}, deliverCallback));
  }
}
