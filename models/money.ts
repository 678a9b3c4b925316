import { Big } from 'big.js';

import { formatNumber, MAX_DECIMALS } from './numberFormat';

/**
 * The ISO 4217 currencies whose minor unit is not 2 digits. `Intl` is not asked, because its
 * answer differs between system versions and every phone must calculate the same totals.
 */
const CURRENCIES_WITHOUT_MINOR_UNIT = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
);
const CURRENCIES_WITH_THREE_DIGITS = new Set('BHD IQD JOD KWD LYD OMR TND'.split(' '));

export function getMinorUnitDigits(currency: string): number {
  if (CURRENCIES_WITHOUT_MINOR_UNIT.has(currency)) return 0;
  return CURRENCIES_WITH_THREE_DIGITS.has(currency) ? 3 : 2;
}

/** Rounds half up to the minor unit and returns a decimal string with all its digits: "42.50". */
export function roundMoney(amount: Big | string, currency: string): string {
  return new Big(amount).toFixed(getMinorUnitDigits(currency), Big.roundHalfUp);
}

export function sumDecimals(values: readonly string[]): Big {
  return values.reduce((sum, value) => sum.plus(value), new Big(0));
}

function formatCurrency(
  amount: string,
  currency: string,
  maximumFractionDigits: number,
  locale: string,
): string {
  const minimumFractionDigits = getMinorUnitDigits(currency);
  const options = { currency, minimumFractionDigits, maximumFractionDigits };
  return formatNumber(Number(amount), { style: 'currency', ...options }, locale);
}

/** Formats an amount in the minor unit: "$42.50". */
export function formatMoney(amount: string, currency: string, locale: string): string {
  const roundedAmount = roundMoney(amount, currency);
  return formatCurrency(roundedAmount, currency, getMinorUnitDigits(currency), locale);
}

/** Formats a unit price or an hourly rate without rounding it: "$0.0425". */
export function formatPrice(price: string, currency: string, locale: string): string {
  return formatCurrency(price, currency, MAX_DECIMALS.price, locale);
}
