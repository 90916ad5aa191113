import {randomUUID} from 'node:crypto';
import type {
  CheckIn,
  CheckInBatch,
  CheckInLogQuery,
  CheckInMethod,
  CheckInResult,
  CheckInUndo,
} from '../../../domain/api/checkIns';
import {CHECK_IN_ROLES, hasAnyRole} from '../../../domain/roles';
import type {AppContext} from '../../context';
import {buildCursorPage} from '../../db/pagination';
import {runInTransaction} from '../../db/transaction';
import type {AccessGrant} from '../../http/authorization';
import {ForbiddenError, NotFoundError} from '../../http/errors';
import {listLogEntries, listMemberRoles, mergeItems, updateStaffPinHash, type MergedItem} from './queries';

const LOG_PAGE_SIZE = 100;

function buildCheckInResult({id, outcome, at, checkedInAt}: MergedItem): CheckInResult {
  const details = {id, at: at ?? undefined, checkedInAt};
  return outcome === 'accepted' || outcome === 'duplicate'
    ? {...details, result: outcome}
    : {...details, result: 'rejected', reason: outcome};
}

function isValidItem(item: {id: string}): item is CheckIn | CheckInUndo {
  return 'ticketId' in item;
}

/** Returns one result for each scan, then one for each undo, in the order of the batch. */
export async function mergeCheckIns(
  context: AppContext,
  actorId: string | null,
  {eventId, checkIns, undos = []}: CheckInBatch,
): Promise<CheckInResult[]> {
  const items = [...checkIns, ...undos];
  const mergeValidItems = ({db, clock}: AppContext) =>
    mergeItems(db, eventId, actorId, clock.getCurrentTime(), items.filter(isValidItem));
  // Locking several tickets can deadlock with a refund, and runInTransaction retries that.
  const mergedItems = await (items.length > 1
    ? runInTransaction(context, mergeValidItems)
    : mergeValidItems(context));
  const resultsById = new Map(mergedItems.map(item => [item.id, buildCheckInResult(item)]));
  return items.map(
    item =>
      resultsById.get(item.id) ?? {
        id: item.id,
        result: 'rejected',
        reason: isValidItem(item) ? 'unknown_ticket' : 'invalid',
        checkedInAt: null,
      },
  );
}

interface ServerCheckIn {
  eventId: string;
  ticketIds: readonly string[];
  actorId: string | null;
  method: CheckInMethod;
}

/** Checks tickets in at the current time, without a scanner. One that is already in gets a duplicate in the log. */
export function checkInTickets(
  context: AppContext,
  {eventId, ticketIds, actorId, method}: ServerCheckIn,
): Promise<CheckInResult[]> {
  const at = context.clock.getCurrentTime().toISOString();
  const checkIns = ticketIds.map(ticketId => ({id: randomUUID(), ticketId, at, deviceId: 'server', method}));
  return mergeCheckIns(context, actorId, {eventId, checkIns});
}

export async function listCheckInLog({db}: AppContext, eventId: string, query: CheckInLogQuery) {
  const entries = await listLogEntries(db, eventId, query, LOG_PAGE_SIZE + 1);
  return buildCursorPage(entries, LOG_PAGE_SIZE, 'id');
}

export async function resetStaffPin(
  {db}: AppContext,
  grant: AccessGrant,
  userId: string,
  pinHash: string,
): Promise<void> {
  const memberRoles = await listMemberRoles(db, grant.orgId, userId);
  if (!hasAnyRole(memberRoles, CHECK_IN_ROLES)) {
    throw new NotFoundError('That person isn’t on the check-in team.');
  }
  // The PIN unlocks a device on which the member is signed in.
  if (memberRoles.includes('owner') && !grant.roles.includes('owner')) {
    throw new ForbiddenError('Only an owner can reset an owner’s PIN.');
  }
  await updateStaffPinHash(db, grant.orgId, userId, pinHash);
}
