import type {EventSummary} from '../../../domain/api/events';
import {formatBroadcastMessage, type BroadcastContent} from '../../../domain/broadcasts';
import type {ServerConfig} from '../../config';
import type {EmailMessage} from '../../templates/email';
import type {NotificationContent} from '../notifications/queries';
import {buildUnsubscribeUrl} from '../notifications/unsubscribe';
import {buildOpenAppBlock} from '../system/appLinks';

export function buildBroadcastEmail(
  config: ServerConfig,
  event: EventSummary,
  content: BroadcastContent,
  envelope: Pick<EmailMessage, 'to' | 'organization'>,
): EmailMessage {
  const {title, text} = formatBroadcastMessage(event, content);
  const unsubscribeUrl = buildUnsubscribeUrl(config, event.orgId, envelope.to);
  return {
    ...envelope,
    subject: title,
    heading: title,
    blocks: [
      {type: 'paragraph', text, hasLinks: true},
      buildOpenAppBlock(config, `e/${event.code}`, 'View the event'),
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
}

export function buildBroadcastNotification(
  event: EventSummary,
  content: BroadcastContent,
): NotificationContent {
  const {title, text} = formatBroadcastMessage(event, content);
  return {eventId: event.id, kind: 'broadcast', title, body: text, linkPath: 'notifications'};
}
