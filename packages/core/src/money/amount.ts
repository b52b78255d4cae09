import { accept, refuse, type Result } from '../result/index.ts';
import { decimalsOf, type CurrencyCode } from './currency.ts';

/** A whole number of a currency's smallest unit. All arithmetic is done on these. */
export type Minor = number;

/** An amount as rows hold it: "-12.50", always with exactly its currency's decimals. */
export type Decimal = string;

export const MAX_DIGITS = 14;
export const MAX_MINOR: Minor = 10 ** MAX_DIGITS - 1;

const ZERO = 48;

/** Needs no currency, because a stored amount's digits are its minor units. */
export function minorOf(amount: Decimal): Minor {
  let minor = 0;
  for (let at = 0; at < amount.length; at++) {
    const digit = amount.charCodeAt(at) - ZERO;
    if (digit >= 0) minor = minor * 10 + digit;
  }
  return amount[0] === '-' ? negate(minor) : minor;
}

export function decimalOf(minor: Minor, currency: CurrencyCode): Decimal {
  if (!Number.isInteger(minor)) throw new RangeError('An amount must be a whole number of minor units');
  const decimals = decimalsOf(currency);
  const digits = String(Math.abs(minor)).padStart(decimals + 1, '0');
  const plain = decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
  return minor < 0 ? `-${plain}` : plain;
}

/** Unlike the minus operator, never gives a negative zero. */
export const negate = (minor: Minor): Minor => 0 - minor;

export function sumOf<Item>(items: Iterable<Item>, amount: (item: Item) => Minor): Minor {
  let sum = 0;
  for (const item of items) sum += amount(item);
  return sum;
}

/** Reads a plain decimal of any scale ("25", "-12.5") as an amount of this currency. It never rounds. */
export function fitToCurrency(
  plain: string,
  currency: CurrencyCode,
): Result<Minor, 'tooManyDecimals' | 'tooLarge'> {
  const [whole = '', fraction = ''] = plain.split('.');
  const decimals = decimalsOf(currency);
  if (/[1-9]/.test(fraction.slice(decimals))) return refuse('tooManyDecimals');
  const minor = minorOf(whole + fraction.slice(0, decimals).padEnd(decimals, '0'));
  return Math.abs(minor) > MAX_MINOR ? refuse('tooLarge') : accept(minor);
}

/** minor × times ÷ over, exactly, with halves rounded away from zero. Both factors are positive. */
export function scaleAmount(minor: Minor, times: bigint, over: bigint): Minor {
  const rounded = Number((2n * BigInt(Math.abs(minor)) * times + over) / (2n * over));
  return minor < 0 ? negate(rounded) : rounded;
}
