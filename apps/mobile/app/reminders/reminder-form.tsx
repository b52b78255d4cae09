import {
  blankReminder,
  currencyFor,
  reminderFormSchema,
  reminderInputOf,
  withDetails,
  type ReminderDetails,
  type ReminderInput,
} from '@cardfold/core/reminders';
import { put, type Id, type Reminder } from '@cardfold/core/rows';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ReminderFields } from '@/components/reminders/reminder-fields';
import { ActionButton, GonePage, Page } from '@/components/ui';
import { useEnterSaves } from '@/hooks/use-enter-saves';
import { useFormats } from '@/hooks/use-formats';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useLingering } from '@/hooks/use-lingering';
import { useSave } from '@/hooks/use-save';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useApp, useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { askToNotify } from '@/src/store/actions/reminders';
import { selectBooks } from '@/src/store/selectors/books';
import { selectReminder } from '@/src/store/selectors/reminders';
import { selectMainCurrency, selectToday } from '@/src/store/selectors/user';

function ReminderEditor({ stored }: { stored: Reminder | undefined }) {
  const { t } = useTranslation();
  const { locale } = useFormats();
  const dispatch = useAppDispatch();
  const save = useSave();
  const books = useAppSelector(selectBooks);
  const today = useAppSelector(selectToday);
  const mainCurrency = useAppSelector(selectMainCurrency);
  const [newId] = useState(useApp().newId);
  const reminder = stored ?? blankReminder(newId, today);
  const [shown] = useState(() => reminderInputOf(reminder, books, today, locale));

  const currencyWith = (accountId: Id | null) => currencyFor(reminder, accountId, books) ?? mainCurrency;
  const { control, submit, isDirty } = useSchemaForm<ReminderInput, ReminderDetails>(
    ({ accountId }) => reminderFormSchema(currencyWith(accountId), locale),
    shown,
  );
  const currency = currencyWith(useWatch({ control, name: 'accountId' }));
  const leave = useLeaveGuard(isDirty);

  const store = (details: ReminderDetails) => {
    // Asked within the tap, or a browser would not show its question.
    void dispatch(askToNotify());
    return save([put('reminder', withDetails(reminder, details, { day: shown.day, currency }))]);
  };
  const finish = () => submit(store, leave);
  useEnterSaves(finish);

  return (
    <Page
      title={t(stored ? 'reminders.edit' : 'reminders.newTitle')}
      footer={<ActionButton label={t('common.save')} onPress={finish} />}
    >
      <ReminderFields control={control} currency={currency} isNew={!stored} />
    </Page>
  );
}

export function ReminderFormPage({ route }: StaticScreenProps<{ id?: string } | undefined>) {
  const { t } = useTranslation();
  const id = route.params?.id;
  const lastSeen = useLingering(useAppSelector((state) => selectReminder(state, id ?? '')));
  const stored = lastSeen?.id === id ? lastSeen : undefined;
  return id && !stored ? (
    <GonePage title={t('reminders.edit')} />
  ) : (
    <ReminderEditor key={id} stored={stored} />
  );
}
