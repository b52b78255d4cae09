import type { Valuation } from '../ledger/index.ts';
import { convert, MAX_MINOR, sumOf, type Minor } from '../money/index.ts';
import type { Account } from '../rows/index.ts';
import { addTo, type Split, type Sums, type Tallies, type Tally } from './tally.ts';

/** An account's tally with what it is worth in the report's currency. */
export interface ValuedTally {
  account: Account;
  tally: Tally;
  /** Converted and rounded once, as on Home. */
  value: Minor;
  /** What one minor unit of the account's currency is worth. */
  rate: number;
}

/** Leaves out accounts without rows, and those whose currency has no rate. */
export function valueTallies(
  tallies: Tallies,
  accounts: readonly Account[],
  { currency, rates }: Valuation,
): ValuedTally[] {
  return accounts.flatMap((account) => {
    const tally = tallies.get(account.id);
    if (!tally) return [];
    const value = convert(tally.total, account.currency, currency, rates);
    const scaled = convert(MAX_MINOR, account.currency, currency, rates);
    return value === null || scaled === null ? [] : { account, tally, value, rate: scaled / MAX_MINOR };
  });
}

export const totalValue = (valued: readonly ValuedTally[]): Minor => sumOf(valued, ({ value }) => value);

/**
 * Parts rounded one by one would miss the total by a cent or two. So each account's running sum is rounded
 * instead, and ends on its value: the parts add up exactly, and each is within a unit of its true worth.
 */
export function splitValue(valued: readonly ValuedTally[], split: Split | 'accounts'): Sums {
  if (split === 'accounts') return new Map(valued.map(({ account, value }) => [account.id, { sum: value }]));
  const sums: Sums = new Map();
  for (const { tally, value, rate } of valued) {
    let running = 0;
    let given = 0;
    tally[split].forEach(({ sum }, key) => {
      running += sum;
      const reached = running === tally.total ? value : Math.floor(running * rate + 0.5);
      addTo(sums, key, reached - given);
      given = reached;
    });
  }
  return sums;
}
