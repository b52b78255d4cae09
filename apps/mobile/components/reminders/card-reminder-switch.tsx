import { cardReminder, cardReminderId } from '@cardfold/core/reminders';
import { erase, put, type Account } from '@cardfold/core/rows';
import { useTranslation } from 'react-i18next';
import { SwitchItem } from '@/components/ui';
import { useSave } from '@/hooks/use-save';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { askToNotify } from '@/src/store/actions/reminders';
import { selectUserId } from '@/src/store/selectors/books';
import { selectRemindersById } from '@/src/store/selectors/reminders';
import { selectToday } from '@/src/store/selectors/user';

/** A row for a `ListSurface`, which switches a card's own payment reminder on and off. */
export function CardReminderSwitch({ card }: { card: Account }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const save = useSave();
  const userId = useAppSelector(selectUserId);
  const today = useAppSelector(selectToday);
  const stored = useAppSelector(selectRemindersById)[cardReminderId(userId, card.id)];
  const on = stored?.active === true && stored.cardId === card.id;
  const blocked = useAppSelector(({ reminders }) => reminders.permission === 'denied');

  const change = (wanted: boolean) => {
    const reminder = stored ?? cardReminder(card, userId, today);
    if (wanted) void dispatch(askToNotify());
    void save([
      wanted ? put('reminder', { ...reminder, cardId: card.id, active: true }) : erase('reminder', reminder),
    ]);
  };

  return (
    <SwitchItem
      icon="alarm"
      title={t('reminders.cardSwitch')}
      detail={t(on && blocked ? 'reminders.cardSwitchBlocked' : 'reminders.cardSwitchDetail')}
      value={on}
      onChange={change}
    />
  );
}
