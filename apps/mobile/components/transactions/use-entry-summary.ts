import { minorOf } from '@cardfold/core/money';
import type { Transaction } from '@cardfold/core/rows';
import { useCategories } from '@/hooks/use-categories';
import { useFormats } from '@/hooks/use-formats';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccountsById } from '@/src/store/selectors/books';

/** An entry in one line of text. It works for a row whose account has gone, too. */
export function useEntrySummary() {
  const formats = useFormats();
  const accounts = useAppSelector(selectAccountsById);
  const categories = useCategories();
  return (row: Transaction): string => {
    const account = accounts[row.accountId ?? row.toAccountId ?? ''];
    const amount = account ? formats.money(minorOf(row.amount), account.currency) : row.amount;
    const name = row.note || categories.byId.get(row.categoryId)?.label;
    return [name, amount, formats.day(row.date), account?.name].filter(Boolean).join(' · ');
  };
}
