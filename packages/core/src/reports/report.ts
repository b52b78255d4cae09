import { accountsInOrder, type Books, type EntryFilter, type Side, type Valuation } from '../ledger/index.ts';
import { convert, sumOf, type CurrencyCode, type Minor } from '../money/index.ts';
import type { Account, Id } from '../rows/index.ts';
import { barPeriodsOf, periodBefore, type ReportPeriod } from './periods.ts';
import { tallyPeriod, type Sums } from './tally.ts';
import { splitValue, valueTallies, type ValuedTally } from './valued.ts';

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
}

/** Each list adds up to `amount`, except a day's bars, where the last one is `amount`. Lines are largest first. */
export interface Report extends Comparison {
  currency: CurrencyCode;
  bars: { period: ReportPeriod; amount: Minor }[];
  categories: ReportLine[];
  accounts: ReportLine[];
  members: ReportLine[];
  /** Passes exactly the rows behind `amount`. */
  filter: EntryFilter;
  /** Currencies left out for want of a rate. */
  unrated: CurrencyCode[];
  usesRates: boolean;
}

function linesOf(now: Sums, before: Sums): ReportLine[] {
  return [...new Set([...now.keys(), ...before.keys()])]
    .map((id) => ({
      id,
      amount: now.get(id)?.sum ?? 0,
      previous: before.get(id)?.sum ?? 0,
      hasEntries: now.has(id),
    }))
    .sort((a, b) => +b.hasEntries - +a.hasEntries || b.amount - a.amount || b.previous - a.previous);
}

const totalOf = (valued: ValuedTally[]) => sumOf(valued, ({ value }) => value);

/** Counts loaded rows only, so wait for `isLoaded(ledger, reportRange(period))`. */
export function reportOf(
  books: Books,
  valuation: Valuation,
  { period, side, budgetId }: ReportQuery,
): Report {
  const visible = accountsInOrder(books.tables.account);
  const accounts = visible.filter((each) =>
    budgetId ? each.budgetId === budgetId : each.ownerId === books.userId,
  );
  const unrated = accounts.filter(
    ({ currency }) => convert(0, currency, valuation.currency, valuation.rates) === null,
  );
  const leftOut = new Set<Account>();
  const valuedIn = (each: ReportPeriod) => {
    const tallies = tallyPeriod(books.ledger, each, side);
    for (const account of unrated) if (tallies.has(account.id)) leftOut.add(account);
    return valueTallies(tallies, accounts, valuation);
  };

  const [now, before] = [valuedIn(period), valuedIn(periodBefore(period))];
  const lines = (split: 'categories' | 'accounts' | 'members') =>
    linesOf(splitValue(now, split), splitValue(before, split));
  const days = splitValue(now, 'days');
  const bars = barPeriodsOf(period).map((bar) => ({
    period: bar,
    amount: bar.from < period.from ? totalOf(valuedIn(bar)) : (days.get(bar.from)?.sum ?? 0),
  }));
  const counted = accounts.filter((account) => !leftOut.has(account));

  return {
    currency: valuation.currency,
    amount: totalOf(now),
    previous: totalOf(before),
    bars,
    categories: lines('categories'),
    accounts: lines('accounts'),
    members: lines('members'),
    filter: {
      type: side,
      from: period.from,
      to: period.to,
      accountIds: counted.length < visible.length ? counted.map(({ id }) => id) : undefined,
    },
    unrated: [...new Set([...leftOut].map(({ currency }) => currency))],
    usesRates: [...now, ...before].some(({ account }) => account.currency !== valuation.currency),
  };
}
