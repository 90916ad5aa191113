import {CURRENCIES, type Currency} from '../../../domain/currencies';
import {formatMoney} from '../../../domain/money';
import type {Transaction} from '../../context';
import {ConflictError, ValidationError} from '../../http/errors';
import {scaleEventAmounts} from './currencyQueries';
import {hasSales} from './queries';

/** Keeps each price's number of major units, so that $20 becomes €20. The caller has locked the event. */
export async function changeCatalogCurrency(
  {db}: Transaction,
  eventId: string,
  from: Currency,
  to: Currency,
): Promise<void> {
  if (from === to) {
    return;
  }
  if (await hasSales(db, eventId)) {
    throw new ConflictError(
      'currency_fixed',
      'The currency can’t change after the first registration, bid or payment.',
    );
  }
  const {exponent, minimumChargeCents} = CURRENCIES[to];
  const offers = await scaleEventAmounts(db, eventId, 10 ** (exponent - CURRENCIES[from].exponent));
  const unchargeableOffer = offers.find(({priceCents}) => priceCents > 0 && priceCents < minimumChargeCents);
  if (unchargeableOffer) {
    throw new ValidationError({
      currency: `“${unchargeableOffer.name}” would cost ${formatMoney(unchargeableOffer.priceCents, to)}, but card payments start at ${formatMoney(minimumChargeCents, to)}. Change its price first.`,
    });
  }
}
