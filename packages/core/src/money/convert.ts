import { scaleAmount, type Minor } from './amount.ts';
import { decimalsOf, type CurrencyCode } from './currency.ts';

export interface RateSnapshot {
  base: CurrencyCode;
  /** Units of each currency for one unit of the base, which need not be listed itself. */
  rates: Record<CurrencyCode, number>;
  fetchedAt: string;
}

/** The decimal that a rate was written as, so 0.9 is nine tenths and not the nearest double. */
function exactRate(rate: number): { digits: bigint; exponent: number } {
  const [mantissa = '', exponent] = rate.toExponential().split('e');
  const digits = mantissa.replace('.', '');
  return { digits: BigInt(digits), exponent: Number(exponent) - digits.length + 1 };
}

/** Null when the snapshot is missing or lacks either currency. */
export function convert(
  minor: Minor,
  from: CurrencyCode,
  to: CurrencyCode,
  snapshot: RateSnapshot | null,
): Minor | null {
  if (from === to) return minor;
  const [fromRate, toRate] = [from, to].map((code) => (code === snapshot?.base ? 1 : snapshot?.rates[code]));
  if (!fromRate || !toRate) return null;
  const [source, target] = [exactRate(fromRate), exactRate(toRate)];
  const shift = target.exponent + decimalsOf(to) - source.exponent - decimalsOf(from);
  const power = BigInt(`1${'0'.repeat(Math.abs(shift))}`);
  return shift >= 0
    ? scaleAmount(minor, target.digits * power, source.digits)
    : scaleAmount(minor, target.digits, source.digits * power);
}
