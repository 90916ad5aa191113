import fc from 'fast-check';
import {expect, test} from 'vitest';
import {CURRENCY_CODES} from '../../domain/currencies';
import {MAX_AMOUNT_CENTS} from '../../domain/limits';
import {formatMoney, parseMoney} from '../../domain/money';
import {calculateOrderTotal, calculateRefundShare} from '../../domain/pricing';

test.each([
  ['20', 'USD', '.', 2000],
  ['$ 20.5', 'USD', '.', 2050],
  ['.75', 'USD', '.', 75],
  ['1,000.00', 'USD', '.', 100000],
  ['1,000', 'USD', '.', 100000],
  ['1.000', 'USD', '.', null],
  ['75,00', 'EUR', ',', 7500],
  ['75.00', 'EUR', ',', 7500],
  ['1.000', 'EUR', ',', 100000],
  ['1 234,56', 'EUR', ',', 123456],
  ['1,00,000', 'INR', '.', 10000000],
  ['1,500', 'JPY', '.', 1500],
  ['15.5', 'JPY', '.', null],
  ['1.250', 'KWD', '.', 1250],
  ['0,500', 'USD', '.', null],
  ['1.2.3', 'USD', '.', null],
  ['-5', 'USD', '.', null],
  ['1e3', 'USD', '.', null],
  ['', 'USD', '.', null],
])(
  'parseMoney reads %j in %s with decimal separator %j as %s',
  (text, currency, separator, expectedCents) => {
    expect(parseMoney(text, currency, separator)).toBe(expectedCents);
  },
);

test('parseMoney inverts formatMoney for any amount and currency', () => {
  fc.assert(
    fc.property(fc.nat(MAX_AMOUNT_CENTS), fc.constantFrom(...CURRENCY_CODES), (amountCents, currency) => {
      expect(parseMoney(formatMoney(amountCents, currency), currency)).toBe(amountCents);
    }),
  );
});

test.each([
  {priceCents: 1000, qty: 1, discount: {amountOffCents: 2000}, expectedCents: 0},
  {priceCents: 275, qty: 1, discount: {percentOff: 10}, expectedCents: 247},
  {priceCents: 275, qty: 2, discount: {percentOff: 10}, expectedCents: 495},
  {priceCents: 1000, qty: 3, discount: {amountOffCents: 1000}, expectedCents: 2000},
  {priceCents: 2000, qty: 1, discount: {amountOffCents: 1950}, expectedCents: 50},
  {priceCents: 2000, qty: 1, discount: {amountOffCents: 1975}, expectedCents: 0},
])(
  'calculateOrderTotal returns $expectedCents for $qty × $priceCents with $discount',
  ({expectedCents, ...input}) => {
    expect(calculateOrderTotal({...input, currency: 'USD'}).totalCents).toBe(expectedCents);
  },
);

test('calculateOrderTotal returns 0 or a chargeable amount up to the subtotal for any discount', () => {
  const discounts = fc.oneof(
    fc.record({percentOff: fc.integer({min: 1, max: 100})}),
    fc.record({amountOffCents: fc.integer({min: 1, max: 50_000})}),
  );
  fc.assert(
    fc.property(
      fc.integer({min: 50, max: 20_000}),
      fc.integer({min: 1, max: 10}),
      discounts,
      (priceCents, qty, discount) => {
        const {totalCents, discountCents} = calculateOrderTotal({priceCents, qty, discount, currency: 'USD'});
        expect(totalCents + discountCents).toBe(priceCents * qty);
        expect(totalCents === 0 || (totalCents >= 50 && discountCents >= 0)).toBe(true);
      },
    ),
  );
});

test('calculateRefundShare sums to the total for any split of the tickets', () => {
  fc.assert(
    fc.property(
      fc.nat(1_000_000),
      fc.array(fc.integer({min: 1, max: 3}), {minLength: 1, maxLength: 5}),
      (totalCents, refundCounts) => {
        let balanceCents = totalCents;
        let ticketCount = refundCounts.reduce((sum, count) => sum + count);
        for (const refundedCount of refundCounts) {
          balanceCents -= calculateRefundShare(balanceCents, ticketCount, refundedCount);
          ticketCount -= refundedCount;
          expect(balanceCents).toBeGreaterThanOrEqual(0);
        }
        expect(balanceCents).toBe(0);
      },
    ),
  );
});
