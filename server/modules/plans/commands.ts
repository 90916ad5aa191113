import {randomUUID} from 'node:crypto';
import moment from 'moment-timezone';
import {PLAN_CONFIGURATION} from '../../../domain/plans';
import type {Database} from '../../db/query';
import {ConfigurationError} from '../../environment';
import {enqueueJob} from '../../jobs/job';
import {lockOrganization} from '../organizations/queries';
import {listPendingDiscountRequests, settleDiscountRequest} from './discountQueries';
import {sendPlanNoticeJob} from './notices';
import {getPlanRecord, searchPlanRecords, upsertSubscription} from './queries';
import {refreshPlanJob} from './subscriptions';

const MAX_MONTH_COUNT = 120;

interface CommandContext {
  /** A connection inside a transaction. */
  db: Database;
  now: Date;
}

interface OperatorCommand {
  name: string;
  /** An optional parameter is written in square brackets. */
  parameters: string[];
  summary: string;
  /** The result is printed as JSON. */
  run(context: CommandContext, ...args: string[]): Promise<unknown>;
}

async function listOrganizations({db, now}: CommandContext, searchText = '') {
  return (await searchPlanRecords(db, searchText, now)).map(record => ({
    ...record,
    purchaseToken: undefined,
  }));
}

async function lockExistingOrganization({db, now}: CommandContext, orgId: string) {
  if (!(await searchPlanRecords(db, orgId, now)).some(({id}) => id === orgId)) {
    throw new ConfigurationError(`organization not found: orgId=${orgId}`);
  }
  await lockOrganization(db, orgId);
  return getPlanRecord(db, orgId, now);
}

/** Adds `monthCount` months after the time already granted; null ends the subscription now. */
async function changeSubscription(context: CommandContext, orgId: string, monthCount: number | null) {
  const {db, now} = context;
  const {subscription, trialEndsAt} = await lockExistingOrganization(context, orgId);
  if (subscription?.source === 'store' && subscription.status !== 'expired') {
    throw new ConfigurationError(`the subscription is managed by an app store: orgId=${orgId}`);
  }
  if (monthCount === null && subscription?.status !== 'active') {
    throw new ConfigurationError(`no subscription is active: orgId=${orgId}`);
  }
  const periodStart = moment.max(
    [now, trialEndsAt, subscription?.expiresAt].map(instant => moment.utc(instant ?? now)),
  );
  const expiresAt = (monthCount === null ? now : periodStart.add(monthCount, 'months')).toISOString();
  await upsertSubscription(db, {
    orgId,
    status: monthCount === null ? 'expired' : 'active',
    purchaseToken: null,
    expiresAt,
  });
  await enqueueJob(db, refreshPlanJob, {id: orgId});
  return listOrganizations(context, orgId);
}

function parseMonthCount(text: string): number {
  if (!/^[1-9]\d*$/.test(text) || Number(text) > MAX_MONTH_COUNT) {
    throw new ConfigurationError(`MONTHS must be an integer from 1 to ${MAX_MONTH_COUNT}: value=${text}`);
  }
  return Number(text);
}

async function decideDiscount(context: CommandContext, orgId: string, rejectionReason: string | null = null) {
  const {name} = await lockExistingOrganization(context, orgId);
  if (!(await settleDiscountRequest(context.db, orgId, rejectionReason))) {
    throw new ConfigurationError(`no discount request is pending: orgId=${orgId}`);
  }
  const content =
    rejectionReason === null
      ? {
          title: 'Your discount is approved',
          body: `${name} now gets ${PLAN_CONFIGURATION.discountPercent}% off the Paid plan.`,
        }
      : {title: `We couldn’t verify ${name} for the discount`, body: rejectionReason};
  await enqueueJob(context.db, sendPlanNoticeJob, {...content, orgId, deduplicationKey: randomUUID()});
  return listOrganizations(context, orgId);
}

export const planCommands: OperatorCommand[] = [
  {
    name: 'list-organizations',
    parameters: ['[SEARCH]'],
    summary: 'List organizations and their plans',
    run: listOrganizations,
  },
  {
    name: 'activate-plan',
    parameters: ['ORG_ID', 'MONTHS'],
    summary: 'Start or extend the paid plan',
    run: (context, orgId, months) => changeSubscription(context, orgId, parseMonthCount(months)),
  },
  {
    name: 'deactivate-plan',
    parameters: ['ORG_ID'],
    summary: 'End an activated plan now',
    run: (context, orgId) => changeSubscription(context, orgId, null),
  },
  {
    name: 'list-discount-requests',
    parameters: [],
    summary: 'List pending discount requests',
    run: ({db}) => listPendingDiscountRequests(db),
  },
  {
    name: 'approve-discount',
    parameters: ['ORG_ID'],
    summary: 'Approve a pending request',
    run: decideDiscount,
  },
  {
    name: 'reject-discount',
    parameters: ['ORG_ID', 'REASON'],
    summary: 'Reject a pending request; the organizers see REASON',
    run: decideDiscount,
  },
];
