import { randomBytes } from 'node:crypto';
import { noonOf, plusDays, type Day } from '@cardfold/core/calendar';
import { builtInCategoryId, type BuiltInKey } from '@cardfold/core/ledger';
import { convert, decimalOf, type Minor } from '@cardfold/core/money';
import { BLANK_TRANSACTION, timeOrderedId, type Account, type Transaction } from '@cardfold/core/rows';
import { SAMPLE_RATES } from '../server/sample-rates.ts';

export const idOn = (day: Day, order = 0) => timeOrderedId(noonOf(day).getTime() + order, randomBytes(16));

export const expense = (
  account: Account,
  date: Day,
  amount: Minor,
  category: BuiltInKey,
  note: string,
): Transaction => ({
  ...BLANK_TRANSACTION,
  // Earlier than anything entered by hand that day.
  id: idOn(plusDays(date, -1)),
  type: 'expense',
  accountId: account.id,
  amount: decimalOf(amount, account.currency),
  categoryId: builtInCategoryId(category),
  date,
  note,
});

export const income: typeof expense = (...details) => ({ ...expense(...details), type: 'income' });

export const refund: typeof expense = (...details) => ({ ...income(...details), refund: true });

export function transfer(from: Account, to: Account, date: Day, received: Minor): Transaction {
  const sent = convert(received, to.currency, from.currency, SAMPLE_RATES) ?? received;
  return {
    ...expense(from, date, sent, 'other', ''),
    type: 'transfer',
    toAccountId: to.id,
    toAmount: decimalOf(received, to.currency),
    categoryId: null,
    note: null,
  };
}
