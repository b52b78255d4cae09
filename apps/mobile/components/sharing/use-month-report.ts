import { isLoaded } from '@cardfold/core/ledger';
import { periodAround, reportOf, reportRange, type Report } from '@cardfold/core/reports';
import type { Budget } from '@cardfold/core/rows';
import { useAppSelector } from '@/hooks/use-store';
import { selectBooks } from '@/src/store/selectors/books';
import { selectRates, selectToday } from '@/src/store/selectors/user';

/** This month's spending in the budget's own currency, so that every member sees the same figures. */
export function useMonthReport({ id, currency }: Budget): Report | null {
  const books = useAppSelector(selectBooks);
  const rates = useAppSelector(selectRates);
  const period = periodAround(useAppSelector(selectToday), 'month');
  if (!isLoaded(books.ledger, reportRange(period))) return null;
  return reportOf(books, { currency, rates }, { period, side: 'spending', budgetId: id });
}
