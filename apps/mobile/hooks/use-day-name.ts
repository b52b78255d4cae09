import { daysBetween, type DateStyle, type Day } from '@cardfold/core/calendar';
import { useTranslation } from 'react-i18next';
import { selectToday } from '@/src/store/selectors/user';
import { useFormats } from './use-formats';
import { useAppSelector } from './use-store';

const NEAR_DAYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

/** Names a day: "Today", "Yesterday", "Tomorrow", or else its date. */
export function useDayName() {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useAppSelector(selectToday);
  return (day: Day, style?: DateStyle): string => {
    const near = NEAR_DAYS[daysBetween(today, day) + 1];
    return near ? t(near) : formats.day(day, style);
  };
}
