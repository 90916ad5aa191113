import type {EventSummary} from '../../../domain/api/events';
import type {Ticket} from '../../../domain/api/tickets';
import {formatEventDays, formatEventHours} from '../../../domain/time';
import type {AppContext} from '../../context';
import type {EmailBlock} from '../../templates/emailBlocks';
import {buildPersonalJoinUrl} from '../events/joinLinks';
import {isEventOnline} from '../events/queries';
import {buildPassUrl} from './passLinks';

export function buildEventBlock(event: EventSummary): EmailBlock {
  const rows = [
    {label: 'When', value: `${formatEventDays(event)}\n${formatEventHours(event)}`},
    {label: 'Where', value: `${event.venue}\n${event.address}`.trim()},
  ];
  return {type: 'table', title: event.title, rows: rows.filter(row => row.value)};
}

/** The holder's personal link to an online event; no block for any other event. */
export async function buildJoinBlocks(
  {db, config}: AppContext,
  eventId: string,
  holderUserId: string | null,
): Promise<EmailBlock[]> {
  return holderUserId && (await isEventOnline(db, eventId))
    ? [{type: 'button', label: 'Join online', url: buildPersonalJoinUrl(config, eventId, holderUserId)}]
    : [];
}

/** Holds the token and the pass link, so only the ticket's holder may receive it. */
export function buildTicketBlock({config, wallet}: AppContext, ticket: Ticket): EmailBlock {
  const {holderName, tierName, code, qrToken} = ticket;
  return {
    type: 'ticket',
    holderName,
    tierName,
    code,
    qrToken,
    passUrl: wallet && buildPassUrl(config, ticket),
  };
}
