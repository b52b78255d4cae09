import { offeredCategories } from '@cardfold/core/entry';
import type { CurrencyCode } from '@cardfold/core/money';
import { usualCategoryId, type ReminderDetails, type ReminderInput } from '@cardfold/core/reminders';
import { REMINDER_KINDS, REPEATS } from '@cardfold/core/rows';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccountChoices } from '@/components/accounts/use-account-choices';
import { categoryChoice } from '@/components/categories/category-choice';
import { FormChoice, FormDay, FormText, Inline, Tile } from '@/components/ui';
import { useCategories } from '@/hooks/use-categories';
import { useAppSelector } from '@/hooks/use-store';
import { selectWritableAccounts } from '@/src/store/selectors/books';
import { KIND_ICONS } from './occurrence-item';
import { TimeBox } from './time-box';

interface FieldsProps {
  control: Control<ReminderInput, unknown, ReminderDetails>;
  currency: CurrencyCode;
}

/** What is paid, from where, and where it goes. All of it is optional. */
function MoneyFields({ control, currency }: FieldsProps) {
  const { t } = useTranslation();
  const [kind, amount, categoryId] = useWatch({ control, name: ['kind', 'amount', 'categoryId'] });
  const writable = useAppSelector(selectWritableAccounts);
  const open = {
    value: null,
    label: t('reminders.askWhenPaid'),
    leading: <Tile icon="help" tone="secondary" size={40} />,
  };
  const accounts = useAccountChoices(writable);
  const cards = useAccountChoices(writable.filter(({ type }) => type === 'credit'));
  // Until another is chosen, the category is the kind's usual one and changes with it.
  const usualId = categoryId === null ? usualCategoryId(kind) : null;
  const categories = offeredCategories(useCategories().all, 'expense', categoryId ?? usualId)
    .map(categoryChoice)
    .map((choice) => (choice.value === usualId ? { ...choice, value: null } : choice));

  return (
    <>
      <FormText
        control={control}
        name="amount"
        label={t('reminders.amount')}
        inputMode="decimal"
        suffix={currency}
      />
      {kind === 'card_payment' && (
        <FormChoice
          control={control}
          name="cardId"
          label={t('reminders.card')}
          hint={t('reminders.cardHint')}
          choices={[open, ...cards]}
        />
      )}
      {(kind !== 'task' || amount !== '') && (
        <>
          <FormChoice
            control={control}
            name="accountId"
            label={t('reminders.payFrom')}
            choices={[open, ...accounts]}
          />
          {kind !== 'card_payment' && (
            <FormChoice
              control={control}
              name="categoryId"
              label={t('common.category')}
              choices={categories}
            />
          )}
        </>
      )}
    </>
  );
}

export function ReminderFields({ control, currency, isNew }: FieldsProps & { isNew: boolean }) {
  const { t } = useTranslation();
  const kind = useWatch({ control, name: 'kind' });
  const {
    field: { value: time, onChange: setTime },
  } = useController({ control, name: 'time' });
  const kinds = REMINDER_KINDS.map((value) => ({
    value,
    label: t(`reminders.kinds.${value}`),
    leading: <Tile icon={KIND_ICONS[value]} size={40} />,
  }));
  const repeats = REPEATS.map((value) => ({ value, label: t(`reminders.repeats.${value}`) }));
  return (
    <>
      <FormText control={control} name="title" autoFocus={isNew} label={t('reminders.title')} />
      <FormChoice
        control={control}
        name="kind"
        label={t('reminders.kind')}
        icon={KIND_ICONS[kind]}
        choices={kinds}
      />
      <Inline wrap gap="lg" style={styles.pair}>
        <View style={styles.day}>
          <FormDay control={control} name="day" label={t('reminders.dueDate')} />
        </View>
        <View style={styles.time}>
          <TimeBox value={time} onChange={setTime} />
        </View>
      </Inline>
      <FormChoice
        control={control}
        name="repeat"
        label={t('reminders.repeat')}
        icon="repeat"
        choices={repeats}
      />
      <MoneyFields control={control} currency={currency} />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  day: { flexGrow: 1, flexBasis: 230 },
  time: { flexGrow: 1, flexBasis: 180 },
});
