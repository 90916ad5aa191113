import type {Response} from 'express';
import type {TicketChanges} from '../../../domain/api/checkIns';
import type {Database} from '../../db/query';
import {streamBody} from '../../http/streamBody';
import {
  getTicketListHeader,
  listStaffTicketPage,
  listStaffTickets,
  type StaffTicketFilter,
  type TransactionSnapshot,
} from './queries';

const PAGE_SIZE = 1500;

interface ChangesRequest {
  eventId: string;
  userId: string;
  cursor?: string;
}

function parseSnapshot(cursor: string): TransactionSnapshot {
  const [xmin = '0', xmax = '0', activeXids] = cursor.split(':');
  return {xmin, xmax, activeXids: activeXids ? activeXids.split(',') : []};
}

/** The header's cursor is a snapshot taken before the tickets are read, so a change may repeat but is never skipped. */
async function resolveChangesRequest(db: Database, {eventId, userId, cursor}: ChangesRequest) {
  const header = await getTicketListHeader(db, eventId, userId);
  const snapshot = cursor ? parseSnapshot(cursor) : undefined;
  // A cursor ahead of the database predates a restore from backup, and gets the whole list.
  const isSnapshotUsable = snapshot && BigInt(snapshot.xmax) <= BigInt(parseSnapshot(header.cursor).xmax);
  return {header, filter: {eventId, snapshot: isSnapshotUsable ? snapshot : undefined}};
}

export async function listTicketChanges(db: Database, request: ChangesRequest): Promise<TicketChanges> {
  const {header, filter} = await resolveChangesRequest(db, request);
  return {...header, items: await listStaffTickets(db, filter)};
}

async function* generateListJson(
  db: Database,
  filter: StaffTicketFilter,
  header: object,
): AsyncGenerator<string> {
  yield `${JSON.stringify(header).slice(0, -1)},"items":[`;
  let previousCode: string | undefined = '';
  while (previousCode !== undefined) {
    const tickets = await listStaffTicketPage(db, filter, previousCode, PAGE_SIZE);
    if (tickets.length > 0) {
      yield (previousCode ? ',' : '') + JSON.stringify(tickets).slice(1, -1);
    }
    previousCode = tickets[PAGE_SIZE - 1]?.code;
  }
  yield ']}';
}

/**
 * Returns a delta shorter than a page. A longer one, or the whole list, is sent page by page to bound memory. A ticket
 * that changes between pages is newer than the header's cursor, so the next delta has it.
 */
export async function streamTicketChanges(
  db: Database,
  request: ChangesRequest,
  response: Response,
): Promise<TicketChanges> {
  const {header, filter} = await resolveChangesRequest(db, request);
  const items = filter.snapshot && (await listStaffTickets(db, filter, PAGE_SIZE));
  if (items && items.length < PAGE_SIZE) {
    return {...header, items};
  }
  await streamBody(response.type('json'), generateListJson(db, filter, header));
  // The router ignores the result of a handler that has sent its response.
  return {...header, items: []};
}
