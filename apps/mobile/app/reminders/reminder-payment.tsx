import { rowsWritten } from '@cardfold/core/entry';
import {
  firstOpen,
  paymentCurrencies,
  paymentFormSchema,
  paymentInputOf,
  payOccurrence,
  settleThrough,
  type Payable,
  type PaymentDetails,
  type PaymentInput,
} from '@cardfold/core/reminders';
import type { Change, Reminder } from '@cardfold/core/rows';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccountChoices } from '@/components/accounts/use-account-choices';
import { useOpeningQuestion } from '@/components/entry/use-opening-question';
import { OccurrenceItem } from '@/components/reminders/occurrence-item';
import {
  ActionButton,
  Banner,
  FormChoice,
  FormDay,
  FormText,
  GonePage,
  LinkButton,
  ListSurface,
  Page,
} from '@/components/ui';
import { useEnterSaves } from '@/hooks/use-enter-saves';
import { useFormats } from '@/hooks/use-formats';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useOnce } from '@/hooks/use-once';
import { useSave } from '@/hooks/use-save';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useAppSelector } from '@/hooks/use-store';
import { selectBooks, selectWritableAccounts } from '@/src/store/selectors/books';
import { selectReminder } from '@/src/store/selectors/reminders';
import { selectToday } from '@/src/store/selectors/user';

function PaymentForm({ payable }: { payable: Payable }) {
  const { t } = useTranslation();
  const { locale } = useFormats();
  const askAboutOpening = useOpeningQuestion();
  const save = useSave();
  const once = useOnce();
  const books = useAppSelector(selectBooks);
  const { reminder, occurrence, accounts } = payable;
  const toCard = reminder.kind === 'card_payment';

  const { control, submit, isDirty } = useSchemaForm<PaymentInput, PaymentDetails>(
    (input) => paymentFormSchema(payable, input, locale),
    paymentInputOf(payable, books, useAppSelector(selectToday), locale),
  );
  const leave = useLeaveGuard(isDirty);
  const [fromId, cardId] = useWatch({ control, name: ['fromId', 'cardId'] });
  const currencies = paymentCurrencies(payable, { fromId, cardId });
  const sources = useAccountChoices(accounts.filter(({ id }) => id !== cardId));
  const cards = useAccountChoices(accounts.filter(({ type }) => type === 'credit'));

  const finish = (changes: Change[]) => save(changes, t('reminders.markedPaid'));
  const record = async (details: PaymentDetails) => {
    const paid = payOccurrence(payable, books, details);
    if (!paid.ok) return false;
    const corrections = await askAboutOpening(rowsWritten(paid.value));
    return corrections !== null && finish([...paid.value, ...corrections]);
  };
  const pay = () => submit(record, leave);
  useEnterSaves(pay);

  return (
    <Page
      title={t('reminders.payTitle')}
      footer={
        <>
          <LinkButton
            label={t('reminders.withoutEntry')}
            onPress={() => once(() => finish([settleThrough(reminder, occurrence.day)]), leave)}
          />
          {sources.length > 0 && (
            <ActionButton
              label={t(toCard ? 'reminders.recordPayment' : 'reminders.recordExpense')}
              onPress={pay}
            />
          )}
        </>
      }
    >
      <ListSurface>
        <OccurrenceItem still occurrence={occurrence} />
      </ListSurface>
      {sources.length === 0 ? (
        <Banner message={t('reminders.noAccounts')} />
      ) : (
        <>
          {toCard && !(reminder.followsStatement && cardId) && (
            <FormChoice control={control} name="cardId" label={t('reminders.card')} choices={cards} />
          )}
          <FormChoice control={control} name="fromId" label={t('reminders.paidFrom')} choices={sources} />
          {currencies.amount && (
            <FormText
              control={control}
              name="amount"
              label={t('common.amount')}
              inputMode="decimal"
              suffix={currencies.amount}
            />
          )}
          {currencies.sent && (
            <FormText
              control={control}
              name="sent"
              label={t('reminders.sent')}
              inputMode="decimal"
              suffix={currencies.sent}
            />
          )}
          <FormDay control={control} name="date" label={t('reminders.paidOn')} />
        </>
      )}
    </Page>
  );
}

function FirstPayment({ reminder }: { reminder: Reminder }) {
  const { t } = useTranslation();
  const books = useAppSelector(selectBooks);
  const today = useAppSelector(selectToday);
  const accounts = useAppSelector(selectWritableAccounts);
  // If another device pays it meanwhile, this page must not go on to pay the next one.
  const [occurrence] = useState(() => firstOpen(reminder, books, today));
  if (occurrence) return <PaymentForm payable={{ reminder, occurrence, accounts }} />;
  return (
    <Page title={t('reminders.payTitle')}>
      <Banner icon="checkmark-circle" tone="income" message={t('reminders.nothingToPay')} />
    </Page>
  );
}

export function ReminderPaymentPage({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation();
  const reminder = useAppSelector((state) => selectReminder(state, route.params.id));
  return reminder ? (
    <FirstPayment key={reminder.id} reminder={reminder} />
  ) : (
    <GonePage title={t('reminders.payTitle')} />
  );
}
