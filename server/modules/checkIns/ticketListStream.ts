import type {Response} from 'express';
import type {TicketChanges} from '../../../domain/api/checkIns';
import type {Database} from '../../db/query';
import {streamBody} from '../../http/streamBody';
import {getTicketListHeader, listStaffTicketPage} from './queries';

const PAGE_SIZE = 1500;

async function* generateListJson(db: Database, eventId: string, header: object): AsyncGenerator<string> {
  yield `${JSON.stringify(header).slice(0, -1)},"items":[`;
  let previousCode: string | undefined = '';
  while (previousCode !== undefined) {
    const tickets = await listStaffTicketPage(db, eventId, previousCode, PAGE_SIZE);
    if (tickets.length > 0) {
      yield (previousCode ? ',' : '') + JSON.stringify(tickets).slice(1, -1);
    }
    previousCode = tickets[PAGE_SIZE - 1]?.code;
  }
  yield ']}';
}

/**
 * Sends the whole list as one `TicketChanges` document, page by page to bound memory. A ticket that changes
 * between pages is newer than the header's cursor, so the first delta has it.
 */
export async function streamTicketList(
  db: Database,
  eventId: string,
  userId: string,
  response: Response,
): Promise<TicketChanges> {
  const header = await getTicketListHeader(db, eventId, userId);
  await streamBody(response.type('json'), generateListJson(db, eventId, header));
  // The router ignores the result of a handler that has sent its response.
  return {...header, items: []};
}
