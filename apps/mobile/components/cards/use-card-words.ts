import { daysBetween, daysOfMonth, type DateStyle, type Day, type Month } from '@cardfold/core/calendar';
import { equalRuns, periodHolding, type Card, type Period } from '@cardfold/core/cards';
import type { Transaction } from '@cardfold/core/rows';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/use-formats';
import { useAppSelector } from '@/hooks/use-store';
import { selectToday } from '@/src/store/selectors/user';

/** The phrases that several card screens share. */
export function useCardWords() {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useAppSelector(selectToday);

  const month = (name: Month, style: DateStyle) => formats.day(daysOfMonth(name).from, style);

  /** "3 × €200.00", or "2 × €33.33 + €33.34". */
  const amounts = (card: Card, rows: readonly Transaction[]) =>
    equalRuns(rows)
      .map(({ times, amount }) => (times > 1 ? `${times} × ` : '') + formats.money(amount, card.currency))
      .join(' + ');

  return {
    month,
    amounts,
    statementName: (name: Month) => formats.capitalised(month(name, 'monthYear')),
    span: ({ opens, closes }: Period) =>
      `${formats.day(opens, 'dayMonth')} – ${formats.day(closes, 'dayMonth')}`,
    /** "in 5 days", "today" or "2 days ago". */
    distance(day: Day): string {
      const count = daysBetween(today, day);
      if (count === 0) return t('cards.today');
      return count > 0 ? t('cards.inDays', { count }) : t('cards.daysAgo', { count: -count });
    },
    /** The amounts, with the first and last statement that hold them. */
    schedule(card: Card, rows: readonly Transaction[]): string {
      const [from, to] = [rows[0], rows[rows.length - 1]].map(
        (row) => row && periodHolding(card, row.date).month,
      );
      if (!from || !to) return '';
      const style = formats.isThisYear(from) && formats.isThisYear(to) ? 'month' : 'monthYear';
      const [first, last] = [month(from, style), month(to, style)];
      return `${amounts(card, rows)}, ${from === to ? first : t('plans.months', { first, last })}`;
    },
  };
}
