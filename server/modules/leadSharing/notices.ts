import {leadRoutes} from '../../../domain/api/leads';
import {buildRoutePath} from '../../../domain/api/route';
import {LEAD_SHARING_NOTICE} from '../../../domain/leads';
import type {ServerConfig} from '../../config';
import type {AppContext} from '../../context';
import {deriveSecret} from '../../crypto';
import {runInTransaction} from '../../db/transaction';
import {defineJob} from '../../jobs/job';
import type {EmailBlock} from '../../templates/emailBlocks';
import {getEventSummary} from '../events/queries';
import {findEmailOrganization} from '../notifications/queries';
import {sendNotification} from '../notifications/service';
import {enqueueEmails} from '../outbox/service';
import {buildTicketLinkPath} from '../tickets/service';
import {claimLeadAnnouncement, getLeadSharing, listTicketHolders} from './queries';

export const announceLeadScanningJob = defineJob('announce_lead_scanning');

export function signOptOutToken(config: ServerConfig, eventId: string, userId: string): string {
  return deriveSecret(config, 'lead opt-out', `${eventId}.${userId}`);
}

function buildOptOutLink(
  config: ServerConfig,
  eventId: string,
  userId: string,
): {label: string; url: string} {
  const params = {eventId, userId, token: signOptOutToken(config, eventId, userId)};
  return {
    label: 'Turn off sharing with sponsors',
    url: config.publicUrl + buildRoutePath(leadRoutes.getLeadOptOutPage, {params}),
  };
}

/** The notice and opt-out link for a holder's ticket email; empty when the event has no lead scanning. */
export async function buildLeadNoticeBlocks(
  {db, config}: AppContext,
  eventId: string,
  holderUserId: string | null,
): Promise<EmailBlock[]> {
  return holderUserId && (await getLeadSharing(db, eventId, holderUserId)).hasLeadScanning
    ? [{type: 'footnote', text: LEAD_SHARING_NOTICE, link: buildOptOutLink(config, eventId, holderUserId)}]
    : [];
}

/** Notifies the event's holders whose ticket email predates its lead scanning. */
export function announceLeadScanning(context: AppContext, eventId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    const {db, config} = transaction;
    if (!(await claimLeadAnnouncement(db, eventId))) {
      return;
    }
    const holders = await listTicketHolders(db, eventId);
    const title = `Sponsors may ask to scan your ticket at ${(await getEventSummary(db, eventId)).title}`;
    const body = `${LEAD_SHARING_NOTICE} You can turn that off at any time.`;
    const organization = await findEmailOrganization(db, eventId);
    await sendNotification(transaction, {
      userIds: holders.map(({id}) => id),
      eventId,
      kind: 'ticket',
      title,
      body,
      linkPath: buildTicketLinkPath(eventId),
    });
    const emails = holders.flatMap(({id, email}) => {
      const blocks: EmailBlock[] = [
        {type: 'paragraph', text: body},
        {type: 'button', ...buildOptOutLink(config, eventId, id)},
      ];
      return email ? {to: email, subject: title, heading: 'Sharing with sponsors', organization, blocks} : [];
    });
    await enqueueEmails(transaction, emails, {priority: 'bulk'});
  });
}
