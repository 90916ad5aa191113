import {z} from 'zod';
import {checkInMethodSchema, checkInSchema, checkInUndoSchema, type StaffTicket} from '../api/checkIns';
import {timestampSchema} from '../api/primitives';

const pendingCheckInSchema = checkInSchema.extend({
  kind: z.literal('scan'),
  revision: z.int(),
  method: checkInMethodSchema,
});
export type PendingCheckIn = z.infer<typeof pendingCheckInSchema>;

const pendingUndoSchema = checkInUndoSchema.extend({
  kind: z.literal('undo'),
  /** The time of the undone scan, by which it is recognized in a cached ticket. */
  scannedAt: timestampSchema,
});

export const pendingItemSchema = z.discriminatedUnion('kind', [pendingCheckInSchema, pendingUndoSchema]);
export type PendingItem = z.infer<typeof pendingItemSchema>;

/** A ticket as one scanner sees it. The details are absent while it is known only from its signed token. */
export type LocalTicket = Pick<StaffTicket, 'id' | 'revision' | 'status' | 'checkedInAt'> &
  Partial<StaffTicket>;

/**
 * Predicts what the server will make of a ticket once `pendingItems`, all of that ticket, are merged. A signed
 * revision above the cached one supersedes it, unless the ticket is void.
 */
export function resolveLocalTicket(
  id: string,
  cachedTicket: StaffTicket | undefined,
  pendingItems: readonly PendingItem[],
  signedRevision = 0,
): LocalTicket {
  if (cachedTicket?.status === 'void') {
    return cachedTicket;
  }
  const scans = pendingItems.filter(item => item.kind === 'scan');
  const undos = pendingItems.filter(item => item.kind === 'undo');
  const revision = Math.max(signedRevision, cachedTicket?.revision ?? 0, ...scans.map(scan => scan.revision));
  const currentTicket = cachedTicket?.revision === revision ? cachedTicket : undefined;
  const scanTimes = scans
    .filter(scan => scan.revision === revision && !undos.some(undo => undo.checkInId === scan.id))
    .map(scan => scan.at);
  if (currentTicket?.checkedInAt && !undos.some(undo => undo.scannedAt === currentTicket.checkedInAt)) {
    scanTimes.push(currentTicket.checkedInAt);
  }
  const [checkedInAt = null] = scanTimes.sort();
  return {
    ...currentTicket,
    id,
    tierId: cachedTicket?.tierId,
    revision,
    status: checkedInAt ? 'checked_in' : 'valid',
    checkedInAt,
  };
}
