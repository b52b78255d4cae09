import {
  isAfter,
  isPayable,
  MOST_COUNTED,
  settleAllWaiting,
  settleThrough,
  waitingCount,
  type Occurrence,
  type WallClock,
} from '@cardfold/core/reminders';
import type { Change } from '@cardfold/core/rows';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsk, useToast } from '@/components/ui';
import { useSave } from '@/hooks/use-save';
import { useAppSelector } from '@/hooks/use-store';
import { selectBooks } from '@/src/store/selectors/books';

/** The next occurrence's buttons appear under the finger, and must not take the second half of a double tap. */
const DOUBLE_TAP_MS = 500;

/** What can be done with an occurrence. One page shares it among all its buttons. */
export function useSettling(now: WallClock) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ask = useAsk();
  const toast = useToast();
  const save = useSave();
  const books = useAppSelector(selectBooks);
  const [busy, setBusy] = useState(false);

  const settle = async (change: Change, confirmation: string) => {
    setBusy(true);
    await save([change], confirmation);
    setTimeout(() => setBusy(false), DOUBLE_TAP_MS);
  };

  const complete = async (occurrence: Occurrence) => {
    const reminder = books.tables.reminder[occurrence.reminderId];
    if (!reminder) return;
    if (isPayable(occurrence)) {
      // The last payment's Undo would lie over this one's buttons.
      toast(null);
      return navigation.navigate('ReminderPayment', { id: reminder.id });
    }
    // Watering the plants today also deals with the days on which they were missed.
    const change = isAfter(occurrence, now)
      ? settleThrough(reminder, occurrence.day)
      : settleAllWaiting(reminder, now);
    await settle(change, t('reminders.markedDone'));
  };

  const skip = async (occurrence: Occurrence) => {
    const reminder = books.tables.reminder[occurrence.reminderId];
    if (!reminder) return;
    const count = waitingCount(reminder, books, now);
    const all =
      count > 1 &&
      (await ask({
        title: t('reminders.skipTitle'),
        message: t('reminders.skipMessage', { number: count === MOST_COUNTED ? `${count}+` : count }),
        choices: [
          { value: false, label: t('reminders.skipOldest') },
          { value: true, label: t('reminders.skipAll') },
        ],
      }));
    if (all === null) return;
    await settle(
      all ? settleAllWaiting(reminder, now) : settleThrough(reminder, occurrence.day),
      t('reminders.skipped'),
    );
  };

  return { busy, complete, skip };
}

export type Settling = ReturnType<typeof useSettling>;
