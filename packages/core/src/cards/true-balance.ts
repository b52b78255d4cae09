import type { Day } from '../calendar/index.ts';
import { balanceOf, laterPartOf, type Ledger } from '../ledger/index.ts';
import { decimalOf, MAX_MINOR, negate, type Minor } from '../money/index.ts';
import { accept, refuse, type Result } from '../result/index.ts';
import { BLANK_TRANSACTION, put, type Account, type Change, type Id } from '../rows/index.ts';
import { isCard } from './card.ts';
import { debtOf } from './position.ts';

/** The figure to hold against the bank's. It leaves out rows dated later, except a card's charges. */
export const balanceToday = (account: Account, ledger: Ledger, today: Day): Minor =>
  isCard(account)
    ? negate(debtOf(account, ledger, today))
    : balanceOf(account, ledger) - laterPartOf(account.id, ledger, today);

/** Records the difference from `balanceToday` as an adjustment. A card's debt is a negative balance. */
export function setTrueBalance(
  account: Account,
  ledger: Ledger,
  { id, balance }: { id: Id; balance: Minor },
  today: Day,
): Result<Change[], 'alreadyTrue' | 'tooLarge'> {
  const difference = balance - balanceToday(account, ledger, today);
  if (difference === 0) return refuse('alreadyTrue');
  if (Math.abs(difference) > MAX_MINOR) return refuse('tooLarge');
  return accept([
    put('transaction', {
      ...BLANK_TRANSACTION,
      id,
      accountId: account.id,
      type: difference > 0 ? 'income' : 'expense',
      amount: decimalOf(Math.abs(difference), account.currency),
      date: today,
      adjustment: true,
    }),
  ]);
}
