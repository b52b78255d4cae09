import { accountsInOrder, type Books, type EntryFilter, type Side, type Valuation } from '../ledger/index.ts';
import { convert, sumOf, type CurrencyCode, type Minor } from '../money/index.ts';
import type { Account, Id } from '../rows/index.ts';
import { barPeriodsOf, periodBefore, type ReportPeriod } from './periods.ts';
import { tallyPeriod, type Sums } from './tally.ts';
import { splitValue, totalValue, valueTallies } from './valued.ts';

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
  const whole = sumOf(now.values(), ({ sum }) => Math.max(sum, 0));
  return [...new Set([...now.keys(), ...before.keys()])]
    .map((id) => {
      const amount = now.get(id)?.sum ?? 0;
      const previous = before.get(id)?.sum ?? 0;
      return { id, amount, previous, hasEntries: now.has(id), share: amount > 0 ? amount / whole : null };
    })
    .sort((a, b) => +b.hasEntries - +a.hasEntries || b.amount - a.amount || b.previous - a.previous);
}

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
    amount: bar.from < period.from ? totalValue(valuedIn(bar)) : (days.get(bar.from)?.sum ?? 0),
  }));
  const counted = accounts.filter((account) => !leftOut.has(account));

  return {
    period,
    side,
    budgetId,
    currency: valuation.currency,
    amount: totalValue(now),
    previous: totalValue(before),
    bars,
    categories: lines('categories'),
    accounts: lines('accounts').map((line) => ({
      ...line,
      native: now.find(({ account }) => account.id === line.id)?.tally.total ?? 0,
    })),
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
