import type {AppContext} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {defineJob} from '../../jobs/job';
import {sendNotification} from '../notifications/service';
import {listOrganizerIds} from '../organizations/teamQueries';

interface PlanNotice {
  orgId: string;
  title: string;
  body: string;
  deduplicationKey?: string;
}

export const sendPlanNoticeJob = defineJob<PlanNotice>('send_plan_notice');

export function sendPlanNotice(context: AppContext, {orgId, ...content}: PlanNotice): Promise<void> {
  return runInTransaction(context, async transaction => {
    await sendNotification(transaction, {
      ...content,
      userIds: await listOrganizerIds(transaction.db, orgId),
      eventId: null,
      kind: 'plan',
      linkPath: `orgs/${orgId}/plan`,
      includeEmail: true,
    });
  });
}
