import type { Occurrence } from '@cardfold/core/reminders';
import type { Reminder } from '@cardfold/core/rows';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Label, ListItem, Money, Tile, type IconName } from '@/components/ui';
import { useDayName } from '@/hooks/use-day-name';
import { useAppSelector } from '@/hooks/use-store';
import { selectToday } from '@/src/store/selectors/user';
import { useWhen } from './use-when';

export const KIND_ICONS: Record<Reminder['kind'], IconName> = {
  bill: 'receipt',
  rent: 'home',
  card_payment: 'card',
  task: 'checkbox',
};

/** A row that opens its reminder, unless it is `still`. */
export function OccurrenceItem({ occurrence, still }: { occurrence: Occurrence; still?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const when = useWhen();
  const dayName = useDayName();
  const { reminderId, kind, title, day, amount, currency } = occurrence;
  const overdue = day < useAppSelector(selectToday);
  return (
    <ListItem
      role="link"
      title={title}
      titleLines={2}
      leading={<Tile icon={KIND_ICONS[kind]} tone={overdue ? 'expense' : 'accent'} size={40} />}
      detail={
        <Label variant="detail" tone={overdue ? 'expense' : 'secondary'}>
          {overdue ? `${t('reminders.overdue')} · ${dayName(day)}` : when(occurrence)}
        </Label>
      }
      trailing={amount && currency ? <Money minor={amount} currency={currency} /> : undefined}
      onPress={still ? undefined : () => navigation.navigate('Reminder', { id: reminderId })}
    />
  );
}
