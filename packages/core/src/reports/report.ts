import { monthOf } from '../calendar/index.ts';
import {
  accountsInOrder,
  rowsIn,
  type Books,
  type EntryFilter,
  type Side,
  type Valuation,
} from '../ledger/index.ts';
import { sumOf, type CurrencyCode, type Minor } from '../money/index.ts';
import type { Id } from '../rows/index.ts';
import { barPeriodsOf, periodBefore, type ReportPeriod } from './periods.ts';
import type { Sums } from './sums.ts';
import { tallyMonth, tallyRows } from './tally.ts';
import { nativeTotal, splitValue, totalValue, valuerOf, type Split, type ValuedTally } from './valued.ts';

export interface ReportQuery {
  period: ReportPeriod;
  side: Side;
  /** A shared budget's accounts, whoever owns them. Left out, the user's own. */
  budgetId?: Id;
}

export interface Comparison {
  amount: Minor;
  /** The amount of the period before. */
  previous: Minor;
}

export interface ReportLine extends Comparison {
  /** A category, account or user, or `NONE` for rows without a category or an author. */
  id: Id;
  /** False for a line that is listed only for its previous amount. */
  hasEntries: boolean;
  /** Its part of all lines above zero. A line that refunds have emptied or outweighed has none. */
  share: number | null;
}

/** Each list adds up to `amount`, except a day's bars, where the last one is `amount`. Lines are largest first. */
export interface Report extends ReportQuery, Comparison {
  currency: CurrencyCode;
  bars: { period: ReportPeriod; amount: Minor }[];
  categories: ReportLine[];
  /** `native` is the amount in the account's own currency. */
  accounts: (ReportLine & { native: Minor })[];
  members: ReportLine[];
  /** Passes exactly the rows behind `amount`. */
  filter: EntryFilter;
  /** Currencies left out for want of a rate. */
  unrated: CurrencyCode[];
  usesRates: boolean;
}

function linesOf(now: Sums, before: Sums): ReportLine[] {
  const whole = sumOf(now.parts, ({ sum }) => Math.max(sum, 0));
  return now
    .keysWith(before)
    .map((id) => {
      const amount = now.of(id);
      const previous = before.of(id);
      return { id, amount, previous, hasEntries: now.has(id), share: amount > 0 ? amount / whole : null };
    })
    .sort((a, b) => +b.hasEntries - +a.hasEntries || b.amount - a.amount || b.previous - a.previous);
}

/** Counts loaded rows only, so wait for `isLoaded(ledger, reportRange(period))`. */
export function reportOf(
  { userId, tables, ledger }: Books,
  valuation: Valuation,
  { period, side, budgetId }: ReportQuery,
): Report {
  const visible = accountsInOrder(tables.account);
  const accounts = visible.filter((each) =>
    budgetId ? each.budgetId === budgetId : each.ownerId === userId,
  );
  const value = valuerOf(accounts, valuation);
  const valuedIn = (each: ReportPeriod): ValuedTally[] => {
    if (each.unit === 'year') return barPeriodsOf(each).flatMap(valuedIn);
    if (each.unit === 'week') return value(tallyRows(rowsIn(ledger, each), side));
    return value(tallyMonth(ledger[monthOf(each.from)], each, side));
  };

  // A week's or a month's value is shared out between its days. Other bars are each valued by themselves.
  const barPeriods = barPeriodsOf(period);
  const valuedBars = period.unit === 'day' || period.unit === 'year' ? barPeriods.map(valuedIn) : [];
  const now = period.unit === 'year' ? valuedBars.flat() : valuedIn(period);
  const before = valuedIn(periodBefore(period));
  const days = valuedBars.length === 0 ? splitValue(now, 'days') : undefined;

  const lines = (split: Split) => linesOf(splitValue(now, split), splitValue(before, split));
  const foreign = now
    .concat(before, ...valuedBars)
    .filter(({ account }) => account.currency !== valuation.currency);
  const leftOut = foreign.filter((each) => each.value === null).map(({ account }) => account);
  const counted = accounts.filter((account) => !leftOut.includes(account));

  return {
    period,
    side,
    budgetId,
    currency: valuation.currency,
    amount: totalValue(now),
    previous: totalValue(before),
    bars: barPeriods.map((bar, at) => ({
      period: bar,
      amount: days?.of(bar.from) ?? totalValue(valuedBars[at] ?? []),
    })),
    categories: lines('categories'),
    accounts: lines('accounts').map((line) => ({ ...line, native: nativeTotal(now, line.id) })),
    members: lines('members'),
    filter: {
      type: side,
      from: period.from,
      to: period.to,
      accountIds: counted.length < visible.length ? counted.map(({ id }) => id) : undefined,
    },
    unrated: [...new Set(leftOut.map(({ currency }) => currency))],
    usesRates: foreign.length > leftOut.length,
  };
}
