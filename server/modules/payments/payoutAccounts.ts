import type {PayoutAccount} from '../../../domain/api/organizations';
import {paymentRoutes} from '../../../domain/api/payments';
import {buildRoutePath} from '../../../domain/api/route';
import type {AppContext} from '../../context';
import {deriveSecret, generateCode} from '../../crypto';
import {getOrganization} from '../organizations/queries';
import {requireProcessor} from './purchases';
import {claimPayoutAccount, updatePayoutStatus} from './queries';

export function getCallbackSigningKey({config}: AppContext, orgId: string): string {
  return deriveSecret(config, 'payment-callback', orgId);
}

async function createProcessorAccount(
  context: AppContext,
  orgId: string,
  organizationName: string,
): Promise<string> {
  const accountId = await requireProcessor(context).createAccount({
    // The processor requires a unique name of at most 64 characters.
    name: `${Array.from(organizationName).slice(0, 50).join('')} (${generateCode(6)})`,
    callbackUrl:
      context.config.publicUrl + buildRoutePath(paymentRoutes.receivePaymentCallback, {params: {orgId}}),
    signingKey: getCallbackSigningKey(context, orgId),
  });
  return claimPayoutAccount(context.db, orgId, accountId);
}

/** Creates the organization's account at the processor if it has none, and refreshes its status. */
export async function setUpPayoutAccount(context: AppContext, orgId: string): Promise<PayoutAccount> {
  const processor = requireProcessor(context);
  const organization = await getOrganization(context.db, orgId);
  const accountId =
    organization.payoutAccountId ?? (await createProcessorAccount(context, orgId, organization.name));
  const status = (await processor.isAccountActive(accountId)) ? 'active' : 'pending';
  await updatePayoutStatus(context.db, orgId, status);
  return {status, onboardingUrl: processor.getOnboardingUrl(accountId)};
}
