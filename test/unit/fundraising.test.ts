import fc from 'fast-check';
import {expect, test} from 'vitest';
import {CURRENCIES, CURRENCY_CODES} from '../../domain/currencies';
import {countRaffleTickets, getDefaultSuggestedAmounts, pickWinningTicket} from '../../domain/fundraising';
import {MAX_AMOUNT_CENTS} from '../../domain/limits';
import {calculateDeductibleCents} from '../../domain/receipts';

const buildEntries = counts => counts.map((count, index) => ({count, firstNumber: 100 * index + 1}));

test('pickWinningTicket maps each index to a distinct ticket of its entry, for any entry counts', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({min: 1, max: 20}), {minLength: 1}), counts => {
      const entries = buildEntries(counts);
      const tickets = Array.from({length: countRaffleTickets(entries)}, (_, index) =>
        pickWinningTicket(entries, () => index),
      );
      expect(tickets).toEqual(
        entries.flatMap(entry =>
          Array.from({length: entry.count}, (_, offset) => ({entry, number: entry.firstNumber + offset})),
        ),
      );
    }),
  );
});

test('pickWinningTicket gives entries of 1, 3 and 6 tickets 10%, 30% and 60% of 20,000 seeded draws', () => {
  const entries = buildEntries([1, 3, 6]);
  const fractions = fc
    .sample(fc.noBias(fc.nat(999_999)), {numRuns: 20_000, seed: 9})
    .map(value => value / 1e6);
  const winners = fractions.map(
    fraction => pickWinningTicket(entries, ticketCount => Math.floor(fraction * ticketCount)).entry,
  );
  for (const entry of entries) {
    const share = winners.filter(winner => winner === entry).length / winners.length;
    expect(Math.abs(share - entry.count / 10)).toBeLessThan(0.01);
  }
});

test.each([
  ['a $150 seat with a $60 dinner', {}, 9000],
  ['a price below the value', {amountCents: 5000}, 0],
  ['a $50 refund', {refunds: [{amountCents: 5000, status: 'pending'}]}, 4000],
  ['a raffle ticket', {purpose: 'raffle', goodsValueCents: null}, 0],
  ['an unstated value', {goodsValueCents: null}, null],
  ['no tax ID', {organizationTaxId: null}, null],
])('calculateDeductibleCents for %s (%j) returns %s', (_, fields, expectedCents) => {
  const receipt = {
    purpose: 'order',
    amountCents: 15_000,
    goodsValueCents: 6000,
    refunds: [],
    organizationTaxId: '00-1234567',
  };
  expect(calculateDeductibleCents({...receipt, ...fields})).toBe(expectedCents);
});

test('getDefaultSuggestedAmounts returns chargeable integers for every currency', () => {
  for (const currency of CURRENCY_CODES) {
    for (const amountCents of getDefaultSuggestedAmounts(currency)) {
      expect(amountCents).toSatisfy(
        cents =>
          Number.isInteger(cents) &&
          cents >= CURRENCIES[currency].minimumChargeCents &&
          cents <= MAX_AMOUNT_CENTS,
      );
    }
  }
});
