import { firstWeekdayOf, isDay } from '@cardfold/core/calendar';
import { PERIOD_UNITS, periodAround, type ReportQuery } from '@cardfold/core/reports';
import { useAppSelector } from '@/hooks/use-store';
import { selectLocale, selectToday } from '@/src/store/selectors/user';

/** A report as the address holds it. `date` is any day of the period. */
export type ReportParams = Partial<Record<'period' | 'date' | 'side' | 'budget', string>>;

/** Whatever the address leaves out or gets wrong is this month's spending on the user's own accounts. */
export function useReportQuery({ period, date, side, budget }: ReportParams = {}): ReportQuery {
  const today = useAppSelector(selectToday);
  const locale = useAppSelector(selectLocale);
  return {
    period: periodAround(
      date && isDay(date) ? date : today,
      PERIOD_UNITS.find((unit) => unit === period) ?? 'month',
      firstWeekdayOf(locale),
    ),
    side: side === 'income' ? side : 'spending',
    budgetId: budget || undefined,
  };
}
