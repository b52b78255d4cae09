import { monthOf, shiftMonth, type Day } from '../calendar/index.ts';
import {
  NONE,
  rowsIn,
  sideOf,
  turnoverOf,
  type Ledger,
  type MonthBucket,
  type Side,
} from '../ledger/index.ts';
import type { Minor } from '../money/index.ts';
import type { Id, Transaction } from '../rows/index.ts';
import type { ReportPeriod } from './periods.ts';

/** Each sum is boxed, so that adding to it takes one look-up. */
export type Sums = Map<string, { sum: Minor }>;

export type Split = 'days' | 'categories' | 'members';

/** One account's spending or income in its own currency, split three ways. */
export interface Tally extends Record<Split, Sums> {
  total: Minor;
}

type Tallies = Map<Id | null, Tally>;

export function addTo(sums: Sums, key: string, amount: Minor): void {
  const box = sums.get(key);
  if (box) box.sum += amount;
  else sums.set(key, { sum: amount });
}

function tallyFor(tallies: Tallies, accountId: Id | null): Tally {
  let tally = tallies.get(accountId);
  if (!tally) {
    tally = { total: 0, days: new Map(), categories: new Map(), members: new Map() };
    tallies.set(accountId, tally);
  }
  return tally;
}

function tallyRows(rows: readonly Transaction[], side: Side): Tallies {
  const tallies: Tallies = new Map();
  for (const row of rows) {
    if (sideOf(row) !== side) continue;
    const tally = tallyFor(tallies, row.accountId);
    const amount = turnoverOf(row);
    tally.total += amount;
    addTo(tally.days, row.date, amount);
    addTo(tally.categories, row.categoryId ?? NONE, amount);
    addTo(tally.members, row.createdBy ?? NONE, amount);
  }
  return tallies;
}

const talliedMonths: Record<Side, WeakMap<MonthBucket, Tallies>> = {
  spending: new WeakMap(),
  income: new WeakMap(),
};

function tallyMonth(bucket: MonthBucket | undefined, side: Side): Tallies {
  if (!bucket?.rows) return new Map();
  const tallies = talliedMonths[side].get(bucket) ?? tallyRows(bucket.rows, side);
  talliedMonths[side].set(bucket, tallies);
  return tallies;
}

/** Built from whole months, each of which counts on its first day. */
function tallyMonths(ledger: Ledger, from: Day, to: Day, side: Side): Tallies {
  const tallies: Tallies = new Map();
  for (let month = monthOf(from); month <= monthOf(to); month = shiftMonth(month, 1)) {
    tallyMonth(ledger[month], side).forEach(({ total, categories, members }, accountId) => {
      const tally = tallyFor(tallies, accountId);
      tally.total += total;
      addTo(tally.days, `${month}-01`, total);
      categories.forEach(({ sum }, id) => addTo(tally.categories, id, sum));
      members.forEach(({ sum }, id) => addTo(tally.members, id, sum));
    });
  }
  return tallies;
}

/** The tally of each account that has rows on this side in the period. */
export function tallyPeriod(ledger: Ledger, period: ReportPeriod, side: Side): Tallies {
  if (period.unit === 'month') return tallyMonth(ledger[monthOf(period.from)], side);
  if (period.unit === 'year') return tallyMonths(ledger, period.from, period.to, side);
  return tallyRows(rowsIn(ledger, period), side);
}
