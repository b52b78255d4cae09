import type { Decimal } from '../money/index.ts';
import type { Account, MonthDay } from '../rows/index.ts';

export interface CardDays {
  statementDay: MonthDay;
  dueDay: MonthDay;
}

/** All that a card's statement dates depend on. */
export type Cycle = CardDays & Partial<Pick<Account, 'movedDates' | 'earlierDays'>>;

export type Card = Account & CardDays & { type: 'credit'; creditLimit: Decimal };

/** A credit account that lacks its limit or days has no statements, and is shown as a plain account. */
export const isCard = (account: Account): account is Card =>
  account.type === 'credit' &&
  account.creditLimit !== null &&
  account.statementDay !== null &&
  account.dueDay !== null;
