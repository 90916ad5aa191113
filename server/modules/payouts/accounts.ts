import type {PayoutAccount} from '../../../domain/api/organizations';
import {paymentRoutes} from '../../../domain/api/payments';
import {buildRoutePath} from '../../../domain/api/route';
import type {AppContext} from '../../context';
import {generateCode} from '../../crypto';
import {runInTransaction} from '../../db/transaction';
import {defineJob} from '../../jobs/job';
import {sendNotification} from '../notifications/service';
import {getOrganization} from '../organizations/queries';
import {listOrganizerIds} from '../organizations/teamQueries';
import {getCallbackSigningKey} from '../payments/callbacks';
import {requireProcessor} from '../payments/purchases';
import {claimPayoutAccount, scheduleNextPoll, updatePayoutStatus} from './queries';

export const pollPayoutAccountJob = defineJob('poll_payout_account');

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

/** The processor sends no callback when onboarding completes, so a pending account is polled. */
export async function pollPayoutAccount(context: AppContext, orgId: string): Promise<void> {
  await scheduleNextPoll(context.db, orgId, context.clock.getCurrentTime());
  const {name, payoutAccountId, payoutStatus} = await getOrganization(context.db, orgId);
  if (
    payoutStatus !== 'pending' ||
    !(await context.paymentProcessor?.isAccountActive(payoutAccountId ?? ''))
  ) {
    return;
  }
  await runInTransaction(context, async transaction => {
    await updatePayoutStatus(transaction.db, orgId, 'active');
    await sendNotification(transaction, {
      userIds: await listOrganizerIds(transaction.db, orgId),
      eventId: null,
      kind: 'team',
      title: 'Payouts are active',
      body: `${name} can now take card payments.`,
      linkPath: `orgs/${orgId}/payouts`,
      deduplicationKey: `payout-account ${orgId}`,
    });
  });
}
