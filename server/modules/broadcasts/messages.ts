import type {EventSummary} from '../../../domain/api/events';
import {formatBroadcastMessage, type BroadcastContent} from '../../../domain/broadcasts';
import {isEventOpen} from '../../../domain/availability';
import type {AppContext} from '../../context';
import type {EmailMessage} from '../../templates/email';
import {buildPersonalJoinUrl} from '../events/joinLinks';
import {isEventOnline} from '../events/queries';
import {findEmailOrganization, type NotificationContent} from '../notifications/queries';
import {buildUnsubscribeUrl} from '../notifications/unsubscribe';
import {buildOpenAppBlock} from '../system/appLinks';

/** Until an online event ends, the email's button is the recipient's personal join link. */
export async function createBroadcastEmailBuilder(
  {db, config, clock}: AppContext,
  event: EventSummary,
  content: BroadcastContent,
): Promise<(to: string, userId: string | null) => EmailMessage> {
  const {title, text} = formatBroadcastMessage(event, content);
  const organization = await findEmailOrganization(db, event.id);
  const isJoinable =
    isEventOpen(event, clock.getCurrentTime().getTime()) && (await isEventOnline(db, event.id));
  return (to, userId) => {
    const unsubscribeUrl = buildUnsubscribeUrl(config, event.orgId, to);
    return {
      to,
      organization,
      subject: title,
      heading: title,
      blocks: [
        {type: 'paragraph', text, hasLinks: true},
        isJoinable && userId
          ? {type: 'button', label: 'Join online', url: buildPersonalJoinUrl(config, event.id, userId)}
          : buildOpenAppBlock(config, `e/${event.code}`, 'View the event'),
        {
          type: 'footnote',
          text: `You’re getting this because you have a ticket to ${event.title}.`,
          link: {label: 'Unsubscribe', url: unsubscribeUrl},
        },
      ],
      headers: {
        'List-Unsubscribe': `<${unsubscribeUrl}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      },
    };
  };
}

export function buildBroadcastNotification(
  event: EventSummary,
  content: BroadcastContent,
): NotificationContent {
  const {title, text} = formatBroadcastMessage(event, content);
  return {eventId: event.id, kind: 'broadcast', title, body: text, linkPath: 'notifications'};
}
