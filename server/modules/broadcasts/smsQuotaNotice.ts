import type {AppContext} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {findOrganizationName} from '../notifications/preferenceQueries';
import {sendNotification} from '../notifications/service';
import {listOrganizerIds} from '../organizations/teamQueries';
import {describeSmsQuota, formatUsageDate} from '../outbox/smsQuota';

/** Notifies each organizer at most once a day. */
export function sendSmsQuotaNotice(context: AppContext, orgId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    const {db, config, clock} = transaction;
    await sendNotification(transaction, {
      userIds: await listOrganizerIds(db, orgId),
      eventId: null,
      kind: 'broadcast',
      title: `${await findOrganizationName(db, orgId)} reached today’s SMS limit`,
      body: `Some texts weren’t sent. A broadcast lists them as failed, and you can retry them later. ${describeSmsQuota(config)}`,
      linkPath: 'notifications',
      deduplicationKey: `sms-quota:${orgId}:${formatUsageDate(clock.getCurrentTime())}`,
      includeEmail: true,
    });
  });
}
