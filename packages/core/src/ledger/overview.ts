import { monthOf, type Day } from '../calendar/index.ts';
import { convert, sumOf, type CurrencyCode, type Minor, type RateSnapshot } from '../money/index.ts';
import { ACCOUNT_TYPES, type Account, type Budget, type Id } from '../rows/index.ts';
import { balanceOf } from './balances.ts';
import type { Books, Table } from './books.ts';
import type { MonthBucket } from './ledger.ts';
import { sideOf, turnoverOf, type Side } from './turnover.ts';

/** The currency that totals are given in, and the rates that get them there. */
export interface Valuation {
  currency: CurrencyCode;
  rates: RateSnapshot | null;
}

export interface Holding {
  account: Account;
  balance: Minor;
  /** The balance in the main currency, or null without a rate. */
  value: Minor | null;
}

export interface HoldingGroup {
  holdings: Holding[];
  total: Minor;
}

/** Home's figures, which are also the widget's. Only the user's own accounts count. */
export interface Overview extends HoldingGroup, Record<Side, Minor> {
  net: Minor;
  /** Other people's accounts, under their budgets. */
  shared: (HoldingGroup & { budget: Budget })[];
  /** Currencies left out of the totals for want of a rate. */
  unrated: CurrencyCode[];
  usesRates: boolean;
}

/** Cards first, then in the order of creation. */
export const accountsInOrder = (accounts: Table<'account'>): Account[] =>
  Object.values(accounts).sort(
    (a, b) => ACCOUNT_TYPES.indexOf(a.type) - ACCOUNT_TYPES.indexOf(b.type) || (a.id < b.id ? -1 : 1),
  );

function turnoverByAccount(bucket: MonthBucket | undefined) {
  const turnover: Record<Id, Record<Side, Minor>> = {};
  for (const row of bucket?.rows ?? []) {
    const side = sideOf(row);
    if (side && row.accountId)
      (turnover[row.accountId] ??= { spending: 0, income: 0 })[side] += turnoverOf(row);
  }
  return turnover;
}

const groupOf = (holdings: Holding[]): HoldingGroup => ({
  holdings,
  total: sumOf(holdings, ({ value }) => value ?? 0),
});

/** Each figure is converted and rounded once per account, so the rows add up to the total. */
export function overviewOf({ userId, tables, ledger }: Books, main: Valuation, today: Day): Overview {
  const valueOf = (minor: Minor, account: Account) =>
    convert(minor, account.currency, main.currency, main.rates);
  const all = accountsInOrder(tables.account).map((account) => {
    const balance = balanceOf(account, ledger);
    return { account, balance, value: valueOf(balance, account) };
  });
  const isOwn = ({ account }: Holding) => account.ownerId === userId;
  // An archived account stays listed for as long as it holds money, since the total includes it.
  const listed = all.filter(({ account, balance }) => !account.archived || balance !== 0);

  const turnover = turnoverByAccount(ledger[monthOf(today)]);
  const monthTotal = (side: Side) =>
    sumOf(all.filter(isOwn), ({ account }) => valueOf(turnover[account.id]?.[side] ?? 0, account) ?? 0);
  const [income, spending] = [monthTotal('income'), monthTotal('spending')];

  const foreign = all.filter(
    (each) =>
      each.account.currency !== main.currency && (listed.includes(each) || each.account.id in turnover),
  );
  return {
    ...groupOf(listed.filter(isOwn)),
    income,
    spending,
    net: income - spending,
    shared: Object.values(tables.budget)
      .map((budget) => ({
        budget,
        ...groupOf(listed.filter((each) => !isOwn(each) && each.account.budgetId === budget.id)),
      }))
      .filter(({ holdings }) => holdings.length > 0),
    unrated: [
      ...new Set(foreign.filter(({ value }) => value === null).map(({ account }) => account.currency)),
    ],
    usesRates: foreign.some(({ value }) => value !== null),
  };
}
