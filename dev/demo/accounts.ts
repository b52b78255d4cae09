import { plusDays, type Day } from '@cardfold/core/calendar';
import type { Card } from '@cardfold/core/cards';
import { BLANK_ACCOUNT, type Account, type AccountType } from '@cardfold/core/rows';
import { idOn } from './entries.ts';
import type { Year } from './year.ts';

export type Accounts = ReturnType<typeof accountsFor>;

const monthDayOf = (day: Day) => Math.min(28, Number(day.slice(8)));

export function accountsFor({ start, today }: Year) {
  let made = 0;
  const account = (
    name: string,
    type: AccountType,
    currency: string,
    openingBalance: string,
    color: string,
  ): Account => ({
    ...BLANK_ACCOUNT,
    id: idOn(start, made++),
    openedOn: start,
    name,
    type,
    currency,
    openingBalance,
    color,
  });

  /** Its days follow today, so that its last statement is in the same state whenever the demo is made. */
  const card = (name: string, currency: string, color: string, closedAgo: number, dueIn: number) => ({
    ...account(name, 'credit', currency, '0.00', color),
    type: 'credit' as const,
    statementDay: monthDayOf(plusDays(today, -closedAgo)),
    dueDay: monthDayOf(plusDays(today, dueIn)),
  });

  const everyday = account('Everyday', 'debit', 'EUR', '1840.00', '#0369A1');
  const household = account('Household', 'bank', 'EUR', '1600.00', '#0F766E');
  const cards = {
    gold: {
      ...card('Gold card', 'EUR', '#4F46E5', 6, 9),
      creditLimit: '4000.00',
      last4: '4417',
      minimumPercent: 10,
      payFromAccountId: everyday.id,
    },
    family: {
      ...card('Family card', 'EUR', '#9333EA', 10, 5),
      creditLimit: '3000.00',
      last4: '0923',
      payFromAccountId: household.id,
    },
    travel: {
      ...card('Travel card', 'USD', '#475569', 14, 6),
      creditLimit: '2500.00',
      last4: '7305',
      payFromAccountId: everyday.id,
    },
    lira: {
      ...card('İstanbul card', 'TRY', '#BE123C', 18, -2),
      creditLimit: '60000.00',
      last4: '5168',
      minimumPercent: 40,
      payFromAccountId: everyday.id,
    },
  } satisfies Record<string, Card>;

  return {
    everyday,
    household,
    ...cards,
    savings: account('Savings', 'savings', 'EUR', '5200.00', '#15803D'),
    dollars: account('Dollar account', 'bank', 'USD', '640.00', '#0369A1'),
    wallet: account('Wallet', 'cash', 'EUR', '85.00', '#B45309'),
    partnerDebit: account('Sam’s debit card', 'debit', 'EUR', '1320.00', '#B45309'),
    partnerSavings: account('UK savings', 'savings', 'GBP', '3150.00', '#15803D'),
  };
}
