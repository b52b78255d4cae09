import { goalFormSchema, type GoalInput, type GoalProgress } from '@cardfold/core/goals';
import { editableAmount } from '@cardfold/core/money';
import { erase, put, UNSAVED } from '@cardfold/core/rows';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormCurrency } from '@/components/settings/currency-chooser';
import {
  ActionButton,
  FormDay,
  FormText,
  GonePage,
  IconButton,
  LinkButton,
  Page,
  useConfirm,
} from '@/components/ui';
import { useEnterSaves } from '@/hooks/use-enter-saves';
import { useFormats } from '@/hooks/use-formats';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useLingering } from '@/hooks/use-lingering';
import { useAttempt, useSave } from '@/hooks/use-save';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useApp, useAppSelector } from '@/hooks/use-store';
import { saveLargeEdit } from '@/src/store/actions/large-edits';
import { selectGoal } from '@/src/store/selectors/goals';
import { selectMainCurrency } from '@/src/store/selectors/user';

function GoalEditor({ progress }: { progress: GoalProgress | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store, newId } = useApp();
  const { locale } = useFormats();
  const save = useSave();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const mainCurrency = useAppSelector(selectMainCurrency);
  const goal = progress?.goal;
  const { control, setValue, submit, isDirty } = useSchemaForm(
    (values: GoalInput) => goalFormSchema(values.currency, locale),
    {
      name: goal?.name ?? '',
      currency: goal?.currency ?? mainCurrency,
      target: progress ? editableAmount(progress.target, progress.goal.currency, locale) : '',
      targetDate: goal?.targetDate ?? null,
    },
  );
  const [currency, targetDate] = useWatch({ control, name: ['currency', 'targetDate'] });
  const leave = useLeaveGuard(isDirty);

  const finish = () =>
    submit(
      (details) =>
        save([
          put('goal', { ...(goal ?? { ...UNSAVED, id: newId(), ownerId: null, saved: null }), ...details }),
        ]),
      leave,
    );
  useEnterSaves(finish);

  const remove = async ({ goal: row, contributions }: GoalProgress) => {
    const sure = await confirm({
      title: t('goals.deleteTitle'),
      message: t('goals.deleteMessage'),
      action: t('common.delete'),
    });
    const parts = [...contributions.map((each) => [erase('goalContribution', each)]), [erase('goal', row)]];
    // The page underneath is the goal's own.
    if (sure && (await attempt(store.dispatch(saveLargeEdit(parts)))))
      leave(() => navigation.dispatch(StackActions.pop(2)));
  };

  return (
    <Page
      title={t(goal ? 'goals.edit' : 'goals.newTitle')}
      actions={
        progress && (
          <IconButton
            icon="trash-outline"
            tone="expense"
            label={t('goals.delete')}
            onPress={() => void remove(progress)}
          />
        )
      }
      footer={<ActionButton label={t('common.save')} onPress={finish} />}
    >
      <FormText
        control={control}
        name="name"
        autoFocus={!goal}
        label={t('goals.name')}
        placeholder={t('goals.nameExample')}
      />
      <FormText
        control={control}
        name="target"
        label={t('goals.target')}
        suffix={currency}
        inputMode="decimal"
      />
      <FormCurrency
        control={control}
        name="currency"
        fixedBecause={progress?.contributions.length ? t('goals.currencyFixed') : undefined}
      />
      <FormDay control={control} name="targetDate" label={t('goals.date')} hint={t('goals.dateHint')} />
      {targetDate !== null && (
        <LinkButton
          label={t('goals.noDate')}
          onPress={() => setValue('targetDate', null, { shouldDirty: true })}
        />
      )}
    </Page>
  );
}

export function GoalFormPage({ route }: StaticScreenProps<{ id?: string } | undefined>) {
  const { t } = useTranslation();
  const id = route.params?.id;
  const progress = useLingering(useAppSelector((state) => selectGoal(state, id)));
  return id && !progress ? <GonePage title={t('goals.edit')} /> : <GoalEditor key={id} progress={progress} />;
}
