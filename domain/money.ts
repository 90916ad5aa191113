import {CURRENCIES, type Currency} from './currencies';

const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(currency: Currency, fractionDigits: number): Intl.NumberFormat {
  const cacheKey = `${currency}:${fractionDigits}`;
  const numberFormat =
    numberFormats.get(cacheKey) ??
    new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat;
}

export function convertToMajorUnits(amountCents: number, currency: Currency): number {
  return amountCents / 10 ** CURRENCIES[currency].exponent;
}

/** Formats 12000 USD as "$120.00". */
export function formatMoney(amountCents: number, currency: Currency): string {
  const majorUnits = convertToMajorUnits(amountCents, currency);
  return getNumberFormat(currency, CURRENCIES[currency].exponent).format(majorUnits);
}

/** Formats 12000 USD as "$120" and 12050 as "$120.50". */
export function formatShortMoney(amountCents: number, currency: Currency): string {
  const majorUnits = convertToMajorUnits(amountCents, currency);
  return Number.isInteger(majorUnits)
    ? getNumberFormat(currency, 0).format(majorUnits)
    : formatMoney(amountCents, currency);
}

export function formatPrice(amountCents: number, currency: Currency): string {
  return amountCents === 0 ? 'Free' : formatMoney(amountCents, currency);
}

export function getCurrencySymbol(currency: Currency): string {
  return formatShortMoney(0, currency).replace(/[\d\s]/g, '');
}

/**
 * Parses a typed amount into minor units, or returns null. Either "." or "," marks the fraction; a
 * separator before exactly three digits marks thousands unless it is the locale's `decimalSeparator`.
 */
export function parseMoney(text: string, currency: Currency, decimalSeparator = '.'): number | null {
  const {exponent} = CURRENCIES[currency];
  const amountText = text.replace(getCurrencySymbol(currency), '').replace(/[\s']/g, '');
  const [, head = '', separator, tail = ''] = /^(.*)([.,])(\d*)$/.exec(amountText) ?? [];
  const hasFraction = separator !== undefined && (tail.length !== 3 || separator === decimalSeparator);
  const integerText = hasFraction ? head : amountText;
  const fractionText = hasFraction ? tail : '';
  const isValid =
    /\d/.test(amountText) &&
    /^(\d*|[1-9]\d{0,2}([.,]\d{2,3})*[.,]\d{3})$/.test(integerText) &&
    !(hasFraction && integerText.includes(separator)) &&
    fractionText.length <= exponent;
  const amountCents = Number(integerText.replace(/[.,]/g, '') + fractionText.padEnd(exponent, '0'));
  return isValid && Number.isSafeInteger(amountCents) ? amountCents : null;
}
