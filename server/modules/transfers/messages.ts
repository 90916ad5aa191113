import type {Order} from '../../../domain/api/orders';
import type {AppContext, Transaction} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {createClaimLink} from '../accounts/claimLinks';
import {getEventSummary} from '../events/queries';
import {buildLeadNoticeBlocks} from '../leadSharing/notices';
import {findEmailOrganization} from '../notifications/queries';
import {sendNotification} from '../notifications/service';
import {enqueueEmails} from '../outbox/service';
import {buildOpenAppBlock} from '../system/appLinks';
import {buildEventBlock, buildJoinBlocks, buildTicketBlock} from '../tickets/emailBlocks';
import {getTicket} from '../tickets/queries';
import {buildTicketLinkPath} from '../tickets/service';
import {claimVoidNotification, type Transfer} from './queries';

/** Sends the recipient the QR code, the pass link and a claim link. */
export async function sendTransferMessages(
  transaction: Transaction,
  {buyerName, event}: Order,
  transfer: Transfer,
): Promise<void> {
  const {db, config} = transaction;
  const invitedUserId = transfer.recipientUserId;
  const claimPath = await createClaimLink(transaction, {
    kind: 'ticket',
    title: `Your ticket for ${event.title}`,
    subjectId: transfer.id,
    invitedUserId,
  });
  const heading = `${buyerName} sent you a ticket`;
  const joinBlocks = await buildJoinBlocks(transaction, event.id, invitedUserId);
  const instruction =
    joinBlocks.length > 0 && !event.address
      ? 'When it starts, join from this email.'
      : 'Show the QR code at the door.';
  await enqueueEmails(transaction, [
    {
      to: transfer.recipientEmail,
      subject: `${heading} for ${event.title}`,
      heading,
      organization: await findEmailOrganization(db, event.id),
      blocks: [
        {type: 'paragraph', text: `${instruction} You don’t need an account or the app.`},
        buildEventBlock(event),
        ...joinBlocks,
        buildTicketBlock(transaction, await getTicket(db, transfer.ticketId)),
        buildOpenAppBlock(config, claimPath),
        ...(await buildLeadNoticeBlocks(transaction, event.id, invitedUserId)),
        {
          type: 'footnote',
          text: 'In the Turnout app your ticket also works offline. Keep this email to yourself: anyone who has it can use the ticket.',
        },
      ],
    },
  ]);
  await sendNotification(transaction, {
    userIds: [invitedUserId],
    eventId: event.id,
    kind: 'ticket',
    title: 'You received a ticket',
    body: `You’re going to ${event.title}.`,
    linkPath: buildTicketLinkPath(event.id),
    deduplicationKey: `transfer:${transfer.id}`,
  });
}

export function notifyFormerHolder(
  transaction: Transaction,
  {event}: Order,
  userId: string | null,
): Promise<void> {
  return sendNotification(transaction, {
    userIds: [userId],
    eventId: event.id,
    kind: 'ticket',
    title: `Your ticket for ${event.title} was taken back`,
    body: 'The person who sent it has it again. Its QR code and wallet pass no longer work.',
    linkPath: `e/${event.code}`,
    includeEmail: true,
  });
}

/** A refund or cancellation is reported to the buyer by its order, and to the recipient here. */
export function notifyVoidedTransfer(context: AppContext, transferId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    const transfer = await claimVoidNotification(transaction.db, transferId);
    if (!transfer) {
      return;
    }
    const event = await getEventSummary(transaction.db, transfer.eventId);
    // An event's cancellation is announced to every holder.
    if (event.status === 'cancelled') {
      return;
    }
    await sendNotification(transaction, {
      userIds: [transfer.recipientUserId],
      eventId: event.id,
      kind: 'ticket',
      title: `Your ticket for ${event.title} is no longer valid`,
      body: 'The ticket that was sent to you has been cancelled or refunded. Its QR code and wallet pass no longer work.',
      linkPath: buildTicketLinkPath(event.id),
      includeEmail: true,
    });
  });
}
