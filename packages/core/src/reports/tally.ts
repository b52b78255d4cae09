import { monthOf, type DayRange, type Month } from '../calendar/index.ts';
import { NONE, rowsIn, sideOf, turnoverOf, type Ledger, type Side } from '../ledger/index.ts';
import type { Minor } from '../money/index.ts';
import type { Id, Transaction } from '../rows/index.ts';
import { barPeriodsOf, type ReportPeriod } from './periods.ts';

/** Each sum is boxed, so that adding to it takes one look-up. */
export type Sums = Map<string, { sum: Minor }>;

export type Split = 'days' | 'categories' | 'members';

/** One account's spending or income in its own currency, split three ways. */
export interface Tally extends Record<Split, Sums> {
  total: Minor;
}

/** The tally of each account that has rows on one side. */
export type Tallies = Map<Id | null, Tally>;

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

const talliedMonths: Record<Side, WeakMap<readonly Transaction[], Tallies>> = {
  spending: new WeakMap(),
  income: new WeakMap(),
};

/** The days of a month that lie in a range. A whole month is tallied once, and kept until it changes. */
export function tallyMonth(ledger: Ledger, month: Month, { from, to }: DayRange, side: Side): Tallies {
  const rows = ledger[month]?.rows ?? [];
  const inRange = (row: Transaction | undefined) => row && row.date >= from && row.date <= to;
  if (!inRange(rows[0]) || !inRange(rows.at(-1))) return tallyRows(rows.filter(inRange), side);
  const tallies = talliedMonths[side].get(rows) ?? tallyRows(rows, side);
  talliedMonths[side].set(rows, tallies);
  return tallies;
}

/** In the joined `days`, each month counts on its first day. */
export function joinMonths(months: ReadonlyMap<Month, Tallies>): Tallies {
  const joined: Tallies = new Map();
  months.forEach((tallies, month) => {
    const firstDay = `${month}-01`;
    tallies.forEach(({ total, categories, members }, accountId) => {
      const tally = tallyFor(joined, accountId);
      tally.total += total;
      addTo(tally.days, firstDay, total);
      categories.forEach(({ sum }, id) => addTo(tally.categories, id, sum));
      members.forEach(({ sum }, id) => addTo(tally.members, id, sum));
    });
  });
  return joined;
}

export function tallyPeriod(ledger: Ledger, period: ReportPeriod, side: Side): Tallies {
  if (period.unit === 'week') return tallyRows(rowsIn(ledger, period), side);
  if (period.unit !== 'year') return tallyMonth(ledger, monthOf(period.from), period, side);
  const months = barPeriodsOf(period).map(({ from }) => monthOf(from));
  return joinMonths(new Map(months.map((month) => [month, tallyMonth(ledger, month, period, side)])));
}
