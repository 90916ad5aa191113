interface CurrencyDefinition {
  name: string;
  /** ISO 4217 exponent: the number of digits in the minor unit. */
  exponent: number;
  /** The smallest amount, in minor units, that card processors commonly accept. */
  minimumChargeCents: number;
}

/** Allow-list of currencies whose ISO 4217 exponent the payment processor shares. */
export const CURRENCIES = {
  USD: {name: 'US dollar', exponent: 2, minimumChargeCents: 50},
  EUR: {name: 'Euro', exponent: 2, minimumChargeCents: 50},
  GBP: {name: 'British pound', exponent: 2, minimumChargeCents: 30},
  CAD: {name: 'Canadian dollar', exponent: 2, minimumChargeCents: 50},
  AUD: {name: 'Australian dollar', exponent: 2, minimumChargeCents: 50},
  NZD: {name: 'New Zealand dollar', exponent: 2, minimumChargeCents: 50},
  AED: {name: 'UAE dirham', exponent: 2, minimumChargeCents: 200},
  BHD: {name: 'Bahraini dinar', exponent: 3, minimumChargeCents: 200},
  BRL: {name: 'Brazilian real', exponent: 2, minimumChargeCents: 50},
  CHF: {name: 'Swiss franc', exponent: 2, minimumChargeCents: 50},
  CZK: {name: 'Czech koruna', exponent: 2, minimumChargeCents: 1500},
  DKK: {name: 'Danish krone', exponent: 2, minimumChargeCents: 250},
  HKD: {name: 'Hong Kong dollar', exponent: 2, minimumChargeCents: 400},
  HUF: {name: 'Hungarian forint', exponent: 2, minimumChargeCents: 17500},
  INR: {name: 'Indian rupee', exponent: 2, minimumChargeCents: 100},
  JPY: {name: 'Japanese yen', exponent: 0, minimumChargeCents: 50},
  KES: {name: 'Kenyan shilling', exponent: 2, minimumChargeCents: 7500},
  KRW: {name: 'South Korean won', exponent: 0, minimumChargeCents: 700},
  KWD: {name: 'Kuwaiti dinar', exponent: 3, minimumChargeCents: 200},
  MXN: {name: 'Mexican peso', exponent: 2, minimumChargeCents: 1000},
  NOK: {name: 'Norwegian krone', exponent: 2, minimumChargeCents: 300},
  PHP: {name: 'Philippine peso', exponent: 2, minimumChargeCents: 3000},
  PLN: {name: 'Polish złoty', exponent: 2, minimumChargeCents: 200},
  SEK: {name: 'Swedish krona', exponent: 2, minimumChargeCents: 300},
  SGD: {name: 'Singapore dollar', exponent: 2, minimumChargeCents: 50},
  ZAR: {name: 'South African rand', exponent: 2, minimumChargeCents: 1000},
} as const satisfies Record<string, CurrencyDefinition>;

export type Currency = keyof typeof CURRENCIES;

export const CURRENCY_CODES = Object.keys(CURRENCIES) as Currency[];
