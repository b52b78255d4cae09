import type { Day } from '../calendar/index.ts';
import { decimalOf, type Minor } from '../money/index.ts';
import { accept, refuse, type Result } from '../result/index.ts';
import {
  BLANK_TRANSACTION,
  put,
  type Account,
  type Change,
  type Id,
  type Transaction,
} from '../rows/index.ts';

export interface Payment extends Partial<Pick<Transaction, 'note' | 'source' | 'createdBy'>> {
  id: Id;
  from: Account;
  /** What reaches the card, in the card's currency. */
  amount: Minor;
  /** What leaves the paying account, when that is in another currency. */
  sent?: Minor | null;
  date: Day;
}

export type PaymentProblem = 'notPositive' | 'sameAccount' | 'sentAmountNeeded';

/** A payment is a transfer to the card, so it never counts as spending. */
export function recordPayment(
  card: Account,
  { from, amount, sent, ...rest }: Payment,
): Result<Change[], PaymentProblem> {
  if (from.id === card.id) return refuse('sameAccount');
  if (amount <= 0) return refuse('notPositive');
  const leaving = from.currency === card.currency ? amount : (sent ?? 0);
  if (leaving <= 0) return refuse('sentAmountNeeded');
  return accept([
    put('transaction', {
      ...BLANK_TRANSACTION,
      ...rest,
      type: 'transfer',
      accountId: from.id,
      amount: decimalOf(leaving, from.currency),
      toAccountId: card.id,
      toAmount: decimalOf(amount, card.currency),
    }),
  ]);
}
