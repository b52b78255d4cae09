import type { ReportPeriod } from '@cardfold/core/reports';
import { useFormats } from '@/hooks/use-formats';

export function usePeriodName() {
  const { day, capitalised } = useFormats();
  return (period: ReportPeriod): string => {
    switch (period.unit) {
      case 'day':
        return capitalised(`${day(period.from, 'weekday')}, ${day(period.from)}`);
      case 'week':
        return `${day(period.from, 'dayMonth')} – ${day(period.to)}`;
      case 'month':
        return capitalised(day(period.from, 'monthYear'));
      case 'year':
        return period.from.slice(0, 4);
    }
  };
}
