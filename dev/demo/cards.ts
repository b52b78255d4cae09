import { plusDays } from '@cardfold/core/calendar';
import { billOf, newPlan, periodBefore, periodHolding, shiftPeriod, type Card } from '@cardfold/core/cards';
import { builtInCategoryId, ledgerOf, type BuiltInKey } from '@cardfold/core/ledger';
import type { Minor } from '@cardfold/core/money';
import type { Account, Change, Transaction } from '@cardfold/core/rows';
import type { Accounts } from './accounts.ts';
import { idOn, transfer } from './entries.ts';
import type { Year } from './year.ts';

export function instalmentPlans({ ago }: Year, { gold, family, lira }: Accounts): Change[][] {
  function plan(
    card: Card,
    daysAgo: number,
    total: Minor,
    count: number,
    category: BuiltInKey,
    note: string,
  ) {
    const date = ago(daysAgo);
    const made = newPlan(
      card,
      idOn(date),
      { total, count, date },
      { categoryId: builtInCategoryId(category), note },
    );
    if (!made.ok) throw new Error(`The plan for "${note}" was refused: ${made.error}`);
    return made.value;
  }
  return [
    plan(gold, 130, 1499_00, 12, 'shopping', 'Laptop'),
    plan(gold, 290, 620_00, 3, 'transport', 'Bicycle'),
    plan(family, 52, 749_00, 6, 'housing', 'Washing machine'),
    plan(lira, 72, 27500_00, 9, 'housing', 'Fridge for Mum'),
  ];
}

/** Every earlier statement is paid in full. The last ones are left paid, part paid, due and overdue. */
export function cardPayments(
  { start, today }: Year,
  accounts: Accounts,
  entries: Transaction[],
): Transaction[] {
  function pay(card: Card, from: Account, shareOfLast: number) {
    const payments: Transaction[] = [];
    const last = periodBefore(card, today).month;
    for (
      let period = periodHolding(card, start);
      period.month <= last;
      period = shiftPeriod(card, period, 1)
    ) {
      const date = plusDays(period.closes, 8);
      const { remaining } = billOf(card, ledgerOf([...entries, ...payments]), period, date);
      const amount = Math.round(remaining * (period.month === last ? shareOfLast : 1));
      if (amount > 0) payments.push(transfer(from, card, date, amount));
    }
    return payments;
  }
  const { everyday, household, travel, family, gold, lira } = accounts;
  return [
    pay(travel, everyday, 1),
    pay(family, household, 0.5),
    pay(gold, everyday, 0),
    pay(lira, everyday, 0),
  ].flat();
}
