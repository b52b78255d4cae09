import type { ReportPeriod } from '@cardfold/core/reports';
import { useRangeName } from '@/components/transactions/range-panel';
import { useFormats } from '@/hooks/use-formats';

export function usePeriodName() {
  const { day, capitalised } = useFormats();
  const rangeName = useRangeName();
  return (period: ReportPeriod): string => {
    switch (period.unit) {
      case 'day':
        return capitalised(`${day(period.from, 'weekday')}, ${day(period.from)}`);
      case 'week':
        return rangeName(period);
      case 'month':
        return capitalised(day(period.from, 'monthYear'));
      case 'year':
        return period.from.slice(0, 4);
    }
  };
}
