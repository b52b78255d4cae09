import type { Budget } from '@cardfold/core/rows';
import { budgetFormSchema, budgetInputOf, type BudgetInput } from '@cardfold/core/sharing';
import type { StaticScreenProps } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormCurrency } from '@/components/settings/currency-chooser';
import { ConnectionNotice } from '@/components/sharing/connection-notice';
import { useSharingCall } from '@/components/sharing/use-sharing-call';
import { WithBudget } from '@/components/sharing/with-budget';
import { ActionButton, FormText, Page } from '@/components/ui';
import { useFormats } from '@/hooks/use-formats';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSchemaForm } from '@/hooks/use-schema-form';

function BudgetEditor({ budget }: { budget: Budget }) {
  const { t } = useTranslation();
  const { locale } = useFormats();
  const { call, busy } = useSharingCall();
  const { control, submit, isDirty } = useSchemaForm(
    (input: BudgetInput) => budgetFormSchema(input.currency, locale),
    budgetInputOf(budget, locale),
  );
  const currency = useWatch({ control, name: 'currency' });
  const leave = useLeaveGuard(isDirty);
  const finish = () => submit((patch) => call((backend) => backend.changeBudget(budget.id, patch), leave));

  return (
    <Page
      title={t('sharing.edit')}
      footer={<ActionButton label={t('common.save')} busy={busy} onPress={finish} />}
    >
      <ConnectionNotice />
      <FormText control={control} name="name" label={t('sharing.name')} />
      <FormText
        control={control}
        name="monthlyLimit"
        label={t('sharing.limit')}
        hint={t('sharing.limitHint')}
        inputMode="decimal"
        suffix={currency}
        onSubmitEditing={finish}
      />
      <FormCurrency control={control} name="currency" />
    </Page>
  );
}

export function BudgetFormPage({ route }: StaticScreenProps<{ id: string }>) {
  return <WithBudget id={route.params.id} page={BudgetEditor} />;
}
