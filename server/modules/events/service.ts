import type {EventDetail, EventInput, EventUpdate} from '../../../domain/api/events';
import {idSchema} from '../../../domain/api/primitives';
import {EVENT_CODE_LENGTH, normalizeCode} from '../../../domain/codes';
import {hasAnyRole, ORGANIZER_ROLES} from '../../../domain/roles';
import type {AppContext} from '../../context';
import {generateCode} from '../../crypto';
import {mapConstraintErrors} from '../../db/query';
import {runInTransaction} from '../../db/transaction';
import {ConflictError, NotFoundError, ValidationError} from '../../http/errors';
import {createEntityOnce, type IdempotencyKey} from '../../http/idempotency';
import {assertStoredImages} from '../files/service';
import {findEventDetail, hasOrders, insertEvent, lockEvent, updateEventRow} from './queries';
import {createSigningKey} from './signingKeys';

const EVENT_CONSTRAINT_ERRORS = {
  events_period: () => new ValidationError({endsAt: 'The end must be after the start.'}),
  events_capacity: () =>
    new ValidationError({capacity: 'Capacity can’t be lower than the number already registered.'}),
};

/** Returns the event as `viewerId` may see it. A draft exists only for its team. */
export async function getVisibleEvent(
  context: AppContext,
  idOrCode: string,
  viewerId: string | null,
): Promise<EventDetail> {
  const id = idSchema.safeParse(idOrCode).data;
  const event = await findEventDetail(context.db, id ? {id} : {code: normalizeCode(idOrCode)}, viewerId);
  if (!event || (event.status === 'draft' && event.viewerRoles.length === 0)) {
    throw new NotFoundError('We couldn’t find that event. Check the code or link and try again.');
  }
  const canJoin = event.viewerHoldsTicket || hasAnyRole(event.viewerRoles, ORGANIZER_ROLES);
  return {
    ...event,
    joinUrl: canJoin ? event.joinUrl : null,
    acceptsCards: event.acceptsCards && context.paymentProcessor !== null,
  };
}

export async function createEvent(
  context: AppContext,
  input: EventInput,
  idempotencyKey: IdempotencyKey | null,
): Promise<string> {
  await assertStoredImages(context, {coverFileId: input.coverFileId, mapFileId: input.mapFileId});
  return createEntityOnce(context, idempotencyKey, async (transaction, id) => {
    let isInserted = false;
    while (!isInserted) {
      const event = {
        ...input,
        id,
        code: generateCode(EVENT_CODE_LENGTH),
        createdAt: context.clock.getCurrentTime(),
      };
      isInserted = await mapConstraintErrors(insertEvent(transaction.db, event), EVENT_CONSTRAINT_ERRORS);
    }
    await createSigningKey(transaction, id);
  });
}

export async function updateEvent(
  context: AppContext,
  eventId: string,
  {version, ...changes}: EventUpdate,
): Promise<void> {
  await assertStoredImages(context, {coverFileId: changes.coverFileId, mapFileId: changes.mapFileId});
  await runInTransaction(context, async ({db}) => {
    const event = await lockEvent(db, eventId);
    if (version !== undefined && version !== event.version) {
      throw new ConflictError('edit_conflict', 'Someone else changed this event while you were editing.');
    }
    if (changes.currency && changes.currency !== event.currency && (await hasOrders(db, eventId))) {
      throw new ConflictError('currency_fixed', 'The currency can’t change after the first registration.');
    }
    await mapConstraintErrors(updateEventRow(db, eventId, changes), EVENT_CONSTRAINT_ERRORS);
  });
}

export function publishEvent(context: AppContext, eventId: string): Promise<void> {
  return runInTransaction(context, async ({db}) => {
    const {status} = await lockEvent(db, eventId);
    if (status === 'cancelled') {
      throw new ConflictError('event_cancelled', 'A cancelled event can’t be published again.');
    }
    if (status === 'draft') {
      await updateEventRow(db, eventId, {status: 'published'});
    }
  });
}
