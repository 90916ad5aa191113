import {randomInt} from 'node:crypto';
import type {Raffle, RaffleInput} from '../../../domain/api/raffles';
import {countRaffleTickets, formatRaffleNumber, pickWinningTicket} from '../../../domain/fundraising';
import type {AppContext} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {ConflictError, requireFound} from '../../http/errors';
import {getEventSummary, lockEvent} from '../events/queries';
import {assertEventPublished} from '../fundraising/purchases';
import {getViewer} from '../fundraising/viewer';
import {sendNotification} from '../notifications/service';
import {assertChargeableAmount} from '../payments/purchases';
import {findRaffle, lockEligibleEntries, lockRaffle, recordDraw, upsertRaffle} from './queries';

export const NO_RAFFLE_MESSAGE = 'This event has no raffle.';

export async function getRaffle(context: AppContext, eventId: string, userId: string): Promise<Raffle> {
  return requireFound(
    await findRaffle(context.db, eventId, await getViewer(context, eventId, userId)),
    NO_RAFFLE_MESSAGE,
  );
}

export function saveRaffle(
  context: AppContext,
  eventId: string,
  {prize, priceCents, rules, isOnSale}: RaffleInput,
  actorId: string,
): Promise<void> {
  return runInTransaction(context, async ({db, clock}) => {
    assertChargeableAmount('priceCents', priceCents, (await getEventSummary(db, eventId)).currency);
    const raffle = await lockRaffle(db, eventId);
    if (
      raffle?.hasFixedTerms &&
      (prize !== raffle.prize || priceCents !== raffle.priceCents || rules !== raffle.rules)
    ) {
      throw new ConflictError(
        'raffle_terms_fixed',
        'The prize, price and rules can’t change after the first ticket is sold.',
      );
    }
    await upsertRaffle(db, eventId, {
      prize,
      priceCents,
      rules,
      isOnSale,
      lawfulnessConfirmedBy: actorId,
      lawfulnessConfirmedAt: clock.getCurrentTime(),
    });
  });
}

/** Closes sales and picks one paid ticket with a cryptographic random number. A repeat does nothing. */
export function drawRaffle(context: AppContext, eventId: string, actorId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    const {db, clock} = transaction;
    // The event's lock orders the draw against a cancellation, which refunds the entries.
    const event = await lockEvent(db, eventId);
    const raffle = requireFound(await lockRaffle(db, eventId), NO_RAFFLE_MESSAGE);
    if (raffle.status === 'drawn') {
      return;
    }
    assertEventPublished(event);
    const entries = await lockEligibleEntries(db, eventId);
    if (entries.length === 0) {
      throw new ConflictError('no_raffle_entries', 'There are no tickets in the draw yet.');
    }
    const {entry, number} = pickWinningTicket(entries, randomInt);
    await recordDraw(db, eventId, {
      drawnAt: clock.getCurrentTime(),
      drawnBy: actorId,
      drawnTicketCount: countRaffleTickets(entries),
      drawnEntryCount: entries.length,
      winningNumber: number,
      winnerEntryId: entry.id,
    });
    await sendNotification(transaction, {
      userIds: [entry.userId],
      eventId,
      kind: 'fundraising',
      title: 'You won the raffle!',
      body: `Your ticket ${formatRaffleNumber(number)} was drawn for “${raffle.prize}”. Contact the organizer to collect your prize.`,
      linkPath: `events/${eventId}/give/raffle`,
      includeEmail: true,
    });
  });
}
