import type {User} from '../../../domain/api/accounts';
import type {RaffleEntry, RaffleEntryInput} from '../../../domain/api/raffles';
import {formatCount} from '../../../domain/text';
import type {AppContext, Transaction} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {ConflictError, requireFound} from '../../http/errors';
import {createEntityOnce, type IdempotencyKey} from '../../http/idempotency';
import {defineJob} from '../../jobs/job';
import {getVisibleEvent} from '../events/service';
import {refundContribution} from '../fundraising/contributions';
import {assertCardsAccepted, startContributionPayment} from '../fundraising/purchases';
import {buildPurchase} from '../payments/purchases';
import {findFulfilledPayment} from '../payments/queries';
import type {PaymentHandler} from '../payments/types';
import {getReceiptLinkPath} from '../receipts/receiptEmail';
import {assignTicketNumbers, insertEntry, lockRaffle, markEntryRefunded, type RaffleState} from './queries';
import {NO_RAFFLE_MESSAGE} from './service';

export const refundEntryJob = defineJob('refund_raffle_entry');

class RaffleClosedError extends ConflictError {
  constructor() {
    super('raffle_closed', 'Raffle tickets aren’t on sale any more.');
  }
}

async function lockOpenRaffle({db}: Transaction, eventId: string): Promise<RaffleState> {
  const raffle = requireFound(await lockRaffle(db, eventId), NO_RAFFLE_MESSAGE);
  if (raffle.status !== 'open') {
    throw new RaffleClosedError();
  }
  return raffle;
}

export async function createEntry(
  context: AppContext,
  buyer: User,
  input: RaffleEntryInput,
  idempotencyKey: IdempotencyKey | null,
): Promise<RaffleEntry> {
  const event = await getVisibleEvent(context, input.eventId, buyer.id);
  const entry = {...input, userId: buyer.id};
  const entryId = await createEntityOnce(context, idempotencyKey, async (transaction, id) => {
    assertCardsAccepted(event);
    await lockOpenRaffle(transaction, event.id);
    await insertEntry(transaction.db, {...entry, id, createdAt: context.clock.getCurrentTime()});
  });
  const intent = await startContributionPayment(context, entryId, async transaction => {
    const {prize, priceCents} = await lockOpenRaffle(transaction, event.id);
    return buildPurchase(event, buyer, {
      purpose: 'raffle',
      purchaseId: entryId,
      description: `${formatCount(input.count, 'raffle ticket')}: ${prize}`,
      amountCents: priceCents * input.count,
      goodsValueCents: null,
    });
  });
  return {...entry, id: entryId, paymentIntentId: intent.id};
}

export const rafflePaymentHandler: PaymentHandler<Transaction> = {
  // A payment that started before sales were paused still counts.
  async fulfillPurchase({db}, {eventId, purchaseId, amountCents}) {
    const status = (await lockRaffle(db, eventId))?.status;
    if (
      status === 'drawn' ||
      status === 'cancelled' ||
      !(await assignTicketNumbers(db, purchaseId, amountCents))
    ) {
      throw new RaffleClosedError();
    }
  },
  async revokePurchase({db}, {eventId, purchaseId}) {
    await lockRaffle(db, eventId);
    await markEntryRefunded(db, purchaseId);
  },
  getLinkPath: getReceiptLinkPath,
};

export function refundCancelledEntry(context: AppContext, entryId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    const payment = requireFound(await findFulfilledPayment(transaction.db, entryId));
    await refundContribution(transaction, payment, {requestedBy: null, title: 'The raffle was cancelled'});
  });
}
