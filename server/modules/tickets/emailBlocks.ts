import type {EventSummary} from '../../../domain/api/events';
import type {Ticket} from '../../../domain/api/tickets';
import {formatEventDays, formatEventHours} from '../../../domain/time';
import type {EmailBlock} from '../../templates/emailBlocks';

export function buildEventBlock(event: EventSummary): EmailBlock {
  const rows = [
    {label: 'When', value: `${formatEventDays(event)}\n${formatEventHours(event)}`},
    {label: 'Where', value: `${event.venue}\n${event.address}`.trim()},
  ];
  return {type: 'table', title: event.title, rows: rows.filter(row => row.value)};
}

export function buildTicketBlock({holderName, tierName, code, qrToken}: Ticket): EmailBlock {
  return {type: 'ticket', holderName, tierName, code, qrToken};
}
