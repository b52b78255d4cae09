import { daysOfMonth, monthOf, plusDays, type Day } from '../calendar/index.ts';
import { minorOf, sumOf, type Minor } from '../money/index.ts';
import type { Account, Id } from '../rows/index.ts';
import { bucketsIn, effectOn, rowsIn, type Ledger, type MonthBucket } from './ledger.ts';

function netOf(accountId: Id, buckets: MonthBucket[]): Minor {
  return sumOf(buckets, ({ flows }) => {
    const flow = flows[accountId];
    return flow ? flow[0] - flow[1] : 0;
  });
}

/** Over every row, whatever its date. */
export const balanceOf = (account: Account, ledger: Ledger): Minor =>
  minorOf(account.openingBalance) + netOf(account.id, Object.values(ledger));

/** The part of the balance that comes from rows dated after today. */
export function laterPartOf(accountId: Id, ledger: Ledger, today: Day): Minor {
  const monthEnd = daysOfMonth(monthOf(today)).to;
  const restOfMonth = rowsIn(ledger, { from: plusDays(today, 1), to: monthEnd });
  const laterMonths = bucketsIn(ledger, { from: plusDays(monthEnd, 1) });
  return sumOf(restOfMonth, (row) => effectOn(accountId, row)) + netOf(accountId, laterMonths);
}

export const hasTransactions = (accountId: Id, ledger: Ledger): boolean =>
  Object.values(ledger).some(({ flows }) => accountId in flows);
