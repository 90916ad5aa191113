import type {IncomingHttpHeaders} from 'node:http';
import {idSchema} from '../../../domain/api/primitives';
import type {AppContext} from '../../context';
import {deriveSecret} from '../../crypto';
import {UnauthenticatedError} from '../../http/errors';
import {requireProcessor} from './purchases';
import {findOrganizationPayment} from './queries';
import {reconcilePayment} from './reconciliation';

export function getCallbackSigningKey({config}: AppContext, orgId: string): string {
  return deriveSecret(config, 'payment-callback', orgId);
}

/** A callback only names a payment; its state is retrieved, so duplicate and reordered callbacks are harmless. */
export async function processCallback(
  context: AppContext,
  orgId: string,
  body: Buffer,
  headers: IncomingHttpHeaders,
): Promise<void> {
  const callback = requireProcessor(context).verifyCallback(
    body,
    headers,
    getCallbackSigningKey(context, orgId),
  );
  if (!callback) {
    throw new UnauthenticatedError('The callback’s signature is not valid.');
  }
  const paymentId = idSchema.safeParse(callback.paymentId).data;
  if (paymentId && (await findOrganizationPayment(context.db, orgId, paymentId))) {
    await reconcilePayment(context, paymentId);
  }
}
