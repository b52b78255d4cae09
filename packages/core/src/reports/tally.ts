import { FIRST_DAY, LAST_DAY, type DayRange } from '../calendar/index.ts';
import { NONE, sideOf, turnoverOf, type MonthBucket, type Side } from '../ledger/index.ts';
import type { Minor } from '../money/index.ts';
import type { Id, Transaction } from '../rows/index.ts';
import { Sums, type Part } from './sums.ts';

/** One account's spending or income in its own currency, split three ways. */
export interface Tally {
  total: Minor;
  days: Part[];
  categories: Sums;
  members: Sums;
}

/** The tally of each account that has rows on one side. */
export type Tallies = ReadonlyMap<Id | null, Tally>;

/** The rows must be in order of date. */
export function tallyRows(rows: readonly Transaction[], side: Side): Tallies {
  const tallies = new Map<Id | null, Tally>();
  for (const row of rows) {
    if (sideOf(row) !== side) continue;
    let tally = tallies.get(row.accountId);
    if (!tally) {
      tally = { total: 0, days: [], categories: new Sums(), members: new Sums() };
      tallies.set(row.accountId, tally);
    }
    const amount = turnoverOf(row);
    const day = tally.days.at(-1);
    if (day?.key === row.date) day.sum += amount;
    else tally.days.push({ key: row.date, sum: amount });
    tally.categories.add(row.categoryId ?? NONE, amount);
    tally.members.add(row.createdBy ?? NONE, amount);
    tally.total += amount;
  }
  return tallies;
}

const talliedMonths: Record<Side, WeakMap<readonly Transaction[], Tallies>> = {
  spending: new WeakMap(),
  income: new WeakMap(),
};

/** The days of a month that lie in a range. A whole month is tallied once, and kept until it changes. */
export function tallyMonth(
  bucket: MonthBucket | undefined,
  { from = FIRST_DAY, to = LAST_DAY }: Partial<DayRange>,
  side: Side,
): Tallies {
  const rows = bucket?.rows ?? [];
  const inRange = (row: Transaction | undefined) => row && row.date >= from && row.date <= to;
  if (!inRange(rows[0]) || !inRange(rows.at(-1))) return tallyRows(rows.filter(inRange), side);
  const tallies = talliedMonths[side].get(rows) ?? tallyRows(rows, side);
  talliedMonths[side].set(rows, tallies);
  return tallies;
}
