import {z} from 'zod';
import {CHECK_IN_ROLES} from '../roles';
import {STAFF_PIN_HASH_PATTERN} from '../staffPin';
import {requireOrganizer, requireRole} from './access';
import {eventSummarySchema} from './events';
import {createListSchema, createRequiredTextSchema, idSchema, timestampSchema} from './primitives';
import {defineRoute} from './route';
import {ticketSchema} from './tickets';

const MAX_CHECK_IN_BATCH_SIZE = 1000;
const BATCH_SIZE_MESSAGE = 'Send at most 1,000 check-ins at a time.';

export const checkInMethodSchema = z.enum([
  'scan',
  'search',
  'walk_in',
  'kiosk_scan',
  'kiosk_name',
  'online',
]);
export type CheckInMethod = z.infer<typeof checkInMethodSchema>;

/** What a scanner knows of a ticket: no token and no contact details. */
const staffTicketSchema = ticketSchema
  .pick({id: true, holderName: true, code: true, revision: true, status: true, checkedInAt: true})
  .extend({
    tierId: idSchema,
    /** Null when it equals `holderName`. */
    buyerName: z.string().nullable(),
  });
export type StaffTicket = z.infer<typeof staffTicketSchema>;

const scannerConfigSchema = z.object({
  event: eventSummarySchema,
  /** Both values are in hex. */
  verificationKey: z.object({keyId: z.string(), publicKey: z.string()}),
  /** By tier ID. */
  tierNames: z.record(z.string(), z.string()),
});
export type ScannerConfig = z.infer<typeof scannerConfigSchema>;

const ticketChangesSchema = scannerConfigSchema.extend({
  items: z.array(staffTicketSchema),
  cursor: z.string(),
  /** The hash of the caller's own staff PIN. */
  staffPinHash: z.string().nullable(),
});
export type TicketChanges = z.infer<typeof ticketChangesSchema>;

const changeCursorSchema = z
  .string()
  .regex(/^\d{1,18}:\d{1,18}:(\d{1,18}(,\d{1,18})*)?$|^$/, 'Use a cursor from an earlier response.');

export const checkInSchema = z.object({
  id: idSchema,
  ticketId: idSchema,
  at: timestampSchema,
  // PostgreSQL refuses a lone surrogate, which would fail the whole batch.
  deviceId: createRequiredTextSchema(100, 'Name the device.').refine(text => !/[\ud800-\udfff]/u.test(text)),
  /** The revision in the scanned token. Defaults to the ticket's current one. */
  revision: z.int32().nullish(),
  method: checkInMethodSchema.optional(),
});
export type CheckIn = z.infer<typeof checkInSchema>;

export const checkInUndoSchema = checkInSchema
  .pick({id: true, ticketId: true, at: true, deviceId: true})
  .extend({checkInId: idSchema});
export type CheckInUndo = z.infer<typeof checkInUndoSchema>;

/** An item that has an ID but is otherwise invalid parses to that ID alone, so that it fails by itself. */
function createBatchItemsSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z
    .array(z.union([itemSchema, z.object({id: idSchema})], 'Give each item a UUID.'))
    .max(MAX_CHECK_IN_BATCH_SIZE, BATCH_SIZE_MESSAGE);
}

const checkInBatchSchema = z.object({
  eventId: idSchema,
  checkIns: createBatchItemsSchema(checkInSchema),
  undos: createBatchItemsSchema(checkInUndoSchema).optional(),
  /** Adds `changes` to the response, which saves a scanner its next request. */
  cursor: changeCursorSchema.optional(),
});
export type CheckInBatch = z.infer<typeof checkInBatchSchema>;

const checkInResultSchema = z.object({
  id: idSchema,
  result: z.enum(['accepted', 'duplicate', 'rejected']),
  reason: z.enum(['void', 'transferred', 'undone', 'unknown_ticket', 'invalid']).optional(),
  /** The item's time as stored, after clamping. */
  at: timestampSchema.optional(),
  /** The ticket's check-in time after the batch. */
  checkedInAt: timestampSchema.nullable(),
});
export type CheckInResult = z.infer<typeof checkInResultSchema>;

const checkInOutcomeSchema = z.enum(['accepted', 'duplicate', 'undone', 'void', 'transferred']);
export type CheckInOutcome = z.infer<typeof checkInOutcomeSchema>;

const checkInLogEntrySchema = z.object({
  id: idSchema,
  ticketId: idSchema,
  holderName: z.string(),
  tierName: z.string(),
  at: timestampSchema,
  method: checkInMethodSchema,
  deviceId: z.string(),
  staffName: z.string().nullable(),
  /** `void` and `transferred` record an admission by a scanner whose list was out of date. */
  outcome: checkInOutcomeSchema,
  checkedInAt: timestampSchema.nullable(),
});
export type CheckInLogEntry = z.infer<typeof checkInLogEntrySchema>;

const checkInLogQuerySchema = z.object({
  filter: z.enum(['all', 'duplicates', 'conflicts']).optional(),
  cursor: idSchema.optional(),
});
export type CheckInLogQuery = z.infer<typeof checkInLogQuerySchema>;

const staffPinInputSchema = z.object({
  pinHash: z.string().regex(STAFF_PIN_HASH_PATTERN, 'Choose the PIN again.'),
});

export const checkInRoutes = {
  listTicketChanges: defineRoute({
    method: 'get',
    path: '/events/:id/tickets',
    summary: 'List an event’s tickets for a scanner: all of them, or those changed after a cursor',
    access: requireRole(CHECK_IN_ROLES, 'event'),
    query: z.object({cursor: changeCursorSchema.optional()}),
    response: ticketChangesSchema,
  }),
  mergeCheckIns: defineRoute({
    method: 'post',
    path: '/checkins/batch',
    summary: 'Merge scans and undos; repeating an item changes nothing',
    access: requireRole(CHECK_IN_ROLES, 'event', {idField: 'eventId'}),
    body: checkInBatchSchema,
    response: z.object({items: z.array(checkInResultSchema), changes: ticketChangesSchema.optional()}),
  }),
  listCheckInLog: defineRoute({
    method: 'get',
    path: '/events/:id/checkins',
    summary: 'List an event’s scans, newest first',
    access: requireOrganizer('event'),
    query: checkInLogQuerySchema,
    response: createListSchema(checkInLogEntrySchema),
  }),
  setStaffPin: defineRoute({
    method: 'put',
    path: '/events/:id/staff-pin',
    summary: 'Set the caller’s kiosk PIN in the event’s organization',
    access: requireRole(CHECK_IN_ROLES, 'event'),
    body: staffPinInputSchema,
  }),
  resetStaffPin: defineRoute({
    method: 'put',
    path: '/orgs/:id/members/:userId/staff-pin',
    summary: 'Replace a team member’s kiosk PIN',
    access: requireOrganizer('organization'),
    body: staffPinInputSchema,
  }),
};
