import { decimalOf, type Minor } from './amount.ts';
import { decimalsOf, type CurrencyCode } from './currency.ts';

// These symbols name one currency only, yet most locales would spell out the code.
const OWN_SYMBOL: Partial<Record<CurrencyCode, string>> = { TRY: '₺', RUB: '₽' };
const SPELT_CODE = /[A-Z]{3}\s?/;

// Building an Intl formatter costs about a hundred times as much as using one.
const formats = new Map<string, Intl.NumberFormat>();

function formatFor(locale: string, currency: CurrencyCode, style: 'currency' | 'decimal') {
  const key = `${locale} ${currency} ${style}`;
  let format = formats.get(key);
  if (!format) {
    format = new Intl.NumberFormat(locale, {
      style,
      currency,
      currencyDisplay: OWN_SYMBOL[currency] ? 'narrowSymbol' : 'symbol',
      minimumFractionDigits: decimalsOf(currency),
      maximumFractionDigits: decimalsOf(currency),
    });
    formats.set(key, format);
  }
  return format;
}

export interface MoneyStyle {
  /** Puts a plus before a positive amount. */
  signed?: boolean;
  /** Leaves the currency out. */
  bare?: boolean;
}

/** The sign is added here because Hermes has no `signDisplay` on iOS. It is a true minus, U+2212. */
export function formatMoney(
  minor: Minor,
  currency: CurrencyCode,
  locale: string,
  { signed, bare }: MoneyStyle = {},
): string {
  const sign = minor < 0 ? '−' : signed && minor > 0 ? '+' : '';
  const size = Number(decimalOf(Math.abs(minor), currency));
  const figure = formatFor(locale, currency, bare ? 'decimal' : 'currency').format(size);
  const symbol = OWN_SYMBOL[currency];
  // Hermes accepts `narrowSymbol` and ignores it.
  return sign + (symbol ? figure.replace(SPELT_CODE, symbol) : figure);
}

export const decimalMarkOf = (locale: string): '.' | ',' =>
  formatMoney(0, 'EUR', locale, { bare: true }).includes(',') ? ',' : '.';

/** An amount as a form's field shows it for editing, which `parseAmount` reads back unchanged. */
export const editableAmount = (minor: Minor, currency: CurrencyCode, locale: string): string =>
  decimalOf(minor, currency).replace('.', decimalMarkOf(locale));

/** Hermes has no `Intl.DisplayNames`, but it can spell out one unit of a currency: on iOS, always as 1.00. */
export const nameOfCurrency = (currency: CurrencyCode, locale: string): string =>
  (1)
    .toLocaleString(locale, {
      style: 'currency',
      currency,
      currencyDisplay: 'name',
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    })
    .replace(/₺?\s*1([.,]0+)?\s*/, '');
