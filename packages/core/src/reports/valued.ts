import type { Valuation } from '../ledger/index.ts';
import { convert, MAX_MINOR, sumOf, type Minor } from '../money/index.ts';
import type { Account, Id } from '../rows/index.ts';
import { Sums, type Part } from './sums.ts';
import type { Tallies, Tally } from './tally.ts';

/**
 * An account's tally of a month or less. A longer period is a list of its months,
 * so that a month has one figure on Home, in its own report, in a year's bar and in an export.
 */
export interface ValuedTally {
  account: Account;
  tally: Tally;
  /** Converted and rounded once, or null without a rate. */
  value: Minor | null;
  /** What one minor unit of the account's currency is worth. */
  rate: number;
}

/** Gives a function that picks these accounts' tallies and values them. */
export function valuerOf(accounts: readonly Account[], { currency, rates }: Valuation) {
  const worth = (minor: Minor, account: Account) => convert(minor, account.currency, currency, rates);
  const rated = accounts.map((account) => ({ account, rate: (worth(MAX_MINOR, account) ?? 0) / MAX_MINOR }));
  return (tallies: Tallies): ValuedTally[] =>
    rated.flatMap(({ account, rate }) => {
      const tally = tallies.get(account.id);
      return tally ? { account, tally, value: worth(tally.total, account), rate } : [];
    });
}

export const totalValue = (valued: readonly ValuedTally[]): Minor => sumOf(valued, ({ value }) => value ?? 0);

/** In the account's own currency. */
export const nativeTotal = (valued: readonly ValuedTally[], accountId: Id): Minor =>
  sumOf(valued, ({ account, tally }) => (account.id === accountId ? tally.total : 0));

const PARTS = {
  days: ({ tally }) => tally.days,
  categories: ({ tally }) => tally.categories.parts,
  members: ({ tally }) => tally.members.parts,
  accounts: ({ account, tally }) => [{ key: account.id, sum: tally.total }],
} satisfies Record<string, (valued: ValuedTally) => Part[]>;

export type Split = keyof typeof PARTS;

/**
 * Parts rounded one by one would miss the total by a cent or two. So each tally's running sum is rounded
 * instead, and ends on its value: the parts add up exactly, and each is within a unit of its true worth.
 */
export function splitValue(valued: readonly ValuedTally[], split: Split): Sums {
  const sums = new Sums();
  for (const each of valued) {
    if (each.value === null) continue;
    let running = 0;
    let given = 0;
    for (const { key, sum } of PARTS[split](each)) {
      running += sum;
      const reached = running === each.tally.total ? each.value : Math.round(running * each.rate);
      sums.add(key, reached - given);
      given = reached;
    }
  }
  return sums;
}
