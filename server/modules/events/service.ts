import {
  EVENT_PERIOD_MESSAGE,
  type EventDetail,
  type EventInput,
  type EventUpdate,
} from '../../../domain/api/events';
import {idSchema} from '../../../domain/api/primitives';
import {isEventOpen} from '../../../domain/availability';
import {EVENT_CODE_LENGTH, normalizeCode} from '../../../domain/codes';
import {hasAnyRole, ORGANIZER_ROLES} from '../../../domain/roles';
import type {AppContext} from '../../context';
import {generateCode} from '../../crypto';
import {mapConstraintErrors} from '../../db/query';
import {runInTransaction} from '../../db/transaction';
import {assertCurrentVersion} from '../../http/editConflict';
import {ConflictError, NotFoundError, requireFound, ValidationError} from '../../http/errors';
import {createEntityOnce, type IdempotencyKey} from '../../http/idempotency';
import {assertStoredImages} from '../files/service';
import {enforceEventLimit} from '../plans/service';
import {enqueueChangeNotice} from './attendeeNotifications';
import {changeCatalogCurrency} from './currencyChange';
import {copyEventSetup, findSourceEvent} from './duplicationQueries';
import {findEventDetail, deleteEventRow, hasSales, insertEvent, lockEvent, updateEventRow} from './queries';
import {rescheduleAuctionItems} from './reschedulingQueries';
import {createSigningKey} from './signingKeys';

const EVENT_CONSTRAINT_ERRORS = {
  events_period: () => new ValidationError({endsAt: EVENT_PERIOD_MESSAGE}),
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
  {sourceEventId, ...input}: EventInput,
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
    if (sourceEventId) {
      const source = requireFound(
        await findSourceEvent(transaction.db, input.orgId, sourceEventId),
        'We couldn’t find the event to duplicate.',
      );
      await copyEventSetup(transaction.db, sourceEventId, id);
      await changeCatalogCurrency(transaction, id, source.currency, input.currency);
    }
  });
}

export async function updateEvent(
  context: AppContext,
  eventId: string,
  {version, ...changes}: EventUpdate,
): Promise<void> {
  await assertStoredImages(context, {coverFileId: changes.coverFileId, mapFileId: changes.mapFileId});
  await runInTransaction(context, async transaction => {
    const {db, clock} = transaction;
    const event = await lockEvent(db, eventId);
    assertCurrentVersion(version, event.version, 'event');
    await changeCatalogCurrency(transaction, eventId, event.currency, changes.currency ?? event.currency);
    // Coordinates of the old address would lead directions and wallet passes to the wrong place.
    const hasNewAddress = changes.address !== undefined && changes.address !== event.address;
    const columns = hasNewAddress ? {latitude: null, longitude: null, ...changes} : changes;
    // Moving an ended event into the future makes it upcoming again.
    await enforceEventLimit(transaction, event.orgId, () =>
      mapConstraintErrors(updateEventRow(db, eventId, columns), EVENT_CONSTRAINT_ERRORS),
    );
    const updatedEvent = {...event, ...changes};
    await rescheduleAuctionItems(db, eventId, event, updatedEvent, clock.getCurrentTime());
    if (isEventOpen(updatedEvent, clock.getCurrentTime().getTime())) {
      await enqueueChangeNotice(transaction, eventId, event, updatedEvent);
    }
  });
}

export function deleteEvent(context: AppContext, eventId: string): Promise<void> {
  return runInTransaction(context, async ({db}) => {
    if ((await lockEvent(db, eventId)).status !== 'draft' || (await hasSales(db, eventId))) {
      throw new ConflictError('event_not_deletable', 'Only a draft without payments can be deleted.');
    }
    await deleteEventRow(db, eventId);
  });
}

export function publishEvent(context: AppContext, eventId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    const {db} = transaction;
    const {status, orgId} = await lockEvent(db, eventId);
    if (status === 'cancelled') {
      throw new ConflictError('event_cancelled', 'A cancelled event can’t be published again.');
    }
    if (status === 'draft') {
      await enforceEventLimit(transaction, orgId, () => updateEventRow(db, eventId, {status: 'published'}));
    }
  });
}
