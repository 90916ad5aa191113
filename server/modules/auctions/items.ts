import type {AuctionItemInput} from '../../../domain/api/auctions';
import type {Currency} from '../../../domain/currencies';
import {isBiddingOpen, MAX_AUCTION_ITEMS_PER_EVENT} from '../../../domain/fundraising';
import type {AppContext, Transaction} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {ConflictError, ValidationError} from '../../http/errors';
import {createEntityOnce, type IdempotencyKey} from '../../http/idempotency';
import {lockEvent} from '../events/queries';
import {assertStoredImages} from '../files/service';
import {assertEventPublished} from '../fundraising/purchases';
import {assertChargeableAmount} from '../payments/purchases';
import {cancelItem} from './closing';
import {ItemPaidError} from './errors';
import {countItems, deleteUnusedItem, insertItem, lockItem, updateItem} from './itemQueries';

async function validateFields(
  transaction: Transaction,
  {photoFileId, startCents, closesAt}: Partial<AuctionItemInput>,
  currency: Currency,
): Promise<void> {
  await assertStoredImages(transaction, {photoFileId});
  if (startCents !== undefined) {
    assertChargeableAmount('startCents', startCents, currency);
  }
  if (closesAt && new Date(closesAt) <= transaction.clock.getCurrentTime()) {
    throw new ValidationError({closesAt: 'Choose a closing time in the future.'});
  }
}

export function createItem(
  context: AppContext,
  eventId: string,
  input: AuctionItemInput,
  idempotencyKey: IdempotencyKey | null,
): Promise<string> {
  return createEntityOnce(context, idempotencyKey, async (transaction, id) => {
    const event = await lockEvent(transaction.db, eventId);
    if (event.status !== 'draft') {
      assertEventPublished(event);
    }
    await validateFields(transaction, input, event.currency);
    if ((await countItems(transaction.db, eventId)) >= MAX_AUCTION_ITEMS_PER_EVENT) {
      throw new ConflictError(
        'too_many_items',
        `An auction can have at most ${MAX_AUCTION_ITEMS_PER_EVENT} items.`,
      );
    }
    await insertItem(transaction.db, {...input, id, eventId});
  });
}

/** Editing an unsold item reopens it, which needs a `closesAt` in the future. */
export function editItem(
  context: AppContext,
  itemId: string,
  changes: Partial<AuctionItemInput>,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const item = await lockItem(transaction.db, itemId);
    if (item.status !== 'unsold' && !isBiddingOpen(item, context.clock.getCurrentTime().getTime())) {
      throw new ConflictError('bidding_closed', 'Bidding has closed, so this item can’t be changed.');
    }
    for (const fieldName of ['startCents', 'valueCents'] as const) {
      if (item.bidCount > 0 && changes[fieldName] !== undefined && changes[fieldName] !== item[fieldName]) {
        throw new ValidationError({[fieldName]: 'This can’t change after the first bid.'});
      }
    }
    await validateFields(transaction, {closesAt: item.closesAt, ...changes}, item.currency);
    await updateItem(transaction.db, itemId, {...changes, status: 'open'});
  });
}

export function withdrawItem(context: AppContext, itemId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    const item = await lockItem(transaction.db, itemId);
    if (item.status === 'paid') {
      throw new ItemPaidError();
    }
    if (!(await deleteUnusedItem(transaction.db, itemId)) && item.status !== 'cancelled') {
      await cancelItem(transaction, item, 'The organizer withdrew this item.');
    }
  });
}
