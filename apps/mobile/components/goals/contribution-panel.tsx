import { contributionFormSchema } from '@cardfold/core/goals';
import { put, UNSAVED, type Goal } from '@cardfold/core/rows';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { ActionButton, FormDay, FormText, Panel } from '@/components/ui';
import { useFormats } from '@/hooks/use-formats';
import { useSave } from '@/hooks/use-save';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useApp, useAppSelector } from '@/hooks/use-store';
import { selectToday } from '@/src/store/selectors/user';

export function ContributionPanel({ goal, onClose }: { goal: Goal; onClose: () => void }) {
  const { t } = useTranslation();
  const { newId } = useApp();
  const { locale } = useFormats();
  const save = useSave();
  const amountBox = useRef<TextInput>(null);
  const { control, submit } = useSchemaForm(() => contributionFormSchema(goal.currency, locale), {
    amount: '',
    date: useAppSelector(selectToday),
  });
  const finish = () =>
    submit(
      (details) =>
        save([
          put('goalContribution', { ...UNSAVED, id: newId(), ownerId: null, goalId: goal.id, ...details }),
        ]),
      onClose,
    );

  return (
    <Panel title={t('goals.contribute')} focusRef={amountBox} onClose={onClose}>
      <FormText
        ref={amountBox}
        control={control}
        name="amount"
        label={t('common.amount')}
        hint={t('goals.contributionHint')}
        suffix={goal.currency}
        inputMode="decimal"
        onSubmitEditing={finish}
      />
      <FormDay control={control} name="date" label={t('common.date')} />
      <ActionButton label={t('common.save')} onPress={finish} />
    </Panel>
  );
}
